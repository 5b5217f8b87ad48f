import { sql, type SQL } from 'drizzle-orm'

import type { Report } from '../report-types'
import { BY_ITEM_NAME, ITEM_NAME, PARTY_NAME, selectItemTotals } from './shared-definitions'
import {
  PURCHASE_RATE,
  SALE_RATE,
  SALES_TYPES,
  selectLastRate,
  selectLines,
} from '../sources/document-rows'
import {
  calculateBps,
  calculateRate,
  includeHistory,
  type ReportScope,
} from '../sources/report-sql'
import { selectItems } from '../sources/stock-rows'

export const salesByItem: Report = {
  id: 'sales-by-item',
  period: 'month',
  columns: [
    'item',
    'unit',
    'soldMilli',
    'returnedMilli',
    'returnBps',
    'netSalesPaise',
    'averageRatePaise',
  ],
  headline: ['netSalesPaise', 'itemCount', 'returnedPaise'],
  layout: { title: 'item', value: 'netSalesPaise' },
  chart: { kind: 'rowShares', column: 'netSalesPaise' },
  order: sql`netSalesPaise DESC, recordId, unit`,
  buildQuery: (scope) => sql`
    SELECT *, billedMilli AS soldMilli, billedPaise - returnedPaise AS netSalesPaise,
      ${calculateBps(sql`nullif(returnedMilli, 0)`, sql`billedMilli`)} AS returnBps,
      ${calculateRate(sql`billedPaise`, sql`billedMilli`)} AS averageRatePaise
    FROM (${selectItemTotals(scope, SALES_TYPES)})`,
}

const CUSTOMER_ITEM_SUMS = sql`
  partyId, itemId, unit, sum(sign * quantityMilli) AS quantityMilli,
  sum(sign * taxablePaise) AS netSalesPaise`

function groupByCustomerItem(scope: ReportScope): SQL {
  // SQLite sorts faster when the first key is never NULL.
  return sql`
    FROM (${selectLines(scope, SALES_TYPES)})
    WHERE itemId IS NOT NULL
    GROUP BY itemId, partyId, unit`
}

export const customerItemRates: Report = {
  id: 'customer-item-rates',
  period: 'month',
  partyFilter: 'optional',
  itemFilter: 'optional',
  columns: [
    'customer',
    'item',
    'unit',
    'quantityMilli',
    'netSalesPaise',
    'lowestRatePaise',
    'highestRatePaise',
    'lastRatePaise',
  ],
  headline: ['netSalesPaise'],
  layout: {
    section: ['customer'],
    title: 'item',
    value: 'lastRatePaise',
    showsValueLabel: true,
    details: ['lowestRatePaise', 'highestRatePaise', 'quantityMilli'],
  },
  order: sql`customer COLLATE NOCASE NULLS LAST, partyId, ${BY_ITEM_NAME}, unit`,
  buildQuery: (scope) => sql`
    SELECT ${CUSTOMER_ITEM_SUMS}, 'item' AS recordType, itemId AS recordId, ${ITEM_NAME} AS item,
      ${PARTY_NAME} AS customer, ${selectLastRate(SALE_RATE)} AS lastRatePaise,
      min(${SALE_RATE}) FILTER (WHERE sign > 0) AS lowestRatePaise,
      max(${SALE_RATE}) FILTER (WHERE sign > 0) AS highestRatePaise
    ${groupByCustomerItem(scope)}`,
  buildSummaryQuery: (scope) => sql`SELECT ${CUSTOMER_ITEM_SUMS} ${groupByCustomerItem(scope)}`,
}

export const purchasePriceChanges: Report = {
  id: 'purchase-price-changes',
  period: 'fiscalYear',
  columns: [
    'item',
    'date',
    'previousCostPaise',
    'latestCostPaise',
    'changeBps',
    'salePricePaise',
    'marginBps',
  ],
  headline: ['itemCount', 'costRiseCount', 'costFallCount'],
  layout: {
    title: 'item',
    subtitle: ['date'],
    value: 'latestCostPaise',
    showsValueLabel: true,
    valueDetail: 'changeBps',
  },
  order: sql`changeBps DESC, recordId`,
  buildQuery: (scope) => sql`
    WITH purchases AS (
      SELECT itemId, date, documentId, position, costPaise,
        lag(costPaise) OVER (PARTITION BY itemId ORDER BY date, documentId, position)
          AS previousCostPaise
      FROM (
        SELECT *, ${PURCHASE_RATE} AS costPaise
        FROM (${selectLines(includeHistory(scope), ['purchase_bill'])}))
    ), changes AS (
      SELECT *, row_number()
        OVER (PARTITION BY itemId ORDER BY date DESC, documentId DESC, position DESC) AS recency
      FROM purchases
      WHERE costPaise <> previousCostPaise AND date >= ${scope.range.from}
    )
    SELECT recordType, recordId, item, date, previousCostPaise, costPaise AS latestCostPaise,
      ${calculateBps(sql`costPaise - previousCostPaise`, sql`previousCostPaise`)} AS changeBps,
      salePricePaise,
      ${calculateBps(sql`salePricePaise - costPaise`, sql`salePricePaise`)} AS marginBps,
      1 AS itemCount, costPaise > previousCostPaise AS costRiseCount,
      costPaise < previousCostPaise AS costFallCount
    FROM changes CROSS JOIN (${selectItems(scope)}) ON recordId = itemId
    WHERE recency = 1`,
}

export const priceList: Report = {
  id: 'price-list',
  period: 'none',
  storeFilter: 'none',
  columns: ['item', 'code', 'unit', 'taxRateBps', 'priceWithTaxPaise'],
  headline: ['itemCount'],
  layout: {
    title: 'item',
    subtitle: ['unit', 'code'],
    value: 'priceWithTaxPaise',
    valueDetail: 'taxRateBps',
  },
  noticeKey: 'reports.priceNotice',
  order: BY_ITEM_NAME,
  buildQuery: (scope) => sql`
    SELECT recordType, recordId, item, coalesce(sku, barcode) AS code, unit, taxRateBps,
      priceWithTaxPaise, 1 AS itemCount
    FROM (${selectItems(scope)})
    WHERE isActive`,
}

export const itemDataErrors: Report = {
  id: 'item-data-errors',
  period: 'none',
  columns: ['item', 'problem', 'unit', 'stockMilli'],
  headline: ['problemCount'],
  layout: { section: ['problem'], title: 'item', value: 'stockMilli', showsValueLabel: true },
  allClearKey: 'reports.allClear.noIncompleteItems',
  order: sql`problem, ${BY_ITEM_NAME}`,
  // A scanner reads a 12-digit UPC with or without a leading zero.
  buildQuery: (scope) => sql`
    WITH active AS (
      SELECT *, 1 AS problemCount, count(barcode)
        OVER (PARTITION BY iif(length(barcode) = 12, '0' || barcode, barcode)) AS barcodeCount
      FROM (${selectItems(scope)}) WHERE isActive
    )
    SELECT *, 'noSalePrice' AS problem FROM active WHERE salePricePaise = 0
    UNION ALL
    SELECT *, 'noCost' FROM active
    WHERE NOT isService AND coalesce(purchasePricePaise, 0) = 0 AND costValuePaise = 0
    UNION ALL
    SELECT *, 'noHsn' FROM active WHERE hsnSac IS NULL AND registrationType <> 'unregistered'
    UNION ALL
    SELECT *, 'sharedBarcode' FROM active WHERE barcodeCount > 1`,
}
