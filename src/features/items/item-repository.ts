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

import { items, type Item } from '@/db/schema'
import { containsText, isOneOf, sumIntegers } from '@/db/sql-helpers'
import { requireBusinessRecord } from '@/features/businesses/business-record'
import type { ServiceContext } from '@/features/businesses/service-context'
import { listBarcodeVariants } from '@/features/scanner/barcodes'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'

const SUMMARY_NAME_COUNT = 2
const SORT_NAME = sql`${items.name} COLLATE NOCASE`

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

function selectQuantity(storeIds: readonly string[]): SQL<number> {
  return sql<number>`(
    SELECT coalesce(sum(quantity_milli), 0) FROM stock_levels
    WHERE item_id = items.id AND ${isOneOf(sql`store_id`, storeIds)})`
}

/** The SQL form of `isLowStock`. */
export function buildLowStockCondition(storeIds: readonly string[]): SQL {
  return sql`(NOT ${items.isService} AND ${items.lowStockLevelMilli} IS NOT NULL
    AND ${selectQuantity(storeIds)} <= ${items.lowStockLevelMilli})`
}

export function isLowStock(item: Item, quantityMilli: number): boolean {
  return (
    !item.isService && item.lowStockLevelMilli !== null && quantityMilli <= item.lowStockLevelMilli
  )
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
    kind === 'low' ? buildLowStockCondition(storeIds) : undefined,
  )
}

export async function listItemPage(
  context: ServiceContext,
  filter: ItemFilter,
  cursor: ItemCursor | null,
): Promise<Page<ItemListRow, ItemCursor>> {
  const isAfterCursor = cursor
    ? sql`${SORT_NAME} >= ${cursor.name} AND (${SORT_NAME} > ${cursor.name} OR ${items.id} > ${cursor.id})`
    : undefined
  const rows = await context.database
    .select({
      ...getTableColumns(items),
      quantityMilli: selectQuantity(filter.storeIds ?? [context.storeId]),
    })
    .from(items)
    .where(and(buildCondition(context, filter), isAfterCursor))
    .orderBy(SORT_NAME, items.id)
    .limit(PAGE_SIZE)
  return createPage(rows, ({ name, id }) => ({ name, id }))
}

export async function getItemCounts(
  context: ServiceContext,
  filter: Omit<ItemFilter, 'kind'>,
): Promise<{ itemCount: number; lowStockCount: number }> {
  const isLow = buildLowStockCondition(filter.storeIds ?? [context.storeId])
  const [counts] = await context.database
    .select({ itemCount: count(), lowStockCount: sumIntegers(sql`1`, isLow) })
    .from(items)
    .where(buildCondition(context, filter))
  return counts!
}

export async function getLowStockSummary(
  context: ServiceContext,
  storeIds: readonly string[],
): Promise<{ itemCount: number; firstNames: string[] }> {
  const rows = await context.database
    .select({ name: items.name, itemCount: sql<number>`count(*) OVER ()` })
    .from(items)
    .where(buildCondition(context, { storeIds, kind: 'low' }))
    .orderBy(SORT_NAME)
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
