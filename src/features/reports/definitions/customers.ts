import { sql } from 'drizzle-orm'

import { sumIntegers } from '@/db/sql-helpers'
import { addDaysToDate } from '@/lib/dates'

import type { Report } from '../report-types'
import { IDLE_PERIODS, PARTY_NAME } from './shared-definitions'
import { APPLIED_ALLOCATIONS } from '../sources/balance-rows'
import { SALES_TYPES, selectDocuments } from '../sources/document-rows'
import { selectPayments } from '../sources/money-rows'
import { COST_SUMS, selectCostedDocuments } from '../sources/profit-rows'
import {
  calculateBps,
  calculateShareBps,
  countDays,
  divideRounded,
  includeHistory,
} from '../sources/report-sql'

export const salesByCustomer: Report = {
  id: 'sales-by-customer',
  period: 'month',
  columns: [
    'customer',
    'billCount',
    'netSalesPaise',
    'costPaise',
    'uncostedSalesPaise',
    'profitPaise',
    'shareBps',
  ],
  headline: ['netSalesPaise', 'billCount', 'profitPaise'],
  layout: {
    title: 'customer',
    value: 'netSalesPaise',
    details: ['billCount', 'profitPaise', 'shareBps'],
  },
  chart: { kind: 'rowShares', column: 'netSalesPaise' },
  hasCosts: true,
  order: sql`netSalesPaise DESC, recordId`,
  buildQuery: (scope) => sql`
    SELECT 'party' AS recordType, partyId AS recordId, ${PARTY_NAME} AS customer,
      sum(sign > 0) AS billCount, sum(netSalesPaise) AS netSalesPaise, ${COST_SUMS},
      sum(profitPaise) AS profitPaise, ${calculateShareBps(sql`sum(netSalesPaise)`)} AS shareBps
    FROM (${selectCostedDocuments(scope)})
    GROUP BY partyId`,
}

export const inactiveCustomers: Report[] = IDLE_PERIODS.map(({ option, dayCount }) => ({
  id: 'inactive-customers',
  option,
  period: 'asOf',
  columns: [
    'customer',
    'phone',
    'lastBillDate',
    'idleDayCount',
    'usualGapDayCount',
    'pastSalesPaise',
  ],
  headline: ['pastSalesPaise', 'partyCount'],
  layout: { title: 'customer', subtitle: ['phone'], value: 'pastSalesPaise' },
  allClearKey: 'reports.allClear.noInactiveCustomers',
  order: sql`pastSalesPaise DESC, recordId`,
  buildQuery: ({ asOfDate, ...scope }) => sql`
    SELECT 'party' AS recordType, id AS recordId, name AS customer, phone, 1 AS partyCount,
      lastBillDate, pastSalesPaise, ${countDays(sql`lastBillDate`, asOfDate)} AS idleDayCount,
      ${divideRounded(countDays(sql`firstBillDate`, sql`lastBillDate`), sql`visitCount - 1`)}
        AS usualGapDayCount
    FROM (
      SELECT partyId, sum(sign * taxablePaise) AS pastSalesPaise,
        min(date) FILTER (WHERE sign > 0) AS firstBillDate,
        max(date) FILTER (WHERE sign > 0) AS lastBillDate,
        count(DISTINCT date) FILTER (WHERE sign > 0) AS visitCount
      FROM (${selectDocuments(includeHistory(scope), SALES_TYPES)})
      WHERE partyId IS NOT NULL
      GROUP BY partyId)
    CROSS JOIN parties ON id = partyId
    WHERE deleted_at IS NULL AND lastBillDate <= ${addDaysToDate(asOfDate, -dayCount)}`,
}))

export const customerPaymentSpeed: Report = {
  id: 'customer-payment-speed',
  period: 'fiscalYear',
  columns: ['customer', 'creditDayCount', 'allocatedPaise', 'paymentDayCount', 'lateBps'],
  headline: ['allocatedPaise', 'paidLatePaise'],
  layout: {
    title: 'customer',
    value: 'paymentDayCount',
    showsValueLabel: true,
    details: ['creditDayCount', 'lateBps', 'allocatedPaise'],
  },
  order: sql`lateBps, allocatedPaise DESC, recordId`,
  // An advance pays its invoice in 0 days.
  buildQuery: (scope) => sql`
    WITH receipts AS (
      SELECT partyId, appliedPaise, payment.date > invoice.due_date AS isLate,
        max(${countDays(sql`invoice.date`, sql`payment.date`)}, 0) AS dayCount
      FROM (${selectPayments(scope)}) payment
      CROSS JOIN (${APPLIED_ALLOCATIONS}) ON creditId = payment.recordId
      CROSS JOIN ledger_entries invoice ON invoice.id = debitId
      WHERE partyId IS NOT NULL AND invoice.source_type = 'invoice'
    )
    SELECT 'party' AS recordType, partyId AS recordId, ${PARTY_NAME} AS customer,
      (SELECT credit_days FROM parties WHERE id = partyId) AS creditDayCount,
      sum(appliedPaise) AS allocatedPaise,
      ${sumIntegers(sql`appliedPaise`, sql`isLate`)} AS paidLatePaise,
      ${divideRounded(sql`sum(appliedPaise * dayCount)`, sql`sum(appliedPaise)`)} AS paymentDayCount,
      ${calculateBps(sql`sum(appliedPaise * isLate)`, sql`sum(appliedPaise)`)} AS lateBps
    FROM receipts
    GROUP BY partyId`,
}
