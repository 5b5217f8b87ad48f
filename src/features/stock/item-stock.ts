import { and, eq, gt } from 'drizzle-orm'
import { sumBy } from 'es-toolkit'

import { stockMovements, type Item, type StockLevel } from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import type { ServiceContext } from '@/features/businesses/service-context'
import { requireItem } from '@/features/items/item-repository'
import { divideProduct, MILLI_PER_UNIT } from '@/lib/money'

import { listStockLevels } from './stock-repository'

interface UnitCost {
  costPaise: number
  /** True when it comes from the item's purchase price, and not from goods received. */
  isEstimated: boolean
}

export interface ItemStock {
  item: Item
  /** Of every store in the membership. The other fields cover only the requested stores. */
  levels: StockLevel[]
  quantityMilli: number
  valuePaise: number
  /** Null when the cost is missing. */
  unitCost: UnitCost | null
}

export async function loadItemStock(
  context: ServiceContext,
  itemId: string,
  storeIds: readonly string[],
): Promise<ItemStock> {
  const item = await requireItem(context, itemId)
  const levels = await listStockLevels(context.database, context.membership, [itemId])
  const selectedLevels = levels.filter((level) => storeIds.includes(level.storeId))
  return {
    item,
    levels,
    ...sumLevels(selectedLevels),
    unitCost: await findUnitCost(context, item, selectedLevels),
  }
}

function sumLevels(
  levels: readonly StockLevel[],
): Pick<StockLevel, 'quantityMilli' | 'valuePaise'> {
  return {
    quantityMilli: sumBy(levels, (level) => level.quantityMilli),
    valuePaise: sumBy(levels, (level) => level.valuePaise),
  }
}

async function findUnitCost(
  context: ServiceContext,
  item: Item,
  levels: readonly StockLevel[],
): Promise<UnitCost | null> {
  const valuedLevels = levels.filter((level) => level.quantityMilli > 0 && level.valuePaise > 0)
  if (valuedLevels.length === 0) {
    return item.purchasePricePaise
      ? { costPaise: item.purchasePricePaise, isEstimated: true }
      : null
  }
  const storeIds = valuedLevels.map((level) => level.storeId)
  const [pricedReceipt] = await context.database
    .select({ id: stockMovements.id })
    .from(stockMovements)
    .where(
      and(
        eq(stockMovements.itemId, item.id),
        isOneOf(stockMovements.storeId, storeIds),
        eq(stockMovements.status, 'live'),
        gt(stockMovements.statedValuePaise, 0),
      ),
    )
    .limit(1)
  const { quantityMilli, valuePaise } = sumLevels(valuedLevels)
  return {
    costPaise: divideProduct([valuePaise, MILLI_PER_UNIT], quantityMilli),
    isEstimated: pricedReceipt === undefined,
  }
}
