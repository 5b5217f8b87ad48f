import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { ExportScreen } from '@/features/exports/components/export-screen'

export default function ExportRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_business">
      <ExportScreen />
    </RequirePermission>
  )
}
