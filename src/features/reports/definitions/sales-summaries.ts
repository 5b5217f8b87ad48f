import { sql, type SQL } from 'drizzle-orm'

import { sumIntegers } from '@/db/sql-helpers'

import type { Report } from '../report-types'
import { sumBills, sumCredits } from './shared-definitions'
import { APPLIED_ALLOCATIONS } from '../sources/balance-rows'
import { SALES_TYPES, selectCharges, selectDocuments } from '../sources/document-rows'
import { calculateBps, divideRounded, selectStaffName } from '../sources/report-sql'

function defineSalesByPeriod(option: 'day' | 'month', period: SQL): Report {
  const previousNet = sql`lag(salesPaise - returnsPaise) OVER (ORDER BY period)`
  return {
    id: 'sales-by-period',
    option,
    period: option === 'day' ? 'month' : 'fiscalYear',
    columns: [
      'period',
      'billCount',
      'salesPaise',
      'returnsPaise',
      'netSalesWithTaxPaise',
      'averageBillPaise',
      'changeBps',
    ],
    headline: ['netSalesWithTaxPaise', 'billCount', 'returnsPaise'],
    layout: {
      title: 'period',
      value: 'netSalesWithTaxPaise',
      details: ['changeBps', 'billCount', 'averageBillPaise', 'returnsPaise'],
    },
    chart: { kind: 'trend', column: 'netSalesWithTaxPaise' },
    drillDownId: 'sales-register',
    order: sql`period DESC`,
    buildQuery: (scope) => sql`
      SELECT *, period AS date, salesPaise - returnsPaise AS netSalesWithTaxPaise,
        ${divideRounded(sql`salesPaise`, sql`billCount`)} AS averageBillPaise,
        ${calculateBps(sql`salesPaise - returnsPaise - ${previousNet}`, sql`max(${previousNet}, 0)`)}
          AS changeBps
      FROM (
        SELECT ${period} AS period, sum(sign > 0) AS billCount,
          ${sumBills(sql`totalPaise`)} AS salesPaise, ${sumCredits(sql`totalPaise`)} AS returnsPaise
        FROM (${selectDocuments(scope, SALES_TYPES)})
        GROUP BY period)`,
  }
}

export const salesByPeriod: Report[] = [
  defineSalesByPeriod('day', sql`date`),
  defineSalesByPeriod('month', sql`substr(date, 1, 7)`),
]

export const salesByWeekday: Report = {
  id: 'sales-by-weekday',
  period: 'fiscalYear',
  columns: ['weekday', 'openDayCount', 'billCount', 'salesPaise', 'dailyAveragePaise'],
  headline: ['salesPaise', 'billCount', 'openDayCount'],
  layout: { title: 'weekday', value: 'salesPaise' },
  chart: { kind: 'rowShares', column: 'salesPaise' },
  order: sql`weekday`,
  // SQLite numbers Sunday 0; the report numbers Monday 1 to Sunday 7.
  buildQuery: (scope) => sql`
    SELECT (strftime('%w', date) + 6) % 7 + 1 AS weekday, count(*) AS openDayCount,
      sum(billCount) AS billCount, sum(salesPaise) AS salesPaise,
      ${divideRounded(sql`sum(salesPaise)`, sql`count(*)`)} AS dailyAveragePaise
    FROM (
      SELECT date, count(*) AS billCount, sum(totalPaise) AS salesPaise
      FROM (${selectDocuments(scope, ['invoice'])}) GROUP BY date)
    GROUP BY weekday`,
}

const DOCUMENT_DISCOUNT = sql`(
  SELECT sum(line_discount_paise + bill_discount_paise) FROM document_lines
  WHERE document_id = recordId)`

export const salesByStaff: Report = {
  id: 'sales-by-staff',
  period: 'month',
  columns: ['staff', 'billCount', 'salesPaise', 'discountPaise', 'returnsPaise'],
  headline: ['salesPaise', 'discountPaise', 'returnsPaise'],
  layout: { title: 'staff', value: 'salesPaise' },
  chart: { kind: 'rowShares', column: 'salesPaise' },
  order: sql`salesPaise DESC, createdBy`,
  buildQuery: (scope) => sql`
    SELECT createdBy, ${selectStaffName(scope, sql`createdBy`)} AS staff,
      sum(sign > 0) AS billCount, ${sumBills(sql`totalPaise`)} AS salesPaise,
      ${sumBills(DOCUMENT_DISCOUNT)} AS discountPaise,
      ${sumCredits(sql`totalPaise`)} AS returnsPaise
    FROM (${selectDocuments(scope, SALES_TYPES)})
    GROUP BY createdBy`,
}

const SETTLEMENT_COLUMNS = [
  'cashPaise',
  'upiPaise',
  'cardPaise',
  'bankPaise',
  'chequePaise',
  'creditUsedPaise',
  'duePaise',
] as const

function sumMethod(method: string): SQL {
  return sumIntegers(sql`paise`, sql`method = ${method}`)
}

export const salesSettlement: Report = {
  id: 'sales-settlement',
  period: 'month',
  columns: ['date', ...SETTLEMENT_COLUMNS, 'totalPaise'],
  headline: ['totalPaise'],
  layout: { title: 'date', value: 'totalPaise' },
  chart: { kind: 'columnShares', columns: SETTLEMENT_COLUMNS },
  drillDownId: 'sales-register',
  order: sql`date DESC`,
  buildQuery: (scope) => sql`
    SELECT date, ${sumMethod('cash')} AS cashPaise, ${sumMethod('upi')} AS upiPaise,
      ${sumMethod('card')} AS cardPaise, ${sumMethod('bank')} AS bankPaise,
      ${sumMethod('cheque')} AS chequePaise, ${sumMethod('credit')} AS creditUsedPaise,
      ${sumMethod('unpaid')} AS duePaise, sum(paise) AS totalPaise
    FROM (
      SELECT date, 'unpaid' AS method, sum(duePaise) AS paise
      FROM (${selectDocuments(scope, ['invoice'])}) GROUP BY date
      UNION ALL
      SELECT date, coalesce((SELECT mode FROM payments WHERE id = creditId), 'credit'), appliedPaise
      FROM (${selectDocuments(scope, ['invoice'])})
      CROSS JOIN (${APPLIED_ALLOCATIONS}) ON debitId = recordId)
    GROUP BY date`,
}

export const extraCharges: Report = {
  id: 'extra-charges',
  period: 'month',
  columns: ['charge', 'chargeCount', 'billedPaise', 'creditedPaise', 'netPaise', 'taxPaise'],
  headline: ['netPaise', 'chargeCount', 'taxPaise'],
  layout: { title: 'charge', value: 'netPaise' },
  order: sql`netPaise DESC, charge`,
  buildQuery: (scope) => sql`
    SELECT min(label) AS charge, sum(sign > 0) AS chargeCount,
      ${sumBills(sql`taxablePaise`)} AS billedPaise,
      ${sumCredits(sql`taxablePaise`)} AS creditedPaise,
      sum(sign * taxablePaise) AS netPaise, sum(sign * taxPaise) AS taxPaise
    FROM (${selectCharges(scope, SALES_TYPES)})
    GROUP BY label COLLATE NOCASE`,
}
