import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { StockEntryScreen } from '@/features/stock/components/stock-entry-screen'

export default function StockEntryRoute(): ReactNode {
  const entryId = String(useLocalSearchParams().id)
  return (
    <RequirePermission permission="manage_stock">
      <StockEntryScreen entryId={entryId} />
    </RequirePermission>
  )
}
