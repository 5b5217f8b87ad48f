import { Mutex } from 'async-mutex'

import { createApiClient } from '@/api/api-client'
import { openDatabases } from '@/db/open-database'
import type { DeviceContext } from '@/features/businesses/service-context'
import { resolveDeviceId } from '@/features/sync/device-identity'
import type { OnlineContext } from '@/features/sync/sync-context'
import { runSyncCycle } from '@/features/sync/sync-cycle'
import { createSyncScheduler, type SyncScheduler } from '@/features/sync/sync-scheduler'
import { createIdGenerator } from '@/lib/ids'
import type { AppServices } from '@/platform/services'

import { saveCredentials, type Credentials, type User } from './credentials'

const TOKEN_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000

export interface SessionDependencies extends Pick<
  AppServices,
  'apiTransport' | 'crashReporter' | 'cryptography' | 'secureStore' | 'sqlite'
> {
  migrationScripts: readonly string[]
  getTime(): number
}

/** A signed-in user's open database and sync engine. */
export interface UserSession {
  readonly user: User
  readonly mayBeDeleted: boolean
  context: OnlineContext
  scheduler: SyncScheduler
  /** `listener` runs after any stored change. Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void
  saveUser(user: User): Promise<void>
  markPossiblyDeleted(): Promise<void>
  close(): Promise<void>
}

export function getDatabaseFileName(userId: string): string {
  return `${userId}.db`
}

/** Needs no connection. */
export async function openUserSession(
  dependencies: SessionDependencies,
  initialCredentials: Credentials,
  onUnauthorized: () => void,
): Promise<UserSession> {
  const { apiTransport, crashReporter, cryptography, secureStore, sqlite, getTime } = dependencies
  const { user } = initialCredentials
  let credentials = initialCredentials
  const api = createApiClient(apiTransport, { getToken: () => credentials.token, onUnauthorized })

  const credentialsMutex = new Mutex()

  /** The old token works until a new one is first used, so a new one is stored before that. */
  function updateCredentials(changes: Partial<Credentials>): Promise<void> {
    return credentialsMutex.runExclusive(async () => {
      const updated = { ...credentials, ...changes }
      await saveCredentials(secureStore, updated)
      credentials = updated
    })
  }

  async function refreshToken(): Promise<void> {
    if (Math.abs(getTime() - credentials.issuedAt) < TOKEN_REFRESH_INTERVAL_MS) return
    const response = await api.request('post', '/auth/refresh', {})
    await updateCredentials({ ...response, issuedAt: getTime() })
  }

  const scheduler = createSyncScheduler({
    async runCycle(observer) {
      await refreshToken()
      await runSyncCycle(context, observer)
      if (credentials.mayBeDeleted) await updateCredentials({ mayBeDeleted: false })
    },
    reportError: crashReporter.reportError,
  })

  const listeners = new Set<() => void>()
  const connections = await sqlite.openConnections(getDatabaseFileName(user.id))
  const { closeDatabases, ...databases } = await openDatabases(
    connections,
    dependencies.migrationScripts,
  )
  const device: DeviceContext = {
    ...databases,
    userId: user.id,
    getTime,
    generateId: createIdGenerator(getTime, cryptography.getRandomBytes),
    notifyChange(kind) {
      listeners.forEach((listener) => listener())
      if (kind === 'outbox') scheduler.requestSync()
    },
  }
  const deviceId = await resolveDeviceId(device, secureStore)
  const context: OnlineContext = { ...device, api, deviceId, syncNow: scheduler.syncNow }

  return {
    get user() {
      return credentials.user
    },
    get mayBeDeleted() {
      return credentials.mayBeDeleted === true
    },
    context,
    scheduler,
    subscribeToChanges(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    async saveUser(updatedUser) {
      await updateCredentials({ user: updatedUser })
      device.notifyChange('data')
    },
    markPossiblyDeleted: () => updateCredentials({ mayBeDeleted: true }),
    async close() {
      await scheduler.stop()
      await closeDatabases()
    },
  }
}
