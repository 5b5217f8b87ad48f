import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { EditPartyScreen } from '@/features/parties/components/party-editor-screen'
import { useRouteId } from '@/hooks/use-route-id'

export default function EditPartyRoute(): ReactNode {
  const partyId = useRouteId()
  return (
    <RequirePermission permission="manage_customers">
      <EditPartyScreen partyId={partyId} />
    </RequirePermission>
  )
}
