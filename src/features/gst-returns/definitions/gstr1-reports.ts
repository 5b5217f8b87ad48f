import { sql, type SQL } from 'drizzle-orm'

import { NEWEST_FIRST } from '@/features/reports/definitions/shared-definitions'
import type { Report, ReportId } from '@/features/reports/report-types'
import type { ReportScope } from '@/features/reports/sources/report-sql'

import { GST_REPORT_FILTERS, TAX_HEAD_KEYS } from './shared-definitions'
import { PORTAL_SHARE_ACTIONS } from '../exports/portal-actions'
import { selectGstSales, selectSales, type DocumentSection } from '../sources/gst-documents'
import { selectDocumentRates, selectSupplyTotals } from '../sources/gstr1-rows'
import { addTaxTotal, NET_TAX_SUMS, selectSupplies, TAX_AMOUNT_KEYS } from '../sources/supply-rows'

/** In the order of the form, with the report that lists each. */
const SECTION_REPORTS: readonly [string, ReportId][] = [
  ['b2b', 'gstr1-b2b'],
  ['b2cl', 'gstr1-b2c-large'],
  ['b2cs', 'gstr1-b2c-small'],
  ['nil', 'untaxed-sales'],
  ['cdnr', 'gstr1-credit-notes'],
  ['cdnur', 'gstr1-credit-notes'],
]

export const gstr1Summary: Report = {
  ...GST_REPORT_FILTERS,
  id: 'gstr1-summary',
  columns: ['returnSection', 'documentCount', ...TAX_AMOUNT_KEYS],
  headline: ['taxablePaise', ...TAX_HEAD_KEYS],
  layout: { title: 'returnSection', value: 'taxablePaise' },
  extraShareActions: PORTAL_SHARE_ACTIONS,
  order: sql`sectionIndex`,
  buildQuery: (scope) =>
    addTaxTotal(sql`
      SELECT total.*, section.key AS sectionIndex, section.value ->> 1 AS drillDownId
      FROM (
        SELECT iif(taxRateBps = 0, 'nil', documentSection) AS returnSection,
          count(DISTINCT recordId) AS documentCount, ${NET_TAX_SUMS}
        FROM (${selectSupplies(selectGstSales(scope))})
        GROUP BY returnSection
      ) total
      CROSS JOIN json_each(${JSON.stringify(SECTION_REPORTS)}) section
      WHERE section.value ->> 0 = returnSection`),
}

/** A document's value and count are on its first row only, so that the totals take each once. */
function selectSectionRows(scope: ReportScope, sections: readonly DocumentSection[]): SQL {
  return addTaxTotal(sql`
    SELECT *, iif(billCount, documentValuePaise, NULL) AS billValuePaise
    FROM (
      SELECT *, taxRateBps = min(taxRateBps) OVER (PARTITION BY recordId) AS billCount
      FROM (${selectDocumentRates(scope, sections)}))`)
}

export const gstr1B2b: Report = {
  ...GST_REPORT_FILTERS,
  id: 'gstr1-b2b',
  columns: [
    'gstin',
    'customer',
    'number',
    'date',
    'billValuePaise',
    'placeOfSupply',
    'taxRateBps',
    ...TAX_AMOUNT_KEYS,
  ],
  headline: ['taxablePaise', 'billCount', 'taxPaise'],
  layout: {
    section: ['date'],
    title: 'customer',
    subtitle: ['number', 'gstin'],
    value: 'taxablePaise',
    valueDetail: 'taxRateBps',
    details: TAX_HEAD_KEYS,
  },
  order: sql`${NEWEST_FIRST}, taxRateBps`,
  buildQuery: (scope) => selectSectionRows(scope, ['b2b']),
}

export const gstr1B2cLarge: Report = {
  ...gstr1B2b,
  id: 'gstr1-b2c-large',
  columns: [
    'number',
    'date',
    'billValuePaise',
    'placeOfSupply',
    'taxRateBps',
    'taxablePaise',
    'igstPaise',
  ],
  layout: { ...gstr1B2b.layout, subtitle: ['number', 'placeOfSupply'] },
  buildQuery: (scope) => selectSectionRows(scope, ['b2cl']),
}

export const gstr1CreditNotes: Report = {
  ...gstr1B2b,
  id: 'gstr1-credit-notes',
  columns: [
    'returnSection',
    'gstin',
    'number',
    'date',
    'originalNumber',
    'taxRateBps',
    ...TAX_AMOUNT_KEYS,
  ],
  headline: ['taxablePaise', 'taxPaise'],
  layout: { ...gstr1B2b.layout, details: ['originalNumber', ...TAX_HEAD_KEYS] },
  buildQuery: (scope) => selectSectionRows(scope, ['cdnr', 'cdnur']),
}

export const gstr1B2cSmall: Report = {
  ...GST_REPORT_FILTERS,
  id: 'gstr1-b2c-small',
  columns: ['placeOfSupply', 'taxRateBps', ...TAX_AMOUNT_KEYS],
  headline: ['taxablePaise', 'taxPaise'],
  layout: {
    section: ['placeOfSupply'],
    title: 'taxRateBps',
    value: 'taxablePaise',
    showsValueLabel: true,
  },
  order: sql`isInterState, placeOfSupply, taxRateBps`,
  buildQuery: (scope) =>
    addTaxTotal(sql`SELECT * FROM (${selectSupplyTotals(scope)}) WHERE taxRateBps > 0`),
}

export const untaxedSales: Report = {
  ...GST_REPORT_FILTERS,
  id: 'untaxed-sales',
  columns: ['untaxedKind', 'isRegistered', 'isInterState', 'netPaise'],
  headline: ['netPaise'],
  layout: {
    section: ['untaxedKind'],
    title: 'isRegistered',
    subtitle: ['isInterState'],
    value: 'netPaise',
  },
  order: sql`untaxedKind, isRegistered DESC, isInterState`,
  buildQuery: (scope) => sql`
    SELECT zeroRateType AS untaxedKind, isRegistered, isInterState, taxablePaise AS netPaise
    FROM (${selectSupplyTotals(scope)})
    WHERE taxRateBps = 0
    UNION ALL
    SELECT 'non_gst_bill', isRegistered, isInterState, sum(sign * documentTaxablePaise)
    FROM (${selectSales(scope)})
    WHERE NOT isGst
    GROUP BY isRegistered, isInterState`,
}
