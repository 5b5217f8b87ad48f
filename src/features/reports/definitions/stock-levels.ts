import { sql, type SQL } from 'drizzle-orm'

import { isOneOf, sumIntegers } from '@/db/sql-helpers'
import { addDaysToDate } from '@/lib/dates'
import { MILLI_PER_UNIT } from '@/lib/money'

import { COLUMN_FORMATS } from '../report-columns'
import type { Report, ReportColumn, ReportParameters } from '../report-types'
import { BY_ITEM_NAME } from './shared-definitions'
import { calculateRate, divideRounded } from '../sources/report-sql'
import { selectItems, selectMovements, selectStockBalances } from '../sources/stock-rows'

export const stockValuation: Report = {
  id: 'stock-valuation',
  period: 'asOf',
  columns: ['item', 'unit', 'stockMilli', 'averageCostPaise', 'costValuePaise', 'saleValuePaise'],
  headline: ['costValuePaise', 'itemCount', 'saleValuePaise'],
  layout: { title: 'item', value: 'costValuePaise', details: ['stockMilli', 'averageCostPaise'] },
  hasCosts: true,
  order: sql`costValuePaise DESC, ${BY_ITEM_NAME}`,
  buildQuery: (scope) => sql`
    SELECT *, 1 AS itemCount,
      ${calculateRate(sql`nullif(costValuePaise, 0)`, sql`stockMilli`)} AS averageCostPaise,
      ${divideRounded(sql`stockMilli * salePricePaise`, MILLI_PER_UNIT)} AS saleValuePaise,
      stockMilli > 0 AND costValuePaise = 0 AS missingCostCount, 0 AS estimatedCostCount
    FROM (${selectItems(scope)})
    WHERE stockMilli IS NOT NULL`,
}

function listStoreColumns({ stores }: ReportParameters): ReportColumn[] {
  return stores.map(({ id, name }) => ({ ...COLUMN_FORMATS.stockMilli, key: id, label: name }))
}

export const stockByStore: Report = {
  id: 'stock-by-store',
  period: 'asOf',
  storeFilter: 'allStores',
  itemFilter: 'optional',
  columns: ['item', 'unit', listStoreColumns, 'stockMilli'],
  headline: ['itemCount'],
  layout: { title: 'item', value: 'stockMilli' },
  order: BY_ITEM_NAME,
  buildQuery(scope) {
    const storeQuantities = scope.storeIds.map(
      (id) =>
        sql`${sumIntegers(sql`quantityMilli`, sql`storeId = ${id}`)} AS ${sql.identifier(id)}`,
    )
    return sql`
      SELECT 'item' AS recordType, itemId AS recordId, itemId, name AS item, unit, 1 AS itemCount,
        ${sql.join(storeQuantities, sql`, `)}, sum(quantityMilli) AS stockMilli
      FROM (${selectStockBalances(scope)}) CROSS JOIN items ON id = itemId
      WHERE quantityMilli <> 0
      GROUP BY itemId`
  },
}

/** A customer's return, or a transfer between the selected stores, does not make goods newer. */
function selectRecentReceipts({ asOfDate, ...scope }: ReportParameters): SQL {
  const sumReceipts = (dayCount: number): SQL =>
    sumIntegers(sql`quantityMilli`, sql`date >= ${addDaysToDate(asOfDate, -dayCount)}`)
  const range = { from: addDaysToDate(asOfDate, -180), to: scope.range.to }
  return sql`
    SELECT itemId, ${sumReceipts(30)} AS received30, ${sumReceipts(90)} AS received90,
      sum(quantityMilli) AS received180
    FROM (${selectMovements({ ...scope, range })}) movement
    WHERE quantityMilli > 0 AND type NOT IN ('sales_return', 'credit_note')
      AND NOT (type = 'transfer' AND EXISTS (
        SELECT 1 FROM stock_entries WHERE id = recordId AND ${isOneOf(sql`store_id`, scope.storeIds)}))
    GROUP BY itemId`
}

export const stockAgeing: Report = {
  id: 'stock-ageing',
  period: 'asOf',
  columns: [
    'item',
    'unit',
    'age30Milli',
    'age90Milli',
    'age180Milli',
    'ageOver180Milli',
    'stockMilli',
  ],
  headline: ['oldItemCount', 'itemCount'],
  layout: { title: 'item', value: 'stockMilli' },
  order: sql`ageOver180Milli > 0 DESC, age180Milli > 0 DESC, ${BY_ITEM_NAME}`,
  // The oldest goods are assumed to sell first, so what is on hand is the newest receipts.
  buildQuery: (parameters) => sql`
    SELECT *, within30 AS age30Milli, within90 - within30 AS age90Milli,
      within180 - within90 AS age180Milli, stockMilli - within180 AS ageOver180Milli,
      1 AS itemCount, stockMilli > within90 AS oldItemCount
    FROM (
      SELECT recordType, recordId, item, unit, stockMilli,
        min(stockMilli, coalesce(received30, 0)) AS within30,
        min(stockMilli, coalesce(received90, 0)) AS within90,
        min(stockMilli, coalesce(received180, 0)) AS within180
      FROM (${selectItems(parameters)})
      LEFT JOIN (${selectRecentReceipts(parameters)}) ON itemId = recordId
      WHERE stockMilli > 0)`,
}
