/** Turns a draft into the stored values of a document. The editor's live totals use this too. */
import { pick, sumBy } from 'es-toolkit'

import type { Business, DocumentHeader } from '@/db/schema'
import { calculateDocumentTotals, calculateLineAmount } from '@/features/gst/document-totals'
import { getTotalPaise, sumTaxAmounts } from '@/features/gst/tax-amounts'
import type { RecordFields } from '@/features/sync/records'
import { BPS_PER_WHOLE, divideProduct } from '@/lib/money'

import { DRAFT_HEADER_FIELDS, type DocumentDraft, type DraftLine } from './document-draft'
import { DOCUMENT_RULES } from './document-rules'

export const BUSINESS_COPY_FIELDS = [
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

export function buildDocumentContent(
  draft: DocumentDraft,
  business: BusinessCopy,
): DocumentContent {
  const isSale = DOCUMENT_RULES[draft.type].ledgerType === 'sales'
  // A composition or unregistered business pays tax on purchases but cannot charge it.
  const isGst = draft.isGst && (!isSale || business.businessRegistrationType === 'regular')
  const totals = calculateDocumentTotals({
    isGst,
    supplierStateCode: isSale
      ? business.businessStateCode
      : (draft.partyStateCode ?? business.businessStateCode),
    placeOfSupply: draft.placeOfSupply,
    billDiscountPaise: calculateBillDiscount(draft),
    lines: draft.lines,
    charges: draft.charges,
  })
  const lines = draft.lines.map((line, index) => ({
    ...line,
    ...totals.lines[index]!,
    stockChangeMilli: calculateStockChange(draft, line),
  }))
  const charges = draft.charges.map(({ id, label, taxRateBps }, index) => ({
    id,
    label,
    taxRateBps,
    ...totals.charges[index]!,
  }))
  const amounts = sumTaxAmounts([...lines, ...charges])
  const roundOffPaise = draft.roundOffOverridePaise ?? totals.roundOffPaise
  return {
    ...pick(draft, DRAFT_HEADER_FIELDS),
    ...pick(business, BUSINESS_COPY_FIELDS),
    ...amounts,
    isGst,
    lines,
    charges,
    billDiscountPaise: totals.billDiscountPaise,
    billDiscountBps: draft.billDiscount.kind === 'percent' ? draft.billDiscount.bps : null,
    roundOffPaise,
    grandTotalPaise: getTotalPaise(amounts) + roundOffPaise,
  }
}

function calculateStockChange(draft: DocumentDraft, line: DraftLine): number {
  if (!draft.movesStock || line.itemId === null || line.isService) return 0
  return DOCUMENT_RULES[draft.type].stockDirection * line.quantityMilli
}
