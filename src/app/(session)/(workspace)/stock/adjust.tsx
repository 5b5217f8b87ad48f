import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { AdjustmentScreen } from '@/features/stock/components/adjustment-screen'

export default function AdjustmentRoute(): ReactNode {
  const itemId = z.string().safeParse(useLocalSearchParams().itemId).data
  return (
    <RequirePermission permission="manage_stock">
      <AdjustmentScreen itemId={itemId} />
    </RequirePermission>
  )
}
