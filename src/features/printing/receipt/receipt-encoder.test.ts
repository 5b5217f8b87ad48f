import { describe, expect, test, vi } from 'vitest'

import { decodeEscPos, listTextLines } from '@dev/stand-ins/escpos-decoder'
import { createWholesaleInvoice } from '@dev/testing/printed-invoices'
import { createTestContext } from '@dev/testing/test-context'

import { loadDocumentModel } from '../models/document-model'
import type { PaperWidthMm } from '../printer-settings'
import { encodeReceipt, type Rasterizer } from './receipt-encoder'
import { buildReceiptRows, type ReceiptRow } from './receipt-rows'

/** The real one needs a canvas; e2e/printing.spec.ts runs it. */
function createRasterizer(heightDots = 1) {
  return vi.fn<Rasterizer>(async ({ rows, widthDots }) =>
    rows.map(() => new Uint8Array((widthDots / 8) * heightDots)),
  )
}

function createRow(text: string, value = ''): ReceiptRow {
  return { kind: 'text', text, value }
}

async function printText(rows: ReceiptRow[], paperWidthMm: PaperWidthMm = 58) {
  const bytes = await encodeReceipt(rows, paperWidthMm, createRasterizer())
  return listTextLines(decodeEscPos(bytes)).filter((line) => line !== '')
}

describe.each([
  [58, 32],
  [80, 48],
] as const)('an invoice on %i mm paper', (paperWidthMm, columnCount) => {
  async function printInvoice() {
    const context = await createTestContext({ business: { upiId: 'gupta@example' } })
    const model = await loadDocumentModel(context.database, await createWholesaleInvoice(context))
    return printText(buildReceiptRows(model), paperWidthMm)
  }

  test(`is ${columnCount} characters wide`, async () => {
    expect(Math.max(...(await printInvoice()).map((line) => line.length))).toBe(columnCount)
  })

  test('has the fields of a tax invoice', async () => {
    const lines = (await printInvoice()).map((line) => line.trim().replace(/ +/g, ' '))

    expect(lines).toEqual(
      expect.arrayContaining([
        'GSTIN 27ZZZPZ0001Z1Z9',
        'TAX INVOICE',
        'INV/26-27/0001 8 Jan 2027',
        'Place of supply Maharashtra (27)',
        'Reverse charge No',
        'Bill to: Sharma Traders',
        'HSN 1006, GST 5% extra',
        '4 bags x 2,400.00 10,080.00',
        'CGST 2.5% on 9,600.00 240.00',
        'Total Rs.12,676.00',
      ]),
    )
  })
})

test('the rupee and minus signs print as ASCII in text mode', async () => {
  expect(await printText([createRow('−₹1,180.00')])).toEqual(['-Rs.1,180.00'])
})

test('a value that does not fit beside its label moves to the next line whole', async () => {
  expect(await printText([createRow('Closing balance', '₹99,99,99,999.00')])).toEqual([
    'Closing balance',
    'Rs.99,99,99,999.00'.padStart(32),
  ])
})

test('a cash drawer command in user text prints as text', async () => {
  expect(await printText([createRow('Tea\u001bp\u0000\u0019')])).toEqual([
    expect.stringMatching(/^Tea p ?$/),
  ])
})

test('a receipt with Hindi goes to the rasterizer with its rupee signs', async () => {
  const rows = [createRow('चीनी'), createRow('Total', '₹1,180.00')]
  const rasterizeRows = createRasterizer()

  const bytes = await encodeReceipt(rows, 58, rasterizeRows)

  expect(rasterizeRows).toHaveBeenCalledWith({ rows, widthDots: 384 })
  expect(listTextLines(decodeEscPos(bytes)).join('')).toBe('')
})

test('a logo leaves the rest of the receipt in text mode', async () => {
  expect(await printText([{ kind: 'logo', uri: 'data:,' }, createRow('Tea')])).toEqual(['Tea'])
})

test('a tall bitmap is split into commands of at most 255 rows', async () => {
  const lines = decodeEscPos(await encodeReceipt([createRow('चीनी')], 80, createRasterizer(300)))

  expect(lines.filter((line) => line.kind === 'bitmap')).toMatchObject([
    { widthDots: 576, heightDots: 255 },
    { widthDots: 576, heightDots: 45 },
  ])
})

test('a rasterized receipt of 500 items has no gaps between its rows', async () => {
  const rows = Array.from({ length: 1500 }, () => createRow('चीनी'))

  const lines = decodeEscPos(await encodeReceipt(rows, 80, createRasterizer(31)))

  expect(lines.findIndex((line) => line.kind === 'text')).toBe(1500)
})
