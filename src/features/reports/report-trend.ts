import { groupBy, range, sumBy, uniq } from 'es-toolkit'

import { formatDate } from '@/i18n/date-format'
import { addDaysToDate, countDaysBetween, getFiscalYear } from '@/lib/dates'

import { getMonth, isMonth, listMonths } from './report-dates'

const MAX_DAY_BAR_COUNT = 45
const MAX_MONTH_BAR_COUNT = 24
const MAX_LABEL_COUNT = 7

export interface TrendPoint {
  /** A day or a month. */
  date: string
  value: number
}

export interface Trend {
  values: number[]
  /** One per value, or only the first and last when more would not fit. */
  labels: string[]
}

interface Intervals {
  keys: string[]
  getKey(date: string): string
  formatKey(key: string): string
}

function chooseIntervals(from: string, to: string): Intervals {
  const dayCount = countDaysBetween(from, to) + 1
  if (!isMonth(from) && dayCount <= MAX_DAY_BAR_COUNT) {
    const keys = range(dayCount).map((index) => addDaysToDate(from, index))
    return { keys, getKey: (date) => date, formatKey: (day) => formatDate(day, 'd MMM') }
  }
  const months = listMonths({ from, to })
  if (months.length <= MAX_MONTH_BAR_COUNT) {
    const pattern = months.length <= MAX_LABEL_COUNT ? 'MMM' : 'MMM yyyy'
    return { keys: months, getKey: getMonth, formatKey: (month) => formatDate(month, pattern) }
  }
  return { keys: uniq(months.map(getFiscalYear)), getKey: getFiscalYear, formatKey: (year) => year }
}

/** Sums `points`, which are in date order, by day, month or fiscal year. Null for a single bar. */
export function buildTrend(points: readonly TrendPoint[]): Trend | null {
  if (points.length < 2) return null
  const { keys, getKey, formatKey } = chooseIntervals(points[0]!.date, points.at(-1)!.date)
  const pointsByKey = groupBy(points, (point) => getKey(point.date))
  const labelledKeys = keys.length <= MAX_LABEL_COUNT ? keys : [keys[0]!, keys.at(-1)!]
  return {
    values: keys.map((key) => sumBy(pointsByKey[key] ?? [], (point) => point.value)),
    labels: labelledKeys.map(formatKey),
  }
}
