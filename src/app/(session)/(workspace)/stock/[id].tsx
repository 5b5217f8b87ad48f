import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { StockEntryScreen } from '@/features/stock/components/stock-entry-screen'
import { useRouteId } from '@/hooks/use-route-id'

export default function StockEntryRoute(): ReactNode {
  const entryId = useRouteId()
  return (
    <RequirePermission permission="manage_stock">
      <StockEntryScreen entryId={entryId} />
    </RequirePermission>
  )
}
