import { countBy, maxBy } from 'es-toolkit'

import { translate, type TranslationKey, type TranslationValues } from '@/i18n/translate'
import { convertRows, type ProgressCallback } from '@/lib/progress'
import { RuleError } from '@/lib/rule-error'

import { listColumns, type ImportColumn, type ImportColumns, type RowValues } from './columns'
import type { Cell, SheetRow } from './files/spreadsheet'
import type { ImportTable } from './import-table'

const TOTAL_LABEL_PATTERN = /^((grand |sub ?)?totals?|कुल)\s*(:.*)?$/i
/** A note that starts with `**`, or a rule such as `-----`. */
const NOTE_PATTERN = /^\*\*|^[-=_*`~]+$/
const PLACEHOLDER_PATTERN = /^([-–—]+|n\.?\/?a\.?|null|none|nan)$/i
const FORMULA_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|##+)$/
/** `8.000` is either eight or eight thousand. */
const THOUSANDS_POINT_PATTERN = /^\D*[1-9]\d{0,2}(\.\d{3})+\D*$/
/** Excel keeps 15 significant digits; the rest of a longer code has become zeros. */
const SIGNIFICANT_DIGIT_COUNT = 15
const MAX_QUOTED_LENGTH = 60

export interface ParsedRow<Values> {
  rowNumber: number
  values: Values
}

export interface RowFault {
  rowNumber: number
  /** The text of the row's name cell. */
  name: string
  message: string
}

export interface ParsedRows<Values> {
  rows: ParsedRow<Values>[]
  faults: RowFault[]
}

interface MappedColumn {
  field: string
  column: ImportColumn
  index: number
  /** True for a column of amounts in which no cell shows that the point is the decimal mark. */
  hasAmbiguousPoint: boolean
}

interface MappedCell extends MappedColumn {
  cell: Cell
}

type CellResult = { value: unknown } | { messageKey: TranslationKey; values?: TranslationValues }

export async function parseRows<Values extends RowValues>(
  table: ImportTable,
  columns: ImportColumns<Values>,
  reportProgress?: ProgressCallback,
): Promise<ParsedRows<Values>> {
  const { mapping } = table
  const nameIndex = mapping.name
  if (nameIndex === undefined) throw new RuleError('imports.fileErrors.noNameColumn')
  const mappedColumns = listMappedColumns(table, columns)
  const hasShiftedCells = createShiftDetector(table)

  function parseRow(row: SheetRow): (ParsedRow<Values> | RowFault)[] {
    const { rowNumber } = row
    // An exported row holds only what the user saved, even a category named `None`.
    const isExported = Boolean(row.cells[mapping.id ?? -1])
    const cells = mappedColumns
      .map((mapped) => ({ ...mapped, cell: row.cells[mapped.index] ?? '' }))
      .filter(
        ({ field, cell }) =>
          cell !== '' && (isExported || field === 'name' || !isPlaceholder(cell)),
      )
    if (!isExported && isAnnotationRow(row, cells, table.header)) return []

    const { values, messages } = hasShiftedCells(row)
      ? { values: {}, messages: [translate('imports.faults.extraCells')] }
      : parseCells(cells)
    if (messages.length === 0) return [{ rowNumber, values: values as Values }]
    return [
      { rowNumber, name: quoteCell(row.cells[nameIndex!] ?? ''), message: messages.join('\n') },
    ]
  }

  const results = (await convertRows(table.rows, parseRow, reportProgress)).flat()
  return {
    rows: results.filter((result) => 'values' in result),
    faults: results.filter((result) => 'message' in result),
  }
}

export function quoteCell(cell: Cell): string {
  const text = cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell)
  return text.replace(/\s+/g, ' ').slice(0, MAX_QUOTED_LENGTH)
}

function listMappedColumns({ mapping, rows }: ImportTable, columns: ImportColumns): MappedColumn[] {
  return listColumns(columns).flatMap(([field, column]) => {
    const index = mapping[field]
    if (index === undefined) return []
    const hasAmbiguousPoint =
      column.format === 'money' && !rows.some(({ cells }) => hasDecimalPoint(String(cells[index])))
    return { field, column, index, hasAmbiguousPoint }
  })
}

function hasDecimalPoint(text: string): boolean {
  return /\d\.\d+\D*$/.test(text) && !THOUSANDS_POINT_PATTERN.test(text)
}

function isPlaceholder(cell: Cell): boolean {
  return typeof cell === 'string' && PLACEHOLDER_PATTERN.test(cell)
}

/** A stray list, a note, a repeated header or a total. */
function isAnnotationRow(row: SheetRow, cells: readonly MappedCell[], header: SheetRow): boolean {
  if (cells.every(({ cell }) => NOTE_PATTERN.test(String(cell)))) return true
  if (header.cells.every((cell, index) => cell === row.cells[index])) return true
  const label = String(row.cells.find((cell) => cell !== ''))
  const hasOnlyFigures = cells.every(
    ({ column, cell }) => cell === label || column.format !== 'text',
  )
  return TOTAL_LABEL_PATTERN.test(label) && hasOnlyFigures
}

/** In a CSV file, an unquoted delimiter, as in `1,200`, moves each later cell to the next column. */
function createShiftDetector({ format, header, rows }: ImportTable): (row: SheetRow) => boolean {
  if (format !== 'csv') return () => false
  const headerLength = header.cells.length
  const rowCountsByLength = countBy(rows, ({ cells }) => cells.length)
  const usualLength =
    maxBy(rows, ({ cells }) => rowCountsByLength[cells.length]!)?.cells.length ?? 0
  return ({ cells }) =>
    Boolean(cells[headerLength]) || cells.length === Math.max(headerLength, usualLength) + 1
}

function parseCells(cells: readonly MappedCell[]): { values: object; messages: string[] } {
  const values: Record<string, unknown> = {}
  const hasName = cells.some(({ field }) => field === 'name')
  const messages = hasName ? [] : [translate('imports.faults.noName')]
  for (const mappedCell of cells) {
    const { field, column, cell } = mappedCell
    const result = parseCell(mappedCell)
    if ('value' in result) {
      values[field] = result.value
    } else {
      const cause = translate(result.messageKey, result.values)
      const label = translate(column.labelKey)
      messages.push(`${label} “${quoteCell(cell)}”: ${cause}`)
    }
  }
  return { values, messages }
}

function parseCell({ cell, column, hasAmbiguousPoint }: MappedCell): CellResult {
  if (cell instanceof Date) return { messageKey: 'imports.faults.date' }
  const text = typeof cell === 'number' ? formatNumberCell(cell, column) : cell
  if (FORMULA_ERROR_PATTERN.test(text)) return { messageKey: 'imports.faults.formula' }
  if (hasAmbiguousPoint && THOUSANDS_POINT_PATTERN.test(text)) {
    return { messageKey: 'imports.faults.ambiguous' }
  }
  const result = column.schema.safeParse(text)
  if (result.success) return { value: result.data }
  const issue = result.error.issues[0]!
  const values = issue.code === 'custom' ? issue.params : undefined
  return { messageKey: issue.message as TranslationKey, values }
}

function formatNumberCell(value: number, { format }: ImportColumn): string {
  if (Math.abs(value) >= 10 ** SIGNIFICANT_DIGIT_COUNT) return value.toExponential()
  // A stored number is never ambiguous, and four decimals cannot be a thousands group.
  if (format === 'money') return value.toFixed(4)
  return String(Number(value.toFixed(6)))
}
