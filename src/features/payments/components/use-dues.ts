import { useLocalQuery, type QueryState } from '@/hooks/use-local-query'

import { loadDues, NO_DUES, type Dues } from '../payment-dues'
import type { PaymentFormValues } from '../payment-form'

export function useDues(
  { party, storeId, ledgerType, direction }: PaymentFormValues,
  firstEntryId: string | undefined,
): QueryState<Dues> {
  const filter = party && { partyId: party.id, storeId, ledgerType, direction, firstEntryId }
  const { data, error, refetch, isPlaceholderData } = useLocalQuery(
    ['dues', filter],
    async (context) => (filter ? loadDues(context, filter) : NO_DUES),
  )
  // Placeholder data holds the previous party's or store's bills.
  return { data: isPlaceholderData ? undefined : data, error, refetch }
}
