import { format } from 'date-fns/format'
import { enIN } from 'date-fns/locale/en-IN'
import { hi } from 'date-fns/locale/hi'

import { resolvePeriod, type DateRange, type Period } from '@/lib/date-ranges'
import { countDaysBetween, INDIA_UTC_OFFSET_MS, toLocalDate, type BusinessDate } from '@/lib/dates'

import { getLanguage, translate } from './translate'

/** `pattern` uses date-fns tokens. The default gives `8 Jan 2027`. */
export function formatDate(
  date: BusinessDate,
  pattern = 'd MMM yyyy',
  language = getLanguage(),
): string {
  return format(toLocalDate(date), pattern, { locale: language === 'hi' ? hi : enIN })
}

/** `Today`, `Yesterday`, `2 Jan`, or with the year when it is not this one. */
export function formatRelativeDate(date: BusinessDate, today: BusinessDate): string {
  const daysAgo = countDaysBetween(date, today)
  if (daysAgo === 0) return translate('common.period.today')
  if (daysAgo === 1) return translate('common.yesterday')
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : undefined)
}

/** `8 Jan 2027, 4:05 PM`, in Indian time. */
export function formatDateTime(timeMs: number, pattern = 'd MMM yyyy, h:mm a'): string {
  return formatDate(new Date(timeMs + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 19), pattern)
}

/** `Dec 2026`, `Oct – Dec 2026` or `Apr 2026 – Mar 2027` */
function formatMonths({ from, to }: DateRange): string {
  const lastMonth = formatDate(to, 'MMM yyyy')
  if (formatDate(from, 'MMM yyyy') === lastMonth) return lastMonth
  const isSameYear = from.slice(0, 4) === to.slice(0, 4)
  return `${formatDate(from, isSameYear ? 'MMM' : 'MMM yyyy')} – ${lastMonth}`
}

/** A range of whole months is named without its days. */
export function formatPeriod(period: Period): string {
  if (typeof period === 'string') return translate(`common.period.${period}`)
  const { from, to } = period
  if (from === to) return formatDate(from)
  const isWholeMonths =
    from === resolvePeriod('month', from).from && to === resolvePeriod('month', to).to
  return isWholeMonths ? formatMonths(period) : `${formatDate(from)} – ${formatDate(to)}`
}
