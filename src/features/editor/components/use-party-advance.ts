import { DOCUMENT_RULES } from '@/features/documents/document-rules'
import { getPartyAdvance } from '@/features/payments/ledger-repository'
import { useLocalQuery } from '@/hooks/use-local-query'

import { useDraftFields, useEditor } from './use-editor'

/** Only a new bill is offered the party's advance. Returns null while it loads. */
export function usePartyAdvance(): number | null {
  const { storeId, savedDocument } = useEditor().session
  const { type, partyId } = useDraftFields('type', 'partyId')
  const { ledgerType, ledgerRole } = DOCUMENT_RULES[type]
  const isOffered = partyId !== null && ledgerRole === 'debit' && savedDocument === null
  const filter = isOffered ? { storeId, partyId, ledgerType } : null
  const {
    data: advancePaise = 0,
    isPending,
    isPlaceholderData,
  } = useLocalQuery(['partyAdvance', filter], async ({ database, businessId }) =>
    filter ? getPartyAdvance(database, { ...filter, businessId }) : 0,
  )
  if (!isOffered) return 0
  return isPending || isPlaceholderData ? null : advancePaise
}
