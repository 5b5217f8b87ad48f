/** Which stock movements each record causes, before costing. */
import type { StockEntry, StockMovement, TradeDocument } from '@/db/schema'
import { DOCUMENT_RULES } from '@/features/documents/document-rules'
import { getTotalPaise } from '@/features/gst/tax-amounts'
import { getBusinessDate } from '@/lib/dates'
import { multiplyByQuantity } from '@/lib/money'

import type { MovementCost } from './moving-average'

export type UncostedMovement = Omit<StockMovement, 'id' | 'dayIndex' | keyof MovementCost>

type LineMovement = Pick<
  StockMovement,
  'lineId' | 'itemId' | 'storeId' | 'quantityMilli' | 'statedValuePaise'
>

export function buildDocumentMovements(document: TradeDocument): UncostedMovement[] {
  const isPurchase = DOCUMENT_RULES[document.type].ledgerType === 'purchase'
  // Only a regular business recovers its input tax, so for any other the tax is part of the cost.
  const recoversTax = document.businessRegistrationType === 'regular'
  const lineMovements = document.lines.flatMap((line): LineMovement[] => {
    if (line.itemId === null || line.stockChangeMilli === 0) return []
    const costPaise = recoversTax ? line.taxablePaise : getTotalPaise(line)
    return [
      {
        lineId: line.id,
        itemId: line.itemId,
        storeId: document.storeId,
        quantityMilli: line.stockChangeMilli,
        statedValuePaise: isPurchase ? Math.sign(line.stockChangeMilli) * costPaise : null,
      },
    ]
  })
  return attachSource('document', document, lineMovements)
}

export function buildStockEntryMovements(entry: StockEntry): UncostedMovement[] {
  const lineMovements = entry.lines.flatMap((line): LineMovement[] => {
    const buildMovement = (storeId: string, quantityMilli: number): LineMovement => ({
      lineId: line.id,
      itemId: line.itemId,
      storeId,
      quantityMilli,
      statedValuePaise:
        line.unitCostPaise === null ? null : multiplyByQuantity(line.unitCostPaise, quantityMilli),
    })
    if (line.quantityMilli === 0) return []
    if (entry.destinationStoreId === null) return [buildMovement(entry.storeId, line.quantityMilli)]
    return [
      buildMovement(entry.storeId, -line.quantityMilli),
      buildMovement(entry.destinationStoreId, line.quantityMilli),
    ]
  })
  return attachSource('stock_entry', entry, lineMovements)
}

function attachSource(
  sourceRecordType: StockMovement['sourceRecordType'],
  source: TradeDocument | StockEntry,
  lineMovements: readonly LineMovement[],
): UncostedMovement[] {
  const { businessId, date, cancelledAt, type: sourceType, id: sourceId } = source
  return lineMovements.flatMap((lineMovement): UncostedMovement[] => {
    const movement = { ...lineMovement, businessId, date, sourceRecordType, sourceType, sourceId }
    if (cancelledAt === null) return [{ ...movement, status: 'live' }]
    const cancellationDate = getBusinessDate(cancelledAt)
    return [
      { ...movement, status: 'cancelled' },
      {
        ...movement,
        status: 'reversal',
        date: cancellationDate > date ? cancellationDate : date,
        quantityMilli: -movement.quantityMilli,
      },
    ]
  })
}

/** The costing order: by date, receipts first within a day, and a reversal after its original. */
export function compareMovements(a: UncostedMovement, b: UncostedMovement): number {
  return (
    compareStrings(a.date, b.date) ||
    Number(isReceipt(b)) - Number(isReceipt(a)) ||
    compareStrings(a.sourceId, b.sourceId) ||
    compareStrings(a.status, b.status) ||
    compareStrings(a.lineId, b.lineId)
  )
}

function isReceipt(movement: UncostedMovement): boolean {
  return movement.status === 'reversal' ? movement.quantityMilli < 0 : movement.quantityMilli > 0
}

function compareStrings(a: string, b: string): number {
  return Number(a > b) - Number(a < b)
}
