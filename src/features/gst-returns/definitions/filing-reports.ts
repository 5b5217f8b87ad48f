import { sql } from 'drizzle-orm'

import { NEWEST_FIRST } from '@/features/reports/definitions/shared-definitions'
import type { Report } from '@/features/reports/report-types'

import { GST_REPORT_FILTERS, defineUnsummedColumns, TAX_HEAD_KEYS } from './shared-definitions'
import { NUMBER_RUN_ORDER, selectNumberRuns } from '../sources/gstr1-rows'
import { HSN_ORDER, selectHsnTotals } from '../sources/hsn-rows'
import { buildProblemQuery } from '../sources/problem-rows'
import { addTaxTotal, TAX_AMOUNT_KEYS } from '../sources/supply-rows'

export const hsnSummary: Report = {
  ...GST_REPORT_FILTERS,
  id: 'hsn-summary',
  columns: [
    'isRegistered',
    'hsnSac',
    'description',
    'unitCode',
    'taxRateBps',
    'quantityMilli',
    ...TAX_AMOUNT_KEYS,
  ],
  headline: ['taxablePaise', 'taxPaise'],
  layout: {
    section: ['isRegistered'],
    title: 'hsnSac',
    subtitle: ['description'],
    value: 'taxablePaise',
    valueDetail: 'taxRateBps',
    details: ['quantityMilli', ...TAX_HEAD_KEYS],
  },
  order: HSN_ORDER,
  buildQuery: (scope) =>
    addTaxTotal(sql`SELECT *, unitCode AS unit FROM (${selectHsnTotals(scope)})`),
}

export const documentsIssued: Report = {
  ...GST_REPORT_FILTERS,
  id: 'documents-issued',
  columns: ['type', 'series', 'firstNumber', 'lastNumber', 'issuedCount', 'cancelledCount'],
  headline: ['issuedCount', 'cancelledCount'],
  layout: {
    section: ['type'],
    title: 'numberRange',
    value: 'issuedCount',
    details: ['cancelledCount'],
  },
  order: NUMBER_RUN_ORDER,
  buildQuery: (scope) => sql`
    SELECT *, iif(firstNumber = lastNumber, firstNumber,
      firstNumber || ' – ' || replace(lastNumber, series || '/', '')) AS numberRange
    FROM (${selectNumberRuns(scope)})`,
}

export const gstDataErrors: Report = {
  ...GST_REPORT_FILTERS,
  id: 'gst-data-errors',
  columns: ['number', 'date', 'party', 'filingProblem', defineUnsummedColumns(['taxablePaise'])],
  headline: ['problemCount'],
  layout: {
    section: ['filingProblem'],
    title: 'party',
    subtitle: ['number', 'date'],
    value: 'taxablePaise',
  },
  allClearKey: 'gstReports.nothingToFix',
  order: sql`filingProblem, ${NEWEST_FIRST}`,
  buildQuery: (scope, context) => buildProblemQuery(context.reportDatabase, scope),
}
