import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { EmptyState } from '@/components/data/empty-state'
import { Screen } from '@/components/layout/screen'
import { ProgressBar } from '@/components/ui/progress-bar'
import { useSession } from '@/features/auth/components/use-session'
import { useTranslate } from '@/i18n/use-translate'

export function InitialSyncScreen(): ReactNode {
  const t = useTranslate()
  const { scheduler } = useSession()
  const { failure, pullProgress, isSyncing } = useStore(scheduler.state)
  const failureMessage = t(failure === 'offline' ? 'errors.offline' : 'errors.server')
  const retryAction = {
    label: t('common.retry'),
    isBusy: isSyncing,
    onPress: scheduler.requestSync,
  }
  return (
    <Screen title={t('common.appName')} leading="none">
      <EmptyState
        icon={failure ? 'cloud-offline-outline' : 'cloud-download-outline'}
        title={t('sync.downloadingTitle')}
        message={failure ? failureMessage : t('sync.downloadingMessage')}
        action={failure ? retryAction : undefined}
      >
        {!failure && (
          <ProgressBar fraction={pullProgress ?? 0} label={t('sync.downloadingTitle')} />
        )}
      </EmptyState>
    </Screen>
  )
}
