import type { Executor } from '@/db/database'
import { rejectedChanges, type RejectedChange, type RejectionReason } from '@/db/schema'
import { isOneOf, replaceRows } from '@/db/sql-helpers'

import type { QueuedChange } from './outbox-repository'
import { findRecord } from './record-repository'

/** Call while `change` is still in the outbox, so that its document is still visible. */
export async function saveRejectedChange(
  transaction: Executor,
  change: QueuedChange,
  reason: RejectionReason,
): Promise<void> {
  const contentPatch = change.patches.find(
    (patch) => patch.recordType === 'document' && 'lines' in patch.values,
  )
  const document = contentPatch ? await findRecord(transaction, 'document', contentPatch.id) : null
  await replaceRows(transaction, rejectedChanges, [{ ...change, reason, document }])
}

/** In the order in which they were made. */
export function listRejectedChanges(executor: Executor): Promise<RejectedChange[]> {
  return executor.select().from(rejectedChanges).orderBy(rejectedChanges.sequence)
}

export async function countRejectedChanges(executor: Executor): Promise<number> {
  return executor.$count(rejectedChanges)
}

export async function deleteRejectedChanges(
  transaction: Executor,
  changes: readonly RejectedChange[],
): Promise<void> {
  const changeIds = changes.map((change) => change.id)
  await transaction.delete(rejectedChanges).where(isOneOf(rejectedChanges.id, changeIds))
}
