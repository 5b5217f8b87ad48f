import { delay } from 'es-toolkit'

import type { SqliteConnection } from '@/db/database'
import { openSqliteConnection, sqlite as phoneSqlite, type Sqlite } from '@/platform/sqlite'

import { readPreviewSetting } from './preview-storage'

const STALL_POLL_INTERVAL_MS = 50

function matchesSetting(sql: string, settingName: string): boolean {
  const fragment = readPreviewSetting(settingName)
  return fragment !== null && sql.includes(fragment)
}

/** Statements that contain the setting `stalledSql` wait, and those with `failingSql` throw. */
function addFaults(connection: SqliteConnection): SqliteConnection {
  return {
    ...connection,
    async execute(sql, parameters) {
      while (matchesSetting(sql, 'stalledSql')) await delay(STALL_POLL_INTERVAL_MS)
      if (matchesSetting(sql, 'failingSql')) throw new Error('Simulated SQLite failure')
      return connection.execute(sql, parameters)
    },
  }
}

/** A browser's file system allows one connection per file, so there is no reader. */
export const sqlite: Sqlite = {
  ...phoneSqlite,
  openConnections: async (fileName) => ({
    primary: addFaults(await openSqliteConnection(fileName)),
  }),
}
