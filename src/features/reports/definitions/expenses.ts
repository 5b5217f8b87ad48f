import { sql } from 'drizzle-orm'

import { sumIntegers } from '@/db/sql-helpers'
import { addDaysToDate } from '@/lib/dates'

import { COLUMN_FORMATS } from '../report-columns'
import { formatRowDate, listMonths } from '../report-dates'
import type { Report, ReportColumn, ReportParameters } from '../report-types'
import { NEWEST_FIRST, STORE_NAME } from './shared-definitions'
import { selectExpenses } from '../sources/money-rows'
import { calculateShareBps } from '../sources/report-sql'

const MAX_MONTH_COLUMN_COUNT = 12

export const expenseRegister: Report = {
  id: 'expense-register',
  period: 'month',
  columns: ['date', 'store', 'category', 'note', 'mode', 'taxablePaise', 'taxPaise', 'paidPaise'],
  headline: ['paidPaise', 'entryCount', 'taxPaise'],
  layout: {
    section: ['date'],
    title: 'category',
    subtitle: ['mode', 'store', 'note'],
    value: 'paidPaise',
    details: ['taxPaise'],
  },
  order: NEWEST_FIRST,
  buildQuery: (scope) => sql`
    SELECT *, ${STORE_NAME} AS store, 1 AS entryCount FROM (${selectExpenses(scope)})`,
}

function listRecentMonths({ range, asOfDate }: ReportParameters): string[] {
  const yearAgo = addDaysToDate(asOfDate, -365)
  const from = range.from > yearAgo ? range.from : yearAgo
  return listMonths({ from, to: asOfDate }).slice(-MAX_MONTH_COLUMN_COUNT)
}

function listMonthColumns(parameters: ReportParameters): ReportColumn[] {
  return listRecentMonths(parameters).map((month) => ({
    ...COLUMN_FORMATS.otherMonthsPaise,
    key: month,
    label: formatRowDate(month),
  }))
}

export const expensesByCategory: Report = {
  id: 'expenses-by-category',
  period: 'fiscalYear',
  columns: ['category', listMonthColumns, 'otherMonthsPaise', 'totalCostPaise', 'shareBps'],
  headline: ['totalCostPaise'],
  layout: { title: 'category', value: 'totalCostPaise' },
  chart: { kind: 'rowShares', column: 'totalCostPaise' },
  order: sql`totalCostPaise DESC, categoryId`,
  buildQuery(parameters) {
    const months = listRecentMonths(parameters)
    const monthCosts = months.map(
      (month) =>
        sql`${sumIntegers(sql`costPaise`, sql`month = ${month}`)} AS ${sql.identifier(month)},`,
    )
    return sql`
      SELECT categoryId, category, ${sql.join(monthCosts, sql` `)}
        ${sumIntegers(sql`costPaise`, sql`month NOT IN ${months}`)} AS otherMonthsPaise,
        sum(costPaise) AS totalCostPaise, ${calculateShareBps(sql`sum(costPaise)`)} AS shareBps
      FROM (SELECT *, substr(date, 1, 7) AS month FROM (${selectExpenses(parameters)}))
      GROUP BY categoryId`
  },
}
