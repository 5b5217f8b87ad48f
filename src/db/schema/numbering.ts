import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { recordColumns } from './columns'
import type { DocumentType } from './enums'

export const numberSeries = sqliteTable('number_series', {
  ...recordColumns,
  storeId: text().notNull(),
  documentType: text().$type<DocumentType>().notNull(),
  prefix: text().notNull(),
  startNumber: integer().notNull(),
  startFiscalYear: text(),
})

const reservationColumns = {
  requestId: text().primaryKey(),
  businessId: text().notNull(),
  storeId: text().notNull(),
  documentType: text().$type<DocumentType>().notNull(),
  fiscalYear: text().notNull(),
}

/** Stored before it is sent, so a retry after a lost response receives the same block. */
export const numberRequests = sqliteTable('number_requests', { ...reservationColumns })

export const numberBlocks = sqliteTable('number_blocks', {
  ...reservationColumns,
  nextNumber: integer().notNull(),
  lastNumber: integer().notNull(),
})

export const overflowCounters = sqliteTable(
  'overflow_counters',
  {
    businessId: text().notNull(),
    prefix: text().notNull(),
    fiscalYear: text().notNull(),
    lastNumber: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.prefix, table.fiscalYear] })],
)

export type NumberSeries = typeof numberSeries.$inferSelect
