import { Mutex } from 'async-mutex'
import type { SQL } from 'drizzle-orm'
import { SQLiteAsyncDialect } from 'drizzle-orm/sqlite-core'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import { zipObject } from 'es-toolkit'

export interface SqliteConnection {
  execute(sql: string, parameters: unknown[]): Promise<{ columnNames: string[]; rows: unknown[][] }>
  close(): Promise<void>
}

/** Runs statements, either on the database or inside one transaction. */
export interface Executor extends Omit<SqliteRemoteDatabase, 'transaction' | 'batch'> {
  /** Runs plain SQL and keys each row by its column aliases. */
  selectRows<Row>(query: SQL): Promise<Row[]>
}

export interface Database extends Executor {
  /** `action` must use `transaction`: a statement on the database would wait for it forever. */
  runTransaction<Result>(action: (transaction: Executor) => Promise<Result>): Promise<Result>
  close(): Promise<void>
}

const dialect = new SQLiteAsyncDialect({ casing: 'snake_case' })

/** The mutex keeps other callers' statements out of an open transaction on `connection`. */
export function createDatabase(connection: SqliteConnection): Database {
  const mutex = new Mutex()
  const transaction = createExecutor(connection.execute)

  async function runTransaction<Result>(action: (transaction: Executor) => Promise<Result>) {
    await connection.execute('BEGIN IMMEDIATE', [])
    try {
      const result = await action(transaction)
      await connection.execute('COMMIT', [])
      return result
    } catch (error) {
      // SQLite has already rolled back after some errors, such as SQLITE_FULL.
      await connection.execute('ROLLBACK', []).catch(() => undefined)
      throw error
    }
  }

  const executor = createExecutor((sql, parameters) =>
    mutex.runExclusive(() => connection.execute(sql, parameters)),
  )
  const methods: Omit<Database, keyof Executor> = {
    runTransaction: (action) => mutex.runExclusive(() => runTransaction(action)),
    close: () => mutex.runExclusive(() => connection.close()),
  }
  return Object.assign(executor, methods)
}

/** Drizzle wraps the driver's error, so this also reads `cause`. */
export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  return error.message.includes('database or disk is full') || isStorageFullError(error.cause)
}

function createExecutor(execute: SqliteConnection['execute']): Executor {
  const queryBuilder = drizzle(
    async (sql, parameters, method) => {
      const { rows } = await execute(sql, parameters)
      // For `get`, the proxy driver expects the row itself, or undefined.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows }
    },
    // The driver reads `casing` only from its third parameter; the second is a batch callback.
    undefined,
    { casing: 'snake_case' },
  )

  async function selectRows<Row>(query: SQL): Promise<Row[]> {
    const { sql, params } = dialect.sqlToQuery(query)
    const { columnNames, rows } = await execute(sql, params)
    return rows.map((row) => zipObject(columnNames, row) as Row)
  }

  return Object.assign(queryBuilder, { selectRows })
}
