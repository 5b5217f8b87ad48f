import { sql } from 'drizzle-orm'

import { DOCUMENT_STATUS } from '@/features/documents/document-sql'

import type { Report } from '../report-types'
import { NEWEST_FIRST, OLDEST_LINE_FIRST } from './shared-definitions'
import { selectPendingLines } from '../sources/document-rows'
import { countDays, isInScope } from '../sources/report-sql'
import { selectStockBalances } from '../sources/stock-rows'

export const quotationOutcomes: Report = {
  id: 'quotation-outcomes',
  period: 'fiscalYear',
  columns: [
    'date',
    'number',
    'type',
    'customer',
    'totalPaise',
    'ageDayCount',
    'outcome',
    'resultNumbers',
  ],
  headline: ['totalPaise'],
  layout: {
    section: ['date'],
    title: 'customer',
    subtitle: ['number', 'outcome'],
    value: 'totalPaise',
    details: ['ageDayCount', 'resultNumbers'],
  },
  chart: { kind: 'columnShares', columns: ['wonPaise', 'waitingPaise'] },
  order: NEWEST_FIRST,
  buildQuery: (parameters) => sql`
    SELECT *, iif(outcome = 'open', 0, totalPaise) AS wonPaise,
      iif(outcome = 'open', totalPaise, 0) AS waitingPaise,
      iif(outcome = 'converted', NULL, ${countDays(sql`date`, parameters.asOfDate)}) AS ageDayCount
    FROM (
      SELECT 'document' AS recordType, id AS recordId, date, number, type, party_name AS customer,
        grand_total_paise AS totalPaise, ${DOCUMENT_STATUS} AS outcome, (
          SELECT group_concat(result.number, ', ') FROM documents result
          WHERE result.source_document_id = documents.id AND result.cancelled_at IS NULL
        ) AS resultNumbers
      FROM documents
      WHERE ${isInScope('documents', parameters)} AND cancelled_at IS NULL
        AND type IN ('quotation', 'estimate', 'proforma'))`,
}

export const pendingSalesOrders: Report = {
  id: 'pending-sales-orders',
  period: 'allTime',
  columns: [
    'date',
    'number',
    'customer',
    'item',
    'unit',
    'orderedMilli',
    'suppliedMilli',
    'pendingMilli',
    'pendingValuePaise',
    'stockMilli',
  ],
  headline: ['pendingValuePaise'],
  layout: {
    section: ['customer', 'number', 'date'],
    title: 'item',
    value: 'pendingValuePaise',
    details: ['pendingMilli', 'suppliedMilli', 'stockMilli'],
  },
  allClearKey: 'reports.allClear.nothingToDeliver',
  order: OLDEST_LINE_FIRST,
  buildQuery: (scope) => sql`
    SELECT *, party AS customer, orderedMilli - pendingMilli AS suppliedMilli,
      iif(itemId IS NULL OR isService, NULL, (
        SELECT coalesce(sum(quantityMilli), 0) FROM (${selectStockBalances(scope)}) stock
        WHERE stock.itemId = line.itemId
      )) AS stockMilli
    FROM (${selectPendingLines(scope, 'sales_order')}) line`,
}

export const unbilledChallans: Report = {
  id: 'unbilled-challans',
  period: 'allTime',
  columns: [
    'date',
    'number',
    'customer',
    'item',
    'unit',
    'pendingMilli',
    'pendingValuePaise',
    'ageDayCount',
  ],
  headline: ['pendingValuePaise'],
  layout: {
    section: ['customer', 'number', 'date'],
    title: 'item',
    value: 'pendingValuePaise',
  },
  allClearKey: 'reports.allClear.nothingToBill',
  order: OLDEST_LINE_FIRST,
  buildQuery: (parameters) => sql`
    SELECT *, party AS customer, ${countDays(sql`date`, parameters.asOfDate)} AS ageDayCount
    FROM (${selectPendingLines(parameters, 'delivery_challan')})`,
}

export const pendingPurchaseOrders: Report = {
  id: 'pending-purchase-orders',
  period: 'allTime',
  columns: [
    'date',
    'number',
    'supplier',
    'item',
    'unit',
    'orderedMilli',
    'receivedMilli',
    'pendingMilli',
    'pendingValuePaise',
    'ageDayCount',
  ],
  headline: ['pendingValuePaise'],
  layout: {
    section: ['supplier', 'number', 'date'],
    title: 'item',
    value: 'pendingValuePaise',
    details: ['pendingMilli', 'receivedMilli', 'ageDayCount'],
  },
  allClearKey: 'reports.allClear.nothingToReceive',
  order: OLDEST_LINE_FIRST,
  buildQuery: (parameters) => sql`
    SELECT *, party AS supplier, orderedMilli - pendingMilli AS receivedMilli,
      ${countDays(sql`date`, parameters.asOfDate)} AS ageDayCount
    FROM (${selectPendingLines(parameters, 'purchase_order')})`,
}
