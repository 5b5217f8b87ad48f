import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { loadAsync as loadFonts } from 'expo-font'
import { SplashScreen } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { DialogHost } from '@/components/overlay/dialog'
import { ToastHost } from '@/components/overlay/toast'
import { ICON_FONT } from '@/components/ui/icon'
import { BUNDLED_MIGRATIONS } from '@/db/bundled-migrations'
import { SessionControllerContext } from '@/features/auth/components/use-session'
import { createSessionController, type SessionController } from '@/features/auth/session-controller'
import { DeviceSettingsContext } from '@/features/settings/components/use-device-settings'
import { loadDeviceSettings, type DeviceSettingsStore } from '@/features/settings/device-settings'
import { useServices } from '@/hooks/use-services'
import { isExpectedError } from '@/i18n/describe-error'
import type { AppServices } from '@/platform/services'
import { FONT_ASSETS } from '@/theme/font-assets'

import { AppThemeProvider } from './app-theme-provider'
import { RootNavigator } from './root-navigator'

interface AppState {
  settings: DeviceSettingsStore
  sessionController: SessionController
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

async function loadAppState(services: AppServices): Promise<AppState> {
  const [settings, sessionController] = await Promise.all([
    loadDeviceSettings(services),
    createSessionController({
      ...services,
      migrationScripts: BUNDLED_MIGRATIONS,
      getTime: () => Date.now(),
    }),
    loadFonts({ ...FONT_ASSETS, ...ICON_FONT }),
  ])
  return { settings, sessionController, queryClient: createQueryClient(services) }
}

/** Returns null behind the splash screen, and throws a failure to the error boundary. */
function useAppState(): AppState | null {
  const services = useServices()
  const [appState, setAppState] = useState<AppState | null>(null)
  const [error, setError] = useState<unknown>(null)
  useEffect(() => {
    void loadAppState(services).then(setAppState, setError).finally(SplashScreen.hideAsync)
  }, [services])
  if (error) throw error
  return appState
}

export function RootLayout(): ReactNode {
  const appState = useAppState()
  if (!appState) return null
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={appState.queryClient}>
          <DeviceSettingsContext value={appState.settings}>
            <SessionControllerContext value={appState.sessionController}>
              <AppThemeProvider>
                <DialogHost>
                  <RootNavigator />
                </DialogHost>
                <ToastHost />
              </AppThemeProvider>
            </SessionControllerContext>
          </DeviceSettingsContext>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
