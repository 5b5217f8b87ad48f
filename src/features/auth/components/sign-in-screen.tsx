import type { ReactNode } from 'react'

import { Screen } from '@/components/layout/screen'
import { useTranslate } from '@/i18n/use-translate'

export function SignInScreen(): ReactNode {
  const t = useTranslate()
  return (
    <Screen isNavy leading="none" title={t('common.appName')}>
      {null}
    </Screen>
  )
}
