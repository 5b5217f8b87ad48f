import { sql } from 'drizzle-orm'
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { recordColumns, taxColumns } from './columns'
import type { DocumentType, RegistrationType, TemplateId, ZeroRateType } from './enums'

export const documents = sqliteTable(
  'documents',
  {
    ...recordColumns,
    storeId: text().notNull(),
    type: text().$type<DocumentType>().notNull(),
    number: text().notNull(),
    date: text().notNull(),
    dueDate: text(),
    cancelledAt: integer(),
    cancelReason: text(),
    ...taxColumns,
    billDiscountPaise: integer().notNull(),
    /** Set when the bill discount was entered as a percentage. */
    billDiscountBps: integer(),
    roundOffPaise: integer().notNull(),
    grandTotalPaise: integer().notNull(),
    placeOfSupply: text().notNull(),
    isGst: integer({ mode: 'boolean' }).notNull(),
    // Both sides are copied, so a later edit to either never changes an issued document.
    partyId: text(),
    partyName: text(),
    partyAddress: text(),
    partyPhone: text(),
    partyGstin: text(),
    partyStateCode: text(),
    businessName: text().notNull(),
    businessLegalName: text(),
    businessAddress: text(),
    businessGstin: text(),
    businessStateCode: text().notNull(),
    businessRegistrationType: text().$type<RegistrationType>().notNull(),
    /** New at each edit of the content. A walk-in payment counts only for its own revision. */
    revisionId: text().notNull(),
    sourceDocumentId: text(),
    /** The bill that a return or note corrects. It can predate the app. */
    originalNumber: text(),
    originalDate: text(),
    supplierBillNumber: text(),
    supplierBillDate: text(),
    notes: text(),
    templateId: text().$type<TemplateId>().notNull(),
  },
  (table) => [
    // The columns after `id` let a list filter, search and total without reading the wide rows.
    index('documents_by_date').on(
      table.businessId,
      table.date,
      table.id,
      table.storeId,
      table.type,
      table.cancelledAt,
      table.grandTotalPaise,
      table.number,
      table.partyName,
      table.supplierBillNumber,
    ),
    // Not unique: a local duplicate must stay stored until the server rejects it.
    index('documents_by_number').on(table.number),
    index('documents_by_party')
      .on(table.partyId, table.date, table.id)
      .where(sql`party_id IS NOT NULL`),
    index('documents_by_source')
      .on(table.sourceDocumentId)
      .where(sql`source_document_id IS NOT NULL`),
  ],
)

export const documentLines = sqliteTable(
  'document_lines',
  {
    documentId: text().notNull(),
    position: integer().notNull(),
    id: text().notNull(),
    itemId: text(),
    sourceLineId: text(),
    description: text().notNull(),
    hsnSac: text(),
    unit: text().notNull(),
    isService: integer({ mode: 'boolean' }).notNull(),
    quantityMilli: integer().notNull(),
    ratePaise: integer().notNull(),
    priceIncludesTax: integer({ mode: 'boolean' }).notNull(),
    discountBps: integer().notNull(),
    taxRateBps: integer().notNull(),
    zeroRateType: text().$type<ZeroRateType>().notNull(),
    lineDiscountPaise: integer().notNull(),
    /** This line's share of the document's bill discount. */
    billDiscountPaise: integer().notNull(),
    ...taxColumns,
    stockChangeMilli: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.position] })],
)

export const documentCharges = sqliteTable(
  'document_charges',
  {
    documentId: text().notNull(),
    position: integer().notNull(),
    id: text().notNull(),
    label: text().notNull(),
    taxRateBps: integer().notNull(),
    ...taxColumns,
  },
  (table) => [primaryKey({ columns: [table.documentId, table.position] })],
)

/** Derived: the offers, orders and challans that are not yet converted in full. */
export const pendingDocuments = sqliteTable('pending_documents', {
  id: text().primaryKey(),
  businessId: text().notNull(),
})

export type DocumentHeader = typeof documents.$inferSelect
export type DocumentLine = Omit<typeof documentLines.$inferSelect, 'documentId' | 'position'>
export type DocumentCharge = Omit<typeof documentCharges.$inferSelect, 'documentId' | 'position'>
export interface TradeDocument extends DocumentHeader {
  lines: DocumentLine[]
  charges: DocumentCharge[]
}
