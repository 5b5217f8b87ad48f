import { sql } from 'drizzle-orm'

import {
  createDatabase,
  isStorageFullError,
  type Database,
  type Executor,
  type SqliteConnection,
} from './database'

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
  await configurePrimary(database)
  await migrateDatabase(database, migrationScripts)
  await truncateWriteAheadLog(database)

  const reader = connections.reader && createDatabase(connections.reader)
  if (reader) await configureReader(reader)
  async function closeDatabases(): Promise<void> {
    await reader?.close()
    await database.close()
  }
  return { database, reportDatabase: reader ?? database, closeDatabases }
}

async function configurePrimary(database: Database): Promise<void> {
  await database.run(sql`PRAGMA journal_mode = WAL`)
  // In WAL mode, only FULL keeps a committed bill through a power cut.
  await database.run(sql`PRAGMA synchronous = FULL`)
  // A demoted member's phone must not keep purchase prices in the file's free space.
  await database.run(sql`PRAGMA secure_delete = ON`)
  // 32 MiB holds what one pulled page of a large shop reads and writes.
  await database.run(sql`PRAGMA cache_size = -32768`)
  // 64 MiB of log. At the default 4 MB, every pulled page is followed by a checkpoint.
  await database.run(sql`PRAGMA wal_autocheckpoint = 16384`)
}

async function configureReader(reader: Database): Promise<void> {
  // 4 MiB: every commit on the primary empties this cache. A sort also works in runs of this size.
  await reader.run(sql`PRAGMA cache_size = -4096`)
  // expo-sqlite defaults to MEMORY, where a sort has no size limit and allocates each row.
  await reader.run(sql`PRAGMA temp_store = FILE`)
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
