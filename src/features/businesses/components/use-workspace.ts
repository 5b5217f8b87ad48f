import { createContext, useMemo, useSyncExternalStore } from 'react'

import type { Permission } from '@/db/schema'
import { useSession } from '@/features/auth/components/use-session'
import { useRequiredContext } from '@/hooks/use-required-context'
import type { BusinessDate } from '@/lib/dates'

import { hasPermission } from '../permissions'
import { getToday } from '../service-context'
import {
  createWorkspaceContext,
  type Workspace,
  type WorkspaceContext,
  type WorkspaceState,
} from '../workspace'

const DATE_CHECK_INTERVAL_MS = 5000

export const WorkspaceStateContext = createContext<WorkspaceState | null>(null)
export const ActiveWorkspaceContext = createContext<Workspace | null>(null)

/** Every business of the user. Available to the routes under `(session)`. */
export function useWorkspaceState(): WorkspaceState {
  return useRequiredContext(WorkspaceStateContext, 'WorkspaceStateContext')
}

/** The active business and store. Available to the routes under `(workspace)`. */
export function useWorkspace(): Workspace {
  return useRequiredContext(ActiveWorkspaceContext, 'ActiveWorkspaceContext')
}

export function useServiceContext(): WorkspaceContext {
  const { context } = useSession()
  const workspace = useWorkspace()
  return useMemo(() => createWorkspaceContext(context, workspace), [context, workspace])
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useWorkspace().membership, permission)
}

/** Re-renders when the date changes in India. */
export function useToday(): BusinessDate {
  const { context } = useSession()
  return useSyncExternalStore(subscribeToClock, () => getToday(context))
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, DATE_CHECK_INTERVAL_MS)
  return () => clearInterval(timer)
}
