import { expect, test, vi } from 'vitest'

import { parties } from '@/db/schema'
import { updateParty } from '@/features/parties/party-service'
import { createTestParty } from '@dev/testing/factories'
import { openOwnerDevice } from '@dev/testing/test-devices'
import {
  dropRequest,
  dropResponse,
  respondWith,
  runBeforeResponse,
} from '@dev/testing/test-network'
import { setUpTestServer } from '@dev/testing/test-server'

import { countQueuedChanges, listQueuedChanges } from './outbox-repository'
import { pushOutbox } from './push'
import { findRecord } from './record-repository'
import { listRejectedChanges } from './rejected-change-repository'

const server = setUpTestServer()

const respondWithCode = (status: number, code: string) => respondWith(status, { code, message: '' })

async function openDeviceWithChanges(changeCount: number) {
  const device = await openOwnerDevice(server)
  for (let index = 0; index < changeCount; index++)
    await createTestParty(device, { name: `Party ${index}` })
  return device
}

test('a push sends at most 200 changes in one request', async () => {
  const device = await openDeviceWithChanges(201)
  const batchSizes: number[] = []
  device.network.setInterceptor('/sync/push', (request, send) => {
    batchSizes.push(JSON.parse(request.data).changes.length)
    return send(request)
  })

  await pushOutbox(device, device.businessId)

  expect(batchSizes).toEqual([200, 1])
})

test.each([
  ['a timeout', dropResponse],
  ['status 413', respondWith(413, 'Content Too Large')],
])('%s halves the batch', async (_name, fault) => {
  const device = await openDeviceWithChanges(8)
  const batchSizes: number[] = []
  device.network.setInterceptor('/sync/push', (request, send) => {
    const batchSize = JSON.parse(request.data).changes.length
    batchSizes.push(batchSize)
    return batchSize > 2 ? fault(request, send) : send(request)
  })

  await pushOutbox(device, device.businessId)

  expect(batchSizes).toEqual([8, 4, 2, 2, 2, 2])
})

test.each([
  ['a lost request', dropRequest],
  ['a timeout', dropResponse],
  ['status 500', respondWith(500, 'Internal Server Error')],
  ['status 429', respondWithCode(429, 'rate_limited')],
  ['status 401', respondWithCode(401, 'unauthorized')],
  ['a captive portal', respondWith(200, '<html>Sign in</html>')],
  ['status 403 from a proxy', respondWith(403, '<html>Blocked</html>')],
  ['a response without results', respondWith(200, { results: [], serverTime: 0 })],
])('%s leaves the outbox untouched', async (_name, fault) => {
  const device = await openDeviceWithChanges(2)
  const queuedChanges = await listQueuedChanges(device.database, device.businessId, 2)
  device.network.setInterceptor('/sync/push', fault)

  await expect(pushOutbox(device, device.businessId)).rejects.toMatchObject({ name: 'ApiError' })

  expect(await listQueuedChanges(device.database, device.businessId, 2)).toEqual(queuedChanges)
})

test.each([
  ['too_large', respondWith(413, 'Content Too Large')],
  ['invalid', respondWithCode(422, 'invalid_request')],
])(
  'a change that fails every request that holds it is rejected alone as %s',
  async (reason, fault) => {
    const device = await openDeviceWithChanges(3)
    device.network.setInterceptor('/sync/push', (request, send) =>
      request.data.includes('Party 1') ? fault(request, send) : send(request),
    )

    await pushOutbox(device, device.businessId)

    expect(await countQueuedChanges(device.database)).toBe(0)
    expect(await listRejectedChanges(device.database)).toMatchObject([
      { reason, summary: { name: 'Party 1' } },
    ])
  },
)

test('a push refused with 403 rejects its changes and restores the server copy', async () => {
  const device = await openOwnerDevice(server)
  const party = await createTestParty(device)
  await device.syncNow()
  const serverCopy = await findRecord(device.database, 'party', party.id)
  await updateParty(device, party.id, { name: 'First edit' })
  await updateParty(device, party.id, { name: 'Second edit' })
  device.network.setInterceptor('/sync/push', respondWithCode(403, 'forbidden'))

  await pushOutbox(device, device.businessId)

  expect(await listRejectedChanges(device.database)).toMatchObject([
    { reason: 'forbidden' },
    { reason: 'forbidden' },
  ])
  expect(await findRecord(device.database, 'party', party.id)).toEqual(serverCopy)
})

test('a rejected creation disappears from the phone and is reported', async () => {
  const device = await openOwnerDevice(server)
  const onChangesRejected = vi.fn()
  await createTestParty(device, { creditDays: -1 })

  await pushOutbox(device, device.businessId, { onChangesRejected })

  expect(await device.database.$count(parties)).toBe(0)
  expect(onChangesRejected).toHaveBeenCalledExactlyOnceWith(1)
})

test('an edit made during a push stays visible when the push result arrives', async () => {
  const device = await openOwnerDevice(server)
  const party = await createTestParty(device)
  const editThenDisconnect = runBeforeResponse(async () => {
    await updateParty(device, party.id, { name: 'Edited' })
    device.network.setInterceptor('/', dropRequest)
  })
  device.network.setInterceptor('/sync/push', editThenDisconnect)

  await expect(pushOutbox(device, device.businessId)).rejects.toMatchObject({ code: 'unreachable' })

  expect(await findRecord(device.database, 'party', party.id)).toMatchObject({
    name: 'Edited',
    syncedAt: null,
  })
})
