import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { ItemsScreen } from '@/features/items/components/items-screen'
import { ignoreInvalid, textParameterSchema } from '@/lib/route-schemas'

const parametersSchema = z.object({
  filter: ignoreInvalid(z.enum(['low', 'services'])),
  category: textParameterSchema,
})

export default function ItemsRoute(): ReactNode {
  return <ItemsScreen {...parametersSchema.parse(useLocalSearchParams())} />
}
