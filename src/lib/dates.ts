import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'

/** `YYYY-MM-DD` in Indian time. Such strings sort in date order. */
export type BusinessDate = string

export const INDIA_UTC_OFFSET_MS = 5.5 * 60 * 60 * 1000
const FISCAL_YEAR_START_MONTH = 4

export function getBusinessDate(timeMs: number): BusinessDate {
  return new Date(timeMs + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 10)
}

/** Returns midnight in the device's time zone, as date-fns and date pickers expect. */
export function toLocalDate(date: BusinessDate): Date {
  return parseISO(date)
}

export function fromLocalDate(date: Date): BusinessDate {
  return formatISO(date, { representation: 'date' })
}

export function addDaysToDate(date: BusinessDate, dayCount: number): BusinessDate {
  return fromLocalDate(addDays(toLocalDate(date), dayCount))
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: BusinessDate, to: BusinessDate): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from))
}

export function getMonthNumber(date: BusinessDate): number {
  return Number(date.slice(5, 7))
}

export function getFiscalStartYear(date: BusinessDate): number {
  const year = Number(date.slice(0, 4))
  return getMonthNumber(date) >= FISCAL_YEAR_START_MONTH ? year : year - 1
}

/** `2027-01-08` → `26-27` */
export function getFiscalYear(date: BusinessDate): string {
  const startYear = getFiscalStartYear(date)
  return `${String(startYear).slice(-2)}-${String(startYear + 1).slice(-2)}`
}
