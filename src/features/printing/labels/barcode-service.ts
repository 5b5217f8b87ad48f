import { sum } from 'es-toolkit'

import type { Item } from '@/db/schema'
import { hasPermission } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { findItemByBarcode, requireItem } from '@/features/items/item-repository'
import { commitChange } from '@/features/sync/change-service'
import { RuleError } from '@/lib/rule-error'

/** GS1 reserves prefixes 20 to 29 for use inside a shop, so no manufacturer's code has it. */
const IN_STORE_PREFIX = '20'
const SERIAL_DIGIT_COUNT = 10

export type BarcodedItem = Item & { barcode: string }

function buildEan13(serial: number): string {
  const digits =
    IN_STORE_PREFIX + String(serial).padStart(SERIAL_DIGIT_COUNT, '0').slice(-SERIAL_DIGIT_COUNT)
  const weightedSum = sum(
    [...digits].map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3)),
  )
  return digits + String((10 - (weightedSum % 10)) % 10)
}

/** The code comes from the random end of `itemId`, so two offline phones generate the same one. */
async function generateBarcode(context: ServiceContext, itemId: string): Promise<string> {
  let serial = parseInt(itemId.slice(-12), 16)
  while (await findItemByBarcode(context, buildEan13(serial))) serial += 1
  return buildEan13(serial)
}

/** Returns the items in the order of `itemIds`, after saving a new barcode for each without one. */
export async function assignMissingBarcodes(
  context: ServiceContext,
  itemIds: readonly string[],
): Promise<BarcodedItem[]> {
  const items = await Promise.all(itemIds.map((itemId) => requireItem(context, itemId)))
  const newBarcodes = new Map<string, string>()
  for (const { id, name } of items.filter((item) => item.barcode === null)) {
    if (!hasPermission(context.membership, 'edit_items'))
      throw new RuleError('printing.labels.noBarcode', { name })
    newBarcodes.set(id, await generateBarcode(context, id))
  }
  if (newBarcodes.size > 0) {
    await commitChange(context, (change) => {
      for (const [itemId, barcode] of newBarcodes) change.updateRecord('item', itemId, { barcode })
    })
  }
  return items.map((item) => ({ ...item, barcode: item.barcode ?? newBarcodes.get(item.id)! }))
}
