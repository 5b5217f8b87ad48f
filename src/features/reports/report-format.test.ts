import { expect, test } from 'vitest'

import { formatCell, getCellColor, getColumn } from './report-format'

test.each([
  ['lateDayCount', 1, '1 day'],
  ['lateDayCount', 39, '39 days'],
  ['changeBps', 3122, '+31.2%'],
  ['changeBps', -1804, '−18%'],
  ['marginBps', 956, '9.6%'],
  ['taxRateBps', 25, '0.25%'],
  ['balancePaise', -50_000, '₹500 to pay'],
] as const)('%s %d reads "%s"', (key, value, expected) => {
  expect(formatCell(getColumn(key), { [key]: value })).toBe(expected)
})

test.each([
  ['profitPaise', -100, 'destructive'],
  ['profitPaise', 100, undefined],
  ['late30Paise', 100, 'destructive'],
  ['stockMilli', -1000, 'warning'],
  ['balancePaise', -100, 'outflow'],
] as const)('%s %d has the colour %s', (key, value, expected) => {
  expect(getCellColor(getColumn(key), { [key]: value })).toBe(expected)
})
