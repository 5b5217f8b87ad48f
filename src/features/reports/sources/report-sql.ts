/**
 * SQL fragments that the reports share. Row sources use CROSS JOIN to fix the join order: without
 * statistics, SQLite can prefer an index that suits a GROUP BY to the one that limits the dates.
 */
import { sql, type SQL } from 'drizzle-orm'

import { isOneOf } from '@/db/sql-helpers'
import { ALL_TIME, type DateRange } from '@/lib/date-ranges'
import { addDaysToDate, INDIA_UTC_OFFSET_MS, type BusinessDate } from '@/lib/dates'
import { BPS_PER_WHOLE, MILLI_PER_UNIT } from '@/lib/money'

export interface ReportScope {
  businessId: string
  storeIds: readonly string[]
  range: DateRange
}

/** `table` is a table name or alias in the query, never user input. */
export function isInStores(table: string, { businessId, storeIds }: ReportScope): SQL {
  const alias = sql.identifier(table)
  return sql`${alias}.business_id = ${businessId} AND ${isOneOf(sql`${alias}.store_id`, storeIds)}`
}

export function isInScope(table: string, scope: ReportScope): SQL {
  const { from, to } = scope.range
  return sql`${isInStores(table, scope)} AND ${sql.identifier(table)}.date BETWEEN ${from} AND ${to}`
}

/** Rounds half away from zero. NULL when `divisor` is 0. */
export function divideRounded(dividend: SQL, divisor: SQL | number): SQL {
  return sql`CAST(round(1.0 * (${dividend}) / nullif(${divisor}, 0)) AS INTEGER)`
}

export function calculateBps(part: SQL, whole: SQL): SQL {
  return divideRounded(sql`(${part}) * ${BPS_PER_WHOLE}`, whole)
}

/** `amount` as a share of its sum over all result rows. NULL unless that sum is positive. */
export function calculateShareBps(amount: SQL): SQL {
  return calculateBps(amount, sql`max(sum(${amount}) OVER (), 0)`)
}

export function calculateRate(amountPaise: SQL, quantityMilli: SQL): SQL {
  return divideRounded(sql`(${amountPaise}) * ${MILLI_PER_UNIT}`, quantityMilli)
}

export function countDays(from: SQL, to: SQL | BusinessDate): SQL {
  return sql`CAST(julianday(${to}) - julianday(${from}) AS INTEGER)`
}

export function toBusinessDate(timeMs: SQL): SQL {
  return sql`date((${timeMs} + ${INDIA_UTC_OFFSET_MS}) / 1000, 'unixepoch')`
}

/** The current name of the record `id`, or NULL. */
export function selectName(
  table: 'stores' | 'items' | 'parties' | 'expense_categories',
  id: SQL,
): SQL {
  return sql`(SELECT named.name FROM ${sql.identifier(table)} named WHERE named.id = ${id})`
}

export function selectStaffName({ businessId }: ReportScope, userId: SQL): SQL {
  return sql`(SELECT name FROM staff_names WHERE business_id = ${businessId} AND user_id = ${userId})`
}

/** Extends the range back to the first record. */
export function includeHistory(scope: ReportScope): ReportScope {
  return { ...scope, range: { from: ALL_TIME.from, to: scope.range.to } }
}

/** Everything before the range's first day. */
export function getPriorScope(scope: ReportScope): ReportScope {
  return { ...scope, range: { from: ALL_TIME.from, to: addDaysToDate(scope.range.from, -1) } }
}
