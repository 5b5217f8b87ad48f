import { sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import type { StockMovement } from '@/db/schema'
import { sumIntegers } from '@/db/sql-helpers'
import { BPS_PER_WHOLE, divideProduct } from '@/lib/money'

import type { ColumnKey, ReportRow } from './report-types'
import { COST_SUMS, selectCostedDocuments } from './sources/profit-rows'
import type { ReportScope } from './sources/report-sql'

export type CostStatus = StockMovement['costStatus']

export interface GrossProfit {
  /** Sales whose cost is missing add nothing to it. */
  profitPaise: number
  costStatus: CostStatus
}

/** The least reliable cost behind `row`, which has the columns of `COST_SUMS`. */
export function getCostStatus(row: Record<string, unknown>): CostStatus {
  if (row.missingCostCount) return 'missing'
  return row.estimatedCostCount ? 'estimated' : 'actual'
}

export async function getGrossProfit(executor: Executor, scope: ReportScope): Promise<GrossProfit> {
  const [totals] = await executor.selectRows<{ profitPaise: number }>(sql`
    SELECT ${sumIntegers(sql`profitPaise`)} AS profitPaise, ${COST_SUMS}
    FROM (${selectCostedDocuments(scope)})`)
  return { profitPaise: totals!.profitPaise, costStatus: getCostStatus(totals!) }
}

/** A total profit as a share of the sales whose cost is known. Null for any other column. */
export function getProfitMarginBps(columnKey: ColumnKey, totals: ReportRow): number | null {
  if (columnKey !== 'profitPaise' && columnKey !== 'netProfitPaise') return null
  const salesPaise = Number(totals.netSalesPaise) - Number(totals.uncostedSalesPaise)
  return salesPaise > 0
    ? divideProduct([Number(totals[columnKey]), BPS_PER_WHOLE], salesPaise)
    : null
}
