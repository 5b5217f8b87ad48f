import { desc, eq, max, type SQL } from 'drizzle-orm'
import { groupBy } from 'es-toolkit'

import type { Executor } from '@/db/database'
import { outboxChanges, outboxPatches, type ChangeSummary, type RecordPatch } from '@/db/schema'
import { isOneOf, replaceRows } from '@/db/sql-helpers'

/** One user action. The server applies it whole or not at all. */
export interface Change {
  id: string
  businessId: string
  timestamp: number
  patches: RecordPatch[]
  summary: ChangeSummary
}

export interface QueuedChange extends Change {
  sequence: number
}

export interface QueuedPatch {
  businessId: string
  timestamp: number
  patch: RecordPatch
}

/** Appends `change`, or puts a retried one back at its original `sequence`. */
export async function enqueueChange(
  transaction: Executor,
  change: Change & { sequence?: number },
): Promise<void> {
  const { id, businessId, timestamp, sequence, summary, patches } = change
  await transaction.insert(outboxChanges).values({ id, businessId, timestamp, sequence, summary })
  await replaceRows(
    transaction,
    outboxPatches,
    patches.map((patch, position) => ({ changeId: id, position, recordId: patch.id, patch })),
  )
}

export async function listQueuedChanges(
  transaction: Executor,
  businessId: string,
  limit: number,
): Promise<QueuedChange[]> {
  const changes = await transaction
    .select()
    .from(outboxChanges)
    .where(eq(outboxChanges.businessId, businessId))
    .orderBy(outboxChanges.sequence)
    .limit(limit)
  const changeIds = changes.map((change) => change.id)
  const patchRows = await transaction
    .select()
    .from(outboxPatches)
    .where(isOneOf(outboxPatches.changeId, changeIds))
    .orderBy(outboxPatches.position)
  const rowsByChangeId = groupBy(patchRows, (row) => row.changeId)
  return changes.map((change) => ({
    ...change,
    patches: (rowsByChangeId[change.id] ?? []).map((row) => row.patch),
  }))
}

export type ChangeHeader = Omit<Change, 'patches'>

/** Across all businesses, without their patches. */
export function listNewestQueuedChanges(
  executor: Executor,
  limit: number,
): Promise<ChangeHeader[]> {
  return executor.select().from(outboxChanges).orderBy(desc(outboxChanges.sequence)).limit(limit)
}

export function listRecordPatches(
  executor: Executor,
  recordIds: readonly string[],
): Promise<QueuedPatch[]> {
  return listPatches(executor, isOneOf(outboxPatches.recordId, recordIds))
}

export function listBusinessPatches(
  executor: Executor,
  businessId: string,
): Promise<QueuedPatch[]> {
  return listPatches(executor, eq(outboxChanges.businessId, businessId))
}

function listPatches(executor: Executor, condition: SQL): Promise<QueuedPatch[]> {
  return executor
    .select({
      businessId: outboxChanges.businessId,
      timestamp: outboxChanges.timestamp,
      patch: outboxPatches.patch,
    })
    .from(outboxPatches)
    .innerJoin(outboxChanges, eq(outboxChanges.id, outboxPatches.changeId))
    .where(condition)
    .orderBy(outboxChanges.sequence)
}

export async function deleteQueuedChanges(
  transaction: Executor,
  changeIds: readonly string[],
): Promise<void> {
  await transaction.delete(outboxPatches).where(isOneOf(outboxPatches.changeId, changeIds))
  await transaction.delete(outboxChanges).where(isOneOf(outboxChanges.id, changeIds))
}

export async function countQueuedChanges(executor: Executor): Promise<number> {
  return executor.$count(outboxChanges)
}

export async function listQueuedBusinessIds(executor: Executor): Promise<string[]> {
  const rows = await executor.selectDistinct({ id: outboxChanges.businessId }).from(outboxChanges)
  return rows.map((row) => row.id)
}

export async function getNewestQueuedTimestamp(executor: Executor): Promise<number> {
  const [newest] = await executor
    .select({ timestamp: max(outboxChanges.timestamp) })
    .from(outboxChanges)
  return newest?.timestamp ?? 0
}
