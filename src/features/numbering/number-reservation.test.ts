import { cpSync } from 'node:fs'

import { range } from 'es-toolkit'
import { expect, test } from 'vitest'

import { numberBlocks, numberRequests, numberSeries } from '@/db/schema'
import { createMemorySecureStore } from '@dev/node/dependencies'
import { createNodeSqlite } from '@dev/node/sqlite'
import { createTestInvoice, createTestItem } from '@dev/testing/factories'
import { createTemporaryDirectory } from '@dev/testing/temporary-directory'
import {
  openAnotherDevice,
  openOwnerDevice,
  openStaffDevice,
  type TestDevice,
} from '@dev/testing/test-devices'
import { dropResponse } from '@dev/testing/test-network'
import { setUpTestServer } from '@dev/testing/test-server'

import {
  prepareStoreForBilling,
  refillChangedSeries,
  requestInvoiceNumbers,
  requestNumbers,
} from './number-reservation'

const IN_JANUARY = { getTime: () => Date.parse('2027-01-08') }

const server = setUpTestServer()

async function issueNumber(device: TestDevice) {
  return (await createTestInvoice(device)).number
}

test('a store with one phone has no gaps between blocks', async () => {
  const device = await openOwnerDevice(server)
  const item = await createTestItem(device)
  const sequences = []

  for (let count = 1; count <= 45; count++) {
    sequences.push(Number((await createTestInvoice(device, { item })).number.slice(-4)))
    if (count % 10 === 0) await device.syncNow()
  }

  expect(sequences).toEqual(range(1, 46))
})

test('a staff member reserves the next block on opening a store', async () => {
  const owner = await openOwnerDevice(server, IN_JANUARY)
  const manager = await openStaffDevice(server, owner, 'manager', IN_JANUARY)

  await prepareStoreForBilling(manager)
  await manager.syncNow()

  expect(await issueNumber(manager)).toBe('INV/26-27/0021')
})

test('an owner who only views a store reserves nothing', async () => {
  const viewer = await openAnotherDevice(server, await openOwnerDevice(server))

  await prepareStoreForBilling(viewer)
  await viewer.syncNow()

  expect(await viewer.database.$count(numberBlocks)).toBe(0)
})

test('an owner who has billed in a store reserves a block on opening it on a new phone', async () => {
  const oldPhone = await openOwnerDevice(server)
  await issueNumber(oldPhone)
  await oldPhone.syncNow()
  const newPhone = await openAnotherDevice(server, oldPhone)

  await prepareStoreForBilling(newPhone)
  await newPhone.syncNow()

  expect(await issueNumber(newPhone)).toMatch(/^INV\//)
})

test('a lost response wastes no block', async () => {
  const device = await openAnotherDevice(
    server,
    await openOwnerDevice(server, IN_JANUARY),
    IN_JANUARY,
  )
  await requestInvoiceNumbers(device)
  device.network.setInterceptor('/numbers/reserve', dropResponse)
  await expect(device.syncNow()).rejects.toMatchObject({ code: 'timeout' })

  device.network.clearInterceptor()
  await device.syncNow()

  expect(await issueNumber(device)).toBe('INV/26-27/0021')
})

test('a phone that synced in March bills offline on 1 April in the normal series', async () => {
  let date = '2027-02-20'
  const device = await openOwnerDevice(server, { getTime: () => Date.parse(date) })
  date = '2027-03-01'
  await prepareStoreForBilling(device)
  await device.syncNow()

  date = '2027-04-01'

  expect(await issueNumber(device)).toBe('INV/27-28/0001')
})

test('a refused request is dropped without failing the sync', async () => {
  const cashier = await openStaffDevice(server, await openOwnerDevice(server), 'cashier')
  await requestNumbers(cashier, 'purchase_bill', '2027-01-08')

  await cashier.syncNow()

  expect(await cashier.database.$count(numberRequests)).toBe(0)
})

test('a raised start requests a block only for a series that the phone was using', async () => {
  const device = await openOwnerDevice(server, IN_JANUARY)
  const raisedSeries = await device.database
    .update(numberSeries)
    .set({ startNumber: 501, startFiscalYear: '26-27' })
    .returning()

  await refillChangedSeries(device, device.database, raisedSeries)

  expect(await device.database.select().from(numberRequests)).toMatchObject([
    { documentType: 'invoice' },
  ])
})

test('a database restored on another phone uses neither its blocks nor its overflow code', async () => {
  const [oldDirectory, newDirectory] = [createTemporaryDirectory(), createTemporaryDirectory()]
  const oldPhone = await openOwnerDevice(server, {
    ...IN_JANUARY,
    sqlite: createNodeSqlite(oldDirectory),
  })
  cpSync(oldDirectory, newDirectory, { recursive: true })

  const newPhone = await openAnotherDevice(server, oldPhone, {
    ...IN_JANUARY,
    sqlite: createNodeSqlite(newDirectory),
  })

  expect(await issueNumber(newPhone)).toBe('XI02/26-27/0001')
})

test('a phone keeps its blocks when its user signs in again', async () => {
  const phone = {
    ...IN_JANUARY,
    sqlite: createNodeSqlite(createTemporaryDirectory()),
    secureStore: createMemorySecureStore(),
  }

  const laterSession = await openAnotherDevice(server, await openOwnerDevice(server, phone), phone)

  expect(await issueNumber(laterSession)).toBe('INV/26-27/0001')
})
