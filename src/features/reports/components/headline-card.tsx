import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { DetailRow } from '@/components/data/detail-row'
import { FigureRow, type Figure } from '@/components/data/summary-strip'
import { TrendChart } from '@/components/data/trend-chart'
import { Column, Row } from '@/components/layout/flex'
import { AmountText } from '@/components/ui/amount-text'
import { Badge } from '@/components/ui/badge'
import { Card, Divider } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useTranslate } from '@/i18n/use-translate'

import { formatRatio } from '../column-formats'
import { getProfitMarginBps } from '../gross-profit'
import { formatFigure, getCellColor, getColumn } from '../report-format'
import type { ReportSummary } from '../report-repository'
import { buildTrend } from '../report-trend'
import type { ColumnKey, Report, ReportRow } from '../report-types'
import { ProportionBar } from './proportion-bar'

/** The characters of the main figure that fit across a 360-point screen. */
const MAIN_FIGURE_LENGTH = 15

interface HeadlineCardProps {
  report: Report
  summary: ReportSummary
}

export function HeadlineCard({ report, summary }: HeadlineCardProps): ReactNode {
  const { totals } = summary
  const { chart } = report
  const [mainKey, ...otherKeys] = report.headline
  const figures = otherKeys
    .map(getColumn)
    .map((column) => ({ ...formatFigure(column, totals), color: getCellColor(column, totals) }))
  return (
    <Card>
      <MainFigure columnKey={mainKey} totals={totals} />
      {chart?.kind === 'trend' && <Trend columnKey={chart.column} summary={summary} />}
      {chart?.kind === 'columnShares' && (
        <ColumnShares columnKeys={chart.columns} totals={totals} />
      )}
      {figures.length > 0 && <Divider />}
      <OtherFigures figures={figures} />
    </Card>
  )
}

/** Three amounts with paise are too wide to sit side by side. */
function OtherFigures({ figures }: { figures: readonly Figure[] }): ReactNode {
  if (figures.length === 2) return <FigureRow figures={figures} />
  return figures.map(({ label, value, color }) => (
    <DetailRow key={label} label={label} value={value} valueColor={color} />
  ))
}

function MainFigure({ columnKey, totals }: { columnKey: ColumnKey; totals: ReportRow }): ReactNode {
  const t = useTranslate()
  const column = getColumn(columnKey)
  const { label, value } = formatFigure(column, totals)
  const marginBps = getProfitMarginBps(columnKey, totals)
  return (
    <Column>
      <Text aria-hidden variant="caption">
        {label}
      </Text>
      <Row gap="md" style={styles.mainRow}>
        <Column accessible role="group" aria-label={`${label}: ${value}`} style={styles.mainFigure}>
          <AmountText
            variant="display"
            color={getCellColor(column, totals)}
            fullSizeLength={MAIN_FIGURE_LENGTH}
          >
            {value}
          </AmountText>
        </Column>
        {marginBps !== null && (
          <Badge
            label={t('reports.shareOfSales', { percent: formatRatio(marginBps) })}
            tone={marginBps < 0 ? 'destructive' : 'inflow'}
          />
        )}
      </Row>
    </Column>
  )
}

function Trend({
  columnKey,
  summary,
}: {
  columnKey: ColumnKey
  summary: ReportSummary
}): ReactNode {
  const t = useTranslate()
  const trend = buildTrend(summary.trendPoints)
  if (trend === null) return null
  const description = t('reports.trend', {
    label: getColumn(columnKey).label,
    from: trend.labels[0]!,
    to: trend.labels.at(-1)!,
  })
  return <TrendChart {...trend} height={96} description={description} />
}

function ColumnShares({
  columnKeys,
  totals,
}: {
  columnKeys: readonly ColumnKey[]
  totals: ReportRow
}): ReactNode {
  const maxValue = Math.max(...columnKeys.map((key) => Number(totals[key])))
  return columnKeys
    .filter((key) => totals[key] !== 0)
    .map((key) => (
      <Column key={key} gap="xs">
        <DetailRow {...formatFigure(getColumn(key), totals)} />
        <ProportionBar columnKey={key} row={totals} maxValue={maxValue} />
      </Column>
    ))
}

const styles = StyleSheet.create({
  mainRow: { flexWrap: 'wrap', rowGap: 0 },
  mainFigure: { flexShrink: 1 },
})
