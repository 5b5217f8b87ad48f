import { isEqual, pick } from 'es-toolkit'

import { SERVER_RULES } from '@/api/generated/server-rules'
import type { RecordPatch } from '@/db/schema'

import type { QueuedPatch } from './outbox-repository'
import type { LocalRecord, RecordKey } from './records'

type FieldValues = Record<string, unknown>

/** Keeps the `values` that differ from `current`, with their whole field groups; null if none. */
export function createUpdatePatch(
  { recordType, id }: RecordKey,
  current: LocalRecord,
  values: FieldValues,
): RecordPatch | null {
  const currentValues: FieldValues = { ...current }
  const groups: readonly (readonly string[])[] = SERVER_RULES.fieldGroups[recordType]
  const fieldNames = Object.keys(values)
    .filter((name) => values[name] !== undefined && !isEqual(values[name], currentValues[name]))
    .flatMap((name) => groups.find((group) => group.includes(name)) ?? [name])
  if (fieldNames.length === 0) return null
  return {
    recordType,
    id,
    isCreation: false,
    values: pick({ ...currentValues, ...values }, fieldNames),
  }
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
