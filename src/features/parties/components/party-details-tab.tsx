import type { ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Card } from '@/components/ui/card'
import type { Party } from '@/db/schema'
import { formatState } from '@/features/gst/states'
import { useTranslate } from '@/i18n/use-translate'
import { formatPhone } from '@/lib/phone'

import { DeletePartyButton } from './delete-party-button'

interface PartyDetailsTabProps {
  party: Party
  groupName: string | null
}

export function PartyDetailsTab({ party, groupName }: PartyDetailsTabProps): ReactNode {
  const t = useTranslate()
  const details = [
    { label: t('common.name'), value: party.name },
    { label: t('common.phone'), value: party.phone && formatPhone(party.phone) },
    { label: t('common.email'), value: party.email },
    { label: t('gst.gstin'), value: party.gstin },
    { label: t('gst.state'), value: party.stateCode && formatState(party.stateCode) },
    { label: t('parties.billingAddress'), value: party.address },
    { label: t('managedLists.party_group.label'), value: groupName },
    { label: t('parties.creditDays'), value: String(party.creditDays) },
  ]
  return (
    <ScrollContent>
      <Card>
        {details.map(({ label, value }) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </Card>
      <DeletePartyButton party={party} />
    </ScrollContent>
  )
}
