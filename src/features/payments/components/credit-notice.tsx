import type { ReactNode } from 'react'

import { Notice } from '@/components/ui/notice'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { useConfirmedAction } from '@/hooks/use-confirmed-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { applyCredit, getUsableCredit, type CreditScope } from '../credit-service'

/** Offers to settle unpaid bills from the party's advance. It is absent unless both exist. */
export function CreditNotice({ scope }: { scope: CreditScope }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const { data: usablePaise = 0 } = useLocalQuery(['usableCredit', scope], (queryContext) =>
    getUsableCredit(queryContext, scope),
  )
  const amount = formatMoneyShort(usablePaise)

  const application = useConfirmedAction(
    {
      title: t('payments.credit.confirmTitle', { amount }),
      message: t('payments.credit.confirmMessage'),
      confirmLabel: t('payments.credit.apply'),
    },
    async () => {
      await applyCredit(context, scope)
      showSuccess(t('payments.credit.applied'))
    },
  )

  if (usablePaise === 0) return null
  return (
    <Notice
      tone="inflow"
      icon="wallet-outline"
      message={t('payments.credit.available', { amount })}
      action={{ label: t('payments.credit.apply'), onPress: application.run }}
    />
  )
}
