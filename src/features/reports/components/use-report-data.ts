import { useLocalQuery, usePagedQuery, type ListQuery } from '@/hooks/use-local-query'

import { listReportPage, loadReportSummary, type ReportSummary } from '../report-repository'
import type { ReportRequest, ReportRow } from '../report-types'

interface ReportData {
  rows: ListQuery<ReportRow>
  summary: ReportSummary | undefined
}

/** A long report can take seconds, so the previous filters' figures never stay on the screen. */
export function useReportData(request: ReportRequest): ReportData {
  const { report, parameters, sort } = request
  const { range, storeIds, party, item } = parameters
  const key = ['report', report.id, report.option, range, storeIds, party?.id, item?.id]
  const rows = usePagedQuery<ReportRow, number>([...key, 'rows', sort], (context, cursor) =>
    listReportPage(context, request, cursor),
  )
  const summary = useLocalQuery([...key, 'summary'], (context) =>
    loadReportSummary(context, request),
  )

  const error = rows.error ?? summary.error
  const isReady = error === null && summary.data !== undefined && !summary.isPlaceholderData
  return {
    summary: isReady ? summary.data : undefined,
    rows: {
      ...rows,
      data: isReady ? rows.data : undefined,
      error,
      refetch: () => Promise.all([rows.refetch(), summary.refetch()]),
    },
  }
}
