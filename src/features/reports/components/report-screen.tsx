import { Redirect, useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { Screen } from '@/components/layout/screen'
import { ItemPickerSheet } from '@/features/items/components/item-picker-sheet'
import { PartyPickerSheet } from '@/features/parties/components/party-picker-sheet'
import { useTranslate } from '@/i18n/use-translate'

import { findReport } from '../report-catalogue'
import { joinCells } from '../report-format'
import { getRowLink, parseReportLink, type LinkedFilters } from '../report-links'
import type { ReportId } from '../report-types'
import { arrangeRowColumns } from '../row-columns'
import { ProportionBar } from './proportion-bar'
import { buildEmptyState } from './report-empty-state'
import { ReportFilterChips, type PickerKind } from './report-filter-chips'
import { ReportListRow } from './report-list-row'
import { ReportSummaryView } from './report-summary-view'
import { ShareReportButton } from './share-report-button'
import { useReportData } from './use-report-data'
import { useReportFilters } from './use-report-filters'

export function ReportScreen(): ReactNode {
  const parameters = useLocalSearchParams()
  const report = findReport(String(parameters.id))
  if (!report) return <Redirect href="/reports" />
  return (
    <ReportView
      key={JSON.stringify(parameters)}
      id={report.id}
      linkedFilters={parseReportLink(parameters)}
    />
  )
}

function ReportView({
  id,
  linkedFilters,
}: {
  id: ReportId
  linkedFilters: LinkedFilters
}): ReactNode {
  const t = useTranslate()
  const state = useReportFilters(id, linkedFilters)
  const { request, filters, updateChoices } = state
  const { report } = request
  const { rows, summary } = useReportData(request)
  const [openPicker, setOpenPicker] = useState<PickerKind | null>(null)
  const closePicker = (): void => setOpenPicker(null)

  const columns = arrangeRowColumns(request)
  const { section } = columns
  const barKey = report.chart?.kind === 'rowShares' ? report.chart.column : null
  const hasRows = summary !== undefined && summary.rowCount > 0
  return (
    <Screen
      title={t(`reportTitles.${id}.title`)}
      actions={hasRows && <ShareReportButton request={request} />}
    >
      <DataList
        query={rows}
        getKey={(row) => String(row.rowIndex)}
        getSectionTitle={section.length > 0 ? (row) => joinCells(section, row) : undefined}
        renderRow={(row) => (
          <ReportListRow
            row={row}
            columns={columns}
            showsValueLabel={report.layout.showsValueLabel}
            link={getRowLink(request, filters, row)}
            bar={
              barKey &&
              hasRows && (
                <ProportionBar columnKey={barKey} row={row} maxValue={summary.maxChartValue} />
              )
            }
          />
        )}
        header={
          <>
            <ReportFilterChips state={state} onOpenPicker={setOpenPicker} />
            {hasRows && <ReportSummaryView state={state} summary={summary} />}
          </>
        }
        empty={buildEmptyState(state, setOpenPicker)}
      />
      {openPicker === 'party' && (
        <PartyPickerSheet onSelect={(party) => updateChoices({ party })} onClose={closePicker} />
      )}
      {openPicker === 'item' && (
        <ItemPickerSheet onSelect={(item) => updateChoices({ item })} onClose={closePicker} />
      )}
    </Screen>
  )
}
