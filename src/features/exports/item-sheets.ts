import { isNotNull, isNull } from 'drizzle-orm'
import { groupBy, sortBy } from 'es-toolkit'

import { items, type Item, type StockLevel, type Store } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { ITEM_COLUMNS } from '@/features/imports/item-columns'
import { getOpeningEntryId } from '@/features/stock/opening-stock'
import { listStockLevels } from '@/features/stock/stock-repository'
import { loadRecords } from '@/features/sync/record-repository'
import { translate } from '@/i18n/translate'
import { MILLI_PER_UNIT, PAISE_PER_RUPEE } from '@/lib/money'
import { formatPercent } from '@/lib/number-format'

import { createColumn, createStoreColumns } from './importable-columns'
import { formatFlag, type ExportColumn } from './record-columns'
import { listRecordIds, type SheetSource } from './sheet-source'

type StoreQuantity = Pick<StockLevel, 'storeId' | 'quantityMilli'>

interface ItemRow extends Item {
  openings: StoreQuantity[]
  levels: StoreQuantity[]
}

export async function loadItemSheets(
  context: ServiceContext,
  stores: readonly Store[],
): Promise<Record<'active' | 'deleted', SheetSource<ItemRow>>> {
  const source = {
    columns: listItemColumns(stores),
    loadRows: (itemIds: string[]) => loadItemRows(context, stores, itemIds),
  }
  const activeIds = await listRecordIds(context, 'item', isNull(items.deletedAt))
  const deletedIds = await listRecordIds(context, 'item', isNotNull(items.deletedAt))
  return {
    active: { ...source, nameKey: 'exports.sheets.items', recordIds: activeIds },
    deleted: { ...source, nameKey: 'exports.sheets.deletedItems', recordIds: deletedIds },
  }
}

async function loadItemRows(
  { reportDatabase, membership }: ServiceContext,
  stores: readonly Store[],
  itemIds: readonly string[],
): Promise<ItemRow[]> {
  const entryIds = itemIds.flatMap((itemId) =>
    stores.map((store) => getOpeningEntryId({ itemId, storeId: store.id })),
  )
  const entries = await loadRecords(reportDatabase, 'stock_entry', entryIds)
  const openings = entries.map(({ storeId, lines }) => ({ ...lines[0]!, storeId }))
  const openingsByItemId = groupBy(openings, ({ itemId }) => itemId)
  const levels = await listStockLevels(reportDatabase, membership, itemIds)
  const levelsByItemId = groupBy(levels, ({ itemId }) => itemId)
  return sortBy(await loadRecords(reportDatabase, 'item', itemIds), ['id']).map((item) => ({
    ...item,
    openings: openingsByItemId[item.id] ?? [],
    levels: levelsByItemId[item.id] ?? [],
  }))
}

function listItemColumns(stores: readonly Store[]): ExportColumn<ItemRow>[] {
  const createTextColumn = (
    field: 'name' | 'barcode' | 'sku' | 'hsnSac' | 'category' | 'id',
  ): ExportColumn<ItemRow> => createColumn(ITEM_COLUMNS[field], (item) => item[field])
  const createScaledColumn = (
    field: 'salePricePaise' | 'purchasePricePaise' | 'mrpPaise' | 'lowStockLevelMilli',
    divisor: number,
  ): ExportColumn<ItemRow> =>
    createColumn(ITEM_COLUMNS[field], (item) =>
      item[field] === null ? null : item[field] / divisor,
    )

  return [
    createTextColumn('name'),
    createScaledColumn('salePricePaise', PAISE_PER_RUPEE),
    createColumn(ITEM_COLUMNS.priceIncludesTax, (item) => formatFlag(item.priceIncludesTax)),
    createColumn(ITEM_COLUMNS.tax, ({ taxRateBps, zeroRateType }) =>
      taxRateBps === 0
        ? translate(`items.zeroRateType.${zeroRateType}`)
        : formatPercent(taxRateBps),
    ),
    ...createStoreColumns<ItemRow>(ITEM_COLUMNS.openingQuantityMilli, stores, (item, storeId) =>
      getQuantity(item.openings, storeId),
    ),
    ...createStoreColumns<ItemRow>(
      { labelKey: 'exports.currentStock', format: 'number' },
      stores,
      (item, storeId) => getQuantity(item.levels, storeId),
    ),
    createColumn(ITEM_COLUMNS.unit, (item) => (item.isService ? null : item.unit)),
    createScaledColumn('purchasePricePaise', PAISE_PER_RUPEE),
    createScaledColumn('mrpPaise', PAISE_PER_RUPEE),
    createTextColumn('barcode'),
    createTextColumn('sku'),
    createTextColumn('hsnSac'),
    createTextColumn('category'),
    createScaledColumn('lowStockLevelMilli', MILLI_PER_UNIT),
    createColumn(ITEM_COLUMNS.isService, (item) =>
      translate(item.isService ? 'items.service' : 'exports.goods'),
    ),
    createTextColumn('id'),
  ]
}

function getQuantity(quantities: readonly StoreQuantity[], storeId: string): number {
  const quantity = quantities.find((candidate) => candidate.storeId === storeId)
  return (quantity?.quantityMilli ?? 0) / MILLI_PER_UNIT
}
