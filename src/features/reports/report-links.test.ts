import { expect, test } from 'vitest'

import type { Period } from '@/lib/date-ranges'
import { buildTestRequest } from '@dev/testing/report-runner'
import { createTestContext } from '@dev/testing/test-context'

import { getRowLink, parseReportLink } from './report-links'
import type { ReportId, ReportRow } from './report-types'

async function getLink(id: ReportId, row: ReportRow, period: Period = 'month') {
  const request = await buildTestRequest(await createTestContext(), id, { period })
  return getRowLink(request, { period, stores: request.parameters.stores }, row)
}

test.each([
  [{ period: 'today' }, 'today'],
  [
    { from: '2027-01-01', to: '2027-01-08' },
    { from: '2027-01-01', to: '2027-01-08' },
  ],
  [{ period: 'someday' }, undefined],
  [{ from: '2027-02-30', to: '2027-03-01' }, undefined],
  [{ from: '2027-01-08', to: '2027-01-01' }, undefined],
])('the parameters %j give the period %j', (parameters, expected) => {
  expect(parseReportLink(parameters).period).toEqual(expected)
})

test('a row opens its record', async () => {
  expect(await getLink('day-book', { recordType: 'payment', recordId: 'p1' })).toBe('/payments/p1')
})

test('the walk-in row opens nothing', async () => {
  expect(await getLink('sales-by-customer', { recordType: 'party', recordId: null })).toBeNull()
})

test('a month opens only the days that its row covers', async () => {
  const link = await getLink(
    'sales-by-period',
    { date: '2026-11' },
    { from: '2026-11-15', to: '2026-12-15' },
  )

  expect(link).toContain('/reports/sales-register?from=2026-11-15&to=2026-11-30&')
})

test('the only month of a profit and loss opens nothing', async () => {
  expect(await getLink('profit-and-loss', { date: '2027-01' }, 'month')).toBeNull()
})

test('a store opens its own profit and loss for the same period', async () => {
  expect(await getLink('store-comparison', { storeId: 's2' })).toBe(
    '/reports/profit-and-loss?period=month&storeId=s2',
  )
})
