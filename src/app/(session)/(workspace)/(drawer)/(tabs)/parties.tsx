import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { LEDGER_TYPES } from '@/features/documents/document-rules'
import { BALANCE_SIDES } from '@/features/parties/balance-side'
import { PartiesScreen } from '@/features/parties/components/parties-screen'
import { ignoreInvalid, textParameterSchema } from '@/lib/route-schemas'

const parametersSchema = z.object({
  filter: ignoreInvalid(z.enum(BALANCE_SIDES)),
  ledgerType: ignoreInvalid(z.enum(LEDGER_TYPES)),
  groupId: textParameterSchema,
})

export default function PartiesRoute(): ReactNode {
  const { filter, ...criteria } = parametersSchema.parse(useLocalSearchParams())
  return <PartiesScreen balanceSide={filter} {...criteria} />
}
