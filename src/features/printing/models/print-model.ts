/** The view model behind every A4 template and the thermal receipt. All text is ready to print. */
import { compact } from 'es-toolkit'

import type { TemplateId } from '@/db/schema'
import { translate, type TranslationKey } from '@/i18n/translate'

export interface PrintField {
  label: string
  value: string
}

export interface PrintTotal extends PrintField {
  emphasis?: 'total' | 'balance'
}

export interface ReceiptField extends PrintField {
  isBold?: boolean
}

export interface PrintParty {
  name: string
  details: string[]
}

export interface PrintColumn {
  label: string
  /** A `text` column takes the spare width and wraps. */
  kind: 'text' | 'code' | 'numeric'
  /** Left out of the preview on a phone's screen. */
  isPaperOnly?: boolean
}

export interface PrintTable {
  columns: PrintColumn[]
  rows: string[][]
  /** The same content for receipt paper, which fits only two columns. */
  receiptRows: ReceiptField[]
}

export interface PrintModel {
  templateId: TemplateId
  title: string
  /** Names the shared file. */
  fileTitle: string
  number: string | null
  date: string
  /** One for each copy that the GST rules prescribe, the original first. */
  copyLabels: string[]
  declaration: string | null
  isCancelled: boolean
  issuer: PrintParty
  logoUri: string | null
  signatureUri: string | null
  recipientHeading: string
  recipient: PrintParty
  fields: PrintField[]
  table: PrintTable | null
  footnotes: string[]
  totals: PrintTotal[]
  amountInWords: string | null
  taxSummary: PrintTable | null
  upi: { uri: string; caption: string } | null
  /** Bank details, notes and terms. A value can have several lines. */
  remarks: PrintField[]
}

export type ModelLoader = () => Promise<PrintModel>

export interface ColumnDefinition<Row> extends PrintColumn {
  formatCell(row: Row, index: number): string
}

/** False entries of `definitions` are left out. */
export function buildTable<Row>(
  rows: readonly Row[],
  definitions: readonly (ColumnDefinition<Row> | false)[],
  buildReceiptRows: (row: Row) => ReceiptField[],
): PrintTable {
  const columns = compact(definitions)
  return {
    columns: columns.map(({ label, kind, isPaperOnly }) => ({ label, kind, isPaperOnly })),
    rows: rows.map((row, index) => columns.map((column) => column.formatCell(row, index))),
    receiptRows: rows.flatMap(buildReceiptRows),
  }
}

/** Translates each label, and leaves out the entries without a value. */
export function buildFields(entries: [TranslationKey, string | null | false][]): PrintField[] {
  return entries.flatMap(([labelKey, value]) =>
    value ? [{ label: translate(labelKey), value }] : [],
  )
}
