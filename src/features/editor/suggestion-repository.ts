/** What the editor shows from past trade. Each query reads a bounded number of recent bills. */
import { and, count, desc, eq, gte, isNotNull, isNull, not, sql } from 'drizzle-orm'

import { orderByName } from '@/db/name-paging'
import {
  documentLines,
  documents,
  items,
  stockLevels,
  type DocumentLine,
  type Item,
  type LedgerType,
} from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { BILL_TYPE_BY_LEDGER } from '@/features/documents/document-rules'
import { loadRecords } from '@/features/sync/record-repository'
import { addDaysToDate } from '@/lib/dates'

const SUGGESTED_ITEM_COUNT = 12
const RECENT_BILL_COUNT = 200
const RECENT_DAY_COUNT = 30

/** The items on most of the store's recent bills, most frequent first. */
export async function listFrequentItemIds(
  context: ServiceContext,
  ledgerType: LedgerType,
): Promise<string[]> {
  const recentBills = context.database
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        eq(documents.businessId, context.businessId),
        gte(documents.date, addDaysToDate(getToday(context), -RECENT_DAY_COUNT)),
        eq(documents.storeId, context.storeId),
        eq(documents.type, BILL_TYPE_BY_LEDGER[ledgerType]),
        isNull(documents.cancelledAt),
      ),
    )
    .orderBy(desc(documents.date), desc(documents.id))
    .limit(RECENT_BILL_COUNT)
    .as('recent_bills')
  const rows = await context.database
    .select({ itemId: documentLines.itemId })
    .from(recentBills)
    // SQLite never reorders a cross join, so the lines are looked up by bill.
    .crossJoin(documentLines)
    .where(and(eq(documentLines.documentId, recentBills.id), isNotNull(documentLines.itemId)))
    .groupBy(documentLines.itemId)
    .orderBy(desc(count()), documentLines.itemId)
    .limit(SUGGESTED_ITEM_COUNT)
  return rows.map((row) => row.itemId!)
}

/** The items of `frequentItemIds` in order, then others by name for a shop with few bills. */
export async function listSuggestedItems(
  context: ServiceContext,
  frequentItemIds: readonly string[],
): Promise<Item[]> {
  const frequentItems = (await loadRecords(context.database, 'item', frequentItemIds))
    .filter((item) => item.deletedAt === null)
    .sort((a, b) => frequentItemIds.indexOf(a.id) - frequentItemIds.indexOf(b.id))
  const otherItems = await context.database
    .select()
    .from(items)
    .where(
      and(
        eq(items.businessId, context.businessId),
        isNull(items.deletedAt),
        not(isOneOf(items.id, frequentItemIds)),
      ),
    )
    .orderBy(...orderByName(items))
    .limit(SUGGESTED_ITEM_COUNT - frequentItems.length)
  return [...frequentItems, ...otherItems]
}

export type LastRate = Pick<DocumentLine, 'ratePaise' | 'priceIncludesTax' | 'discountBps'>

/** The terms of each item on the party's latest bill that has it, by item id. */
export async function loadLastRates(
  context: ServiceContext,
  partyId: string,
  ledgerType: LedgerType,
): Promise<Record<string, LastRate>> {
  const recentBills = context.database
    .select({ id: documents.id, date: documents.date })
    .from(documents)
    .where(
      and(
        eq(documents.partyId, partyId),
        eq(documents.type, BILL_TYPE_BY_LEDGER[ledgerType]),
        isNull(documents.cancelledAt),
      ),
    )
    .orderBy(desc(documents.date), desc(documents.id))
    .limit(RECENT_BILL_COUNT)
    .as('recent_bills')
  const { itemId, ratePaise, priceIncludesTax, discountBps } = documentLines
  const rows = await context.database
    .select({
      itemId,
      lastRate: { ratePaise, priceIncludesTax, discountBps },
      // SQLite takes the other columns from the row that has the maximum.
      sortKey: sql`max(${recentBills.date} || ${recentBills.id})`,
    })
    .from(recentBills)
    .crossJoin(documentLines)
    .where(and(eq(documentLines.documentId, recentBills.id), isNotNull(itemId)))
    .groupBy(itemId)
  return Object.fromEntries(rows.map((row) => [row.itemId, row.lastRate]))
}

/** The quantity in the context's store of each of `itemIds`. */
export async function loadStockQuantities(
  context: ServiceContext,
  itemIds: readonly string[],
): Promise<Record<string, number>> {
  const levels = await context.database
    .select()
    .from(stockLevels)
    .where(and(isOneOf(stockLevels.itemId, itemIds), eq(stockLevels.storeId, context.storeId)))
  const quantities = Object.fromEntries(itemIds.map((itemId) => [itemId, 0]))
  for (const level of levels) quantities[level.itemId] = level.quantityMilli
  return quantities
}
