import { sql, type SQL } from 'drizzle-orm'

import { buildLowStockCondition } from '@/features/items/item-repository'
import { addDaysToDate } from '@/lib/dates'

import type { Report } from '../report-types'
import { BY_ITEM_NAME, IDLE_PERIODS, STORE_NAME } from './shared-definitions'
import { selectPendingLines } from '../sources/document-rows'
import { countDays, divideRounded, type ReportScope } from '../sources/report-sql'
import { selectStockBalances } from '../sources/stock-rows'

const SALES_RATE_DAY_COUNT = 30
/** Daily sales are an average, so they are rounded to a tenth of a unit. */
const SALES_RATE_STEP_MILLI = 100

/** `column` of the latest live movement that meets `condition`, for a row's item and store. */
function selectLastMovement(column: SQL, condition: SQL, { range }: ReportScope): SQL {
  return sql`(
    SELECT ${column} FROM stock_movements
    WHERE item_id = itemId AND store_id = storeId AND date <= ${range.to} AND status = 'live'
      AND ${condition}
    ORDER BY date DESC, day_index DESC LIMIT 1)`
}

export const lowStock: Report = {
  id: 'low-stock',
  period: 'none',
  columns: [
    'item',
    'unit',
    'stockMilli',
    'lowLevelMilli',
    'dailySalesMilli',
    'stockDayCount',
    'onOrderMilli',
    'lastSupplier',
  ],
  headline: ['itemCount', 'outOfStockCount'],
  layout: { title: 'item', subtitle: ['lastSupplier'], value: 'stockMilli' },
  allClearKey: 'reports.allClear.noLowStock',
  order: sql`stockDayCount NULLS LAST, ${BY_ITEM_NAME}`,
  buildQuery: ({ asOfDate, ...scope }) => sql`
    WITH low_items AS (
      SELECT items.id AS itemId, store.value AS storeId
      FROM items CROSS JOIN json_each(${JSON.stringify(scope.storeIds)}) store
      WHERE ${buildLowStockCondition(scope.businessId, scope.storeIds)}
    ), activity AS (
      SELECT itemId,
        sum((
          SELECT coalesce(sum(quantity_milli), 0) FROM stock_levels
          WHERE item_id = itemId AND store_id = storeId)) AS stockMilli,
        sum((
          SELECT coalesce(-sum(quantity_milli), 0) FROM stock_movements
          WHERE item_id = itemId AND store_id = storeId AND status = 'live'
            AND date > ${addDaysToDate(asOfDate, -SALES_RATE_DAY_COUNT)}
            AND source_type IN ('invoice', 'delivery_challan'))) AS soldMilli,
        json_group_array(${selectLastMovement(sql`source_id`, sql`source_type = 'purchase_bill'`, scope)})
          AS lastBillIds
      FROM low_items GROUP BY itemId
    ), orders AS (
      SELECT itemId, sum(pendingMilli) AS pendingMilli
      FROM (${selectPendingLines(scope, 'purchase_order')}) GROUP BY itemId
    )
    SELECT 'item' AS recordType, items.id AS recordId, name AS item, unit, stockMilli,
      1 AS itemCount, stockMilli <= 0 AS outOfStockCount, low_stock_level_milli AS lowLevelMilli,
      ${divideRounded(sql`soldMilli`, SALES_RATE_DAY_COUNT * SALES_RATE_STEP_MILLI)}
        * ${SALES_RATE_STEP_MILLI} AS dailySalesMilli,
      ${divideRounded(sql`max(stockMilli, 0) * ${SALES_RATE_DAY_COUNT}`, sql`soldMilli`)}
        AS stockDayCount,
      coalesce(pendingMilli, 0) AS onOrderMilli, (
        SELECT party_name FROM documents WHERE id IN (SELECT value FROM json_each(lastBillIds))
        ORDER BY date DESC, id DESC LIMIT 1
      ) AS lastSupplier
    FROM activity CROSS JOIN items ON items.id = activity.itemId
    LEFT JOIN orders ON orders.itemId = items.id`,
}

export const negativeStock: Report = {
  id: 'negative-stock',
  period: 'asOf',
  columns: ['item', 'store', 'unit', 'stockMilli', 'negativeSinceDate', 'type', 'number'],
  headline: ['problemCount'],
  layout: { title: 'item', subtitle: ['store', 'type', 'number'], value: 'stockMilli' },
  allClearKey: 'reports.allClear.noNegativeStock',
  order: sql`negativeSinceDate, ${BY_ITEM_NAME}, storeId`,
  // The cause is the last movement that found the stock at or above zero.
  buildQuery: (scope) => sql`
    SELECT 'item' AS recordType, itemId AS recordId, name AS item, unit, 1 AS problemCount,
      storeId, ${STORE_NAME} AS store, quantityMilli AS stockMilli,
      cause.date AS negativeSinceDate, cause.source_type AS type,
      (SELECT number FROM documents WHERE id = cause.source_id) AS number
    FROM (${selectStockBalances(scope)})
    CROSS JOIN items ON items.id = itemId
    CROSS JOIN stock_movements cause
      ON cause.id = ${selectLastMovement(sql`id`, sql`balance_quantity_milli >= quantity_milli`, scope)}
    WHERE quantityMilli < 0`,
}

export const unsoldStock: Report[] = IDLE_PERIODS.map(({ option, dayCount }) => ({
  id: 'unsold-stock',
  option,
  period: 'asOf',
  columns: ['item', 'unit', 'stockMilli', 'costValuePaise', 'lastSaleDate', 'idleDayCount'],
  headline: ['costValuePaise', 'itemCount'],
  layout: { title: 'item', value: 'costValuePaise' },
  allClearKey: 'reports.allClear.noUnsoldStock',
  order: sql`costValuePaise DESC, ${BY_ITEM_NAME}`,
  // An item that has never sold is idle from the day it first came in.
  buildQuery: ({ asOfDate, ...scope }) => sql`
    SELECT 'item' AS recordType, itemId AS recordId, name AS item, unit, 1 AS itemCount, stockMilli,
      costValuePaise, lastSaleDate, ${countDays(sql`lastSaleDate`, asOfDate)} AS idleDayCount
    FROM (
      SELECT itemId, sum(quantityMilli) AS stockMilli, sum(valuePaise) AS costValuePaise,
        max(${selectLastMovement(sql`date`, sql`source_type IN ('invoice', 'delivery_challan')`, scope)})
          AS lastSaleDate,
        min((SELECT min(date) FROM stock_movements WHERE item_id = itemId AND store_id = storeId))
          AS firstDate
      FROM (${selectStockBalances(scope)})
      GROUP BY itemId)
    CROSS JOIN items ON id = itemId
    WHERE stockMilli > 0
      AND coalesce(lastSaleDate, firstDate) <= ${addDaysToDate(asOfDate, -dayCount)}`,
}))
