import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { StaffEditorScreen } from '@/features/staff/components/staff-editor-screen'

export default function InviteStaffRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_staff">
      <StaffEditorScreen />
    </RequirePermission>
  )
}
