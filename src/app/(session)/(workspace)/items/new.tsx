import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { NewItemScreen } from '@/features/items/components/item-editor-screen'
import { textParameterSchema } from '@/lib/route-schemas'

export default function NewItemRoute(): ReactNode {
  const barcode = textParameterSchema.parse(useLocalSearchParams().barcode)
  return (
    <RequirePermission permission="create_items">
      <NewItemScreen barcode={barcode} />
    </RequirePermission>
  )
}
