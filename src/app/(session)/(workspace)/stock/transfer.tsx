import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { TransferScreen } from '@/features/stock/components/transfer-screen'
import { textParameterSchema } from '@/lib/route-schemas'

export default function TransferRoute(): ReactNode {
  const itemId = textParameterSchema.parse(useLocalSearchParams().itemId)
  return (
    <RequirePermission permission="manage_stock">
      <TransferScreen itemId={itemId} />
    </RequirePermission>
  )
}
