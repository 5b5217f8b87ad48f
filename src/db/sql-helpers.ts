import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { Executor } from './database'

/** Like Drizzle's `inArray`, but binds one JSON parameter for any number of `values`. */
export function isOneOf(column: SQLWrapper, values: Iterable<string | number>): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify([...values])}))`
}

/** Matches `text` literally, ignoring ASCII case. */
export function containsText(column: SQLWrapper, text: string): SQL {
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`
  return sql`${column} LIKE ${pattern} ESCAPE '\\'`
}

/** An integer sum that is 0 over no rows. */
export function sumIntegers(expression: SQLWrapper, filter?: SQL): SQL<number> {
  return sql<number>`coalesce(sum(${expression})${filter && sql` FILTER (WHERE ${filter})`}, 0)`
}

/** Inserts or replaces any number of complete rows with one statement and one bound parameter. */
export async function replaceRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return
  const columns = Object.entries(getTableColumns(table))
  const values = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] == null ? null : column.mapToDriverValue(row[key]))),
  )
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`).join(', ')
  const extractions = columns.map((_, index) => `value ->> ${index}`).join(', ')
  // Without MATERIALIZED, json_each serializes a row again for each column that is read from it.
  // Without a WHERE clause, SQLite parses ON as the start of a join condition.
  await executor.run(sql`
    INSERT INTO ${table} (${sql.raw(names)})
    WITH new_rows AS MATERIALIZED (SELECT value FROM json_each(${JSON.stringify(values)}))
    SELECT ${sql.raw(extractions)} FROM new_rows WHERE TRUE
    ON CONFLICT DO UPDATE SET ${buildNonKeyAssignments(table)}`)
}

/** Assigning the key, or INSERT OR REPLACE, would rewrite a page of its index for each row. */
function buildNonKeyAssignments(table: SQLiteTable): SQL {
  const { columns, primaryKeys } = getTableConfig(table)
  const keyColumns = primaryKeys.flatMap((key) => key.columns)
  const names = columns
    .filter((column) => !column.primary && !keyColumns.includes(column))
    .map((column) => `"${toSnakeCase(column.name)}"`)
  return sql.raw(names.map((name) => `${name} = excluded.${name}`).join(', '))
}
