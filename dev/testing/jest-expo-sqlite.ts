/** The part of expo-sqlite that the adapter calls, on real SQLite files. */
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { afterAll } from '@jest/globals'
import { asyncNoop } from 'es-toolkit'
import { Platform } from 'react-native'

import type { SqliteConnection } from '@/db/database'

import { openNodeConnection } from '../node/sqlite'

export const defaultDatabaseDirectory = mkdtempSync(path.join(tmpdir(), 'tarazu-'))
afterAll(() => rmSync(defaultDatabaseDirectory, { recursive: true }))

/** Android binds a whole number as INTEGER. iOS, like libsql, binds every number as REAL. */
function toBoundValue(value: unknown): unknown {
  return Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value as number) : value
}

function prepareStatement(connection: SqliteConnection, sql: string): object {
  let columnNames: string[] = []
  return {
    async executeForRawResultAsync(parameters: unknown[]) {
      const result = await connection.execute(sql, parameters.map(toBoundValue))
      columnNames = result.columnNames
      return { getAllAsync: async () => result.rows }
    },
    getColumnNamesAsync: async () => columnNames,
    finalizeAsync: asyncNoop,
  }
}

export async function openDatabaseAsync(fileName: string): Promise<object> {
  const connection = openNodeConnection(path.join(defaultDatabaseDirectory, fileName))
  return {
    execAsync: (sql: string) => connection.execute(sql, []),
    prepareAsync: async (sql: string) => prepareStatement(connection, sql),
    closeAsync: connection.close,
  }
}

export async function deleteDatabaseAsync(fileName: string): Promise<void> {
  rmSync(path.join(defaultDatabaseDirectory, fileName))
}
