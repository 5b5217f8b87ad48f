import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Column, Row } from '@/components/layout/flex'
import { AmountText } from '@/components/ui/amount-text'
import { Badge, type BadgeProps } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useToday } from '@/features/businesses/components/use-workspace'
import { formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoney, formatMoneyShort } from '@/lib/number-format'

import type { DocumentDetail } from '../document-detail'
import { DOCUMENT_RULES } from '../document-rules'
import { getStatusBadge } from './document-labels'

/** The balance while there is one, and otherwise the total. */
export function BalanceCard({ detail }: { detail: DocumentDetail }): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const { type, status, balancePaise, grandTotalPaise } = detail
  const isDue = balancePaise > 0 && DOCUMENT_RULES[type].ledgerRole === 'debit'
  const dueDate = detail.dueDate ?? detail.date
  const label = t(balancePaise > 0 ? 'documents.view.balance' : 'common.total')
  const amount = formatMoney(balancePaise > 0 ? balancePaise : grandTotalPaise)
  const caption = isDue
    ? t('documents.view.balanceDue', { date: formatDate(dueDate, 'd MMM') })
    : `${t(`common.documentType.${type}`)} · ${label}`
  // The list's badge for a part-paid bill would repeat the amount beside it.
  const isPartPaid = isDue && status === 'partial' && dueDate >= today
  const badge: BadgeProps = isPartPaid
    ? { label: t('documents.status.partial'), tone: 'warning' }
    : getStatusBadge(detail, today)

  return (
    <Card gap="sm">
      <Row justify="space-between" style={styles.headline}>
        <Column accessible role="group" aria-label={`${label}: ${amount}`} style={styles.amount}>
          <Text variant="caption">{caption}</Text>
          <AmountText variant="display" fullSizeLength={10}>
            {amount}
          </AmountText>
        </Column>
        <View accessible role="group" aria-label={`${t('documents.list.status')}: ${badge.label}`}>
          <Badge {...badge} />
        </View>
      </Row>
      {status === 'partial' && <SettlementProgress detail={detail} />}
    </Card>
  )
}

function SettlementProgress({ detail }: { detail: DocumentDetail }): ReactNode {
  const t = useTranslate()
  const { ledgerType, ledgerRole } = DOCUMENT_RULES[detail.type]
  const settledPaise = detail.grandTotalPaise - detail.balancePaise
  const isPaidInMoney =
    ledgerRole === 'debit' && detail.settlements.every((row) => row.sourceType === 'payment')
  const text = t(
    isPaidInMoney ? `documents.ledger.${ledgerType}.progress` : 'documents.view.progress',
    {
      amount: formatMoneyShort(settledPaise),
      total: formatMoneyShort(detail.grandTotalPaise),
    },
  )
  return (
    <>
      <ProgressBar fraction={settledPaise / detail.grandTotalPaise} label={text} />
      <Text variant="caption">{text}</Text>
    </>
  )
}

// The badge moves below an amount that needs the whole width.
const styles = StyleSheet.create({
  headline: { flexWrap: 'wrap', rowGap: 0 },
  amount: { maxWidth: '100%' },
})
