import { sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { stockMovements, type StockMovement } from '@/db/schema'

import type { StockBalance } from './moving-average'

/** The movements of one item in one store from `date` on. */
export type RecostRange = Pick<StockMovement, 'businessId' | 'itemId' | 'storeId' | 'date'>

export interface OpeningState {
  range: RecostRange
  purchasePricePaise: number | null
  hasMovements: boolean
  openingBalance: StockBalance
}

interface OpeningRow {
  rangeIndex: number
  purchasePricePaise: number | null
  quantityMilli: number | null
  valuePaise: number | null
}

export async function loadOpeningStates(
  transaction: Executor,
  ranges: readonly RecostRange[],
): Promise<OpeningState[]> {
  const rows = await transaction.selectRows<OpeningRow>(sql`
    SELECT
      ranges.key AS rangeIndex,
      items.purchase_price_paise AS purchasePricePaise,
      previous.balance_quantity_milli AS quantityMilli,
      previous.balance_value_paise AS valuePaise
    FROM json_each(${JSON.stringify(ranges)}) AS ranges
    LEFT JOIN items ON items.id = ranges.value ->> 'itemId'
    LEFT JOIN stock_movements AS previous ON previous.id = (
      SELECT id FROM stock_movements
      WHERE item_id = ranges.value ->> 'itemId'
        AND store_id = ranges.value ->> 'storeId'
        AND date < ranges.value ->> 'date'
      ORDER BY date DESC, day_index DESC
      LIMIT 1)`)
  return rows.map((row) => ({
    range: ranges[row.rangeIndex]!,
    purchasePricePaise: row.purchasePricePaise,
    hasMovements: row.quantityMilli !== null,
    openingBalance: {
      balanceQuantityMilli: row.quantityMilli ?? 0,
      balanceValuePaise: row.valuePaise ?? 0,
    },
  }))
}

export function loadMovementsFrom(
  transaction: Executor,
  ranges: readonly RecostRange[],
): Promise<StockMovement[]> {
  // CROSS JOIN fixes the join order, so each range is one index seek.
  const isInRanges = sql`${stockMovements.id} IN (
    SELECT movement.id
    FROM json_each(${JSON.stringify(ranges)}) AS ranges
    CROSS JOIN stock_movements AS movement
      ON movement.item_id = ranges.value ->> 'itemId'
      AND movement.store_id = ranges.value ->> 'storeId'
      AND movement.date >= ranges.value ->> 'date')`
  return transaction.select().from(stockMovements).where(isInRanges)
}
