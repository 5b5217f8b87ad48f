import { sql, type SQL } from 'drizzle-orm'

import { sumIntegers } from '@/db/sql-helpers'

import {
  PURCHASE_COST,
  PURCHASE_TYPES,
  SALES_TYPES,
  selectCharges,
  selectDocuments,
  selectLines,
} from './document-rows'
import { selectExpenses } from './money-rows'
import { COST_SUMS, selectCostedDocuments } from './profit-rows'
import type { ReportScope } from './report-sql'
import { selectMovements } from './stock-rows'

/** Everything between gross and net profit. Round-off is a gain; the other components are costs. */
function selectOverheads(scope: ReportScope): SQL {
  return sql`
    SELECT date, storeId, 'stockLoss', -valuePaise FROM (${selectMovements(scope)})
    WHERE type IN ('damage', 'count_correction')
    UNION ALL
    SELECT date, storeId, 'purchaseCosts', sign * ${PURCHASE_COST}
    FROM (${selectLines(scope, PURCHASE_TYPES)}) WHERE stockChangeMilli = 0
    UNION ALL
    SELECT date, storeId, 'purchaseCosts', sign * ${PURCHASE_COST}
    FROM (${selectCharges(scope, PURCHASE_TYPES)})
    UNION ALL
    SELECT date, storeId, 'expenses', costPaise FROM (${selectExpenses(scope)})
    UNION ALL
    SELECT date, storeId, 'roundOff', iif(type IN ${SALES_TYPES}, sign, -sign) * roundOffPaise
    FROM (${selectDocuments(scope, [...SALES_TYPES, ...PURCHASE_TYPES])}) WHERE roundOffPaise <> 0`
}

function sumComponent(component: string): SQL {
  return sumIntegers(sql`paise`, sql`component = ${component}`)
}

/** One profit and loss statement per value of `groupKey`, an expression of `date` and `storeId`. */
export function selectIncomeStatements(scope: ReportScope, groupKey: SQL): SQL {
  return sql`
    WITH entries AS (
      SELECT date, storeId, iif(sign > 0, 'sales', 'returns') AS component, netSalesPaise AS paise,
        profitPaise, costPaise, uncostedSalesPaise, missingCostCount, estimatedCostCount
      FROM (${selectCostedDocuments(scope)})
      UNION ALL
      SELECT *, 0, 0, 0, 0, 0 FROM (${selectOverheads(scope)})
    ), sums AS (
      SELECT ${groupKey} AS groupKey, sum(component = 'sales') AS billCount,
        ${sumComponent('sales')} AS taxableSalesPaise,
        -${sumComponent('returns')} AS taxableReturnsPaise,
        ${COST_SUMS}, sum(profitPaise) AS grossProfitPaise,
        ${sumComponent('stockLoss')} AS stockLossPaise,
        ${sumComponent('purchaseCosts')} AS purchaseCostsPaise,
        ${sumComponent('expenses')} AS expensesPaise, ${sumComponent('roundOff')} AS roundOffPaise
      FROM entries GROUP BY groupKey
    )
    SELECT *, taxableSalesPaise - taxableReturnsPaise AS netSalesPaise,
      grossProfitPaise - stockLossPaise - purchaseCostsPaise - expensesPaise + roundOffPaise
        AS netProfitPaise
    FROM sums`
}
