import { range } from 'es-toolkit'
import { beforeEach, expect, test } from 'vitest'

import type { Party } from '@/db/schema'
import { cancelDocument } from '@/features/documents/document-service'
import { ALL_TIME } from '@/lib/date-ranges'
import { PAGE_SIZE } from '@/lib/paging'
import { createTestInvoice, createTestParty, recordTestPayment } from '@dev/testing/factories'
import { addTestStore, createTestContext, type TestContext } from '@dev/testing/test-context'

import {
  getPaymentTotals,
  listPaymentPage,
  loadPaymentDetail,
  type PaymentFilter,
} from './payment-repository'
import { cancelPayment } from './payment-service'

let context: TestContext
let party: Party
let filter: PaymentFilter

beforeEach(async () => {
  context = await createTestContext()
  party = await createTestParty(context)
  filter = { storeIds: [context.storeId], range: ALL_TIME }
})

test('totals include walk-in sales and refunds, but not cancelled payments or other stores', async () => {
  await createTestInvoice(context)
  await recordTestPayment(context, party, 300, { direction: 'out' })
  await cancelPayment(context, await recordTestPayment(context, party, 50))
  await recordTestPayment(await addTestStore(context, 'Kothrud'), party, 7)

  expect(await getPaymentTotals(context, filter)).toEqual({ inPaise: 118_000, outPaise: 300 })
})

test('a cancelled payment stays listed, unless it belonged to a walk-in bill', async () => {
  await cancelPayment(context, await recordTestPayment(context, party, 50))
  await cancelDocument(context, (await createTestInvoice(context)).id)

  const { rows } = await listPaymentPage(context, filter, null)

  expect(rows).toMatchObject([{ partyName: party.name, unallocatedPaise: null }])
})

test.each<[Partial<PaymentFilter>, number[]]>([
  [{ direction: 'out' }, [3]],
  [{ mode: 'cheque' }, [2]],
  [{ searchText: 'khan' }, [1]],
  [{ searchText: '4471' }, [2]],
  [{ range: { from: '2027-01-01', to: '2027-01-02' } }, [3]],
])('filter %j lists the amounts %j', async (criteria, expected) => {
  await recordTestPayment(context, await createTestParty(context, { name: 'Khan Tea House' }), 1)
  await recordTestPayment(context, party, 2, { mode: 'cheque', reference: '004471' })
  await recordTestPayment(context, party, 3, { direction: 'out', date: '2027-01-02' })

  const { rows } = await listPaymentPage(context, { ...filter, ...criteria }, null)

  expect(rows.map(({ payment }) => payment.amountPaise)).toEqual(expected)
})

test('the second page continues within the same day', async () => {
  for (const amountPaise of range(1, PAGE_SIZE + 3))
    await recordTestPayment(context, party, amountPaise)
  const { nextCursor } = await listPaymentPage(context, filter, null)

  const { rows } = await listPaymentPage(context, filter, nextCursor)

  expect(rows.map(({ payment }) => payment.amountPaise)).toEqual([2, 1])
})

test('a payment’s detail has its bills and what is unallocated', async () => {
  const invoice = await createTestInvoice(context, { party })

  expect(
    await loadPaymentDetail(context, await recordTestPayment(context, party, 120_000)),
  ).toMatchObject({
    unallocatedPaise: 2000,
    settledRows: [{ number: invoice.number, appliedPaise: 118_000 }],
  })
})

test('a payment of another business is not found', async () => {
  const paymentId = await recordTestPayment(context, party, 500)

  await expect(
    loadPaymentDetail({ ...context, businessId: context.generateId() }, paymentId),
  ).rejects.toThrow('errors.notFound')
})
