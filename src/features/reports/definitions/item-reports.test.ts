import { beforeAll, expect, test } from 'vitest'

import { createReportLedger, type ReportLedger } from '@dev/testing/report-ledger'
import { listReportCells } from '@dev/testing/report-runner'

let ledger: ReportLedger
beforeAll(async () => void (ledger = await createReportLedger()))

test('item-ledger leaves out a cancelled sale and its reversal', async () => {
  expect(
    await listReportCells(ledger.main, 'item-ledger', { item: ledger.kettle, period: 'month' }),
  ).toEqual([
    ['2027-01-01', 'Main', 'Brought forward', null, null, 'piece', 0, 0, 11],
    ['2027-01-01', 'Branch', 'Brought forward', null, null, 'piece', 0, 0, 15],
    ['2027-01-05', 'Main', 'Invoice', 'INV/26-27/0003', 'Sharma', 'piece', 0, 3, 12],
    ['2027-01-07', 'Main', 'Damage', null, null, 'piece', 0, 1, 11],
    ['2027-01-08', 'Branch', 'Invoice', 'IN2/26-27/0001', null, 'piece', 0, 1, 10],
  ])
})

test('sales-by-item nets returns after both discounts', async () => {
  expect(await listReportCells(ledger.main, 'sales-by-item')).toEqual([
    ['Kettle', 'piece', 8, 0, null, 7430, 928.75],
    ['Rice', 'bag', 12, 2, 16.67, 4500, 450],
    ['Soap', 'piece', 2, 0, null, 100, 50],
  ])
})

test('customer-item-rates gives the lowest, highest and last rate', async () => {
  expect(await listReportCells(ledger.main, 'customer-item-rates')).toEqual([
    ['Mehta', 'Kettle', 'piece', 2, 2000, 1000, 1000, 1000],
    ['Sharma', 'Kettle', 'piece', 5, 4430, 810, 1000, 810],
    ['Sharma', 'Rice', 'bag', 10, 4500, 450, 450, 450],
    ['Walk-in customer', 'Kettle', 'piece', 1, 1000, 1000, 1000, 1000],
    ['Walk-in customer', 'Soap', 'piece', 2, 100, 50, 50, 50],
  ])
})

test('purchase-price-changes compares with a purchase before the range', async () => {
  expect(await listReportCells(ledger.main, 'purchase-price-changes', { period: 'month' })).toEqual(
    [['Rice', '2027-01-04', 400, 440, 10, 500, 12]],
  )
})

test('price-list adds GST to a price that excludes it', async () => {
  expect(await listReportCells(ledger.main, 'price-list')).toEqual([
    ['Kettle', 'KT-1', 'piece', 18, 1180],
    ['Lamp', null, 'piece', 18, 354],
    ['Rice', null, 'bag', 5, 525],
    ['Soap', null, 'piece', 0, 50],
  ])
})

test('item-data-errors has a row for each problem', async () => {
  expect(await listReportCells(ledger.main, 'item-data-errors')).toEqual([
    ['Soap', 'No purchase price', 'piece', -2],
    ['Soap', 'No HSN or SAC', 'piece', -2],
  ])
})
