import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { NewItemScreen } from '@/features/items/components/item-editor-screen'

export default function NewItemRoute(): ReactNode {
  const barcode = z.string().safeParse(useLocalSearchParams().barcode).data
  return (
    <RequirePermission permission="create_items">
      <NewItemScreen barcode={barcode} />
    </RequirePermission>
  )
}
