import { beforeAll, expect, test } from 'vitest'

import { createReportLedger, type ReportLedger } from '@dev/testing/report-ledger'
import { listReportCells } from '@dev/testing/report-runner'

let ledger: ReportLedger
beforeAll(async () => void (ledger = await createReportLedger()))

test('purchase-register lists each bill with its charges and due', async () => {
  expect(await listReportCells(ledger.main, 'purchase-register')).toEqual([
    ['2027-01-04', 'PB/26-27/0002', null, 'Main', 'Bharat', 2640, 0, 132, 0, 2772, 0, 2772],
    [
      '2026-11-02',
      'PB/26-27/0001',
      'A-17',
      'Main',
      'Agarwal',
      15_100,
      100,
      1678,
      0,
      16_778,
      10_840,
      5938,
    ],
  ])
})

test('purchases-by-supplier nets returns', async () => {
  expect(await listReportCells(ledger.main, 'purchases-by-supplier')).toEqual([
    ['Agarwal', 1, 16_778, 840, 15_938, 85.18],
    ['Bharat', 1, 2772, 0, 2772, 14.82],
  ])
})

test('purchases-by-item averages the rate over what was bought', async () => {
  expect(await listReportCells(ledger.main, 'purchases-by-item')).toEqual([
    ['Rice', 'bag', 26, 10_640, 2, 800, 409.23],
    ['Kettle', 'piece', 10, 7000, 0, 0, 700],
  ])
})

test('purchase-returns-register names the supplier’s own bill', async () => {
  expect(await listReportCells(ledger.main, 'purchase-returns-register')).toEqual([
    ['2026-12-01', 'PR/26-27/0001', 'Purchase return', 'Agarwal', 'A-17', 800, 40, 840],
  ])
})

test('pending-purchase-orders subtracts what was received', async () => {
  expect(await listReportCells(ledger.main, 'pending-purchase-orders')).toEqual([
    ['2027-01-04', 'PO/26-27/0001', 'Bharat', 'Rice', 'bag', 10, 6, 4, 1760, 4],
  ])
})

test('supplier-price-comparison puts the cheapest supplier of an item first', async () => {
  expect(await listReportCells(ledger.main, 'supplier-price-comparison')).toEqual([
    ['Kettle', 'Agarwal', 'piece', 10, 7000, 700, 700, 700, '2026-11-02'],
    ['Rice', 'Agarwal', 'bag', 20, 8000, 400, 400, 400, '2026-11-02'],
    ['Rice', 'Bharat', 'bag', 6, 2640, 440, 440, 440, '2027-01-04'],
  ])
})
