import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { Column, Row } from '@/components/layout/flex'
import { ChipRow } from '@/components/ui/chip'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { useTranslate } from '@/i18n/use-translate'
import { formatCount } from '@/lib/number-format'

import { getCostStatus } from '../gross-profit'
import { buildReportLink } from '../report-links'
import type { ReportSummary } from '../report-repository'
import { HeadlineCard } from './headline-card'
import { SortChip } from './sort-chip'
import { StatementCard } from './statement-card'
import { TotalsChip } from './totals-chip'
import type { ReportState } from './use-report-filters'

interface SummaryProps {
  state: ReportState
  summary: ReportSummary
}

/** Everything between a report's filters and its rows. */
export function ReportSummaryView({ state, summary }: SummaryProps): ReactNode {
  const t = useTranslate()
  const { request, filters, updateChoices } = state
  const { report } = request
  const { rowCount, totals } = summary
  return (
    <>
      <HeadlineCard report={report} summary={summary} />
      <CostNotice state={state} summary={summary} />
      {report.noticeKey && (
        <Notice tone="neutral" icon="information-circle-outline" message={t(report.noticeKey)} />
      )}
      {report.statement && (
        <StatementCard lines={report.statement} totals={totals} filters={filters} />
      )}
      <Row>
        <Column flex={1}>
          <Text variant="caption">
            {report.statement
              ? t('reports.breakdown')
              : t('reports.rowCount', { count: rowCount, formattedCount: formatCount(rowCount) })}
          </Text>
        </Column>
        <ChipRow wraps>
          {!report.statement && <TotalsChip request={request} totals={totals} />}
          {!report.hasFixedOrder && rowCount > 1 && (
            <SortChip request={request} onChange={(sort) => updateChoices({ sort })} />
          )}
        </ChipRow>
      </Row>
    </>
  )
}

function CostNotice({ state, summary }: SummaryProps): ReactNode {
  const t = useTranslate()
  const costStatus = getCostStatus(summary.totals)
  if (costStatus === 'actual') return null
  const fixLink = buildReportLink('item-data-errors', state.filters)
  return costStatus === 'missing' ? (
    <Notice
      message={t('reports.costNotice.missing')}
      action={{ label: t('reports.fixCosts'), onPress: () => router.push(fixLink) }}
    />
  ) : (
    <Notice
      tone="neutral"
      icon="information-circle-outline"
      message={t('reports.costNotice.estimated')}
    />
  )
}
