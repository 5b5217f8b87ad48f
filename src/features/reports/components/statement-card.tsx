import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { RowCard } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { formatMoneyShort } from '@/lib/number-format'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { buildReportLink } from '../report-links'
import type { ReportFilters } from '../report-parameters'
import { listStatementRows, type StatementRow } from '../report-statement'
import type { ReportRow, StatementLine } from '../report-types'

const CHEVRON_SIZE = 16

interface StatementCardProps {
  lines: readonly StatementLine[]
  totals: ReportRow
  filters: ReportFilters
}

export function StatementCard({ lines, totals, filters }: StatementCardProps): ReactNode {
  return (
    <RowCard>
      {listStatementRows(lines, totals).map((row) => (
        <StatementCardRow key={row.label} row={row} filters={filters} />
      ))}
    </RowCard>
  )
}

function StatementCardRow({
  row,
  filters,
}: {
  row: StatementRow
  filters: ReportFilters
}): ReactNode {
  const { label, amountPaise, isSubtotal, reportId } = row
  const amount = formatMoneyShort(amountPaise)
  const props = { 'aria-label': `${label}: ${amount}`, style: styles.row }
  const content = (
    <>
      <Text variant={isSubtotal ? 'heading' : 'body'} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isSubtotal ? 'heading' : 'bodyMedium'}
        color={isSubtotal && amountPaise < 0 ? 'destructive' : undefined}
      >
        {amount}
      </Text>
      <View style={styles.chevron}>
        {reportId && <Icon name="chevron-forward" size={CHEVRON_SIZE} color="mutedForeground" />}
      </View>
    </>
  )
  if (!reportId)
    return (
      <View {...props} accessible role="group">
        {content}
      </View>
    )
  return (
    <Touchable {...props} onPress={() => router.push(buildReportLink(reportId, filters))}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  chevron: { width: CHEVRON_SIZE },
})
