/**
 * The visible record is its last server copy with the outbox replayed in order. This one rule
 * covers a pull, a push result, a rejection and a reset.
 */
import { eq, sql } from 'drizzle-orm'
import { groupBy, uniqBy } from 'es-toolkit'

import type { Executor } from '@/db/database'
import { serverCopies, syncCursors } from '@/db/schema'
import { isOneOf, replaceRows } from '@/db/sql-helpers'

import { listBusinessPatches, listRecordPatches } from './outbox-repository'
import { applyPatch } from './patches'
import { deleteBusinessRecords, storeRecords } from './record-store'
import { formatRecordKey, type LocalRecord, type RecordKey, type RecordState } from './records'

export async function applyServerStates(
  transaction: Executor,
  userId: string,
  serverStates: readonly RecordState[],
): Promise<void> {
  if (serverStates.length === 0) return
  const states = uniqBy(serverStates, formatRecordKey)
  const queuedPatches = await listRecordPatches(
    transaction,
    states.map((state) => state.id),
  )
  const patchesByKey = groupBy(queuedPatches, (queued) => formatRecordKey(queued.patch))

  const copies = states.flatMap(({ record, ...key }) =>
    record && formatRecordKey(key) in patchesByKey
      ? [{ ...key, businessId: record.businessId, record }]
      : [],
  )
  await deleteServerCopies(transaction, states)
  await replaceRows(transaction, serverCopies, copies)

  const visibleStates = states.map((state) => ({
    ...state,
    record: (patchesByKey[formatRecordKey(state)] ?? []).reduce(
      (record, queued) => applyPatch(record, queued, userId),
      state.record,
    ),
  }))
  await storeRecords(transaction, visibleStates)
}

/** Deletes everything that the server sent for `businessId`, and keeps the outbox. */
export async function resetBusinessData(
  transaction: Executor,
  userId: string,
  businessId: string,
): Promise<void> {
  await deleteBusinessRecords(transaction, businessId)
  await transaction.delete(syncCursors).where(eq(syncCursors.businessId, businessId))
  const queuedPatches = await listBusinessPatches(transaction, businessId)
  await applyServerStates(
    transaction,
    userId,
    queuedPatches.map(({ patch }) => ({
      recordType: patch.recordType,
      id: patch.id,
      record: null,
    })),
  )
}

/** Call before queuing patches for `keys`. A record with `syncedAt` is still the server's copy. */
export function retainServerCopies(
  transaction: Executor,
  keys: readonly RecordKey[],
  currentRecords: ReadonlyMap<string, LocalRecord>,
): Promise<void> {
  const copies = keys.flatMap((key) => {
    const record = currentRecords.get(formatRecordKey(key))
    return record && record.syncedAt !== null
      ? [{ ...key, businessId: record.businessId, record }]
      : []
  })
  return replaceRows(transaction, serverCopies, copies)
}

/** The retained server state of each of `keys`; null for a record that the server never sent. */
export async function loadServerCopies(
  executor: Executor,
  keys: readonly RecordKey[],
): Promise<RecordState[]> {
  const ids = keys.map((key) => key.id)
  const copies = await executor.select().from(serverCopies).where(isOneOf(serverCopies.id, ids))
  const recordsByKey = new Map(
    copies.map((copy) => [formatRecordKey(copy), copy.record as LocalRecord]),
  )
  return keys.map(({ recordType, id }) => ({
    recordType,
    id,
    record: recordsByKey.get(formatRecordKey({ recordType, id })) ?? null,
  }))
}

async function deleteServerCopies(
  transaction: Executor,
  keys: readonly RecordKey[],
): Promise<void> {
  const keyPairs = JSON.stringify(keys.map((key) => [key.id, key.recordType]))
  await transaction
    .delete(serverCopies)
    .where(sql`(id, record_type) IN (SELECT value ->> 0, value ->> 1 FROM json_each(${keyPairs}))`)
}
