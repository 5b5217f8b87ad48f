import { writeXlsx } from 'hucre/xlsx'

import type { SharedFile } from '@/platform/file-sharing'

import { buildFileName } from './file-names'

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'
const MAX_SHEET_NAME_LENGTH = 31
const MIN_COLUMN_WIDTH = 14
const MAX_COLUMN_WIDTH = 45
const HEADER_STYLE = { font: { bold: true } }

/** `@` keeps a cell as text even after it is edited, so `=1+1` or `0401` is never evaluated. */
const NUMBER_FORMATS = { text: '@', number: 'General', money: '#,##0.00', date: 'dd-mmm-yyyy' }

/** Money is in rupees, and a date is a `BusinessDate`. A string is never written as a formula. */
export type WorkbookCell = string | number | null

export interface WorkbookColumn {
  header: string
  format: keyof typeof NUMBER_FORMATS
}

export interface WorkbookSheet {
  name: string
  /** One row each, above the column headers. */
  titleLines?: readonly string[]
  columns: readonly WorkbookColumn[]
  rows: readonly (readonly WorkbookCell[])[]
  totalRow?: readonly WorkbookCell[]
}

type XlsxSheet = Parameters<typeof writeXlsx>[0]['sheets'][number]

/** Returns an .xlsx file named after `title`, ready for `fileSharing.shareFile`. */
export async function createWorkbookFile(
  title: string,
  sheets: readonly WorkbookSheet[],
): Promise<SharedFile> {
  return {
    fileName: buildFileName(title, 'xlsx'),
    mimeType: XLSX_MIME_TYPE,
    bytes: await writeXlsx({ sheets: sheets.map(buildSheet) }),
  }
}

function buildSheet({ name, titleLines = [], columns, rows, totalRow }: WorkbookSheet): XlsxSheet {
  const headerIndex = titleLines.length
  const bodyRows = (totalRow ? [...rows, totalRow] : rows).map((row) =>
    columns.map((column, index) => convertCell(row[index] ?? null, column)),
  )
  const cells: XlsxSheet['cells'] = new Map()
  for (const [index, { format }] of columns.entries()) {
    cells.set(`${headerIndex},${index}`, { style: HEADER_STYLE })
    if (totalRow) {
      const style = { ...HEADER_STYLE, numFmt: NUMBER_FORMATS[format] }
      cells.set(`${headerIndex + bodyRows.length},${index}`, { style })
    }
  }
  return {
    // Excel refuses to open a workbook whose sheet name has one of these characters.
    name: name.replace(/[[\]:*?/\\']/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH),
    columns: columns.map(({ header, format }, index) => ({
      numFmt: NUMBER_FORMATS[format],
      width: calculateColumnWidth([header, ...rows.map((row) => row[index] ?? null)]),
    })),
    rows: [...titleLines.map((line) => [line]), columns.map(({ header }) => header), ...bodyRows],
    cells,
    freezePane: { rows: headerIndex + 1 },
  }
}

/** A date column can also hold a label, such as "Total". */
function convertCell(cell: WorkbookCell, { format }: WorkbookColumn): WorkbookCell | Date {
  const isDate = format === 'date' && /^\d{4}-\d\d-\d\d$/.test(String(cell))
  return isDate ? new Date(`${cell}T00:00:00Z`) : cell
}

function calculateColumnWidth(cells: readonly WorkbookCell[]): number {
  const width = cells.reduce<number>(
    (widest, cell) => Math.max(widest, String(cell).length + 4),
    MIN_COLUMN_WIDTH,
  )
  return Math.min(width, MAX_COLUMN_WIDTH)
}
