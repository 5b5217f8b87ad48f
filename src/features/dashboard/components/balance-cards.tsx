import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Row } from '@/components/layout/flex'
import { AmountText } from '@/components/ui/amount-text'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'
import { spacing } from '@/theme/tokens'

import type { Dashboard } from '../dashboard'

export function BalanceCards({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const t = useTranslate()
  const showsPayables = usePermission('manage_purchases')
  const { overdueSalesPaise, purchasesDueSoonPaise } = dashboard
  return (
    <Row gap="md" align="stretch">
      <BalanceCard
        filter="toCollect"
        amountPaise={dashboard.toCollectPaise}
        isUrgent={overdueSalesPaise > 0}
        detail={
          overdueSalesPaise > 0
            ? t('dashboard.overdue', { amount: formatMoneyShort(overdueSalesPaise) })
            : t('dashboard.nothingOverdue')
        }
      />
      {showsPayables && (
        <BalanceCard
          filter="toPay"
          amountPaise={dashboard.toPayPaise}
          detail={
            purchasesDueSoonPaise > 0
              ? t('dashboard.dueSoon', { amount: formatMoneyShort(purchasesDueSoonPaise) })
              : t('dashboard.nothingDueSoon')
          }
        />
      )}
    </Row>
  )
}

interface BalanceCardProps {
  filter: 'toCollect' | 'toPay'
  amountPaise: number
  detail: string
  isUrgent?: boolean
}

function BalanceCard({
  filter,
  amountPaise,
  detail,
  isUrgent = false,
}: BalanceCardProps): ReactNode {
  const label = useTranslate()(`common.${filter}`)
  const amount = formatMoneyShort(amountPaise)
  return (
    <Touchable
      aria-label={`${label}: ${amount}`}
      accessibilityHint={detail}
      style={styles.touchArea}
      onPress={() => router.navigate({ pathname: '/parties', params: { filter } })}
    >
      <Card style={styles.card}>
        <Text variant="caption">{label}</Text>
        <AmountText variant="title" fullSizeLength={11}>
          {amount}
        </AmountText>
        <Text variant="small" color={isUrgent ? 'destructive' : 'mutedForeground'}>
          {detail}
        </Text>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchArea: { flex: 1 },
  card: { flexGrow: 1, gap: 0, paddingVertical: spacing.md, paddingRight: spacing.sm },
})
