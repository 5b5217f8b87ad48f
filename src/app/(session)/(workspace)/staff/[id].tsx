import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { EditStaffScreen } from '@/features/staff/components/staff-editor-screen'
import { useRouteId } from '@/hooks/use-route-id'

export default function EditStaffRoute(): ReactNode {
  const membershipId = useRouteId()
  return (
    <RequirePermission permission="manage_staff">
      <EditStaffScreen membershipId={membershipId} />
    </RequirePermission>
  )
}
