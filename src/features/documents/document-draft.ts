/** What the editor holds. Drafts are stored as JSON, so changing these types needs a migration. */
import { pick } from 'es-toolkit'

import type {
  Business,
  DocumentCharge,
  DocumentHeader,
  DocumentLine,
  DocumentType,
  Item,
  Party,
  PaymentMode,
  TradeDocument,
} from '@/db/schema'
import { roundToRupee, type LineTotals } from '@/features/gst/document-totals'
import { getTotalPaise } from '@/features/gst/tax-amounts'
import { addDaysToDate, type BusinessDate } from '@/lib/dates'
import { MILLI_PER_UNIT } from '@/lib/money'

import { DOCUMENT_RULES, getLinkKind, isNoteType } from './document-rules'

export type DraftLine = Omit<DocumentLine, keyof LineTotals | 'stockChangeMilli'>

export interface DraftCharge {
  id: string
  label: string
  amountPaise: number
  taxRateBps: number
}

export type BillDiscount =
  { kind: 'amount'; amountPaise: number } | { kind: 'percent'; bps: number }

export const PARTY_COPY_FIELDS = [
  'partyId',
  'partyName',
  'partyAddress',
  'partyPhone',
  'partyGstin',
  'partyStateCode',
] as const

export const DRAFT_HEADER_FIELDS = [
  'type',
  'date',
  'dueDate',
  'placeOfSupply',
  'isGst',
  ...PARTY_COPY_FIELDS,
  'sourceDocumentId',
  'originalNumber',
  'originalDate',
  'supplierBillNumber',
  'supplierBillDate',
  'notes',
  'templateId',
] as const

export interface DocumentDraft extends Pick<DocumentHeader, (typeof DRAFT_HEADER_FIELDS)[number]> {
  /** Becomes the document's id, so saving one draft twice stores one document. */
  id: string
  lines: DraftLine[]
  charges: DraftCharge[]
  billDiscount: BillDiscount
  /** Replaces the calculated round-off, so that a purchase bill can match the paper. */
  roundOffOverridePaise: number | null
  /** False on a note whose "Goods returned" switch is off. */
  movesStock: boolean
}

/** Money taken or paid while saving a document: the amount kept, not the amount tendered. */
export interface CounterPayment {
  mode: PaymentMode
  amountPaise: number
}

export function createDraft(
  id: string,
  type: DocumentType,
  business: Business,
  date: BusinessDate,
): DocumentDraft {
  const isPurchase = DOCUMENT_RULES[type].ledgerType === 'purchase'
  return {
    id,
    type,
    date,
    dueDate: null,
    placeOfSupply: business.stateCode,
    isGst: isPurchase || business.registrationType === 'regular',
    partyId: null,
    partyName: null,
    partyAddress: null,
    partyPhone: null,
    partyGstin: null,
    partyStateCode: null,
    sourceDocumentId: null,
    originalNumber: null,
    originalDate: null,
    supplierBillNumber: null,
    supplierBillDate: null,
    notes: null,
    templateId: business.defaultTemplateId,
    lines: [],
    charges: [],
    billDiscount: { kind: 'amount', amountPaise: 0 },
    roundOffOverridePaise: null,
    movesStock: true,
  }
}

export function isReturnFromBill({ type, sourceDocumentId }: DocumentDraft): boolean {
  return sourceDocumentId !== null && getLinkKind(type) === 'return'
}

/** Copies `party` (null for a walk-in) and resets the place of supply and due date to match. */
export function setDraftParty(
  draft: DocumentDraft,
  party: Party | null,
  business: Business,
): DocumentDraft {
  const { ledgerType, ledgerRole } = DOCUMENT_RULES[draft.type]
  const buyerStateCode = ledgerType === 'sales' ? party?.stateCode : business.stateCode
  return {
    ...draft,
    partyId: party?.id ?? null,
    partyName: party?.name ?? null,
    partyAddress: party?.address ?? null,
    partyPhone: party?.phone ?? null,
    partyGstin: party?.gstin ?? null,
    partyStateCode: party?.stateCode ?? null,
    placeOfSupply: buyerStateCode ?? business.stateCode,
    dueDate: party && ledgerRole === 'debit' ? addDaysToDate(draft.date, party.creditDays) : null,
  }
}

/** One unit of `item` at its sale or purchase price. */
export function createItemLine(
  id: string,
  type: DocumentType,
  item: Item,
  business: Business,
): DraftLine {
  const isSale = DOCUMENT_RULES[type].ledgerType === 'sales'
  return {
    id,
    itemId: item.id,
    sourceLineId: null,
    description: item.name,
    hsnSac: item.hsnSac,
    unit: item.unit,
    isService: item.isService,
    quantityMilli: MILLI_PER_UNIT,
    ratePaise: isSale ? item.salePricePaise : (item.purchasePricePaise ?? 0),
    priceIncludesTax: isSale ? item.priceIncludesTax : business.registrationType !== 'regular',
    discountBps: 0,
    taxRateBps: item.taxRateBps,
    zeroRateType: item.zeroRateType,
  }
}

/** The draft from which `document` would be saved again unchanged. */
export function toDraft(document: TradeDocument): DocumentDraft {
  const { billDiscountBps, billDiscountPaise, grandTotalPaise } = document
  const isRoundedByHand = grandTotalPaise !== roundToRupee(getTotalPaise(document))
  return {
    ...pick(document, ['id', ...DRAFT_HEADER_FIELDS]),
    lines: document.lines.map(toDraftLine),
    charges: document.charges.map(toDraftCharge),
    billDiscount:
      billDiscountBps === null
        ? { kind: 'amount', amountPaise: billDiscountPaise }
        : { kind: 'percent', bps: billDiscountBps },
    roundOffOverridePaise: isRoundedByHand ? document.roundOffPaise : null,
    movesStock:
      !isNoteType(document.type) || document.lines.some((line) => line.stockChangeMilli !== 0),
  }
}

/** Keeps only the fields that the user enters. */
export function toDraftLine(line: DraftLine): DraftLine {
  return pick(line, [
    'id',
    'itemId',
    'sourceLineId',
    'description',
    'hsnSac',
    'unit',
    'isService',
    'quantityMilli',
    'ratePaise',
    'priceIncludesTax',
    'discountBps',
    'taxRateBps',
    'zeroRateType',
  ])
}

export function toDraftCharge({
  id,
  label,
  taxablePaise,
  taxRateBps,
}: DocumentCharge): DraftCharge {
  return { id, label, amountPaise: taxablePaise, taxRateBps }
}
