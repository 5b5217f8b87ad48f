/** What the editor allows, asks for and warns about. */
import { sumBy } from 'es-toolkit'

import type { DocumentLine, DocumentType, PaymentDirection } from '@/db/schema'
import type { DocumentContent } from '@/features/documents/document-content'
import type { DocumentDraft } from '@/features/documents/document-draft'
import { DOCUMENT_RULES } from '@/features/documents/document-rules'
import { getSettlingDirection } from '@/features/payments/ledger-entries'

import type { LineLimits } from './draft-edits'

/** ₹50,000, from CGST Rule 46(e). */
const BUYER_DETAILS_THRESHOLD_PAISE = 5_000_000

/** Such a return takes its lines, prices and tax from its bill. */
export function isLinkedReturn({ source }: LineLimits): boolean {
  return source?.kind === 'return'
}

export function canChangeParty({ source, lockedLineIds }: LineLimits): boolean {
  if (lockedLineIds.length > 0) return false
  return source === null || (source.kind === 'conversion' && source.document.partyId === null)
}

/** Without lines, the only typed text of a draft is the number of the bill that it refers to. */
export function hasUserInput({
  lines,
  supplierBillNumber,
  originalNumber,
}: DocumentDraft): boolean {
  return lines.length > 0 || supplierBillNumber !== null || originalNumber !== null
}

/** Returns null for a type that takes no payment. */
export function getTenderDirection(type: DocumentType): PaymentDirection | null {
  const { ledgerType, ledgerRole } = DOCUMENT_RULES[type]
  return ledgerRole && getSettlingDirection(ledgerType, ledgerRole)
}

export function lacksBuyerDetails(content: DocumentContent): boolean {
  return (
    content.type === 'invoice' &&
    content.isGst &&
    content.partyGstin === null &&
    content.taxablePaise >= BUYER_DETAILS_THRESHOLD_PAISE &&
    (content.partyName === null || content.partyAddress === null)
  )
}

/** The part of `settledPaise` that an edit of `saved` leaves with its party as an advance. */
export function calculateReleasedAmount(
  saved: DocumentContent,
  settledPaise: number,
  edited: DocumentContent,
): number {
  if (saved.partyId === null) return 0
  if (saved.partyId !== edited.partyId) return settledPaise
  return Math.max(0, settledPaise - edited.grandTotalPaise)
}

/**
 * Returns the quantity available when `lines` take more of an item than that, and otherwise null.
 * `stockMilli` already includes the effect of `savedLines`, the version being edited.
 */
export function findInsufficientStock(
  itemId: string,
  stockMilli: number,
  lines: readonly DocumentLine[],
  savedLines: readonly DocumentLine[] = [],
): number | null {
  const sumStockChanges = (documentLines: readonly DocumentLine[]): number =>
    sumBy(documentLines, (line) => (line.itemId === itemId ? line.stockChangeMilli : 0))
  const availableMilli = Math.max(0, stockMilli - sumStockChanges(savedLines))
  return availableMilli + sumStockChanges(lines) < 0 ? availableMilli : null
}
