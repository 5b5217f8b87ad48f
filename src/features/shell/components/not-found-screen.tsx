import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { EmptyState } from '@/components/data/empty-state'
import { Screen } from '@/components/layout/screen'
import { useTranslate } from '@/i18n/use-translate'

export function NotFoundScreen(): ReactNode {
  const t = useTranslate()
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('shell.notFoundTitle')}
        action={{ label: t('shell.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  )
}
