/** Reads and writes whole records, with their lines, by id. */
import { eq, getTableColumns, inArray } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import { groupBy, omit } from 'es-toolkit'

import type { Executor } from '@/db/database'
import { documentCharges, documentLines, stockEntryLines, type RecordType } from '@/db/schema'
import { isOneOf, replaceRows } from '@/db/sql-helpers'
import { RuleError } from '@/lib/rule-error'

import {
  formatRecordKey,
  RECORD_TABLES,
  RECORD_TYPES,
  type LocalRecord,
  type RecordBatch,
  type RecordKey,
  type RecordsByType,
} from './records'

interface ChildTable {
  fieldName: 'lines' | 'charges'
  table: SQLiteTable & { position: SQLiteColumn }
  parentKey: string
}

type Row = Record<string, unknown>

const CHILD_TABLES: Partial<Record<RecordType, ChildTable[]>> = {
  document: [
    { fieldName: 'lines', table: documentLines, parentKey: 'documentId' },
    { fieldName: 'charges', table: documentCharges, parentKey: 'documentId' },
  ],
  stock_entry: [{ fieldName: 'lines', table: stockEntryLines, parentKey: 'stockEntryId' }],
}

function getParentColumn(child: ChildTable): SQLiteColumn {
  return getTableColumns(child.table)[child.parentKey]!
}

/** Returns the records that exist, in no particular order. */
export async function loadRecords<Type extends RecordType>(
  executor: Executor,
  recordType: Type,
  ids: readonly string[],
): Promise<RecordsByType[Type][]> {
  if (ids.length === 0) return []
  const table: SQLiteTable & { id: SQLiteColumn } = RECORD_TABLES[recordType]
  const rows: Row[] = await executor.select().from(table).where(isOneOf(table.id, ids))
  if (rows.length === 0) return []

  for (const child of CHILD_TABLES[recordType] ?? []) {
    const childRows: Row[] = await executor
      .select()
      .from(child.table)
      .where(isOneOf(getParentColumn(child), ids))
      .orderBy(child.table.position)
    const childRowsByParent = groupBy(childRows, (row) => String(row[child.parentKey]))
    for (const row of rows) {
      row[child.fieldName] = (childRowsByParent[String(row.id)] ?? []).map((childRow) =>
        omit(childRow, [child.parentKey, 'position']),
      )
    }
  }
  return rows as unknown as RecordsByType[Type][]
}

export async function findRecord<Type extends RecordType>(
  executor: Executor,
  recordType: Type,
  id: string,
): Promise<RecordsByType[Type] | null> {
  const [record] = await loadRecords(executor, recordType, [id])
  return record ?? null
}

export async function requireRecord<Type extends RecordType>(
  executor: Executor,
  recordType: Type,
  id: string,
): Promise<RecordsByType[Type]> {
  const record = await findRecord(executor, recordType, id)
  if (!record) throw new RuleError('errors.notFound')
  return record
}

/** The map's keys come from `formatRecordKey`. */
export async function loadRecordsByKey(
  executor: Executor,
  keys: readonly RecordKey[],
): Promise<Map<string, LocalRecord>> {
  const records = new Map<string, LocalRecord>()
  for (const recordType of RECORD_TYPES) {
    const ids = keys.filter((key) => key.recordType === recordType).map((key) => key.id)
    for (const record of await loadRecords(executor, recordType, ids)) {
      records.set(formatRecordKey({ recordType, id: record.id }), record)
    }
  }
  return records
}

/** Does not refresh derived tables: write through `storeRecords`. */
export async function writeRecordRows<Type extends RecordType>(
  transaction: Executor,
  recordType: Type,
  { ids, records }: RecordBatch<Type>,
): Promise<void> {
  if (ids.length === 0) return
  const table: SQLiteTable & { id: SQLiteColumn } = RECORD_TABLES[recordType]
  const rows = records as unknown as Row[]
  if (records.length < ids.length) await transaction.delete(table).where(isOneOf(table.id, ids))
  await replaceRows(transaction, table, rows)

  for (const child of CHILD_TABLES[recordType] ?? []) {
    const childRows = rows.flatMap((row) =>
      (row[child.fieldName] as Row[]).map((childRow, position) => ({
        ...childRow,
        [child.parentKey]: row.id,
        position,
      })),
    )
    await transaction.delete(child.table).where(isOneOf(getParentColumn(child), ids))
    await replaceRows(transaction, child.table, childRows)
  }
}

export async function deleteRecordRows(transaction: Executor, businessId: string): Promise<void> {
  for (const recordType of RECORD_TYPES) {
    const table = RECORD_TABLES[recordType]
    const isInBusiness = eq(table.businessId, businessId)
    for (const child of CHILD_TABLES[recordType] ?? []) {
      const parentIds = transaction.select({ id: table.id }).from(table).where(isInBusiness)
      await transaction.delete(child.table).where(inArray(getParentColumn(child), parentIds))
    }
    await transaction.delete(table).where(isInBusiness)
  }
}
