/** The part of a row's plan that creates or updates its item or party. */
import type { ServiceContext } from '@/features/businesses/service-context'
import type { ChangeWriter } from '@/features/sync/change-service'
import { pickChangedFields } from '@/features/sync/patches'
import type { RecordFields } from '@/features/sync/records'

import type { RowPlan } from './importer'

type ImportedType = 'item' | 'party'

export type RecordPlan<Type extends ImportedType> = RowPlan &
  (
    | { recordId: null; fields: RecordFields<Type> }
    | { recordId: string; fields: Partial<RecordFields<Type>> }
  )

/** `hasOtherChange` is true when the row changes a related record, such as an opening balance. */
export function planRecordUpdate<Type extends ImportedType>(
  recordType: Type,
  stored: RecordFields<Type> & { id: string },
  fields: RecordFields<Type>,
  hasOtherChange: boolean,
): RecordPlan<Type> {
  const changedFields = pickChangedFields(recordType, stored, fields)
  const isChanged = hasOtherChange || Object.keys(changedFields).length > 0
  return { status: isChanged ? 'updated' : 'unchanged', recordId: stored.id, fields: changedFields }
}

/** Returns the record's id. */
export function writeRecordPlan<Type extends ImportedType>(
  context: ServiceContext,
  change: ChangeWriter,
  recordType: Type,
  plan: RecordPlan<Type>,
): string {
  const recordId = plan.recordId ?? context.generateId()
  if (plan.recordId === null) change.createRecord(recordType, recordId, plan.fields)
  else change.updateRecord(recordType, recordId, plan.fields)
  return recordId
}
