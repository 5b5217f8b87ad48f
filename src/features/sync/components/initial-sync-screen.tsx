import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { EmptyState } from '@/components/data/empty-state'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { useSession } from '@/features/auth/components/use-session'
import { selectWorkspace } from '@/features/businesses/active-selection'
import { useWorkspaceState } from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useTranslate } from '@/i18n/use-translate'

/** `actions` go in the header. */
export function InitialSyncScreen({ actions }: { actions?: ReactNode }): ReactNode {
  const t = useTranslate()
  const { scheduler } = useSession()
  const { failure, pullProgress, isSyncing } = useStore(scheduler.state)
  const hasFailed = failure !== null && pullProgress === null
  const failureMessage = t(failure === 'offline' ? 'errors.offline' : 'errors.server')
  const retryAction = {
    label: t('common.retry'),
    isBusy: isSyncing,
    onPress: scheduler.requestSync,
  }
  return (
    <Screen title={t('common.appName')} leading="none" actions={actions}>
      <EmptyState
        icon={hasFailed ? 'cloud-offline-outline' : 'cloud-download-outline'}
        title={t('sync.downloadingTitle')}
        message={hasFailed ? failureMessage : t('sync.downloadingMessage')}
        action={hasFailed ? retryAction : undefined}
      >
        {!hasFailed && (
          <ProgressBar fraction={pullProgress ?? 0} label={t('sync.downloadingTitle')} />
        )}
      </EmptyState>
      <DownloadedBusinessFooter />
    </Screen>
  )
}

/** Lets the user bill in another business while this one downloads. */
function DownloadedBusinessFooter(): ReactNode {
  const t = useTranslate()
  const { context } = useSession()
  const opening = useAction(selectWorkspace)
  const [available] = useWorkspaceState().businesses.flatMap(({ business, stores }) =>
    stores.filter((store) => store.isActive).map((store) => ({ business, store })),
  )
  if (!available) return null
  const { business, store } = available
  const selection = { businessId: business.id, storeId: store.id, showsAllStores: false }
  return (
    <Footer>
      <Button
        grow={1}
        variant="secondary"
        label={t('sync.openBusiness', { name: business.name })}
        onPress={() => opening.run(context, selection)}
      />
    </Footer>
  )
}
