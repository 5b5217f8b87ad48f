import { eq } from 'drizzle-orm'
import { sumBy } from 'es-toolkit'
import { expect, test } from 'vitest'

import { documents, ledgerEntries, payments } from '@/db/schema'
import { createBusiness } from '@/features/businesses/business-service'
import { cancelDocument } from '@/features/documents/document-service'
import { findLedgerEntry } from '@/features/payments/ledger-repository'
import { getStockQuantity } from '@/features/stock/stock-repository'
import { openWorkspace } from '@dev/node/device'
import { createNodeSqlite } from '@dev/node/sqlite'
import {
  createTestInvoice,
  createTestItem,
  createTestParty,
  recordTestPayment,
} from '@dev/testing/factories'
import { getPartyBalance } from '@dev/testing/ledger'
import { editTestDocument } from '@dev/testing/linked-documents'
import { createTemporaryDirectory } from '@dev/testing/temporary-directory'
import { TEST_BUSINESS } from '@dev/testing/test-context'
import {
  openAnotherDevice,
  openOwnerDevice,
  syncDevices,
  type TestDevice,
} from '@dev/testing/test-devices'
import { dropRequest, dropResponse } from '@dev/testing/test-network'
import { setUpTestServer } from '@dev/testing/test-server'

import { listQueuedBusinessIds } from './outbox-repository'
import { listRejectedChanges } from './rejected-change-repository'

const server = setUpTestServer()

async function openTwoDevices() {
  const first = await openOwnerDevice(server)
  return { first, second: await openAnotherDevice(server, first) }
}

async function getCashPaise({ database }: TestDevice) {
  const entries = await database
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.sourceType, 'payment'))
  return sumBy(entries, (entry) => -entry.balanceChangePaise)
}

test('a sale is stored once when its push response is lost and two syncs start together', async () => {
  const { first, second } = await openTwoDevices()
  const item = await createTestItem(first, { openingQuantityMilli: 10_000 })
  await createTestInvoice(first, { item, quantityMilli: 3000 })
  first.network.setInterceptor('/sync/push', dropResponse)
  await expect(first.syncNow()).rejects.toMatchObject({ code: 'timeout' })
  first.network.clearInterceptor()

  await Promise.all([first.syncNow(), first.syncNow()])
  await second.syncNow()

  expect(await second.database.$count(documents)).toBe(1)
  expect(await second.database.$count(payments)).toBe(1)
  expect(await getStockQuantity(second, item.id)).toBe(7000)
})

test('two offline phones that sell 2 and 3 of 10 both end with stock 5', async () => {
  const { first, second } = await openTwoDevices()
  const item = await createTestItem(first, { openingQuantityMilli: 10_000 })
  await syncDevices(first, second)

  await createTestInvoice(first, { item, quantityMilli: 2000 })
  await createTestInvoice(second, { item, quantityMilli: 3000 })
  await syncDevices(first, second)

  expect(await getStockQuantity(first, item.id)).toBe(5000)
  expect(await getStockQuantity(second, item.id)).toBe(5000)
})

test('cash falls by 100 when two offline phones cancel the same ₹100 walk-in sale', async () => {
  const { first, second } = await openTwoDevices()
  const item = await createTestItem(first, { salePricePaise: 10_000, taxRateBps: 0 })
  const sale = await createTestInvoice(first, { item })
  await createTestInvoice(first, { item, quantityMilli: 5000 })
  await syncDevices(first, second)

  await cancelDocument(first, sale.id)
  await cancelDocument(second, sale.id)
  await syncDevices(first, second)

  expect(await getCashPaise(first)).toBe(50_000)
})

test('cash equals the winning total when two offline phones edit the same walk-in sale', async () => {
  const { first, second } = await openTwoDevices()
  const sale = await createTestInvoice(first)
  await syncDevices(first, second)

  await editTestDocument(first, sale, { ratePaise: 20_000 })
  await editTestDocument(second, sale, { ratePaise: 30_000 })
  await syncDevices(first, second)

  const [stored] = await first.database.select().from(documents)
  expect(await getCashPaise(first)).toBe(stored?.grandTotalPaise)
})

test('a second offline receipt for one invoice becomes the party’s credit', async () => {
  const { first, second } = await openTwoDevices()
  const party = await createTestParty(first)
  const invoice = await createTestInvoice(first, { party })
  await syncDevices(first, second)

  await recordTestPayment(first, party, 118_000)
  await recordTestPayment(second, party, 118_000)
  await syncDevices(first, second)

  expect(await findLedgerEntry(first.database, invoice.id)).toMatchObject({ remainingPaise: 0 })
  expect(await getPartyBalance(first, party.id)).toBe(-118_000)
})

test('an invalid party is listed with its reason and does not hold back later invoices', async () => {
  const { first, second } = await openTwoDevices()
  await createTestParty(first, { name: 'Invalid', creditDays: -1 })
  await createTestInvoice(first)
  await createTestInvoice(first)

  await syncDevices(first, second)

  expect(await second.database.$count(documents)).toBe(2)
  expect(await listRejectedChanges(first.database)).toMatchObject([
    { reason: 'invalid', summary: { recordType: 'party', name: 'Invalid' } },
  ])
})

test('a failure in the active business does not hold back another', async () => {
  const device = await openOwnerDevice(server)
  await createBusiness(device, device.generateId(), TEST_BUSINESS)
  const active = await openWorkspace(device)
  await createTestParty(device)
  await createTestParty(active)
  device.network.setInterceptor('/sync/push', (request, send) =>
    request.data.includes(active.businessId) ? dropRequest(request, send) : send(request),
  )

  await expect(device.syncNow()).rejects.toMatchObject({ code: 'unreachable' })

  expect(await listQueuedBusinessIds(device.database)).toEqual([active.businessId])
})

test('a sale that was saved before the app restarted syncs afterwards', async () => {
  const phone = { sqlite: createNodeSqlite(createTemporaryDirectory()) }
  const beforeRestart = await openOwnerDevice(server, phone)
  const { number } = await createTestInvoice(beforeRestart)
  await beforeRestart.database.close()

  const afterRestart = await openAnotherDevice(server, beforeRestart, phone)

  const otherPhone = await openAnotherDevice(server, afterRestart)
  expect(await otherPhone.database.select().from(documents)).toMatchObject([{ number }])
})
