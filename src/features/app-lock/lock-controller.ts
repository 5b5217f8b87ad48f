import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { SessionController } from '@/features/auth/session-controller'
import { translate } from '@/i18n/translate'
import type { AppServices } from '@/platform/services'

import { hasBackgroundTimedOut, type ClockReading } from './background-timeout'
import {
  createLockRecord,
  hashPin,
  loadLockRecord,
  LOCK_RECORD_KEY,
  MAX_FAILURE_COUNT,
  saveLockRecord,
  type LockRecord,
} from './lock-record'

export interface LockState {
  /** Null while the lock is off or nobody is signed in. */
  record: LockRecord | null
  isLocked: boolean
  /** Null in the foreground. */
  backgroundStart: ClockReading | null
}

export interface LockController {
  state: StoreApi<LockState>
  /** Turns the lock on, or replaces its PIN. */
  setPin(pin: string): Promise<void>
  removePin(): Promise<void>
  setBiometricsAllowed(allowsBiometrics: boolean): Promise<void>
  /** The correct PIN unlocks the app. The fifth wrong one in a row ends the session. */
  verifyPin(pin: string): Promise<boolean>
  unlockWithBiometrics(): Promise<void>
  enterBackground(clocks: ClockReading): void
  enterForeground(clocks: ClockReading): void
}

export interface LockDependencies extends Pick<
  AppServices,
  'biometrics' | 'crashReporter' | 'cryptography' | 'secureStore'
> {
  sessionController: SessionController
  /** Called when a sign-in has turned the lock off. */
  onPinCleared(): void
}

/** Starts locked when a session was restored and a PIN is stored. */
export async function createLockController(
  dependencies: LockDependencies,
): Promise<LockController> {
  const { biometrics, crashReporter, cryptography, secureStore, sessionController } = dependencies
  const state = createStore<LockState>(() => ({
    record: null,
    isLocked: false,
    backgroundStart: null,
  }))
  // Concurrent attempts would otherwise read the same failure count.
  const mutex = new Mutex()

  function publishRecord(record: LockRecord): void {
    // The session can expire while `record` is being stored.
    if (sessionController.state.getState().session) state.setState({ record })
  }

  async function replaceRecord(record: LockRecord): Promise<void> {
    await saveLockRecord(secureStore, record)
    publishRecord(record)
  }

  async function updateRecord(changes: Partial<LockRecord>): Promise<void> {
    const { record } = state.getState()
    if (record) await replaceRecord({ ...record, ...changes })
  }

  async function setPin(pin: string): Promise<void> {
    const { record } = state.getState()
    await replaceRecord(await createLockRecord(cryptography, pin, record?.allowsBiometrics))
  }

  async function removePin(): Promise<void> {
    await secureStore.deleteItem(LOCK_RECORD_KEY)
    state.setState({ record: null, isLocked: false })
  }

  async function unlockApp(): Promise<void> {
    await updateRecord({ failureCount: 0 })
    state.setState({ isLocked: false })
  }

  async function enforceFailureLimit(): Promise<void> {
    const { record } = state.getState()
    if (record && record.failureCount >= MAX_FAILURE_COUNT) {
      await sessionController.endSession('wrong_pins')
    }
  }

  async function verifyPin(pin: string): Promise<boolean> {
    await enforceFailureLimit()
    const { record } = state.getState()
    if (!record) return false

    // Stored before the comparison, so that killing the app cannot discard a failure.
    const failedRecord = { ...record, failureCount: record.failureCount + 1 }
    await saveLockRecord(secureStore, failedRecord)
    if ((await hashPin(cryptography, record.salt, pin)) === record.pinHash) {
      await unlockApp()
      return true
    }
    publishRecord(failedRecord)
    await enforceFailureLimit()
    return false
  }

  async function unlockWithBiometrics(): Promise<void> {
    if (!state.getState().record?.allowsBiometrics) return
    const isAuthenticated = await biometrics.authenticateUser({
      promptMessage: translate('appLock.biometricsPrompt'),
      cancelLabel: translate('appLock.usePin'),
    })
    if (isAuthenticated) await unlockApp()
  }

  function enterBackground(clocks: ClockReading): void {
    state.setState(({ backgroundStart }) => ({ backgroundStart: backgroundStart ?? clocks }))
  }

  function enterForeground(clocks: ClockReading): void {
    const { record, isLocked, backgroundStart } = state.getState()
    const hasTimedOut = backgroundStart !== null && hasBackgroundTimedOut(backgroundStart, clocks)
    state.setState({
      backgroundStart: null,
      isLocked: record !== null && (isLocked || hasTimedOut),
    })
  }

  async function clearPreviousPin(): Promise<void> {
    if ((await loadLockRecord(secureStore)) === null) return
    await removePin()
    dependencies.onPinCleared()
  }

  sessionController.state.subscribe(({ session }, previous) => {
    if (!session) state.setState({ record: null, isLocked: false })
    else if (!previous.session) clearPreviousPin().catch(crashReporter.reportError)
  })

  if (sessionController.state.getState().session) {
    const record = await loadLockRecord(secureStore)
    state.setState({ record, isLocked: record !== null })
    await enforceFailureLimit()
  }

  return {
    state,
    setPin,
    removePin,
    setBiometricsAllowed: (allowsBiometrics) => updateRecord({ allowsBiometrics }),
    verifyPin: (pin) => mutex.runExclusive(() => verifyPin(pin)),
    unlockWithBiometrics,
    enterBackground,
    enterForeground,
  }
}
