import { sql, type SQL } from 'drizzle-orm'

import { DOCUMENT_TYPES } from '@/features/documents/document-rules'

import type { Report } from '../report-types'
import { NEWEST_FIRST } from './shared-definitions'
import { APPLIED_ALLOCATIONS } from '../sources/balance-rows'
import { selectDocuments } from '../sources/document-rows'
import { selectExpenses, selectMoneyMovements, selectPayments } from '../sources/money-rows'
import { getPriorScope, type ReportScope } from '../sources/report-sql'

const MONEY_SUMS = sql`
  sum(receivedPaise) AS receivedPaise, sum(paidPaise) AS paidPaise,
  sum(expensesPaise) AS expensesPaise, sum(receivedPaise - paidPaise - expensesPaise) AS netPaise`

function selectDayBookEntries(scope: ReportScope): SQL {
  return sql`
    SELECT recordType, recordId, date, type, number, party AS name, NULL AS mode,
      totalPaise AS entryValuePaise, 0 AS moneyInPaise, 0 AS moneyOutPaise, 1 AS entryCount
    FROM (${selectDocuments(scope, DOCUMENT_TYPES)})
    UNION ALL
    SELECT recordType, recordId, date, 'payment_' || direction, reference, party, mode,
      amountPaise, receivedPaise, paidPaise, 1
    FROM (${selectPayments(scope)})
    UNION ALL
    SELECT recordType, recordId, date, 'expense', NULL, category, mode, paidPaise, 0, paidPaise, 1
    FROM (${selectExpenses(scope)})`
}

export const dayBook: Report[] = [
  {
    id: 'day-book',
    option: 'entries',
    period: 'today',
    columns: [
      'date',
      'type',
      'number',
      'name',
      'mode',
      'entryValuePaise',
      'moneyInPaise',
      'moneyOutPaise',
    ],
    headline: ['entryCount', 'moneyInPaise', 'moneyOutPaise'],
    layout: {
      section: ['date'],
      title: 'name',
      subtitle: ['type', 'mode', 'number'],
      value: 'entryValuePaise',
      details: [],
    },
    order: NEWEST_FIRST,
    buildQuery: selectDayBookEntries,
  },
  {
    id: 'day-book',
    option: 'types',
    period: 'today',
    columns: ['type', 'entryCount', 'entryValuePaise', 'moneyInPaise', 'moneyOutPaise'],
    headline: ['entryCount', 'moneyInPaise', 'moneyOutPaise'],
    layout: { title: 'type', value: 'entryValuePaise', details: ['entryCount'] },
    order: sql`entryValuePaise DESC, type`,
    buildQuery: (scope) => sql`
      SELECT type, count(*) AS entryCount, sum(entryValuePaise) AS entryValuePaise,
        sum(moneyInPaise) AS moneyInPaise, sum(moneyOutPaise) AS moneyOutPaise
      FROM (${selectDayBookEntries(scope)})
      GROUP BY type`,
  },
]

export const cashBook: Report = {
  id: 'cash-book',
  period: 'month',
  columns: [
    'date',
    'broughtForwardPaise',
    'receivedPaise',
    'paidPaise',
    'expensesPaise',
    'carriedForwardPaise',
  ],
  headline: ['cashInHandPaise', 'receivedPaise', 'paidPaise', 'expensesPaise'],
  layout: { title: 'date', value: 'carriedForwardPaise', showsValueLabel: true },
  hasFixedOrder: true,
  drillDownId: 'day-book',
  order: sql`date DESC`,
  // The first day has a row whenever cash is brought forward, even if none moved on it.
  buildQuery: (scope) => sql`
    WITH entries AS (
      SELECT date, receivedPaise, paidPaise, expensesPaise, 0 AS openingPaise
      FROM (${selectMoneyMovements(scope)}) WHERE mode = 'cash'
      UNION ALL
      SELECT ${scope.range.from}, 0, 0, 0, netPaise
      FROM (SELECT ${MONEY_SUMS} FROM (${selectMoneyMovements(getPriorScope(scope))}) WHERE mode = 'cash')
      WHERE netPaise <> 0
    ), days AS (
      SELECT date, ${MONEY_SUMS}, sum(openingPaise) AS openingPaise FROM entries GROUP BY date
    )
    SELECT *, openingPaise + netPaise AS cashInHandPaise,
      sum(openingPaise + netPaise) OVER (ORDER BY date) - netPaise AS broughtForwardPaise,
      sum(openingPaise + netPaise) OVER (ORDER BY date) AS carriedForwardPaise
    FROM days`,
}

export const cashFlowByPaymentMode: Report = {
  id: 'cash-flow-by-payment-mode',
  period: 'month',
  columns: ['mode', 'receivedPaise', 'paidPaise', 'expensesPaise', 'netPaise'],
  headline: ['netPaise'],
  layout: { title: 'mode', value: 'netPaise' },
  chart: { kind: 'columnShares', columns: ['receivedPaise', 'paidPaise', 'expensesPaise'] },
  order: sql`receivedPaise DESC, mode`,
  buildQuery: (scope) => sql`
    SELECT mode, ${MONEY_SUMS} FROM (${selectMoneyMovements(scope)}) GROUP BY mode`,
}

export const paymentRegister: Report = {
  id: 'payment-register',
  period: 'month',
  partyFilter: 'optional',
  columns: [
    'date',
    'party',
    'mode',
    'reference',
    'receivedPaise',
    'paidPaise',
    'allocatedPaise',
    'bills',
  ],
  headline: ['netPaise', 'receivedPaise', 'paidPaise'],
  layout: {
    section: ['date'],
    title: 'party',
    subtitle: ['mode', 'reference', 'bills'],
    value: 'netPaise',
    details: [],
  },
  order: NEWEST_FIRST,
  buildQuery: (scope) => sql`
    SELECT *, receivedPaise - paidPaise AS netPaise, (
      SELECT group_concat(number, ', ') FROM (${APPLIED_ALLOCATIONS})
      CROSS JOIN documents ON id = iif(creditId = recordId, debitId, creditId)
      WHERE creditId = recordId OR debitId = recordId
    ) AS bills
    FROM (${selectPayments(scope)})`,
}
