import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { ListRow } from '@/components/data/list-row'
import { SummaryStrip } from '@/components/data/summary-strip'
import { RowCard } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import { SectionTitle } from '@/components/ui/section-title'
import { usePermission, useWorkspace } from '@/features/businesses/components/use-workspace'
import { formatUnitPrice } from '@/features/items/item-format'
import { formatUnitQuantity } from '@/features/items/units'
import { usePagedQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import type { ItemStock } from '../item-stock'
import { listStockLedgerPage, type StockLedgerCursor } from '../stock-ledger-repository'
import { StockMovementRow } from './stock-movement-row'

/** An item's cost, its stock in each store, and the ledger of the selected store. */
export function ItemStockTab({ stock }: { stock: ItemStock }): ReactNode {
  const t = useTranslate()
  const { store: activeStore, reportingStores } = useWorkspace()
  const canViewCosts = usePermission('view_costs')
  const [ledgerStore, setLedgerStore] = useState(activeStore)
  const { item, levels } = stock
  const stores = reportingStores.filter(
    ({ id, deletedAt }) =>
      deletedAt === null ||
      levels.some(({ storeId, quantityMilli }) => storeId === id && quantityMilli !== 0),
  )
  const hasSeveralStores = stores.length > 1
  const scope = { itemId: item.id, storeId: ledgerStore.id }
  const query = usePagedQuery(['stockLedger', scope], (context, cursor: StockLedgerCursor | null) =>
    listStockLedgerPage(context, scope, cursor),
  )

  const storeRows = stores.map((store) => {
    const quantityMilli = levels.find((level) => level.storeId === store.id)?.quantityMilli ?? 0
    const isSelected = store.id === ledgerStore.id
    return (
      <ListRow
        key={store.id}
        role="radio"
        isChecked={isSelected}
        title={store.name}
        leading={
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            color={isSelected ? 'primary' : 'mutedForeground'}
          />
        }
        value={formatUnitQuantity(quantityMilli, item.unit)}
        valueColor={quantityMilli < 0 ? 'warning' : undefined}
        onPress={() => setLedgerStore(store)}
      />
    )
  })
  const header = (
    <>
      {canViewCosts && <CostSummary stock={stock} />}
      {hasSeveralStores && <SectionTitle title={t('stock.byStore')} />}
      {hasSeveralStores && <RowCard>{storeRows}</RowCard>}
    </>
  )
  return (
    <DataList
      query={query}
      header={(canViewCosts || hasSeveralStores) && header}
      hasTallHeader
      getKey={(row) => `${row.sourceId}:${row.lineId}:${row.status}`}
      getSectionTitle={() =>
        hasSeveralStores ? `${t('stock.ledger')} · ${ledgerStore.name}` : t('stock.ledger')
      }
      renderRow={(row) => <StockMovementRow row={row} unit={item.unit} />}
      empty={{
        icon: 'cube-outline',
        title: t('stock.ledgerEmptyTitle'),
        message: t('stock.ledgerEmptyMessage'),
      }}
    />
  )
}

function CostSummary({ stock: { item, unitCost, valuePaise } }: { stock: ItemStock }): ReactNode {
  const t = useTranslate()
  if (unitCost === null) {
    if (item.deletedAt !== null) return null
    return (
      <Notice
        message={t('stock.missingCost')}
        action={{ label: t('stock.addCost'), onPress: () => router.push(`/items/${item.id}/edit`) }}
      />
    )
  }
  const { costPaise, isEstimated } = unitCost
  return (
    <SummaryStrip
      figures={[
        {
          label: t(isEstimated ? 'stock.estimatedCost' : 'stock.averageCost'),
          value: formatUnitPrice(costPaise, item.unit),
          color: isEstimated ? 'warning' : undefined,
        },
        { label: t('stock.value'), value: formatMoneyShort(valuePaise) },
      ]}
    />
  )
}
