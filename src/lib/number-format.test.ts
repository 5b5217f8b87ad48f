import { expect, test } from 'vitest'

import { formatMoney, formatMoneyShort, formatPercent, formatQuantity } from './number-format'

test.each([
  [5, '₹0.05'],
  [100_000, '₹1,000.00'],
  [14_702_800, '₹1,47,028.00'],
  [99_999_999_900, '₹99,99,99,999.00'],
  [-4600, '−₹46.00'],
])('%i paise is formatted as %s', (paise, expected) => {
  expect(formatMoney(paise)).toBe(expected)
})

test('the short format omits only zero paise', () => {
  expect([110_000, 3530].map(formatMoneyShort)).toEqual(['₹1,100', '₹35.30'])
})

test('a quantity has no trailing zeros', () => {
  expect([212_500, 10_000, -500].map(formatQuantity)).toEqual(['212.5', '10', '−0.5'])
})

test('a percentage has no trailing zeros', () => {
  expect([1800, 25].map(formatPercent)).toEqual(['18%', '0.25%'])
})
