import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { commitChange } from '@/features/sync/change-service'

export async function createExpenseCategory(
  context: ServiceContext,
  name: string,
): Promise<string> {
  requirePermission(context.membership, 'manage_expenses')
  const categoryId = context.generateId()
  await commitChange(context, (change) =>
    change.createRecord('expense_category', categoryId, { name, deletedAt: null }),
  )
  return categoryId
}
