import type { Executor } from '@/db/database'
import type { StockEntry } from '@/db/schema'
import { requireUnlockedDates } from '@/features/businesses/books-lock'
import { requirePermission } from '@/features/businesses/permissions'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import type { ChangeWriter } from '@/features/sync/change-service'
import { findRecord, loadRecords } from '@/features/sync/record-repository'
import type { BusinessDate } from '@/lib/dates'
import { deriveId } from '@/lib/ids'

export interface OpeningStock {
  itemId: string
  storeId: string
  quantityMilli: number
  unitCostPaise: number | null
}

/** An item has one such entry per store, so setting its opening stock again never doubles it. */
export function getOpeningEntryId({
  itemId,
  storeId,
}: Pick<OpeningStock, 'itemId' | 'storeId'>): string {
  return deriveId(itemId, `opening-stock:${storeId}`)
}

/** A cancellation is permanent and this entry's id is fixed, so only the item editor changes it. */
export function isItemOpeningEntry(
  entry: Pick<StockEntry, 'id' | 'storeId'>,
  itemId: string,
): boolean {
  return entry.id === getOpeningEntryId({ itemId, storeId: entry.storeId })
}

export async function loadOpeningStock(
  executor: Executor,
  itemId: string,
  storeId: string,
): Promise<OpeningStock> {
  const entry = await findRecord(executor, 'stock_entry', getOpeningEntryId({ itemId, storeId }))
  const { quantityMilli = 0, unitCostPaise = null } = entry?.lines[0] ?? {}
  return { itemId, storeId, quantityMilli, unitCostPaise }
}

/** Adds to `change` the `openings` that differ from the stored ones. */
export async function writeOpeningStock(
  context: ServiceContext,
  change: ChangeWriter,
  openings: readonly OpeningStock[],
): Promise<void> {
  const storedEntries = await loadRecords(
    change.transaction,
    'stock_entry',
    openings.map(getOpeningEntryId),
  )
  const storedById = new Map(storedEntries.map((entry) => [entry.id, entry]))
  const changedDates: BusinessDate[] = []
  for (const { itemId, storeId, quantityMilli, unitCostPaise } of openings) {
    const id = getOpeningEntryId({ itemId, storeId })
    const stored = storedById.get(id)
    const storedLine = stored?.lines[0]
    const hasSameCost = quantityMilli === 0 || unitCostPaise === storedLine?.unitCostPaise
    if (quantityMilli === (storedLine?.quantityMilli ?? 0) && hasSameCost) continue
    const date = stored?.date ?? getToday(context)
    changedDates.push(date)
    change.createRecord('stock_entry', id, {
      type: 'opening',
      storeId,
      destinationStoreId: null,
      date,
      note: null,
      cancelledAt: null,
      lines: [{ id, itemId, quantityMilli, unitCostPaise }],
    })
  }
  if (changedDates.length === 0) return
  requirePermission(context.membership, 'manage_stock')
  await requireUnlockedDates(change.transaction, context.businessId, changedDates)
}
