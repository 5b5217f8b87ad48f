import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { DetailRow } from '@/components/data/detail-row'
import { Column, Row } from '@/components/layout/flex'
import { Card, Divider } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useSession } from '@/features/auth/components/use-session'
import { useLocalQuery } from '@/hooks/use-local-query'
import { formatDateTime } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import type { Tone } from '@/theme/tokens'

import { lastSyncTime } from '../sync-cycle'
import { SYNC_STATUS_ICONS, useSyncStatus, type SyncStatus } from './use-sync-status'

const STATUS_TONES: Record<SyncStatus, Tone> = {
  synced: 'inflow',
  syncing: 'primary',
  offline: 'warning',
  failing: 'warning',
}

export function SyncStatusCard(): ReactNode {
  const t = useTranslate()
  const status = useSyncStatus()
  const { isSyncing, pullProgress } = useStore(useSession().scheduler.state)
  // A cycle that changes no record refetches nothing, so `isSyncing` is part of the key.
  const { data: syncTime } = useLocalQuery(['lastSyncTime', isSyncing], ({ database }) =>
    lastSyncTime.read(database),
  )
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={SYNC_STATUS_ICONS[status]} tone={STATUS_TONES[status]} size={48} />
        <Column flex={1}>
          <Text role="heading" variant="title" aria-live="polite">
            {t(`sync.indicator.${status}`)}
          </Text>
          <Text variant="caption">{t(`sync.statusMessage.${status}`)}</Text>
        </Column>
      </Row>
      {pullProgress !== null && (
        <ProgressBar fraction={pullProgress} label={t('sync.indicator.syncing')} />
      )}
      {typeof syncTime === 'number' && (
        <>
          <Divider />
          <DetailRow label={t('sync.lastSynced')} value={formatDateTime(syncTime)} />
        </>
      )}
    </Card>
  )
}
