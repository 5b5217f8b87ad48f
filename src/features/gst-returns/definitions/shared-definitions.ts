import { getColumn } from '@/features/reports/report-format'
import type { ColumnKey, ReportColumn } from '@/features/reports/report-types'

/** A return covers every store of the GSTIN. */
export const GST_REPORT_FILTERS = { period: 'month', storeFilter: 'allStores' } as const

export const TAX_HEAD_KEYS = ['igstPaise', 'cgstPaise', 'sgstPaise'] as const

/** For rows that overlap, whose total would count an amount twice. */
export function defineUnsummedColumns(keys: readonly ColumnKey[]): () => ReportColumn[] {
  return () => keys.map((key) => ({ ...getColumn(key), isSummed: false }))
}
