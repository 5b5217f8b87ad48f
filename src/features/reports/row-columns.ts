import { getColumn, listColumns } from './report-format'
import type { ReportColumn, ReportRequest } from './report-types'

export interface RowColumns {
  section?: ReportColumn
  title: ReportColumn
  subtitle: ReportColumn[]
  value: ReportColumn
  valueDetail?: ReportColumn
  details: ReportColumn[]
}

/** Applies the report's layout to the current sort and stores. */
export function arrangeRowColumns(request: ReportRequest): RowColumns {
  const { section, title, subtitle = [], value, valueDetail, details } = request.report.layout
  // A quantity already shows its unit.
  const placedKeys = [section, title, ...subtitle, value, valueDetail, 'unit']
  // Another order would scatter the sections, so each row then names its own.
  const subtitleKeys = section && request.sort ? [section, ...subtitle] : subtitle
  const hasOneStore = request.parameters.stores.length === 1
  return {
    section: section && !request.sort ? getColumn(section) : undefined,
    title: getColumn(title),
    subtitle: subtitleKeys.filter((key) => key !== 'store' || !hasOneStore).map(getColumn),
    value: getColumn(value),
    valueDetail: valueDetail && getColumn(valueDetail),
    details:
      details?.map(getColumn) ??
      listColumns(request).filter(({ key }) => !placedKeys.includes(key)),
  }
}
