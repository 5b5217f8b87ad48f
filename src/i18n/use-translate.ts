import { useTranslation } from 'react-i18next'

import { getLanguage, i18n, type Language, type Translate } from './translate'

export function useTranslate(): Translate {
  return useTranslation(undefined, { i18n }).t as Translate
}

/** Re-renders when the language changes. */
export function useLanguage(): Language {
  useTranslate()
  return getLanguage()
}
