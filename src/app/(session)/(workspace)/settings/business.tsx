import type { ReactNode } from 'react'

import { BusinessProfileScreen } from '@/features/businesses/components/business-profile-screen'
import { RequirePermission } from '@/features/businesses/components/require-permission'

export default function BusinessProfileRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_business">
      <BusinessProfileScreen />
    </RequirePermission>
  )
}
