import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindValue,
} from 'expo-sqlite'

import type { SqliteConnection } from '@/db/database'
import type { SqliteConnections } from '@/db/open-database'

const BUSY_TIMEOUT_MS = 5000

export interface Sqlite {
  openConnections(fileName: string): Promise<SqliteConnections>
  /** Every connection to the file must be closed first. */
  deleteDatabase(fileName: string): Promise<void>
}

export async function openSqliteConnection(fileName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true })
  // expo-sqlite sets no timeout, so another connection's lock would fail a statement at once.
  await database.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`)
  return {
    async execute(sql, parameters) {
      const statement = await database.prepareAsync(sql)
      try {
        const result = await statement.executeForRawResultAsync(parameters as SQLiteBindValue[])
        const rows = await result.getAllAsync()
        return { rows, columnNames: rows.length > 0 ? await statement.getColumnNamesAsync() : [] }
      } finally {
        await statement.finalizeAsync()
      }
    },
    close: () => database.closeAsync(),
  }
}

export const sqlite: Sqlite = {
  async openConnections(fileName) {
    const primary = await openSqliteConnection(fileName)
    // A large sort spills to a file, and Android has none of SQLite's default directories for it.
    await primary.execute(`PRAGMA temp_store_directory = '${defaultDatabaseDirectory}'`, [])
    return { primary, reader: await openSqliteConnection(fileName) }
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
}
