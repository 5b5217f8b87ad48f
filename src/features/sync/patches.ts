import { isEqual, pick } from 'es-toolkit'

import { SERVER_RULES } from '@/api/generated/server-rules'
import type { RecordPatch, RecordType } from '@/db/schema'

import type { QueuedPatch } from './outbox-repository'
import type { LocalRecord, RecordKey } from './records'

type FieldValues = Record<string, unknown>

/**
 * Keeps the `values` that differ from `base`, with the rest of their field groups. An edit form
 * passes the record as it was on opening, so that it does not undo an edit that synced in since.
 */
export function pickChangedFields<Values extends object>(
  recordType: RecordType,
  base: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const groups: readonly (readonly string[])[] = SERVER_RULES.fieldGroups[recordType]
  const fieldNames = Object.entries(values)
    .filter(([name, value]) => value !== undefined && !isEqual(value, base[name as keyof Values]))
    .flatMap(([name]) => groups.find((group) => group.includes(name)) ?? [name])
  return pick(values, fieldNames as (keyof Values)[])
}

/** Returns null when none of `values` differs from `current`. */
export function createUpdatePatch(
  { recordType, id }: RecordKey,
  current: LocalRecord,
  values: FieldValues,
): RecordPatch | null {
  const changedFields = pickChangedFields(recordType, current, { ...current, ...values })
  if (Object.keys(changedFields).length === 0) return null
  return { recordType, id, isCreation: false, values: changedFields }
}

/** An update to a record that does not exist has no effect, and a cancellation is never undone. */
export function applyPatch(
  record: LocalRecord | null,
  { businessId, timestamp, patch }: QueuedPatch,
  userId: string,
): LocalRecord | null {
  if (record === null && !patch.isCreation) return null
  const base = record ?? { id: patch.id, businessId, createdBy: userId, createdAt: timestamp }
  const cancellation = 'cancelledAt' in base &&
    base.cancelledAt !== null && { cancelledAt: base.cancelledAt }
  return {
    ...base,
    ...patch.values,
    ...cancellation,
    updatedAt: timestamp,
    syncedAt: null,
  } as LocalRecord
}
