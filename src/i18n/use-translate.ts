import { useTranslation } from 'react-i18next'

import { i18n, type Translate } from './translate'

export function useTranslate(): Translate {
  return useTranslation(undefined, { i18n }).t as Translate
}
