import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { AdjustmentScreen } from '@/features/stock/components/adjustment-screen'
import { textParameterSchema } from '@/lib/route-schemas'

export default function AdjustmentRoute(): ReactNode {
  const itemId = textParameterSchema.parse(useLocalSearchParams().itemId)
  return (
    <RequirePermission permission="manage_stock">
      <AdjustmentScreen itemId={itemId} />
    </RequirePermission>
  )
}
