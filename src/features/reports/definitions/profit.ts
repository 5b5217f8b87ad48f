import { sql } from 'drizzle-orm'

import type { Report, StatementLine } from '../report-types'
import { ITEM_NAME, NEWEST_FIRST } from './shared-definitions'
import { selectIncomeStatements } from '../sources/income-rows'
import { COST_SUMS, selectCostedDocuments, selectCostedLines } from '../sources/profit-rows'
import { calculateBps, calculateShareBps, selectName } from '../sources/report-sql'

/** Over the sales whose cost is known. NULL when there are none, and for a credit. */
const MARGIN_BPS = calculateBps(sql`profitPaise`, sql`max(netSalesPaise - uncostedSalesPaise, 0)`)

const INCOME_STATEMENT: readonly StatementLine[] = [
  { column: 'taxableSalesPaise', role: 'addition', reportId: 'sales-register' },
  { column: 'taxableReturnsPaise', role: 'deduction', reportId: 'sales-returns-register' },
  { column: 'netSalesPaise', role: 'subtotal' },
  { column: 'costPaise', role: 'deduction', reportId: 'profit-by-item' },
  {
    column: 'uncostedSalesPaise',
    role: 'deduction',
    reportId: 'profit-by-item',
    hidesWhenZero: true,
  },
  { column: 'grossProfitPaise', role: 'subtotal' },
  { column: 'stockLossPaise', role: 'deduction', reportId: 'stock-adjustments' },
  {
    column: 'purchaseCostsPaise',
    role: 'deduction',
    reportId: 'purchase-register',
    hidesWhenZero: true,
  },
  { column: 'expensesPaise', role: 'deduction', reportId: 'expenses-by-category' },
  { column: 'roundOffPaise', role: 'addition', hidesWhenZero: true },
  { column: 'netProfitPaise', role: 'subtotal' },
]

export const profitAndLoss: Report = {
  id: 'profit-and-loss',
  period: 'fiscalYear',
  columns: ['month', ...INCOME_STATEMENT.map((line) => line.column)],
  headline: ['netProfitPaise'],
  layout: {
    title: 'month',
    value: 'netProfitPaise',
    details: ['grossProfitPaise', 'expensesPaise'],
  },
  chart: { kind: 'trend', column: 'netProfitPaise' },
  statement: INCOME_STATEMENT,
  hasCosts: true,
  drillDownId: 'profit-and-loss',
  order: sql`month DESC`,
  buildQuery: (scope) => sql`
    SELECT *, groupKey AS month, groupKey AS date
    FROM (${selectIncomeStatements(scope, sql`substr(date, 1, 7)`)})`,
}

export const profitByInvoice: Report = {
  id: 'profit-by-invoice',
  period: 'month',
  partyFilter: 'optional',
  columns: [
    'date',
    'number',
    'customer',
    'netSalesPaise',
    'costPaise',
    'uncostedSalesPaise',
    'profitPaise',
    'marginBps',
  ],
  headline: ['profitPaise', 'netSalesPaise', 'costPaise'],
  layout: {
    section: ['date'],
    title: 'customer',
    subtitle: ['number'],
    value: 'profitPaise',
    valueDetail: 'marginBps',
    details: ['netSalesPaise'],
  },
  hasCosts: true,
  order: NEWEST_FIRST,
  buildQuery: (scope) => sql`
    SELECT *, 'document' AS recordType, documentId AS recordId, party AS customer,
      ${MARGIN_BPS} AS marginBps
    FROM (${selectCostedDocuments(scope)})`,
}

export const profitByItem: Report = {
  id: 'profit-by-item',
  period: 'month',
  columns: [
    'item',
    'netSalesPaise',
    'costPaise',
    'uncostedSalesPaise',
    'profitPaise',
    'marginBps',
    'shareBps',
  ],
  headline: ['profitPaise', 'netSalesPaise', 'costPaise'],
  layout: { title: 'item', value: 'profitPaise', details: ['marginBps', 'shareBps'] },
  chart: { kind: 'rowShares', column: 'profitPaise' },
  hasCosts: true,
  order: sql`profitPaise DESC, recordId`,
  buildQuery: (scope) => sql`
    SELECT *, ${MARGIN_BPS} AS marginBps, ${calculateShareBps(sql`profitPaise`)} AS shareBps
    FROM (
      SELECT 'item' AS recordType, itemId AS recordId, ${ITEM_NAME} AS item,
        sum(netSalesPaise) AS netSalesPaise, ${COST_SUMS},
        sum(netSalesPaise - costPaise - uncostedSalesPaise) AS profitPaise
      FROM (${selectCostedLines(scope)})
      GROUP BY itemId)`,
}

export const storeComparison: Report = {
  id: 'store-comparison',
  period: 'month',
  storeFilter: 'allStores',
  columns: [
    'store',
    'billCount',
    'netSalesPaise',
    'uncostedSalesPaise',
    'grossProfitPaise',
    'expensesPaise',
    'otherCostsPaise',
    'netProfitPaise',
  ],
  headline: ['netProfitPaise', 'netSalesPaise', 'expensesPaise'],
  layout: { title: 'store', value: 'netProfitPaise' },
  chart: { kind: 'rowShares', column: 'netProfitPaise' },
  hasCosts: true,
  drillDownId: 'profit-and-loss',
  order: sql`netProfitPaise DESC, storeId`,
  buildQuery: (scope) => sql`
    SELECT *, groupKey AS storeId, ${selectName('stores', sql`groupKey`)} AS store,
      stockLossPaise + purchaseCostsPaise - roundOffPaise AS otherCostsPaise
    FROM (${selectIncomeStatements(scope, sql`storeId`)})`,
}
