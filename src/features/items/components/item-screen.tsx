import { useState, type ReactNode } from 'react'

import { QueryView } from '@/components/data/query-view'
import { Column } from '@/components/layout/flex'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { Notice } from '@/components/ui/notice'
import { SegmentedControl } from '@/components/ui/segmented-control'
import {
  usePermission,
  useServiceContext,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { ItemStockTab } from '@/features/stock/components/item-stock-tab'
import { StockButtons } from '@/features/stock/components/stock-buttons'
import { loadItemStock, type ItemStock } from '@/features/stock/item-stock'
import { useAction } from '@/hooks/use-action'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { formatSalePrice } from '../item-format'
import { restoreItem } from '../item-service'
import { ItemActions } from './item-actions'
import { ItemDetailsTab } from './item-details-tab'
import { ItemSummary } from './item-summary'

type ItemTab = 'stock' | 'details'

export function ItemScreen({ itemId }: { itemId: string }): ReactNode {
  const t = useTranslate()
  const { storeIds } = useWorkspace()
  const query = useLocalQuery(['itemStock', itemId], (context) =>
    loadItemStock(context, itemId, storeIds),
  )
  return (
    <QueryView query={query} screenTitle={t('items.item')}>
      {(stock) => <ItemView stock={stock} />}
    </QueryView>
  )
}

function ItemView({ stock }: { stock: ItemStock }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { business } = useWorkspace()
  const canEdit = usePermission('edit_items')
  const canManageStock = usePermission('manage_stock')
  const [tab, setTab] = useState<ItemTab>('stock')
  const { item } = stock
  const isDeleted = item.deletedAt !== null
  const hasStock = !item.isService
  const restoration = useAction(() => restoreItem(context, item.id))

  return (
    <Screen
      isNavy
      title={item.name}
      subtitle={formatSalePrice(item, business)}
      actions={!isDeleted && <ItemActions item={item} />}
      summary={<ItemSummary stock={stock} />}
    >
      <Column
        gap="md"
        style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm }}
      >
        {isDeleted && (
          <Notice
            tone="neutral"
            icon="trash-outline"
            message={t('items.deletedNotice')}
            action={canEdit ? { label: t('items.restore'), onPress: restoration.run } : undefined}
          />
        )}
        {hasStock && (
          <SegmentedControl<ItemTab>
            value={tab}
            onChange={setTab}
            options={[
              { value: 'stock', label: t('stock.stock') },
              { value: 'details', label: t('items.details') },
            ]}
          />
        )}
      </Column>
      {hasStock && tab === 'stock' ? (
        <ItemStockTab stock={stock} />
      ) : (
        <ItemDetailsTab item={item} />
      )}
      {hasStock && canManageStock && !isDeleted && (
        <Footer>
          <StockButtons itemId={item.id} />
        </Footer>
      )}
    </Screen>
  )
}
