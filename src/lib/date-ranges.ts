import { endOfISOWeek } from 'date-fns/endOfISOWeek'
import { endOfMonth } from 'date-fns/endOfMonth'
import { endOfQuarter } from 'date-fns/endOfQuarter'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfQuarter } from 'date-fns/startOfQuarter'
import { subMonths } from 'date-fns/subMonths'

import {
  addDaysToDate,
  fromLocalDate,
  getFiscalStartYear,
  toLocalDate,
  type BusinessDate,
} from './dates'

/** Both ends are inclusive. */
export interface DateRange {
  from: BusinessDate
  to: BusinessDate
}

export const PERIOD_PRESETS = [
  'today',
  'week',
  'month',
  'last30Days',
  'lastMonth',
  'quarter',
  'fiscalYear',
  'lastFiscalYear',
  'allTime',
] as const

export type PeriodPreset = (typeof PERIOD_PRESETS)[number]
export type Period = PeriodPreset | DateRange

export const ALL_TIME: DateRange = { from: '1900-01-01', to: '9999-12-31' }

function getFiscalYearRange(startYear: number): DateRange {
  return { from: `${startYear}-04-01`, to: `${startYear + 1}-03-31` }
}

export function resolvePeriod(period: Period, today: BusinessDate): DateRange {
  const date = toLocalDate(today)
  switch (period) {
    case 'today':
      return { from: today, to: today }
    case 'week':
      return createRange(startOfISOWeek(date), endOfISOWeek(date))
    case 'month':
      return createRange(startOfMonth(date), endOfMonth(date))
    case 'last30Days':
      return { from: addDaysToDate(today, -29), to: today }
    case 'lastMonth':
      return resolvePeriod('month', fromLocalDate(subMonths(date, 1)))
    case 'quarter':
      return createRange(startOfQuarter(date), endOfQuarter(date))
    case 'fiscalYear':
      return getFiscalYearRange(getFiscalStartYear(today))
    case 'lastFiscalYear':
      return getFiscalYearRange(getFiscalStartYear(today) - 1)
    case 'allTime':
      return ALL_TIME
    default:
      return period
  }
}

function createRange(from: Date, to: Date): DateRange {
  return { from: fromLocalDate(from), to: fromLocalDate(to) }
}
