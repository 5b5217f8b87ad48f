import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { CatalogueScreen } from '@/features/reports/components/catalogue-screen'

export default function ReportsRoute(): ReactNode {
  return (
    <RequirePermission permission="view_reports">
      <CatalogueScreen />
    </RequirePermission>
  )
}
