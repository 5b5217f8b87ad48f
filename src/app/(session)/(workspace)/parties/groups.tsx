import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { ManagedListScreen } from '@/features/managed-lists/components/managed-list-screen'

export default function PartyGroupsRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_parties">
      <ManagedListScreen listType="party_group" />
    </RequirePermission>
  )
}
