import { translate } from '@/i18n/translate'
import { BPS_PER_WHOLE, MILLI_PER_UNIT, PAISE_PER_RUPEE } from '@/lib/money'
import { convertRows, type ProgressCallback } from '@/lib/progress'
import {
  createWorkbookFile,
  type WorkbookCell,
  type WorkbookColumn,
  type WorkbookSheet,
} from '@/lib/workbook'

import { isMonth } from '../report-dates'
import { formatCell } from '../report-format'
import type { ReportColumn, ReportRow, ShareAction } from '../report-types'
import { buildTotalRow, loadReportTable, type ReportTable, type RowLimit } from './report-table'

/** The whole workbook is built in the phone's memory. */
export const SHEET_ROW_LIMIT: RowLimit = {
  maxRowCount: 50_000,
  messageKey: 'reports.share.tooLongForExcel',
}

const CELL_FORMATS: Record<
  ReportColumn['kind'],
  { format: WorkbookColumn['format']; divisor?: number }
> = {
  text: { format: 'text' },
  date: { format: 'date' },
  money: { format: 'money', divisor: PAISE_PER_RUPEE },
  balance: { format: 'money', divisor: PAISE_PER_RUPEE },
  quantity: { format: 'number', divisor: MILLI_PER_UNIT },
  count: { format: 'number', divisor: 1 },
  days: { format: 'number', divisor: 1 },
  percent: { format: 'number', divisor: BPS_PER_WHOLE / 100 },
}

/** A numeric cell has no unit, so its header names it. */
function formatHeader({ label, kind }: ReportColumn): string {
  if (kind === 'days') return translate('reports.inDays', { label })
  return kind === 'percent' ? `${label} %` : label
}

function convertCell(column: ReportColumn, row: ReportRow): WorkbookCell {
  const value = row[column.key] ?? null
  const { divisor } = CELL_FORMATS[column.kind]
  if (divisor) return value === null ? null : Number(value) / divisor
  const isDay = column.kind === 'date' && value !== null && !isMonth(String(value))
  return isDay ? value : formatCell(column, row) || null
}

export async function buildReportSheet(
  table: ReportTable,
  reportProgress?: ProgressCallback,
): Promise<WorkbookSheet> {
  const { title, businessName, filters, notice, columns } = table
  const convertRow = (row: ReportRow): WorkbookCell[] =>
    columns.map((column) => convertCell(column, row))
  return {
    name: title,
    titleLines: [`${title} · ${businessName}`, filters, notice ?? ''],
    columns: columns.map((column) => ({
      header: formatHeader(column),
      format: CELL_FORMATS[column.kind].format,
    })),
    rows: await convertRows(table.rows, convertRow, reportProgress),
    totalRow: buildTotalRow(table, convertCell),
  }
}

export const EXCEL_SHARE_ACTION: ShareAction = {
  labelKey: 'reports.share.excel',
  detailKey: 'reports.share.excelDetail',
  icon: 'grid-outline',
  async createContent(context, request, reportProgress) {
    const table = await loadReportTable(context, request, SHEET_ROW_LIMIT)
    const sheet = await buildReportSheet(table, reportProgress)
    return createWorkbookFile(`${table.title} ${table.period}`, [sheet])
  },
}
