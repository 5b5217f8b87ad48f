import { eq } from 'drizzle-orm'

import { expenseCategories } from '@/db/schema'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { commitChange } from '@/features/sync/change-service'
import { requireRecord } from '@/features/sync/record-repository'
import { translate } from '@/i18n/translate'
import { deriveId } from '@/lib/ids'

const DEFAULT_CATEGORY_KEYS = [
  'rent',
  'salaries',
  'electricity',
  'transport',
  'packaging',
  'phone',
  'refreshments',
  'repairs',
  'bankCharges',
  'other',
] as const

export type DefaultCategoryKey = (typeof DEFAULT_CATEGORY_KEYS)[number]

export function getDefaultCategoryId(businessId: string, key: DefaultCategoryKey): string {
  return deriveId(businessId, `expense-category:${key}`)
}

/**
 * Gives a business that never had a category the defaults, in the current language. The change
 * carries the business's creation time, so when a second offline phone pushes the same defaults
 * later, they lose the per-field merge to every rename and deletion.
 */
export async function addDefaultExpenseCategories(context: ServiceContext): Promise<void> {
  const { database, businessId } = context
  requirePermission(context.membership, 'manage_expenses')
  const isInBusiness = eq(expenseCategories.businessId, businessId)
  if ((await database.$count(expenseCategories, isInBusiness)) > 0) return

  const business = await requireRecord(database, 'business', businessId)
  await commitChange(
    context,
    (change) => {
      for (const key of DEFAULT_CATEGORY_KEYS) {
        change.createRecord('expense_category', getDefaultCategoryId(businessId, key), {
          name: translate(`expenses.defaultCategories.${key}`),
          deletedAt: null,
        })
      }
    },
    { timestamp: business.createdAt },
  )
}
