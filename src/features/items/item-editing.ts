/** Loads and saves the item editor's form. */
import { isEqual, omit } from 'es-toolkit'

import type { Item } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { loadOpeningStock } from '@/features/stock/opening-stock'
import { pickChangedFields } from '@/features/sync/patches'

import type { ItemFormOutput } from './item-form'
import { requireItem } from './item-repository'
import { createItem, updateItem, type StoreOpening } from './item-service'

/** What the editor showed when it opened. */
export interface ItemSnapshot {
  /** Null for a new item. */
  item: Item | null
  openings: StoreOpening[]
}

export function createEmptySnapshot(storeIds: readonly string[]): ItemSnapshot {
  const openings = storeIds.map((storeId) => ({ storeId, quantityMilli: 0, unitCostPaise: null }))
  return { item: null, openings }
}

export async function loadItemSnapshot(
  context: ServiceContext,
  itemId: string,
  storeIds: readonly string[],
): Promise<ItemSnapshot> {
  const item = await requireItem(context, itemId)
  const openings = await Promise.all(
    storeIds.map((storeId) => loadOpeningStock(context.database, itemId, storeId)),
  )
  return { item, openings: openings.map((opening) => omit(opening, ['itemId'])) }
}

/** Writes only what differs from `snapshot`, so an edit that synced in meanwhile is kept. */
export async function saveItemForm(
  context: ServiceContext,
  snapshot: ItemSnapshot,
  { openings, ...fields }: ItemFormOutput,
): Promise<void> {
  const { item } = snapshot
  if (item === null) {
    const quantities = openings.map(({ storeId, quantityMilli }) => [storeId, quantityMilli])
    await createItem(context, fields, Object.fromEntries(quantities))
    return
  }
  const changedFields = pickChangedFields('item', item, fields)
  const changedOpenings = openings
    .filter((opening, index) => !isEqual(opening, snapshot.openings[index]))
    .map((opening) => ({
      ...opening,
      unitCostPaise: opening.unitCostPaise ?? fields.purchasePricePaise,
    }))
  await updateItem(context, item.id, changedFields, changedOpenings)
}
