import { compact } from 'es-toolkit'

import { formatUnitQuantity } from '@/features/items/units'
import { translate } from '@/i18n/translate'
import { formatCount, formatMoneyShort, formatPercent } from '@/lib/number-format'
import type { ColorName } from '@/theme/tokens'

import { COLUMN_FORMATS } from './report-columns'
import { formatRowDate } from './report-dates'
import type { ColumnKey, ReportColumn, ReportRequest, ReportRow } from './report-types'

export function getColumn(key: ColumnKey): ReportColumn {
  return { ...COLUMN_FORMATS[key], key, label: translate(`reportColumns.${key}`) }
}

export function listColumns({ report, parameters }: ReportRequest): ReportColumn[] {
  return report.columns.flatMap((column) =>
    typeof column === 'string' ? getColumn(column) : column(parameters),
  )
}

function formatBalance(paise: number): string {
  const amount = formatMoneyShort(Math.abs(paise))
  if (paise === 0) return amount
  return translate(paise > 0 ? 'reports.toCollect' : 'reports.toPay', { amount })
}

/** The text of a cell as the screen shows it. Empty when the row has no value. */
export function formatCell(column: ReportColumn, row: ReportRow): string {
  const value = row[column.key] ?? null
  if (value === null) return column.nullKey ? translate(column.nullKey) : ''
  if (column.formatNumber) return column.formatNumber(Number(value))
  switch (column.kind) {
    case 'text':
      return column.formatCode?.(String(value)) ?? String(value)
    case 'date':
      return formatRowDate(String(value))
    case 'money':
      return formatMoneyShort(Number(value))
    case 'balance':
      return formatBalance(Number(value))
    case 'quantity':
      return formatUnitQuantity(Number(value), String(row.unit ?? ''))
    case 'count':
      return formatCount(Number(value))
    case 'days':
      return translate('reports.dayCount', { count: Number(value) })
    case 'percent':
      return formatPercent(Number(value))
  }
}

export function getCellColor(column: ReportColumn, row: ReportRow): ColorName | undefined {
  return column.getColor?.(Number(row[column.key] ?? 0), row)
}

/** The cells that have a value, on one line. */
export function joinCells(columns: readonly ReportColumn[], row: ReportRow): string {
  return compact(columns.map((column) => formatCell(column, row))).join(' · ')
}

/** A prominent figure. A balance says in its label which way it is owed. */
export function formatFigure(
  column: ReportColumn,
  row: ReportRow,
): { label: string; value: string } {
  const paise = Number(row[column.key] ?? 0)
  if (column.kind !== 'balance' || paise === 0) {
    return { label: column.label, value: formatCell(column, row) }
  }
  return {
    label: translate(paise > 0 ? 'common.toCollect' : 'common.toPay'),
    value: formatMoneyShort(Math.abs(paise)),
  }
}
