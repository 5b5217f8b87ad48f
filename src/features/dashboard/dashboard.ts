/** Each figure comes from the query of the list or report that it opens, so the two agree. */
import { hasPermission } from '@/features/businesses/permissions'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { getDocumentSums } from '@/features/documents/document-list-repository'
import { getExpenseTotals } from '@/features/expenses/expense-repository'
import { getLowStockSummary } from '@/features/items/item-repository'
import { getBalanceTotals, type BalanceTotals } from '@/features/parties/party-repository'
import { getGrossProfit, type GrossProfit } from '@/features/reports/gross-profit'
import { resolvePeriod } from '@/lib/date-ranges'

import {
  getDueTotals,
  listDailySales,
  type DailySales,
  type DueTotals,
} from './dashboard-repository'

export type DashboardPeriod = 'today' | 'month'

export interface PeriodTotals {
  billCount: number
  salesPaise: number
  purchasesPaise: number
  expensesPaise: number
}

export interface Dashboard extends BalanceTotals, DueTotals, Record<DashboardPeriod, PeriodTotals> {
  /** Today's; null for a member who may not see costs. */
  grossProfit: GrossProfit | null
  dailySales: DailySales[]
  lowStock: { itemCount: number; firstNames: string[] }
}

export async function loadDashboard(
  context: ServiceContext,
  storeIds: readonly string[],
): Promise<Dashboard> {
  const today = getToday(context)
  const profitScope = {
    businessId: context.businessId,
    storeIds,
    range: resolvePeriod('today', today),
  }
  return {
    today: await getPeriodTotals(context, storeIds, 'today'),
    month: await getPeriodTotals(context, storeIds, 'month'),
    grossProfit: hasPermission(context.membership, 'view_costs')
      ? await getGrossProfit(context.reportDatabase, profitScope)
      : null,
    dailySales: await listDailySales(context, storeIds, resolvePeriod('last30Days', today)),
    lowStock: await getLowStockSummary(context, storeIds),
    ...(await getBalanceTotals(context, storeIds)),
    ...(await getDueTotals(context, storeIds)),
  }
}

async function getPeriodTotals(
  context: ServiceContext,
  storeIds: readonly string[],
  period: DashboardPeriod,
): Promise<PeriodTotals> {
  const filter = { storeIds, range: resolvePeriod(period, getToday(context)) }
  const sales = await getDocumentSums(context, { ...filter, ledgerType: 'sales' })
  const purchases = await getDocumentSums(context, { ...filter, ledgerType: 'purchase' })
  const expenses = await getExpenseTotals(context, filter)
  return {
    billCount: sales.documentCount,
    salesPaise: sales.totalPaise,
    purchasesPaise: purchases.totalPaise,
    expensesPaise: expenses.amountPaise,
  }
}
