import { beforeAll, expect, test } from 'vitest'

import { createReportLedger, type ReportLedger } from '@dev/testing/report-ledger'
import { listReportCells } from '@dev/testing/report-runner'

let ledger: ReportLedger
beforeAll(async () => void (ledger = await createReportLedger()))

test('sales-register lists each live invoice with what is still due', async () => {
  expect(await listReportCells(ledger.main, 'sales-register')).toEqual([
    ['2027-01-08', 'IN2/26-27/0001', 'Branch', 'Walk-in customer', 1100, 180, 0, 1280, 1280, 0],
    ['2027-01-05', 'INV/26-27/0003', 'Main', 'Sharma', 7930, 725.4, -0.4, 8655, 2945, 5710],
    ['2026-12-21', 'INV/26-27/0002', 'Main', 'Sharma', 2000, 360, 0, 2360, 0, 2360],
    ['2026-11-03', 'INV/26-27/0001', 'Main', 'Mehta', 2000, 360, 0, 2360, 1000, 1360],
  ])
})

test('sales-by-period counts a return on its own day', async () => {
  expect(await listReportCells(ledger.main, 'sales-by-period', { period: 'month' })).toEqual([
    ['2027-01-08', 1, 1280, 0, 1280, 1280, null],
    ['2027-01-06', 0, 0, 945, -945, null, -110.92],
    ['2027-01-05', 1, 8655, 0, 8655, 8655, null],
  ])
})

test('sales-by-period compares each month with the one before', async () => {
  expect(await listReportCells(ledger.main, 'sales-by-period', { option: 'month' })).toEqual([
    ['Jan 2027', 2, 9935, 945, 8990, 4967.5, 280.93],
    ['Dec 2026', 1, 2360, 0, 2360, 2360, 0],
    ['Nov 2026', 1, 2360, 0, 2360, 2360, null],
  ])
})

test('sales-by-weekday averages over the days with a sale', async () => {
  expect(await listReportCells(ledger.main, 'sales-by-weekday')).toEqual([
    ['Monday', 1, 1, 2360, 2360],
    ['Tuesday', 2, 2, 11_015, 5507.5],
    ['Friday', 1, 1, 1280, 1280],
  ])
})

test('sales-by-staff credits each document to its creator', async () => {
  expect(await listReportCells(ledger.main, 'sales-by-staff')).toEqual([
    ['Owner', 3, 13_375, 1200, 945],
    ['Ravi', 1, 1280, 0, 0],
  ])
})

test('sales-settlement puts later payments on the date of their bill', async () => {
  expect(await listReportCells(ledger.main, 'sales-settlement')).toEqual([
    ['2027-01-08', 280, 1000, 0, 0, 0, 0, 0, 1280],
    ['2027-01-05', 0, 2000, 0, 0, 0, 945, 5710, 8655],
    ['2026-12-21', 0, 0, 0, 0, 0, 0, 2360, 2360],
    ['2026-11-03', 0, 0, 0, 1000, 0, 0, 1360, 2360],
  ])
})

test('sales-returns-register names the original bill', async () => {
  expect(await listReportCells(ledger.main, 'sales-returns-register')).toEqual([
    ['2027-01-06', 'SR/26-27/0001', 'Sales return', 'Sharma', 'INV/26-27/0003', 900, 45, 945],
  ])
})

test('discounts-given separates line and bill discounts', async () => {
  expect(await listReportCells(ledger.main, 'discounts-given')).toEqual([
    ['2027-01-05', 'INV/26-27/0003', 'Sharma', 'Owner', 9300, 300, 900, 1200, 12.9],
  ])
})

test('extra-charges leaves out the charges on purchases', async () => {
  expect(await listReportCells(ledger.main, 'extra-charges')).toEqual([
    ['Delivery', 1, 100, 0, 100, 18],
  ])
})

test('quotation-outcomes tells a converted offer from a waiting one', async () => {
  expect(await listReportCells(ledger.main, 'quotation-outcomes')).toEqual([
    ['2026-12-07', 'EST/26-27/0001', 'Estimate', 'Mehta', 354, 32, 'Waiting', null],
    ['2026-12-07', 'QT/26-27/0001', 'Quotation', 'Sharma', 8000, null, 'Won', 'SO/26-27/0001'],
  ])
})

test('pending-sales-orders subtracts what a challan supplied', async () => {
  expect(await listReportCells(ledger.main, 'pending-sales-orders')).toEqual([
    ['2026-12-07', 'SO/26-27/0001', 'Sharma', 'Kettle', 'piece', 5, 3, 2, 2000, 10],
    ['2026-12-07', 'SO/26-27/0001', 'Sharma', 'Rice', 'bag', 4, 0, 4, 2000, 14],
  ])
})

test('unbilled-challans subtracts what was invoiced', async () => {
  expect(await listReportCells(ledger.main, 'unbilled-challans')).toEqual([
    ['2026-12-14', 'DC/26-27/0001', 'Sharma', 'Kettle', 'piece', 1, 1000, 25],
  ])
})

test('cancelled-documents gives the creator and the reason', async () => {
  expect(await listReportCells(ledger.main, 'cancelled-documents')).toEqual([
    [
      '2027-01-07',
      'INV/26-27/0004',
      'Invoice',
      'Walk-in',
      1180,
      'Owner',
      '2027-01-07',
      'Wrong item',
    ],
  ])
})
