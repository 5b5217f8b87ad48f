import { noop } from 'es-toolkit'

import type { ApiTransport } from '@/api/api-client'
import {
  openUserSession,
  type SessionDependencies,
  type UserSession,
} from '@/features/auth/user-session'
import {
  createWorkspaceContext,
  loadWorkspaceState,
  type WorkspaceContext,
} from '@/features/businesses/workspace'
import type { OnlineContext } from '@/features/sync/sync-context'

import { signInByEmail } from '../mailbox'
import { createNodeDependencies } from './dependencies'

/** Signs `email` in on a new device without a screen. It syncs only when `syncNow` is called. */
export async function openNodeDevice(
  transport: ApiTransport,
  email: string,
  overrides: Partial<SessionDependencies> = {},
): Promise<UserSession> {
  const dependencies = createNodeDependencies(transport, overrides)
  const response = await signInByEmail(transport, email)
  return openUserSession(dependencies, { ...response, issuedAt: dependencies.getTime() }, noop)
}

/** Syncs, and returns the context that the app would give its screens. */
export async function openWorkspace(context: OnlineContext): Promise<WorkspaceContext> {
  await context.syncNow()
  const { workspace, status } = await loadWorkspaceState(context.database)
  if (!workspace) throw new Error(`User ${context.userId} has no workspace: status is ${status}`)
  return createWorkspaceContext(context, workspace)
}
