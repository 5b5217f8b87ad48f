import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { NumberingScreen } from '@/features/numbering/components/numbering-screen'

export default function NumberingRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_number_series">
      <NumberingScreen />
    </RequirePermission>
  )
}
