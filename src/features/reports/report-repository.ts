/** Runs any report: its totals, a page of its rows, or all of them. */
import { and, sql, type SQL } from 'drizzle-orm'
import { compact, sumBy, uniq } from 'es-toolkit'

import { sumIntegers } from '@/db/sql-helpers'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import type { Page } from '@/lib/paging'

import { listColumns } from './report-format'
import type { TrendPoint } from './report-trend'
import type { ReportRequest, ReportRow } from './report-types'

/** Larger than a list's page, because each page of a grouped report repeats the aggregation. */
export const REPORT_PAGE_SIZE = 200

const COST_KEYS = ['missingCostCount', 'estimatedCostCount']

type QueryPurpose = 'rows' | 'summary'

export interface ReportSummary {
  rowCount: number
  totals: ReportRow
  /** For a `trend` chart. */
  trendPoints: TrendPoint[]
  /** The largest row value of a `rowShares` chart, which fills its bar. */
  maxChartValue: number
}

function listSummedKeys(request: ReportRequest): string[] {
  const { headline, chart, statement = [], hasCosts } = request.report
  const summedColumns = listColumns(request).filter((column) => column.isSummed)
  return uniq([
    ...headline,
    ...statement.map(({ column }) => column),
    ...(chart?.kind === 'columnShares' ? chart.columns : []),
    ...summedColumns.map(({ key }) => key),
    ...(hasCosts ? COST_KEYS : []),
  ])
}

/** Presents rows computed in TypeScript as a query, so that they sort and total like the others. */
function selectValues(request: ReportRequest, rows: readonly ReportRow[]): SQL {
  const keys = uniq([
    ...listColumns(request).map(({ key }) => key),
    ...listSummedKeys(request),
    ...rows.flatMap(Object.keys),
  ])
  const columns = keys.map((key) => sql`row.value ->> ${key} AS ${sql.identifier(key)}`)
  return sql`
    SELECT row.key AS rowIndex, ${sql.join(columns, sql`, `)}
    FROM json_each(${JSON.stringify(rows)}) row`
}

async function buildRowQuery(
  context: ServiceContext,
  request: ReportRequest,
  purpose: QueryPurpose,
): Promise<SQL> {
  const { report, parameters } = request
  if ('loadRows' in report) return selectValues(request, await report.loadRows(context, parameters))
  if (purpose === 'summary' && report.buildSummaryQuery) return report.buildSummaryQuery(parameters)
  return report.buildQuery(parameters, context)
}

async function buildFromClause(
  context: ServiceContext,
  request: ReportRequest,
  purpose: QueryPurpose,
): Promise<SQL> {
  requirePermission(context.membership, 'view_reports')
  const { report, parameters } = request
  const { party, item } = parameters
  const query = await buildRowQuery(context, request, purpose)
  const condition = and(
    report.partyFilter === 'optional' && party ? sql`partyId = ${party.id}` : undefined,
    report.itemFilter === 'optional' && item ? sql`itemId = ${item.id}` : undefined,
  )
  return sql`FROM (${query}) WHERE ${condition ?? sql`TRUE`}`
}

function buildOrderClause({ report, sort }: ReportRequest): SQL {
  if (!sort) return sql`ORDER BY ${report.order}`
  const direction = sort.isDescending ? sql`DESC` : sql`ASC`
  const column = sql.identifier(sort.columnKey)
  return sql`ORDER BY ${column} COLLATE NOCASE ${direction} NULLS LAST, ${report.order}`
}

export async function loadReportSummary(
  context: ServiceContext,
  request: ReportRequest,
): Promise<ReportSummary> {
  const { chart } = request.report
  const isTrend = chart?.kind === 'trend'
  const keys = listSummedKeys(request)
  const aggregates = compact([
    sql`count(*) AS rowCount`,
    ...keys.map((key) => sql`${sumIntegers(sql.identifier(key))} AS ${sql.identifier(key)}`),
    isTrend && sql`date`,
    chart?.kind === 'rowShares' && sql`max(${sql.identifier(chart.column)}) AS maxChartValue`,
  ])
  // Grouping by date gives the chart and the totals in one pass.
  const groups = await context.reportDatabase.selectRows<ReportRow>(sql`
    SELECT ${sql.join(aggregates, sql`, `)} ${await buildFromClause(context, request, 'summary')}
    ${sql`GROUP BY date ORDER BY date`.if(isTrend)}`)

  const sumGroups = (key: string): number => sumBy(groups, (group) => Number(group[key] ?? 0))
  return {
    rowCount: sumGroups('rowCount'),
    totals: {
      ...Object.fromEntries(keys.map((key) => [key, sumGroups(key)])),
      unit: request.parameters.item?.unit ?? null,
    },
    trendPoints: isTrend
      ? groups.map((group) => ({ date: String(group.date), value: Number(group[chart.column]) }))
      : [],
    maxChartValue: sumGroups('maxChartValue'),
  }
}

export async function listReportRows(
  context: ServiceContext,
  request: ReportRequest,
  limit: number,
  offset = 0,
): Promise<ReportRow[]> {
  return context.reportDatabase.selectRows<ReportRow>(sql`
    SELECT * ${await buildFromClause(context, request, 'rows')} ${buildOrderClause(request)}
    LIMIT ${limit} OFFSET ${offset}`)
}

/** Pages by offset: most orders are over aggregates, which no index could seek. */
export async function listReportPage(
  context: ServiceContext,
  request: ReportRequest,
  cursor: number | null,
): Promise<Page<ReportRow, number>> {
  const offset = cursor ?? 0
  const rows = await listReportRows(context, request, REPORT_PAGE_SIZE, offset)
  return {
    rows: rows.map((row, index) => ({ ...row, rowIndex: offset + index })),
    nextCursor: rows.length === REPORT_PAGE_SIZE ? offset + REPORT_PAGE_SIZE : null,
  }
}
