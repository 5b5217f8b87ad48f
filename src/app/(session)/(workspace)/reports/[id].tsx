import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { ReportScreen } from '@/features/reports/components/report-screen'

export default function ReportRoute(): ReactNode {
  return (
    <RequirePermission permission="view_reports">
      <ReportScreen />
    </RequirePermission>
  )
}
