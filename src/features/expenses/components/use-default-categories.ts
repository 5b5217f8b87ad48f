import { useEffect } from 'react'

import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { useFeedback } from '@/hooks/use-feedback'

import { addDefaultExpenseCategories } from '../expense-category-service'

export function useDefaultCategories(): void {
  const context = useServiceContext()
  const { showError } = useFeedback()
  useEffect(() => {
    addDefaultExpenseCategories(context).catch(showError)
  }, [context, showError])
}
