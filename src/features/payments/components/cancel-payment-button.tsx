import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button'
import type { Payment } from '@/db/schema'
import { usePermission, useServiceContext } from '@/features/businesses/components/use-workspace'
import { getLedgerPermission } from '@/features/documents/document-rules'
import { useConfirmedAction } from '@/hooks/use-confirmed-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { cancelPayment } from '../payment-service'

/** Absent for a walk-in payment, which is cancelled with its bill. */
export function CancelPaymentButton({ payment }: { payment: Payment }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const canCancel = usePermission(getLedgerPermission(payment.ledgerType, 'edit'))

  const cancellation = useConfirmedAction(
    {
      title: t('payments.detail.cancelTitle'),
      message: t('payments.detail.cancelMessage', {
        amount: formatMoneyShort(payment.amountPaise),
      }),
      confirmLabel: t('payments.detail.cancel'),
      cancelLabel: t('payments.detail.keep'),
      isDestructive: true,
    },
    async () => {
      await cancelPayment(context, payment.id)
      showSuccess(t('payments.detail.cancelled'))
    },
  )

  if (!canCancel || payment.walkInDocumentId !== null) return null
  return (
    <Button variant="destructive" label={t('payments.detail.cancel')} onPress={cancellation.run} />
  )
}
