import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { StoresScreen } from '@/features/businesses/components/stores-screen'

export default function StoresRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_business">
      <StoresScreen />
    </RequirePermission>
  )
}
