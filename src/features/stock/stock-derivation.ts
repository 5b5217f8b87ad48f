import { and, eq, min, ne, sql } from 'drizzle-orm'
import { groupBy } from 'es-toolkit'

import type { Executor } from '@/db/database'
import {
  items,
  stockLevels,
  stockMovements,
  type StockLevel,
  type StockMovement,
} from '@/db/schema'
import { isOneOf, replaceRows } from '@/db/sql-helpers'
import type { RecordBatch } from '@/features/sync/records'

import { calculateMovementCost, type StockBalance } from './moving-average'
import { loadMovementsFrom, loadOpeningStates, type RecostRange } from './recost-repository'
import {
  buildDocumentMovements,
  buildStockEntryMovements,
  compareMovements,
  type UncostedMovement,
} from './stock-movements'

interface StockChanges {
  documents: RecordBatch<'document'>
  stockEntries: RecordBatch<'stock_entry'>
  repricedItemIds: string[]
}

/** Call before `batch` is written. Estimated costs depend on the item's purchase price. */
export async function findRepricedItemIds(
  transaction: Executor,
  batch: RecordBatch<'item'>,
): Promise<string[]> {
  if (batch.ids.length === 0) return []
  const storedItems = await transaction
    .select({ id: items.id, purchasePricePaise: items.purchasePricePaise })
    .from(items)
    .where(isOneOf(items.id, batch.ids))
  const oldPrices = new Map(storedItems.map((item) => [item.id, item.purchasePricePaise]))
  const newPrices = new Map(batch.records.map((item) => [item.id, item.purchasePricePaise]))
  return batch.ids.filter((id) => (oldPrices.get(id) ?? null) !== (newPrices.get(id) ?? null))
}

/** Returns the ids of the items whose stock levels were recalculated. */
export async function refreshStock(
  transaction: Executor,
  changes: StockChanges,
): Promise<string[]> {
  const addedMovements = [
    ...changes.documents.records.flatMap(buildDocumentMovements),
    ...changes.stockEntries.records.flatMap(buildStockEntryMovements),
  ]
  const ranges = mergeRanges([
    ...(await removeSourceMovements(transaction, 'document', changes.documents.ids)),
    ...(await removeSourceMovements(transaction, 'stock_entry', changes.stockEntries.ids)),
    ...(await findEstimatedRanges(transaction, changes.repricedItemIds)),
    ...addedMovements,
  ])
  if (ranges.length > 0) await recostRanges(transaction, ranges, addedMovements)
  return ranges.map((range) => range.itemId)
}

/**
 * Recalculates each item and store from its range's date on. Earlier movements are not read, and
 * unchanged ones are not written.
 */
async function recostRanges(
  transaction: Executor,
  ranges: readonly RecostRange[],
  addedMovements: readonly UncostedMovement[],
): Promise<void> {
  const openingStates = await loadOpeningStates(transaction, ranges)
  const keptMovements = await loadMovementsFrom(transaction, ranges)
  const movementsByKey = groupBy([...keptMovements, ...addedMovements], getStockKey)

  const movementRows: (typeof stockMovements.$inferInsert)[] = []
  const levelRows: StockLevel[] = []
  for (const { range, purchasePricePaise, hasMovements, openingBalance } of openingStates) {
    const movements = (movementsByKey[getStockKey(range)] ?? []).sort(compareMovements)
    let balance: StockBalance = openingBalance
    let dayIndex = 0
    for (const [index, movement] of movements.entries()) {
      const cost = calculateMovementCost(balance, movement, purchasePricePaise)
      dayIndex = movements[index - 1]?.date === movement.date ? dayIndex + 1 : 0
      const isUnchanged = hasValues(movement, cost) && hasValues(movement, { dayIndex })
      if (!isUnchanged) movementRows.push({ ...movement, ...cost, dayIndex })
      balance = cost
    }
    if (hasMovements || movements.length > 0) {
      levelRows.push({
        ...range,
        quantityMilli: balance.balanceQuantityMilli,
        valuePaise: balance.balanceValuePaise,
      })
    }
  }

  await replaceRows(transaction, stockMovements, movementRows)
  if (levelRows.length < ranges.length) await deleteStockLevels(transaction, ranges)
  await replaceRows(transaction, stockLevels, levelRows)
}

function hasValues(movement: Partial<StockMovement>, values: Partial<StockMovement>): boolean {
  const keys = Object.keys(values) as (keyof StockMovement)[]
  return keys.every((key) => movement[key] === values[key])
}

const RANGE_KEY_COLUMNS = {
  businessId: stockMovements.businessId,
  itemId: stockMovements.itemId,
  storeId: stockMovements.storeId,
}

async function removeSourceMovements(
  transaction: Executor,
  recordType: UncostedMovement['sourceRecordType'],
  ids: readonly string[],
): Promise<RecostRange[]> {
  if (ids.length === 0) return []
  return transaction
    .delete(stockMovements)
    .where(
      and(isOneOf(stockMovements.sourceId, ids), eq(stockMovements.sourceRecordType, recordType)),
    )
    .returning({ ...RANGE_KEY_COLUMNS, date: stockMovements.date })
}

async function findEstimatedRanges(
  transaction: Executor,
  itemIds: readonly string[],
): Promise<RecostRange[]> {
  if (itemIds.length === 0) return []
  return transaction
    .select({ ...RANGE_KEY_COLUMNS, date: sql<string>`${min(stockMovements.date)}` })
    .from(stockMovements)
    .where(and(isOneOf(stockMovements.itemId, itemIds), ne(stockMovements.costStatus, 'actual')))
    .groupBy(stockMovements.itemId, stockMovements.storeId)
}

async function deleteStockLevels(
  transaction: Executor,
  ranges: readonly RecostRange[],
): Promise<void> {
  await transaction.delete(stockLevels).where(sql`(item_id, store_id) IN (
    SELECT value ->> 'itemId', value ->> 'storeId' FROM json_each(${JSON.stringify(ranges)}))`)
}

/** Keeps the earliest date for each item and store. */
function mergeRanges(ranges: readonly RecostRange[]): RecostRange[] {
  const earliestByKey = new Map<string, RecostRange>()
  for (const { businessId, itemId, storeId, date } of ranges) {
    const key = getStockKey({ itemId, storeId })
    const earliest = earliestByKey.get(key)
    if (!earliest || date < earliest.date)
      earliestByKey.set(key, { businessId, itemId, storeId, date })
  }
  return [...earliestByKey.values()]
}

function getStockKey({ itemId, storeId }: Pick<RecostRange, 'itemId' | 'storeId'>): string {
  return `${itemId}:${storeId}`
}
