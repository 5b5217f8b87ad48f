import { sql } from 'drizzle-orm'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { recordColumns } from './columns'
import type { LedgerType, PaymentDirection, PaymentMode } from './enums'

/** A payment counts only while it has a row in `ledgerEntries`; `cancelledAt` is not enough. */
export const payments = sqliteTable(
  'payments',
  {
    ...recordColumns,
    storeId: text().notNull(),
    partyId: text(),
    ledgerType: text().$type<LedgerType>().notNull(),
    direction: text().$type<PaymentDirection>().notNull(),
    amountPaise: integer().notNull(),
    mode: text().$type<PaymentMode>().notNull(),
    date: text().notNull(),
    reference: text(),
    walkInDocumentId: text(),
    walkInRevisionId: text(),
    cancelledAt: integer(),
  },
  (table) => [
    index('payments_by_date').on(table.businessId, table.date, table.id),
    index('payments_by_walk_in_document')
      .on(table.walkInDocumentId)
      .where(sql`walk_in_document_id IS NOT NULL`),
  ],
)

export const allocations = sqliteTable(
  'allocations',
  {
    ...recordColumns,
    storeId: text().notNull(),
    ledgerType: text().$type<LedgerType>().notNull(),
    creditId: text().notNull(),
    debitId: text().notNull(),
    amountPaise: integer().notNull(),
    cancelledAt: integer(),
  },
  (table) => [
    index('allocations_by_credit').on(table.creditId),
    index('allocations_by_debit').on(table.debitId),
  ],
)

export type Payment = typeof payments.$inferSelect
export type Allocation = typeof allocations.$inferSelect
