/** Runs a report by its id, as its screen and its exports do. */
import type { ServiceContext } from '@/features/businesses/service-context'
import { listStoresIncludingDeleted } from '@/features/gst-returns/business-stores'
import { findReport } from '@/features/reports/report-catalogue'
import { buildReportParameters, type ReportFilters } from '@/features/reports/report-parameters'
import type {
  ReportId,
  ReportOption,
  ReportRequest,
  ReportSort,
} from '@/features/reports/report-types'
import { buildReportSheet, SHEET_ROW_LIMIT } from '@/features/reports/sharing/report-sheet'
import { loadReportTable, type ReportTable } from '@/features/reports/sharing/report-table'
import type { WorkbookCell } from '@/lib/workbook'

/** The defaults are all time and all stores. */
export interface ReportOptions extends Partial<Omit<ReportFilters, 'stores'>> {
  storeIds?: readonly string[]
  option?: ReportOption
  sort?: ReportSort
}

export async function buildTestRequest(
  context: ServiceContext,
  id: ReportId,
  { storeIds, option, sort, period = 'allTime', ...filters }: ReportOptions = {},
): Promise<ReportRequest> {
  const report = findReport(id, option)!
  const allStores = await listStoresIncludingDeleted(context)
  const selectedStores = allStores.filter((store) => storeIds?.includes(store.id) ?? true)
  const parameters = buildReportParameters(context, report, {
    ...filters,
    period,
    stores: selectedStores,
  })
  return { report, parameters, sort }
}

export async function runReport(
  context: ServiceContext,
  id: ReportId,
  options?: ReportOptions,
): Promise<ReportTable> {
  return loadReportTable(context, await buildTestRequest(context, id, options), SHEET_ROW_LIMIT)
}

/** The rows as a workbook holds them: in rupees, units and percent, in the report's column order. */
export async function listReportCells(
  context: ServiceContext,
  id: ReportId,
  options?: ReportOptions,
): Promise<readonly (readonly WorkbookCell[])[]> {
  return (await buildReportSheet(await runReport(context, id, options))).rows
}
