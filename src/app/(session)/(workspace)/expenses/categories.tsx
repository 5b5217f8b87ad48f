import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { ExpenseCategoriesScreen } from '@/features/expenses/components/expense-categories-screen'

export default function ExpenseCategoriesRoute(): ReactNode {
  return (
    <RequirePermission permission="manage_expenses">
      <ExpenseCategoriesScreen />
    </RequirePermission>
  )
}
