import { expect, test } from 'vitest'

import { cancelDocument } from '@/features/documents/document-service'
import { createTestInvoice, createTestParty } from '@dev/testing/factories'
import { editTestDocument } from '@dev/testing/linked-documents'
import { openOwnerDevice, openStaffDevice, syncDevices } from '@dev/testing/test-devices'
import { setUpTestServer } from '@dev/testing/test-server'

import { listHistoryPage } from './history-service'

const server = setUpTestServer()

test('the history lists who made, edited and cancelled a bill, newest first', async () => {
  const owner = await openOwnerDevice(server)
  const manager = await openStaffDevice(server, owner, 'manager')
  const [ownerName, managerName] = [owner, manager].map(({ email }) => email.split('@')[0])
  const invoice = await createTestInvoice(owner, { party: await createTestParty(owner) })
  await syncDevices(owner, manager)
  await editTestDocument(manager, invoice, { ratePaise: 90_000 })
  await syncDevices(manager, owner)
  await cancelDocument(owner, invoice.id, 'Wrong party')
  await owner.syncNow()

  expect((await listHistoryPage(owner, invoice.id, null)).rows).toMatchObject([
    { action: 'cancelled', userName: ownerName, changes: [{ after: 'Wrong party' }] },
    {
      action: 'edited',
      userName: managerName,
      changes: [
        { label: 'Steel Kettle · Rate', before: '₹1,000', after: '₹900' },
        { label: 'Total', before: '₹1,180', after: '₹1,062' },
      ],
    },
    { action: 'created', userName: ownerName, changes: [{ after: '₹1,180' }] },
  ])
})

test('a bill that has not synced has no entries yet', async () => {
  const owner = await openOwnerDevice(server)
  const invoice = await createTestInvoice(owner)

  expect(await listHistoryPage(owner, invoice.id, null)).toEqual({ rows: [], nextCursor: null })
})
