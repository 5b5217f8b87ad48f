import { ApiError, hasApiErrorCode } from '@/api/api-error'
import type { Schemas } from '@/api/types'
import type { Executor } from '@/db/database'
import { rejectedChanges } from '@/db/schema'
import { replaceRows } from '@/db/sql-helpers'

import { deleteQueuedChanges, listQueuedChanges, type QueuedChange } from './outbox-repository'
import { applyServerStates } from './rebase'
import { loadRecordsByKey } from './record-repository'
import { convertServerRecord, formatRecordKey, type RecordState } from './records'
import { recordServerTime } from './server-clock'
import type { SyncContext, SyncObserver } from './sync-context'

export const MAX_CHANGES_PER_PUSH = 200

interface PushOutcome {
  change: QueuedChange
  result: Schemas['ChangeResult']
}

/** A change leaves the outbox only with its own result, so any failure is safe to retry. */
export async function pushOutbox(
  context: SyncContext,
  businessId: string,
  observer: SyncObserver = {},
): Promise<void> {
  let batchSize = MAX_CHANGES_PER_PUSH
  for (;;) {
    const changes = await listQueuedChanges(context.database, businessId, batchSize)
    if (changes.length === 0) return
    try {
      const rejectedCount = await pushBatch(context, businessId, changes)
      if (rejectedCount > 0) observer.onChangesRejected?.(rejectedCount)
    } catch (error) {
      if (changes.length === 1 || !isBatchTooLarge(error)) throw error
      batchSize = Math.ceil(changes.length / 2)
    }
  }
}

function isBatchTooLarge(error: unknown): boolean {
  return hasApiErrorCode(error, 'timeout') || (error instanceof ApiError && error.status === 413)
}

/** Returns the number of rejected changes. */
async function pushBatch(
  context: SyncContext,
  businessId: string,
  changes: readonly QueuedChange[],
): Promise<number> {
  const response = await context.api.request('post', '/sync/push', {
    body: { businessId, deviceId: context.deviceId, changes: changes.map(serializeChange) },
  })
  const outcomes = changes.map((change, index): PushOutcome => {
    const result = response.results[index]
    if (result?.changeId !== change.id) throw new ApiError('invalid_response', 200)
    return { change, result }
  })

  await context.database.runTransaction(async (transaction) => {
    await recordServerTime(transaction, response.serverTime, context.getTime())
    for (const { change, result } of outcomes) {
      if (result.rejection) await saveRejection(transaction, change, result.rejection)
    }
    await deleteQueuedChanges(
      transaction,
      changes.map((change) => change.id),
    )
    await applyServerStates(transaction, context.userId, outcomes.flatMap(getServerStates))
  })
  context.notifyChange('data')
  return outcomes.filter((outcome) => outcome.result.rejection).length
}

export function serializeChange({ id, timestamp, patches }: QueuedChange): Schemas['Change'] {
  const records = patches.map((patch) => ({
    recordType: patch.recordType,
    id: patch.id,
    values: patch.values,
  }))
  return { id, timestamp, records }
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

async function saveRejection(
  transaction: Executor,
  change: QueuedChange,
  rejection: Schemas['Rejection'],
): Promise<void> {
  const visibleRecords = await loadRecordsByKey(transaction, change.patches)
  const snapshots = change.patches.map(
    (patch) => visibleRecords.get(formatRecordKey(patch)) ?? null,
  )
  await replaceRows(transaction, rejectedChanges, [
    { ...change, snapshots, code: rejection.code, detail: rejection.message },
  ])
}
