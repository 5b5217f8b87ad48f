import type { z } from 'zod'

import { listTranslations, translate, type TranslationKey } from '@/i18n/translate'
import type { WorkbookColumn } from '@/lib/workbook'

import type { Cell } from './files/spreadsheet'

export interface ImportColumn<Value = unknown> {
  labelKey: TranslationKey
  /** Headers that other programs use, tried in order after the label in each language. */
  aliases: readonly string[]
  /** Headers that are tried before the label. */
  preferredAliases?: readonly string[]
  format: WorkbookColumn['format']
  /** Never receives blank text. */
  schema: z.ZodType<Value, string>
}

/** One row of a file. A field is absent when its column is missing or its cell is blank. */
export interface RowValues {
  name: string
}

export type ImportColumns<Values = RowValues> = {
  [Field in keyof Values]-?: ImportColumn<NonNullable<Values[Field]>>
}

/** The index of each field's cell in a row. */
export type ColumnMapping = Partial<Record<string, number>>

/** `Sq. Ft` → `sqft`; `Jammu & Kashmir` → `jammuandkashmir` */
export function normalizeLabel(text: string): string {
  return text
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[^a-z0-9\u0900-\u097f]/g, '')
}

/** `Item Name* (mandatory field)` → `itemname` */
function normalizeHeader(header: string): string {
  return normalizeLabel(header.normalize('NFKC').replace(/\(.*\)/s, ''))
}

export function listColumns(columns: ImportColumns): [field: string, column: ImportColumn][] {
  return Object.entries(columns)
}

export function createWorkbookColumn({
  labelKey,
  format,
}: Pick<ImportColumn, 'labelKey' | 'format'>): WorkbookColumn {
  return { header: translate(labelKey), format }
}

/**
 * Returns a function from a row's cells to the fields that they name. Of headers that differ only
 * in brackets, such as an export's `Opening stock (Main)`, the one with `storeName` wins.
 */
export function createColumnDetector(
  columns: ImportColumns,
  storeName?: string,
): (cells: readonly Cell[]) => ColumnMapping {
  const candidates = listColumns(columns).flatMap(
    ([field, { labelKey, aliases, preferredAliases = [] }]) =>
      [...preferredAliases, ...listTranslations(labelKey), ...aliases].map((alias) => ({
        field,
        key: normalizeHeader(alias),
      })),
  )
  return (cells) => {
    let unmapped = cells
      .map(String)
      .map((text, index) => ({ text, index, key: normalizeHeader(text) }))
    const mapping: ColumnMapping = {}
    for (const { field, key } of candidates) {
      const matches = unmapped.filter((header) => header.key === key)
      const match = matches.find(({ text }) => text.endsWith(`(${storeName})`)) ?? matches[0]
      if (!match || field in mapping) continue
      mapping[field] = match.index
      unmapped = unmapped.filter((header) => header !== match)
    }
    return mapping
  }
}
