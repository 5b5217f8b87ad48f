import type { ReactNode } from 'react'

import { InitialSyncScreen } from '@/features/sync/components/initial-sync-screen'

import { CreateBusinessScreen } from './create-business-screen'
import { useWorkspaceState } from './use-workspace'

/** What a signed-in user sees until a store is open. */
export function WelcomeScreen(): ReactNode {
  const { status } = useWorkspaceState()
  return status === 'downloading' ? <InitialSyncScreen /> : <CreateBusinessScreen isFirstBusiness />
}
