import { sql, type SQL } from 'drizzle-orm'

import type { DocumentType } from '@/db/schema'
import { isOneOf } from '@/db/sql-helpers'
import { LEDGER_SIGN } from '@/features/documents/document-sql'
import { PURCHASE_TYPES, SALES_TYPES } from '@/features/reports/sources/document-rows'
import { isInScope, type ReportScope } from '@/features/reports/sources/report-sql'

/** GSTR-1 table 5 lists invoices above ₹1,00,000. */
const B2C_LARGE_LIMIT_PAISE = 10_000_000

/** The GSTR-1 sections that list each document, by their keys in the portal's file. */
export const DOCUMENT_SECTIONS = ['b2b', 'b2cl', 'cdnr', 'cdnur'] as const
export type DocumentSection = (typeof DOCUMENT_SECTIONS)[number]

function selectLiveDocuments(
  scope: ReportScope,
  types: readonly DocumentType[],
  supplierStateCode: SQL,
): SQL {
  return sql`
    SELECT 'document' AS recordType, id AS recordId, type, number, date, party_name AS party,
      party_gstin AS gstin, party_gstin IS NOT NULL AS isRegistered,
      place_of_supply AS placeOfSupply, place_of_supply <> ${supplierStateCode} AS isInterState,
      is_gst AS isGst, business_gstin AS businessGstin,
      business_registration_type AS registrationType, source_document_id AS sourceDocumentId,
      original_number AS originalNumber, supplier_bill_number AS supplierBillNumber,
      supplier_bill_date AS supplierBillDate, ${LEDGER_SIGN} AS sign,
      grand_total_paise AS documentValuePaise, taxable_paise AS documentTaxablePaise,
      igst_paise AS documentIgstPaise, cgst_paise AS documentCgstPaise,
      sgst_paise AS documentSgstPaise
    FROM documents
    WHERE ${isInScope('documents', scope)} AND ${isOneOf(sql`type`, types)}
      AND cancelled_at IS NULL`
}

/**
 * One row per invoice or sales credit, with the GSTR-1 section of its taxed lines. Amounts are
 * unsigned; `sign` is −1 on a credit.
 */
export function selectSales(scope: ReportScope): SQL {
  const originalValuePaise = sql`coalesce(
    (SELECT grand_total_paise FROM documents original WHERE original.id = sourceDocumentId), 0)`
  return sql`
    SELECT *, CASE
        WHEN isRegistered THEN iif(type = 'invoice', 'b2b', 'cdnr')
        WHEN isInterState
          AND max(documentValuePaise, ${originalValuePaise} * (sign < 0)) > ${B2C_LARGE_LIMIT_PAISE}
          THEN iif(type = 'invoice', 'b2cl', 'cdnur')
        ELSE 'b2cs'
      END AS documentSection
    FROM (${selectLiveDocuments(scope, SALES_TYPES, sql`business_state_code`)})`
}

/** The rows of `selectSales` that a return includes. A whole non-GST bill is never in one. */
export function selectGstSales(scope: ReportScope): SQL {
  return sql`SELECT * FROM (${selectSales(scope)}) WHERE isGst`
}

/** One row per GST purchase bill or purchase credit. Only a regular business claims input credit. */
export function selectGstPurchases(scope: ReportScope): SQL {
  const supplierStateCode = sql`coalesce(party_state_code, business_state_code)`
  return sql`
    SELECT *, registrationType = 'regular' AS hasInputCredit
    FROM (${selectLiveDocuments(scope, PURCHASE_TYPES, supplierStateCode)})
    WHERE isGst`
}
