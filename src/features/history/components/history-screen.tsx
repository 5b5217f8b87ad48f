import type { ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { Screen } from '@/components/layout/screen'
import { Notice } from '@/components/ui/notice'
import { requireBusinessRecord } from '@/features/businesses/business-record'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { useLocalQuery, usePagedQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { listHistoryPage, type HistoryEntry } from '../history-service'
import { HistoryRow } from './history-row'

export function HistoryScreen({ documentId }: { documentId: string }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  // It refetches like a local query, because each synced change can add an entry.
  const entries = usePagedQuery<HistoryEntry, number>(
    ['documentHistory', documentId],
    (_, cursor) => listHistoryPage(context, documentId, cursor),
  )
  const { data: document } = useLocalQuery(
    ['historyDocument', documentId],
    ({ database, businessId }) =>
      requireBusinessRecord(database, businessId, 'document', documentId),
  )
  const isIncomplete = document?.syncedAt === null && Boolean(entries.data?.length)

  return (
    <Screen title={t('documents.view.history')} subtitle={document?.number}>
      <DataList
        query={entries}
        getKey={(entry) => entry.id}
        renderRow={(entry) => <HistoryRow entry={entry} />}
        header={
          isIncomplete && <Notice icon="cloud-upload-outline" message={t('history.unsynced')} />
        }
        empty={{
          icon: 'cloud-upload-outline',
          title: t('history.emptyTitle'),
          message: t('history.emptyMessage'),
        }}
      />
    </Screen>
  )
}
