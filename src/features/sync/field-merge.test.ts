import { expect, test } from 'vitest'

import { cancelDocument } from '@/features/documents/document-service'
import { updateItem } from '@/features/items/item-service'
import { deleteParty, updateParty } from '@/features/parties/party-service'
import { createTestInvoice, createTestItem, createTestParty } from '@dev/testing/factories'
import { editTestDocument } from '@dev/testing/linked-documents'
import {
  openAnotherDevice,
  openOwnerDevice,
  openStaffDevice,
  syncDevices,
} from '@dev/testing/test-devices'
import { setUpTestServer } from '@dev/testing/test-server'

import { commitChange } from './change-service'
import { findRecord } from './record-repository'
import { listRejectedChanges } from './rejected-change-repository'

const YEAR_MS = 365 * 24 * 60 * 60 * 1000

const server = setUpTestServer()

/** `earlier` has a stopped clock, so its edits date from before the sync of `later`. */
async function openDevicesWithRecords() {
  const stoppedTime = Date.now()
  const earlier = await openOwnerDevice(server, { getTime: () => stoppedTime })
  const item = await createTestItem(earlier)
  const invoice = await createTestInvoice(earlier, { item })
  await earlier.syncNow()
  return { earlier, later: await openAnotherDevice(server, earlier), item, invoice }
}

test('edits of different fields are both kept', async () => {
  const { earlier, later, item } = await openDevicesWithRecords()
  await updateItem(earlier, item.id, { name: 'Copper Kettle' })
  await updateItem(later, item.id, { sku: 'K-1' })

  await syncDevices(later, earlier)

  expect(await findRecord(later.database, 'item', item.id)).toMatchObject({
    name: 'Copper Kettle',
    sku: 'K-1',
  })
})

test('the later edit of a field wins although it arrives first', async () => {
  const { earlier, later, item } = await openDevicesWithRecords()
  await updateItem(earlier, item.id, { name: 'Earlier' })
  await updateItem(later, item.id, { name: 'Later' })

  await syncDevices(later, earlier)

  expect(await findRecord(earlier.database, 'item', item.id)).toMatchObject({ name: 'Later' })
})

test('a sale price and its includes-tax flag come from the same edit', async () => {
  const { earlier, later, item } = await openDevicesWithRecords()
  await updateItem(earlier, item.id, { priceIncludesTax: true })
  await updateItem(later, item.id, { salePricePaise: 90_000 })

  await syncDevices(later, earlier)

  expect(await findRecord(earlier.database, 'item', item.id)).toMatchObject({
    salePricePaise: 90_000,
    priceIncludesTax: false,
  })
})

test('a document’s lines and totals come from the same edit', async () => {
  const { earlier, later, invoice } = await openDevicesWithRecords()
  await editTestDocument(earlier, invoice, { placeOfSupply: '29' })
  const { lines, grandTotalPaise } = await editTestDocument(later, invoice, { ratePaise: 5000 })

  await syncDevices(later, earlier)

  expect(await findRecord(earlier.database, 'document', invoice.id)).toMatchObject({
    placeOfSupply: '27',
    lines,
    grandTotalPaise,
  })
})

test('a later edit does not undo a cancellation', async () => {
  const { earlier, later, invoice } = await openDevicesWithRecords()
  await cancelDocument(earlier, invoice.id)
  await editTestDocument(later, invoice, { ratePaise: 5000 })

  await syncDevices(earlier, later)

  expect(await findRecord(later.database, 'document', invoice.id)).toMatchObject({
    cancelledAt: expect.any(Number),
  })
})

test('an edit from a phone set years ahead loses to the next edit', async () => {
  let clockErrorMs = 0
  const wrong = await openOwnerDevice(server, { getTime: () => Date.now() + clockErrorMs })
  const item = await createTestItem(wrong)
  clockErrorMs = 3 * YEAR_MS
  await updateItem(wrong, item.id, { name: 'Wrong clock' })
  await wrong.syncNow()
  const correct = await openAnotherDevice(server, wrong)

  await updateItem(correct, item.id, { name: 'Correct clock' })
  await syncDevices(correct, wrong)

  expect(await findRecord(wrong.database, 'item', item.id)).toMatchObject({ name: 'Correct clock' })
})

test('a cashier’s edit of a customer that another phone deleted is accepted', async () => {
  const owner = await openOwnerDevice(server)
  const cashier = await openStaffDevice(server, owner, 'cashier')
  const party = await createTestParty(owner)
  await syncDevices(owner, cashier)
  await deleteParty(owner, party.id)
  await updateParty(cashier, party.id, { creditDays: 7 })

  await syncDevices(owner, cashier)

  expect(await findRecord(owner.database, 'party', party.id)).toMatchObject({
    creditDays: 7,
    deletedAt: expect.any(Number),
  })
})

test('a cashier’s deletion of a customer is rejected', async () => {
  const cashier = await openStaffDevice(server, await openOwnerDevice(server), 'cashier')
  const party = await createTestParty(cashier)
  await commitChange(cashier, (change) => change.updateRecord('party', party.id, { deletedAt: 1 }))

  await cashier.syncNow()

  expect(await listRejectedChanges(cashier.database)).toMatchObject([{ reason: 'forbidden' }])
})
