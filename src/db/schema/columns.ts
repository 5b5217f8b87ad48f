import { integer, text } from 'drizzle-orm/sqlite-core'

/** Instants are Unix milliseconds. */
export const recordColumns = {
  id: text().primaryKey(),
  businessId: text().notNull(),
  createdBy: text().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  /** When the server received the latest change; null while the record has one in the outbox. */
  syncedAt: integer(),
}

export const taxColumns = {
  taxablePaise: integer().notNull(),
  cgstPaise: integer().notNull(),
  sgstPaise: integer().notNull(),
  igstPaise: integer().notNull(),
}
