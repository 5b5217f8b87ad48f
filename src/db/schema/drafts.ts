import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** Unsaved and held documents. They stay on this phone. */
export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  businessId: text().notNull(),
  storeId: text().notNull(),
  isHeld: integer({ mode: 'boolean' }).notNull(),
  content: text({ mode: 'json' }).notNull(),
  updatedAt: integer().notNull(),
})
