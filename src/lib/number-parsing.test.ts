import { expect, test } from 'vitest'

import { parseDecimal } from './number-parsing'

test.each([
  ['1,200.50', 120_050],
  ['1,47,028', 14_702_800],
  ['₹ 80', 8000],
  ['Rs. 80/-', 8000],
  ['INR 250.00', 25_000],
  ['.5', 50],
  ['5.', 500],
  ['१२०.५', 12_050],
  ['-0.05', -5],
  ['1.500', 150],
])('%s parses as %i paise', (text, expected) => {
  expect(parseDecimal(text, 2)).toBe(expected)
})

test.each(['', '.', 'abc', '12,50', '1.2.3', '1e3', '1 2', '1.005', '10 Rs 50', '9%9%'])(
  '"%s" is not an amount',
  (text) => {
    expect(parseDecimal(text, 2)).toBeNull()
  },
)
