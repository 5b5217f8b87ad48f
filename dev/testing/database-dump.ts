import { sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'

/** Every row of every table, by table name. */
export async function dumpDatabase(executor: Executor): Promise<Record<string, unknown[]>> {
  const tables = await executor.selectRows<{ name: string }>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table'`,
  )
  const rowsByTable: Record<string, unknown[]> = {}
  for (const { name } of tables) {
    rowsByTable[name] = await executor.selectRows(sql`SELECT * FROM ${sql.identifier(name)}`)
  }
  return rowsByTable
}
