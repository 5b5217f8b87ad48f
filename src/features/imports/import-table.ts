/** Finds the sheet, the header row and the columns of a picked file. */
import { maxBy, partition } from 'es-toolkit'

import { listTranslations } from '@/i18n/translate'
import type { ProgressCallback } from '@/lib/progress'
import { RuleError } from '@/lib/rule-error'
import type { PickedFile } from '@/platform/file-picker'

import { createColumnDetector, type ColumnMapping, type ImportColumns } from './columns'
import type { HeaderCounter } from './files/csv-reader'
import { openSpreadsheet } from './files/open-spreadsheet'
import { HEADER_SEARCH_ROW_COUNT, type SheetRow, type Spreadsheet } from './files/spreadsheet'

export const IMPORT_KINDS = ['items', 'parties'] as const
export type ImportKind = (typeof IMPORT_KINDS)[number]

export interface ImportTable extends Pick<Spreadsheet, 'format' | 'sheetNames'> {
  sheetName: string
  header: SheetRow
  /** The non-blank rows under `header`. */
  rows: SheetRow[]
  mapping: ColumnMapping
}

interface TableOptions {
  /** The default is the first sheet with a name column. */
  sheetName?: string
  storeName?: string
  reportProgress?: ProgressCallback
}

export async function readImportTable(
  file: PickedFile,
  { kind, columns }: { kind: ImportKind; columns: ImportColumns },
  options: TableOptions = {},
): Promise<ImportTable> {
  const detectColumns = createColumnDetector(columns, options.storeName)
  const countHeaders: HeaderCounter = (cells) => Object.keys(detectColumns(cells)).length
  const { format, sheetNames, readRows } = openSpreadsheet(file, countHeaders)

  let unrecognizedTable: ImportTable | undefined
  for (const sheetName of options.sheetName ? [options.sheetName] : sortSheets(sheetNames, kind)) {
    const sheetRows = await readRows(sheetName, options.reportProgress)
    const header = findHeader(sheetRows, countHeaders)
    if (!header) continue
    const rows = sheetRows.slice(sheetRows.indexOf(header) + 1)

    const mapping = detectColumns(header.cells)
    const table = { format, sheetNames, sheetName, header, rows, mapping }
    if (mapping.name !== undefined) return requireRows(table)
    unrecognizedTable ??= table
  }
  return requireRows(unrecognizedTable)
}

/** An empty sheet is kept when the user can choose another one. */
function requireRows(table: ImportTable | undefined): ImportTable {
  if (table && (table.rows.length > 0 || table.sheetNames.length > 1)) return table
  throw new RuleError('imports.fileErrors.empty')
}

/** Puts first the sheet that an export, in either language, names after `kind`. */
function sortSheets(sheetNames: readonly string[], kind: ImportKind): string[] {
  const exportedNames = listTranslations(`exports.sheets.${kind}`)
  return partition(sheetNames, (name) => exportedNames.includes(name)).flat()
}

/** The first row with the most known headers or, when there are none, with the most cells. */
function findHeader(rows: readonly SheetRow[], countHeaders: HeaderCounter): SheetRow | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT)
  const best = maxBy(candidates, ({ cells }) => countHeaders(cells))
  if (best && countHeaders(best.cells) > 0) return best
  return maxBy(candidates, ({ cells }) => cells.filter((cell) => cell !== '').length)
}
