import type { ColorName } from '@/theme/tokens'

import type { ReportColumn, ReportRow } from '../report-types'

export function getCellColor(column: ReportColumn, row: ReportRow): ColorName | undefined {
  const value = Number(row[column.key] ?? 0)
  if (column.kind === 'balance' && value !== 0) return value > 0 ? 'inflow' : 'outflow'
  if (column.key === 'overduePaise' && value > 0) return 'destructive'
  if (!column.warnsWhenNegative || value >= 0) return undefined
  return column.kind === 'quantity' ? 'warning' : 'destructive'
}
