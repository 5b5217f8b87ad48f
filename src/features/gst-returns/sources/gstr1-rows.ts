/** The rows of each GSTR-1 section. The reports and the portal's files share these queries. */
import { sql, type SQL } from 'drizzle-orm'

import { isOneOf } from '@/db/sql-helpers'
import { SALES_TYPES } from '@/features/reports/sources/document-rows'
import { isInScope, type ReportScope } from '@/features/reports/sources/report-sql'

import { selectGstSales, type DocumentSection } from './gst-documents'
import { mapTaxAmounts, NET_TAX_SUMS, selectSupplies } from './supply-rows'

/** Tables 4, 5 and 9B: one row per document and rate above 0. A note's amounts are positive. */
export function selectDocumentRates(scope: ReportScope, sections: readonly DocumentSection[]): SQL {
  const documentRows = sql`
    SELECT * FROM (${selectGstSales(scope)}) WHERE ${isOneOf(sql`documentSection`, sections)}`
  return sql`
    SELECT recordType, recordId, documentSection AS returnSection, gstin, party AS customer, number,
      date, originalNumber, placeOfSupply, documentValuePaise, taxRateBps,
      ${mapTaxAmounts((column) => sql`sum(${column})`)}
    FROM (${selectSupplies(documentRows)})
    WHERE taxRateBps > 0
    GROUP BY recordId, taxRateBps`
}

/**
 * Tables 7 and 8, net of notes. A row with a rate above 0 belongs to table 7, and one with a
 * `zeroRateType` to table 8, which has no place of supply.
 */
export function selectSupplyTotals(scope: ReportScope): SQL {
  const placeOfSupply = sql`iif(taxRateBps > 0, placeOfSupply, NULL)`
  return sql`
    SELECT taxRateBps, ${placeOfSupply} AS placeOfSupply, zeroRateType, isRegistered, isInterState,
      ${NET_TAX_SUMS}
    FROM (${selectSupplies(selectGstSales(scope))})
    WHERE taxRateBps = 0 OR documentSection = 'b2cs'
    GROUP BY taxRateBps, ${placeOfSupply}, zeroRateType, isRegistered, isInterState`
}

/** Table 13: one row per unbroken run, in which a number less its rank is constant. */
export function selectNumberRuns(scope: ReportScope): SQL {
  return sql`
    SELECT type, rtrim(prefix, '/') AS series,
      prefix || printf('%04d', min(sequence)) AS firstNumber, min(sequence) AS firstSequence,
      prefix || printf('%04d', max(sequence)) AS lastNumber,
      count(*) AS issuedCount, count(cancelledAt) AS cancelledCount
    FROM (
      SELECT *, sequence - dense_rank() OVER (PARTITION BY type, prefix ORDER BY sequence) AS run
      FROM (
        SELECT *, CAST(substr(number, length(prefix) + 1) AS INTEGER) AS sequence
        FROM (
          SELECT type, number, rtrim(number, '0123456789') AS prefix, cancelled_at AS cancelledAt
          FROM documents
          WHERE ${isInScope('documents', scope)} AND is_gst
            AND ${isOneOf(sql`type`, [...SALES_TYPES, 'delivery_challan'])})))
    GROUP BY type, prefix, run`
}

export const NUMBER_RUN_ORDER = sql`type <> 'invoice', type, series, firstSequence`
