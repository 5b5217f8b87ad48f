import { sum } from 'es-toolkit'
import type { ReactNode } from 'react'

import { TrendChart } from '@/components/data/trend-chart'
import { Row } from '@/components/layout/flex'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'
import { spacing } from '@/theme/tokens'

import type { DailySales } from '../dashboard-repository'
import { openBills } from './open-bills'

export function SalesChartCard({ dailySales }: { dailySales: readonly DailySales[] }): ReactNode {
  const t = useTranslate()
  const values = dailySales.map((day) => day.totalPaise)
  const title = t('common.period.last30Days')
  const total = formatMoneyShort(sum(values))
  const dateLabels = [0, Math.floor(dailySales.length / 2)].map((index) =>
    formatDate(dailySales[index]!.date, 'd MMM'),
  )
  return (
    <Touchable aria-label={`${title}: ${total}`} onPress={() => openBills('sales', 'last30Days')}>
      <Card gap="sm" style={{ paddingVertical: spacing.md }}>
        <Row justify="space-between">
          <Text variant="heading">{title}</Text>
          <Text variant="heading">{total}</Text>
        </Row>
        <TrendChart
          values={values}
          labels={[...dateLabels, t('common.period.today')]}
          description={t('dashboard.chartDescription', {
            amount: formatMoneyShort(Math.max(...values)),
          })}
        />
      </Card>
    </Touchable>
  )
}
