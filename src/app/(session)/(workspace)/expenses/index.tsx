import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { ExpensesScreen } from '@/features/expenses/components/expenses-screen'
import { periodParameterSchema } from '@/lib/route-schemas'

export default function ExpensesRoute(): ReactNode {
  const period = periodParameterSchema.parse(useLocalSearchParams().period)
  return (
    <RequirePermission permission="manage_expenses">
      <ExpensesScreen period={period} />
    </RequirePermission>
  )
}
