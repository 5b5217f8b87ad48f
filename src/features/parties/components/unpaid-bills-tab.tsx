import type { ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { Badge } from '@/components/ui/badge'
import type { DateCursor } from '@/db/date-paging'
import { useToday, useWorkspace } from '@/features/businesses/components/use-workspace'
import { CreditNotice } from '@/features/payments/components/credit-notice'
import { LedgerEntryRow } from '@/features/payments/components/ledger-entry-row'
import { listUnpaidPage } from '@/features/payments/ledger-repository'
import { usePagedQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { countDaysBetween, type BusinessDate } from '@/lib/dates'
import { formatMoneyShort } from '@/lib/number-format'

export function UnpaidBillsTab({ partyId }: { partyId: string }): ReactNode {
  const t = useTranslate()
  const scope = { partyId, storeIds: useWorkspace().storeIds }
  const query = usePagedQuery(['unpaidBills', scope], (context, cursor: DateCursor | null) =>
    listUnpaidPage(context, scope, cursor),
  )
  return (
    <DataList
      query={query}
      header={<CreditNotice scope={scope} />}
      getKey={(row) => row.id}
      renderRow={(row) => (
        <LedgerEntryRow
          row={row}
          value={formatMoneyShort(row.remainingPaise)}
          valueDetail={row.dueDate !== null && <DueBadge dueDate={row.dueDate} />}
        />
      )}
      empty={{ icon: 'checkmark-done', tone: 'inflow', title: t('parties.detail.noUnpaidTitle') }}
    />
  )
}

function DueBadge({ dueDate }: { dueDate: BusinessDate }): ReactNode {
  const t = useTranslate()
  const count = countDaysBetween(useToday(), dueDate)
  if (count < 0)
    return <Badge label={t('documents.badge.overdue', { count: -count })} tone="destructive" />
  return (
    <Badge
      label={t(`documents.badge.${count === 0 ? 'dueToday' : 'dueIn'}`, { count })}
      tone="outflow"
    />
  )
}
