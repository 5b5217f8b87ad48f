import { sumBy } from 'es-toolkit'
import type { ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { Card } from '@/components/ui/card'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { PAYMENT_MODES } from '@/features/payments/ledger-entries'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { listOwnCollection } from '../dashboard-repository'

/** What a cashier hands over with the drawer. Cash is always listed. */
export function CollectionCard(): ReactNode {
  const t = useTranslate()
  const { storeIds } = useWorkspace()
  const { data: rows } = useLocalQuery(['ownCollection', storeIds], (context) =>
    listOwnCollection(context, storeIds),
  )
  if (!rows) return null
  const amountsByMode = new Map(rows.map((row) => [row.mode, row.amountPaise]))
  return (
    <Card gap="sm">
      <DetailRow
        isTotal
        label={t('dashboard.ownCollection')}
        value={formatMoneyShort(sumBy(rows, (row) => row.amountPaise))}
      />
      {PAYMENT_MODES.filter((mode) => mode === 'cash' || amountsByMode.has(mode)).map((mode) => (
        <DetailRow
          key={mode}
          label={t(`common.paymentMode.${mode}`)}
          value={formatMoneyShort(amountsByMode.get(mode) ?? 0)}
        />
      ))}
    </Card>
  )
}
