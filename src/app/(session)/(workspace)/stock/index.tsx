import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { StockEntriesScreen } from '@/features/stock/components/stock-entries-screen'

export default function StockEntriesRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_stock">
      <StockEntriesScreen />
    </RequirePermission>
  )
}
