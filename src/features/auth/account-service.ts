import { eq, notInArray } from 'drizzle-orm'
import { noop } from 'es-toolkit'

import { hasApiErrorCode } from '@/api/api-error'
import type { Executor } from '@/db/database'
import { memberships, outboxChanges } from '@/db/schema'
import { RuleError } from '@/lib/rule-error'

import type { SessionController } from './session-controller'
import type { UserSession } from './user-session'

export async function renameUser(session: UserSession, displayName: string): Promise<void> {
  await session.context.api.request('patch', '/auth/account', { body: { displayName } })
  await session.saveUser({ ...session.user, displayName })
}

export async function deleteAccount(
  session: UserSession,
  controller: SessionController,
): Promise<void> {
  const { context, user } = session
  // A failed sync blocks the deletion only if it leaves another owner's changes behind.
  await context.syncNow().catch(noop)
  const changeCount = await countQueuedChangesOfOtherOwners(context.database)
  if (changeCount > 0) throw new RuleError('account.deleteUnsynced', { count: changeCount })

  try {
    await context.api.request('delete', '/auth/account', {})
  } catch (error) {
    const isReplyLost = hasApiErrorCode(error, 'timeout', 'unreachable', 'invalid_response')
    const isSignedIn = controller.state.getState().session === session
    if (isReplyLost && isSignedIn) await session.markPossiblyDeleted()
    throw error
  }
  await controller.eraseUser(user.id)
}

async function countQueuedChangesOfOtherOwners(executor: Executor): Promise<number> {
  const ownedBusinessIds = executor
    .select({ id: memberships.businessId })
    .from(memberships)
    .where(eq(memberships.role, 'owner'))
  return executor.$count(outboxChanges, notInArray(outboxChanges.businessId, ownedBusinessIds))
}
