import { sql, type SQL } from 'drizzle-orm'

import { SALES_TYPES, selectLines } from './document-rows'
import { divideRounded, type ReportScope } from './report-sql'

/**
 * One row per line of an invoice or sales credit, with credits negative.
 *
 * A line costs what its stock movement was worth, plus its share of the movement of the challan
 * that it bills. Goods with no known cost have their value in `uncostedSalesPaise` and earn no
 * profit, so that they never appear as a 100% margin.
 */
export function selectCostedLines(scope: ReportScope): SQL {
  const challanCost = divideRounded(
    sql`challan.value_paise * (line.quantityMilli + line.stockChangeMilli)`,
    sql`challan.quantity_milli`,
  )
  // A credit line with neither an item nor an original line is a price correction.
  const isMissing = sql`(
    movement.cost_status IS 'missing' OR challan.cost_status IS 'missing'
    OR (line.itemId IS NULL AND NOT line.isService
      AND (line.sign > 0 OR line.sourceLineId IS NOT NULL)))`
  return sql`
    SELECT line.*, line.sign * line.taxablePaise AS netSalesPaise,
      coalesce(${challanCost}, 0) - coalesce(movement.value_paise, 0) AS costPaise,
      iif(${isMissing}, line.sign * line.taxablePaise, 0) AS uncostedSalesPaise,
      ${isMissing} AS missingCostCount,
      movement.cost_status IS 'estimated' OR challan.cost_status IS 'estimated'
        AS estimatedCostCount
    FROM (${selectLines(scope, SALES_TYPES)}) line
    LEFT JOIN stock_movements movement ON movement.source_id = line.documentId
      AND movement.line_id = line.lineId AND movement.status = 'live'
    LEFT JOIN stock_movements challan ON challan.source_id = line.sourceDocumentId
      AND challan.line_id = line.sourceLineId AND challan.status = 'live'
      AND challan.source_type = 'delivery_challan'`
}

/** Aggregates the cost columns of `selectCostedLines` or `selectCostedDocuments`. */
export const COST_SUMS = sql`
  sum(costPaise) AS costPaise, sum(uncostedSalesPaise) AS uncostedSalesPaise,
  sum(missingCostCount) AS missingCostCount, sum(estimatedCostCount) AS estimatedCostCount`

/** One row per invoice or sales credit. Its charges are sales that have no cost. */
export function selectCostedDocuments(scope: ReportScope): SQL {
  return sql`
    SELECT documentId, type, number, date, storeId, partyId, party, sign,
      sign * documentTaxablePaise AS netSalesPaise, ${COST_SUMS},
      sign * documentTaxablePaise - sum(costPaise + uncostedSalesPaise) AS profitPaise
    FROM (${selectCostedLines(scope)})
    GROUP BY date, documentId`
}
