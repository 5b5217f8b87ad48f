import { randomUUID } from 'node:crypto'

import type { ApiTransport } from '@/api/api-client'
import { createSessionController, type SessionController } from '@/features/auth/session-controller'
import type { SessionDependencies, UserSession } from '@/features/auth/user-session'

import { signInByEmail } from '../mailbox'
import { createTemporaryDirectory } from './temporary-directory'
import { createTestNetwork, type TestNetwork } from './test-network'
import { createNodeDependencies } from '../node/dependencies'
import { createNodeSqlite } from '../node/sqlite'

/** A device whose database files and secure store outlast a session. */
export interface TestPhone {
  controller: SessionController
  databaseDirectory: string
  dependencies: SessionDependencies
  network: TestNetwork
  signIn(email?: string): Promise<UserSession>
}

export async function createTestPhone(server: ApiTransport): Promise<TestPhone> {
  const databaseDirectory = createTemporaryDirectory()
  const network = createTestNetwork(server)
  const dependencies = createNodeDependencies(network, {
    sqlite: createNodeSqlite(databaseDirectory),
  })
  const controller = await createSessionController(dependencies)

  async function signIn(email = `${randomUUID()}@example.com`): Promise<UserSession> {
    await controller.startSession(await signInByEmail(server, email))
    return controller.state.getState().session!
  }
  return { controller, databaseDirectory, dependencies, network, signIn }
}
