import { sql } from 'drizzle-orm'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { recordColumns } from './columns'
import type { LedgerType, PartyType, ReminderChannel, ReminderStatus } from './enums'

export const parties = sqliteTable(
  'parties',
  {
    ...recordColumns,
    type: text().$type<PartyType>().notNull(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    gstin: text(),
    stateCode: text(),
    address: text(),
    groupId: text(),
    creditDays: integer().notNull(),
    deletedAt: integer(),
  },
  (table) => [index('parties_by_name').on(table.businessId, sql`name COLLATE NOCASE`, table.id)],
)

export const partyGroups = sqliteTable('party_groups', {
  ...recordColumns,
  name: text().notNull(),
  deletedAt: integer(),
})

export const openingBalances = sqliteTable(
  'opening_balances',
  {
    ...recordColumns,
    storeId: text().notNull(),
    partyId: text().notNull(),
    ledgerType: text().$type<LedgerType>().notNull(),
    date: text().notNull(),
    /** Positive when the party owes the business. */
    amountPaise: integer().notNull(),
  },
  (table) => [index('opening_balances_by_party').on(table.partyId)],
)

export const reminders = sqliteTable(
  'reminders',
  {
    ...recordColumns,
    storeId: text().notNull(),
    partyId: text().notNull(),
    documentId: text(),
    channel: text().$type<ReminderChannel>().notNull(),
    status: text().$type<ReminderStatus>().notNull(),
    sentAt: integer().notNull(),
  },
  (table) => [index('reminders_by_party').on(table.partyId, table.sentAt)],
)

export type Party = typeof parties.$inferSelect
export type PartyGroup = typeof partyGroups.$inferSelect
export type OpeningBalance = typeof openingBalances.$inferSelect
export type Reminder = typeof reminders.$inferSelect
