import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { NewPartyScreen } from '@/features/parties/components/party-editor-screen'

export default function NewPartyRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_customers">
      <NewPartyScreen />
    </RequirePermission>
  )
}
