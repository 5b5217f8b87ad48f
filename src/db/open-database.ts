import { sql } from 'drizzle-orm'

import {
  createDatabase,
  isStorageFullError,
  type Database,
  type Executor,
  type SqliteConnection,
} from './database'

// 16 MiB. One pulled page, or a month of bills, touches more than the default 2 MB.
const SET_CACHE_SIZE = sql`PRAGMA cache_size = -16384`

export interface SqliteConnections {
  primary: SqliteConnection
  /** A second connection to the same file, where the platform supports one. */
  reader?: SqliteConnection
}

export interface UserDatabases {
  database: Database
  /** For long reads such as reports and exports, so that a sale does not wait for them. */
  reportDatabase: Executor
  closeDatabases(): Promise<void>
}

export async function openDatabases(
  connections: SqliteConnections,
  migrationScripts: readonly string[],
): Promise<UserDatabases> {
  const database = createDatabase(connections.primary)
  await database.run(sql`PRAGMA journal_mode = WAL`)
  // In WAL mode, only FULL keeps a committed bill through a power cut.
  await database.run(sql`PRAGMA synchronous = FULL`)
  // A demoted member's phone must not keep purchase prices in the file's free space.
  await database.run(sql`PRAGMA secure_delete = ON`)
  await database.run(SET_CACHE_SIZE)
  await migrateDatabase(database, migrationScripts)
  await truncateWriteAheadLog(database)

  const reader = connections.reader && createDatabase(connections.reader)
  await reader?.run(SET_CACHE_SIZE)
  async function closeDatabases(): Promise<void> {
    await reader?.close()
    await database.close()
  }
  return { database, reportDatabase: reader ?? database, closeDatabases }
}

/** Until this runs, the log and the main file can hold the earlier content of deleted rows. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  await database.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`).catch((error: unknown) => {
    // A checkpoint can grow the main file, and the app must still open on a full disk.
    if (!isStorageFullError(error)) throw error
  })
}

/** `user_version` counts the applied scripts and commits with each, so an interruption resumes. */
async function migrateDatabase(database: Database, scripts: readonly string[]): Promise<void> {
  const [pragma] = await database.selectRows<{ user_version: number }>(sql`PRAGMA user_version`)
  for (const [index, script] of scripts.entries()) {
    if (index < (pragma?.user_version ?? 0)) continue
    await database.runTransaction(async (transaction) => {
      for (const statement of script.split('--> statement-breakpoint')) {
        await transaction.run(sql.raw(statement))
      }
      await transaction.run(sql.raw(`PRAGMA user_version = ${index + 1}`))
    })
  }
}
