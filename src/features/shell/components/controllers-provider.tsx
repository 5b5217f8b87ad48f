import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { SplashScreen } from 'expo-router'
import { useEffect, type PropsWithChildren, type ReactNode } from 'react'

import { showToast } from '@/components/overlay/toast'
import { BUNDLED_MIGRATIONS } from '@/db/bundled-migrations'
import { LockControllerContext } from '@/features/app-lock/components/use-app-lock'
import { createLockController, type LockController } from '@/features/app-lock/lock-controller'
import { SessionControllerContext } from '@/features/auth/components/use-session'
import { createSessionController, type SessionController } from '@/features/auth/session-controller'
import { clearAlertsOnSessionEnd } from '@/features/reminders/alert-service'
import { isExpectedError } from '@/i18n/describe-error'
import { translate } from '@/i18n/translate'
import type { AppServices } from '@/platform/services'

import { useStartupValue } from './use-startup-value'

interface Controllers {
  sessionController: SessionController
  lockController: LockController
  queryClient: QueryClient
}

function createQueryClient({ crashReporter }: AppServices): QueryClient {
  return new QueryClient({
    // The default network mode would pause local queries while the phone is offline.
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
    queryCache: new QueryCache({
      onError(error) {
        if (!isExpectedError(error)) crashReporter.reportError(error)
      },
    }),
  })
}

async function loadControllers(services: AppServices): Promise<Controllers> {
  const sessionController = await createSessionController({
    ...services,
    migrationScripts: BUNDLED_MIGRATIONS,
    getTime: () => Date.now(),
  })
  clearAlertsOnSessionEnd(sessionController, services)
  const lockController = await createLockController({
    ...services,
    sessionController,
    onPinCleared: () => showToast(translate('appLock.pinCleared')),
  })
  void SplashScreen.hideAsync()
  return { sessionController, lockController, queryClient: createQueryClient(services) }
}

/** Renders nothing, behind the splash screen, until the stored session and its lock are restored. */
export function ControllersProvider({ children }: PropsWithChildren): ReactNode {
  const controllers = useStartupValue(loadControllers)
  // Android remounts the app in the same process when, for example, the font size changes.
  useEffect(
    () => () => void controllers?.sessionController.state.getState().session?.close(),
    [controllers],
  )
  if (!controllers) return null
  return (
    <QueryClientProvider client={controllers.queryClient}>
      <SessionControllerContext value={controllers.sessionController}>
        <LockControllerContext value={controllers.lockController}>{children}</LockControllerContext>
      </SessionControllerContext>
    </QueryClientProvider>
  )
}
