import { router } from 'expo-router'
import type { PropsWithChildren, ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { QueryView } from '@/components/data/query-view'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'
import { useSession } from '@/features/auth/components/use-session'
import { listBrokenLinks, type BrokenLink } from '@/features/documents/broken-links'
import { useAction } from '@/hooks/use-action'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { listNewestQueuedChanges } from '../outbox-repository'
import { ChangeRow } from './change-row'
import { NotSavedNotice } from './not-saved-notice'
import { SyncStatusCard } from './sync-status-card'
import { useSyncRefreshControl } from './use-sync-refresh-control'
import { useChangeCounts } from './use-sync-status'

const MAX_ROWS_PER_SECTION = 30

export function SyncScreen(): ReactNode {
  const t = useTranslate()
  const refreshControl = useSyncRefreshControl()
  const sync = useAction(useSession().scheduler.syncNow)
  const { queuedCount } = useChangeCounts()
  const query = useLocalQuery(['syncDetails'], async (context) => ({
    brokenLinks: await listBrokenLinks(context.reportDatabase, context.businessId),
    queuedChanges: await listNewestQueuedChanges(context.database, MAX_ROWS_PER_SECTION),
  }))
  return (
    <Screen title={t('sync.title')}>
      <QueryView query={query}>
        {({ brokenLinks, queuedChanges }) => (
          <ScrollContent refreshControl={refreshControl}>
            <NotSavedNotice />
            <SyncStatusCard />
            <Section title={t('sync.needsAttention')} rowCount={brokenLinks.length}>
              {brokenLinks.slice(0, MAX_ROWS_PER_SECTION).map((link) => (
                <BrokenLinkRow key={link.id} link={link} />
              ))}
            </Section>
            <Section title={t('sync.waiting')} rowCount={queuedCount}>
              {queuedChanges.map((change) => (
                <ChangeRow key={change.id} change={change} />
              ))}
            </Section>
          </ScrollContent>
        )}
      </QueryView>
      <Footer>
        <Button
          grow={1}
          icon="sync-outline"
          label={t('sync.syncNow')}
          isBusy={sync.isRunning}
          onPress={sync.run}
        />
      </Footer>
    </Screen>
  )
}

function Section({
  title,
  rowCount,
  children,
}: PropsWithChildren<{ title: string; rowCount: number }>): ReactNode {
  const t = useTranslate()
  if (rowCount === 0) return null
  return (
    <>
      <SectionTitle title={`${title} · ${rowCount}`} />
      <RowCard>{children}</RowCard>
      {rowCount > MAX_ROWS_PER_SECTION && (
        <Text variant="caption" align="center">
          {t('sync.moreRows', { count: rowCount - MAX_ROWS_PER_SECTION })}
        </Text>
      )}
    </>
  )
}

function BrokenLinkRow({ link }: { link: BrokenLink }): ReactNode {
  const t = useTranslate()
  return (
    <ListRow
      title={link.number}
      subtitle={t(`documents.linkProblem.${link.problem}`, { number: link.sourceNumber ?? '' })}
      leading={<IconTile icon="alert-circle-outline" tone="warning" />}
      hasChevron
      onPress={() => router.push(`/documents/${link.id}`)}
    />
  )
}
