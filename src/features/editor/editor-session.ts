/** Everything that the editor reads once, when it opens. */
import type { Business, Item, TradeDocument } from '@/db/schema'
import { requireBusinessRecord } from '@/features/businesses/business-record'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { listWalkInPayments } from '@/features/documents/counter-payments'
import {
  type CounterPayment,
  createDraft,
  type DocumentDraft,
  isReturnFromBill,
} from '@/features/documents/document-draft'
import { listLockedLineIds } from '@/features/documents/document-links'
import { DOCUMENT_RULES } from '@/features/documents/document-rules'
import {
  loadDuplicateDraft,
  loadEditDraft,
  loadLinkedDraft,
} from '@/features/documents/draft-loaders'
import { loadDraftSource, type DraftSource } from '@/features/documents/draft-source'
import { findRecord, requireRecord } from '@/features/sync/record-repository'
import { getBusinessDate } from '@/lib/dates'

import { advanceDraftDate, changeDraftParty } from './draft-edits'
import { findRouteDraft } from './draft-repository'
import type { NewDocumentRequest } from './route-parameters'
import { listFrequentItemIds, listSuggestedItems } from './suggestion-repository'

export interface EditorSession {
  initialDraft: DocumentDraft
  /** True when `initialDraft` has unsaved work from an earlier session. */
  isRestored: boolean
  routeKey: string
  storeId: string
  initialBusiness: Business
  source: DraftSource | null
  suggestedItems: Item[]
  /** Null for a new document. */
  savedDocument: TradeDocument | null
  lockedLineIds: string[]
  walkInPayments: CounterPayment[]
}

export function getRouteKey(context: ServiceContext, request: NewDocumentRequest): string {
  const { type, partyId, sourceId, duplicateId } = request
  return [context.storeId, type, partyId, sourceId, duplicateId].join(':')
}

export async function loadNewSession(
  context: ServiceContext,
  request: NewDocumentRequest,
): Promise<EditorSession> {
  const routeKey = getRouteKey(context, request)
  const stored = await findRouteDraft(context, routeKey)
  if (!stored) return buildSession(context, routeKey, await loadRequestedDraft(context, request))

  const draft = advanceDraftDate(
    await refreshPartyTaxDetails(context, stored.draft),
    getBusinessDate(stored.updatedAt),
    getToday(context),
  )
  const session = await buildSession({ ...context, storeId: stored.storeId }, routeKey, draft)
  return { ...session, isRestored: true }
}

export async function loadEditSession(
  context: ServiceContext,
  documentId: string,
): Promise<EditorSession> {
  const savedDraft = await loadEditDraft(context, documentId)
  const savedDocument = await requireRecord(context.database, 'document', documentId)
  // An unsaved edit of an older revision is not restored: it would undo another phone's edit.
  const { revisionId: routeKey, storeId } = savedDocument
  const stored = await findRouteDraft(context, routeKey)
  return {
    ...(await buildSession({ ...context, storeId }, routeKey, stored?.draft ?? savedDraft)),
    isRestored: stored !== null,
    savedDocument,
    lockedLineIds: await listLockedLineIds(context.database, documentId),
    walkInPayments: await listWalkInPayments(context.database, documentId),
  }
}

/** A bill can be held while its party's GSTIN is added. A return keeps the details of its bill. */
async function refreshPartyTaxDetails(
  { database, businessId }: ServiceContext,
  draft: DocumentDraft,
): Promise<DocumentDraft> {
  if (draft.partyId === null || isReturnFromBill(draft)) return draft
  const party = await findRecord(database, 'party', draft.partyId)
  const isCurrent = party?.gstin === draft.partyGstin && party.stateCode === draft.partyStateCode
  if (party === null || isCurrent) return draft
  const business = await requireRecord(database, 'business', businessId)
  return { ...changeDraftParty(draft, party, business), dueDate: draft.dueDate }
}

async function loadRequestedDraft(
  context: ServiceContext,
  { type, partyId, sourceId, duplicateId }: NewDocumentRequest,
): Promise<DocumentDraft> {
  if (sourceId) return loadLinkedDraft(context, sourceId, type)
  if (duplicateId) return loadDuplicateDraft(context, duplicateId)

  const business = await requireRecord(context.database, 'business', context.businessId)
  const draft = createDraft(context.generateId(), type, business, getToday(context))
  if (!partyId) return draft
  const party = await requireBusinessRecord(context.database, context.businessId, 'party', partyId)
  return changeDraftParty(draft, party, business)
}

async function buildSession(
  context: ServiceContext,
  routeKey: string,
  initialDraft: DocumentDraft,
): Promise<EditorSession> {
  const source = await loadDraftSource(context.database, initialDraft)
  const storeId = source?.document.storeId ?? context.storeId
  const { ledgerType } = DOCUMENT_RULES[initialDraft.type]
  const frequentItemIds = await listFrequentItemIds({ ...context, storeId }, ledgerType)
  return {
    initialDraft,
    isRestored: false,
    routeKey,
    storeId,
    initialBusiness: await requireRecord(context.database, 'business', context.businessId),
    source,
    suggestedItems: await listSuggestedItems(context, frequentItemIds),
    savedDocument: null,
    lockedLineIds: [],
    walkInPayments: [],
  }
}
