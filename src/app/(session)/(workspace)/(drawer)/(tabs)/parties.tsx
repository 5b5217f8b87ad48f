import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { BALANCE_SIDES } from '@/features/parties/balance-side'
import { PartiesScreen } from '@/features/parties/components/parties-screen'

const parametersSchema = z.object({
  filter: z.enum(BALANCE_SIDES).optional().catch(undefined),
  ledgerType: z.enum(['sales', 'purchase']).optional().catch(undefined),
  groupId: z.string().optional().catch(undefined),
})

export default function PartiesRoute(): ReactNode {
  const { filter, ...criteria } = parametersSchema.parse(useLocalSearchParams())
  return <PartiesScreen balanceSide={filter} {...criteria} />
}
