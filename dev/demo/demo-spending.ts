import { getToday } from '@/features/businesses/service-context'
import {
  getDefaultCategoryId,
  type DefaultCategoryKey,
} from '@/features/expenses/expense-category-service'
import { createExpense, type ExpenseInput } from '@/features/expenses/expense-service'
import { PAISE_PER_RUPEE } from '@/lib/money'

import type { DemoState } from './demo-state'
import { createGstin } from './identifiers'

interface DemoExpense
  extends Pick<ExpenseInput, 'mode'>, Partial<Pick<ExpenseInput, 'gst' | 'note'>> {
  category: DefaultCategoryKey
  rupees: number
}

const EXPENSES_BY_DAY_OF_MONTH: Record<string, DemoExpense> = {
  '02': { category: 'rent', rupees: 7000, mode: 'bank' },
  '12': { category: 'electricity', rupees: 1850, mode: 'upi' },
  '18': {
    category: 'phone',
    rupees: 826,
    mode: 'upi',
    note: 'Broadband',
    gst: {
      taxRateBps: 1800,
      supplierGstin: createGstin('27', 900),
      billNumber: 'BB-2041',
      hasInputCredit: true,
    },
  },
  '28': { category: 'salaries', rupees: 8000, mode: 'cash' },
}

export async function runSpendingDay({ main, random }: DemoState): Promise<void> {
  const date = getToday(main)
  const pettyExpense: DemoExpense = {
    category: random.pickOne(['transport', 'packaging', 'refreshments', 'refreshments'] as const),
    rupees: random.drawInteger(3, 15) * 10,
    mode: 'cash',
  }
  const {
    category,
    rupees,
    mode,
    gst = null,
    note = null,
  } = EXPENSES_BY_DAY_OF_MONTH[date.slice(-2)] ?? pettyExpense
  const categoryId = getDefaultCategoryId(main.businessId, category)
  await createExpense(main, {
    categoryId,
    date,
    mode,
    gst,
    note,
    amountPaise: rupees * PAISE_PER_RUPEE,
  })
}
