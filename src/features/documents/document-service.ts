import { eq } from 'drizzle-orm'

import { drafts, type DocumentType, type TradeDocument } from '@/db/schema'
import { requireUnlockedDates } from '@/features/businesses/books-lock'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { assignDocumentNumber } from '@/features/numbering/number-assignment'
import { findLedgerEntry } from '@/features/payments/ledger-repository'
import { commitChange } from '@/features/sync/change-service'
import { findRecord, requireRecord } from '@/features/sync/record-repository'
import { getFiscalYear } from '@/lib/dates'
import { RuleError } from '@/lib/rule-error'

import { cancelWalkInPayments } from './counter-payments'
import { buildDocumentContent, copyBusiness } from './document-content'
import type { DocumentDraft } from './document-draft'
import { writeDocumentEdit } from './document-edit'
import { loadDocument, loadLinkedDocuments } from './document-repository'
import { DOCUMENT_RULES, getLedgerPermission } from './document-rules'
import { writeSettlement, type Settlement } from './document-settlement'
import { requireValidContent, requireValidLink } from './document-validation'
import { loadDraftSource } from './draft-source'

export type { Settlement }

/**
 * Saves `draft` with its number and payments as one change. A conversion or return goes to its
 * source's store, and any other document to the context's.
 */
export async function createDocument(
  context: ServiceContext,
  draft: DocumentDraft,
  settlement: Settlement = {},
): Promise<TradeDocument> {
  requireDocumentPermission(context, draft.type, 'create')
  await commitChange(context, async (change) => {
    const { transaction } = change
    await transaction.delete(drafts).where(eq(drafts.id, draft.id))
    const isAlreadySaved = (await findRecord(transaction, 'document', draft.id)) !== null
    if (isAlreadySaved) return

    const business = await requireRecord(transaction, 'business', context.businessId)
    const source = await loadDraftSource(transaction, draft)
    const content = buildDocumentContent(draft, copyBusiness(business), source)
    requireValidContent(draft, content)
    requireValidLink(content, source, context.businessId)
    await requireUnlockedDates(transaction, context.businessId, [draft.date])
    const storeId = source?.document.storeId ?? context.storeId
    const fields = {
      ...content,
      storeId,
      number: await assignDocumentNumber(
        { ...context, storeId },
        transaction,
        draft.type,
        draft.date,
      ),
      revisionId: context.generateId(),
      cancelledAt: null,
      cancelReason: null,
    }
    change.createRecord('document', draft.id, fields)
    await writeSettlement(context, change, { ...fields, id: draft.id }, settlement)
  })
  return requireRecord(context.database, 'document', draft.id)
}

/**
 * `settlement.payments` are added to a party's payments, and replace a walk-in's. When they are
 * omitted, a walk-in's payments keep their modes and follow the new total. `snapshot` is the document
 * as the editor first showed it, so that an edit of the notes keeps lines that synced in meanwhile.
 */
export async function updateDocument(
  context: ServiceContext,
  draft: DocumentDraft,
  settlement: Settlement = {},
  snapshot?: TradeDocument,
): Promise<TradeDocument> {
  await commitChange(context, async (change) => {
    const stored = await loadDocument(context, draft.id, change.transaction)
    requireDocumentPermission(context, stored.type, 'edit')
    if (stored.cancelledAt !== null) throw new RuleError('documents.errors.cancelled')
    if (getFiscalYear(draft.date) !== getFiscalYear(stored.date)) {
      throw new RuleError('documents.errors.fiscalYearChanged', {
        fiscalYear: getFiscalYear(stored.date),
      })
    }
    await requireUnlockedDates(change.transaction, context.businessId, [stored.date, draft.date])
    await writeDocumentEdit(context, change, {
      stored,
      snapshot: snapshot ?? stored,
      draft,
      settlement,
    })
    await change.transaction.delete(drafts).where(eq(drafts.id, draft.id))
  })
  return requireRecord(context.database, 'document', draft.id)
}

export async function cancelDocument(
  context: ServiceContext,
  documentId: string,
  reason: string | null = null,
): Promise<void> {
  await commitChange(context, async (change) => {
    const stored = await loadDocument(context, documentId, change.transaction)
    requireDocumentPermission(context, stored.type, 'edit')
    if (stored.cancelledAt !== null) return
    await requireUnlockedDates(change.transaction, context.businessId, [stored.date])
    const [linked] = await loadLinkedDocuments(change.transaction, documentId)
    if (linked) throw new RuleError('documents.errors.cancelLinkedFirst', { number: linked.number })
    change.updateRecord('document', documentId, {
      cancelledAt: context.getTime(),
      cancelReason: reason,
    })
    await cancelWalkInPayments(context, change, documentId)
  })
}

/** Settles `creditPaise` of a saved bill from its party's advance. */
export async function applyAdvance(
  context: ServiceContext,
  documentId: string,
  creditPaise: number,
): Promise<void> {
  await commitChange(context, async (change) => {
    const stored = await loadDocument(context, documentId, change.transaction)
    requireDocumentPermission(context, stored.type, 'create')
    const entry = await findLedgerEntry(change.transaction, documentId)
    if (entry === null) throw new RuleError('documents.errors.cancelled')
    const settledPaise = entry.amountPaise - entry.remainingPaise
    await writeSettlement(context, change, stored, { creditPaise }, settledPaise)
  })
}

function requireDocumentPermission(
  context: ServiceContext,
  type: DocumentType,
  action: 'create' | 'edit',
): void {
  const { ledgerType } = DOCUMENT_RULES[type]
  requirePermission(context.membership, getLedgerPermission(ledgerType, action))
}
