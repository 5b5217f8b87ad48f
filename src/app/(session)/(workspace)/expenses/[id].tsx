import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { EditExpenseScreen } from '@/features/expenses/components/expense-editor-screen'

export default function EditExpenseRoute(): ReactNode {
  const expenseId = String(useLocalSearchParams().id)
  return (
    <RequirePermission permission="manage_expenses">
      <EditExpenseScreen expenseId={expenseId} />
    </RequirePermission>
  )
}
