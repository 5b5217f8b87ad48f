import { eq } from 'drizzle-orm'

import { hasApiErrorCode } from '@/api/api-error'
import type { Schemas } from '@/api/types'
import type { Executor } from '@/db/database'
import { truncateWriteAheadLog } from '@/db/open-database'
import { numberBlocks, syncCursors } from '@/db/schema'
import { replaceRows } from '@/db/sql-helpers'
import { refillChangedSeries } from '@/features/numbering/number-reservation'

import { applyServerStates, resetBusinessData } from './rebase'
import { convertServerRecord, selectBatch } from './records'
import { markRecordsUnconfirmed, requeueUnconfirmedRecords } from './restore-recovery'
import { recordServerTime } from './server-clock'
import type { SyncContext, SyncObserver } from './sync-context'

const MAX_RECORDS_PER_PAGE = 500
const MIN_RECORDS_PER_PAGE = 20

type Page = Schemas['PullResponse']
type StoredCursor = typeof syncCursors.$inferSelect

/** Each page commits with its cursor, so an interrupted pull resumes where it stopped. */
export async function pullBusiness(
  context: SyncContext,
  businessId: string,
  observer: SyncObserver = {},
): Promise<void> {
  let limit = MAX_RECORDS_PER_PAGE
  for (;;) {
    observer.throwIfStopped?.()
    try {
      const page = await pullPage(context, businessId, limit)
      if (isLastPage(page)) return
      observer.onPullProgress?.(page.version / page.latestVersion)
    } catch (error) {
      if (limit <= MIN_RECORDS_PER_PAGE || !hasApiErrorCode(error, 'timeout')) throw error
      limit = Math.ceil(limit / 2)
    }
  }
}

function isLastPage(page: Page): boolean {
  return page.version >= page.latestVersion
}

async function pullPage(context: SyncContext, businessId: string, limit: number): Promise<Page> {
  const { database } = context
  const [stored] = await database
    .select()
    .from(syncCursors)
    .where(eq(syncCursors.businessId, businessId))
  const page = await context.api.request('get', '/sync/pull', {
    query: { businessId, since: stored?.cursor, limit },
  })
  if (page.cursor === stored?.cursor) return page

  await database.runTransaction((transaction) =>
    storePage(context, transaction, businessId, page, stored),
  )
  context.notifyChange('data')
  // A download leaves a long log, which a later sale would otherwise have to checkpoint.
  const completesDownload = !stored?.isInitialPullComplete && isLastPage(page)
  if (page.reset || completesDownload) await truncateWriteAheadLog(database)
  return page
}

async function storePage(
  context: SyncContext,
  transaction: Executor,
  businessId: string,
  page: Page,
  stored: StoredCursor | undefined,
): Promise<void> {
  if (page.restored) {
    await markRecordsUnconfirmed(transaction, businessId)
    // The server has forgotten the newer blocks, and will hand their numbers out again.
    await transaction.delete(numberBlocks).where(eq(numberBlocks.businessId, businessId))
  } else if (page.reset || !stored) {
    // Before the first page, push results can have stored records of an earlier scope.
    await resetBusinessData(transaction, context.userId, businessId)
  }

  const states = page.records.map(convertServerRecord)
  await applyServerStates(transaction, context.userId, states)
  await refillChangedSeries(context, transaction, selectBatch(states, 'number_series').records)
  await recordServerTime(transaction, page.serverTime, context.getTime())

  const isInitialPull = page.reset || !stored?.isInitialPullComplete
  if (isInitialPull && isLastPage(page)) {
    await requeueUnconfirmedRecords(context, transaction, businessId)
  }
  await replaceRows(transaction, syncCursors, [
    { businessId, cursor: page.cursor, isInitialPullComplete: !isInitialPull || isLastPage(page) },
  ])
}
