import { eq } from 'drizzle-orm'

import { syncCursors } from '@/db/schema'
import { replaceRows } from '@/db/sql-helpers'

import { applyServerStates, resetBusinessData } from './rebase'
import { convertServerRecord } from './records'
import { recordServerTime } from './server-clock'
import type { SyncContext, SyncObserver } from './sync-context'

/** Each page commits with its cursor, so an interrupted pull resumes where it stopped. */
export async function pullBusiness(
  context: SyncContext,
  businessId: string,
  observer: SyncObserver = {},
): Promise<void> {
  const { database, userId } = context
  let hasMorePages = true
  while (hasMorePages) {
    const [stored] = await database
      .select()
      .from(syncCursors)
      .where(eq(syncCursors.businessId, businessId))
    const page = await context.api.request('get', '/sync/pull', {
      query: { businessId, since: stored?.cursor },
    })
    if (page.cursor === stored?.cursor) return

    hasMorePages = page.version < page.latestVersion
    const wasComplete = !page.reset && stored?.isInitialPullComplete === true
    const isInitialPullComplete = wasComplete || !hasMorePages
    await database.runTransaction(async (transaction) => {
      if (page.reset) await resetBusinessData(transaction, userId, businessId)
      await applyServerStates(transaction, userId, page.records.map(convertServerRecord))
      await recordServerTime(transaction, page.serverTime, context.getTime())
      await replaceRows(transaction, syncCursors, [
        { businessId, cursor: page.cursor, isInitialPullComplete },
      ])
    })
    context.notifyChange('data')
    observer.onPullProgress?.(page.version / page.latestVersion)
  }
}
