/** A whole report as a table, which a PDF or a workbook then lays out. */
import { compact } from 'es-toolkit'

import type { ServiceContext } from '@/features/businesses/service-context'
import { requireRecord } from '@/features/sync/record-repository'
import { formatDate, formatPeriod } from '@/i18n/date-format'
import { translate, type TranslationKey } from '@/i18n/translate'
import { ALL_TIME } from '@/lib/date-ranges'
import { formatCount } from '@/lib/number-format'
import { RuleError } from '@/lib/rule-error'

import { getCostStatus } from '../gross-profit'
import { getColumn, listColumns } from '../report-format'
import { listReportRows, loadReportSummary } from '../report-repository'
import type { ReportColumn, ReportRequest, ReportRow } from '../report-types'

export interface ReportTable {
  title: string
  businessName: string
  period: string
  /** The period, stores, party, item and option, on one line. */
  filters: string
  /** The report's caveat, or that some costs are estimated or missing. */
  notice: string | null
  headline: ReportColumn[]
  columns: ReportColumn[]
  rows: ReportRow[]
  totals: ReportRow
}

export interface RowLimit {
  maxRowCount: number
  messageKey: TranslationKey
}

function describePeriod({ report, parameters: { range, asOfDate } }: ReportRequest): string {
  if (report.period === 'asOf' || report.period === 'none') {
    return translate('reports.asOf.date', { date: formatDate(asOfDate) })
  }
  return formatPeriod(range.to === ALL_TIME.to ? 'allTime' : range)
}

function describeFilters(request: ReportRequest): string {
  const { report, parameters } = request
  return compact([
    describePeriod(request),
    report.storeFilter !== 'none' && parameters.stores.map((store) => store.name).join(', '),
    parameters.party?.name,
    parameters.item?.name,
    report.option && translate(`reports.options.${report.option}`),
  ]).join(' · ')
}

/** Refuses a report with more than `maxRowCount` rows before it loads any. */
export async function loadReportTable(
  context: ServiceContext,
  request: ReportRequest,
  { maxRowCount, messageKey }: RowLimit,
): Promise<ReportTable> {
  const { rowCount, totals } = await loadReportSummary(context, request)
  if (rowCount > maxRowCount) throw new RuleError(messageKey, { limit: formatCount(maxRowCount) })
  const rows = await listReportRows(context, request, maxRowCount)
  const business = await requireRecord(context.reportDatabase, 'business', context.businessId)
  const costStatus = getCostStatus(totals)
  const noticeKey =
    costStatus === 'actual'
      ? request.report.noticeKey
      : (`reports.costNotice.${costStatus}` as const)
  return {
    title: translate(`reportTitles.${request.report.id}.title`),
    businessName: business.name,
    period: describePeriod(request),
    filters: describeFilters(request),
    notice: noticeKey ? translate(noticeKey) : null,
    headline: request.report.headline.map(getColumn),
    columns: listColumns(request).filter(
      ({ key, isOptional }) => !isOptional || rows.some((row) => row[key] !== 0),
    ),
    rows,
    totals,
  }
}

/** The label, then each summed column's total. Undefined when no column is summed. */
export function buildTotalRow<Cell>(
  { columns, totals }: ReportTable,
  convertCell: (column: ReportColumn, row: ReportRow) => Cell,
): (Cell | string | null)[] | undefined {
  if (!columns.some((column) => column.isSummed)) return undefined
  const cells = columns.map((column) => (column.isSummed ? convertCell(column, totals) : null))
  return [translate('common.total'), ...cells.slice(1)]
}
