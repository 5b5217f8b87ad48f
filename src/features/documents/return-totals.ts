/** The amounts of a return or note that was made from a bill. */
import { clamp, mapValues, sumBy } from 'es-toolkit'

import { roundToRupee, type DocumentTotals, type LineTotals } from '@/features/gst/document-totals'
import { getTaxPaise, getTotalPaise, sumTaxAmounts } from '@/features/gst/tax-amounts'
import { divideProduct } from '@/lib/money'

import type { DocumentDraft, DraftLine } from './document-draft'
import { isNoteType } from './document-rules'
import { findSourceLine, type DraftSource, type SourceLine } from './draft-source'

/** A note with "Goods returned" off can credit a price difference, entered as the line's rate. */
export function canAdjustPrice(draft: Pick<DocumentDraft, 'type' | 'movesStock'>): boolean {
  return isNoteType(draft.type) && !draft.movesStock
}

/** Replaces the prices and tax terms of `draft` with those of the bill that it reverses. */
export function applyOriginalTerms(draft: DocumentDraft, source: DraftSource): DocumentDraft {
  const lines = draft.lines.map((line): DraftLine => {
    const original = findSourceLine(source, line)?.original ?? line
    return {
      ...line,
      ratePaise: canAdjustPrice(draft) ? line.ratePaise : original.ratePaise,
      priceIncludesTax: original.priceIncludesTax,
      discountBps: original.discountBps,
      taxRateBps: original.taxRateBps,
    }
  })
  const { isGst, placeOfSupply } = source.document
  return { ...draft, isGst, placeOfSupply, lines, billDiscount: { kind: 'amount', amountPaise: 0 } }
}

/** `standaloneTotals` are the totals that `draft` would have without a source. */
export function calculateReturnTotals(
  draft: DocumentDraft,
  source: DraftSource,
  standaloneTotals: DocumentTotals,
): DocumentTotals {
  const lines = draft.lines.map((line, index) => {
    const sourceLine = findSourceLine(source, line)
    return sourceLine?.original.ratePaise === line.ratePaise && sourceLine.limitMilli > 0
      ? prorateLine(sourceLine, line.quantityMilli)
      : standaloneTotals.lines[index]!
  })
  const charges = draft.charges.map((charge, index) => {
    const remainder = source.remainingCharges.find(({ id }) => id === charge.id)
    return remainder?.taxablePaise === charge.amountPaise &&
      remainder.taxRateBps === charge.taxRateBps
      ? remainder
      : standaloneTotals.charges[index]!
  })

  const amounts = sumTaxAmounts([...lines, ...charges])
  const totalPaise = getTotalPaise(amounts)
  const isLastReturn = totalPaise === source.remainingTotalPaise
  const grandTotalPaise = isLastReturn
    ? source.remainingGrandTotalPaise
    : Math.min(roundToRupee(totalPaise), source.remainingGrandTotalPaise)
  return {
    ...amounts,
    lines,
    charges,
    billDiscountPaise: sumBy(lines, (line) => line.billDiscountPaise),
    roundOffPaise: grandTotalPaise - totalPaise,
    grandTotalPaise,
  }
}

/** Takes a share of what remains, so that the last return leaves exactly nothing. */
function prorateLine(
  { original, limitMilli, remainingAmounts }: SourceLine,
  quantityMilli: number,
): LineTotals {
  const prorateAmount = (paise: number): number => divideProduct([paise, quantityMilli], limitMilli)
  const share = mapValues(remainingAmounts, prorateAmount)
  if (!original.priceIncludesTax) return share

  // As on the sale, the taxable value absorbs the rounding, so the line equals the shelf price.
  const taxablePaise = prorateAmount(getTotalPaise(remainingAmounts)) - getTaxPaise(share)
  return { ...share, taxablePaise: clamp(taxablePaise, 0, remainingAmounts.taxablePaise) }
}
