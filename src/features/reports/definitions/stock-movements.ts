import { sql, type SQL } from 'drizzle-orm'

import { isOneOf, sumIntegers } from '@/db/sql-helpers'

import type { ColumnKey, Report } from '../report-types'
import { BY_ITEM_NAME, NEWEST_FIRST, STORE_NAME } from './shared-definitions'
import { PURCHASE_CREDIT_TYPES, SALES_CREDIT_TYPES } from '../sources/document-rows'
import { getPriorScope, selectName, type ReportScope } from '../sources/report-sql'
import { selectMovements, selectStockBalances } from '../sources/stock-rows'

/** Each flow has a quantity column, `<name>Milli`, and a value column, `<name>Paise`. */
const FLOWS = [
  { name: 'opening', types: ['brought_forward'] },
  { name: 'openingEntries', types: ['opening'] },
  { name: 'bought', types: ['purchase_bill'] },
  { name: 'sold', types: ['invoice'] },
  { name: 'challan', types: ['delivery_challan'] },
  { name: 'returnsIn', types: SALES_CREDIT_TYPES },
  { name: 'returnsOut', types: PURCHASE_CREDIT_TYPES },
  { name: 'transfers', types: ['transfer'] },
  { name: 'adjusted', types: ['damage', 'count_correction'] },
] as const

function listFlowColumns(suffix: 'Milli' | 'Paise'): ColumnKey[] {
  return FLOWS.map(({ name }) => `${name}${suffix}` as const)
}

/** Outflows are negative, so that each row adds up to its closing figure. */
function selectFlows(scope: ReportScope, suffix: 'Milli' | 'Paise'): SQL {
  const measure = suffix === 'Milli' ? sql`quantityMilli` : sql`valuePaise`
  const flowSums = FLOWS.map(
    ({ name, types }) =>
      sql`${sumIntegers(measure, sql`type IN ${types}`)} AS ${sql.identifier(name + suffix)}`,
  )
  return sql`
    SELECT flows.*, 'item' AS recordType, id AS recordId, name AS item, unit, 1 AS itemCount
    FROM (
      SELECT itemId, ${sql.join(flowSums, sql`, `)}, sum(revaluationPaise) AS revaluationPaise,
        sum(quantityMilli) AS closingMilli, sum(valuePaise + revaluationPaise) AS closingPaise
      FROM (
        SELECT itemId, type, quantityMilli, valuePaise, revaluationPaise
        FROM (${selectMovements(scope)})
        UNION ALL
        SELECT itemId, 'brought_forward', quantityMilli, valuePaise, 0
        FROM (${selectStockBalances(getPriorScope(scope))}) WHERE quantityMilli <> 0)
      GROUP BY itemId
    ) flows CROSS JOIN items ON id = itemId`
}

export const stockMovementSummary: Report[] = [
  {
    id: 'stock-movement-summary',
    option: 'quantity',
    period: 'month',
    columns: ['item', 'unit', ...listFlowColumns('Milli'), 'closingMilli'],
    headline: ['closingPaise', 'itemCount'],
    layout: { title: 'item', value: 'closingMilli', showsValueLabel: true },
    order: BY_ITEM_NAME,
    buildQuery: (scope) => selectFlows(scope, 'Milli'),
  },
  {
    id: 'stock-movement-summary',
    option: 'value',
    period: 'month',
    columns: ['item', ...listFlowColumns('Paise'), 'revaluationPaise', 'closingPaise'],
    headline: ['closingPaise', 'itemCount', 'openingPaise'],
    layout: { title: 'item', value: 'closingPaise' },
    order: BY_ITEM_NAME,
    buildQuery: (scope) => selectFlows(scope, 'Paise'),
  },
]

export const stockAdjustments: Report = {
  id: 'stock-adjustments',
  period: 'month',
  itemFilter: 'optional',
  columns: ['date', 'store', 'item', 'unit', 'quantityMilli', 'costValuePaise', 'type', 'note'],
  headline: ['stockLossPaise', 'entryCount'],
  layout: {
    section: ['date'],
    title: 'item',
    subtitle: ['type', 'store', 'note'],
    value: 'quantityMilli',
    valueDetail: 'costValuePaise',
  },
  order: sql`${NEWEST_FIRST}, itemId, dayIndex`,
  buildQuery: (scope) => sql`
    SELECT movement.*, ${STORE_NAME} AS store, name AS item, unit, valuePaise AS costValuePaise,
      iif(type = 'opening', 0, -valuePaise) AS stockLossPaise, 1 AS entryCount,
      (SELECT note FROM stock_entries WHERE id = recordId) AS note
    FROM (${selectMovements(scope)}) movement CROSS JOIN items ON items.id = itemId
    WHERE type IN ('opening', 'damage', 'count_correction')`,
}

export const stockTransfers: Report = {
  id: 'stock-transfers',
  period: 'month',
  storeFilter: 'allStores',
  itemFilter: 'optional',
  columns: [
    'date',
    'transferId',
    'sourceStore',
    'destinationStore',
    'item',
    'unit',
    'quantityMilli',
    'costValuePaise',
  ],
  headline: ['costValuePaise', 'entryCount'],
  layout: { section: ['date', 'transferId'], title: 'item', value: 'quantityMilli' },
  order: sql`${NEWEST_FIRST}, lineId`,
  buildQuery: ({ businessId, storeIds, range }) => sql`
    SELECT 'stock_entry' AS recordType, entry.id AS recordId, entry.id AS transferId, entry.date,
      ${selectName('stores', sql`entry.store_id`)} AS sourceStore,
      ${selectName('stores', sql`entry.destination_store_id`)} AS destinationStore,
      line_id AS lineId, item_id AS itemId, name AS item, unit, 1 AS entryCount,
      quantity_milli AS quantityMilli, coalesce(stated_value_paise, 0) AS costValuePaise
    FROM stock_entries entry
    CROSS JOIN stock_movements ON source_id = entry.id AND status = 'live' AND quantity_milli > 0
    CROSS JOIN items ON items.id = item_id
    WHERE entry.business_id = ${businessId} AND entry.date BETWEEN ${range.from} AND ${range.to}
      AND entry.type = 'transfer' AND (${isOneOf(sql`entry.store_id`, storeIds)}
        OR ${isOneOf(sql`entry.destination_store_id`, storeIds)})`,
}

const LEDGER_ORDER = sql`date, recordId IS NOT NULL, storeId, dayIndex`

export const itemLedger: Report = {
  id: 'item-ledger',
  period: 'month',
  itemFilter: 'required',
  columns: [
    'date',
    'store',
    'type',
    'number',
    'partyName',
    'unit',
    'inMilli',
    'outMilli',
    'balanceMilli',
  ],
  headline: ['closingStockMilli', 'inMilli', 'outMilli'],
  layout: {
    section: ['date'],
    title: 'type',
    subtitle: ['number', 'partyName', 'store'],
    value: 'quantityMilli',
    valueDetail: 'balanceMilli',
    details: [],
  },
  hasFixedOrder: true,
  order: LEDGER_ORDER,
  buildQuery: ({ item, ...scope }) => sql`
    WITH entries AS (
      SELECT recordType, recordId, type, date, storeId, dayIndex, quantityMilli,
        max(quantityMilli, 0) AS inMilli, max(-quantityMilli, 0) AS outMilli
      FROM (${selectMovements(scope)}) WHERE itemId = ${item?.id ?? null}
      UNION ALL
      SELECT NULL, NULL, 'brought_forward', ${scope.range.from}, storeId, 0, quantityMilli, 0, 0
      FROM (${selectStockBalances(getPriorScope(scope))})
      WHERE itemId = ${item?.id ?? null} AND quantityMilli <> 0
    )
    SELECT *, ${STORE_NAME} AS store, ${item?.unit ?? null} AS unit,
      (SELECT number FROM documents WHERE id = recordId) AS number,
      (SELECT party_name FROM documents WHERE id = recordId) AS partyName,
      quantityMilli AS closingStockMilli,
      sum(quantityMilli) OVER (ORDER BY ${LEDGER_ORDER}) AS balanceMilli
    FROM entries`,
}
