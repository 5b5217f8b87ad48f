import { beforeAll, describe, expect, test } from 'vitest'

import { createTestInvoice } from '@dev/testing/factories'
import { createLinkedDocument } from '@dev/testing/linked-documents'
import { createReportLedger, type ReportLedger } from '@dev/testing/report-ledger'
import { listReportCells, runReport } from '@dev/testing/report-runner'

const MEHTA_GSTIN = '29ZZZCZ0002Z1ZV'
const B2B = 'With a GSTIN (B2B)'
const B2C = 'Without a GSTIN (B2C)'

let ledger: ReportLedger
beforeAll(async () => void (ledger = await createReportLedger()))

test('gstr1-summary nets the return in counter sales and takes the 0% line out', async () => {
  // Counter sales are 2,000 + 7,930 − 900 + 1,000, with GST of 360 + 725.40 − 45 + 180.
  expect(await listReportCells(ledger.main, 'gstr1-summary')).toEqual([
    ['Bills to GST customers (B2B)', 1, 2000, 360, 0, 0],
    ['Counter sales (B2CS)', 4, 10_030, 0, 610.2, 610.2],
    ['Items with no GST', 1, 100, 0, 0, 0],
  ])
})

test('gstr1-b2b lists the invoice to the buyer with a GSTIN', async () => {
  expect(await listReportCells(ledger.main, 'gstr1-b2b')).toEqual([
    [
      MEHTA_GSTIN,
      'Mehta',
      'INV/26-27/0001',
      '2026-11-03',
      2360,
      'Karnataka (29)',
      18,
      2000,
      360,
      0,
      0,
    ],
  ])
})

test('gstr1-b2c-small sums each rate, with the delivery charge and less the return', async () => {
  expect(await listReportCells(ledger.main, 'gstr1-b2c-small')).toEqual([
    ['Maharashtra (27)', 5, 4500, 0, 112.5, 112.5],
    ['Maharashtra (27)', 18, 5530, 0, 497.7, 497.7],
  ])
})

test('gstr1-b2c-small narrows to one store', async () => {
  const options = { storeIds: [ledger.branch.storeId] }

  expect(await listReportCells(ledger.main, 'gstr1-b2c-small', options)).toEqual([
    ['Maharashtra (27)', 18, 1000, 0, 90, 90],
  ])
})

test('untaxed-sales lists the soap', async () => {
  expect(await listReportCells(ledger.main, 'untaxed-sales')).toEqual([
    ['Nil-rated', B2C, 'Same state', 100],
  ])
})

test('hsn-summary adds the delivery charge to the kettles', async () => {
  expect(await listReportCells(ledger.main, 'hsn-summary')).toEqual([
    [B2B, '7323', 'Kettle', 'PCS', 18, 2, 2000, 360, 0, 0],
    [B2C, 'HSN missing', 'Soap', 'PCS', 0, 2, 100, 0, 0, 0],
    [B2C, '1006', 'Rice', 'BAG', 5, 10, 4500, 0, 112.5, 112.5],
    [B2C, '7323', 'Kettle', 'PCS', 18, 6, 5530, 0, 497.7, 497.7],
  ])
})

test('documents-issued has a run for each series, and counts the cancelled invoice', async () => {
  expect(await listReportCells(ledger.main, 'documents-issued')).toEqual([
    ['Invoice', 'IN2/26-27', 'IN2/26-27/0001', 'IN2/26-27/0001', 1, 0],
    ['Invoice', 'INV/26-27', 'INV/26-27/0001', 'INV/26-27/0004', 4, 1],
    ['Delivery challan', 'DC/26-27', 'DC/26-27/0001', 'DC/26-27/0001', 1, 0],
    ['Sales return', 'SR/26-27', 'SR/26-27/0001', 'SR/26-27/0001', 1, 0],
  ])
})

test('gstr3b-summary pays IGST from what is left of the CGST and SGST credit', async () => {
  const rows = await listReportCells(ledger.main, 'gstr3b-summary')

  // Each half of the credit is (1,678 − 40 + 132 + 90) ÷ 2 = 930.
  expect(rows.map(([, line, , ...amounts]) => [line, ...amounts])).toEqual([
    ['(a) Sales with GST', 12_030, 360, 610.2, 610.2],
    ['(c) Nil-rated and exempt', 100, 0, 0, 0],
    ['(e) Non-GST items', 0, 0, 0, 0],
    ['Purchases after returns', null, 0, 885, 885],
    ['Expenses', null, 0, 45, 45],
    ['GST on sales', null, 360, 610.2, 610.2],
    ['Paid from IGST credit', null, 0, 0, 0],
    ['Paid from CGST credit', null, 319.8, 610.2, 0],
    ['Paid from SGST credit', null, 40.2, 0, 610.2],
    ['To pay in cash', null, 0, 0, 0],
    ['Credit left over', null, 0, 0, 279.6],
  ])
})

test("gstr3b-summary adds December's purchase return to the tax to pay", async () => {
  const { totals } = await runReport(ledger.main, 'gstr3b-summary', { period: 'lastMonth' })

  expect(totals).toMatchObject({
    outputTaxPaise: 36_000,
    inputCreditPaise: -4000,
    remainingCreditPaise: 0,
    cashTaxPaise: 40_000,
  })
})

test('input-tax-register lists purchases, then returns, then expenses', async () => {
  const rows = await listReportCells(ledger.main, 'input-tax-register')

  expect(
    rows.map(([, supplier, , , date, billNumber, , ...amounts]) => [
      supplier,
      date,
      billNumber,
      ...amounts,
    ]),
  ).toEqual([
    ['Bharat', '2027-01-04', null, 2640, 0, 66, 66, 132],
    ['Agarwal', '2026-11-02', 'A-17', 15_100, 0, 839, 839, 1678],
    ['Agarwal', '2026-12-01', null, -800, 0, -20, -20, -40],
    ['Electricity', '2027-01-08', 'E-1', 500, 0, 45, 45, 90],
  ])
})

test('gst-by-rate sets sales beside purchases and expenses', async () => {
  expect(await listReportCells(ledger.main, 'gst-by-rate')).toEqual([
    [0, 100, 0, 0, 0],
    [5, 4500, 225, 9840, 492],
    [18, 7530, 1355.4, 7600, 1368],
  ])
})

test('gst-data-errors lists each record once for each of its problems', async () => {
  expect(await listReportCells(ledger.main, 'gst-data-errors')).toEqual([
    ['PB/26-27/0002', '2027-01-04', 'Bharat', 'The supplier’s bill number is missing', 2640],
    ['IN2/26-27/0001', '2027-01-08', 'Walk-in', 'No HSN or SAC', 100],
    ['E-1', '2027-01-08', 'Electricity', 'The supplier’s GSTIN is missing', 500],
    ['PB/26-27/0002', '2027-01-04', 'Bharat', 'The supplier’s GSTIN is missing', 2640],
    ['PB/26-27/0001', '2026-11-02', 'Agarwal', 'The supplier’s GSTIN is missing', 15_100],
  ])
})

describe('after 100 kettles are sent to Gujarat for Sharma and one comes back', () => {
  let main: ReportLedger['main']
  beforeAll(async () => {
    const { sharma, kettle, ...stores } = await createReportLedger()
    main = stores.main
    const invoice = await createTestInvoice(main, {
      party: sharma,
      item: kettle,
      quantityMilli: 100_000,
      placeOfSupply: '24',
    })
    await createLinkedDocument(main, invoice, 'sales_return', { quantitiesMilli: [1000] })
  })

  test('gstr1-b2c-large lists the invoice', async () => {
    expect(await listReportCells(main, 'gstr1-b2c-large')).toEqual([
      ['INV/26-27/0005', '2027-01-08', 118_000, 'Gujarat (24)', 18, 100_000, 18_000],
    ])
  })

  test('gstr1-credit-notes lists its return, but not the return of a counter sale', async () => {
    expect(await listReportCells(main, 'gstr1-credit-notes')).toEqual([
      [
        'Notes on big bills (CDNUR)',
        null,
        'SR/26-27/0002',
        '2027-01-08',
        'INV/26-27/0005',
        18,
        1000,
        180,
        0,
        0,
      ],
    ])
  })

  test('gstr3b-summary lists the net sale under its state', async () => {
    const { rows } = await runReport(main, 'gstr3b-summary')

    expect(rows.filter((row) => row.returnSection === 'interStateSales')).toMatchObject([
      { placeOfSupply: '24', taxablePaise: 9_900_000, igstPaise: 1_782_000 },
    ])
  })
})
