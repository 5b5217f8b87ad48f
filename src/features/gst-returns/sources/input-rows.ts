import { sql, type SQL } from 'drizzle-orm'

import { isInScope, selectName, type ReportScope } from '@/features/reports/sources/report-sql'

import { selectGstPurchases } from './gst-documents'
import { STORED_TAX_AMOUNTS } from './supply-rows'

export function selectGstExpenses(scope: ReportScope): SQL {
  return sql`
    SELECT id AS recordId, date, ${selectName('expense_categories', sql`category_id`)} AS category,
      supplier_gstin AS gstin, bill_number AS supplierBillNumber, tax_rate_bps AS taxRateBps,
      has_input_credit AS hasInputCredit, ${STORED_TAX_AMOUNTS}
    FROM expenses
    WHERE ${isInScope('expenses', scope)} AND is_gst AND cancelled_at IS NULL`
}

/** One row per GST purchase, purchase credit or expense. A credit's amounts are negative. */
export function selectInputRecords(scope: ReportScope): SQL {
  return sql`
    SELECT recordType, recordId, type, date, number, party AS supplier, gstin, supplierBillNumber,
      supplierBillDate, hasInputCredit, sign * documentTaxablePaise AS taxablePaise,
      sign * documentIgstPaise AS igstPaise, sign * documentCgstPaise AS cgstPaise,
      sign * documentSgstPaise AS sgstPaise
    FROM (${selectGstPurchases(scope)})
    UNION ALL
    SELECT 'expense', recordId, 'expense', date, NULL, category, gstin, supplierBillNumber, NULL,
      hasInputCredit, taxablePaise, igstPaise, cgstPaise, sgstPaise
    FROM (${selectGstExpenses(scope)})`
}
