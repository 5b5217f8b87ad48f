export const PAGE_SIZE = 50

export interface Page<Row, Cursor> {
  rows: Row[]
  nextCursor: Cursor | null
}

/** Builds a keyset page from the result of a query with `.limit(PAGE_SIZE)`. */
export function createPage<Row, Cursor>(
  rows: Row[],
  getCursor: (lastRow: Row) => Cursor,
): Page<Row, Cursor> {
  const lastRow = rows[PAGE_SIZE - 1]
  return { rows, nextCursor: lastRow === undefined ? null : getCursor(lastRow) }
}
