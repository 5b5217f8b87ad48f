/** Writes an edit of a stored document, with the changes to its payments. */
import { isEqual, omit, pick, sumBy } from 'es-toolkit'

import type { TradeDocument } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import type { ChangeWriter } from '@/features/sync/change-service'
import { pickChangedFields } from '@/features/sync/patches'

import { cancelWalkInPayments, listWalkInPayments, resizePayments } from './counter-payments'
import { buildDocumentContent, type DocumentContent } from './document-content'
import { toDraft, type CounterPayment, type DocumentDraft } from './document-draft'
import { requireIntactLinks } from './document-links'
import { trimAllocations, writeSettlement, type Settlement } from './document-settlement'
import { requireValidContent, requireValidLink } from './document-validation'
import { loadDraftSource } from './draft-source'

/** Sync merges these one by one. Every other field of a draft belongs to the revision. */
const ANNOTATION_FIELDS = [
  'notes',
  'templateId',
  'originalNumber',
  'originalDate',
  'supplierBillNumber',
  'supplierBillDate',
] as const

interface DocumentEdit {
  stored: TradeDocument
  /** The document as the editor first showed it. */
  snapshot: TradeDocument
  draft: DocumentDraft
  settlement: Settlement
}

export async function writeDocumentEdit(
  context: ServiceContext,
  change: ChangeWriter,
  { stored, snapshot, draft, settlement }: DocumentEdit,
): Promise<void> {
  const { transaction } = change
  const source = await loadDraftSource(transaction, draft)
  const content = buildDocumentContent(draft, stored, source)
  const walkInPayments = await listWalkInPayments(transaction, stored.id)
  const payments = (settlement.payments ?? carryOverPayments(walkInPayments, content)).filter(
    (payment) => payment.amountPaise > 0,
  )

  // A new revision would override another phone's edit of the lines.
  const uneditedContent = buildDocumentContent(toDraft(snapshot), stored, source)
  const isSameRevision =
    isEqual(omit(content, ANNOTATION_FIELDS), omit(uneditedContent, ANNOTATION_FIELDS)) &&
    (settlement.payments === undefined || isEqual(payments, walkInPayments)) &&
    !settlement.creditPaise
  if (isSameRevision) {
    const annotations = pickChangedFields('document', snapshot, pick(content, ANNOTATION_FIELDS))
    change.updateRecord('document', stored.id, annotations)
    return
  }

  requireValidContent(draft, content)
  requireValidLink(content, source, context.businessId)
  await requireIntactLinks(transaction, stored, content)
  const revision = { ...content, revisionId: context.generateId() }
  change.updateRecord('document', stored.id, revision)

  const keepsParty = stored.partyId !== null && stored.partyId === content.partyId
  const limitPaise = keepsParty ? content.grandTotalPaise : 0
  const settledPaise = await trimAllocations(context, change, stored.id, limitPaise)
  await cancelWalkInPayments(context, change, stored.id)
  const document = { ...stored, ...revision }
  await writeSettlement(context, change, document, { ...settlement, payments }, settledPaise)
}

/** A walk-in stays fully paid. A party that replaces one is credited with what was paid. */
function carryOverPayments(
  walkInPayments: readonly CounterPayment[],
  { partyId, grandTotalPaise }: DocumentContent,
): CounterPayment[] {
  const paidPaise = sumBy(walkInPayments, (payment) => payment.amountPaise)
  const totalPaise = partyId === null ? grandTotalPaise : Math.min(paidPaise, grandTotalPaise)
  return resizePayments(walkInPayments, totalPaise)
}
