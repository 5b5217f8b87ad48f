import type { IconName } from '@/components/ui/icon'
import * as filing from '@/features/gst-returns/definitions/filing-reports'
import * as gstr1 from '@/features/gst-returns/definitions/gstr1-reports'
import * as tax from '@/features/gst-returns/definitions/tax-reports'
import type * as messages from '@/i18n/en'
import type { Tone } from '@/theme/tokens'

import * as customers from './definitions/customers'
import * as dues from './definitions/dues'
import * as expenses from './definitions/expenses'
import * as items from './definitions/items'
import * as money from './definitions/money'
import * as orders from './definitions/orders'
import * as partyAccounts from './definitions/party-accounts'
import * as profit from './definitions/profit'
import * as purchases from './definitions/purchases'
import * as salesRegisters from './definitions/sales-registers'
import * as salesSummaries from './definitions/sales-summaries'
import * as stockAlerts from './definitions/stock-alerts'
import * as stockLevels from './definitions/stock-levels'
import * as stockMovements from './definitions/stock-movements'
import type { Report } from './report-types'

export interface ReportGroup {
  id: keyof typeof messages.reports.groups
  icon: IconName
  tone: Tone
  reports: readonly Report[]
}

export const REPORT_GROUPS: readonly ReportGroup[] = [
  {
    id: 'sales',
    icon: 'receipt-outline',
    tone: 'inflow',
    reports: [
      salesRegisters.salesRegister,
      ...salesSummaries.salesByPeriod,
      salesSummaries.salesByWeekday,
      salesSummaries.salesByStaff,
      salesSummaries.salesSettlement,
      salesRegisters.salesReturnsRegister,
      salesRegisters.discountsGiven,
      salesSummaries.extraCharges,
      orders.quotationOutcomes,
      orders.pendingSalesOrders,
      orders.unbilledChallans,
      salesRegisters.cancelledDocuments,
    ],
  },
  {
    id: 'purchase',
    icon: 'cart-outline',
    tone: 'outflow',
    reports: [
      purchases.purchaseRegister,
      purchases.purchasesBySupplier,
      purchases.purchasesByItem,
      purchases.purchaseReturnsRegister,
      orders.pendingPurchaseOrders,
      purchases.supplierPriceComparison,
    ],
  },
  {
    id: 'party',
    icon: 'people-outline',
    tone: 'primary',
    reports: [
      partyAccounts.partyStatement,
      partyAccounts.partyBalances,
      dues.receivablesAgeing,
      dues.overdueInvoices,
      dues.supplierBillsDue,
      dues.unallocatedCredits,
      customers.salesByCustomer,
      partyAccounts.partyGroupSummary,
      ...customers.inactiveCustomers,
      customers.customerPaymentSpeed,
    ],
  },
  {
    id: 'gst',
    icon: 'document-text-outline',
    tone: 'tax',
    reports: [
      gstr1.gstr1Summary,
      gstr1.gstr1B2b,
      gstr1.gstr1B2cLarge,
      gstr1.gstr1B2cSmall,
      gstr1.gstr1CreditNotes,
      gstr1.untaxedSales,
      filing.hsnSummary,
      filing.documentsIssued,
      tax.gstr3bSummary,
      tax.inputTaxRegister,
      tax.gstByRate,
      filing.gstDataErrors,
    ],
  },
  {
    id: 'stock',
    icon: 'layers-outline',
    tone: 'warning',
    reports: [
      stockLevels.stockValuation,
      stockLevels.stockByStore,
      ...stockMovements.stockMovementSummary,
      stockAlerts.lowStock,
      stockAlerts.negativeStock,
      ...stockAlerts.unsoldStock,
      stockLevels.stockAgeing,
      stockMovements.stockAdjustments,
      stockMovements.stockTransfers,
    ],
  },
  {
    id: 'item',
    icon: 'cube-outline',
    tone: 'primary',
    reports: [
      stockMovements.itemLedger,
      items.salesByItem,
      items.customerItemRates,
      items.purchasePriceChanges,
      items.priceList,
      items.itemDataErrors,
    ],
  },
  {
    id: 'profit',
    icon: 'trending-up-outline',
    tone: 'inflow',
    reports: [
      profit.profitAndLoss,
      profit.profitByInvoice,
      profit.profitByItem,
      profit.storeComparison,
      expenses.expenseRegister,
      expenses.expensesByCategory,
      ...money.dayBook,
      money.cashBook,
      money.cashFlowByPaymentMode,
      money.paymentRegister,
    ],
  },
]

export const REPORTS: readonly Report[] = REPORT_GROUPS.flatMap((group) => group.reports)

/** The definitions of the report `id`, one per option. Empty for an unknown id. */
export function listDefinitions(id: string): Report[] {
  return REPORTS.filter((report) => report.id === id)
}

/** Falls back to the default option when `option` is not one of the report's. */
export function findReport(id: string, option?: string): Report | undefined {
  const definitions = listDefinitions(id)
  return definitions.find((report) => report.option === option) ?? definitions[0]
}
