import { afterAll, beforeAll, expect, test } from 'vitest'

import { parties, payments } from '@/db/schema'
import { requestInvoiceNumbers } from '@/features/numbering/number-reservation'
import { createTestInvoice, createTestItem, createTestParty } from '@dev/testing/factories'
import { startRestorableServer, type RestorableServer } from '@dev/testing/restorable-server'
import {
  openAnotherDevice,
  openOwnerDevice,
  openStaffDevice,
  syncDevices,
} from '@dev/testing/test-devices'

import { findRecord } from './record-repository'
import { listRejectedChanges } from './rejected-change-repository'

let server: RestorableServer
beforeAll(async () => {
  server = await startRestorableServer()
})
afterAll(() => server.stop())

test('a cashier’s phone sends back the sale that a restored server lost', async () => {
  const owner = await openOwnerDevice(server)
  const item = await createTestItem(owner)
  await owner.syncNow()
  const cashier = await openStaffDevice(server, owner, 'cashier')
  const restoreBackup = await server.createBackup()
  const { id, number, lines, createdBy } = await createTestInvoice(cashier, { item })
  await cashier.syncNow()

  await restoreBackup()
  await syncDevices(cashier, owner)

  expect(await findRecord(owner.database, 'document', id)).toMatchObject({
    number,
    lines,
    createdBy,
  })
  expect(await owner.database.$count(payments)).toBe(1)
  expect(await listRejectedChanges(cashier.database)).toEqual([])
})

test('a phone misses no record whose version a restored server has used again', async () => {
  const first = await openOwnerDevice(server)
  const second = await openAnotherDevice(server, first)
  const restoreBackup = await server.createBackup()
  await createTestParty(first)
  await first.syncNow()

  await restoreBackup()
  await createTestParty(second)
  await createTestParty(second)
  await syncDevices(second, first)

  expect(await first.database.$count(parties)).toBe(3)
  expect(await second.database.$count(parties)).toBe(3)
})

test('a phone gives up the number block that a restored server hands out again', async () => {
  const owner = await openOwnerDevice(server)
  const first = await openAnotherDevice(server, owner)
  const second = await openAnotherDevice(server, owner)
  const restoreBackup = await server.createBackup()
  await requestInvoiceNumbers(first)
  await createTestParty(first)
  await first.syncNow()

  await restoreBackup()
  await requestInvoiceNumbers(second)
  await syncDevices(first, second)

  expect((await createTestInvoice(first)).number).not.toBe((await createTestInvoice(second)).number)
})
