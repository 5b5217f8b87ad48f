import { sql } from 'drizzle-orm'

import { sumIntegers } from '@/db/sql-helpers'
import { NEWEST_FIRST } from '@/features/reports/definitions/shared-definitions'
import type { Report } from '@/features/reports/report-types'

import { loadGstr3bRows } from '../gstr3b'
import { GST_REPORT_FILTERS, defineUnsummedColumns, TAX_HEAD_KEYS } from './shared-definitions'
import { selectGstPurchases, selectGstSales } from '../sources/gst-documents'
import { selectGstExpenses, selectInputRecords } from '../sources/input-rows'
import { addTaxTotal, selectSupplies, TAX_AMOUNT_KEYS, TAX_PAISE } from '../sources/supply-rows'

export const gstr3bSummary: Report = {
  ...GST_REPORT_FILTERS,
  id: 'gstr3b-summary',
  columns: ['returnSection', 'returnLine', 'placeOfSupply', defineUnsummedColumns(TAX_AMOUNT_KEYS)],
  headline: ['cashTaxPaise'],
  layout: {
    section: ['returnSection'],
    title: 'returnLine',
    subtitle: ['placeOfSupply'],
    value: 'entryValuePaise',
    details: TAX_HEAD_KEYS,
  },
  statement: [
    { column: 'outputTaxPaise', role: 'addition', reportId: 'gstr1-summary' },
    { column: 'inputCreditPaise', role: 'deduction', reportId: 'input-tax-register' },
    { column: 'remainingCreditPaise', role: 'addition', hidesWhenZero: true },
    { column: 'cashTaxPaise', role: 'subtotal' },
  ],
  noticeKey: 'gstReports.estimateNotice',
  hasFixedOrder: true,
  order: sql`rowIndex`,
  loadRows: (context, scope) => loadGstr3bRows(context.reportDatabase, scope),
}

export const inputTaxRegister: Report = {
  ...GST_REPORT_FILTERS,
  id: 'input-tax-register',
  columns: [
    'type',
    'supplier',
    'gstin',
    'number',
    'date',
    'supplierBillNumber',
    'supplierBillDate',
    ...TAX_AMOUNT_KEYS,
    'inputCreditPaise',
  ],
  headline: ['inputCreditPaise', 'purchaseTaxPaise', 'expenseTaxPaise'],
  layout: {
    section: ['type'],
    title: 'supplier',
    subtitle: ['date', 'supplierBillNumber', 'gstin'],
    value: 'inputCreditPaise',
    details: TAX_AMOUNT_KEYS,
  },
  order: sql`type = 'expense', type <> 'purchase_bill', type, ${NEWEST_FIRST}`,
  buildQuery: (scope) => sql`
    SELECT *, hasInputCredit * taxPaise AS inputCreditPaise,
      iif(type = 'expense', 0, taxPaise) AS purchaseTaxPaise,
      iif(type = 'expense', taxPaise, 0) AS expenseTaxPaise
    FROM (${addTaxTotal(selectInputRecords(scope))})
    WHERE taxPaise <> 0`,
}

export const gstByRate: Report = {
  ...GST_REPORT_FILTERS,
  id: 'gst-by-rate',
  columns: [
    'taxRateBps',
    'netSalesPaise',
    'outputTaxPaise',
    'purchaseTaxablePaise',
    'inputCreditPaise',
  ],
  headline: ['outputTaxPaise', 'inputCreditPaise'],
  layout: { title: 'taxRateBps', value: 'outputTaxPaise', showsValueLabel: true },
  chart: { kind: 'rowShares', column: 'outputTaxPaise' },
  order: sql`taxRateBps`,
  buildQuery: (scope) => sql`
    SELECT taxRateBps, ${sumIntegers(sql`taxablePaise`, sql`isSale`)} AS netSalesPaise,
      ${sumIntegers(sql`taxPaise`, sql`isSale`)} AS outputTaxPaise,
      ${sumIntegers(sql`taxablePaise`, sql`NOT isSale`)} AS purchaseTaxablePaise,
      ${sumIntegers(sql`taxPaise`, sql`NOT isSale`)} AS inputCreditPaise
    FROM (
      SELECT TRUE AS isSale, taxRateBps, sign * taxablePaise AS taxablePaise,
        sign * ${TAX_PAISE} AS taxPaise
      FROM (${selectSupplies(selectGstSales(scope))})
      UNION ALL
      SELECT FALSE, taxRateBps, sign * taxablePaise, hasInputCredit * sign * ${TAX_PAISE}
      FROM (${selectSupplies(selectGstPurchases(scope))})
      UNION ALL
      SELECT FALSE, taxRateBps, taxablePaise, ${TAX_PAISE}
      FROM (${selectGstExpenses(scope)})
      WHERE hasInputCredit)
    GROUP BY taxRateBps`,
}
