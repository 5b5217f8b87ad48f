import { sumBy } from 'es-toolkit'

import { BPS_PER_WHOLE, divideProduct } from '@/lib/money'

export interface TaxAmounts {
  taxablePaise: number
  cgstPaise: number
  sgstPaise: number
  igstPaise: number
}

export interface TaxTerms {
  taxRateBps: number
  priceIncludesTax: boolean
  isIntraState: boolean
}

/**
 * CGST and SGST must be equal, so each half is rounded separately. For a price that includes tax,
 * the tax is rounded first (CGST Rule 35), so the parts add up to the shelf price.
 */
export function calculateTaxAmounts(amountPaise: number, terms: TaxTerms): TaxAmounts {
  const { taxRateBps, priceIncludesTax, isIntraState } = terms
  const baseBps = priceIncludesTax ? BPS_PER_WHOLE + taxRateBps : BPS_PER_WHOLE
  const halfPaise = isIntraState ? divideProduct([amountPaise, taxRateBps], 2 * baseBps) : 0
  const igstPaise = isIntraState ? 0 : divideProduct([amountPaise, taxRateBps], baseBps)
  return {
    taxablePaise: priceIncludesTax ? amountPaise - 2 * halfPaise - igstPaise : amountPaise,
    cgstPaise: halfPaise,
    sgstPaise: halfPaise,
    igstPaise,
  }
}

export function sumTaxAmounts(parts: readonly TaxAmounts[]): TaxAmounts {
  return {
    taxablePaise: sumBy(parts, (part) => part.taxablePaise),
    cgstPaise: sumBy(parts, (part) => part.cgstPaise),
    sgstPaise: sumBy(parts, (part) => part.sgstPaise),
    igstPaise: sumBy(parts, (part) => part.igstPaise),
  }
}

export function getTaxPaise(amounts: TaxAmounts): number {
  return amounts.cgstPaise + amounts.sgstPaise + amounts.igstPaise
}

export function getTotalPaise(amounts: TaxAmounts): number {
  return amounts.taxablePaise + getTaxPaise(amounts)
}
