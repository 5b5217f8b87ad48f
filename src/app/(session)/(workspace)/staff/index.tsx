import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { StaffScreen } from '@/features/staff/components/staff-screen'

export default function StaffRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_staff">
      <StaffScreen />
    </RequirePermission>
  )
}
