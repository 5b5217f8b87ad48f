import { loadAsync as loadFonts } from 'expo-font'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { DialogHost } from '@/components/overlay/dialog'
import { ToastHost } from '@/components/overlay/toast'
import { ICON_FONT } from '@/components/ui/icon'
import { LockGate } from '@/features/app-lock/components/lock-gate'
import { CrashBoundary } from '@/features/crash-reports/components/crash-boundary'
import { DeviceSettingsContext } from '@/features/settings/components/use-device-settings'
import { loadDeviceSettings, type DeviceSettingsStore } from '@/features/settings/device-settings'
import type { AppServices } from '@/platform/services'
import { FONT_ASSETS } from '@/theme/font-assets'

import { AppThemeProvider } from './app-theme-provider'
import { ControllersProvider } from './controllers-provider'
import { RootNavigator } from './root-navigator'
import { useStartupValue } from './use-startup-value'

/** Never rejects, so that every later failure can be shown in the user's theme and language. */
async function loadAppearance(services: AppServices): Promise<DeviceSettingsStore> {
  const [settings] = await Promise.all([
    loadDeviceSettings(services),
    loadFonts({ ...FONT_ASSETS, ...ICON_FONT }).catch(services.crashReporter.reportError),
  ])
  return settings
}

export function RootLayout(): ReactNode {
  const settings = useStartupValue(loadAppearance)
  if (!settings) return null
  return (
    <DeviceSettingsContext value={settings}>
      <AppThemeProvider>
        <CrashBoundary scope="startup">
          <ControllersProvider>
            <AppContent />
          </ControllersProvider>
        </CrashBoundary>
      </AppThemeProvider>
    </DeviceSettingsContext>
  )
}

function AppContent(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LockGate>
          <DialogHost>
            <CrashBoundary scope="screen">
              <RootNavigator />
            </CrashBoundary>
          </DialogHost>
          <ToastHost />
        </LockGate>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
