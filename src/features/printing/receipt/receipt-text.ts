import type { ReceiptRow } from './receipt-rows'

/** Characters that the app or a phone's keyboard produces, and a printer's own font lacks. */
const ASCII_REPLACEMENTS: [RegExp, string][] = [
  [/₹/g, 'Rs.'],
  [/[−–—]/g, '-'],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/\u00a0/g, ' '],
]

/** A control character in user text would reach the printer as an ESC/POS command. */
export function removeControlCharacters(text: string): string {
  return text.replace(/[\u0000-\u001f\u007f-\u009f]+/g, ' ')
}

export function replaceWithAscii(text: string): string {
  return ASCII_REPLACEMENTS.reduce(
    (result, [pattern, ascii]) => result.replace(pattern, ascii),
    text,
  )
}

export function mapRowText(row: ReceiptRow, transform: (text: string) => string): ReceiptRow {
  if (row.kind !== 'text') return row
  return { ...row, text: transform(row.text), value: transform(row.value) }
}

/** Printers differ in their code pages, so only ASCII is safe as text. */
export function hasNonAsciiText(row: ReceiptRow): boolean {
  return row.kind === 'text' && /[^ -~]/.test(row.text + row.value)
}
