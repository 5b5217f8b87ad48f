import { expect, test, vi } from 'vitest'

import { countQueuedChanges } from '@/features/sync/outbox-repository'
import { openWorkspace } from '@dev/node/device'
import { createTestParty } from '@dev/testing/factories'
import { openOwnerDevice } from '@dev/testing/test-devices'
import { dropRequest, dropResponse } from '@dev/testing/test-network'
import { createTestPhone, type TestPhone } from '@dev/testing/test-phone'
import { setUpTestServer } from '@dev/testing/test-server'

import { createSessionController } from './session-controller'

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000
const server = setUpTestServer()

async function restartApp({ dependencies }: TestPhone, clockOffsetMs = 0) {
  const getTime = () => Date.now() + clockOffsetMs
  return (await createSessionController({ ...dependencies, getTime })).state.getState().session
}

async function signOutWithQueuedChange() {
  const { email } = await openOwnerDevice(server)
  const phone = await createTestPhone(server)
  await createTestParty(await openWorkspace((await phone.signIn(email)).context))
  await phone.controller.endSession('signed_out')
  return { phone, email }
}

test('a restart without a connection reopens the session', async () => {
  const phone = await createTestPhone(server)
  const { user } = await phone.signIn()

  phone.network.setInterceptor('/', dropRequest)

  expect((await restartApp(phone))?.user).toEqual(user)
})

test('a restart after signing out offline opens no session', async () => {
  const phone = await createTestPhone(server)
  await phone.signIn()
  phone.network.setInterceptor('/', dropRequest)

  await phone.controller.endSession('signed_out')

  expect(await restartApp(phone)).toBeNull()
})

test('a 401 ends the session as expired', async () => {
  const { controller, signIn } = await createTestPhone(server)
  const { context } = await signIn()
  await context.api.request('post', '/auth/signout', {})

  await expect(context.syncNow()).rejects.toMatchObject({ status: 401 })

  await vi.waitFor(() =>
    expect(controller.state.getState()).toEqual({ session: null, endReason: 'expired' }),
  )
})

test('the same user finds their outbox after signing in again', async () => {
  const { phone, email } = await signOutWithQueuedChange()

  const { context } = await phone.signIn(email)

  expect(await countQueuedChanges(context.database)).toBe(1)
})

test("another user does not get the previous user's outbox", async () => {
  const { phone } = await signOutWithQueuedChange()

  const { context } = await phone.signIn()

  expect(await countQueuedChanges(context.database)).toBe(0)
})

test('a lost refresh response does not sign the user out', async () => {
  const phone = await createTestPhone(server)
  await phone.signIn()
  const { context } = (await restartApp(phone, TWO_DAYS_MS))!
  phone.network.setInterceptor('/auth/refresh', dropResponse)
  await expect(context.syncNow()).rejects.toMatchObject({ code: 'timeout' })

  phone.network.clearInterceptor()

  await expect(context.syncNow()).resolves.toBeUndefined()
})

test('a refreshed token works after a restart', async () => {
  const phone = await createTestPhone(server)
  await phone.signIn()
  await (await restartApp(phone, TWO_DAYS_MS))!.context.syncNow()

  const { context } = (await restartApp(phone, TWO_DAYS_MS))!

  await expect(context.syncNow()).resolves.toBeUndefined()
})
