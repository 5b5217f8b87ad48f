const MINUS_SIGN = '−'

function splitScaledInteger(value: number, decimals: number): [string, string] {
  const digits = String(Math.abs(Math.round(value))).padStart(decimals + 1, '0')
  const pointIndex = digits.length - decimals
  return [digits.slice(0, pointIndex), digits.slice(pointIndex)]
}

/** Indian grouping: the last three digits, then pairs. */
function groupDigits(digits: string): string {
  return digits.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,')
}

function joinTrimmed(whole: string, fraction: string): string {
  const trimmedFraction = fraction.replace(/0+$/, '')
  return trimmedFraction ? `${whole}.${trimmedFraction}` : whole
}

function getSign(value: number): string {
  return value < 0 ? MINUS_SIGN : ''
}

/** 14702800 → `1,47,028.00` */
export function formatAmount(paise: number): string {
  const [whole, fraction] = splitScaledInteger(paise, 2)
  return `${getSign(paise)}${groupDigits(whole)}.${fraction}`
}

/** 14702800 → `₹1,47,028.00` */
export function formatMoney(paise: number): string {
  return `${getSign(paise)}₹${formatAmount(Math.abs(paise))}`
}

/** Omits zero paise, and never rounds: `₹1,47,028`, `₹35.35`. */
export function formatMoneyShort(paise: number): string {
  return formatMoney(paise).replace(/\.00$/, '')
}

/** 212500 → `212.5` */
export function formatQuantity(quantityMilli: number): string {
  const [whole, fraction] = splitScaledInteger(quantityMilli, 3)
  return getSign(quantityMilli) + joinTrimmed(groupDigits(whole), fraction)
}

/** 1800 → `18%` */
export function formatPercent(bps: number): string {
  return `${getSign(bps)}${joinTrimmed(...splitScaledInteger(bps, 2))}%`
}

export function formatCount(count: number): string {
  return getSign(count) + groupDigits(String(Math.abs(count)))
}

/** The inverse of `parseDecimal`, for the initial text of a field. */
export function formatDecimalInput(value: number | null, decimals: number): string {
  if (value === null) return ''
  return (value < 0 ? '-' : '') + joinTrimmed(...splitScaledInteger(value, decimals))
}
