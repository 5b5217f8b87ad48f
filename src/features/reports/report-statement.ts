import { translate } from '@/i18n/translate'

import type { ReportId, ReportRow, StatementLine } from './report-types'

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
