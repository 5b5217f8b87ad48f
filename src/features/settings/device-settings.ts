import { createStore, type StoreApi } from 'zustand/vanilla'

import { i18n, LANGUAGES, type Language } from '@/i18n/translate'
import type { ThemeChoice } from '@/platform/appearance'
import type { AppServices } from '@/platform/services'

const DEVICE_SETTINGS_KEY = 'device-settings'

/** The settings that apply before sign-in too, so they live outside any user's database. */
export interface DeviceSettings {
  theme: ThemeChoice
  language: Language | 'system'
}

/** `setState` stores and applies the settings. */
export type DeviceSettingsStore = StoreApi<DeviceSettings>

const DEFAULT_SETTINGS: DeviceSettings = { theme: 'system', language: 'system' }

export async function loadDeviceSettings({
  appearance,
  secureStore,
  locale,
  crashReporter,
}: Pick<
  AppServices,
  'appearance' | 'secureStore' | 'locale' | 'crashReporter'
>): Promise<DeviceSettingsStore> {
  function applySettings({ theme, language }: DeviceSettings): void {
    appearance.setTheme(theme)
    const languageCode = language === 'system' ? locale.getLanguageCode() : language
    void i18n.changeLanguage(LANGUAGES.find((supported) => supported === languageCode) ?? 'en')
  }

  // A failed read leaves the defaults, because the start-up error screen needs a theme too.
  const json = await secureStore.getItem(DEVICE_SETTINGS_KEY).catch(crashReporter.reportError)
  const stored = JSON.parse(json ?? '{}') as Partial<DeviceSettings>
  const store = createStore<DeviceSettings>(() => ({ ...DEFAULT_SETTINGS, ...stored }))
  applySettings(store.getState())
  store.subscribe((settings) => {
    applySettings(settings)
    secureStore
      .setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings))
      .catch(crashReporter.reportError)
  })
  return store
}
