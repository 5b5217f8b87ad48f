export const MONEY_DECIMALS = 2
export const QUANTITY_DECIMALS = 3
export const PERCENT_DECIMALS = 2

const DEVANAGARI_ZERO = 0x0966
// A comma is accepted only as Indian or Western grouping: `12,50` is ambiguous.
const DECIMAL_PATTERN = /^([+-]?)(\d*|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/

export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
}

/**
 * Parses typed text such as `₹ 1,200.50` into an integer scaled by 10^`decimals`.
 * Returns null when `text` is not a number or has more than `decimals` significant decimals.
 */
export function parseDecimal(text: string, decimals: number): number | null {
  const normalized = normalizeDigits(text)
    .replace('−', '-')
    .trim()
    .replace(/^([+-]?)\s*(?:₹|rs\.?|inr)\s*/i, '$1')
    .replace(/(?:\s*(?:₹|rs\.?|inr|%|\/-)){1,2}$/i, '')
  const [, sign, whole = '', fraction = ''] = DECIMAL_PATTERN.exec(normalized) ?? []
  if (whole === '' && fraction === '') return null

  const significantFraction = fraction.replace(/0+$/, '')
  if (significantFraction.length > decimals) return null
  const magnitude = Number(whole.replace(/,/g, '') + significantFraction.padEnd(decimals, '0'))
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude
}
