import type { Executor } from '@/db/database'
import type { RecordPatch, RecordType } from '@/db/schema'
import type { DeviceContext } from '@/features/businesses/service-context'
import { RuleError } from '@/lib/rule-error'

import { summarizeChange } from './change-summary'
import { enqueueChange } from './outbox-repository'
import { applyPatch, createUpdatePatch } from './patches'
import { retainServerCopies } from './rebase'
import { loadRecordsByKey } from './record-repository'
import { storeRecords } from './record-store'
import { formatRecordKey, type RecordFields, type RecordKey } from './records'
import { createChangeTimestamp } from './server-clock'

export type ChangeContext = DeviceContext & { businessId: string }

/** Collects the records of one change. They are stored after the action returns. */
export interface ChangeWriter {
  /** Reads see the state before this change. */
  transaction: Executor
  /** `fields` must have no other keys: the server rejects unknown fields. */
  createRecord<Type extends RecordType>(
    recordType: Type,
    id: string,
    fields: RecordFields<Type>,
  ): void
  /** Only the `fields` that differ from the stored record are queued. */
  updateRecord<Type extends RecordType>(
    recordType: Type,
    id: string,
    fields: Partial<RecordFields<Type>>,
  ): void
}

interface ChangeOptions {
  /** An earlier timestamp makes default records lose the merge to any user's edit. */
  timestamp?: number
}

/** Runs one user action: its records, their derived rows and its outbox entry commit together. */
export async function commitChange<Result>(
  context: ChangeContext,
  action: (change: ChangeWriter) => Result | Promise<Result>,
  options: ChangeOptions = {},
): Promise<Result> {
  const result = await context.database.runTransaction(async (transaction) => {
    const writes = new Map<string, RecordPatch>()
    function addWrite(key: RecordKey, isCreation: boolean, fields: object): void {
      const earlier = writes.get(formatRecordKey(key))
      writes.set(formatRecordKey(key), {
        ...key,
        isCreation: earlier?.isCreation || isCreation,
        values: { ...earlier?.values, ...fields },
      })
    }

    const actionResult = await action({
      transaction,
      createRecord: (recordType, id, fields) => addWrite({ recordType, id }, true, fields),
      updateRecord: (recordType, id, fields) => addWrite({ recordType, id }, false, fields),
    })
    await saveWrites(context, transaction, [...writes.values()], options)
    return actionResult
  })
  context.notifyChange('outbox')
  return result
}

async function saveWrites(
  context: ChangeContext,
  transaction: Executor,
  writes: readonly RecordPatch[],
  options: ChangeOptions,
): Promise<void> {
  const { businessId, userId } = context
  const currentRecords = await loadRecordsByKey(transaction, writes)
  const patches = writes.flatMap((write) => {
    const current = currentRecords.get(formatRecordKey(write))
    if (!current && write.isCreation) return [write]
    if (current?.businessId !== businessId) throw new RuleError('errors.notFound')
    return createUpdatePatch(write, current, write.values) ?? []
  })
  if (patches.length === 0) return

  const timestamp =
    options.timestamp ?? (await createChangeTimestamp(transaction, context.getTime()))
  const summary = summarizeChange(patches, currentRecords)
  await retainServerCopies(transaction, patches, currentRecords)
  await enqueueChange(transaction, {
    id: context.generateId(),
    businessId,
    timestamp,
    patches,
    summary,
  })
  await storeRecords(
    transaction,
    patches.map((patch) => {
      const current = currentRecords.get(formatRecordKey(patch)) ?? null
      return { ...patch, record: applyPatch(current, { businessId, timestamp, patch }, userId) }
    }),
  )
}
