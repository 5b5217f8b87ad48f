import type { ReactNode } from 'react'

import { ItemScreen } from '@/features/items/components/item-screen'
import { useRouteId } from '@/hooks/use-route-id'

export default function ItemRoute(): ReactNode {
  const itemId = useRouteId()
  return <ItemScreen itemId={itemId} />
}
