import { beforeEach, expect, test } from 'vitest'

import type { Party } from '@/db/schema'
import { createTestInvoice, createTestParty, recordTestPayment } from '@dev/testing/factories'
import { getPartyBalance, listRemainingPaise } from '@dev/testing/ledger'
import { assumeRole, createTestContext, type TestContext } from '@dev/testing/test-context'

import { listSettledRows } from './payment-repository'
import { cancelPayment } from './payment-service'

let context: TestContext
let party: Party
let olderId: string
let newerId: string

beforeEach(async () => {
  context = await createTestContext({ business: { booksLockedThrough: '2026-11-30' } })
  party = await createTestParty(context)
  newerId = (await createTestInvoice(context, { party })).id
  olderId = (await createTestInvoice(context, { party, date: '2026-12-20' })).id
})

test('a receipt settles the oldest bill first', async () => {
  await recordTestPayment(context, party, 168_000)

  expect(await listRemainingPaise(context, olderId, newerId)).toEqual([0, 68_000])
})

test('firstEntryId is settled before an older bill', async () => {
  await recordTestPayment(context, party, 168_000, { firstEntryId: newerId })

  expect(await listRemainingPaise(context, olderId, newerId)).toEqual([68_000, 0])
})

test('what exceeds every open bill stays unallocated', async () => {
  const paymentId = await recordTestPayment(context, party, 250_000)

  expect(await listRemainingPaise(context, paymentId)).toEqual([14_000])
})

test('the party balance does not depend on allocations', async () => {
  await recordTestPayment(context, party, 36_000, { allocations: [] })

  expect(await getPartyBalance(context, party.id)).toBe(200_000)
})

test('an allocation above the bill’s balance is refused', async () => {
  const allocations = [{ entryId: olderId, amountPaise: 118_001 }]

  await expect(recordTestPayment(context, party, 200_000, { allocations })).rejects.toThrow(
    'payments.errors.allocationExceedsBalance',
  )
})

test('allocations above the payment are refused', async () => {
  const allocations = [olderId, newerId].map((entryId) => ({ entryId, amountPaise: 300 }))

  await expect(recordTestPayment(context, party, 500, { allocations })).rejects.toThrow(
    'payments.errors.allocationsExceedPayment',
  )
})

test('a refund uses up the party’s advance', async () => {
  const receiptId = await recordTestPayment(context, party, 250_000)

  const refundId = await recordTestPayment(context, party, 14_000, { direction: 'out' })

  expect(await listRemainingPaise(context, receiptId, refundId)).toEqual([0, 0])
})

test('a payment dated in locked books is refused', async () => {
  await expect(recordTestPayment(context, party, 500, { date: '2026-11-30' })).rejects.toThrow(
    'errors.booksLocked',
  )
})

test('a cashier cannot pay a supplier', async () => {
  const payment = recordTestPayment(assumeRole(context, 'cashier'), party, 500, {
    ledgerType: 'purchase',
    direction: 'out',
  })

  await expect(payment).rejects.toThrow('errors.forbidden')
})

test('cancelling a payment reopens its bills', async () => {
  await cancelPayment(context, await recordTestPayment(context, party, 168_000))

  expect(await listRemainingPaise(context, olderId, newerId)).toEqual([118_000, 118_000])
})

test('a cashier cannot cancel a payment', async () => {
  const paymentId = await recordTestPayment(context, party, 500)

  await expect(cancelPayment(assumeRole(context, 'cashier'), paymentId)).rejects.toThrow(
    'errors.forbidden',
  )
})

test('a walk-in payment cannot be cancelled apart from its bill', async () => {
  const [payment] = await listSettledRows(context, (await createTestInvoice(context)).id)

  await expect(cancelPayment(context, payment!.id)).rejects.toThrow('payments.errors.walkInPayment')
})
