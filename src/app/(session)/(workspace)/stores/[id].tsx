import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { EditStoreScreen } from '@/features/businesses/components/store-editor-screen'
import { useRouteId } from '@/hooks/use-route-id'

export default function EditStoreRoute(): ReactNode {
  const storeId = useRouteId()
  return (
    <RequirePermission permission="manage_business">
      <EditStoreScreen storeId={storeId} />
    </RequirePermission>
  )
}
