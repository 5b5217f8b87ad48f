import type { ReactNode } from 'react'

import { Column, Row } from '@/components/layout/flex'
import { AmountText } from '@/components/ui/amount-text'
import { Badge } from '@/components/ui/badge'
import { Text } from '@/components/ui/text'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import type { ItemStock } from '@/features/stock/item-stock'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { formatUnitPrice } from '../item-format'
import { isLowStock } from '../item-repository'
import { formatUnitQuantity } from '../units'

/** The figure in the item screen's navy header: the stock of goods, or the price of a service. */
export function ItemSummary({ stock: { item, quantityMilli } }: { stock: ItemStock }): ReactNode {
  const t = useTranslate()
  const { store, stores, showsAllStores } = useWorkspace()
  const [label, value] = item.isService
    ? [t('items.salePrice'), formatUnitPrice(item.salePricePaise, item.unit)]
    : [t('stock.inStock'), formatUnitQuantity(quantityMilli, item.unit)]
  const scope = showsAllStores ? t('common.allStores') : store.name
  const showsScope = !item.isService && stores.length > 1
  return (
    <Row gap="md" align="flex-end">
      <Column accessible role="group" aria-label={`${label}: ${value}`} style={{ flexShrink: 1 }}>
        <Text variant="caption" color="onNavigationMuted" numberOfLines={1}>
          {showsScope ? `${label} · ${scope}` : label}
        </Text>
        <AmountText variant="display" color="onNavigation" fullSizeLength={14}>
          {value}
        </AmountText>
      </Column>
      {isLowStock(item, quantityMilli) && (
        <Column style={{ paddingBottom: spacing.md }}>
          <Badge label={t('items.lowStock')} tone="warning" />
        </Column>
      )}
    </Row>
  )
}
