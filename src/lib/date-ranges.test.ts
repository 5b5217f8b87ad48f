import { expect, test } from 'vitest'

import { resolvePeriod } from './date-ranges'

test.each([
  ['week', '2027-01-04', '2027-01-10'],
  ['month', '2027-01-01', '2027-01-31'],
  ['last30Days', '2026-12-10', '2027-01-08'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['quarter', '2027-01-01', '2027-03-31'],
  ['fiscalYear', '2026-04-01', '2027-03-31'],
  ['lastFiscalYear', '2025-04-01', '2026-03-31'],
] as const)('on 2027-01-08, %s runs from %s to %s', (period, from, to) => {
  expect(resolvePeriod(period, '2027-01-08')).toEqual({ from, to })
})
