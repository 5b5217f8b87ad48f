import type { Executor } from '@/db/database'
import type { StockEntryLine } from '@/db/schema'
import { requireUnlockedDates } from '@/features/businesses/books-lock'
import { hasStoreAccess, requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { MAX_LINE_COUNT } from '@/features/documents/document-rules'
import { commitChange } from '@/features/sync/change-service'
import { loadRecords, requireRecord } from '@/features/sync/record-repository'
import type { BusinessDate } from '@/lib/dates'
import { RuleError } from '@/lib/rule-error'

import { isItemOpeningEntry } from './opening-stock'
import { getClosingQuantity, getUnitCost } from './stock-repository'

export const ADJUSTMENT_REASONS = ['count_correction', 'damage', 'opening'] as const
export const ADJUSTMENT_MODES = ['count', 'add', 'remove'] as const

export interface Adjustment {
  itemId: string
  reason: (typeof ADJUSTMENT_REASONS)[number]
  /** With `count`, `quantityMilli` is the stock that was counted on `date`. */
  mode: (typeof ADJUSTMENT_MODES)[number]
  quantityMilli: number
  date: BusinessDate
  note: string | null
}

export type NewStockEntry = {
  date: BusinessDate
  note: string | null
  lines: Pick<StockEntryLine, 'itemId' | 'quantityMilli'>[]
} & ({ type: Adjustment['reason'] } | { type: 'transfer'; destinationStoreId: string })

/** Records an adjustment in, or a transfer from, the context's store. */
export async function createStockEntry(
  context: ServiceContext,
  input: NewStockEntry,
): Promise<string> {
  requireStockAccess(context, context.storeId)
  const entryId = context.generateId()
  await commitChange(context, async (change) => {
    await requireUnlockedDates(change.transaction, context.businessId, [input.date])
    await validateStockEntry(context, change.transaction, input)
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

export function calculateAdjustmentChange(
  { mode, quantityMilli }: Pick<Adjustment, 'mode' | 'quantityMilli'>,
  stockMilli: number,
): number {
  if (mode === 'count') return quantityMilli - stockMilli
  return mode === 'add' ? quantityMilli : -quantityMilli
}

export async function adjustStock(
  context: ServiceContext,
  adjustment: Adjustment,
): Promise<string> {
  const { itemId, reason, date, note } = adjustment
  const stockMilli = await getClosingQuantity(context, itemId, date)
  const quantityMilli = calculateAdjustmentChange(adjustment, stockMilli)
  if (quantityMilli === 0) throw new RuleError('stock.noChange')
  return createStockEntry(context, { type: reason, date, note, lines: [{ itemId, quantityMilli }] })
}

/** A transfer can be cancelled only by a member of its source store. */
export async function cancelStockEntry(context: ServiceContext, entryId: string): Promise<void> {
  await commitChange(context, async (change) => {
    const entry = await requireRecord(change.transaction, 'stock_entry', entryId)
    requireStockAccess(context, entry.storeId)
    if (isItemOpeningEntry(entry, entry.lines[0]!.itemId)) throw new RuleError('stock.editOpening')
    if (entry.cancelledAt !== null) return
    await requireUnlockedDates(change.transaction, context.businessId, [entry.date])
    change.updateRecord('stock_entry', entryId, { cancelledAt: context.getTime() })
  })
}

function requireStockAccess({ membership }: ServiceContext, storeId: string): void {
  requirePermission(membership, 'manage_stock')
  if (!hasStoreAccess(membership, storeId)) throw new RuleError('errors.forbidden')
}

async function validateStockEntry(
  context: ServiceContext,
  transaction: Executor,
  entry: NewStockEntry,
): Promise<void> {
  const { lines } = entry
  if (lines.length === 0) throw new RuleError('stock.noLines')
  if (lines.length > MAX_LINE_COUNT) {
    throw new RuleError('stock.tooManyLines', { count: MAX_LINE_COUNT })
  }
  const items = await loadRecords(
    transaction,
    'item',
    lines.map((line) => line.itemId),
  )
  if (items.some((item) => item.isService)) throw new RuleError('stock.serviceHasNoStock')

  if (entry.type !== 'transfer') return
  if (entry.destinationStoreId === context.storeId) throw new RuleError('stock.sameStore')
  if (lines.some((line) => line.quantityMilli <= 0)) throw new RuleError('validation.positive')
}
