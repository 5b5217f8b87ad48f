import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { HistoryScreen } from '@/features/history/components/history-screen'
import { useRouteId } from '@/hooks/use-route-id'

export default function DocumentHistoryRoute(): ReactNode {
  const documentId = useRouteId()
  return (
    <RequirePermission permission="view_reports">
      <HistoryScreen documentId={documentId} />
    </RequirePermission>
  )
}
