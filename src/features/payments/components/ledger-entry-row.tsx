import { compact } from 'es-toolkit'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { ListRow, type ListRowProps } from '@/components/data/list-row'
import { IconTile } from '@/components/ui/icon-tile'
import { openDocument } from '@/features/documents/components/document-navigation'
import { formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'

import { getPaymentDirection } from '../ledger-entries'
import { getLedgerRowTitle, type LedgerRow } from '../ledger-rows'
import { PaymentTile } from './payment-tile'

interface LedgerEntryRowProps extends Pick<ListRowProps, 'value' | 'valueColor' | 'valueDetail'> {
  row: LedgerRow
}

/** A document, payment or opening balance. The first two open their screen. */
export function LedgerEntryRow({ row, ...figures }: LedgerEntryRowProps): ReactNode {
  const t = useTranslate()
  const props = { ...figures, title: getLedgerRowTitle(row), subtitle: formatDate(row.date) }
  if (row.sourceType === 'opening_balance') {
    return <ListRow {...props} leading={<IconTile icon="flag-outline" />} />
  }
  if (row.sourceType === 'payment') {
    return (
      <ListRow
        {...props}
        leading={<PaymentTile direction={getPaymentDirection(row)} />}
        onPress={() => router.push(`/payments/${row.id}`)}
      />
    )
  }
  const isReturn = row.role === 'credit'
  const details = [props.subtitle, isReturn && t(`common.documentType.${row.sourceType}`)]
  return (
    <ListRow
      {...props}
      subtitle={compact(details).join(' · ')}
      leading={
        isReturn ? (
          <IconTile icon="return-down-back" tone="inflow" />
        ) : (
          <IconTile icon="receipt-outline" />
        )
      }
      onPress={() => openDocument(row.id)}
    />
  )
}
