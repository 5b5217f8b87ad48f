import { sql, type SQL } from 'drizzle-orm'

import type { DocumentType } from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import {
  BALANCE_PAISE,
  LEDGER_SIGN,
  PENDING_QUANTITY_MILLI,
} from '@/features/documents/document-sql'

import { calculateRate, divideRounded, isInScope, type ReportScope } from './report-sql'

export const SALES_CREDIT_TYPES: readonly DocumentType[] = ['sales_return', 'credit_note']
export const PURCHASE_CREDIT_TYPES: readonly DocumentType[] = ['purchase_return', 'debit_note']
export const SALES_TYPES: readonly DocumentType[] = ['invoice', ...SALES_CREDIT_TYPES]
export const PURCHASE_TYPES: readonly DocumentType[] = ['purchase_bill', ...PURCHASE_CREDIT_TYPES]

/** One row per document that is not cancelled. Amounts are unsigned; `sign` is −1 on a credit. */
export function selectDocuments(scope: ReportScope, types: readonly DocumentType[]): SQL {
  return sql`
    SELECT 'document' AS recordType, id AS recordId, type, number, date, store_id AS storeId,
      party_id AS partyId, party_name AS party, created_by AS createdBy,
      source_document_id AS sourceDocumentId, original_number AS originalNumber,
      supplier_bill_number AS supplierBillNumber, business_registration_type AS registrationType,
      ${LEDGER_SIGN} AS sign,
      taxable_paise AS taxablePaise, cgst_paise + sgst_paise + igst_paise AS taxPaise,
      round_off_paise AS roundOffPaise, grand_total_paise AS totalPaise,
      ${BALANCE_PAISE} AS duePaise
    FROM documents
    WHERE ${isInScope('documents', scope)} AND ${isOneOf(sql`type`, types)}
      AND cancelled_at IS NULL`
}

/** One row per line of `selectDocuments`. A note that returns no goods has a quantity of 0. */
export function selectLines(scope: ReportScope, types: readonly DocumentType[]): SQL {
  return sql`
    SELECT document.recordId AS documentId, document.date, document.partyId, document.sign,
      document.sourceDocumentId, line.id AS lineId, line.position,
      line.source_line_id AS sourceLineId, line.item_id AS itemId, line.unit,
      line.is_service AS isService, line.stock_change_milli AS stockChangeMilli,
      iif(document.sign < 0 AND line.item_id IS NOT NULL AND NOT line.is_service,
        abs(line.stock_change_milli), line.quantity_milli) AS quantityMilli,
      line.taxable_paise AS taxablePaise,
      line.cgst_paise + line.sgst_paise + line.igst_paise AS taxPaise,
      document.type, document.number, document.storeId, document.party,
      document.registrationType, document.taxablePaise AS documentTaxablePaise
    FROM (${selectDocuments(scope, types)}) document
    CROSS JOIN document_lines line ON line.document_id = document.recordId`
}

/** One row per additional charge of `selectDocuments`. */
export function selectCharges(scope: ReportScope, types: readonly DocumentType[]): SQL {
  return sql`
    SELECT document.recordId AS documentId, document.date, document.storeId, document.sign,
      document.registrationType, charge.label, charge.taxable_paise AS taxablePaise,
      charge.cgst_paise + charge.sgst_paise + charge.igst_paise AS taxPaise
    FROM (${selectDocuments(scope, types)}) document
    CROSS JOIN document_charges charge ON charge.document_id = document.recordId`
}

/** One row per line of an order or challan that is not converted in full. */
export function selectPendingLines(scope: ReportScope, type: DocumentType): SQL {
  return sql`
    SELECT *, ${divideRounded(sql`taxablePaise * pendingMilli`, sql`orderedMilli`)} AS pendingValuePaise
    FROM (
      SELECT 'document' AS recordType, documents.id AS recordId, number, date, party_name AS party,
        position, item_id AS itemId, description AS item, unit, is_service AS isService,
        document_lines.taxable_paise AS taxablePaise, quantity_milli AS orderedMilli,
        ${PENDING_QUANTITY_MILLI} AS pendingMilli
      FROM documents CROSS JOIN document_lines ON document_id = documents.id
      WHERE ${isInScope('documents', scope)} AND type = ${type} AND cancelled_at IS NULL)
    WHERE pendingMilli > 0`
}

/** Of a purchase line or charge. Only a regular business recovers the GST that it pays. */
export const PURCHASE_COST = sql`(taxablePaise + iif(registrationType = 'regular', 0, taxPaise))`

/** Rates of a row of `selectLines`, after both discounts. */
export const SALE_RATE = calculateRate(sql`taxablePaise`, sql`quantityMilli`)
export const PURCHASE_RATE = calculateRate(PURCHASE_COST, sql`quantityMilli`)

/** Orders the rows of `selectLines` as text: a date, a UUID and four digits. */
const LINE_SORT_KEY = sql`date || documentId || (1000 + position)`
const LINE_SORT_KEY_LENGTH = 10 + 36 + 4

/** Aggregates to `rate` on the latest bill. */
export function selectLastRate(rate: SQL): SQL {
  const lastKeyAndRate = sql`max(${LINE_SORT_KEY} || ${rate}) FILTER (WHERE sign > 0)`
  return sql`CAST(substr(${lastKeyAndRate}, ${LINE_SORT_KEY_LENGTH + 1}) AS INTEGER)`
}
