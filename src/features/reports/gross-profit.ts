import { sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import type { StockMovement } from '@/db/schema'
import { sumIntegers } from '@/db/sql-helpers'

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
