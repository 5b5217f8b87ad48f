import { useQueryClient } from '@tanstack/react-query'
import { throttle } from 'es-toolkit'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import type { UserSession } from '@/features/auth/user-session'
import { LOCAL_QUERY_KEY } from '@/hooks/use-local-query'
import { useServices } from '@/hooks/use-services'

const REFRESH_THROTTLE_MS = 150

/** Syncs in the foreground and on reconnect. */
export function useSyncTriggers({ scheduler }: UserSession): void {
  const { network } = useServices()
  useEffect(() => {
    scheduler.setForeground(true)
    const subscription = AppState.addEventListener('change', (state) =>
      scheduler.setForeground(state === 'active'),
    )
    const unsubscribe = network.subscribe(scheduler.setConnected)
    return () => {
      subscription.remove()
      unsubscribe()
      scheduler.setForeground(false)
    }
  }, [scheduler, network])
}

/** Refetches the mounted local queries after each stored change. */
export function useQueryRefresh(session: UserSession): void {
  const queryClient = useQueryClient()
  useEffect(() => {
    const filter = { queryKey: [LOCAL_QUERY_KEY] }
    const refreshQueries = throttle(async () => {
      // Invalidation alone would reuse a first fetch that started before the change.
      await queryClient.cancelQueries(filter)
      await queryClient.invalidateQueries(filter)
    }, REFRESH_THROTTLE_MS)
    const unsubscribe = session.subscribeToChanges(refreshQueries)
    return () => {
      unsubscribe()
      refreshQueries.cancel()
    }
  }, [session, queryClient])
}
