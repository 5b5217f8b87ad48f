import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { TemplatesScreen } from '@/features/printing/components/templates-screen'

export default function TemplatesRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_business">
      <TemplatesScreen />
    </RequirePermission>
  )
}
