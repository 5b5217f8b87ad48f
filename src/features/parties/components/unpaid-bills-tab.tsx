import type { ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import type { DateCursor } from '@/db/date-paging'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { CreditNotice } from '@/features/payments/components/credit-notice'
import { DueBadge } from '@/features/payments/components/due-badge'
import { LedgerEntryRow } from '@/features/payments/components/ledger-entry-row'
import { listUnpaidPage } from '@/features/payments/ledger-repository'
import { usePagedQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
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
