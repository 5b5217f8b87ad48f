import { useState, type ReactNode } from 'react'

import { useFieldBinding } from '@/components/form/bound-fields'
import { PickerField } from '@/components/form/picker-field'
import type { Party, Payment } from '@/db/schema'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { PartyPickerSheet } from '@/features/parties/components/party-picker-sheet'
import { formatBalance } from '@/features/parties/party-labels'
import { requirePartySummary } from '@/features/parties/party-repository'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

/** Shows the party's balance in `storeId`. Render it inside the payment form's `party` field. */
export function PaymentPartyField({
  storeId,
  ledgerType,
}: Pick<Payment, 'storeId' | 'ledgerType'>): ReactNode {
  const t = useTranslate()
  const { membership } = useWorkspace()
  const { value: party, onChange, ...frame } = useFieldBinding<Party | null>()
  const [isPickerOpen, setIsPickerOpen] = useState(party === null)
  const { data: summary } = useLocalQuery(['paymentParty', party?.id, storeId], async (context) =>
    party ? requirePartySummary(context, party.id, [storeId]) : null,
  )
  return (
    <>
      <PickerField
        {...frame}
        label={t('payments.party')}
        valueLabel={party?.name ?? null}
        hint={summary ? formatBalance(membership, summary) : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PartyPickerSheet
          canCreate
          newPartyType={ledgerType === 'purchase' ? 'supplier' : 'customer'}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
