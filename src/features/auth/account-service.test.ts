import { readdirSync } from 'node:fs'

import { expect, test } from 'vitest'

import { findRecord } from '@/features/sync/record-repository'
import { openWorkspace } from '@dev/node/device'
import { createTestInvoice, createTestItem, createTestParty } from '@dev/testing/factories'
import { openOwnerDevice, openStaffDevice } from '@dev/testing/test-devices'
import { dropRequest, dropResponse, respondWith } from '@dev/testing/test-network'
import { createTestPhone } from '@dev/testing/test-phone'
import { setUpTestServer } from '@dev/testing/test-server'

import { deleteAccount, renameUser } from './account-service'
import { loadCredentials } from './credentials'
import { getDatabaseFileName } from './user-session'

const server = setUpTestServer()

async function signInCashierWithQueuedInvoice() {
  const owner = await openOwnerDevice(server)
  const item = await createTestItem(owner)
  await owner.syncNow()
  const phone = await createTestPhone(server)
  const session = await phone.signIn((await openStaffDevice(server, owner, 'cashier')).email)
  const invoice = await createTestInvoice(await openWorkspace(session.context), { item })
  return { owner, phone, session, invoice }
}

test('a new display name is stored with the credentials', async () => {
  const phone = await createTestPhone(server)

  await renameUser(await phone.signIn(), 'Ramesh Gupta')

  const credentials = await loadCredentials(phone.dependencies.secureStore)
  expect(credentials?.user.displayName).toBe('Ramesh Gupta')
})

test("deleting an account erases the user's database file", async () => {
  const phone = await createTestPhone(server)
  const session = await phone.signIn()
  const fileName = getDatabaseFileName(session.user.id)
  expect(readdirSync(phone.databaseDirectory)).toContain(fileName)

  await deleteAccount(session, phone.controller)

  expect(readdirSync(phone.databaseDirectory)).not.toContain(fileName)
})

test('a deletion whose reply is lost erases the database file at the next sync', async () => {
  const phone = await createTestPhone(server)
  const session = await phone.signIn()
  phone.network.setInterceptor('/auth/account', dropResponse)
  await expect(deleteAccount(session, phone.controller)).rejects.toThrow('timeout')

  await expect(session.context.syncNow()).rejects.toThrow('unauthorized')

  await expect
    .poll(() => readdirSync(phone.databaseDirectory))
    .not.toContain(getDatabaseFileName(session.user.id))
})

test('a 401 after a deletion that never arrived keeps unsynced changes', async () => {
  const phone = await createTestPhone(server)
  const session = await phone.signIn((await openOwnerDevice(server)).email)
  const context = await openWorkspace(session.context)
  phone.network.setInterceptor('/auth/account', dropRequest)
  await expect(deleteAccount(session, phone.controller)).rejects.toThrow('unreachable')
  await createTestParty(context)
  phone.network.setInterceptor('/', respondWith(401, { code: 'unauthorized', message: '' }))

  await expect(context.syncNow()).rejects.toThrow('unauthorized')

  await expect.poll(() => phone.controller.state.getState().endReason).toBe('expired')
})

test("a cashier's queued invoice reaches the owner when the cashier's account is deleted", async () => {
  const { owner, phone, session, invoice } = await signInCashierWithQueuedInvoice()

  await deleteAccount(session, phone.controller)

  await owner.syncNow()
  expect(await findRecord(owner.database, 'document', invoice.id)).not.toBeNull()
})

test("deletion is refused while a change for another owner's business cannot sync", async () => {
  const { phone, session } = await signInCashierWithQueuedInvoice()
  phone.network.setInterceptor('/sync/push', dropRequest)

  await expect(deleteAccount(session, phone.controller)).rejects.toThrow('account.deleteUnsynced')
})

test("an unsynced change in the user's own business does not block deletion", async () => {
  const phone = await createTestPhone(server)
  const session = await phone.signIn((await openOwnerDevice(server)).email)
  await createTestParty(await openWorkspace(session.context))
  phone.network.setInterceptor('/sync/push', dropRequest)

  await deleteAccount(session, phone.controller)

  expect(phone.controller.state.getState().endReason).toBe('account_deleted')
})
