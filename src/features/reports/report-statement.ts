import { translate } from '@/i18n/translate'
import { BPS_PER_WHOLE, divideProduct } from '@/lib/money'

import type { ColumnKey, ReportId, ReportRow, StatementLine } from './report-types'

export interface StatementRow {
  label: string
  /** Negative for a deduction, so that the rows above a subtotal add up to it. */
  amountPaise: number
  isSubtotal: boolean
  reportId?: ReportId
}

export function listStatementRows(
  lines: readonly StatementLine[],
  totals: ReportRow,
): StatementRow[] {
  return lines
    .filter(({ column, hidesWhenZero }) => !hidesWhenZero || totals[column] !== 0)
    .map(({ column, role, reportId }) => ({
      label: translate(`reportColumns.${column}`),
      amountPaise: Number(totals[column]) * (role === 'deduction' ? -1 : 1),
      isSubtotal: role === 'subtotal',
      reportId,
    }))
}

/** A total profit as a share of the sales whose cost is known. Null for any other column. */
export function getProfitMarginBps(columnKey: ColumnKey, totals: ReportRow): number | null {
  if (columnKey !== 'profitPaise' && columnKey !== 'netProfitPaise') return null
  const salesPaise = Number(totals.netSalesPaise) - Number(totals.uncostedSalesPaise)
  return salesPaise > 0
    ? divideProduct([Number(totals[columnKey]), BPS_PER_WHOLE], salesPaise)
    : null
}
