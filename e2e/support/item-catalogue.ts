/** The data behind the item and stock screenshots. */
import { getToday } from '@/features/businesses/service-context'
import { createStore } from '@/features/businesses/store-service'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import { cancelDocument } from '@/features/documents/document-service'
import { createStockEntry } from '@/features/stock/stock-service'
import { createTestInvoice, createTestItem, createTestParty } from '@dev/testing/factories'

export const RICE = { name: 'Basmati Rice 5 kg', barcode: '8901234567890' }
export const LONG_ITEM_NAME = 'Anand Premium Stainless Steel Commercial Pressure Cooker 100'

/** Name, unit, sale price in rupees, tax rate in basis points, opening quantity. */
const GROCERIES = [
  ['Cola Drink 750 ml', 'BTL', 40, 4000, 96],
  ['Detergent 1 kg', 'PAC', 135, 1800, 58],
  ['Sugar', 'KGS', 46, 500, 212.5],
  ['Sunflower Oil 1 L', 'PAC', 165, 500, 4],
  ['Toor Dal', 'KGS', 140, 0, -0.5],
] as const

export async function createItemCatalogue(context: WorkspaceContext): Promise<void> {
  const destinationStoreId = context.generateId()
  await createStore(context, context.businessId, {
    id: destinationStoreId,
    name: 'Godown',
    address: null,
  })
  const common = { priceIncludesTax: true, category: 'Grocery', lowStockLevelMilli: 5000 }
  for (const [name, unit, priceRupees, taxRateBps, quantity] of GROCERIES) {
    await createTestItem(context, {
      ...common,
      name,
      unit,
      taxRateBps,
      salePricePaise: priceRupees * 100,
      purchasePricePaise: null,
      openingQuantityMilli: quantity * 1000,
    })
  }
  await createTestItem(context, {
    name: 'Home Delivery',
    isService: true,
    unit: 'NA',
    salePricePaise: 5000,
    purchasePricePaise: null,
    hsnSac: '996813',
  })
  await createTestItem(context, { name: 'Tea Kettle' })
  const cooker = await createTestItem(context, {
    name: LONG_ITEM_NAME,
    salePricePaise: 99_999_999_900,
    purchasePricePaise: 999_999,
    openingQuantityMilli: 99_999_000,
  })
  const rice = await createTestItem(context, {
    ...common,
    ...RICE,
    unit: 'BAG',
    hsnSac: '1006',
    taxRateBps: 500,
    salePricePaise: 62_000,
    purchasePricePaise: 51_000,
    openingQuantityMilli: 60_000,
  })

  const date = getToday(context)
  await createTestInvoice(context, {
    item: rice,
    quantityMilli: 6000,
    party: await createTestParty(context),
  })
  await cancelDocument(context, (await createTestInvoice(context, { item: rice })).id)
  await createStockEntry(context, {
    type: 'damage',
    date,
    note: 'Rain water',
    lines: [{ itemId: rice.id, quantityMilli: -2000 }],
  })
  const lines = [rice, cooker].map((item) => ({ itemId: item.id, quantityMilli: 10_000 }))
  await createStockEntry(context, { type: 'transfer', destinationStoreId, date, note: null, lines })
  await context.syncNow()
}
