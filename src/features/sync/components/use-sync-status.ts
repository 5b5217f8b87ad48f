import { useStore } from 'zustand'

import type { IconName } from '@/components/ui/icon'
import { useSession } from '@/features/auth/components/use-session'
import { useSessionQuery } from '@/hooks/use-local-query'

import { countQueuedChanges } from '../outbox-repository'
import { countRejectedChanges } from '../rejected-change-repository'
import type { SyncState } from '../sync-scheduler'

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'failing'

export const SYNC_STATUS_ICONS: Record<SyncStatus, IconName> = {
  synced: 'cloud-done-outline',
  syncing: 'cloud-upload-outline',
  offline: 'cloud-offline-outline',
  failing: 'sync-outline',
}

export function useChangeCounts(): { queuedCount: number; rejectedCount: number } {
  const { data } = useSessionQuery(['changeCounts'], async ({ database }) => ({
    queuedCount: await countQueuedChanges(database),
    rejectedCount: await countRejectedChanges(database),
  }))
  return data ?? { queuedCount: 0, rejectedCount: 0 }
}

export function useSyncStatus(): SyncStatus {
  const { queuedCount } = useChangeCounts()
  return useStore(useSession().scheduler.state, (state) => getSyncStatus(state, queuedCount))
}

/** A cycle with little to do does not count as syncing, or the status would flicker every 15 s. */
function getSyncStatus({ failure, pullProgress }: SyncState, queuedCount: number): SyncStatus {
  if (failure) return failure === 'offline' ? 'offline' : 'failing'
  return queuedCount > 0 || pullProgress !== null ? 'syncing' : 'synced'
}
