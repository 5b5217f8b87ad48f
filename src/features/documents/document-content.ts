/** Turns a draft into the stored values of a document. The editor's live totals use this too. */
import { pick, sumBy } from 'es-toolkit'

import type { Business, DocumentHeader } from '@/db/schema'
import {
  calculateDocumentTotals,
  calculateLineAmount,
  type DocumentTotals,
} from '@/features/gst/document-totals'
import { getTotalPaise } from '@/features/gst/tax-amounts'
import type { RecordFields } from '@/features/sync/records'
import { BPS_PER_WHOLE, divideProduct } from '@/lib/money'

import {
  DRAFT_HEADER_FIELDS,
  toDraftLine,
  type DocumentDraft,
  type DraftLine,
} from './document-draft'
import { DOCUMENT_RULES, isNoteType } from './document-rules'
import type { DraftSource } from './draft-source'
import { applyOriginalTerms, calculateReturnTotals } from './return-totals'

const BUSINESS_COPY_FIELDS = [
  'businessName',
  'businessLegalName',
  'businessAddress',
  'businessGstin',
  'businessStateCode',
  'businessRegistrationType',
] as const

export type BusinessCopy = Pick<DocumentHeader, (typeof BUSINESS_COPY_FIELDS)[number]>

export type DocumentContent = Omit<
  RecordFields<'document'>,
  'storeId' | 'number' | 'revisionId' | 'cancelledAt' | 'cancelReason'
>

export function copyBusiness(business: Business): BusinessCopy {
  return {
    businessName: business.name,
    businessLegalName: business.legalName,
    businessAddress: business.address,
    businessGstin: business.gstin,
    businessStateCode: business.stateCode,
    businessRegistrationType: business.registrationType,
  }
}

export function calculateBillDiscount({ billDiscount, lines }: DocumentDraft): number {
  if (billDiscount.kind === 'amount') return billDiscount.amountPaise
  return divideProduct([sumBy(lines, calculateLineAmount), billDiscount.bps], BPS_PER_WHOLE)
}

/** `source` comes from `loadDraftSource`, for a conversion, return or note. */
export function buildDocumentContent(
  enteredDraft: DocumentDraft,
  business: BusinessCopy,
  source: DraftSource | null = null,
): DocumentContent {
  const isReturn = source?.kind === 'return'
  const draft = isReturn
    ? applyOriginalTerms(enteredDraft, source)
    : applyRegistration(enteredDraft, business)
  const totals = isReturn
    ? calculateReturnTotals(draft, source, calculateDraftTotals(draft, source.document))
    : calculateDraftTotals(draft, business)
  return {
    ...pick(draft, DRAFT_HEADER_FIELDS),
    ...pick(business, BUSINESS_COPY_FIELDS),
    // The registration decides whether tax was a cost or a credit, which the return must reverse.
    ...(isReturn && pick(source.document, ['businessRegistrationType'])),
    ...totals,
    lines: draft.lines.map((line, index) => ({
      ...toDraftLine(line),
      ...totals.lines[index]!,
      stockChangeMilli: calculateStockChange(draft, line, source),
    })),
    charges: draft.charges.map(({ id, label, taxRateBps }, index) => ({
      ...totals.charges[index]!,
      id,
      label,
      taxRateBps,
    })),
    billDiscountBps: draft.billDiscount.kind === 'percent' ? draft.billDiscount.bps : null,
  }
}

/** A composition or unregistered business pays tax on purchases but cannot charge it. */
function applyRegistration(draft: DocumentDraft, business: BusinessCopy): DocumentDraft {
  const isSale = DOCUMENT_RULES[draft.type].ledgerType === 'sales'
  const canCarryTax = !isSale || business.businessRegistrationType === 'regular'
  return { ...draft, isGst: draft.isGst && canCarryTax }
}

function calculateDraftTotals(draft: DocumentDraft, business: BusinessCopy): DocumentTotals {
  const isSale = DOCUMENT_RULES[draft.type].ledgerType === 'sales'
  const totals = calculateDocumentTotals({
    isGst: draft.isGst,
    supplierStateCode: isSale
      ? business.businessStateCode
      : (draft.partyStateCode ?? business.businessStateCode),
    placeOfSupply: draft.placeOfSupply,
    billDiscountPaise: calculateBillDiscount(draft),
    lines: draft.lines,
    charges: draft.charges,
  })
  const roundOffPaise = draft.roundOffOverridePaise ?? totals.roundOffPaise
  return { ...totals, roundOffPaise, grandTotalPaise: getTotalPaise(totals) + roundOffPaise }
}

function calculateStockChange(
  draft: DocumentDraft,
  line: DraftLine,
  source: DraftSource | null,
): number {
  if (line.itemId === null || line.isService) return 0
  if (isNoteType(draft.type) && !draft.movesStock) return 0
  const { stockDirection } = DOCUMENT_RULES[draft.type]
  const isMovedBySource =
    source !== null &&
    line.sourceLineId !== null &&
    DOCUMENT_RULES[source.document.type].stockDirection === stockDirection
  return isMovedBySource ? 0 : stockDirection * line.quantityMilli
}
