import { beforeAll, expect, test } from 'vitest'

import { createReportLedger, type ReportLedger } from '@dev/testing/report-ledger'
import { listReportCells } from '@dev/testing/report-runner'

let ledger: ReportLedger
beforeAll(async () => void (ledger = await createReportLedger()))

test('profit-and-loss goes from sales to net profit for each month', async () => {
  expect(await listReportCells(ledger.main, 'profit-and-loss')).toEqual([
    ['Jan 2027', 9030, 900, 8130, 6700, 100, 1330, 650, 0, 500, -0.4, 179.6],
    ['Dec 2026', 2000, 0, 2000, 1300, 0, 700, 0, 0, 2000, 0, -1300],
    ['Nov 2026', 2000, 0, 2000, 1300, 0, 700, 0, 100, 0, 0, 600],
  ])
})

test('profit-by-invoice costs an invoice from a challan, and shows a return as negative', async () => {
  expect(await listReportCells(ledger.main, 'profit-by-invoice')).toEqual([
    ['2027-01-08', 'IN2/26-27/0001', 'Walk-in customer', 1100, 650, 100, 350, 35],
    ['2027-01-06', 'SR/26-27/0001', 'Sharma', -900, -820, 0, -80, null],
    ['2027-01-05', 'INV/26-27/0003', 'Sharma', 7930, 6870, 0, 1060, 13.37],
    ['2026-12-21', 'INV/26-27/0002', 'Sharma', 2000, 1300, 0, 700, 35],
    ['2026-11-03', 'INV/26-27/0001', 'Mehta', 2000, 1300, 0, 700, 35],
  ])
})

test('profit-by-item gives no margin to an item with no cost', async () => {
  expect(await listReportCells(ledger.main, 'profit-by-item')).toEqual([
    ['Kettle', 7430, 5200, 0, 2230, 30.01, 84.79],
    ['Rice', 4500, 4100, 0, 400, 8.89, 15.21],
    ['Soap', 100, 0, 100, 0, null, 0],
  ])
})

test('store-comparison charges each store its own costs', async () => {
  expect(await listReportCells(ledger.main, 'store-comparison')).toEqual([
    ['Branch', 1, 1100, 100, 350, 500, 0, -150],
    ['Main', 3, 11_030, 0, 2380, 2000, 750.4, -370.4],
  ])
})

test('expense-register separates GST', async () => {
  expect(await listReportCells(ledger.main, 'expense-register')).toEqual([
    ['2027-01-08', 'Branch', 'Electricity', null, 'UPI', 500, 90, 590],
    ['2026-12-01', 'Main', 'Rent', 'December', 'Cash', 2000, 0, 2000],
  ])
})

test('expenses-by-category has a column for each month, less input credit', async () => {
  expect(
    await listReportCells(ledger.main, 'expenses-by-category', {
      period: { from: '2026-12-01', to: '2027-01-31' },
    }),
  ).toEqual([
    ['Rent', 2000, 0, 2000, 80],
    ['Electricity', 0, 500, 500, 20],
  ])
})

test('day-book lists the documents, payments and expenses of a day', async () => {
  expect(await listReportCells(ledger.main, 'day-book', { period: 'today' })).toEqual([
    ['2027-01-08', 'Expense', null, 'Electricity', 'UPI', 590, 0, 590],
    ['2027-01-08', 'Payment received', null, 'Walk-in', 'UPI', 1000, 1000, 0],
    ['2027-01-08', 'Payment received', null, 'Walk-in', 'Cash', 280, 280, 0],
    ['2027-01-08', 'Invoice', 'IN2/26-27/0001', 'Walk-in', null, 1280, 0, 0],
  ])
})

test('day-book totals each type', async () => {
  expect(
    await listReportCells(ledger.main, 'day-book', { period: 'month', option: 'types' }),
  ).toEqual([
    ['Invoice', 2, 9935, 0, 0],
    ['Purchase order', 1, 4620, 0, 0],
    ['Payment received', 4, 3580, 3580, 0],
    ['Purchase bill', 1, 2772, 0, 0],
    ['Sales return', 1, 945, 0, 0],
    ['Expense', 1, 590, 0, 590],
  ])
})

test('cash-book carries cash forward from before the range', async () => {
  expect(await listReportCells(ledger.main, 'cash-book', { period: 'month' })).toEqual([
    ['2027-01-08', -1700, 280, 0, 0, -1420],
    ['2027-01-06', -2000, 300, 0, 0, -1700],
    ['2027-01-01', -2000, 0, 0, 0, -2000],
  ])
})

test('cash-flow-by-payment-mode leaves out the cash of a cancelled sale', async () => {
  expect(await listReportCells(ledger.main, 'cash-flow-by-payment-mode')).toEqual([
    ['UPI', 3000, 0, 590, 2410],
    ['Bank', 1000, 0, 0, 1000],
    ['Cash', 580, 0, 2000, -1420],
    ['Cheque', 0, 10_000, 0, -10_000],
  ])
})

test('payment-register names the bills that each payment settles', async () => {
  expect(await listReportCells(ledger.main, 'payment-register')).toEqual([
    ['2027-01-08', 'Walk-in', 'UPI', null, 1000, 0, 1000, 'IN2/26-27/0001'],
    ['2027-01-08', 'Walk-in', 'Cash', null, 280, 0, 280, 'IN2/26-27/0001'],
    ['2027-01-06', 'Mehta', 'Cash', null, 300, 0, 0, null],
    ['2027-01-06', 'Sharma', 'UPI', null, 2000, 0, 2000, 'INV/26-27/0003'],
    ['2026-12-01', 'Agarwal', 'Cheque', '000123', 0, 10_000, 10_000, 'PB/26-27/0001'],
    ['2026-11-13', 'Mehta', 'Bank', null, 1000, 0, 1000, 'INV/26-27/0001'],
  ])
})
