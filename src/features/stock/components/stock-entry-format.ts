import type { IconName } from '@/components/ui/icon'
import type { StockEntryType } from '@/db/schema'
import { formatQuantityChange, formatUnitQuantity } from '@/features/items/units'

export const ENTRY_ICONS: Record<StockEntryType, IconName> = {
  opening: 'flag-outline',
  damage: 'bandage-outline',
  count_correction: 'clipboard-outline',
  transfer: 'swap-horizontal-outline',
  purchase: 'cart-outline',
}

/** A transfer's quantity has no sign, because it leaves one store and enters another. */
export function formatLineQuantity(
  type: StockEntryType,
  quantityMilli: number,
  unit: string,
): string {
  return type === 'transfer'
    ? formatUnitQuantity(quantityMilli, unit)
    : formatQuantityChange(quantityMilli, unit)
}
