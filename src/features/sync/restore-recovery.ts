/**
 * A server restored from a backup has lost records that it once accepted. The phone marks what it
 * holds, downloads everything again, and sends back the records that the download did not replace.
 */
import { and, eq, isNotNull } from 'drizzle-orm'
import { omit } from 'es-toolkit'

import type { Executor } from '@/db/database'
import type { RecordPatch, RecordType } from '@/db/schema'
import { recordColumns } from '@/db/schema/columns'
import type { DeviceContext } from '@/features/businesses/service-context'

import { summarizeChange } from './change-summary'
import { findMembership } from './membership-repository'
import { enqueueChange } from './outbox-repository'
import { applyServerStates } from './rebase'
import { loadRecords } from './record-repository'
import { RECORD_TABLES, RECORD_TYPES, type LocalRecord } from './records'

const UNCONFIRMED_SYNC_TIME = 0

/** A push cannot create these. */
const SERVER_CREATED_TYPES: readonly RecordType[] = [
  'business',
  'store',
  'staff_name',
  'number_series',
]

export async function markRecordsUnconfirmed(
  transaction: Executor,
  businessId: string,
): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    await transaction
      .update(table)
      .set({ syncedAt: UNCONFIRMED_SYNC_TIME })
      .where(and(eq(table.businessId, businessId), isNotNull(table.syncedAt)))
  }
}

/** The owner's phone sends every lost record. A staff member's sends those that they created. */
export async function requeueUnconfirmedRecords(
  context: DeviceContext,
  transaction: Executor,
  businessId: string,
): Promise<void> {
  const membership = await findMembership(transaction, businessId)
  const canSend = (record: LocalRecord): boolean =>
    membership?.role === 'owner' || record.createdBy === context.userId

  for (const recordType of RECORD_TYPES) {
    const records = await loadUnconfirmedRecords(transaction, businessId, recordType)
    const sentRecords = SERVER_CREATED_TYPES.includes(recordType) ? [] : records.filter(canSend)
    for (const record of sentRecords) {
      const patches = [createCreationPatch(recordType, record)]
      await enqueueChange(transaction, {
        id: context.generateId(),
        businessId,
        timestamp: record.updatedAt,
        patches,
        summary: summarizeChange(patches, new Map()),
      })
    }
    const absentStates = records.map(({ id }) => ({ recordType, id, record: null }))
    await applyServerStates(transaction, context.userId, absentStates)
  }
}

async function loadUnconfirmedRecords(
  executor: Executor,
  businessId: string,
  recordType: RecordType,
): Promise<LocalRecord[]> {
  const table = RECORD_TABLES[recordType]
  const rows = await executor
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.businessId, businessId), eq(table.syncedAt, UNCONFIRMED_SYNC_TIME)))
  return loadRecords(
    executor,
    recordType,
    rows.map(({ id }) => id),
  )
}

function createCreationPatch(recordType: RecordType, record: LocalRecord): RecordPatch {
  const metadataNames = Object.keys(recordColumns) as (keyof typeof recordColumns)[]
  return { recordType, id: record.id, isCreation: true, values: omit(record, metadataNames) }
}
