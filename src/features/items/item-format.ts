import type { Business, Item } from '@/db/schema'
import { translate } from '@/i18n/translate'
import { formatMoneyShort, formatPercent } from '@/lib/number-format'

import { getUnitLabel, isMeasuredUnit } from './units'

/** `₹620`, or `₹46/kg` for goods sold loose. */
export function formatUnitPrice(pricePaise: number, unit: string): string {
  const price = formatMoneyShort(pricePaise)
  return isMeasuredUnit(unit) ? `${price}/${getUnitLabel(unit)}` : price
}

/** `GST 5%`, or the kind of zero rate. */
export function formatItemTax(item: Item): string {
  return item.taxRateBps === 0
    ? translate(`items.zeroRateType.${item.zeroRateType}`)
    : translate('items.gstRate', { rate: formatPercent(item.taxRateBps) })
}

export function isTaxAdded(item: Item, business: Pick<Business, 'registrationType'>): boolean {
  return business.registrationType === 'regular' && item.taxRateBps > 0 && !item.priceIncludesTax
}

/** `₹620 · GST 5%` when the price includes tax, and `₹2,400 + GST 5%` when tax is added. */
export function formatSalePrice(item: Item, business: Pick<Business, 'registrationType'>): string {
  const price = formatUnitPrice(item.salePricePaise, item.unit)
  if (business.registrationType !== 'regular') return price
  return `${price} ${isTaxAdded(item, business) ? '+' : '·'} ${formatItemTax(item)}`
}
