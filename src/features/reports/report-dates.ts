/** A report row's date is a day (`2027-01-08`) or a month (`2027-01`). */
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval'

import { formatDate } from '@/i18n/date-format'
import { resolvePeriod, type DateRange } from '@/lib/date-ranges'
import { fromLocalDate, toLocalDate } from '@/lib/dates'

export function getMonth(date: string): string {
  return date.slice(0, 7)
}

export function isMonth(date: string): boolean {
  return date === getMonth(date)
}

export function formatRowDate(date: string): string {
  return formatDate(date, isMonth(date) ? 'MMM yyyy' : undefined)
}

export function getRowRange(date: string): DateRange {
  return isMonth(date) ? resolvePeriod('month', `${date}-01`) : { from: date, to: date }
}

/** Empty when `to` is before `from`. */
export function listMonths({ from, to }: DateRange): string[] {
  if (to < from) return []
  const firstDays = eachMonthOfInterval({ start: toLocalDate(from), end: toLocalDate(to) })
  return firstDays.map((firstDay) => getMonth(fromLocalDate(firstDay)))
}
