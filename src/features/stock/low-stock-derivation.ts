import { and, not, sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { lowStockItems } from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'

/** The SQL form of `isLowStock`, for each item in each store of its business. */
const LOW_STOCK_ROWS = sql`
  SELECT stores.id AS store_id, items.id AS item_id, items.business_id, items.low_stock_level_milli
  FROM items
  CROSS JOIN stores ON stores.business_id = items.business_id
  LEFT JOIN stock_levels level ON level.item_id = items.id AND level.store_id = stores.id
  WHERE items.deleted_at IS NULL AND NOT items.is_service
    AND coalesce(level.quantity_milli, 0) <= items.low_stock_level_milli`

/** Recalculates the rows whose `columnName` is in `ids`. Call after `stock_levels` is refreshed. */
export async function refreshLowStock(
  transaction: Executor,
  columnName: 'item_id' | 'store_id',
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return
  const isAffected = isOneOf(sql.identifier(columnName), new Set(ids))
  // An upsert does not write a row that stays the same, whereas deleting it first would.
  const currentRows = await transaction.selectRows<{ rowId: number }>(sql`
    INSERT INTO ${lowStockItems} (store_id, item_id, business_id, low_stock_level_milli)
    SELECT * FROM (${LOW_STOCK_ROWS}) WHERE ${isAffected}
    ON CONFLICT DO UPDATE SET low_stock_level_milli = excluded.low_stock_level_milli
    RETURNING rowid AS rowId`)
  const currentRowIds = currentRows.map((row) => row.rowId)
  await transaction
    .delete(lowStockItems)
    .where(and(isAffected, not(isOneOf(sql`rowid`, currentRowIds))))
}
