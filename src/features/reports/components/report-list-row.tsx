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
import { formatCell, formatFigure, getCellColor, joinCells } from '../report-format'
import type { ReportColumn, ReportRow } from '../report-types'
import type { RowColumns } from '../row-columns'

interface RowProps {
  row: ReportRow
  columns: RowColumns
  showsValueLabel?: boolean
}

interface ReportListRowProps extends RowProps {
  link: string | null
  bar?: ReactNode
}

function isCellShown(column: ReportColumn, row: ReportRow): boolean {
  return row[column.key] === 0 ? column.showsZero === true : formatCell(column, row) !== ''
}

export function ReportListRow({ link, bar, ...props }: ReportListRowProps): ReactNode {
  const content = (
    <>
      <View>
        <TitleLine {...props} />
        <SubtitleLine {...props} />
      </View>
      {bar}
      <DetailLines {...props} />
    </>
  )
  if (link === null) return <View style={styles.row}>{content}</View>
  return (
    <Touchable onPress={() => router.push(link)} style={styles.row}>
      {content}
    </Touchable>
  )
}

function TitleLine({ row, columns, showsValueLabel }: RowProps): ReactNode {
  const { label, value } = formatFigure(columns.value, row)
  return (
    <Row gap="md" align="flex-start">
      <Column flex={1}>
        <Text variant="bodyMedium" numberOfLines={3}>
          {formatCell(columns.title, row)}
        </Text>
      </Column>
      <View style={styles.value}>
        {showsValueLabel && <Text variant="caption">{label}</Text>}
        <Text variant="heading" color={getCellColor(columns.value, row)}>
          {value}
        </Text>
      </View>
    </Row>
  )
}

function SubtitleLine({ row, columns }: RowProps): ReactNode {
  const { value, valueDetail } = columns
  const subtitle = joinCells(columns.subtitle, row)
  const hasBalance = value.kind === 'balance' && row[value.key] !== 0
  return (
    <View style={styles.wrappingLine}>
      {subtitle !== '' && (
        <Text variant="caption" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
      <View style={styles.valueDetail}>
        {hasBalance && <Text variant="caption">{formatFigure(value, row).label}</Text>}
        {valueDetail && isCellShown(valueDetail, row) && (
          <LabelledCell column={valueDetail} row={row} />
        )}
      </View>
    </View>
  )
}

function DetailLines({ row, columns }: RowProps): ReactNode {
  const t = useTranslate()
  const details = columns.details.filter((column) => isCellShown(column, row))
  const costStatus = getCostStatus(row)
  // Nearly every customer, store or month includes an estimate, which the report's notice covers.
  const marksEstimate = row.recordType === 'document' || row.recordType === 'item'
  const hasBadge = costStatus === 'missing' || (costStatus === 'estimated' && marksEstimate)
  if (details.length === 0 && !hasBadge) return null
  return (
    <View style={styles.wrappingLine}>
      {details.map((column) => (
        <LabelledCell key={column.key} column={column} row={row} />
      ))}
      {hasBadge && (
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
  value: {
    maxWidth: '65%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  valueDetail: { marginLeft: 'auto', maxWidth: '100%' },
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
  },
})
