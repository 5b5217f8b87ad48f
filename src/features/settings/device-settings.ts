import { createStore, type StoreApi } from 'zustand/vanilla'

import { i18n, LANGUAGES, type Language } from '@/i18n/translate'
import type { AppServices } from '@/platform/services'

export const DEVICE_SETTINGS_KEY = 'device-settings'

/** The settings that apply before sign-in too, so they live outside any user's database. */
export interface DeviceSettings {
  theme: 'light' | 'dark' | 'system'
  language: Language | 'system'
}

/** `setState` stores the settings and applies the language. */
export type DeviceSettingsStore = StoreApi<DeviceSettings>

const DEFAULT_SETTINGS: DeviceSettings = { theme: 'system', language: 'system' }

export async function loadDeviceSettings({
  secureStore,
  locale,
  crashReporter,
}: Pick<AppServices, 'secureStore' | 'locale' | 'crashReporter'>): Promise<DeviceSettingsStore> {
  function applyLanguage({ language }: DeviceSettings): void {
    const languageCode = language === 'system' ? locale.getLanguageCode() : language
    void i18n.changeLanguage(LANGUAGES.find((supported) => supported === languageCode) ?? 'en')
  }

  // A failed read leaves the defaults, because the start-up error screen needs a theme too.
  const json = await secureStore.getItem(DEVICE_SETTINGS_KEY).catch(crashReporter.reportError)
  const stored = JSON.parse(json ?? '{}') as Partial<DeviceSettings>
  const store = createStore<DeviceSettings>(() => ({ ...DEFAULT_SETTINGS, ...stored }))
  applyLanguage(store.getState())
  store.subscribe((settings) => {
    applyLanguage(settings)
    secureStore
      .setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings))
      .catch(crashReporter.reportError)
  })
  return store
}
