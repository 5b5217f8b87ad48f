import { useLocalQuery, type QueryState } from '@/hooks/use-local-query'

import { hasMostlyInclusivePrices } from '../item-repository'
import type { ItemFields } from '../item-service'

/** A retailer's prices include GST and a wholesaler's do not, so a new item follows the others. */
export function useNewItemDefaults(): QueryState<Partial<ItemFields>> {
  return useLocalQuery(['newItemDefaults'], async (context) => ({
    priceIncludesTax: await hasMostlyInclusivePrices(context),
  }))
}
