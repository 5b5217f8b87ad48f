import { expect, test } from 'vitest'

import {
  openAnotherDevice,
  openOwnerDevice,
  openStaffDevice,
  syncDevices,
  type TestDevice,
} from '@dev/testing/test-devices'
import { setUpTestServer } from '@dev/testing/test-server'

import { selectWorkspace } from './active-selection'
import { createStore, deleteStore, updateStore } from './store-service'
import { loadWorkspaceState } from './workspace'

const server = setUpTestServer()

async function addGodown(owner: TestDevice) {
  const id = owner.generateId()
  await createStore(owner, owner.businessId, { id, name: 'Godown', address: null })
  return id
}

test('deactivating the open store opens another one', async () => {
  const owner = await openOwnerDevice(server)
  await addGodown(owner)

  await updateStore(owner, owner.storeId, { isActive: false })

  expect((await loadWorkspaceState(owner.database)).workspace?.store.name).toBe('Godown')
})

test('the last active store cannot be deactivated', async () => {
  const owner = await openOwnerDevice(server)
  await deleteStore(owner, await addGodown(owner))

  await expect(updateStore(owner, owner.storeId, { isActive: false })).rejects.toThrow('lastStore')
})

test('two offline phones that each deactivate a store leave both stores available to activate', async () => {
  const first = await openOwnerDevice(server)
  const godownId = await addGodown(first)
  const second = await openAnotherDevice(server, first)

  await updateStore(first, first.storeId, { isActive: false })
  await updateStore(second, godownId, { isActive: false })
  await syncDevices(first, second)

  expect(await loadWorkspaceState(first.database)).toMatchObject({
    status: 'empty',
    businesses: [{ stores: [{ name: 'Main' }, { name: 'Godown' }] }],
  })
})

test('a manager cannot edit a store', async () => {
  const manager = await openStaffDevice(server, await openOwnerDevice(server), 'manager')

  await expect(updateStore(manager, manager.storeId, { name: 'Mine' })).rejects.toThrow('forbidden')
})

test('All stores still covers a deleted store', async () => {
  const owner = await openOwnerDevice(server)
  const { businessId, storeId } = owner
  const godownId = await addGodown(owner)
  await deleteStore(owner, godownId)

  await selectWorkspace(owner, { businessId, storeId, showsAllStores: true })

  expect((await loadWorkspaceState(owner.database)).workspace).toMatchObject({
    stores: [{ name: 'Main' }],
    storeIds: [storeId, godownId],
  })
})

test('retrying a creation with a corrected name renames the store', async () => {
  const owner = await openOwnerDevice(server)
  const id = await addGodown(owner)

  await createStore(owner, owner.businessId, { id, name: 'Warehouse', address: null })

  expect((await loadWorkspaceState(owner.database)).workspace?.stores).toMatchObject([
    { name: 'Main' },
    { name: 'Warehouse' },
  ])
})
