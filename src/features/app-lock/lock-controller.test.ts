import { range } from 'es-toolkit'
import { expect, test, vi } from 'vitest'

import { createBusiness } from '@/features/businesses/business-service'
import { countQueuedChanges } from '@/features/sync/outbox-repository'
import { createMemoryBackend } from '@dev/backend/memory-backend'
import { openWorkspace } from '@dev/node/device'
import { createTestParty } from '@dev/testing/factories'
import { TEST_BUSINESS } from '@dev/testing/test-context'
import { createTestPhone } from '@dev/testing/test-phone'

import { createLockController, type LockController, type LockDependencies } from './lock-controller'
import { loadLockRecord } from './lock-record'

const PIN = '482913'
const WRONG_PIN = '000000'

/** A signed-in phone with a PIN, just after a cold start. */
async function createLockedPhone() {
  const phone = await createTestPhone(createMemoryBackend())
  const session = await phone.signIn()
  const onPinCleared = vi.fn()

  function restartLock(overrides: Partial<LockDependencies> = {}) {
    return createLockController({
      ...phone.dependencies,
      biometrics: createBiometrics(true),
      sessionController: phone.controller,
      onPinCleared,
      ...overrides,
    })
  }
  await (await restartLock()).setPin(PIN)
  return {
    ...phone,
    session,
    onPinCleared,
    restartLock,
    lock: await restartLock(),
    getEndReason: () => phone.controller.state.getState().endReason,
    loadRecord: () => loadLockRecord(phone.dependencies.secureStore),
  }
}

function createBiometrics(isMatch: boolean) {
  return { isEnrolled: async () => true, authenticateUser: async () => isMatch }
}

function enterWrongPins(lock: LockController, count: number) {
  return Promise.all(range(count).map(() => lock.verifyPin(WRONG_PIN)))
}

function simulateBackground(lock: LockController, durationMs: number) {
  lock.enterBackground({ wallMs: 0, monotonicMs: 0 })
  lock.enterForeground({ wallMs: durationMs, monotonicMs: durationMs })
}

function isLocked(lock: LockController) {
  return lock.state.getState().isLocked
}

test('a cold start is locked until the correct PIN', async () => {
  const { lock } = await createLockedPhone()

  await lock.verifyPin(WRONG_PIN)
  expect(isLocked(lock)).toBe(true)

  await lock.verifyPin(PIN)
  expect(isLocked(lock)).toBe(false)
})

test('the secure store does not contain the PIN', async () => {
  const { loadRecord } = await createLockedPhone()

  expect(JSON.stringify(await loadRecord())).not.toContain(PIN)
})

test('the same PIN gets a different hash each time', async () => {
  const { lock, loadRecord } = await createLockedPhone()
  const firstRecord = await loadRecord()

  await lock.setPin(PIN)

  expect((await loadRecord())?.pinHash).not.toBe(firstRecord?.pinHash)
})

test.each(['123', '1234567', '12a4'])('%s is not a valid PIN', async (pin) => {
  const { lock } = await createLockedPhone()

  await expect(lock.setPin(pin)).rejects.toThrow(RangeError)
})

test.each([
  [20_000, false],
  [40_000, true],
])('%i ms in the background locks: %s', async (durationMs, expected) => {
  const { lock } = await createLockedPhone()
  await lock.verifyPin(PIN)

  simulateBackground(lock, durationMs)

  expect(isLocked(lock)).toBe(expected)
})

test('a short time in the background does not unlock', async () => {
  const { lock } = await createLockedPhone()

  simulateBackground(lock, 1000)

  expect(isLocked(lock)).toBe(true)
})

test('the app does not lock once the PIN is removed', async () => {
  const { lock } = await createLockedPhone()
  await lock.removePin()

  simulateBackground(lock, 40_000)

  expect(isLocked(lock)).toBe(false)
})

test('the correct PIN on the fifth attempt resets the failure count', async () => {
  const { lock, getEndReason } = await createLockedPhone()
  await enterWrongPins(lock, 4)

  await lock.verifyPin(PIN)
  await enterWrongPins(lock, 4)

  expect(getEndReason()).toBeNull()
})

test('five wrong PINs end the session, also across a restart', async () => {
  const { lock, restartLock, getEndReason } = await createLockedPhone()
  await enterWrongPins(lock, 4)

  await enterWrongPins(await restartLock(), 1)

  expect(getEndReason()).toBe('wrong_pins')
})

test('killing the app during the fifth attempt ends the session at the next start', async () => {
  const { lock, dependencies, restartLock, getEndReason } = await createLockedPhone()
  await enterWrongPins(lock, 4)
  const calculateSha256 = () => Promise.reject(new Error('Process killed'))
  const killedLock = await restartLock({
    cryptography: { ...dependencies.cryptography, calculateSha256 },
  })
  await expect(killedLock.verifyPin(WRONG_PIN)).rejects.toThrow('Process killed')

  await restartLock()

  expect(getEndReason()).toBe('wrong_pins')
})

test('no PIN is compared while attempts cannot be stored', async () => {
  const { lock, dependencies } = await createLockedPhone()
  vi.spyOn(dependencies.secureStore, 'setItem').mockRejectedValue(new Error('Write failed'))

  await expect(lock.verifyPin(PIN)).rejects.toThrow('Write failed')

  expect(isLocked(lock)).toBe(true)
})

test('signing in again clears the PIN and its failure count', async () => {
  const { lock, signIn, session, onPinCleared, loadRecord } = await createLockedPhone()
  await enterWrongPins(lock, 5)

  await signIn(session.user.email)

  await vi.waitFor(() => expect(onPinCleared).toHaveBeenCalled())
  expect(await loadRecord()).toBeNull()
})

test('unsynced work survives five wrong PINs', async () => {
  const { lock, signIn, session } = await createLockedPhone()
  await createBusiness(session.context, session.context.generateId(), TEST_BUSINESS)
  await createTestParty(await openWorkspace(session.context))
  await enterWrongPins(lock, 5)

  const { context } = await signIn(session.user.email)

  expect(await countQueuedChanges(context.database)).toBe(1)
})

test.each([
  { isAllowed: true, isMatch: true, expected: false },
  { isAllowed: true, isMatch: false, expected: true },
  { isAllowed: false, isMatch: true, expected: true },
])(
  'biometrics allowed: $isAllowed, matching: $isMatch, stays locked: $expected',
  async ({ isAllowed, isMatch, expected }) => {
    const { restartLock } = await createLockedPhone()
    const lock = await restartLock({ biometrics: createBiometrics(isMatch) })
    await lock.setBiometricsAllowed(isAllowed)

    await lock.unlockWithBiometrics()

    expect(isLocked(lock)).toBe(expected)
  },
)
