import { translate, type TranslationKey } from '@/i18n/translate'

import type { ColumnFormat } from './report-types'

export const TEXT: ColumnFormat = { kind: 'text' }
export const DATE: ColumnFormat = { kind: 'date' }
export const MONEY: ColumnFormat = { kind: 'money' }
export const AMOUNT: ColumnFormat = { ...MONEY, isSummed: true }
export const PROFIT: ColumnFormat = { ...AMOUNT, warnsWhenNegative: true }
export const QUANTITY: ColumnFormat = { kind: 'quantity' }
export const STOCK: ColumnFormat = { ...QUANTITY, warnsWhenNegative: true, showsZero: true }
export const COUNT: ColumnFormat = { kind: 'count', isSummed: true }
export const DAYS: ColumnFormat = { kind: 'count', showsZero: true }
export const PERCENT: ColumnFormat = { kind: 'percent', showsZero: true }

export function defineCodeColumn(getKey: (code: string) => string): ColumnFormat {
  return { ...TEXT, formatCode: (code) => translate(getKey(code) as TranslationKey) }
}

export function defineFlagColumn(trueKey: TranslationKey, falseKey: TranslationKey): ColumnFormat {
  return defineCodeColumn((flag) => (flag === '1' ? trueKey : falseKey))
}
