import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import { SYNC_STATUS_ICONS, useChangeCounts, useSyncStatus } from './use-sync-status'

interface SyncSummary {
  icon: IconName
  label: string
  needsAttention: boolean
}

function useSyncSummary(): SyncSummary {
  const t = useTranslate()
  const status = useSyncStatus()
  const { queuedCount, rejectedCount } = useChangeCounts()
  if (rejectedCount > 0) {
    const label = t('sync.indicator.rejected', { count: rejectedCount })
    return { icon: 'alert-circle-outline', label, needsAttention: true }
  }
  const labelKey = status === 'offline' && queuedCount > 0 ? 'offlinePending' : status
  return {
    icon: SYNC_STATUS_ICONS[status],
    label: t(`sync.indicator.${labelKey}`, { count: queuedCount }),
    needsAttention: status === 'offline' || status === 'failing',
  }
}

/** The labelled pill of the dashboard's navy header. */
export function SyncIndicator(): ReactNode {
  const styles = useStyles()
  const { icon, label } = useSyncSummary()
  return (
    <Touchable onPress={() => router.push('/sync')} style={styles.touchArea}>
      <View style={styles.pill}>
        <Icon name={icon} size={16} color="onNavigation" />
        <Text variant="small" color="onNavigation">
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

/** For the other tabs' headers. It appears only while sync is not keeping up. */
export function SyncWarningButton(): ReactNode {
  const { icon, label, needsAttention } = useSyncSummary()
  return (
    needsAttention && (
      <IconButton icon={icon} label={label} color="warning" onPress={() => router.push('/sync')} />
    )
  )
}

const useStyles = createStyles((colors) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginRight: spacing.md },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.navigationActive,
  },
}))
