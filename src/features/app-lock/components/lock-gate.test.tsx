import { expect, jest, test } from '@jest/globals'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, render, screen } from '@testing-library/react-native'
import { asyncNoop, noop } from 'es-toolkit'
import type { PropsWithChildren } from 'react'
import { BackHandler, DeviceEventEmitter, Platform, Text } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'

import { SessionControllerContext } from '@/features/auth/components/use-session'
import { createSessionController } from '@/features/auth/session-controller'
import { useBackHandler } from '@/hooks/use-back-handler'
import { ServicesContext } from '@/hooks/use-services'
import type { AppServices } from '@/platform/services'
import { createMemoryBackend } from '@dev/backend/memory-backend'
import { signInByEmail } from '@dev/mailbox'
import { createNodeDependencies } from '@dev/node/dependencies'

import { createLockController } from '../lock-controller'
import { createLockRecord, saveLockRecord } from '../lock-record'
import { LockGate } from './lock-gate'
import { LockControllerContext } from './use-app-lock'

function Bill({ onBack }: { onBack(): void }) {
  useBackHandler(onBack)
  return <Text>Sharma Traders</Text>
}

async function renderLockedBill({ isBiometricMatch }: { isBiometricMatch: boolean }) {
  const dependencies = {
    ...createNodeDependencies(createMemoryBackend()),
    biometrics: { isEnrolled: async () => true, authenticateUser: async () => isBiometricMatch },
    screenPrivacy: { enableProtection: jest.fn(asyncNoop), disableProtection: jest.fn(asyncNoop) },
  }
  const sessionController = await createSessionController(dependencies)
  await sessionController.startSession(
    await signInByEmail(dependencies.apiTransport, 'owner@example.com'),
  )
  await saveLockRecord(
    dependencies.secureStore,
    await createLockRecord(dependencies.cryptography, '4829'),
  )
  const lock = await createLockController({
    ...dependencies,
    sessionController,
    onPinCleared: noop,
  })
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } })

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={dependencies as Partial<AppServices> as AppServices}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <QueryClientProvider client={queryClient}>
            <SessionControllerContext value={sessionController}>
              <LockControllerContext value={lock}>
                <LockGate>{children}</LockGate>
              </LockControllerContext>
            </SessionControllerContext>
          </QueryClientProvider>
        </SafeAreaInsetsContext>
      </ServicesContext>
    )
  }
  render(<Bill onBack={noop} />, { wrapper: Providers })
  return { ...dependencies, lock }
}

function findBiometricsKey() {
  return screen.findByRole('button', { name: 'Unlock with fingerprint or face' })
}

test('locked content stays mounted but is hidden from screen readers', async () => {
  await renderLockedBill({ isBiometricMatch: false })
  await findBiometricsKey()

  expect(screen.queryByText('Sharma Traders', { includeHiddenElements: true })).not.toBeNull()
  expect(screen.queryByText('Sharma Traders')).toBeNull()
})

test('a biometric match unlocks without a tap', async () => {
  await renderLockedBill({ isBiometricMatch: true })

  expect(await screen.findByText('Sharma Traders')).toBeDefined()
})

test('the app switcher is protected for as long as a PIN is set', async () => {
  const { lock, screenPrivacy } = await renderLockedBill({ isBiometricMatch: true })
  await screen.findByText('Sharma Traders')
  expect(screenPrivacy.enableProtection).toHaveBeenCalledTimes(1)
  expect(screenPrivacy.disableProtection).not.toHaveBeenCalled()

  await act(lock.removePin)

  expect(screenPrivacy.disableProtection).toHaveBeenCalledTimes(1)
})

if (Platform.OS === 'android') {
  test('the back button leaves the app, even when a sheet opened behind the lock', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue()
    const onBack = jest.fn()
    await renderLockedBill({ isBiometricMatch: false })
    await findBiometricsKey()
    screen.rerender(<Bill key="remounted" onBack={onBack} />)

    DeviceEventEmitter.emit('hardwareBackPress')

    expect(onBack).not.toHaveBeenCalled()
    expect(exitApp).toHaveBeenCalledTimes(1)
  })
}
