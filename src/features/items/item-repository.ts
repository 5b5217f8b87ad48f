import {
  and,
  count,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm'

import { matchesNamePage, orderByName } from '@/db/name-paging'
import { items, type Item } from '@/db/schema'
import { containsText, isOneOf, sumIntegers } from '@/db/sql-helpers'
import { requireBusinessRecord } from '@/features/businesses/business-record'
import type { ServiceContext } from '@/features/businesses/service-context'
import { listBarcodeVariants } from '@/features/scanner/barcodes'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'

const SUMMARY_NAME_COUNT = 2

export interface ItemFilter {
  /** The stores whose stock is summed. The default is the context's store. */
  storeIds?: readonly string[]
  searchText?: string
  kind?: 'goods' | 'services' | 'low' | null
  category?: string | null
}

export interface ItemListRow extends Item {
  quantityMilli: number
}

export type ItemCursor = Pick<Item, 'name' | 'id'>

function selectQuantity(storeIds: readonly string[], itemId = sql`items.id`): SQL<number> {
  return sql<number>`(
    SELECT coalesce(sum(quantity_milli), 0) FROM stock_levels
    WHERE item_id = ${itemId} AND ${isOneOf(sql`store_id`, storeIds)})`
}

/**
 * Stock that is low over several stores is low in one of them, so no other item is read. An id
 * repeats for each such store.
 */
function selectLowItemIds(businessId: string, storeIds: readonly string[]): SQL {
  const isSumLow = sql`AND ${selectQuantity(storeIds, sql`low.item_id`)} <= low.low_stock_level_milli`
  return sql`(
    SELECT low.item_id FROM low_stock_items low
    WHERE low.business_id = ${businessId} AND ${isOneOf(sql`low.store_id`, storeIds)}
      ${isSumLow.if(storeIds.length > 1)})`
}

/** Matches the items, other than deleted ones, whose stock summed over `storeIds` is low. */
export function buildLowStockCondition(businessId: string, storeIds: readonly string[]): SQL {
  return sql`items.id IN ${selectLowItemIds(businessId, storeIds)}`
}

export function isLowStock(item: Item, quantityMilli: number): boolean {
  if (item.isService || item.deletedAt !== null) return false
  return item.lowStockLevelMilli !== null && quantityMilli <= item.lowStockLevelMilli
}

function buildSearchCondition(searchText: string): SQL | undefined {
  return or(
    and(...searchText.split(/\s+/).map((word) => containsText(items.name, word))),
    containsText(items.sku, searchText),
    containsText(items.barcode, searchText),
    isOneOf(items.barcode, listBarcodeVariants(searchText)),
  )
}

function buildCondition(context: ServiceContext, filter: ItemFilter = {}): SQL | undefined {
  const { kind, category, storeIds = [context.storeId] } = filter
  const searchText = filter.searchText?.trim()
  return and(
    eq(items.businessId, context.businessId),
    isNull(items.deletedAt),
    category ? eq(items.category, category) : undefined,
    searchText ? buildSearchCondition(searchText) : undefined,
    kind ? eq(items.isService, kind === 'services') : undefined,
    kind === 'low' ? buildLowStockCondition(context.businessId, storeIds) : undefined,
  )
}

export async function listItemPage(
  context: ServiceContext,
  filter: ItemFilter,
  cursor: ItemCursor | null,
): Promise<Page<ItemListRow, ItemCursor>> {
  const rows = await context.database
    .select({
      ...getTableColumns(items),
      quantityMilli: selectQuantity(filter.storeIds ?? [context.storeId]),
    })
    .from(items)
    .where(and(buildCondition(context, filter), matchesNamePage(items, cursor)))
    .orderBy(...orderByName(items))
    .limit(PAGE_SIZE)
  return createPage(rows, ({ name, id }) => ({ name, id }))
}

export async function getItemCounts(
  context: ServiceContext,
  filter: Omit<ItemFilter, 'kind'>,
): Promise<{ itemCount: number; lowStockCount: number }> {
  const isLow = buildLowStockCondition(context.businessId, filter.storeIds ?? [context.storeId])
  const [counts] = await context.reportDatabase
    .select({ itemCount: count(), lowStockCount: sumIntegers(sql`1`, isLow) })
    .from(items)
    .where(buildCondition(context, filter))
  return counts!
}

export async function getLowStockSummary(
  context: ServiceContext,
  storeIds: readonly string[],
): Promise<{ itemCount: number; firstNames: string[] }> {
  const itemCount = sql<number>`(
    SELECT count(DISTINCT item_id) FROM ${selectLowItemIds(context.businessId, storeIds)})`
  const rows = await context.reportDatabase
    .select({ name: items.name, itemCount })
    .from(items)
    .where(buildCondition(context, { storeIds, kind: 'low' }))
    .orderBy(...orderByName(items))
    .limit(SUMMARY_NAME_COUNT)
  return { itemCount: rows[0]?.itemCount ?? 0, firstNames: rows.map((row) => row.name) }
}

export function requireItem(context: ServiceContext, itemId: string): Promise<Item> {
  return requireBusinessRecord(context.database, context.businessId, 'item', itemId)
}

/** When several items share the barcode, every phone returns the oldest. */
export async function findItemByBarcode(
  context: ServiceContext,
  code: string,
  excludedItemId?: string,
): Promise<Item | null> {
  const [item] = await context.database
    .select()
    .from(items)
    .where(
      and(
        buildCondition(context),
        isOneOf(items.barcode, listBarcodeVariants(code)),
        excludedItemId ? ne(items.id, excludedItemId) : undefined,
      ),
    )
    .orderBy(items.createdAt, items.id)
    .limit(1)
  return item ?? null
}

export async function listCategories(context: ServiceContext): Promise<string[]> {
  const rows = await context.database
    .selectDistinct({ category: items.category })
    .from(items)
    .where(and(buildCondition(context), isNotNull(items.category)))
    .orderBy(sql`${items.category} COLLATE NOCASE`)
  return rows.map((row) => row.category!)
}

/** Whether most of the business's taxed items have GST inside their sale price. */
export async function hasMostlyInclusivePrices(context: ServiceContext): Promise<boolean> {
  const [counts] = await context.database
    .select({ taxedCount: count(), inclusiveCount: sumIntegers(sql`${items.priceIncludesTax}`) })
    .from(items)
    .where(
      and(
        eq(items.businessId, context.businessId),
        isNull(items.deletedAt),
        ne(items.taxRateBps, 0),
      ),
    )
  return counts!.inclusiveCount * 2 > counts!.taxedCount
}
