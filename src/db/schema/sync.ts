import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { TradeDocument } from './documents'
import type { DocumentType, RecordType, RejectionCode } from './enums'

/** The changed fields of one record. This is stored data: changing its shape needs a migration. */
export interface RecordPatch {
  recordType: RecordType
  id: string
  /** True when `values` holds every field, so the patch applies without a server copy. */
  isCreation: boolean
  values: Record<string, unknown>
}

/** What the Sync screen shows for a change, also when its records are no longer on the phone. */
export interface ChangeSummary {
  recordType: RecordType
  /** The number of records of `recordType`; more than one for an import. */
  recordCount: number
  documentType: DocumentType | null
  action: 'created' | 'edited' | 'cancelled' | 'deleted'
  /** A document's number, or another record's name. */
  name: string | null
  amountPaise: number | null
}

export type RejectionReason = RejectionCode | 'too_large'

export const outboxChanges = sqliteTable(
  'outbox_changes',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    businessId: text().notNull(),
    timestamp: integer().notNull(),
    summary: text({ mode: 'json' }).$type<ChangeSummary>().notNull(),
  },
  (table) => [index('outbox_changes_by_timestamp').on(table.timestamp)],
)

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
  summary: text({ mode: 'json' }).$type<ChangeSummary>().notNull(),
  reason: text().$type<RejectionReason>().notNull(),
  /** The bill as the phone showed it, because the customer may already hold it. */
  document: text({ mode: 'json' }).$type<TradeDocument>(),
})

export const syncCursors = sqliteTable('sync_cursors', {
  businessId: text().primaryKey(),
  cursor: text().notNull(),
  isInitialPullComplete: integer({ mode: 'boolean' }).notNull(),
})

export type RejectedChange = typeof rejectedChanges.$inferSelect
