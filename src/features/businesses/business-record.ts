import type { Executor } from '@/db/database'
import type { RecordType } from '@/db/schema'
import { requireRecord } from '@/features/sync/record-repository'
import type { RecordsByType } from '@/features/sync/records'
import { RuleError } from '@/lib/rule-error'

/** Refuses a record of another business as not found. */
export async function requireBusinessRecord<Type extends RecordType>(
  executor: Executor,
  businessId: string,
  recordType: Type,
  id: string,
): Promise<RecordsByType[Type]> {
  const record = await requireRecord(executor, recordType, id)
  if (record.businessId !== businessId) throw new RuleError('errors.notFound')
  return record
}
