import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { StoreEditorScreen } from '@/features/businesses/components/store-editor-screen'

export default function NewStoreRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_business">
      <StoreEditorScreen />
    </RequirePermission>
  )
}
