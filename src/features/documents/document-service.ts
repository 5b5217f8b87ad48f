import { eq } from 'drizzle-orm'

import { drafts, type TradeDocument } from '@/db/schema'
import { requireUnlockedDates } from '@/features/businesses/books-lock'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { assignDocumentNumber } from '@/features/numbering/number-assignment'
import { commitChange } from '@/features/sync/change-service'
import { findRecord, requireRecord } from '@/features/sync/record-repository'
import { getFiscalYear } from '@/lib/dates'
import { RuleError } from '@/lib/rule-error'

import { cancelWalkInPayments, writeCounterPayments } from './counter-payments'
import { buildDocumentContent, copyBusiness } from './document-content'
import type { CounterPayment, DocumentDraft } from './document-draft'
import { DOCUMENT_RULES, getLedgerPermission } from './document-rules'
import { requireValidContent } from './document-validation'

export interface Settlement {
  payments?: readonly CounterPayment[]
}

/** Saves `draft` in the context's store, with its number and payments, as one change. */
export async function createDocument(
  context: ServiceContext,
  draft: DocumentDraft,
  { payments = [] }: Settlement = {},
): Promise<TradeDocument> {
  requirePermission(
    context.membership,
    getLedgerPermission(DOCUMENT_RULES[draft.type].ledgerType, 'create'),
  )
  await commitChange(context, async (change) => {
    const { transaction } = change
    await transaction.delete(drafts).where(eq(drafts.id, draft.id))
    const isAlreadySaved = (await findRecord(transaction, 'document', draft.id)) !== null
    if (isAlreadySaved) return

    const business = await requireRecord(transaction, 'business', context.businessId)
    const content = buildDocumentContent(draft, copyBusiness(business))
    requireValidContent(draft, content)
    await requireUnlockedDates(transaction, context.businessId, [draft.date])
    const fields = {
      ...content,
      storeId: context.storeId,
      number: await assignDocumentNumber(context, transaction, draft.type, draft.date),
      revisionId: context.generateId(),
      cancelledAt: null,
      cancelReason: null,
    }
    change.createRecord('document', draft.id, fields)
    writeCounterPayments(context, change, { ...fields, id: draft.id }, payments)
  })
  return requireRecord(context.database, 'document', draft.id)
}

/** `payments` replace a walk-in document's payments, and are added to a party's. */
export async function updateDocument(
  context: ServiceContext,
  draft: DocumentDraft,
  { payments = [] }: Settlement = {},
): Promise<TradeDocument> {
  await commitChange(context, async (change) => {
    const stored = await requireRecord(change.transaction, 'document', draft.id)
    requireEditPermission(context, stored)
    if (stored.cancelledAt !== null) throw new RuleError('documents.errors.cancelled')
    if (getFiscalYear(draft.date) !== getFiscalYear(stored.date)) {
      throw new RuleError('documents.errors.fiscalYearChanged', {
        fiscalYear: getFiscalYear(stored.date),
      })
    }
    await requireUnlockedDates(change.transaction, context.businessId, [stored.date, draft.date])

    const content = { ...buildDocumentContent(draft, stored), revisionId: context.generateId() }
    requireValidContent(draft, content)
    change.updateRecord('document', draft.id, content)
    await cancelWalkInPayments(context, change, draft.id)
    writeCounterPayments(context, change, { ...stored, ...content }, payments)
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
    const stored = await requireRecord(change.transaction, 'document', documentId)
    requireEditPermission(context, stored)
    if (stored.cancelledAt !== null) return
    await requireUnlockedDates(change.transaction, context.businessId, [stored.date])
    change.updateRecord('document', documentId, {
      cancelledAt: context.getTime(),
      cancelReason: reason,
    })
    await cancelWalkInPayments(context, change, documentId)
  })
}

function requireEditPermission(context: ServiceContext, document: TradeDocument): void {
  requirePermission(
    context.membership,
    getLedgerPermission(DOCUMENT_RULES[document.type].ledgerType, 'edit'),
  )
}
