import { and, desc, eq, isNull, lte } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import {
  stockLevels,
  stockMovements,
  stores,
  type Membership,
  type StockLevel,
  type Store,
} from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import { hasStoreAccess } from '@/features/businesses/permissions'
import type { ServiceContext } from '@/features/businesses/service-context'
import { findRecord } from '@/features/sync/record-repository'
import type { BusinessDate } from '@/lib/dates'
import { divideProduct, MILLI_PER_UNIT } from '@/lib/money'

async function findStockLevel(
  executor: Executor,
  itemId: string,
  storeId: string,
): Promise<StockLevel | undefined> {
  const [level] = await executor
    .select()
    .from(stockLevels)
    .where(and(eq(stockLevels.itemId, itemId), eq(stockLevels.storeId, storeId)))
  return level
}

/** Leaves out stores outside `membership`, of which this phone knows only the transfers. */
export async function listStockLevels(
  executor: Executor,
  membership: Membership,
  itemIds: readonly string[],
): Promise<StockLevel[]> {
  const levels = await executor
    .select()
    .from(stockLevels)
    .where(isOneOf(stockLevels.itemId, itemIds))
  return levels.filter((level) => hasStoreAccess(membership, level.storeId))
}

/** Includes movements with a future date. */
export async function getStockQuantity(context: ServiceContext, itemId: string): Promise<number> {
  return (await findStockLevel(context.database, itemId, context.storeId))?.quantityMilli ?? 0
}

/** The stock at the end of `date`. */
export async function getClosingQuantity(
  { database, storeId }: ServiceContext,
  itemId: string,
  date: BusinessDate,
): Promise<number> {
  const [lastMovement] = await database
    .select({ balanceMilli: stockMovements.balanceQuantityMilli })
    .from(stockMovements)
    .where(
      and(
        eq(stockMovements.itemId, itemId),
        eq(stockMovements.storeId, storeId),
        lte(stockMovements.date, date),
      ),
    )
    .orderBy(desc(stockMovements.date), desc(stockMovements.dayIndex))
    .limit(1)
  return lastMovement?.balanceMilli ?? 0
}

/** The current moving average, or the item's purchase price when no valued stock is on hand. */
export async function getUnitCost(
  executor: Executor,
  itemId: string,
  storeId: string,
): Promise<number | null> {
  const level = await findStockLevel(executor, itemId, storeId)
  if (level && level.quantityMilli > 0 && level.valuePaise > 0) {
    return divideProduct([level.valuePaise, MILLI_PER_UNIT], level.quantityMilli)
  }
  return (await findRecord(executor, 'item', itemId))?.purchasePricePaise ?? null
}

/** Includes the stores outside the membership, to which a manager can transfer. */
export function listBusinessStores(context: ServiceContext): Promise<Store[]> {
  return context.database
    .select()
    .from(stores)
    .where(and(eq(stores.businessId, context.businessId), isNull(stores.deletedAt)))
    .orderBy(stores.createdAt)
}
