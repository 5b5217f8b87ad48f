import { translate, type TranslationKey } from '@/i18n/translate'
import { formatPercent } from '@/lib/number-format'
import type { ColorName } from '@/theme/tokens'

import type { ColumnFormat } from './report-types'

/** 956 → `9.6%` */
export function formatRatio(bps: number): string {
  return formatPercent(Math.round(bps / 10) * 10)
}

/** `paise` is positive when it comes in, or is owed to the business. */
export function getFlowColor(paise: number): ColorName | undefined {
  if (paise > 0) return 'inflow'
  return paise < 0 ? 'outflow' : undefined
}

export function getLossColor(value: number): ColorName | undefined {
  return value < 0 ? 'destructive' : undefined
}

export const TEXT: ColumnFormat = { kind: 'text' }
export const DATE: ColumnFormat = { kind: 'date' }
export const MONEY: ColumnFormat = { kind: 'money' }
export const AMOUNT: ColumnFormat = { ...MONEY, isSummed: true }
export const SPENDING: ColumnFormat = { ...AMOUNT, barColor: 'outflow' }
export const PROFIT: ColumnFormat = { ...AMOUNT, getColor: getLossColor }
export const OVERDUE: ColumnFormat = {
  ...AMOUNT,
  barColor: 'destructive',
  getColor: (paise) => (paise > 0 ? 'destructive' : undefined),
}
export const BALANCE: ColumnFormat = { kind: 'balance', getColor: getFlowColor }
export const QUANTITY: ColumnFormat = { kind: 'quantity' }
export const STOCK: ColumnFormat = {
  ...QUANTITY,
  showsZero: true,
  getColor: (milli) => (milli < 0 ? 'warning' : undefined),
}
export const COUNT: ColumnFormat = { kind: 'count', isSummed: true }
export const DAYS: ColumnFormat = { kind: 'days', showsZero: true }
export const PERCENT: ColumnFormat = { kind: 'percent', showsZero: true }
export const RATIO: ColumnFormat = { ...PERCENT, formatNumber: formatRatio }

export function defineCodeColumn(getKey: (code: string) => string): ColumnFormat {
  return { ...TEXT, formatCode: (code) => translate(getKey(code) as TranslationKey) }
}

export function defineFlagColumn(trueKey: TranslationKey, falseKey: TranslationKey): ColumnFormat {
  return defineCodeColumn((flag) => (flag === '1' ? trueKey : falseKey))
}
