import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { ItemsScreen } from '@/features/items/components/items-screen'

const parametersSchema = z.object({
  filter: z.enum(['low', 'services']).optional().catch(undefined),
  category: z.string().optional().catch(undefined),
})

export default function ItemsRoute(): ReactNode {
  return <ItemsScreen {...parametersSchema.parse(useLocalSearchParams())} />
}
