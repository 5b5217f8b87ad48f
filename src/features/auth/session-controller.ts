import { Mutex } from 'async-mutex'
import { once } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Schemas } from '@/api/types'
import { getDeviceIdKey } from '@/features/sync/device-identity'
import { countQueuedChanges } from '@/features/sync/outbox-repository'

import { CREDENTIALS_KEY, loadCredentials, saveCredentials, type Credentials } from './credentials'
import {
  getDatabaseFileName,
  openUserSession,
  type SessionDependencies,
  type UserSession,
} from './user-session'

export type SessionEndReason = 'signed_out' | 'expired' | 'wrong_pins' | 'account_deleted'

export interface SessionState {
  session: UserSession | null
  /** Why the previous session ended, for the sign-in screen. */
  endReason: SessionEndReason | null
}

export interface SessionController {
  state: StoreApi<SessionState>
  startSession(response: Schemas['SessionResponse']): Promise<void>
  /** The user's database and outbox stay, and resume when the same user signs in. */
  endSession(reason: SessionEndReason): Promise<void>
  /** Ends the session and deletes the user's database. */
  eraseUser(userId: string): Promise<void>
}

/** Resolves after any stored session has been reopened. */
export async function createSessionController(
  dependencies: SessionDependencies,
): Promise<SessionController> {
  const { secureStore, crashReporter, getTime } = dependencies
  const state = createStore<SessionState>(() => ({ session: null, endReason: null }))
  // A sign-in waits until the previous session has closed its database.
  const mutex = new Mutex()

  async function openSession(credentials: Credentials): Promise<void> {
    const handleUnauthorized = once(() => {
      if (state.getState().session === session)
        endUnauthorizedSession(session).catch(crashReporter.reportError)
    })
    const session: UserSession = await openUserSession(
      dependencies,
      credentials,
      handleUnauthorized,
    )
    state.setState({ session, endReason: null })
  }

  /** A 401 confirms a deletion whose reply was lost. It can also be an expiry, so an outbox is kept. */
  async function endUnauthorizedSession({
    mayBeDeleted,
    context,
    user,
  }: UserSession): Promise<void> {
    if (mayBeDeleted && (await countQueuedChanges(context.database)) === 0) await eraseUser(user.id)
    else await endSession('expired')
  }

  function startSession(response: Schemas['SessionResponse']): Promise<void> {
    return mutex.runExclusive(async () => {
      const credentials = { ...response, issuedAt: getTime() }
      await saveCredentials(secureStore, credentials)
      await openSession(credentials)
    })
  }

  function endSession(endReason: SessionEndReason): Promise<void> {
    return mutex.runExclusive(async () => {
      const { session } = state.getState()
      if (!session) return
      await secureStore.deleteItem(CREDENTIALS_KEY)
      state.setState({ session: null, endReason })
      // Offline, the server's copy of the session is left to expire.
      session.context.api.request('post', '/auth/signout', {}).catch(() => undefined)
      await session.close()
      // A token refresh that was in flight has stored the credentials again.
      await secureStore.deleteItem(CREDENTIALS_KEY)
    })
  }

  async function eraseUser(userId: string): Promise<void> {
    await endSession('account_deleted')
    // A sync that got a 401 after the deletion has already ended the session as `expired`.
    state.setState({ endReason: 'account_deleted' })
    await dependencies.sqlite.deleteDatabase(getDatabaseFileName(userId))
    await secureStore.deleteItem(getDeviceIdKey(userId))
  }

  const storedCredentials = await loadCredentials(secureStore)
  if (storedCredentials) await openSession(storedCredentials)
  return { state, startSession, endSession, eraseUser }
}
