import { beforeAll, expect, test } from 'vitest'

import { createReportLedger, type ReportLedger } from '@dev/testing/report-ledger'
import { listReportCells } from '@dev/testing/report-runner'

let ledger: ReportLedger
beforeAll(async () => void (ledger = await createReportLedger()))

test('stock-valuation values stock at its moving average', async () => {
  expect(await listReportCells(ledger.main, 'stock-valuation')).toEqual([
    ['Kettle', 'piece', 10, 650, 6500, 10_000],
    ['Rice', 'bag', 14, 410, 5740, 7000],
    ['Lamp', 'piece', 5, 200, 1000, 1500],
    ['Soap', 'piece', -2, null, 0, -100],
  ])
})

test('stock-valuation on a past date ignores later movements', async () => {
  expect(await listReportCells(ledger.main, 'stock-valuation', { period: 'lastMonth' })).toEqual([
    ['Kettle', 'piece', 15, 650, 9750, 15_000],
    ['Rice', 'bag', 18, 400, 7200, 9000],
    ['Lamp', 'piece', 5, 200, 1000, 1500],
    ['Soap', 'piece', 0, null, 0, 0],
  ])
})

test('stock-by-store has a column for each store', async () => {
  expect(await listReportCells(ledger.main, 'stock-by-store')).toEqual([
    ['Kettle', 'piece', 7, 3, 10],
    ['Lamp', 'piece', 5, 0, 5],
    ['Rice', 'bag', 14, 0, 14],
    ['Soap', 'piece', 0, -2, -2],
  ])
})

test('stock-movement-summary adds up to the closing quantity', async () => {
  expect(await listReportCells(ledger.main, 'stock-movement-summary')).toEqual([
    ['Kettle', 'piece', 0, 10, 10, -6, -3, 0, 0, 0, -1, 10],
    ['Lamp', 'piece', 0, 5, 0, 0, 0, 0, 0, 0, 0, 5],
    ['Rice', 'bag', 0, 0, 26, -12, 0, 2, -2, 0, 0, 14],
    ['Soap', 'piece', 0, 0, 0, -2, 0, 0, 0, 0, 0, -2],
  ])
})

test('stock-movement-summary adds up to the closing value of one store', async () => {
  expect(
    await listReportCells(ledger.main, 'stock-movement-summary', {
      option: 'value',
      storeIds: [ledger.main.storeId],
      period: { from: '2026-12-01', to: '2027-01-31' },
    }),
  ).toEqual([
    ['Kettle', 11_700, 0, 0, -1950, -1950, 0, 0, -2600, -650, 0, 4550],
    ['Lamp', 1000, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1000],
    ['Rice', 8000, 0, 2640, -4920, 0, 820, -800, 0, 0, 0, 5740],
  ])
})

test('low-stock projects the last 30 days of sales', async () => {
  expect(await listReportCells(ledger.main, 'low-stock')).toEqual([
    ['Rice', 'bag', 14, 15, 0.4, 35, 4, 'Bharat'],
  ])
})

test('negative-stock names the entry that took the stock below zero', async () => {
  expect(await listReportCells(ledger.main, 'negative-stock')).toEqual([
    ['Soap', 'Branch', 'piece', -2, '2027-01-08', 'Invoice', 'IN2/26-27/0001'],
  ])
})

test('unsold-stock lists an item that has never sold', async () => {
  expect(await listReportCells(ledger.main, 'unsold-stock', { option: 'days90' })).toEqual([
    ['Lamp', 'piece', 5, 1000, 'Never', null],
  ])
})

test('stock-ageing assumes that the oldest goods sold first', async () => {
  expect(await listReportCells(ledger.main, 'stock-ageing')).toEqual([
    ['Lamp', 'piece', 0, 0, 0, 5, 5],
    ['Kettle', 'piece', 0, 10, 0, 0, 10],
    ['Rice', 'bag', 6, 8, 0, 0, 14],
  ])
})

test('stock-adjustments values damage at cost', async () => {
  expect(await listReportCells(ledger.main, 'stock-adjustments', { period: 'month' })).toEqual([
    ['2027-01-07', 'Main', 'Kettle', 'piece', -1, -650, 'Damage', 'Dented'],
  ])
})

test('stock-transfers lists a transfer for its destination', async () => {
  expect(
    await listReportCells(ledger.main, 'stock-transfers', { storeIds: [ledger.branch.storeId] }),
  ).toEqual([
    [
      '2026-12-07',
      expect.stringMatching(/^TR-\w{6}$/),
      'Main',
      'Branch',
      'Kettle',
      'piece',
      4,
      2600,
    ],
  ])
})
