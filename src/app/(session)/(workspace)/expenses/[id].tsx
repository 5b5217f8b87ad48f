import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { EditExpenseScreen } from '@/features/expenses/components/expense-editor-screen'
import { useRouteId } from '@/hooks/use-route-id'

export default function EditExpenseRoute(): ReactNode {
  const expenseId = useRouteId()
  return (
    <RequirePermission permission="manage_expenses">
      <EditExpenseScreen expenseId={expenseId} />
    </RequirePermission>
  )
}
