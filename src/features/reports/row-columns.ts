import { unionBy } from 'es-toolkit'

import { getColumn, listColumns } from './report-format'
import type { ReportColumn, ReportRequest } from './report-types'

export interface RowColumns {
  section: ReportColumn[]
  title: ReportColumn
  subtitle: ReportColumn[]
  value: ReportColumn
  valueDetail?: ReportColumn
  details: ReportColumn[]
}

/** Applies the report's layout to the current sort and stores. */
export function arrangeRowColumns(request: ReportRequest): RowColumns {
  const { report, parameters, sort } = request
  const { section = [], title, subtitle = [], value, valueDetail } = report.layout
  // Another order would scatter the sections, so each row then names its own.
  const subtitleKeys = sort ? [...section, ...subtitle] : subtitle
  const hasOneStore = parameters.stores.length === 1
  return {
    section: sort ? [] : section.map(getColumn),
    title: getColumn(title),
    subtitle: subtitleKeys.filter((key) => key !== 'store' || !hasOneStore).map(getColumn),
    value: getColumn(value),
    valueDetail: valueDetail && getColumn(valueDetail),
    details: listDetailColumns(request),
  }
}

/** Includes the sorted column, so that the order is visible in the rows. */
function listDetailColumns(request: ReportRequest): ReportColumn[] {
  const { section = [], title, subtitle = [], value, valueDetail, details } = request.report.layout
  // A quantity already shows its unit.
  const placedKeys: unknown[] = [...section, title, ...subtitle, value, valueDetail, 'unit']
  const otherColumns = listColumns(request).filter(({ key }) => !placedKeys.includes(key))
  if (!details) return otherColumns
  const sortedColumns = otherColumns.filter(({ key }) => key === request.sort?.columnKey)
  return unionBy(details.map(getColumn), sortedColumns, ({ key }) => key)
}
