/** The route of a report, and where its rows lead. */
import { isEqual } from 'es-toolkit'
import { z } from 'zod'

import { PERIOD_PRESETS, type DateRange, type Period } from '@/lib/date-ranges'

import { getRowRange } from './report-dates'
import type { ReportFilters } from './report-parameters'
import type { ReportId, ReportRequest, ReportRow } from './report-types'

export const ALL_STORES = 'all'

const RECORD_ROUTES: Record<string, string> = {
  document: '/documents',
  expense: '/expenses',
  item: '/items',
  party: '/parties',
  payment: '/payments',
  stock_entry: '/stock',
}

const rangeSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to)

export interface LinkedFilters {
  period?: Period
  /** A store's id, or `ALL_STORES`. */
  storeId?: string
}

/** Ignores any parameter that is not valid. */
export function parseReportLink(parameters: Record<string, unknown>): LinkedFilters {
  return {
    period:
      z.enum(PERIOD_PRESETS).safeParse(parameters.period).data ??
      rangeSchema.safeParse(parameters).data,
    storeId: z.string().safeParse(parameters.storeId).data,
  }
}

function buildLink(id: ReportId, period: Period, storeId: string): string {
  const dates =
    typeof period === 'string' ? `period=${period}` : `from=${period.from}&to=${period.to}`
  return `/reports/${id}?${dates}&storeId=${storeId}`
}

export function getStoreChoice({ stores }: ReportFilters): string {
  return stores.length === 1 ? stores[0]!.id : ALL_STORES
}

export function buildReportLink(id: ReportId, filters: ReportFilters): string {
  return buildLink(id, filters.period, getStoreChoice(filters))
}

function intersectRanges(a: DateRange, b: DateRange): DateRange {
  return { from: a.from > b.from ? a.from : b.from, to: a.to < b.to ? a.to : b.to }
}

/** The row's record, or else the report that explains it. Null when it has neither. */
export function getRowLink(
  { report, parameters }: ReportRequest,
  filters: ReportFilters,
  row: ReportRow,
): string | null {
  if (row.recordType && row.recordId) return `${RECORD_ROUTES[row.recordType]}/${row.recordId}`
  const drillDownId = (row.drillDownId as ReportId | undefined) ?? report.drillDownId
  if (!drillDownId) return null
  const period = row.date
    ? intersectRanges(getRowRange(String(row.date)), parameters.range)
    : filters.period
  // The only month of a profit and loss would open the screen that it is on.
  if (drillDownId === report.id && isEqual(period, parameters.range)) return null
  return buildLink(drillDownId, period, String(row.storeId ?? getStoreChoice(filters)))
}
