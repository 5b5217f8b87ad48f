import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm'

import { documents, stockEntries, stockMovements, stores, type StockMovement } from '@/db/schema'
import type { ServiceContext } from '@/features/businesses/service-context'
import { createPage, PAGE_SIZE, type Page } from '@/lib/paging'

export interface StockLedgerRow extends StockMovement {
  documentNumber: string | null
  /** A document's party, a transfer's other store, or an adjustment's note. */
  description: string | null
}

export type StockLedgerCursor = Pick<StockMovement, 'date' | 'dayIndex'>

/** One item's movements in one store, newest first. */
export async function listStockLedgerPage(
  context: ServiceContext,
  { itemId, storeId }: Pick<StockMovement, 'itemId' | 'storeId'>,
  cursor: StockLedgerCursor | null,
): Promise<Page<StockLedgerRow, StockLedgerCursor>> {
  const otherStoreId = sql`iif(
    ${stockEntries.storeId} = ${storeId}, ${stockEntries.destinationStoreId}, ${stockEntries.storeId})`
  const isBeforeCursor = cursor
    ? sql`(${stockMovements.date}, ${stockMovements.dayIndex}) < (${cursor.date}, ${cursor.dayIndex})`
    : undefined
  const rows = await context.database
    .select({
      ...getTableColumns(stockMovements),
      documentNumber: documents.number,
      description: sql<
        string | null
      >`coalesce(${documents.partyName}, ${stores.name}, ${stockEntries.note})`,
    })
    .from(stockMovements)
    .leftJoin(documents, eq(documents.id, stockMovements.sourceId))
    .leftJoin(stockEntries, eq(stockEntries.id, stockMovements.sourceId))
    .leftJoin(stores, eq(stores.id, otherStoreId))
    .where(
      and(eq(stockMovements.itemId, itemId), eq(stockMovements.storeId, storeId), isBeforeCursor),
    )
    .orderBy(desc(stockMovements.date), desc(stockMovements.dayIndex))
    .limit(PAGE_SIZE)
  return createPage(rows, ({ date, dayIndex }) => ({ date, dayIndex }))
}
