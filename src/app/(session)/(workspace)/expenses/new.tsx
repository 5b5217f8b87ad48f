import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { NewExpenseScreen } from '@/features/expenses/components/expense-editor-screen'

export default function NewExpenseRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_expenses">
      <NewExpenseScreen />
    </RequirePermission>
  )
}
