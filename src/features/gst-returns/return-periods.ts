import { subMonths } from 'date-fns/subMonths'
import { isEqual, range as listIndexes, uniqBy } from 'es-toolkit'

import { resolvePeriod, type DateRange } from '@/lib/date-ranges'
import { fromLocalDate, toLocalDate, type BusinessDate } from '@/lib/dates'

export const FILING_FREQUENCIES = ['month', 'quarter'] as const
export type FilingFrequency = (typeof FILING_FREQUENCIES)[number]

const OFFERED_MONTH_COUNT = 24

/** True for a whole calendar month or quarter. */
export function isReturnPeriod(range: DateRange): boolean {
  return FILING_FREQUENCIES.some((frequency) =>
    isEqual(resolvePeriod(frequency, range.from), range),
  )
}

/** Newest first, from the period that contains `today`. */
export function listReturnPeriods(frequency: FilingFrequency, today: BusinessDate): DateRange[] {
  const periods = listIndexes(OFFERED_MONTH_COUNT).map((monthCount) =>
    resolvePeriod(frequency, fromLocalDate(subMonths(toLocalDate(today), monthCount))),
  )
  return uniqBy(periods, (period) => period.from)
}
