import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { EditStoreScreen } from '@/features/businesses/components/store-editor-screen'

export default function EditStoreRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <RequirePermission permission="manage_business">
      <EditStoreScreen storeId={id} />
    </RequirePermission>
  )
}
