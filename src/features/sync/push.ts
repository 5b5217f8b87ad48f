import { ApiError, hasApiErrorCode } from '@/api/api-error'
import type { Schemas } from '@/api/types'
import type { RejectionReason } from '@/db/schema'

import { deleteQueuedChanges, listQueuedChanges, type QueuedChange } from './outbox-repository'
import { applyServerStates, loadServerCopies } from './rebase'
import { convertServerRecord, type RecordState } from './records'
import { saveRejectedChange } from './rejected-change-repository'
import { recordServerTime } from './server-clock'
import type { SyncContext, SyncObserver } from './sync-context'

export const MAX_CHANGES_PER_PUSH = 200

interface PushOutcome {
  change: QueuedChange
  result: Schemas['ChangeResult']
}

/** A change leaves the outbox only with the server's answer, so any failure is safe to retry. */
export async function pushOutbox(
  context: SyncContext,
  businessId: string,
  observer: SyncObserver = {},
): Promise<void> {
  let batchSize = MAX_CHANGES_PER_PUSH
  for (;;) {
    observer.throwIfStopped?.()
    const changes = await listQueuedChanges(context.database, businessId, batchSize)
    if (changes.length === 0) return
    try {
      const rejectedCount = await pushBatch(context, businessId, changes)
      context.notifyChange('data')
      if (rejectedCount > 0) observer.onChangesRejected?.(rejectedCount)
    } catch (error) {
      if (changes.length === 1 || !canSmallerBatchSucceed(error)) throw error
      batchSize = Math.ceil(changes.length / 2)
    }
  }
}

function isBodyTooLarge(error: unknown): boolean {
  return error instanceof ApiError && error.status === 413
}

function canSmallerBatchSucceed(error: unknown): boolean {
  return hasApiErrorCode(error, 'timeout', 'invalid_request') || isBodyTooLarge(error)
}

/** Returns null unless sending these changes again would block the outbox forever. */
function getRequestRejectionReason(error: unknown, changeCount: number): RejectionReason | null {
  if (hasApiErrorCode(error, 'forbidden')) return 'forbidden'
  if (changeCount > 1) return null
  if (hasApiErrorCode(error, 'invalid_request')) return 'invalid'
  return isBodyTooLarge(error) ? 'too_large' : null
}

/** Returns the number of rejected changes. */
async function pushBatch(
  context: SyncContext,
  businessId: string,
  changes: readonly QueuedChange[],
): Promise<number> {
  const body = { businessId, deviceId: context.deviceId, changes: changes.map(serializeChange) }
  try {
    const response = await context.api.request('post', '/sync/push', { body })
    await storeResults(context, changes, response)
    return response.results.filter((result) => result.rejection).length
  } catch (error) {
    const reason = getRequestRejectionReason(error, changes.length)
    if (reason === null) throw error
    await rejectChanges(context, changes, reason)
    return changes.length
  }
}

function serializeChange({ id, timestamp, patches }: QueuedChange): Schemas['Change'] {
  const records = patches.map((patch) => ({
    recordType: patch.recordType,
    id: patch.id,
    values: patch.values,
  }))
  return { id, timestamp, records }
}

async function storeResults(
  context: SyncContext,
  changes: readonly QueuedChange[],
  response: Schemas['PushResponse'],
): Promise<void> {
  const outcomes = changes.map((change, index): PushOutcome => {
    const result = response.results[index]
    if (result?.changeId !== change.id) throw new ApiError('invalid_response', 200)
    return { change, result }
  })
  await context.database.runTransaction(async (transaction) => {
    await recordServerTime(transaction, response.serverTime, context.getTime())
    for (const { change, result } of outcomes) {
      if (result.rejection) await saveRejectedChange(transaction, change, result.rejection.code)
    }
    await deleteQueuedChanges(
      transaction,
      changes.map((change) => change.id),
    )
    await applyServerStates(transaction, context.userId, outcomes.flatMap(getServerStates))
  })
}

function getServerStates({ change, result }: PushOutcome): RecordState[] {
  return change.patches.map(({ recordType, id }, index) => {
    const serverRecord = result.records[index]
    // A demoted member's purchase document comes back as a stock entry, which the pull delivers.
    return serverRecord?.recordType === recordType
      ? convertServerRecord(serverRecord)
      : { recordType, id, record: null }
  })
}

/** A refused request returns no records, so they revert to their last server copies. */
function rejectChanges(
  context: SyncContext,
  changes: readonly QueuedChange[],
  reason: RejectionReason,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    for (const change of changes) await saveRejectedChange(transaction, change, reason)
    await deleteQueuedChanges(
      transaction,
      changes.map((change) => change.id),
    )
    const copies = await loadServerCopies(
      transaction,
      changes.flatMap((change) => change.patches),
    )
    await applyServerStates(transaction, context.userId, copies)
  })
}
