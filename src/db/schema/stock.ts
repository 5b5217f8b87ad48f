import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { recordColumns } from './columns'
import type { DocumentType, StockEntryType } from './enums'

/** Type `purchase` is how a cashier receives a purchase document: items and quantities only. */
export const stockEntries = sqliteTable(
  'stock_entries',
  {
    ...recordColumns,
    storeId: text().notNull(),
    destinationStoreId: text(),
    type: text().$type<StockEntryType>().notNull(),
    date: text().notNull(),
    note: text(),
    cancelledAt: integer(),
  },
  (table) => [
    index('stock_entries_by_date').on(table.businessId, table.date, table.createdAt, table.id),
  ],
)

export const stockEntryLines = sqliteTable(
  'stock_entry_lines',
  {
    stockEntryId: text().notNull(),
    position: integer().notNull(),
    id: text().notNull(),
    itemId: text().notNull(),
    /** The signed change at the entry's store. On a transfer, the positive quantity that moves. */
    quantityMilli: integer().notNull(),
    unitCostPaise: integer(),
  },
  (table) => [primaryKey({ columns: [table.stockEntryId, table.position] })],
)

/** Derived from documents and stock entries. */
export const stockMovements = sqliteTable(
  'stock_movements',
  {
    /** Local to this database; it carries no order. */
    id: integer().primaryKey(),
    businessId: text().notNull(),
    itemId: text().notNull(),
    storeId: text().notNull(),
    date: text().notNull(),
    /** The costing order within one item, store and date. */
    dayIndex: integer().notNull(),
    sourceRecordType: text().$type<'document' | 'stock_entry'>().notNull(),
    sourceType: text().$type<DocumentType | StockEntryType>().notNull(),
    sourceId: text().notNull(),
    lineId: text().notNull(),
    /** A cancelled source has a `cancelled` row and a `reversal` row. Only `live` rows count. */
    status: text().$type<'live' | 'cancelled' | 'reversal'>().notNull(),
    quantityMilli: integer().notNull(),
    /** The signed value that the source states, such as a purchase line's cost. */
    statedValuePaise: integer(),
    /** The signed change in stock value: the stated value, or else the moving average. */
    valuePaise: integer().notNull(),
    costStatus: text().$type<'actual' | 'estimated' | 'missing'>().notNull(),
    /** balanceValuePaise = previous balanceValuePaise + valuePaise + revaluationPaise. */
    revaluationPaise: integer().notNull(),
    balanceQuantityMilli: integer().notNull(),
    balanceValuePaise: integer().notNull(),
  },
  (table) => [
    index('stock_movements_by_item').on(table.itemId, table.storeId, table.date, table.dayIndex),
    index('stock_movements_by_source').on(table.sourceId, table.lineId),
    index('stock_movements_by_date').on(table.businessId, table.date),
  ],
)

/** Derived: the closing balance of `stockMovements`. No row means the item never moved there. */
export const stockLevels = sqliteTable(
  'stock_levels',
  {
    itemId: text().notNull(),
    storeId: text().notNull(),
    businessId: text().notNull(),
    quantityMilli: integer().notNull(),
    valuePaise: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.storeId] })],
)

/** Derived: the items at or below their low-stock level in a store, including those with no stock. */
export const lowStockItems = sqliteTable(
  'low_stock_items',
  {
    storeId: text().notNull(),
    itemId: text().notNull(),
    businessId: text().notNull(),
    lowStockLevelMilli: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.storeId, table.itemId] }),
    index('low_stock_items_by_item').on(table.itemId),
  ],
)

export type StockEntryLine = Omit<typeof stockEntryLines.$inferSelect, 'stockEntryId' | 'position'>
export type StockEntry = typeof stockEntries.$inferSelect & { lines: StockEntryLine[] }
export type StockMovement = typeof stockMovements.$inferSelect
export type StockLevel = typeof stockLevels.$inferSelect
