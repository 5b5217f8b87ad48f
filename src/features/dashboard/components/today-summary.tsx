import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { Row } from '@/components/layout/flex'
import { AmountText } from '@/components/ui/amount-text'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { GrossProfit } from '@/features/reports/gross-profit'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import type { Dashboard } from '../dashboard'
import { openBills } from './open-bills'

/** It keeps its height while `dashboard` loads, so the quick actions do not move. */
export function TodaySummary({ dashboard }: { dashboard: Dashboard | undefined }): ReactNode {
  const t = useTranslate()
  const sales = dashboard ? formatMoneyShort(dashboard.today.salesPaise) : '–'
  const billCount = dashboard?.today.billCount ?? 0
  return (
    <Row gap="md" align="flex-end" justify="space-between">
      <Touchable
        aria-label={`${t('dashboard.todaySales')}: ${sales}`}
        style={{ flexShrink: 1 }}
        onPress={() => openBills('sales', 'today')}
      >
        <Text variant="caption" color="onNavigationMuted">
          {t('dashboard.todaySales')}
          {billCount > 0 && ` · ${t('dashboard.billCount', { count: billCount })}`}
        </Text>
        <AmountText variant="display" color="onNavigation" fullSizeLength={10}>
          {sales}
        </AmountText>
      </Touchable>
      {dashboard?.grossProfit && <ProfitFigure {...dashboard.grossProfit} />}
    </Row>
  )
}

function ProfitFigure({ profitPaise, costStatus }: GrossProfit): ReactNode {
  const t = useTranslate()
  const label = t(`dashboard.grossProfit.${costStatus}`)
  const profit = formatMoneyShort(profitPaise)
  return (
    <Touchable
      aria-label={`${label}: ${profit}`}
      style={{ flexShrink: 1, paddingBottom: 6 }}
      onPress={() => router.push('/reports/profit-by-invoice?period=today')}
    >
      <Text variant="caption" color="onNavigationMuted" align="right">
        {label}
      </Text>
      <AmountText variant="title" color="onNavigation" align="right" fullSizeLength={11}>
        {profit}
      </AmountText>
    </Touchable>
  )
}
