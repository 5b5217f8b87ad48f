import { compact } from 'es-toolkit'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { ListRow } from '@/components/data/list-row'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { Badge } from '@/components/ui/badge'
import { Chip, ChipRow } from '@/components/ui/chip'
import { IconTile } from '@/components/ui/icon-tile'
import type { StockEntryType } from '@/db/schema'
import { useToday, useWorkspace } from '@/features/businesses/components/use-workspace'
import { usePagedQuery } from '@/hooks/use-local-query'
import { formatRelativeDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'

import {
  listStockEntryPage,
  type StockEntryCursor,
  type StockEntryListRow,
} from '../stock-entry-repository'
import { ADJUSTMENT_REASONS } from '../stock-service'
import { StockButtons } from './stock-buttons'
import { ENTRY_ICONS, formatLineQuantity } from './stock-entry-format'

const TYPE_FILTERS = [null, 'transfer', ...ADJUSTMENT_REASONS] as const

export function StockEntriesScreen(): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const { storeIds } = useWorkspace()
  const [type, setType] = useState<StockEntryType | null>(null)
  const query = usePagedQuery(['stockEntries', type], (context, cursor: StockEntryCursor | null) =>
    listStockEntryPage(context, { storeIds, type }, cursor),
  )

  const filters = (
    <ChipRow>
      {TYPE_FILTERS.map((option) => (
        <Chip
          key={option ?? 'all'}
          role="radio"
          label={option ? t(`stock.entryType.${option}`) : t('common.all')}
          isSelected={option === type}
          onPress={() => setType(option)}
        />
      ))}
    </ChipRow>
  )
  return (
    <Screen title={t('stock.title')}>
      <DataList
        query={query}
        header={filters}
        getKey={(entry) => entry.id}
        getSectionTitle={(entry) => formatRelativeDate(entry.date, today)}
        renderRow={(entry) => <StockEntryRow entry={entry} />}
        empty={{
          icon: 'swap-horizontal-outline',
          title: t('stock.emptyTitle'),
          message: t('stock.emptyMessage'),
        }}
        onClearFilters={type ? () => setType(null) : undefined}
      />
      <Footer>
        <StockButtons />
      </Footer>
    </Screen>
  )
}

function StockEntryRow({ entry }: { entry: StockEntryListRow }): ReactNode {
  const t = useTranslate()
  const { showsAllStores } = useWorkspace()
  const { type, lineCount, storeName, destinationStoreName } = entry
  const { itemName, quantityMilli, unit } = entry.firstLine
  const isCancelled = entry.cancelledAt !== null
  const subtitle =
    destinationStoreName === null
      ? compact([t(`stock.entryType.${type}`), showsAllStores && storeName]).join(' · ')
      : t('stock.route', { from: storeName, to: destinationStoreName })
  return (
    <ListRow
      title={
        lineCount === 1
          ? itemName
          : t('stock.itemsAndMore', { name: itemName, count: lineCount - 1 })
      }
      subtitle={subtitle}
      leading={<IconTile icon={ENTRY_ICONS[type]} tone={isCancelled ? 'neutral' : 'primary'} />}
      value={lineCount === 1 ? formatLineQuantity(type, quantityMilli, unit) : undefined}
      isValueStruck={isCancelled}
      valueDetail={isCancelled && <Badge label={t('stock.cancelled')} tone="neutral" />}
      onPress={() => router.push(`/stock/${entry.id}`)}
    />
  )
}
