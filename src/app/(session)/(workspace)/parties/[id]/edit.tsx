import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { EditPartyScreen } from '@/features/parties/components/party-editor-screen'

export default function EditPartyRoute(): ReactNode {
  const partyId = String(useLocalSearchParams().id)
  return (
    <RequirePermission permission="manage_customers">
      <EditPartyScreen partyId={partyId} />
    </RequirePermission>
  )
}
