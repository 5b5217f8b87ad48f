/** Pays output tax from input credit in the order of CGST Act sections 49 and 49A and Rule 88A. */
import { mapValues } from 'es-toolkit'

export type TaxHead = 'igstPaise' | 'cgstPaise' | 'sgstPaise'
export type HeadAmounts = Record<TaxHead, number>

export interface CreditSetOff {
  /** For each head of credit, what it pays of each head of tax. */
  paidByCredit: Record<TaxHead, HeadAmounts>
  cash: HeadAmounts
  /** Unused credit, and tax on credit notes beyond the period's sales. */
  remaining: HeadAmounts
}

const NO_TAX: HeadAmounts = { igstPaise: 0, cgstPaise: 0, sgstPaise: 0 }

/** A negative `inputCredit`, from purchase returns beyond the period's purchases, is tax to pay. */
export function setOffCredit(outputTax: HeadAmounts, inputCredit: HeadAmounts): CreditSetOff {
  const due = mapHeads((head) => Math.max(outputTax[head], 0) + Math.max(-inputCredit[head], 0))
  const credit = mapHeads((head) => Math.max(inputCredit[head], 0))
  const paidByCredit = mapHeads(() => ({ ...NO_TAX }))

  function payTax(creditHead: TaxHead, taxHead: TaxHead, limitPaise = due[taxHead]): void {
    const paise = Math.min(credit[creditHead], limitPaise)
    credit[creditHead] -= paise
    due[taxHead] -= paise
    paidByCredit[creditHead][taxHead] += paise
  }
  const getShortfall = (head: TaxHead): number => Math.max(due[head] - credit[head], 0)

  payTax('igstPaise', 'igstPaise')
  payTax('igstPaise', 'cgstPaise', getShortfall('cgstPaise'))
  payTax('igstPaise', 'sgstPaise', getShortfall('sgstPaise'))
  // IGST credit must be used up before any other.
  payTax('igstPaise', 'cgstPaise')
  payTax('igstPaise', 'sgstPaise')
  payTax('cgstPaise', 'cgstPaise')
  payTax('cgstPaise', 'igstPaise')
  payTax('sgstPaise', 'sgstPaise')
  payTax('sgstPaise', 'igstPaise')

  const remaining = mapHeads((head) => credit[head] + Math.max(-outputTax[head], 0))
  return { paidByCredit, cash: due, remaining }
}

function mapHeads<Value>(getValue: (head: TaxHead) => Value): Record<TaxHead, Value> {
  return mapValues(NO_TAX, (_, head) => getValue(head))
}
