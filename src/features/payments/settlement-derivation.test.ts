import { beforeEach, expect, test } from 'vitest'

import type { Party } from '@/db/schema'
import { createTestInvoice, createTestParty, recordTestPayment } from '@dev/testing/factories'
import { listRemainingPaise } from '@dev/testing/ledger'
import {
  addTestStore,
  createTestContext,
  storeServerRecord,
  type TestContext,
} from '@dev/testing/test-context'

import { cancelPayment } from './payment-service'

const INVOICE_PAISE = 118_000

let context: TestContext
let party: Party

beforeEach(async () => {
  context = await createTestContext()
  party = await createTestParty(context)
})

async function createInvoice() {
  return (await createTestInvoice(context, { party })).id
}

function createReceipt() {
  return recordTestPayment(context, party, INVOICE_PAISE, { allocations: [] })
}

/** Stores a full allocation as another phone's, bypassing the form's checks. */
function pullAllocation(
  creditId: string,
  debitId: string,
  id = context.generateId(),
  cancelledAt: number | null = null,
) {
  return storeServerRecord(context, 'allocation', id, {
    storeId: context.storeId,
    ledgerType: 'sales',
    creditId,
    debitId,
    amountPaise: INVOICE_PAISE,
    cancelledAt,
  })
}

test('of two full receipts for one invoice, the second stays the party’s credit', async () => {
  const [invoice, first, second] = [
    await createInvoice(),
    await createReceipt(),
    await createReceipt(),
  ]

  await pullAllocation(first, invoice)
  await pullAllocation(second, invoice)

  expect(await listRemainingPaise(context, invoice, first, second)).toEqual([0, 0, INVOICE_PAISE])
})

test('the allocation with the lower id applies even when it arrives last', async () => {
  const [invoice, first, second] = [
    await createInvoice(),
    await createReceipt(),
    await createReceipt(),
  ]
  const lowerId = context.generateId()

  await pullAllocation(second, invoice)
  await pullAllocation(first, invoice, lowerId)

  expect(await listRemainingPaise(context, first, second)).toEqual([0, INVOICE_PAISE])
})

test('a cancellation propagates through allocations that share an end', async () => {
  const [firstInvoice, secondInvoice] = [await createInvoice(), await createInvoice()]
  const [firstReceipt, secondReceipt] = [await createReceipt(), await createReceipt()]
  await pullAllocation(firstReceipt, firstInvoice)
  await pullAllocation(secondReceipt, firstInvoice)
  await pullAllocation(secondReceipt, secondInvoice)

  await cancelPayment(context, firstReceipt)

  expect(await listRemainingPaise(context, firstInvoice, secondInvoice)).toEqual([0, INVOICE_PAISE])
})

test('a cancelled allocation releases both ends', async () => {
  const [invoice, receipt] = [await createInvoice(), await createReceipt()]
  const allocationId = context.generateId()
  await pullAllocation(receipt, invoice, allocationId)

  await pullAllocation(receipt, invoice, allocationId, context.getTime())

  expect(await listRemainingPaise(context, invoice, receipt)).toEqual([
    INVOICE_PAISE,
    INVOICE_PAISE,
  ])
})

test('an allocation applies once its missing end arrives', async () => {
  const template = await createTestInvoice(context, { party })
  const [invoice, receipt] = [context.generateId(), await createReceipt()]
  await pullAllocation(receipt, invoice)

  await storeServerRecord(context, 'document', invoice, template)

  expect(await listRemainingPaise(context, invoice, receipt)).toEqual([0, 0])
})

test.each([
  ['party', async () => recordTestPayment(context, await createTestParty(context), 500)],
  ['store', async () => recordTestPayment(await addTestStore(context, 'Kothrud'), party, 500)],
  [
    'ledger',
    () => recordTestPayment(context, party, 500, { ledgerType: 'purchase', direction: 'out' }),
  ],
])('an allocation from a credit of another %s applies nothing', async (_, createCredit) => {
  const invoice = await createInvoice()

  await pullAllocation(await createCredit(), invoice)

  expect(await listRemainingPaise(context, invoice)).toEqual([INVOICE_PAISE])
})
