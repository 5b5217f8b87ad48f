import { useState, type ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { Footer } from '@/components/layout/footer'
import { navigateBack } from '@/components/layout/navigation'
import { Screen } from '@/components/layout/screen'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import { useSession } from '@/features/auth/components/use-session'
import { useAction } from '@/hooks/use-action'
import { useSessionQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { listRejectedChanges } from '../rejected-change-repository'
import { retryRejectedChanges } from '../rejected-change-service'
import { ChangeRow } from './change-row'
import { RejectedChangeSheet } from './rejected-change-sheet'
import { useChangeCounts } from './use-sync-status'

export function NotSavedScreen(): ReactNode {
  const t = useTranslate()
  const { context } = useSession()
  const query = useSessionQuery(['rejectedChanges'], ({ database }) =>
    listRejectedChanges(database),
  )
  const { queuedCount } = useChangeCounts()
  const retrying = useAction(() => retryRejectedChanges(context))
  const [openChangeId, setOpenChangeId] = useState<string | null>(null)
  const openChange = query.data?.find((change) => change.id === openChangeId)
  const hasChanges = Boolean(query.data?.length)

  return (
    <Screen title={t('sync.notSaved.title')}>
      <DataList
        query={query}
        header={hasChanges && <Notice message={t('sync.notSaved.warning')} />}
        getKey={(change) => change.id}
        renderRow={(change) => (
          <ChangeRow
            change={change}
            valueDetail={<Badge tone="destructive" label={t(`sync.reason.${change.reason}`)} />}
            onPress={() => setOpenChangeId(change.id)}
          />
        )}
        empty={{
          icon: queuedCount > 0 ? 'cloud-upload-outline' : 'cloud-done-outline',
          title: t(queuedCount > 0 ? 'sync.waiting' : 'sync.notSaved.emptyTitle'),
          action: { label: t('common.done'), onPress: navigateBack },
        }}
      />
      {hasChanges && (
        <Footer>
          <Button
            grow={1}
            icon="refresh"
            label={t('sync.notSaved.retryAll')}
            isBusy={retrying.isRunning}
            onPress={retrying.run}
          />
        </Footer>
      )}
      {openChange && (
        <RejectedChangeSheet change={openChange} onClose={() => setOpenChangeId(null)} />
      )}
    </Screen>
  )
}
