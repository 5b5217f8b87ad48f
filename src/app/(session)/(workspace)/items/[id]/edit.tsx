import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { EditItemScreen } from '@/features/items/components/item-editor-screen'
import { useRouteId } from '@/hooks/use-route-id'

export default function EditItemRoute(): ReactNode {
  const itemId = useRouteId()
  return (
    <RequirePermission permission="edit_items">
      <EditItemScreen itemId={itemId} />
    </RequirePermission>
  )
}
