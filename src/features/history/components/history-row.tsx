import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Column, Row } from '@/components/layout/flex'
import { Icon } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { formatDateTime } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import type { HistoryEntry } from '../history-service'
import type { FieldChange } from '../revision-changes'

const ACTION_TILES = {
  created: { icon: 'add', tone: 'inflow' },
  edited: { icon: 'create-outline', tone: 'primary' },
  cancelled: { icon: 'close-circle-outline', tone: 'destructive' },
} as const

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const t = useTranslate()
  const { action, userName, timestamp, lateSyncTime, changes } = entry
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconTile {...ACTION_TILES[action]} size={36} />
      <Column flex={1} gap="sm">
        <Column>
          <Text variant="bodyMedium">
            {t(`history.action.${action}`, { name: userName ?? t('reports.unknownStaff') })}
          </Text>
          <Text variant="caption">{formatDateTime(timestamp)}</Text>
          {lateSyncTime !== null && (
            <Text variant="caption">
              {t('history.syncedLater', { time: formatDateTime(lateSyncTime) })}
            </Text>
          )}
        </Column>
        {changes.map((change, index) => (
          <ChangeLine key={index} {...change} />
        ))}
      </Column>
    </Row>
  )
}

function ChangeLine({ label, before, after }: FieldChange): ReactNode {
  const t = useTranslate()
  const description =
    before === null
      ? `${label}: ${after}`
      : t('history.change', { label, before, after: after ?? t('common.none') })
  return (
    <Column accessible role="group" aria-label={description}>
      <Text variant="caption">{label}</Text>
      <Row style={styles.values}>
        {before !== null && (
          <Text color="mutedForeground" style={[styles.value, styles.struck]}>
            {before}
          </Text>
        )}
        {before !== null && after !== null && (
          <Icon name="arrow-forward" size={14} color="mutedForeground" />
        )}
        {after !== null && (
          <Text variant="bodyMedium" style={styles.value}>
            {after}
          </Text>
        )}
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  values: { flexWrap: 'wrap', rowGap: 0 },
  value: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
})
