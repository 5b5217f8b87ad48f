import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { EditItemScreen } from '@/features/items/components/item-editor-screen'

export default function EditItemRoute(): ReactNode {
  const itemId = String(useLocalSearchParams().id)
  return (
    <RequirePermission permission="edit_items">
      <EditItemScreen itemId={itemId} />
    </RequirePermission>
  )
}
