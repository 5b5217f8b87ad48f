import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { EditStaffScreen } from '@/features/staff/components/staff-editor-screen'

export default function EditStaffRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <RequirePermission permission="manage_staff">
      <EditStaffScreen membershipId={id} />
    </RequirePermission>
  )
}
