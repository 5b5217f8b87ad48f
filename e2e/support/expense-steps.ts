import { getToday } from '@/features/businesses/service-context'
import {
  addDefaultExpenseCategories,
  getDefaultCategoryId,
  type DefaultCategoryKey,
} from '@/features/expenses/expense-category-service'
import { createExpense, type ExpenseInput } from '@/features/expenses/expense-service'

import type { Shop } from './fixtures'

/** Records an expense today on the owner's other device, and syncs it. */
export async function addShopExpense(
  { context }: Shop,
  key: DefaultCategoryKey,
  amountPaise: number,
  fields?: Partial<ExpenseInput>,
): Promise<void> {
  await addDefaultExpenseCategories(context)
  await createExpense(context, {
    categoryId: getDefaultCategoryId(context.businessId, key),
    amountPaise,
    date: getToday(context),
    mode: 'cash',
    note: null,
    gst: null,
    ...fields,
  })
  await context.syncNow()
}
