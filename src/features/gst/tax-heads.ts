import { getLocalTaxName } from './states'
import type { TaxAmounts } from './tax-amounts'

interface TaxHead {
  name: string
  amountPaise: number
}

/** The heads that have an amount. */
export function listTaxHeads(amounts: TaxAmounts, placeOfSupply: string): TaxHead[] {
  return [
    { name: 'CGST', amountPaise: amounts.cgstPaise },
    { name: getLocalTaxName(placeOfSupply), amountPaise: amounts.sgstPaise },
    { name: 'IGST', amountPaise: amounts.igstPaise },
  ].filter((head) => head.amountPaise !== 0)
}
