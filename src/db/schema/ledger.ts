/** Derived from documents, payments, opening balances and allocations. Never synced. */
import { sql } from 'drizzle-orm'
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { DocumentType, LedgerRole, LedgerType } from './enums'

/** One row per record that counts towards a balance. A cancelled record has none. */
export const ledgerEntries = sqliteTable(
  'ledger_entries',
  {
    /** The id of the document, payment or opening balance. */
    id: text().primaryKey(),
    businessId: text().notNull(),
    storeId: text().notNull(),
    partyId: text(),
    sourceType: text().$type<DocumentType | 'payment' | 'opening_balance'>().notNull(),
    ledgerType: text().$type<LedgerType>().notNull(),
    role: text().$type<LedgerRole>().notNull(),
    date: text().notNull(),
    dueDate: text(),
    /** Never negative. */
    amountPaise: integer().notNull(),
    /** `amountPaise`, positive when it raises what the party owes. */
    balanceChangePaise: integer().notNull(),
    /** `amountPaise` less the allocations applied to it. */
    remainingPaise: integer().notNull(),
  },
  (table) => [
    index('ledger_entries_by_party')
      .on(table.partyId, table.date, table.id)
      .where(sql`party_id IS NOT NULL`),
    // The columns after `id` give the dues without reading rows from all over the table.
    index('open_ledger_entries')
      .on(
        table.businessId,
        table.partyId,
        table.role,
        table.date,
        table.id,
        table.storeId,
        table.sourceType,
        table.dueDate,
        table.remainingPaise,
      )
      .where(sql`remaining_paise > 0`),
    index('unpaid_invoices_by_due_date')
      .on(table.businessId, table.dueDate, table.id)
      .where(sql`remaining_paise > 0 AND source_type = 'invoice'`),
  ],
)

/** The part of each allocation that takes effect. No row means none. */
export const appliedAllocations = sqliteTable('applied_allocations', {
  allocationId: text().primaryKey(),
  businessId: text().notNull(),
  appliedPaise: integer().notNull(),
})

export const partyBalances = sqliteTable(
  'party_balances',
  {
    partyId: text().notNull(),
    storeId: text().notNull(),
    ledgerType: text().$type<LedgerType>().notNull(),
    businessId: text().notNull(),
    /** Positive when the party owes the business. */
    balancePaise: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.partyId, table.storeId, table.ledgerType] })],
)

export type LedgerEntry = typeof ledgerEntries.$inferSelect
export type PartyBalance = typeof partyBalances.$inferSelect
