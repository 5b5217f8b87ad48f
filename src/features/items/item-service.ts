import type { Executor } from '@/db/database'
import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { writeOpeningStock, type OpeningStock } from '@/features/stock/opening-stock'
import { listStockLevels } from '@/features/stock/stock-repository'
import { commitChange } from '@/features/sync/change-service'
import type { RecordFields } from '@/features/sync/records'
import { RuleError } from '@/lib/rule-error'

export type ItemFields = RecordFields<'item'>
export type NewItem = Pick<ItemFields, 'name'> & Partial<ItemFields>

export type StoreOpening = Omit<OpeningStock, 'itemId'>

/** Opening quantity in thousandths, by store id. */
export type OpeningQuantities = Record<string, number>

export const DEFAULT_ITEM_FIELDS: Omit<ItemFields, 'name'> = {
  sku: null,
  barcode: null,
  hsnSac: null,
  category: null,
  unit: 'PCS',
  isService: false,
  salePricePaise: 0,
  priceIncludesTax: false,
  mrpPaise: null,
  purchasePricePaise: null,
  taxRateBps: 0,
  zeroRateType: 'nil_rated',
  lowStockLevelMilli: null,
  imageHash: null,
  deletedAt: null,
}

export async function createItem(
  context: ServiceContext,
  input: NewItem,
  openingQuantities: OpeningQuantities = {},
): Promise<string> {
  const fields = { ...DEFAULT_ITEM_FIELDS, ...input }
  requirePermission(
    context.membership,
    fields.purchasePricePaise === null ? 'create_items' : 'edit_items',
  )
  const itemId = context.generateId()
  await commitChange(context, async (change) => {
    change.createRecord('item', itemId, fields)
    const unitCostPaise = fields.purchasePricePaise
    const openings = Object.entries(openingQuantities).map(([storeId, quantityMilli]) => ({
      itemId,
      storeId,
      quantityMilli,
      unitCostPaise,
    }))
    await writeOpeningStock(context, change, openings)
  })
  return itemId
}

/** Sets the opening stock only of the stores in `openings`. */
export async function updateItem(
  context: ServiceContext,
  itemId: string,
  fields: Partial<ItemFields>,
  openings: readonly StoreOpening[] = [],
): Promise<void> {
  requirePermission(context.membership, 'edit_items')
  await commitChange(context, async (change) => {
    if (fields.isService) await requireNoStock(context, change.transaction, itemId)
    change.updateRecord('item', itemId, fields)
    await writeOpeningStock(
      context,
      change,
      openings.map((opening) => ({ ...opening, itemId })),
    )
  })
}

/** Documents keep their own copy of the item's name, HSN and unit. */
export function deleteItem(context: ServiceContext, itemId: string): Promise<void> {
  return updateItem(context, itemId, { deletedAt: context.getTime() })
}

export function restoreItem(context: ServiceContext, itemId: string): Promise<void> {
  return updateItem(context, itemId, { deletedAt: null })
}

async function requireNoStock(
  context: ServiceContext,
  transaction: Executor,
  itemId: string,
): Promise<void> {
  const levels = await listStockLevels(transaction, context.membership, [itemId])
  if (levels.some((level) => level.quantityMilli !== 0)) throw new RuleError('items.hasStock')
}
