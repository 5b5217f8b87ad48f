import { readdirSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'

import LibsqlDatabase from 'libsql'

import type { SqliteConnection } from '@/db/database'
import type { Sqlite } from '@/platform/sqlite'

import { ROOT_DIRECTORY } from '../scripts/paths'

const MIGRATION_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/db/migrations')

export function readMigrationScripts(): string[] {
  return readdirSync(MIGRATION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(path.join(MIGRATION_DIRECTORY, fileName), 'utf8'))
}

export function openNodeConnection(filePath = ':memory:'): SqliteConnection {
  const database = new LibsqlDatabase(filePath)
  // libsql frees a statement only from the event loop, so a long run of queries must reuse them.
  const statements = new Map<
    string,
    { statement: LibsqlDatabase.Statement; columnNames: string[] }
  >()

  function prepareStatement(sql: string) {
    const statement = database.prepare(sql)
    const prepared = { statement, columnNames: statement.columns().map((column) => column.name) }
    statements.set(sql, prepared)
    return prepared
  }

  return {
    async execute(sql, parameters) {
      const { statement, columnNames } = statements.get(sql) ?? prepareStatement(sql)
      // expo-sqlite binds a boolean as 0 or 1; libsql aborts the process.
      const values = parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value))
      if (columnNames.length > 0)
        return { columnNames, rows: statement.raw().all(values) as unknown[][] }
      statement.run(values)
      return { columnNames, rows: [] }
    },
    close: async () => void database.close(),
  }
}

/** Databases are files in `directory`, or without one last until they are closed. */
export function createNodeSqlite(directory?: string): Sqlite {
  return {
    async openConnections(fileName) {
      if (!directory) return { primary: openNodeConnection() }
      const filePath = path.join(directory, fileName)
      return { primary: openNodeConnection(filePath), reader: openNodeConnection(filePath) }
    },
    async deleteDatabase(fileName) {
      if (directory) rmSync(path.join(directory, fileName))
    },
  }
}
