import { describe, expect, test } from 'vitest'

import { numberBlocks } from '@/db/schema'
import { updateItem } from '@/features/items/item-service'
import { findLedgerEntry } from '@/features/payments/ledger-repository'
import { createTestInvoice, createTestItem, createTestParty } from '@dev/testing/factories'
import { editTestDocument } from '@dev/testing/linked-documents'
import {
  assignRole,
  openAnotherDevice,
  openOwnerDevice,
  openStaffDevice,
  syncDevices,
} from '@dev/testing/test-devices'
import { setUpTestServer } from '@dev/testing/test-server'

import { listQueuedChanges } from './outbox-repository'
import { findRecord } from './record-repository'
import { listRejectedChanges } from './rejected-change-repository'
import {
  discardRejectedChange,
  renumberRejectedDocument,
  retryRejectedChanges,
} from './rejected-change-service'

const server = setUpTestServer()

describe('a demoted manager’s rejected changes', () => {
  async function rejectItemChanges() {
    const owner = await openOwnerDevice(server)
    const manager = await openStaffDevice(server, owner, 'manager')
    const item = await createTestItem(manager)
    await updateItem(manager, item.id, { name: 'Renamed' })
    const queuedChanges = await listQueuedChanges(manager.database, manager.businessId, 2)
    await assignRole(owner, manager, 'cashier')
    await manager.syncNow()
    return { owner, manager, item, queuedChanges }
  }

  test('return to the front of the outbox with their ids and timestamps', async () => {
    const { manager, queuedChanges } = await rejectItemChanges()
    await createTestParty(manager)

    await retryRejectedChanges(manager)

    expect(await listQueuedChanges(manager.database, manager.businessId, 2)).toEqual(queuedChanges)
  })

  test('are saved by a retry once the role is restored', async () => {
    const { owner, manager, item } = await rejectItemChanges()
    await assignRole(owner, manager, 'manager')

    await retryRejectedChanges(manager)
    await syncDevices(manager, owner)

    expect(await findRecord(owner.database, 'item', item.id)).toMatchObject({ name: 'Renamed' })
    expect(await listRejectedChanges(manager.database)).toEqual([])
  })

  test('are listed again after a retry that fails', async () => {
    const { manager } = await rejectItemChanges()
    const rejectedChanges = await listRejectedChanges(manager.database)

    await retryRejectedChanges(manager)
    await manager.syncNow()

    expect(rejectedChanges).toHaveLength(2)
    expect(await listRejectedChanges(manager.database)).toEqual(rejectedChanges)
  })
})

describe('a bill whose number another phone has used', () => {
  async function rejectEditedInvoice() {
    const first = await openOwnerDevice(server)
    const second = await openAnotherDevice(server, first)
    await second.database
      .insert(numberBlocks)
      .values(await first.database.select().from(numberBlocks))
    await createTestInvoice(first)
    const invoice = await editTestDocument(second, await createTestInvoice(second), {
      ratePaise: 5000,
    })
    await createTestParty(second, { creditDays: -1 })
    await syncDevices(first, second)
    const [change] = await listRejectedChanges(second.database)
    return { first, second, invoice, change: change! }
  }

  test('is kept as the phone last showed it', async () => {
    const { change, invoice } = await rejectEditedInvoice()

    expect(change).toMatchObject({ reason: 'duplicate_number', document: invoice })
  })

  test('syncs with its edit and payment after Renumber', async () => {
    const { first, second, invoice, change } = await rejectEditedInvoice()

    const number = await renumberRejectedDocument(second, change.id)
    await syncDevices(second, first)

    expect(number).toMatch(/^INV\/.*\/0002$/)
    expect(await findRecord(first.database, 'document', invoice.id)).toMatchObject({
      number,
      lines: invoice.lines,
    })
    expect(await findLedgerEntry(first.database, invoice.id)).toMatchObject({ remainingPaise: 0 })
  })

  test('cannot be renumbered twice', async () => {
    const { second, change } = await rejectEditedInvoice()
    await renumberRejectedDocument(second, change.id)

    await expect(renumberRejectedDocument(second, change.id)).rejects.toThrow('errors.notFound')
  })

  test('is discarded with its edit, and without unrelated changes', async () => {
    const { second, change } = await rejectEditedInvoice()

    await discardRejectedChange(second, change.id)

    expect(await listRejectedChanges(second.database)).toMatchObject([
      { summary: { recordType: 'party' } },
    ])
  })
})
