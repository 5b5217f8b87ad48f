import { requirePermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { writeOpeningStock } from '@/features/stock/stock-service'
import { commitChange } from '@/features/sync/change-service'
import type { RecordFields } from '@/features/sync/records'

export type ItemFields = RecordFields<'item'>
export type NewItem = Pick<ItemFields, 'name'> & Partial<ItemFields>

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

export async function updateItem(
  context: ServiceContext,
  itemId: string,
  fields: Partial<ItemFields>,
): Promise<void> {
  requirePermission(context.membership, 'edit_items')
  await commitChange(context, (change) => change.updateRecord('item', itemId, fields))
}
