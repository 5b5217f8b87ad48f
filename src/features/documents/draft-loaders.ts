/** Builds the editor's draft from a stored document. */
import { pick } from 'es-toolkit'

import type { DocumentType, TradeDocument } from '@/db/schema'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { findRecord, requireRecord } from '@/features/sync/record-repository'
import { RuleError } from '@/lib/rule-error'

import {
  createDraft,
  PARTY_COPY_FIELDS,
  setDraftParty,
  toDraft,
  toDraftCharge,
  toDraftLine,
  type DocumentDraft,
} from './document-draft'
import { loadDocument } from './document-repository'
import { requireUsableSource } from './document-validation'
import { loadDraftSource, type DraftSource } from './draft-source'

export async function loadEditDraft(
  context: ServiceContext,
  documentId: string,
): Promise<DocumentDraft> {
  const document = await loadDocument(context, documentId)
  if (document.cancelledAt !== null) throw new RuleError('documents.errors.cancelled')
  return toDraft(document)
}

/** The same party, lines and charges, dated today and linked to nothing. */
export async function loadDuplicateDraft(
  context: ServiceContext,
  documentId: string,
): Promise<DocumentDraft> {
  const document = await loadDocument(context, documentId)
  const original = toDraft(document)
  return {
    ...(await createDraftFrom(context, document, document.type)),
    ...pick(original, ['billDiscount', 'movesStock', 'notes']),
    lines: original.lines.map((line) => ({
      ...line,
      id: context.generateId(),
      sourceLineId: null,
    })),
    charges: original.charges.map((charge) => ({ ...charge, id: context.generateId() })),
  }
}

/** A conversion, return or note of `type` that takes everything that remains of `sourceId`. */
export async function loadLinkedDraft(
  context: ServiceContext,
  sourceId: string,
  type: DocumentType,
): Promise<DocumentDraft> {
  const document = await loadDocument(context, sourceId)
  const draft = { ...(await createDraftFrom(context, document, type)), sourceDocumentId: sourceId }
  const source = await loadDraftSource(context.database, draft)
  requireUsableSource(source, context.businessId, type)

  const lines = document.lines
    .map((line) => ({
      ...toDraftLine(line),
      id: context.generateId(),
      sourceLineId: line.id,
      quantityMilli: source.lines[line.id]?.limitMilli ?? 0,
    }))
    .filter((line) => line.quantityMilli > 0)
  if (lines.length === 0) {
    throw new RuleError(`documents.errors.nothingLeft.${source.kind}`, { number: document.number })
  }
  return {
    ...draft,
    ...(source.kind === 'return' ? getReturnFields(document) : getConversionFields(source)),
    lines,
    charges: source.remainingCharges.map(toDraftCharge),
  }
}

/** An empty draft dated today, with the current details of `document`'s party. */
async function createDraftFrom(
  context: ServiceContext,
  document: TradeDocument,
  type: DocumentType,
): Promise<DocumentDraft> {
  const { database, businessId } = context
  const business = await requireRecord(database, 'business', businessId)
  const party = document.partyId ? await findRecord(database, 'party', document.partyId) : null
  const emptyDraft = createDraft(context.generateId(), type, business, getToday(context))
  const draft = party
    ? setDraftParty(emptyDraft, party, business)
    : { ...emptyDraft, ...pick(document, PARTY_COPY_FIELDS) }
  const hasPartyMoved = draft.partyStateCode !== document.partyStateCode
  return {
    ...draft,
    isGst: draft.isGst && document.isGst,
    placeOfSupply: hasPartyMoved ? draft.placeOfSupply : document.placeOfSupply,
    templateId: document.templateId,
  }
}

/** A return names the party as its bill did, so that both are filed under one GSTIN. */
function getReturnFields(bill: TradeDocument): Partial<DocumentDraft> {
  return {
    ...pick(bill, [...PARTY_COPY_FIELDS, 'isGst', 'placeOfSupply']),
    originalNumber: bill.supplierBillNumber ?? bill.number,
    originalDate: bill.supplierBillDate ?? bill.date,
  }
}

function getConversionFields(source: DraftSource): Partial<DocumentDraft> {
  const { notes, billDiscount } = toDraft(source.document)
  return {
    notes,
    billDiscount:
      billDiscount.kind === 'percent'
        ? billDiscount
        : { kind: 'amount', amountPaise: source.remainingDiscountPaise },
  }
}
