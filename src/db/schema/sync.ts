import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { RecordType, RejectionCode } from './enums'

/** The changed fields of one record. This is stored data: changing its shape needs a migration. */
export interface RecordPatch {
  recordType: RecordType
  id: string
  /** True when `values` holds every field, so the patch applies without a server copy. */
  isCreation: boolean
  values: Record<string, unknown>
}

export const outboxChanges = sqliteTable('outbox_changes', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  id: text().notNull().unique(),
  businessId: text().notNull(),
  timestamp: integer().notNull(),
})

export const outboxPatches = sqliteTable(
  'outbox_patches',
  {
    changeId: text().notNull(),
    position: integer().notNull(),
    recordId: text().notNull(),
    patch: text({ mode: 'json' }).$type<RecordPatch>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.changeId, table.position] }),
    index('outbox_patches_by_record').on(table.recordId),
  ],
)

/** The last server copy of each record that has patches in the outbox. */
export const serverCopies = sqliteTable(
  'server_copies',
  {
    id: text().notNull(),
    recordType: text().$type<RecordType>().notNull(),
    businessId: text().notNull(),
    record: text({ mode: 'json' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.recordType] })],
)

/** Sync > Not saved. */
export const rejectedChanges = sqliteTable('rejected_changes', {
  id: text().primaryKey(),
  businessId: text().notNull(),
  sequence: integer().notNull(),
  timestamp: integer().notNull(),
  patches: text({ mode: 'json' }).$type<RecordPatch[]>().notNull(),
  /** Parallel to `patches`: each record as the phone showed it, so a bill can still be shared. */
  snapshots: text({ mode: 'json' }).$type<unknown[]>().notNull(),
  code: text().$type<RejectionCode>().notNull(),
  detail: text().notNull(),
})

export const syncCursors = sqliteTable('sync_cursors', {
  businessId: text().primaryKey(),
  cursor: text().notNull(),
  isInitialPullComplete: integer({ mode: 'boolean' }).notNull(),
})

export type RejectedChange = typeof rejectedChanges.$inferSelect
