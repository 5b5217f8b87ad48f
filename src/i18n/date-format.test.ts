import { expect, test } from 'vitest'

import { formatPeriod } from './date-format'

test.each([
  ['2027-01-08', '2027-01-08', '8 Jan 2027'],
  ['2027-01-01', '2027-01-30', '1 Jan 2027 – 30 Jan 2027'],
  ['2027-02-01', '2027-02-28', 'Feb 2027'],
  ['2026-10-01', '2026-12-31', 'Oct – Dec 2026'],
  ['2026-04-01', '2027-03-31', 'Apr 2026 – Mar 2027'],
])('the period from %s to %s is named "%s"', (from, to, expected) => {
  expect(formatPeriod({ from, to })).toBe(expected)
})
