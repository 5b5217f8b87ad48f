import type { ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useSession } from '@/features/auth/components/use-session'
import { useAction } from '@/hooks/use-action'
import { useColors } from '@/theme/theme'

/** Returns the `refreshControl` that syncs when a list is pulled down. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors()
  const sync = useAction(useSession().scheduler.syncNow)
  return (
    <RefreshControl
      refreshing={sync.isRunning}
      onRefresh={sync.run}
      tintColor={colors.mutedForeground}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  )
}
