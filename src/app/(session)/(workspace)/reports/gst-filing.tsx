import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { FilingScreen } from '@/features/gst-returns/components/filing-screen'

export default function GstFilingRoute(): ReactNode {
  return (
    <RequirePermission permission="view_reports">
      <FilingScreen />
    </RequirePermission>
  )
}
