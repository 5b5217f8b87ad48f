// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules'

import { createInstance } from 'i18next'

import * as en from './en'
import * as hi from './hi'

export const LANGUAGES = ['en', 'hi'] as const
export type Language = (typeof LANGUAGES)[number]

/** Each language has its own name, so that its readers find it in any other language. */
export const LANGUAGE_OPTIONS: readonly { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
]

type RemovePluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key
type KeyPath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string
    ? RemovePluralSuffix<Key>
    : `${Key}.${KeyPath<Messages[Key]>}`
}[keyof Messages & string]

export type TranslationKey = KeyPath<typeof en>
export type TranslationValues = Record<string, string | number>
export type Translate = (key: TranslationKey, values?: TranslationValues) => string

export const i18n = createInstance()

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: { ...en } }, hi: { translation: { ...hi } } },
  // React renders strings as text; HTML templates escape the translated result.
  interpolation: { escapeValue: false },
})

export function getLanguage(): Language {
  return i18n.language === 'hi' ? 'hi' : 'en'
}

/** Translates into the current language. Components use `useTranslate`, which re-renders. */
export const translate: Translate = (key, values = {}) => i18n.t(key, values)

/** The message in every language, to recognise text that the app wrote in another one. */
export function listTranslations(key: TranslationKey, values: TranslationValues = {}): string[] {
  return LANGUAGES.map((language) => i18n.getFixedT(language)(key, values))
}
