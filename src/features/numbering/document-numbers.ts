import type { DocumentType, NumberSeries } from '@/db/schema'
import { DOCUMENT_RULES } from '@/features/documents/document-rules'

/** CGST Rule 46(b). */
export const MAX_NUMBER_LENGTH = 16
export const BLOCK_SIZE = 20
const MIN_SEQUENCE_DIGITS = 4

export function formatDocumentNumber(prefix: string, fiscalYear: string, sequence: number): string {
  return `${prefix}/${fiscalYear}/${String(sequence).padStart(MIN_SEQUENCE_DIGITS, '0')}`
}

export function getOverflowPrefix(documentType: DocumentType, deviceCode: string): string {
  return `X${DOCUMENT_RULES[documentType].overflowLetter}${deviceCode}`
}

export function getStartNumber(series: NumberSeries, fiscalYear: string): number {
  return series.startFiscalYear === fiscalYear ? series.startNumber : 1
}
