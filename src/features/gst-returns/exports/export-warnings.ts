import { eq, sql } from 'drizzle-orm'
import { compact } from 'es-toolkit'

import { outboxChanges } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import type { ReportRequest } from '@/features/reports/report-types'
import { lastSyncTime } from '@/features/sync/sync-cycle'
import { formatDateTime } from '@/i18n/date-format'
import { translate } from '@/i18n/translate'

import { buildProblemQuery } from '../sources/problem-rows'

/** A connected phone syncs several times a minute. */
const MAX_SYNC_AGE_MS = 10 * 60_000

/** The reasons why a file made now could be incomplete or be refused by the portal. */
export async function listExportWarnings(
  { database, reportDatabase, businessId, getTime }: ServiceContext,
  { parameters }: ReportRequest,
): Promise<string[]> {
  const queuedCount = await database.$count(outboxChanges, eq(outboxChanges.businessId, businessId))
  const syncTime = await lastSyncTime.read(database)
  const isStale = syncTime !== null && getTime() - syncTime > MAX_SYNC_AGE_MS
  const problemQuery = await buildProblemQuery(reportDatabase, parameters)
  const problemCount = await reportDatabase.$count(sql`(${problemQuery})`)
  return compact([
    queuedCount > 0 && translate('gstReports.warnings.unsynced', { count: queuedCount }),
    isStale && translate('gstReports.warnings.stale', { time: formatDateTime(syncTime) }),
    problemCount > 0 && translate('gstReports.warnings.problems', { count: problemCount }),
  ])
}
