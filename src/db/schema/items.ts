import { sql } from 'drizzle-orm'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { recordColumns } from './columns'
import type { ZeroRateType } from './enums'

export const items = sqliteTable(
  'items',
  {
    ...recordColumns,
    name: text().notNull(),
    sku: text(),
    barcode: text(),
    hsnSac: text(),
    category: text(),
    unit: text().notNull(),
    isService: integer({ mode: 'boolean' }).notNull(),
    salePricePaise: integer().notNull(),
    priceIncludesTax: integer({ mode: 'boolean' }).notNull(),
    mrpPaise: integer(),
    /** Excludes GST for a regular business. Null when unknown, and always on a cashier's phone. */
    purchasePricePaise: integer(),
    taxRateBps: integer().notNull(),
    /** Applies only when `taxRateBps` is 0. */
    zeroRateType: text().$type<ZeroRateType>().notNull(),
    lowStockLevelMilli: integer(),
    imageHash: text(),
    deletedAt: integer(),
  },
  (table) => [
    index('items_by_name').on(table.businessId, sql`name COLLATE NOCASE`, table.id),
    index('items_by_barcode').on(table.businessId, table.barcode),
    // Every sync cycle looks for images to transfer.
    index('items_by_image')
      .on(table.businessId, table.imageHash)
      .where(sql`image_hash IS NOT NULL`),
  ],
)

export type Item = typeof items.$inferSelect
