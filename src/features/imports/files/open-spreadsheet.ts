import { RuleError } from '@/lib/rule-error'
import type { PickedFile } from '@/platform/file-picker'

import { readCsvRows, type HeaderCounter } from './csv-reader'
import { MAX_FILE_BYTES, type Spreadsheet } from './spreadsheet'
import { openXlsx } from './xlsx-reader'

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]
/** The container of both a legacy .xls and a password-protected .xlsx. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0]

export function openSpreadsheet(
  { fileName, bytes }: PickedFile,
  countHeaders: HeaderCounter,
): Spreadsheet {
  if (bytes.length > MAX_FILE_BYTES) throw new RuleError('imports.fileErrors.tooLarge')
  if (hasSignature(bytes, ZIP_SIGNATURE)) return openXlsx(bytes)
  if (/\.xls$/i.test(fileName)) throw new RuleError('imports.fileErrors.legacyExcel')
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new RuleError('imports.fileErrors.password')
  }
  if (/\.xlsx$/i.test(fileName)) throw new RuleError('imports.fileErrors.damaged')
  if (!/\.(csv|tsv|txt)$|^[^.]*$/i.test(fileName)) {
    throw new RuleError('imports.fileErrors.unsupported')
  }
  return {
    format: 'csv',
    sheetNames: [fileName],
    readRows: async () => readCsvRows(bytes, countHeaders),
  }
}

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte)
}
