import type { ApiTransport } from '@/api/api-client'
import { createSessionController, type SessionController } from '@/features/auth/session-controller'
import type { UserSession } from '@/features/auth/user-session'
import type { OnlineContext } from '@/features/sync/sync-context'

import { signInByEmail } from '../mailbox'
import { createMemorySecureStore, createNodeDependencies } from '../node/dependencies'
import { createNodeSqlite, openNodeConnection } from '../node/sqlite'
import { createTestNetwork, type TestNetwork } from '../testing/test-network'

/** One user's phone. Its database and secure store outlive the app's sessions. */
export class SimulatedDevice {
  readonly network: TestNetwork
  clockErrorMs = 0
  private connection = openNodeConnection()
  private secureStore = createMemorySecureStore()
  private controller: SessionController | null = null

  constructor(
    readonly name: string,
    readonly email: string,
    private readonly server: ApiTransport,
    private readonly getTrueTime: () => number,
  ) {
    this.network = createTestNetwork(server)
  }

  get session(): UserSession {
    const session = this.controller?.state.getState().session
    if (!session) throw new Error(`Device ${this.name} was signed out unexpectedly`)
    return session
  }

  get context(): OnlineContext {
    return this.session.context
  }

  /** Signs in unless a session is stored. */
  async startApp(): Promise<void> {
    // Closing an in-memory connection would erase it.
    const primary = { ...this.connection, close: async () => {} }
    this.controller = await createSessionController(
      createNodeDependencies(this.network, {
        secureStore: this.secureStore,
        sqlite: { ...createNodeSqlite(), openConnections: async () => ({ primary }) },
        getTime: () => this.getTrueTime() + this.clockErrorMs,
      }),
    )
    if (this.controller.state.getState().session) return
    await this.controller.startSession(await signInByEmail(this.server, this.email))
  }

  async restartApp(): Promise<void> {
    await this.session.close()
    await this.startApp()
  }

  async signOutAndIn(): Promise<void> {
    await this.controller?.endSession('signed_out')
    await this.startApp()
  }

  /** A backup carries the database, but not the secure store. */
  async restoreToNewPhone(): Promise<void> {
    this.secureStore = createMemorySecureStore()
    await this.restartApp()
  }

  /** As on iOS, the secure store survives. */
  async reinstallApp(): Promise<void> {
    await this.eraseDatabase()
    this.connection = openNodeConnection()
    await this.startApp()
  }

  async eraseDatabase(): Promise<void> {
    await this.session.close()
    await this.connection.close()
  }
}
