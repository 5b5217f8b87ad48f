import { beforeAll, expect, test } from 'vitest'

import { createReportLedger, type ReportLedger } from '@dev/testing/report-ledger'
import { listReportCells } from '@dev/testing/report-runner'

let ledger: ReportLedger
beforeAll(async () => void (ledger = await createReportLedger()))

test('party-statement runs on from the balance brought forward', async () => {
  expect(
    await listReportCells(ledger.main, 'party-statement', {
      party: ledger.sharma,
      period: 'month',
    }),
  ).toEqual([
    ['2027-01-01', 'Brought forward', null, null, null, 2860],
    ['2027-01-05', 'Invoice', 'INV/26-27/0003', 8655, 0, 11_515],
    ['2027-01-06', 'Sales return', 'SR/26-27/0001', 0, 945, 10_570],
    ['2027-01-06', 'Received by UPI', null, 0, 2000, 8570],
  ])
})

test('party-balances goes from the opening balance to the closing one', async () => {
  expect(await listReportCells(ledger.main, 'party-balances', { period: 'month' })).toEqual([
    ['Sharma', '90000 00001', 2860, 8655, 2945, 8570, 0],
    ['Agarwal', null, -6938, 0, 0, 0, 6938],
    ['Bharat', null, 0, 0, 2772, 0, 2772],
    ['Mehta', null, 1360, 0, 300, 1060, 0],
  ])
})

test('receivables-ageing buckets each bill by its days past the due date', async () => {
  expect(await listReportCells(ledger.main, 'receivables-ageing')).toEqual([
    ['Sharma', 500, 5710, 2360, 0, 0, 0, 8570],
    ['Mehta', 0, 0, 0, 0, 1360, 0, 1360],
  ])
})

test('receivables-ageing on a past date ignores later payments', async () => {
  expect(
    await listReportCells(ledger.main, 'receivables-ageing', {
      period: { from: '2026-11-12', to: '2026-11-12' },
    }),
  ).toEqual([
    ['Mehta', 0, 0, 2360, 0, 0, 0, 2360],
    ['Sharma', 500, 0, 0, 0, 0, 0, 500],
  ])
})

test('overdue-invoices gives the last reminder', async () => {
  expect(await listReportCells(ledger.main, 'overdue-invoices')).toEqual([
    ['Mehta', null, 'INV/26-27/0001', '2026-11-03', 66, 1360, '2027-01-07'],
    ['Sharma', '90000 00001', 'INV/26-27/0002', '2027-01-05', 3, 2360, 'Never'],
  ])
})

test('supplier-bills-due accumulates in due-date order after the old balance', async () => {
  expect(await listReportCells(ledger.main, 'supplier-bills-due')).toEqual([
    [null, 'Agarwal', 'Old balance', null, 1000, 1000],
    ['2026-12-02', 'Agarwal', 'Purchase bill', 'PB/26-27/0001', 5938, 6938],
    ['2027-01-09', 'Bharat', 'Purchase bill', 'PB/26-27/0002', 2772, 9710],
  ])
})

test('unallocated-credits lists an advance', async () => {
  expect(await listReportCells(ledger.main, 'unallocated-credits')).toEqual([
    ['Mehta', '2027-01-06', 'Payment', null, 300, 0, 300, 0],
  ])
})

test('sales-by-customer has one row for walk-ins', async () => {
  expect(await listReportCells(ledger.main, 'sales-by-customer')).toEqual([
    ['Sharma', 2, 9030, 7350, 0, 1680, 74.44],
    ['Mehta', 1, 2000, 1300, 0, 700, 16.49],
    ['Walk-in customer', 1, 1100, 650, 100, 350, 9.07],
  ])
})

test('party-group-summary puts walk-ins with the parties that have no group', async () => {
  expect(await listReportCells(ledger.main, 'party-group-summary')).toEqual([
    ['Wholesale', 1, 9030, 2000, 8570],
    ['Walk-ins and no group', 3, 3100, 2580, -8650],
  ])
})

test('inactive-customers lists a customer with no bill for 60 days', async () => {
  expect(await listReportCells(ledger.main, 'inactive-customers', { option: 'days60' })).toEqual([
    ['Mehta', null, '2026-11-03', 66, null, 2000],
  ])
})

test('inactive-customers averages the gap between visits', async () => {
  const inMarch = { ...ledger.main, getTime: () => Date.parse('2027-03-01T12:00:00+05:30') }

  expect(await listReportCells(inMarch, 'inactive-customers')).toEqual([
    ['Sharma', '90000 00001', '2027-01-05', 55, 15, 9030],
    ['Mehta', null, '2026-11-03', 118, null, 2000],
  ])
})

test('customer-payment-speed counts from the invoice to the receipt', async () => {
  expect(await listReportCells(ledger.main, 'customer-payment-speed')).toEqual([
    ['Sharma', 15, 2000, 1, 0],
    ['Mehta', 0, 1000, 10, 100],
  ])
})
