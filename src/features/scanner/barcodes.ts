import { sanitizeText } from '@/lib/field-schemas'
import { normalizeDigits } from '@/lib/number-parsing'

/** UPC-A, EAN-13 and GTIN-14: one number, padded with leading zeros. */
const GTIN_LENGTHS = [12, 13, 14]

export function normalizeBarcode(text: string): string {
  return normalizeDigits(sanitizeText(text))
}

/** Every equivalent spelling of `code`, shortest first. Scanners differ on a UPC-A's leading 0. */
export function listBarcodeVariants(code: string): string[] {
  const barcode = normalizeBarcode(code)
  if (!/^\d+$/.test(barcode) || !GTIN_LENGTHS.includes(barcode.length)) return [barcode]
  const digits = barcode.replace(/^0+/, '')
  return GTIN_LENGTHS.filter((length) => length >= digits.length).map((length) =>
    digits.padStart(length, '0'),
  )
}
