import { getLocales } from 'expo-localization'

export interface Locale {
  getLanguageCode(): string | null
}

export const locale: Locale = { getLanguageCode: () => getLocales()[0].languageCode }
