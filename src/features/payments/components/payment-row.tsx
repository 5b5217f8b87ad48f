import { compact } from 'es-toolkit'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Badge } from '@/components/ui/badge'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { isRefund } from '../ledger-entries'
import { getPaymentPartyName } from '../payment-labels'
import type { PaymentSummary } from '../payment-repository'
import { PaymentTile } from './payment-tile'

export function PaymentRow({ summary }: { summary: PaymentSummary }): ReactNode {
  const { payment, partyName, walkInDocumentNumber, unallocatedPaise } = summary
  const t = useTranslate()
  const details = [
    isRefund(payment) && t('payments.refund'),
    t(`common.paymentMode.${payment.mode}`),
    payment.reference ?? walkInDocumentNumber,
  ]
  return (
    <ListRow
      title={getPaymentPartyName(payment, partyName)}
      subtitle={compact(details).join(' · ')}
      leading={<PaymentTile direction={payment.direction} />}
      value={formatMoneyShort(payment.amountPaise)}
      valueColor={payment.direction === 'in' ? 'inflow' : 'outflow'}
      isValueStruck={unallocatedPaise === null}
      valueDetail={unallocatedPaise !== 0 && <PaymentBadge unallocatedPaise={unallocatedPaise} />}
      onPress={() => router.push(`/payments/${payment.id}`)}
    />
  )
}

function PaymentBadge({ unallocatedPaise }: Pick<PaymentSummary, 'unallocatedPaise'>): ReactNode {
  const t = useTranslate()
  if (unallocatedPaise === null)
    return <Badge label={t('payments.cancelledLabel')} tone="neutral" />
  const amount = formatMoneyShort(unallocatedPaise)
  return <Badge label={t('payments.unusedAmount', { amount })} tone="warning" />
}
