import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { ExpensesScreen } from '@/features/expenses/components/expenses-screen'
import { PERIOD_PRESETS } from '@/lib/date-ranges'

const parametersSchema = z.object({
  period: z.enum(PERIOD_PRESETS).catch('month'),
})

export default function ExpensesRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_expenses">
      <ExpensesScreen {...parametersSchema.parse(useLocalSearchParams())} />
    </RequirePermission>
  )
}
