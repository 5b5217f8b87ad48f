import { compact } from 'es-toolkit'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { FigureRow } from '@/components/data/summary-strip'
import { Row } from '@/components/layout/flex'
import { Card } from '@/components/ui/card'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'
import { spacing } from '@/theme/tokens'

import type { Dashboard, DashboardPeriod } from '../dashboard'
import { openBills } from './open-bills'

const PERIODS: DashboardPeriod[] = ['today', 'month']

export function TotalsCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const t = useTranslate()
  const showsPurchases = usePermission('manage_purchases')
  const showsExpenses = usePermission('manage_expenses')
  const [period, setPeriod] = useState<DashboardPeriod>('month')
  const totals = dashboard[period]
  const figures = compact([
    {
      label: t('dashboard.sales'),
      value: formatMoneyShort(totals.salesPaise),
      onPress: () => openBills('sales', period),
    },
    showsPurchases && {
      label: t('dashboard.purchases'),
      value: formatMoneyShort(totals.purchasesPaise),
      onPress: () => openBills('purchase', period),
    },
    showsExpenses && {
      label: t('shell.links.expenses'),
      value: formatMoneyShort(totals.expensesPaise),
      onPress: () => router.push({ pathname: '/expenses', params: { period } }),
    },
  ])
  return (
    <Card gap="sm" style={{ paddingVertical: spacing.md }}>
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {t('dashboard.totals')}
        </Text>
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`common.period.${value}`) }))}
          value={period}
          onChange={setPeriod}
          style={{ flex: 1, maxWidth: 228 }}
        />
      </Row>
      <FigureRow figures={figures} />
    </Card>
  )
}
