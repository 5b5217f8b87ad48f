import { createInstance } from 'i18next'

import * as en from './en'
import * as hi from './hi'

export const LANGUAGES = ['en', 'hi'] as const
export type Language = (typeof LANGUAGES)[number]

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

/** Translates into the current language. Components use `useTranslate`, which re-renders. */
export const translate: Translate = (key, values = {}) => i18n.t(key, values)
