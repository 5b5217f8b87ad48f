import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Column, Row } from '@/components/layout/flex'
import { Badge } from '@/components/ui/badge'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { getCostStatus } from '../gross-profit'
import { formatCell, formatFigure } from '../report-format'
import type { ReportColumn, ReportRow } from '../report-types'
import type { RowColumns } from '../row-columns'
import { getCellColor } from './cell-color'

interface ReportListRowProps {
  row: ReportRow
  columns: RowColumns
  link: string | null
  bar?: ReactNode
}

export function ReportListRow({ row, columns, link, bar }: ReportListRowProps): ReactNode {
  const hasText = (column: ReportColumn): boolean => formatCell(column, row) !== ''
  const subtitle = columns.subtitle.filter(hasText).map((column) => formatCell(column, row))
  const details = columns.details.filter(
    (column) => hasText(column) && (row[column.key] !== 0 || column.showsZero),
  )
  const content = (
    <>
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {formatCell(columns.title, row)}
          </Text>
          {subtitle.length > 0 && (
            <Text variant="caption" numberOfLines={2}>
              {subtitle.join(' · ')}
            </Text>
          )}
        </Column>
        <RowValue row={row} columns={columns} />
      </Row>
      {bar}
      {details.length > 0 && (
        <View style={styles.details}>
          {details.map((column) => (
            <LabelledCell key={column.key} column={column} row={row} />
          ))}
        </View>
      )}
    </>
  )
  if (link === null) return <View style={styles.row}>{content}</View>
  return (
    <Touchable onPress={() => router.push(link)} style={styles.row}>
      {content}
    </Touchable>
  )
}

function RowValue({ row, columns }: Pick<ReportListRowProps, 'row' | 'columns'>): ReactNode {
  const t = useTranslate()
  const { value, valueDetail } = columns
  const figure = formatFigure(value, row)
  const costStatus = getCostStatus(row)
  // Nearly every customer, store or month includes an estimate, which the report's notice covers.
  const marksEstimate = row.recordType === 'document' || row.recordType === 'item'
  return (
    <View style={styles.value}>
      <Text variant="heading" color={getCellColor(value, row)}>
        {figure.value}
      </Text>
      {figure.label !== value.label && <Text variant="caption">{figure.label}</Text>}
      {valueDetail && row[valueDetail.key] !== null && (
        <LabelledCell column={valueDetail} row={row} />
      )}
      {(costStatus === 'missing' || (costStatus === 'estimated' && marksEstimate)) && (
        <Badge
          label={t(`reports.costBadge.${costStatus}`)}
          tone={costStatus === 'missing' ? 'warning' : 'neutral'}
        />
      )}
    </View>
  )
}

function LabelledCell({ column, row }: { column: ReportColumn; row: ReportRow }): ReactNode {
  return (
    <Text variant="caption">
      {column.label}{' '}
      <Text variant="label" color={getCellColor(column, row)}>
        {formatCell(column, row)}
      </Text>
    </Text>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  value: { maxWidth: '55%', alignItems: 'flex-end' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
})
