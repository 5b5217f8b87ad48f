import type { StockEntryLine } from '@/db/schema'
import { requireUnlockedDates } from '@/features/businesses/books-lock'
import { requirePermission } from '@/features/businesses/permissions'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { commitChange, type ChangeWriter } from '@/features/sync/change-service'
import { loadRecords } from '@/features/sync/record-repository'
import type { BusinessDate } from '@/lib/dates'
import { deriveId } from '@/lib/ids'

import { getUnitCost } from './stock-repository'

export interface OpeningStock {
  itemId: string
  storeId: string
  quantityMilli: number
  unitCostPaise: number | null
}

export type NewStockEntry = {
  date: BusinessDate
  note: string | null
  lines: Pick<StockEntryLine, 'itemId' | 'quantityMilli'>[]
} & (
  | { type: 'opening' | 'damage' | 'count_correction' }
  | { type: 'transfer'; destinationStoreId: string }
)

/** An item has one such entry per store, so setting its opening stock again never doubles it. */
export function getOpeningEntryId({
  itemId,
  storeId,
}: Pick<OpeningStock, 'itemId' | 'storeId'>): string {
  return deriveId(itemId, `opening-stock:${storeId}`)
}

/** Adds to `change` the `openings` whose quantity differs from the stored one. */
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
    if (quantityMilli === (stored?.lines[0]?.quantityMilli ?? 0)) continue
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

/** Records an adjustment in, or a transfer from, the context's store. */
export async function createStockEntry(
  context: ServiceContext,
  input: NewStockEntry,
): Promise<string> {
  requirePermission(context.membership, 'manage_stock')
  const entryId = context.generateId()
  await commitChange(context, async (change) => {
    await requireUnlockedDates(change.transaction, context.businessId, [input.date])
    const lines: StockEntryLine[] = []
    for (const { itemId, quantityMilli } of input.lines) {
      // A transfer states its cost, because a member of the destination cannot derive it.
      const unitCostPaise =
        input.type === 'transfer'
          ? await getUnitCost(change.transaction, itemId, context.storeId)
          : null
      lines.push({ id: context.generateId(), itemId, quantityMilli, unitCostPaise })
    }
    change.createRecord('stock_entry', entryId, {
      type: input.type,
      storeId: context.storeId,
      destinationStoreId: input.type === 'transfer' ? input.destinationStoreId : null,
      date: input.date,
      note: input.note,
      cancelledAt: null,
      lines,
    })
  })
  return entryId
}
