import type { ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { Column } from '@/components/layout/flex'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Card } from '@/components/ui/card'
import type { Item } from '@/db/schema'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { StoredImage } from '@/features/images/components/stored-image'
import type { TranslationKey } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'

import { formatItemTax, formatUnitPrice } from '../item-format'
import { formatUnitQuantity } from '../units'

const PHOTO_SIZE = 180

export function ItemDetailsTab({ item }: { item: Item }): ReactNode {
  const t = useTranslate()
  const canViewCosts = usePermission('view_costs')
  const { unit, lowStockLevelMilli } = item
  const formatPrice = (paise: number | null): string | null =>
    paise === null ? null : formatUnitPrice(paise, unit)

  const details: [TranslationKey, string | null][] = [
    ['common.name', item.name],
    ['items.salePrice', formatPrice(item.salePricePaise)],
    [
      item.priceIncludesTax && item.taxRateBps > 0 ? 'items.includedTax' : 'items.tax',
      formatItemTax(item),
    ],
    ['items.mrp', formatPrice(item.mrpPaise)],
    ['items.purchasePrice', canViewCosts ? formatPrice(item.purchasePricePaise) : null],
    [item.isService ? 'items.sac' : 'items.hsn', item.hsnSac],
    ['items.barcode', item.barcode],
    ['items.sku', item.sku],
    ['items.category', item.category],
    [
      'items.lowStockLevel',
      lowStockLevelMilli === null ? null : formatUnitQuantity(lowStockLevelMilli, unit),
    ],
  ]
  return (
    <ScrollContent>
      <Card>
        {item.imageHash !== null && (
          <Column align="center">
            <StoredImage
              businessId={item.businessId}
              hash={item.imageHash}
              size={PHOTO_SIZE}
              label={t('items.photo')}
            />
          </Column>
        )}
        {details.map(
          ([labelKey, value]) =>
            value !== null && <DetailRow key={labelKey} label={t(labelKey)} value={value} />,
        )}
      </Card>
    </ScrollContent>
  )
}
