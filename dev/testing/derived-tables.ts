import { getTableName } from 'drizzle-orm'
import { omit } from 'es-toolkit'

import type { Executor } from '@/db/database'
import { openDatabases } from '@/db/open-database'
import { stockMovements } from '@/db/schema'
import { loadRecords } from '@/features/sync/record-repository'
import { DERIVED_TABLES, storeRecords } from '@/features/sync/record-store'
import { RECORD_TABLES, RECORD_TYPES, type RecordState } from '@/features/sync/records'

import { openNodeConnection, readMigrationScripts } from '../node/sqlite'

/** Sorted JSON rows by table name. */
export type DerivedTables = Record<string, string[]>

export async function loadAllRecords(executor: Executor): Promise<RecordState[]> {
  const states: RecordState[] = []
  for (const recordType of RECORD_TYPES) {
    const table = RECORD_TABLES[recordType]
    const ids = (await executor.select({ id: table.id }).from(table)).map(({ id }) => id)
    for (const record of await loadRecords(executor, recordType, ids)) {
      states.push({ recordType, id: record.id, record })
    }
  }
  return states
}

export async function readDerivedTables(executor: Executor): Promise<DerivedTables> {
  const tables: DerivedTables = {}
  for (const table of DERIVED_TABLES) {
    const rows: Record<string, unknown>[] = await executor.select().from(table)
    tables[getTableName(table)] = rows
      // An allocation that applies nothing may or may not have a row.
      .filter((row) => row.appliedPaise !== 0)
      .map((row) => JSON.stringify(table === stockMovements ? omit(row, ['id']) : row))
      .sort()
  }
  return tables
}

/** Derives the tables from nothing, by storing all of `executor`'s records in a new database. */
export async function rebuildDerivedTables(executor: Executor): Promise<DerivedTables> {
  const states = await loadAllRecords(executor)
  const { database } = await openDatabases(
    { primary: openNodeConnection() },
    readMigrationScripts(),
  )
  await database.runTransaction((transaction) => storeRecords(transaction, states))
  const tables = await readDerivedTables(database)
  await database.close()
  return tables
}
