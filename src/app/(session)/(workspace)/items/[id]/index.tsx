import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ItemScreen } from '@/features/items/components/item-screen'

export default function ItemRoute(): ReactNode {
  const itemId = String(useLocalSearchParams().id)
  return <ItemScreen itemId={itemId} />
}
