/** Keyset paging by name, for a table with an index that ends in `(name COLLATE NOCASE, id)`. */
import { sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

interface NameCursor {
  name: string
  id: string
}

type NamedTable = Record<keyof NameCursor, SQLiteColumn>

/** Matches the rows after `cursor`. */
export function matchesNamePage(table: NamedTable, cursor: NameCursor | null): SQL | undefined {
  if (cursor === null) return undefined
  const [name, id] = orderByName(table)
  return sql`${name} >= ${cursor.name} AND (${name} > ${cursor.name} OR ${id} > ${cursor.id})`
}

export function orderByName({ name, id }: NamedTable): [SQL, SQLiteColumn] {
  return [sql`${name} COLLATE NOCASE`, id]
}
