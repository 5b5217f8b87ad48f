/** Keyset paging, newest first, for a table with an index that ends in `(date, id)`. */
import { between, desc, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import type { DateRange } from '@/lib/date-ranges'
import type { BusinessDate } from '@/lib/dates'

export interface DateCursor {
  date: BusinessDate
  id: string
}

type DatedTable = Record<keyof DateCursor, SQLiteColumn>

/** Matches the rows in `range` that are older than `cursor`. */
export function matchesDatePage(
  { date, id }: DatedTable,
  range: DateRange,
  cursor: DateCursor | null,
): SQL {
  if (cursor === null) return between(date, range.from, range.to)
  return sql`${date} >= ${range.from} AND (${date}, ${id}) < (${cursor.date}, ${cursor.id})`
}

export function orderNewestFirst({ date, id }: DatedTable): SQL[] {
  return [desc(date), desc(id)]
}
