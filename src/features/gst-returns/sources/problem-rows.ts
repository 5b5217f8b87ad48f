/** Each check selects `recordType, recordId, date, number, party, taxablePaise, filingProblem`. */
import { sql, type SQL } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { isOneOf } from '@/db/sql-helpers'
import { checkGstin } from '@/features/gst/gstin'
import unitCodes from '@/features/items/unit-codes.json'
import { MAX_NUMBER_LENGTH } from '@/features/numbering/document-numbers'
import { PURCHASE_TYPES, SALES_TYPES } from '@/features/reports/sources/document-rows'
import { isInScope, selectName, type ReportScope } from '@/features/reports/sources/report-sql'
import type * as messages from '@/i18n/en'

import { selectGstPurchases, selectGstSales } from './gst-documents'
import { selectHsnSupplies } from './hsn-rows'
import { selectInputRecords } from './input-rows'
import { TAX_PAISE } from './supply-rows'

type ProblemConditions = Partial<Record<keyof typeof messages.gstReports.problems, SQL>>

const HAS_WRONG_TAX_SPLIT = sql`iif(isInterState, documentCgstPaise, documentIgstPaise) > 0`

/** Repeats each of `rows` once for every condition that it meets. */
function selectMatches(rows: SQL, conditions: ProblemConditions): SQL {
  const entries = Object.entries(conditions)
  const problems = entries.map(([problem, condition]) => sql`iif(${condition}, ${problem}, NULL)`)
  return sql`
    SELECT checked.*, problem.value AS filingProblem
    FROM (SELECT *, json_array(${sql.join(problems, sql`, `)}) AS problems FROM (${rows})) checked
    CROSS JOIN json_each(checked.problems) problem
    WHERE problem.value IS NOT NULL`
}

function selectDocumentProblems(documentRows: SQL, conditions: ProblemConditions): SQL {
  return sql`
    SELECT recordType, recordId, date, number, party,
      sign * documentTaxablePaise AS taxablePaise, filingProblem
    FROM (${selectMatches(documentRows, conditions)})`
}

function selectSaleProblems(scope: ReportScope, hasInvalidGstin: SQL): SQL {
  return selectDocumentProblems(selectGstSales(scope), {
    invalidGstin: hasInvalidGstin,
    ownGstin: sql`businessGstin IS NULL
      OR businessGstin <> (SELECT gstin FROM businesses WHERE id = ${scope.businessId})`,
    invalidNumber: sql`length(number) > ${MAX_NUMBER_LENGTH} OR EXISTS (
      SELECT 1 FROM documents own CROSS JOIN documents other INDEXED BY documents_by_number
      WHERE own.id = recordId AND other.number = own.number AND other.id <> own.id
        AND other.business_id = own.business_id)`,
    taxSplit: HAS_WRONG_TAX_SPLIT,
  })
}

/** The taxable value is that of the faulty lines, with their shares of the charges. */
function selectLineProblems(scope: ReportScope): SQL {
  const matches = selectMatches(selectHsnSupplies(scope), {
    missingHsn: sql`hsnSac IS NULL AND NOT isSeparateCharge`,
    chargeWithoutHsn: sql`isSeparateCharge`,
    invalidHsn: sql`length(hsnSac) NOT IN (4, 6, 8) OR hsnSac GLOB '*[^0-9]*'`,
    unknownUnit: sql`NOT ${isOneOf(
      sql`unitCode`,
      unitCodes.map(({ code }) => code),
    )}`,
  })
  return sql`
    SELECT 'document', recordId, date, number, party_name, sum(sign * taxablePaise), filingProblem
    FROM (${matches}) CROSS JOIN documents ON documents.id = recordId
    GROUP BY recordId, filingProblem`
}

/** Credit needs the supplier's GSTIN and bill number (CGST Rule 36). */
function selectInputProblems(scope: ReportScope, hasInvalidGstin: SQL): SQL {
  const claimsCredit = sql`hasInputCredit AND ${TAX_PAISE} > 0`
  const matches = selectMatches(selectInputRecords(scope), {
    invalidGstin: hasInvalidGstin,
    missingSupplierGstin: sql`${claimsCredit} AND gstin IS NULL`,
    missingBillNumber: sql`${claimsCredit} AND supplierBillNumber IS NULL`,
  })
  return sql`
    SELECT recordType, recordId, date, coalesce(number, supplierBillNumber), supplier, taxablePaise,
      filingProblem
    FROM (${matches})`
}

/** A change that is still in the outbox will also reach the server after the lock. */
function isChangedAfterLock(table: 'documents' | 'expenses', scope: ReportScope): SQL {
  const alias = sql.identifier(table)
  return sql`${isInScope(table, scope)} AND EXISTS (
    SELECT 1 FROM businesses
    WHERE businesses.id = ${scope.businessId} AND ${alias}.date <= books_locked_through
      AND (${alias}.synced_at IS NULL OR ${alias}.synced_at > books_locked_at))`
}

/** Includes cancelled records, because a late cancellation changes a return too. */
function selectLateChanges(scope: ReportScope): SQL {
  return sql`
    SELECT 'document', id, date, number, party_name, taxable_paise, 'changedAfterLock'
    FROM documents
    WHERE ${isChangedAfterLock('documents', scope)}
      AND ${isOneOf(sql`type`, [...SALES_TYPES, ...PURCHASE_TYPES])}
    UNION ALL
    SELECT 'expense', id, date, bill_number, ${selectName('expense_categories', sql`category_id`)},
      taxable_paise, 'changedAfterLock'
    FROM expenses
    WHERE ${isChangedAfterLock('expenses', scope)}`
}

/** SQL cannot calculate a check character, so each distinct GSTIN is checked here. */
async function listInvalidGstins(executor: Executor, scope: ReportScope): Promise<string[]> {
  const rows = await executor.selectRows<{ gstin: string }>(sql`
    SELECT gstin FROM (${selectGstSales(scope)}) WHERE gstin IS NOT NULL
    UNION
    SELECT gstin FROM (${selectInputRecords(scope)}) WHERE gstin IS NOT NULL`)
  return rows.map(({ gstin }) => gstin).filter((gstin) => checkGstin(gstin).status !== 'valid')
}

/** One row per record and problem. */
export async function buildProblemQuery(executor: Executor, scope: ReportScope): Promise<SQL> {
  const hasInvalidGstin = isOneOf(sql`gstin`, await listInvalidGstins(executor, scope))
  const checks = [
    selectSaleProblems(scope, hasInvalidGstin),
    selectDocumentProblems(selectGstPurchases(scope), { taxSplit: HAS_WRONG_TAX_SPLIT }),
    selectLineProblems(scope),
    selectInputProblems(scope, hasInvalidGstin),
    selectLateChanges(scope),
  ]
  return sql`SELECT *, 1 AS problemCount FROM (${sql.join(checks, sql` UNION ALL `)})`
}
