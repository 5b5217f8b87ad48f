import { sum } from 'es-toolkit'

import {
  apportionAmount,
  BPS_PER_WHOLE,
  divideProduct,
  MILLI_PER_UNIT,
  multiplyByQuantity,
  PAISE_PER_RUPEE,
} from '@/lib/money'

import { calculateTaxAmounts, getTotalPaise, sumTaxAmounts, type TaxAmounts } from './tax-amounts'

export interface LineInput {
  quantityMilli: number
  ratePaise: number
  discountBps: number
  taxRateBps: number
  priceIncludesTax: boolean
}

export interface ChargeInput {
  amountPaise: number
  taxRateBps: number
}

export interface DocumentTotalsInput {
  isGst: boolean
  supplierStateCode: string
  placeOfSupply: string
  billDiscountPaise: number
  lines: readonly LineInput[]
  charges: readonly ChargeInput[]
}

export interface LineTotals extends TaxAmounts {
  lineDiscountPaise: number
  billDiscountPaise: number
}

export interface DocumentTotals extends TaxAmounts {
  /** The input's discount, capped at the sum of the line amounts. */
  billDiscountPaise: number
  roundOffPaise: number
  grandTotalPaise: number
  lines: LineTotals[]
  charges: TaxAmounts[]
}

/** Quantity × rate less the line discount, before the bill discount. */
export function calculateLineAmount(line: LineInput): number {
  return divideProduct(
    [line.quantityMilli, line.ratePaise, BPS_PER_WHOLE - line.discountBps],
    MILLI_PER_UNIT * BPS_PER_WHOLE,
  )
}

export function roundToRupee(amountPaise: number): number {
  return divideProduct([amountPaise], PAISE_PER_RUPEE) * PAISE_PER_RUPEE
}

export function calculateDocumentTotals(input: DocumentTotalsInput): DocumentTotals {
  function calculateTax(amountPaise: number, taxRateBps: number, priceIncludesTax: boolean) {
    return calculateTaxAmounts(amountPaise, {
      taxRateBps: input.isGst ? taxRateBps : 0,
      priceIncludesTax,
      isIntraState: input.supplierStateCode === input.placeOfSupply,
    })
  }

  const lineAmounts = input.lines.map(calculateLineAmount)
  const billDiscountPaise = Math.min(input.billDiscountPaise, sum(lineAmounts))
  const discountShares = apportionAmount(billDiscountPaise, lineAmounts)
  const lines = input.lines.map((line, index): LineTotals => {
    const amountPaise = lineAmounts[index]!
    const sharePaise = discountShares[index]!
    return {
      ...calculateTax(amountPaise - sharePaise, line.taxRateBps, line.priceIncludesTax),
      lineDiscountPaise: multiplyByQuantity(line.ratePaise, line.quantityMilli) - amountPaise,
      billDiscountPaise: sharePaise,
    }
  })
  const charges = input.charges.map((charge) =>
    calculateTax(charge.amountPaise, charge.taxRateBps, false),
  )

  const amounts = sumTaxAmounts([...lines, ...charges])
  const grandTotalPaise = roundToRupee(getTotalPaise(amounts))
  const roundOffPaise = grandTotalPaise - getTotalPaise(amounts)
  return { ...amounts, billDiscountPaise, roundOffPaise, grandTotalPaise, lines, charges }
}
