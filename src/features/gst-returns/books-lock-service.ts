import { z } from 'zod'

import { updateBusiness } from '@/features/businesses/business-service'
import { requirePermission } from '@/features/businesses/permissions'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import { createChangeTimestamp } from '@/features/sync/server-clock'
import type { BusinessDate } from '@/lib/dates'
import { RuleError } from '@/lib/rule-error'

const DATE_ERROR_KEY = 'gstReports.lock.dateNotPast'

/** Locking today would stop the counter from billing. */
export function createLockSchema(today: BusinessDate): z.ZodObject<{ date: z.ZodString }> {
  return z.object({ date: z.string().refine((date) => date < today, DATE_ERROR_KEY) })
}

/**
 * Syncs first, so that the owner's phone holds every change that reached the server before
 * `booksLockedAt`. "Fix before filing" lists those that reach it later.
 */
export async function lockBooks(context: WorkspaceContext, date: BusinessDate): Promise<void> {
  requirePermission(context.membership, 'manage_business')
  if (!createLockSchema(getToday(context)).safeParse({ date }).success) {
    throw new RuleError(DATE_ERROR_KEY)
  }
  await context.syncNow()
  await updateBusiness(context, {
    booksLockedThrough: date,
    booksLockedAt: await createChangeTimestamp(context.database, context.getTime()),
  })
}

export function unlockBooks(context: ServiceContext): Promise<void> {
  return updateBusiness(context, { booksLockedThrough: null, booksLockedAt: null })
}
