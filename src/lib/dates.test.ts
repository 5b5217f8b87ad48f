import { expect, test } from 'vitest'

import { addDaysToDate, getBusinessDate, getFiscalYear } from './dates'

test.each([
  ['2027-03-31T23:59:00+05:30', '26-27'],
  ['2027-04-01T00:10:00+05:30', '27-28'],
])('a sale at %s belongs to fiscal year %s', (instant, expected) => {
  expect(getFiscalYear(getBusinessDate(Date.parse(instant)))).toBe(expected)
})

test('adding days crosses a leap day', () => {
  expect(addDaysToDate('2028-02-20', 15)).toBe('2028-03-06')
})
