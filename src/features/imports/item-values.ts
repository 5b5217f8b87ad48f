/** Turns the columns of an item row into an item's fields. */
import type { Business } from '@/db/schema'
import { calculateTaxAmounts } from '@/features/gst/tax-amounts'
import { DEFAULT_ITEM_FIELDS, type ItemFields } from '@/features/items/item-service'
import { SERVICE_UNIT } from '@/features/items/units'

import type { ItemValues } from './item-columns'

/** Lays a row over `base`. What the row lacks keeps its value from `base`. */
export function mergeItemFields(base: Omit<ItemFields, 'name'>, values: ItemValues): ItemFields {
  const { id, tax, openingQuantityMilli, purchasePriceIncludesTax, ...columns } = values
  const fields = { ...base, ...columns, ...tax }
  const goodsUnit = fields.unit === SERVICE_UNIT ? DEFAULT_ITEM_FIELDS.unit : fields.unit
  const unit = fields.isService ? SERVICE_UNIT : goodsUnit
  if (id !== undefined) return { ...fields, unit }
  // Other programs export 0 for a price that was never entered.
  return {
    ...fields,
    unit,
    mrpPaise: values.mrpPaise || base.mrpPaise,
    purchasePricePaise: values.purchasePricePaise || base.purchasePricePaise,
  }
}

/** A regular business claims GST back, so it stores the purchase price without it. */
export function buildItemFields(
  business: Business,
  base: Omit<ItemFields, 'name'>,
  values: ItemValues,
): ItemFields {
  const fields = mergeItemFields(base, values)
  const deductsTax = values.purchasePriceIncludesTax && business.registrationType === 'regular'
  if (!deductsTax || !values.purchasePricePaise) return fields
  const terms = { taxRateBps: fields.taxRateBps, priceIncludesTax: true, isIntraState: false }
  const { taxablePaise } = calculateTaxAmounts(values.purchasePricePaise, terms)
  return { ...fields, purchasePricePaise: taxablePaise }
}
