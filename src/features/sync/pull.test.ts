import { statSync } from 'node:fs'
import path from 'node:path'

import { describe, expect, test, vi } from 'vitest'

import { getDatabaseFileName } from '@/features/auth/user-session'
import { loadWorkspaceState } from '@/features/businesses/workspace'
import { updateParty } from '@/features/parties/party-service'
import { openNodeDevice } from '@dev/node/device'
import { createNodeSqlite } from '@dev/node/sqlite'
import { loadAllRecords } from '@dev/testing/derived-tables'
import { createTestInvoice, createTestItem, createTestParty } from '@dev/testing/factories'
import { createTemporaryDirectory } from '@dev/testing/temporary-directory'
import {
  assignRole,
  openAnotherDevice,
  openOwnerDevice,
  openStaffDevice,
  revokeMember,
  syncDevices,
} from '@dev/testing/test-devices'
import {
  createTestNetwork,
  dropRequest,
  dropResponse,
  type Interceptor,
} from '@dev/testing/test-network'
import { setUpTestServer } from '@dev/testing/test-server'

import { pullBusiness } from './pull'
import { findRecord } from './record-repository'
import { listRejectedChanges } from './rejected-change-repository'

const server = setUpTestServer()

const sendWithSmallPage: Interceptor = (request, send) =>
  send({ ...request, params: { ...request.params, limit: 6 } })

describe('a first sync', () => {
  async function openUnsyncedDevice() {
    const { email, businessId, database } = await openOwnerDevice(server)
    const network = createTestNetwork(server)
    const { context } = await openNodeDevice(network, email)
    return { context, network, businessId, expectedRecords: await loadAllRecords(database) }
  }

  async function openInterruptedDevice() {
    const device = await openUnsyncedDevice()
    device.network.setInterceptor('/sync/pull', (request, send) =>
      request.params.since ? dropRequest(request, send) : sendWithSmallPage(request, send),
    )
    await expect(device.context.syncNow()).rejects.toMatchObject({ code: 'unreachable' })
    return device
  }

  test('reports its progress after each page but the last', async () => {
    const { context, network, businessId } = await openUnsyncedDevice()
    const onPullProgress = vi.fn()
    network.setInterceptor('/sync/pull', sendWithSmallPage)

    await pullBusiness(context, businessId, { onPullProgress })

    expect(onPullProgress.mock.calls).toEqual([[6 / 15], [12 / 15]])
  })

  test('opens no store while it is incomplete', async () => {
    const { context } = await openInterruptedDevice()

    expect(await loadWorkspaceState(context.database)).toMatchObject({ status: 'downloading' })
  })

  test('resumes after the last stored page', async () => {
    const { context, network, expectedRecords } = await openInterruptedDevice()
    let receivedCount = 0
    network.setInterceptor('/sync/pull', async (request, send) => {
      const response = await send(request)
      receivedCount += JSON.parse(response.data).records.length
      return response
    })

    await context.syncNow()

    expect(receivedCount).toBe(expectedRecords.length - 6)
    expect(await loadAllRecords(context.database)).toEqual(expectedRecords)
  })

  test('leaves no write-ahead log for a sale to checkpoint', async () => {
    const { email, businessId, userId } = await openOwnerDevice(server)
    const directory = createTemporaryDirectory()
    const { context } = await openNodeDevice(server, email, { sqlite: createNodeSqlite(directory) })

    await pullBusiness(context, businessId)

    expect(statSync(path.join(directory, `${getDatabaseFileName(userId)}-wal`)).size).toBe(0)
  })

  test('halves its page size after a timeout', async () => {
    const { context, network } = await openUnsyncedDevice()
    const limits: number[] = []
    network.setInterceptor('/sync/pull', (request, send) => {
      limits.push(request.params.limit)
      return request.params.limit > 200 ? dropResponse(request, send) : send(request)
    })

    await context.syncNow()

    expect(limits).toEqual([500, 250, 125])
  })
})

test('a pulled record is shown with the queued edits replayed on it', async () => {
  const first = await openOwnerDevice(server)
  const second = await openAnotherDevice(server, first)
  const party = await createTestParty(first)
  await syncDevices(first, second)
  await updateParty(second, party.id, { name: 'Queued' })
  await updateParty(first, party.id, { name: 'Pulled', creditDays: 7 })
  await first.syncNow()

  await pullBusiness(second, second.businessId)

  expect(await findRecord(second.database, 'party', party.id)).toMatchObject({
    name: 'Queued',
    creditDays: 7,
  })
})

describe('a member whose access changes', () => {
  async function openOwnerAndManager() {
    const owner = await openOwnerDevice(server)
    const item = await createTestItem(owner)
    const party = await createTestParty(owner)
    await owner.syncNow()
    return { owner, item, party, manager: await openStaffDevice(server, owner, 'manager') }
  }

  test('keeps an unsynced bill through the reset', async () => {
    const { owner, manager, item } = await openOwnerAndManager()
    const invoice = await createTestInvoice(manager, { item })
    await assignRole(owner, manager, 'cashier')

    await pullBusiness(manager, manager.businessId)

    expect(await findRecord(manager.database, 'item', item.id)).toMatchObject({
      purchasePricePaise: null,
    })
    expect(await findRecord(manager.database, 'document', invoice.id)).toEqual(invoice)
  })

  test('keeps an unsynced edit through the reset', async () => {
    const { owner, manager, party } = await openOwnerAndManager()
    await updateParty(manager, party.id, { name: 'Queued' })
    await assignRole(owner, manager, 'cashier')
    manager.network.setInterceptor('/sync/pull', sendWithSmallPage)

    await pullBusiness(manager, manager.businessId)

    expect(await findRecord(manager.database, 'party', party.id)).toMatchObject({ name: 'Queued' })
  })

  test('holds no records once revoked', async () => {
    const { owner, manager } = await openOwnerAndManager()
    await revokeMember(owner, manager)

    await manager.syncNow()

    expect(await loadAllRecords(manager.database)).toEqual([])
  })

  test('finds under Not saved only the bills that had not reached the server when revoked', async () => {
    const { owner, manager, item } = await openOwnerAndManager()
    await createTestInvoice(manager, { item })
    manager.network.setInterceptor('/sync/push', dropResponse)
    await expect(manager.syncNow()).rejects.toMatchObject({ code: 'timeout' })
    manager.network.clearInterceptor()
    const unsentInvoice = await createTestInvoice(manager, { item })
    await revokeMember(owner, manager)

    await manager.syncNow()

    expect(await listRejectedChanges(manager.database)).toMatchObject([
      { reason: 'forbidden', document: unsentInvoice },
    ])
  })
})
