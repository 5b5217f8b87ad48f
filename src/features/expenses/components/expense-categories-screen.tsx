import type { ReactNode } from 'react'

import { ManagedListScreen } from '@/features/managed-lists/components/managed-list-screen'

import { useDefaultCategories } from './use-default-categories'

export function ExpenseCategoriesScreen(): ReactNode {
  useDefaultCategories()
  return <ManagedListScreen listType="expense_category" />
}
