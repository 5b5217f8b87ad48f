import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Icon, type IconName } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { rejectedChanges } from '@/db/schema'
import { useSession } from '@/features/auth/components/use-session'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens'

import { countQueuedChanges } from '../outbox-repository'

interface SyncSummary {
  icon: IconName
  label: string
  needsAttention: boolean
}

function useSyncSummary(): SyncSummary {
  const t = useTranslate()
  const failure = useStore(useSession().scheduler.state, (state) => state.failure)
  const { data } = useLocalQuery(['syncCounts'], async ({ database }) => ({
    queuedCount: await countQueuedChanges(database),
    rejectedCount: await database.$count(rejectedChanges),
  }))
  const { queuedCount = 0, rejectedCount = 0 } = data ?? {}

  if (rejectedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      label: t('sync.indicator.rejected', { count: rejectedCount }),
      needsAttention: true,
    }
  }
  if (failure === 'offline') {
    const label =
      queuedCount > 0
        ? t('sync.indicator.offlinePending', { count: queuedCount })
        : t('sync.indicator.offline')
    return { icon: 'cloud-offline-outline', label, needsAttention: true }
  }
  if (failure)
    return { icon: 'sync-outline', label: t('sync.indicator.failing'), needsAttention: true }
  if (queuedCount > 0)
    return {
      icon: 'cloud-upload-outline',
      label: t('sync.indicator.syncing'),
      needsAttention: false,
    }
  return { icon: 'cloud-done-outline', label: t('sync.indicator.synced'), needsAttention: false }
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
