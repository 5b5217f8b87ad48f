import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** Unsaved and held documents. They stay on this phone. */
export const drafts = sqliteTable('drafts', {
  id: text().primaryKey(),
  businessId: text().notNull(),
  storeId: text().notNull(),
  /** Identifies the editor route that reopens this draft. Null while the draft is on hold. */
  routeKey: text(),
  /** A `DocumentDraft`. */
  content: text({ mode: 'json' }).notNull(),
  updatedAt: integer().notNull(),
})
