import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** Images by SHA-256 of their bytes. The rows that are not uploaded are the upload queue. */
export const images = sqliteTable(
  'images',
  {
    businessId: text().notNull(),
    hash: text().notNull(),
    isUploaded: integer({ mode: 'boolean' }).notNull(),
    mimeType: text().notNull(),
    encodedContent: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.hash] })],
)

export type StoredImageRow = typeof images.$inferSelect
