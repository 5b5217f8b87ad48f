import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import type { Item } from '@/db/schema'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { StoredImage } from '@/features/images/components/stored-image'
import { useTranslate } from '@/i18n/use-translate'

import { formatSalePrice, formatUnitPrice } from '../item-format'
import { isLowStock, type ItemListRow } from '../item-repository'
import { formatUnitQuantity } from '../units'

export type PriceKind = 'sale' | 'purchase'

interface ItemRowProps {
  item: ItemListRow
  priceKind?: PriceKind
  onPress(): void
}

export function ItemRow({ item, priceKind = 'sale', onPress }: ItemRowProps): ReactNode {
  const t = useTranslate()
  const { business } = useWorkspace()
  const purchasePrice =
    item.purchasePricePaise !== null && formatUnitPrice(item.purchasePricePaise, item.unit)
  const row = {
    title: item.name,
    subtitle: priceKind === 'sale' ? formatSalePrice(item, business) : purchasePrice,
    leading: <ItemThumbnail item={item} />,
    onPress,
  }
  if (item.isService) return <ListRow {...row} valueDetail={t('items.service')} />

  const isLow = isLowStock(item, item.quantityMilli)
  return (
    <ListRow
      {...row}
      value={formatUnitQuantity(item.quantityMilli, item.unit)}
      valueColor={isLow || item.quantityMilli < 0 ? 'warning' : undefined}
      valueDetail={
        isLow && (
          <Text variant="caption" color="warning">
            {t('items.low')}
          </Text>
        )
      }
    />
  )
}

export function ItemThumbnail({ item }: { item: Item }): ReactNode {
  return (
    <StoredImage
      businessId={item.businessId}
      hash={item.imageHash}
      contentFit="cover"
      fallback={<IconTile name={item.name} />}
    />
  )
}
