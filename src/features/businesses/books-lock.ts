import type { Executor } from '@/db/database'
import { requireRecord } from '@/features/sync/record-repository'
import { formatDate } from '@/i18n/date-format'
import type { BusinessDate } from '@/lib/dates'
import { RuleError } from '@/lib/rule-error'

/** Call before adding, editing or cancelling a record, with its old and new dates. */
export async function requireUnlockedDates(
  executor: Executor,
  businessId: string,
  dates: readonly BusinessDate[],
): Promise<void> {
  const { booksLockedThrough } = await requireRecord(executor, 'business', businessId)
  if (booksLockedThrough !== null && dates.some((date) => date <= booksLockedThrough)) {
    throw new RuleError('errors.booksLocked', { date: formatDate(booksLockedThrough) })
  }
}
