import { and, desc, eq, getTableColumns, ne, or, sql } from 'drizzle-orm'

import {
  items,
  stockEntries,
  stockEntryLines,
  type Item,
  type StockEntry,
  type StockEntryType,
} from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import { hasStoreAccess } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'
import { RuleError } from '@/lib/rule-error'

export interface StockEntryHeader extends Omit<StockEntry, 'lines'> {
  storeName: string
  destinationStoreName: string | null
}

export interface StockEntryListRow extends StockEntryHeader {
  lineCount: number
  firstLine: { itemName: string; unit: string; quantityMilli: number }
}

export interface StockEntryDetail extends StockEntryHeader {
  lines: { id: string; item: Item; quantityMilli: number }[]
}

export interface StockEntryFilter {
  storeIds: readonly string[]
  type: StockEntryType | null
}

export type StockEntryCursor = Pick<StockEntry, 'date' | 'createdAt' | 'id'>

const HEADER_COLUMNS = {
  ...getTableColumns(stockEntries),
  storeName: sql<string>`(SELECT name FROM stores WHERE id = stock_entries.store_id)`,
  destinationStoreName: sql<string | null>`(
    SELECT name FROM stores WHERE id = stock_entries.destination_store_id)`,
}

/** Newest first. A transfer is listed in both of its stores. */
export async function listStockEntryPage(
  context: ServiceContext,
  { storeIds, type }: StockEntryFilter,
  cursor: StockEntryCursor | null,
): Promise<Page<StockEntryListRow, StockEntryCursor>> {
  const isFirstLine = and(
    eq(stockEntryLines.stockEntryId, stockEntries.id),
    eq(stockEntryLines.position, 0),
  )
  const isBeforeCursor = cursor
    ? sql`(${stockEntries.date}, ${stockEntries.createdAt}, ${stockEntries.id})
      < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`
    : undefined
  const rows = await context.database
    .select({
      ...HEADER_COLUMNS,
      lineCount: sql<number>`(
        SELECT count(*) FROM stock_entry_lines WHERE stock_entry_id = stock_entries.id)`,
      firstLine: {
        itemName: items.name,
        unit: items.unit,
        quantityMilli: stockEntryLines.quantityMilli,
      },
    })
    .from(stockEntries)
    .innerJoin(stockEntryLines, isFirstLine)
    .innerJoin(items, eq(items.id, stockEntryLines.itemId))
    .where(
      and(
        eq(stockEntries.businessId, context.businessId),
        or(
          isOneOf(stockEntries.storeId, storeIds),
          isOneOf(stockEntries.destinationStoreId, storeIds),
        ),
        type ? eq(stockEntries.type, type) : undefined,
        // An opening stock that was cleared in the item editor.
        ne(stockEntryLines.quantityMilli, 0),
        isBeforeCursor,
      ),
    )
    .orderBy(desc(stockEntries.date), desc(stockEntries.createdAt), desc(stockEntries.id))
    .limit(PAGE_SIZE)
  return createPage(rows, ({ date, createdAt, id }) => ({ date, createdAt, id }))
}

export async function loadStockEntryDetail(
  context: ServiceContext,
  entryId: string,
): Promise<StockEntryDetail> {
  const { database, businessId, membership } = context
  const [header] = await database
    .select(HEADER_COLUMNS)
    .from(stockEntries)
    .where(and(eq(stockEntries.id, entryId), eq(stockEntries.businessId, businessId)))
  const isAccessible = [header?.storeId, header?.destinationStoreId].some(
    (storeId) => storeId && hasStoreAccess(membership, storeId),
  )
  if (!header || !isAccessible) throw new RuleError('errors.notFound')

  const lines = await database
    .select({ id: stockEntryLines.id, item: items, quantityMilli: stockEntryLines.quantityMilli })
    .from(stockEntryLines)
    .innerJoin(items, eq(items.id, stockEntryLines.itemId))
    .where(eq(stockEntryLines.stockEntryId, entryId))
    .orderBy(stockEntryLines.position)
  return { ...header, lines }
}
