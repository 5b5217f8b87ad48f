import { useLocalQuery } from '@/hooks/use-local-query'

import { getStockQuantity } from '../stock-repository'

/** Undefined while it loads. */
export function useStockQuantity(itemId: string, storeId: string): number | undefined {
  return useLocalQuery(['storeStockQuantity', itemId, storeId], (context) =>
    getStockQuantity({ ...context, storeId }, itemId),
  ).data
}
