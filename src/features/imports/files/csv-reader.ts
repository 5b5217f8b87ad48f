import { maxBy } from 'es-toolkit'
import Papa from 'papaparse'

import { RuleError } from '@/lib/rule-error'

import {
  createSheetRow,
  HEADER_SEARCH_ROW_COUNT,
  requireRowCountWithinLimit,
  type Cell,
  type SheetRow,
} from './spreadsheet'

const DELIMITERS = [',', ';', '\t', '|']

/** Returns how many of `cells` are known column headers. */
export type HeaderCounter = (cells: readonly Cell[]) => number

export function readCsvRows(bytes: Uint8Array, countHeaders: HeaderCounter): SheetRow[] {
  const text = decodeText(bytes).replace(/\r+\n?/g, '\n')
  const delimiter = chooseDelimiter(text, countHeaders)
  const rows: SheetRow[] = []
  let rowNumber = 0
  Papa.parse<string[]>(trimBeforeOpeningQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      rowNumber++
      // An unbalanced quote merges the rows after it, so no part of the file can be trusted.
      if (errors.length > 0) throw new RuleError('imports.fileErrors.quote', { rowNumber })
      const row = createSheetRow(rowNumber, data)
      if (row) rows.push(row)
      requireRowCountWithinLimit(rows.length)
    },
  })
  return rows
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new RuleError('imports.fileErrors.encoding')
  }
}

/** Papa Parse's own guess needs rows of equal length, which a title row breaks. */
function chooseDelimiter(text: string, countHeaders: HeaderCounter): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT })
    const splitRows = data.filter((cells) => cells.length > 1)
    const headerCount = Math.max(0, ...data.map(countHeaders))
    return { delimiter, headerCount, splitRowCount: splitRows.length }
  })
  const best = maxBy(candidates, ({ headerCount }) => headerCount)!
  if (best.headerCount > 0) return best.delimiter
  return maxBy(candidates, ({ splitRowCount }) => splitRowCount)!.delimiter
}

/** Papa Parse treats a quote after a space, as in `Rice, "1,200"`, as part of the text. */
function trimBeforeOpeningQuotes(text: string, delimiter: string): string {
  const quotedCellPattern = new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm')
  return text.trimEnd().replace(quotedCellPattern, '$1$2')
}
