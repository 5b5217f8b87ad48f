import { sanitizeText } from '@/lib/field-schemas'
import type { ProgressCallback } from '@/lib/progress'
import { RuleError } from '@/lib/rule-error'

export const MAX_FILE_BYTES = 20 * 1024 * 1024
export const MAX_UNPACKED_BYTES = 200 * 1024 * 1024
export const MAX_DATA_ROW_COUNT = 100_000
/** The header is one of the first non-blank rows. */
export const HEADER_SEARCH_ROW_COUNT = 30

/** A blank cell is the empty string. */
export type Cell = string | number | Date

export interface SheetRow {
  /** As a spreadsheet program shows it, from 1. */
  rowNumber: number
  cells: Cell[]
}

export interface Spreadsheet {
  format: 'csv' | 'xlsx'
  sheetNames: string[]
  /** Returns the rows that are not blank. */
  readRows(sheetName: string, reportProgress?: ProgressCallback): Promise<SheetRow[]>
}

/** `rowCount` includes the header. */
export function requireRowCountWithinLimit(rowCount: number): void {
  if (rowCount > MAX_DATA_ROW_COUNT + 1) throw new RuleError('imports.fileErrors.tooManyRows')
}

/** Returns null for a blank row. */
export function createSheetRow(rowNumber: number, values: readonly unknown[]): SheetRow | null {
  const cells = values.map(convertValue)
  return cells.some((cell) => cell !== '') ? { rowNumber, cells } : null
}

function convertValue(value: unknown): Cell {
  if (typeof value === 'number' || value instanceof Date) return value
  // Text pasted from web pages carries zero-width and no-break spaces.
  const text = String(value ?? '').replace(/[\u200b\u200e\u200f\ufeff]/g, '')
  return sanitizeText(text.replace(/[\u00a0\u202f]/g, ' '))
}
