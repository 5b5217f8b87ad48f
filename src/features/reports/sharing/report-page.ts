import type { PrintPage } from '@/features/printing/print-page'
import { html, type Html } from '@/lib/html'
import { formatAmount, formatMoney, formatQuantity } from '@/lib/number-format'
import { convertRows, type ProgressCallback } from '@/lib/progress'
import { lightColors } from '@/theme/tokens'

import { formatCell } from '../report-format'
import { listStatementRows, type StatementRow } from '../report-statement'
import type { Report, ReportColumn, ReportRow, ShareAction } from '../report-types'
import { buildTotalRow, loadReportTable, type ReportTable, type RowLimit } from './report-table'

/** The phone's web view lays out every page at once. */
const PAGE_ROW_LIMIT: RowLimit = { maxRowCount: 5000, messageKey: 'reports.share.tooLongForPdf' }
const MAX_PORTRAIT_COLUMN_COUNT = 7
const MAX_FULL_SIZE_COLUMN_COUNT = 11

const CSS = `
  header { border-bottom: 2px solid ${lightColors.primary}; padding-bottom: 0.6rem; }
  h1 { font-size: 1.6rem; color: ${lightColors.primary}; }
  .figures { display: flex; gap: 3rem; margin: 1rem 0; }
  .figures strong { display: block; font-size: 1.25rem; }
  .notice { margin-bottom: 1rem; color: ${lightColors.mutedForeground}; }
  .statement { max-width: 36rem; margin-bottom: 1.5rem; }
  table { font-size: 0.88rem; }
  table.dense { font-size: 0.72rem; }
  .dense th, .dense td { padding: 0.35rem 0.3rem; }
  th { background: ${lightColors.accent}; vertical-align: bottom; }
  td { border-bottom: 1px solid ${lightColors.divider}; padding-block: 0.3rem; }
  td.unbroken { white-space: nowrap; }
  .total td { font-weight: 600; background: ${lightColors.background}; }
`

/** Wrapping a document number or a date would make every row two lines tall. */
const MAX_UNBROKEN_LENGTH = 18

function formatPageCell(column: ReportColumn, row: ReportRow): string {
  const value = row[column.key]
  if (typeof value === 'number' && column.kind === 'money') return formatAmount(value)
  if (value === 0 && column.kind === 'balance') return formatAmount(0)
  if (typeof value === 'number' && column.kind === 'quantity') return formatQuantity(value)
  return formatCell(column, row)
}

function getCellClass({ kind }: ReportColumn, text: string): string {
  if (kind !== 'text' && kind !== 'date') return 'numeric'
  return text.length <= MAX_UNBROKEN_LENGTH ? 'unbroken' : ''
}

function renderCell(column: ReportColumn, text: string): Html {
  return html`<td class="${getCellClass(column, text)}">${text}</td>`
}

function renderStatementRow({ label, amountPaise, isSubtotal }: StatementRow): Html {
  return html`<tr class="${isSubtotal && 'total'}">
    <td>${label}</td>
    <td class="numeric">${formatMoney(amountPaise)}</td>
  </tr>`
}

function renderSummary({ statement }: Report, table: ReportTable): Html {
  const figures = table.headline.map(
    (column) =>
      html`<p>
        <span class="muted">${column.label}</span
        ><strong>${formatCell(column, table.totals)}</strong>
      </p>`,
  )
  const statementRows =
    statement && listStatementRows(statement, table.totals).map(renderStatementRow)
  return html`
    <header>
      <strong>${table.businessName}</strong>
      <h1>${table.title}</h1>
      <p class="muted">${table.filters}</p>
    </header>
    <div class="figures">${figures}</div>
    ${table.notice && html`<p class="notice">${table.notice}</p>`}
    ${
      statementRows &&
      html`<table class="statement">
        ${statementRows}
      </table>`
    }
  `
}

async function renderRows(table: ReportTable, reportProgress: ProgressCallback): Promise<Html> {
  const { columns } = table
  const headers = columns.map(
    (column) => html`<th class="${getCellClass(column, column.label)}">${column.label}</th>`,
  )
  const renderRow = (row: ReportRow): Html =>
    html`<tr>
      ${columns.map((column) => renderCell(column, formatPageCell(column, row)))}
    </tr>`
  const totalCells = buildTotalRow(table, formatPageCell)?.map((text, index) =>
    renderCell(columns[index]!, text ?? ''),
  )
  return html`
    <table class="${columns.length > MAX_FULL_SIZE_COLUMN_COUNT && 'dense'}">
      <thead>
        <tr>
          ${headers}
        </tr>
      </thead>
      <tbody>
        ${await convertRows(table.rows, renderRow, reportProgress)}
      </tbody>
      ${
        totalCells &&
        html`<tfoot>
          <tr class="total">
            ${totalCells}
          </tr>
        </tfoot>`
      }
    </table>
  `
}

export const PDF_SHARE_ACTION: ShareAction = {
  labelKey: 'reports.share.pdf',
  detailKey: 'reports.share.pdfDetail',
  icon: 'document-text-outline',
  async createContent(context, request, reportProgress): Promise<PrintPage> {
    const table = await loadReportTable(context, request, PAGE_ROW_LIMIT)
    return {
      title: `${table.title} ${table.period}`,
      body: html`${renderSummary(request.report, table)} ${await renderRows(table, reportProgress)}`,
      css: CSS,
      isLandscape: table.columns.length > MAX_PORTRAIT_COLUMN_COUNT,
    }
  },
}
