import { sql, type SQL } from 'drizzle-orm'

import { SERVICE_UNIT } from '@/features/items/units'
import type { ReportScope } from '@/features/reports/sources/report-sql'

import { selectGstSales } from './gst-documents'
import { mapTaxAmounts, NET_TAX_SUMS, STORED_TAX_AMOUNTS } from './supply-rows'

const UNIT_CODE = sql`iif(is_service = 0, unit, ${SERVICE_UNIT})`

/**
 * A service has no quantity, and neither has a note that returns no goods. A line with no item never
 * moves stock, so there a changed rate marks such a note.
 */
const QUANTITY_MILLI = sql`CASE
  WHEN is_service THEN 0
  WHEN type = 'invoice' THEN quantity_milli
  WHEN item_id IS NOT NULL THEN stock_change_milli
  WHEN rate_paise <> (
    SELECT original.rate_paise FROM document_lines original
    WHERE original.document_id = sourceDocumentId AND original.id = document_lines.source_line_id
  ) THEN 0
  ELSE quantity_milli END`

/**
 * One row per charge and line of the same rate, or one for a charge that has no such line. Each
 * holds the whole charge, and the fractions of it at which the line's share starts and ends.
 */
function selectChargeLines(scope: ReportScope): SQL {
  // A minimum of 1 paisa gives a share to lines that are all free of charge.
  const weight = sql`max(coalesce(line.taxable_paise, 0), 1)`
  return sql`
    SELECT charge.*, line.position IS NULL AS isSeparateCharge, line.hsn_sac AS hsnSac,
      coalesce(line.description, charge.label) AS description, ${UNIT_CODE} AS unitCode,
      1.0 * (sum(${weight}) OVER running - ${weight}) / sum(${weight}) OVER whole AS startFraction,
      1.0 * sum(${weight}) OVER running / sum(${weight}) OVER whole AS endFraction
    FROM (
      SELECT recordId, isRegistered, sign, position, label, tax_rate_bps AS taxRateBps,
        ${STORED_TAX_AMOUNTS}
      FROM (${selectGstSales(scope)}) CROSS JOIN document_charges ON document_id = recordId
    ) charge
    LEFT JOIN document_lines line
      ON line.document_id = charge.recordId AND line.tax_rate_bps = charge.taxRateBps
    WINDOW whole AS (PARTITION BY charge.recordId, charge.position),
      running AS (whole ORDER BY line.position)`
}

/** Rounding both ends, and not their difference, makes the shares add up to `amount` exactly. */
function calculateChargeShare(amount: SQL): SQL {
  return sql`CAST(round(${amount} * endFraction) - round(${amount} * startFraction) AS INTEGER)`
}

/** One row per line of a GST sale or sales credit, and one per share of a charge. */
export function selectHsnSupplies(scope: ReportScope): SQL {
  return sql`
    SELECT recordId, isRegistered, sign, hsn_sac AS hsnSac, description, ${UNIT_CODE} AS unitCode,
      tax_rate_bps AS taxRateBps, ${QUANTITY_MILLI} AS quantityMilli, FALSE AS isSeparateCharge,
      ${STORED_TAX_AMOUNTS}
    FROM (${selectGstSales(scope)}) CROSS JOIN document_lines ON document_id = recordId
    UNION ALL
    SELECT recordId, isRegistered, sign, hsnSac, description, unitCode, taxRateBps, 0,
      isSeparateCharge, ${mapTaxAmounts(calculateChargeShare)}
    FROM (${selectChargeLines(scope)})`
}

/** GSTR-1 table 12, net of notes. */
export function selectHsnTotals(scope: ReportScope): SQL {
  return sql`
    SELECT isRegistered, hsnSac, min(description) AS description, unitCode, taxRateBps,
      sum(sign * quantityMilli) AS quantityMilli, ${NET_TAX_SUMS}
    FROM (${selectHsnSupplies(scope)})
    GROUP BY hsnSac, taxRateBps, unitCode, isRegistered`
}

export const HSN_ORDER = sql`isRegistered DESC, hsnSac, unitCode, taxRateBps`
