import { hasApiErrorCode } from '@/api/api-error'
import type { Schemas } from '@/api/types'
import { requireBusinessRecord } from '@/features/businesses/business-record'
import { requirePermission } from '@/features/businesses/permissions'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import { translate } from '@/i18n/translate'
import { formatMoneyShort } from '@/lib/number-format'
import type { Page } from '@/lib/paging'

import { compareRevisions, type DocumentFields, type FieldChange } from './revision-changes'

/** A change that took longer than this to reach the server was made offline. */
const MAX_ONLINE_DELAY_MS = 5 * 60_000

export interface HistoryEntry {
  id: string
  action: 'created' | 'edited' | 'cancelled'
  userName: string | null
  timestamp: number
  /** When an offline change reached the server. Null for any other. */
  lateSyncTime: number | null
  changes: FieldChange[]
}

function describeRevision(
  before: DocumentFields | null,
  after: DocumentFields,
): Pick<HistoryEntry, 'action' | 'changes'> {
  if (!before) {
    const total = formatMoneyShort(after.grandTotalPaise)
    return {
      action: 'created',
      changes: [{ label: translate('common.total'), before: null, after: total }],
    }
  }
  if (before.cancelledAt !== after.cancelledAt) {
    const reason = {
      label: translate('history.fields.reason'),
      before: null,
      after: after.cancelReason,
    }
    return { action: 'cancelled', changes: after.cancelReason ? [reason] : [] }
  }
  return { action: 'edited', changes: compareRevisions(before, after) }
}

async function fetchRevisionPage(
  { api, businessId }: WorkspaceContext,
  documentId: string,
  endIndex: number | null,
): Promise<Schemas['RevisionPage']> {
  try {
    return await api.request('get', '/businesses/{business_id}/documents/{document_id}/history', {
      path: { business_id: businessId, document_id: documentId },
      query: { endIndex },
    })
  } catch (error) {
    if (!hasApiErrorCode(error, 'not_found')) throw error
    return { revisions: [], startIndex: 0, previousDocument: null }
  }
}

/** Newest first, and empty until the document has synced. Only the server keeps the change log. */
export async function listHistoryPage(
  context: WorkspaceContext,
  documentId: string,
  cursor: number | null,
): Promise<Page<HistoryEntry, number>> {
  requirePermission(context.membership, 'view_reports')
  await requireBusinessRecord(context.database, context.businessId, 'document', documentId)
  const { revisions, startIndex, previousDocument } = await fetchRevisionPage(
    context,
    documentId,
    cursor,
  )
  const entries = revisions.map(
    ({ changeId, userName, timestamp, receivedAt, document }, index) => ({
      id: changeId,
      userName,
      timestamp,
      lateSyncTime: receivedAt - timestamp > MAX_ONLINE_DELAY_MS ? receivedAt : null,
      ...describeRevision(revisions[index - 1]?.document ?? previousDocument, document),
    }),
  )
  return { rows: entries.reverse(), nextCursor: startIndex > 0 ? startIndex : null }
}
