import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { TransferScreen } from '@/features/stock/components/transfer-screen'

export default function TransferRoute(): ReactNode {
  const itemId = z.string().safeParse(useLocalSearchParams().itemId).data
  return (
    <RequirePermission permission="manage_stock">
      <TransferScreen itemId={itemId} />
    </RequirePermission>
  )
}
