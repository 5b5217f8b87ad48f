import { minBy } from 'es-toolkit'

import type { ChangeSummary, RecordPatch, RecordType } from '@/db/schema'

import { formatRecordKey, type LocalRecord } from './records'

/** A change is named after its record that comes first here: an invoice, not its payment. */
const SUBJECT_ORDER: readonly RecordType[] = [
  'document',
  'payment',
  'expense',
  'item',
  'party',
  'stock_entry',
  'opening_balance',
  'allocation',
  'reminder',
  'party_group',
  'expense_category',
  'store',
  'business',
]

/** `currentRecords` holds the state before `patches`, which must not be empty. */
export function summarizeChange(
  patches: readonly RecordPatch[],
  currentRecords: ReadonlyMap<string, LocalRecord>,
): ChangeSummary {
  const subject = minBy(patches, (patch) => SUBJECT_ORDER.indexOf(patch.recordType))!
  const record = {
    ...currentRecords.get(formatRecordKey(subject)),
    ...subject.values,
  } as LocalRecord
  // Only an amount that the user entered: the summary outlives the user's access to the record.
  const amountPaise = subject.values.grandTotalPaise ?? subject.values.amountPaise
  return {
    recordType: subject.recordType,
    recordCount: patches.filter((patch) => patch.recordType === subject.recordType).length,
    documentType: 'number' in record ? record.type : null,
    action: getAction(subject),
    name: getRecordName(record),
    amountPaise: typeof amountPaise === 'number' ? amountPaise : null,
  }
}

function getAction({ isCreation, values }: RecordPatch): ChangeSummary['action'] {
  if (isCreation) return 'created'
  if (values.cancelledAt) return 'cancelled'
  return values.deletedAt ? 'deleted' : 'edited'
}

function getRecordName(record: LocalRecord): string | null {
  if ('number' in record) return record.number
  return 'name' in record ? record.name : null
}
