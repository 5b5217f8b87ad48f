import { beforeEach, expect, test } from 'vitest'

import type { Item } from '@/db/schema'
import { getToday } from '@/features/businesses/service-context'
import { cancelDocument } from '@/features/documents/document-service'
import { commitChange } from '@/features/sync/change-service'
import { resolvePeriod, type Period } from '@/lib/date-ranges'
import {
  createTestDocument,
  createTestInvoice,
  createTestItem,
  createTestParty,
} from '@dev/testing/factories'
import { createLinkedDocument } from '@dev/testing/linked-documents'
import {
  createTestContext,
  storeServerRecord,
  TEST_BUSINESS,
  type TestContext,
} from '@dev/testing/test-context'

import { loadGstr1 } from '../gstr1'
import { serializeGstr1 } from './portal-json'

const BUYER = { gstin: '29ZZZCZ0002Z1ZV', stateCode: '29' }
const IGST_DETAILS = { rt: 18, txval: 1000, iamt: 180, csamt: 0 }
const ITEMS = [{ num: 1, itm_det: { ...IGST_DETAILS, camt: 0, samt: 0 } }]

let context: TestContext
let item: Item
beforeEach(async () => {
  context = await createTestContext()
  item = await createTestItem(context)
})

async function exportJson(period: Period = 'month') {
  const { database, businessId, storeId } = context
  const scope = { businessId, storeIds: [storeId], range: resolvePeriod(period, getToday(context)) }
  return JSON.parse(serializeGstr1(TEST_BUSINESS.gstin, await loadGstr1(database, scope)))
}

function createWalkInSale(valuePaise: number, placeOfSupply: string) {
  return createTestInvoice(context, {
    placeOfSupply,
    lines: [{ item, ratePaise: valuePaise, priceIncludesTax: true }],
  })
}

test('a month with only a non-GST bill, a quotation and a debit note has no sections', async () => {
  const party = await createTestParty(context, { type: 'both' })
  await createTestInvoice(context, { isGst: false })
  await createTestDocument(context, 'quotation', { party })
  await createTestDocument(context, 'debit_note', { party })

  expect(await exportJson()).toEqual({
    gstin: TEST_BUSINESS.gstin,
    fp: '012027',
    version: 'GST3.2.4',
    hash: 'hash',
  })
})

test("a quarter's period is its last month", async () => {
  expect((await exportJson('quarter')).fp).toBe('032027')
})

test('a 0% line of a B2B invoice goes to nil, and stays in the invoice value', async () => {
  await createTestInvoice(context, {
    party: await createTestParty(context, BUYER),
    lines: [{ item }, { item, ratePaise: 20_000, taxRateBps: 0, zeroRateType: 'exempt' }],
  })

  const { b2b, nil } = await exportJson()

  expect(b2b).toEqual([
    {
      ctin: BUYER.gstin,
      inv: [
        {
          inum: 'INV/26-27/0001',
          idt: '08-01-2027',
          val: 1380,
          pos: '29',
          rchrg: 'N',
          inv_typ: 'R',
          itms: ITEMS,
        },
      ],
    },
  ])
  expect(nil).toEqual({ inv: [{ sply_ty: 'INTRB2B', nil_amt: 0, expt_amt: 200, ngsup_amt: 0 }] })
})

test('an inter-state invoice of exactly ₹1,00,000 is in b2cs', async () => {
  await createWalkInSale(10_000_000, '29')

  const { b2cl, b2cs } = await exportJson()

  expect(b2cl).toBeUndefined()
  expect(b2cs).toEqual([
    {
      sply_ty: 'INTER',
      pos: '29',
      typ: 'OE',
      rt: 18,
      txval: 84_745.76,
      iamt: 15_254.24,
      camt: 0,
      samt: 0,
      csamt: 0,
    },
  ])
})

test('an invoice of ₹1,00,001 is in b2cl only when it is inter-state', async () => {
  await createWalkInSale(10_000_100, '07')
  await createWalkInSale(10_000_100, '27')
  const itms = [{ num: 1, itm_det: { rt: 18, txval: 84_746.61, iamt: 15_254.39, csamt: 0 } }]

  expect((await exportJson()).b2cl).toEqual([
    { pos: '07', inv: [{ inum: 'INV/26-27/0001', idt: '08-01-2027', val: 100_001, itms }] },
  ])
})

test('a small note against a b2cl invoice is in cdnur', async () => {
  const invoice = await createTestInvoice(context, {
    item,
    quantityMilli: 100_000,
    placeOfSupply: '29',
  })
  await createLinkedDocument(context, invoice, 'sales_return', { quantitiesMilli: [1000] })

  expect((await exportJson()).cdnur).toEqual([
    {
      typ: 'B2CL',
      ntty: 'C',
      nt_num: 'SR/26-27/0001',
      nt_dt: '08-01-2027',
      val: 1180,
      pos: '29',
      itms: [{ num: 1, itm_det: IGST_DETAILS }],
    },
  ])
})

test('a B2B return in a later month is a positive note in that month', async () => {
  const invoice = await createTestInvoice(context, {
    party: await createTestParty(context, BUYER),
    date: '2026-12-31',
  })
  await createLinkedDocument(context, invoice, 'sales_return')

  expect((await exportJson()).cdnr).toEqual([
    {
      ctin: BUYER.gstin,
      nt: [
        {
          ntty: 'C',
          nt_num: 'SR/26-27/0001',
          nt_dt: '08-01-2027',
          val: 1180,
          pos: '29',
          rchrg: 'N',
          inv_typ: 'R',
          itms: ITEMS,
        },
      ],
    },
  ])
})

test("a counter return in a later month is subtracted there, and not from the sale's month", async () => {
  await createLinkedDocument(
    context,
    await createTestInvoice(context, { date: '2026-12-31' }),
    'sales_return',
  )

  expect((await exportJson('lastMonth')).b2cs).toMatchObject([{ txval: 1000, camt: 90 }])
  expect((await exportJson()).b2cs).toMatchObject([{ txval: -1000, camt: -90 }])
})

test('a party that gains a GSTIN afterwards leaves its invoice and its return in b2cs', async () => {
  const party = await createTestParty(context, { stateCode: '29' })
  const invoice = await createTestInvoice(context, { party, item, quantityMilli: 3000 })
  await commitChange(context, (change) => change.updateRecord('party', party.id, BUYER))
  await createLinkedDocument(context, invoice, 'sales_return', { quantitiesMilli: [1000] })

  const { b2b, cdnr, b2cs } = await exportJson()

  expect([b2b, cdnr]).toEqual([undefined, undefined])
  expect(b2cs).toMatchObject([{ txval: 2000, iamt: 360 }])
})

test('a gap in the numbers starts a new run, and is not counted as cancelled', async () => {
  const invoice = await createTestInvoice(context)
  await cancelDocument(context, (await createTestInvoice(context)).id)
  for (const number of ['INV/26-27/9999', 'INV/26-27/10000']) {
    await storeServerRecord(context, 'document', context.generateId(), { ...invoice, number })
  }

  expect((await exportJson()).doc_issue.doc_det).toEqual([
    {
      doc_num: 1,
      docs: [
        {
          num: 1,
          from: 'INV/26-27/0001',
          to: 'INV/26-27/0002',
          totnum: 2,
          cancel: 1,
          net_issue: 1,
        },
        {
          num: 2,
          from: 'INV/26-27/9999',
          to: 'INV/26-27/10000',
          totnum: 2,
          cancel: 0,
          net_issue: 2,
        },
      ],
    },
  ])
})

test('a charge is apportioned over the lines of its rate, and no paisa is lost', async () => {
  await createTestInvoice(context, {
    lines: [
      { item, hsnSac: '0401', taxRateBps: 500 },
      { item },
      { item, hsnSac: '9405', quantityMilli: 2000 },
    ],
    charges: [{ label: 'Freight', amountPaise: 10_000, taxRateBps: 1800 }],
  })

  expect((await exportJson()).hsn.hsn_b2c).toMatchObject([
    { hsn_sc: '0401', qty: 1, txval: 1000, camt: 25 },
    { hsn_sc: '7323', qty: 1, txval: 1033.33, camt: 93 },
    { hsn_sc: '9405', qty: 2, txval: 2066.67, camt: 186 },
  ])
})

test('a charge at a rate that no line has is its own HSN row', async () => {
  await createTestInvoice(context, {
    charges: [{ label: 'Freight', amountPaise: 10_000, taxRateBps: 500 }],
  })

  expect((await exportJson()).hsn.hsn_b2c[0]).toEqual({
    num: 1,
    desc: 'Freight',
    uqc: 'NA',
    qty: 0,
    rt: 5,
    txval: 100,
    iamt: 0,
    camt: 2.5,
    samt: 2.5,
    csamt: 0,
  })
})

test('a service has unit NA, no quantity and a description of at most 30 characters', async () => {
  await createTestInvoice(context, {
    lines: [{ item, isService: true, description: 'Repair of kettles, lamps and other goods' }],
  })

  expect((await exportJson()).hsn.hsn_b2c).toMatchObject([
    { uqc: 'NA', qty: 0, desc: 'Repair of kettles, lamps and o' },
  ])
})

test('a price-difference note lowers the HSN value but not the quantity', async () => {
  const invoice = await createTestInvoice(context, { lines: [{ item }, { item, itemId: null }] })
  await createLinkedDocument(context, invoice, 'credit_note', {
    movesStock: false,
    ratePaise: 10_000,
  })

  expect((await exportJson()).hsn.hsn_b2c).toMatchObject([{ qty: 2, txval: 1800 }])
})

test('a period before May 2025 has one HSN list for all buyers', async () => {
  context = await createTestContext({ date: '2025-04-30' })
  await createTestInvoice(context, { party: await createTestParty(context, BUYER) })
  await createTestInvoice(context)

  expect((await exportJson()).hsn).toEqual({
    data: [expect.objectContaining({ hsn_sc: '7323', qty: 2, txval: 2000 })],
  })
})
