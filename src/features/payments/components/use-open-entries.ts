import { useLocalQuery, type QueryState } from '@/hooks/use-local-query'

import { prioritizeEntry } from '../allocations'
import { getOppositeRole, getPaymentRole } from '../ledger-entries'
import { listOpenEntries } from '../ledger-repository'
import type { LedgerRow } from '../ledger-rows'
import type { PaymentFormValues } from '../payment-form'

/** What the payment being typed can settle, in its default order. */
export function useOpenEntries(
  { party, storeId, ledgerType, direction }: PaymentFormValues,
  firstEntryId: string | undefined,
): QueryState<LedgerRow[]> {
  const role = getOppositeRole(getPaymentRole(ledgerType, direction))
  const filter = party && { partyId: party.id, storeId, ledgerType, role }
  return useLocalQuery(['openEntries', filter, firstEntryId], async ({ database, businessId }) => {
    if (filter === null) return []
    return prioritizeEntry(await listOpenEntries(database, { ...filter, businessId }), firstEntryId)
  })
}
