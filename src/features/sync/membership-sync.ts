import { isEqual } from 'es-toolkit'

import { memberships, type Membership } from '@/db/schema'
import { replaceRows } from '@/db/sql-helpers'

import { resetBusinessData } from './rebase'
import { recordServerTime } from './server-clock'
import type { SyncContext } from './sync-context'

/** Stores the user's active memberships, and deletes the data of each one that has ended. */
export async function refreshMemberships(context: SyncContext): Promise<Membership[]> {
  const response = await context.api.request('post', '/sync/memberships', {
    body: { deviceId: context.deviceId },
  })
  const activeBusinessIds = new Set(response.memberships.map((membership) => membership.businessId))

  const hasChanged = await context.database.runTransaction(async (transaction) => {
    await recordServerTime(transaction, response.serverTime, context.getTime())
    const stored = await transaction.select().from(memberships).orderBy(memberships.businessId)
    if (isEqual(stored, response.memberships)) return false

    for (const { businessId } of stored) {
      if (!activeBusinessIds.has(businessId)) {
        await resetBusinessData(transaction, context.userId, businessId)
      }
    }
    await transaction.delete(memberships)
    await replaceRows(transaction, memberships, response.memberships)
    return true
  })
  if (hasChanged) context.notifyChange('data')
  return response.memberships
}
