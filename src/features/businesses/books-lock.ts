import type { Executor } from '@/db/database'
import type { Business } from '@/db/schema'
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
  const business = await requireRecord(executor, 'business', businessId)
  for (const date of dates) requireUnlockedDate(business, date)
}

export function requireUnlockedDate({ booksLockedThrough }: Business, date: BusinessDate): void {
  if (booksLockedThrough !== null && date <= booksLockedThrough) {
    throw new RuleError('errors.booksLocked', { date: formatDate(booksLockedThrough) })
  }
}
