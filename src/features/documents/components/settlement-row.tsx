import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { IconTile } from '@/components/ui/icon-tile'
import { getLedgerRowTitle } from '@/features/payments/ledger-rows'
import type { SettledRow } from '@/features/payments/payment-repository'
import { formatDate } from '@/i18n/date-format'
import { formatMoneyShort } from '@/lib/number-format'

export function SettlementRow({ row }: { row: SettledRow }): ReactNode {
  const isInflow = row.balanceChangePaise < 0
  return (
    <ListRow
      leading={
        <IconTile
          icon={isInflow ? 'arrow-down' : 'arrow-up'}
          tone={isInflow ? 'inflow' : 'outflow'}
        />
      }
      title={getLedgerRowTitle(row)}
      subtitle={formatDate(row.date)}
      value={formatMoneyShort(row.appliedPaise)}
      valueColor={isInflow ? 'inflow' : 'outflow'}
      onPress={() => router.push(`/payments/${row.id}`)}
    />
  )
}
