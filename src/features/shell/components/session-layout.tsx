import { useQuery } from '@tanstack/react-query'
import { Stack } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'

import { closeDialog } from '@/components/overlay/dialog'
import { OverlayHost } from '@/components/overlay/overlay-host'
import { SessionContext, useSessionController } from '@/features/auth/components/use-session'
import type { UserSession } from '@/features/auth/user-session'
import { WorkspaceStateContext } from '@/features/businesses/components/use-workspace'
import { loadWorkspaceState } from '@/features/businesses/workspace'
import { useRejectionToast } from '@/features/sync/components/use-rejection-toast'
import { LOCAL_QUERY_KEY } from '@/hooks/use-local-query'

import { useQueryRefresh, useSyncTriggers } from './use-session-effects'

export function SessionLayout(): ReactNode {
  const session = useStore(useSessionController().state, (state) => state.session)
  return session && <SessionNavigator key={session.user.id} session={session} />
}

function SessionNavigator({ session }: { session: UserSession }): ReactNode {
  useQueryRefresh(session)
  useSyncTriggers(session)
  useRejectionToast(session.scheduler)
  // An open question can name a party, so it must not stay above the sign-in screen.
  useEffect(() => () => closeDialog(false), [])
  const { data: workspaceState } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, session.user.id, 'workspaceState'],
    queryFn: () => session.context.database.runTransaction(loadWorkspaceState),
    throwOnError: true,
  })
  if (!workspaceState) return null

  const hasWorkspace = workspaceState.workspace !== null
  return (
    <SessionContext value={session}>
      <WorkspaceStateContext value={workspaceState}>
        <OverlayHost>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={hasWorkspace}>
              <Stack.Screen name="(workspace)" />
            </Stack.Protected>
            <Stack.Protected guard={!hasWorkspace}>
              <Stack.Screen name="welcome" />
            </Stack.Protected>
          </Stack>
        </OverlayHost>
      </WorkspaceStateContext>
    </SessionContext>
  )
}
