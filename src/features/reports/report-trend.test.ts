import { expect, test } from 'vitest'

import { buildTrend } from './report-trend'

function buildFromValues(valuesByDate: Record<string, number>) {
  return buildTrend(Object.entries(valuesByDate).map(([date, value]) => ({ date, value })))
}

test('a day without sales gets an empty bar', () => {
  expect(buildFromValues({ '2027-01-05': 7, '2027-01-07': 9 })).toEqual({
    values: [7, 0, 9],
    labels: ['5 Jan', '6 Jan', '7 Jan'],
  })
})

test('many bars are labelled only at the ends', () => {
  expect(buildFromValues({ '2027-01-01': 1, '2027-01-31': 2 })?.labels).toEqual(['1 Jan', '31 Jan'])
})

test('the days of a quarter are summed by month', () => {
  expect(buildFromValues({ '2026-10-01': 1, '2026-10-31': 2, '2026-12-31': 4 })).toEqual({
    values: [3, 0, 4],
    labels: ['Oct', 'Nov', 'Dec'],
  })
})

test('the months of several years are summed by fiscal year', () => {
  expect(buildFromValues({ '2024-03': 1, '2024-04': 2, '2025-03': 4, '2026-04': 8 })).toEqual({
    values: [1, 6, 0, 8],
    labels: ['23-24', '24-25', '25-26', '26-27'],
  })
})

test('one date makes no trend', () => {
  expect(buildFromValues({ '2027-01': 1 })).toBeNull()
})
