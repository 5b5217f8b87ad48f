import { createContext, useSyncExternalStore } from 'react'

import { useRequiredContext } from '@/hooks/use-required-context'

import type { User } from '../credentials'
import type { SessionController } from '../session-controller'
import type { UserSession } from '../user-session'

export const SessionControllerContext = createContext<SessionController | null>(null)
export const SessionContext = createContext<UserSession | null>(null)

export function useSessionController(): SessionController {
  return useRequiredContext(SessionControllerContext, 'SessionControllerContext')
}

/** Available to the routes under `(session)`. */
export function useSession(): UserSession {
  return useRequiredContext(SessionContext, 'SessionContext')
}

/** Re-renders when the user's name changes. */
export function useUser(): User {
  const session = useSession()
  return useSyncExternalStore(session.subscribeToChanges, () => session.user)
}
