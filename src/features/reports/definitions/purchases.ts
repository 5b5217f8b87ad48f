import { sql } from 'drizzle-orm'

import type { Report } from '../report-types'
import { salesRegister, salesReturnsRegister } from './sales-registers'
import {
  ITEM_NAME,
  PARTY_NAME,
  selectItemTotals,
  selectRegister,
  sumBills,
  sumCredits,
} from './shared-definitions'
import {
  PURCHASE_COST,
  PURCHASE_CREDIT_TYPES,
  PURCHASE_RATE,
  PURCHASE_TYPES,
  selectDocuments,
  selectLastRate,
  selectLines,
} from '../sources/document-rows'
import { calculateRate, calculateShareBps } from '../sources/report-sql'

export const purchaseRegister: Report = {
  ...salesRegister,
  id: 'purchase-register',
  columns: [
    'date',
    'number',
    'supplierBillNumber',
    'store',
    'supplier',
    'taxablePaise',
    'chargesPaise',
    'taxPaise',
    'roundOffPaise',
    'totalPaise',
    'settledPaise',
    'duePaise',
  ],
  layout: { ...salesRegister.layout, title: 'supplier' },
  buildQuery: (scope) => sql`
    SELECT *, (
      SELECT coalesce(sum(taxable_paise), 0) FROM document_charges WHERE document_id = recordId
    ) AS chargesPaise
    FROM (${selectRegister(scope, ['purchase_bill'])})`,
}

export const purchaseReturnsRegister: Report = {
  ...salesReturnsRegister,
  id: 'purchase-returns-register',
  columns: salesReturnsRegister.columns.map((key) => (key === 'customer' ? 'supplier' : key)),
  layout: { ...salesReturnsRegister.layout, title: 'supplier' },
  buildQuery: (scope) => selectRegister(scope, PURCHASE_CREDIT_TYPES),
}

export const purchasesBySupplier: Report = {
  id: 'purchases-by-supplier',
  period: 'month',
  columns: [
    'supplier',
    'billCount',
    'purchasesPaise',
    'returnsPaise',
    'netPurchasesPaise',
    'shareBps',
  ],
  headline: ['netPurchasesPaise', 'billCount', 'returnsPaise'],
  layout: {
    title: 'supplier',
    value: 'netPurchasesPaise',
    details: ['billCount', 'returnsPaise', 'shareBps'],
  },
  chart: { kind: 'rowShares', column: 'netPurchasesPaise' },
  order: sql`netPurchasesPaise DESC, recordId`,
  buildQuery: (scope) => sql`
    SELECT 'party' AS recordType, partyId AS recordId, ${PARTY_NAME} AS supplier,
      sum(sign > 0) AS billCount, ${sumBills(sql`totalPaise`)} AS purchasesPaise,
      ${sumCredits(sql`totalPaise`)} AS returnsPaise, sum(sign * totalPaise) AS netPurchasesPaise,
      ${calculateShareBps(sql`sum(sign * totalPaise)`)} AS shareBps
    FROM (${selectDocuments(scope, PURCHASE_TYPES)})
    GROUP BY partyId`,
}

export const purchasesByItem: Report = {
  id: 'purchases-by-item',
  period: 'month',
  columns: [
    'item',
    'unit',
    'boughtMilli',
    'boughtPaise',
    'returnedMilli',
    'returnedPaise',
    'averageRatePaise',
  ],
  headline: ['boughtPaise', 'itemCount', 'returnedPaise'],
  layout: { title: 'item', value: 'boughtPaise' },
  chart: { kind: 'rowShares', column: 'boughtPaise' },
  order: sql`boughtPaise DESC, recordId, unit`,
  buildQuery: (scope) => sql`
    SELECT *, billedMilli AS boughtMilli, billedPaise AS boughtPaise,
      ${calculateRate(sql`billedPaise`, sql`billedMilli`)} AS averageRatePaise
    FROM (${selectItemTotals(scope, PURCHASE_TYPES)})`,
}

export const supplierPriceComparison: Report = {
  id: 'supplier-price-comparison',
  period: 'fiscalYear',
  itemFilter: 'optional',
  columns: [
    'item',
    'supplier',
    'unit',
    'boughtMilli',
    'boughtPaise',
    'lowestRatePaise',
    'averageRatePaise',
    'lastRatePaise',
    'lastBillDate',
  ],
  headline: ['boughtPaise'],
  layout: {
    section: ['item'],
    title: 'supplier',
    subtitle: ['lastBillDate'],
    value: 'lastRatePaise',
    showsValueLabel: true,
    details: ['lowestRatePaise', 'averageRatePaise', 'boughtMilli'],
  },
  order: sql`item COLLATE NOCASE, itemId, lastRatePaise, recordId, unit`,
  buildQuery: (scope) => sql`
    SELECT 'party' AS recordType, partyId AS recordId, ${PARTY_NAME} AS supplier,
      itemId, ${ITEM_NAME} AS item, unit, sum(quantityMilli) AS boughtMilli,
      sum(taxablePaise) AS boughtPaise, min(${PURCHASE_RATE}) AS lowestRatePaise,
      ${calculateRate(sql`sum(${PURCHASE_COST})`, sql`sum(quantityMilli)`)} AS averageRatePaise,
      ${selectLastRate(PURCHASE_RATE)} AS lastRatePaise, max(date) AS lastBillDate
    FROM (${selectLines(scope, ['purchase_bill'])})
    WHERE itemId IS NOT NULL
    GROUP BY itemId, unit, partyId`,
}
