import { sql, type SQL } from 'drizzle-orm'

import { sumIntegers } from '@/db/sql-helpers'
import { addDaysToDate } from '@/lib/dates'

import type { Report, ReportParameters } from '../report-types'
import { selectOpenEntries } from '../sources/balance-rows'
import { countDays, toBusinessDate } from '../sources/report-sql'

/** An opening balance or a refund has no due date, so its `lateDayCount` is NULL. */
function selectReceivables(parameters: ReportParameters): SQL {
  return sql`
    SELECT *, party AS customer, ${countDays(sql`dueDate`, parameters.asOfDate)} AS lateDayCount
    FROM (${selectOpenEntries(parameters)})
    WHERE ledgerType = 'sales' AND role = 'debit'`
}

function sumRemaining(condition: SQL): SQL {
  return sumIntegers(sql`remainingPaise`, condition)
}

const AGE_COLUMNS = [
  'oldBalancePaise',
  'notDuePaise',
  'late30Paise',
  'late60Paise',
  'late90Paise',
  'lateOver90Paise',
] as const

export const receivablesAgeing: Report = {
  id: 'receivables-ageing',
  period: 'asOf',
  columns: ['customer', ...AGE_COLUMNS, 'duePaise'],
  headline: ['duePaise'],
  layout: { title: 'customer', value: 'duePaise' },
  chart: { kind: 'columnShares', columns: AGE_COLUMNS },
  allClearKey: 'reports.allClear.nothingToCollect',
  order: sql`duePaise DESC, recordId`,
  buildQuery: (parameters) => sql`
    SELECT 'party' AS recordType, partyId AS recordId, customer,
      ${sumRemaining(sql`lateDayCount IS NULL`)} AS oldBalancePaise,
      ${sumRemaining(sql`lateDayCount <= 0`)} AS notDuePaise,
      ${sumRemaining(sql`lateDayCount BETWEEN 1 AND 30`)} AS late30Paise,
      ${sumRemaining(sql`lateDayCount BETWEEN 31 AND 60`)} AS late60Paise,
      ${sumRemaining(sql`lateDayCount BETWEEN 61 AND 90`)} AS late90Paise,
      ${sumRemaining(sql`lateDayCount > 90`)} AS lateOver90Paise,
      sum(remainingPaise) AS duePaise
    FROM (${selectReceivables(parameters)})
    GROUP BY partyId`,
}

export const overdueInvoices: Report = {
  id: 'overdue-invoices',
  period: 'asOf',
  columns: [
    'customer',
    'phone',
    'number',
    'dueDate',
    'lateDayCount',
    'overduePaise',
    'lastReminderDate',
  ],
  headline: ['overduePaise', 'billCount'],
  layout: {
    title: 'customer',
    subtitle: ['number', 'phone'],
    value: 'overduePaise',
    details: ['lateDayCount', 'lastReminderDate'],
  },
  allClearKey: 'reports.allClear.nothingOverdue',
  order: sql`lateDayCount DESC, recordId`,
  // A local reminder notifies the shopkeeper, not the customer.
  buildQuery: (parameters) => sql`
    SELECT *, remainingPaise AS overduePaise, 1 AS billCount,
      (SELECT phone FROM parties WHERE id = partyId) AS phone, (
        SELECT ${toBusinessDate(sql`max(sent_at)`)} FROM reminders
        WHERE party_id = partyId AND coalesce(document_id, recordId) = recordId
          AND channel <> 'local' AND status <> 'failed'
      ) AS lastReminderDate
    FROM (${selectReceivables(parameters)})
    WHERE lateDayCount > 0`,
}

export const supplierBillsDue: Report = {
  id: 'supplier-bills-due',
  period: 'asOf',
  columns: ['dueDate', 'supplier', 'type', 'number', 'duePaise', 'runningTotalPaise'],
  headline: ['duePaise', 'overduePaise', 'dueThisWeekPaise'],
  layout: { title: 'supplier', subtitle: ['number', 'type'], value: 'duePaise' },
  hasFixedOrder: true,
  allClearKey: 'reports.allClear.nothingToPay',
  order: sql`dueDate, entryId`,
  buildQuery: ({ asOfDate, ...scope }) => sql`
    SELECT *, party AS supplier, remainingPaise AS duePaise,
      iif(dueDate < ${asOfDate}, remainingPaise, 0) AS overduePaise,
      iif(dueDate BETWEEN ${asOfDate} AND ${addDaysToDate(asOfDate, 6)}, remainingPaise, 0)
        AS dueThisWeekPaise,
      sum(remainingPaise) OVER (ORDER BY dueDate, entryId) AS runningTotalPaise
    FROM (${selectOpenEntries(scope)})
    WHERE ledgerType = 'purchase' AND role = 'debit'`,
}

export const unallocatedCredits: Report = {
  id: 'unallocated-credits',
  period: 'asOf',
  columns: [
    'party',
    'date',
    'type',
    'number',
    'amountPaise',
    'usedPaise',
    'heldForThemPaise',
    'heldByThemPaise',
  ],
  headline: ['unusedPaise', 'heldForThemPaise', 'heldByThemPaise'],
  layout: {
    section: ['date'],
    title: 'party',
    subtitle: ['type', 'number'],
    value: 'unusedPaise',
    details: ['usedPaise', 'heldByThemPaise'],
  },
  allClearKey: 'reports.allClear.noAdvances',
  order: sql`date DESC, entryId DESC`,
  buildQuery: (scope) => sql`
    SELECT *, amountPaise - remainingPaise AS usedPaise, remainingPaise AS unusedPaise,
      iif(ledgerType = 'sales', remainingPaise, 0) AS heldForThemPaise,
      iif(ledgerType = 'purchase', remainingPaise, 0) AS heldByThemPaise
    FROM (${selectOpenEntries(scope)})
    WHERE role = 'credit'`,
}
