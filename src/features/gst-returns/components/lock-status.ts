import type { Business } from '@/db/schema'
import { formatDate } from '@/i18n/date-format'
import { translate } from '@/i18n/translate'

export function formatLockStatus({
  booksLockedThrough,
}: Pick<Business, 'booksLockedThrough'>): string {
  return booksLockedThrough === null
    ? translate('gstReports.lock.open')
    : translate('gstReports.lock.lockedThrough', { date: formatDate(booksLockedThrough) })
}
