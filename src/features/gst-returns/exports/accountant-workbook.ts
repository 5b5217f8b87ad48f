import { findReport } from '@/features/reports/report-catalogue'
import type { ShareAction } from '@/features/reports/report-types'
import { buildReportSheet, SHEET_ROW_LIMIT } from '@/features/reports/sharing/report-sheet'
import { loadReportTable } from '@/features/reports/sharing/report-table'
import { requireRecord } from '@/features/sync/record-repository'
import { formatPeriod } from '@/i18n/date-format'
import { translate } from '@/i18n/translate'
import { createWorkbookFile, type WorkbookSheet } from '@/lib/workbook'

import { listExportWarnings } from './export-warnings'

const SHEET_REPORT_IDS = [
  'gstr3b-summary',
  'gstr1-summary',
  'gstr1-b2b',
  'gstr1-b2c-large',
  'gstr1-b2c-small',
  'gstr1-credit-notes',
  'untaxed-sales',
  'hsn-summary',
  'documents-issued',
  'input-tax-register',
  'sales-register',
  'sales-returns-register',
  'purchase-register',
  'purchase-returns-register',
  'expense-register',
  'payment-register',
  'gst-data-errors',
] as const

/** One workbook of a month's or quarter's returns and registers. */
export const ACCOUNTANT_WORKBOOK_ACTION: ShareAction = {
  labelKey: 'gstReports.share.accountant',
  detailKey: 'gstReports.share.accountantDetail',
  icon: 'share-social-outline',
  listWarnings: listExportWarnings,
  async createContent(context, { parameters }, reportProgress) {
    const sheets: WorkbookSheet[] = []
    for (const [index, id] of SHEET_REPORT_IDS.entries()) {
      const report = findReport(id)!
      const table = await loadReportTable(context, { report, parameters }, SHEET_ROW_LIMIT)
      const sheet = await buildReportSheet(table, (fraction) =>
        reportProgress((index + fraction) / SHEET_REPORT_IDS.length),
      )
      sheets.push({ ...sheet, name: translate(`gstReports.sheets.${id}`) })
    }
    const { name } = await requireRecord(context.database, 'business', context.businessId)
    return createWorkbookFile(`GST ${formatPeriod(parameters.range)} ${name}`, sheets)
  },
}
