/** GSTR-3B as per books: no credit from earlier periods and no reverse charge. */
import { sql, type SQL } from 'drizzle-orm'
import { groupBy, omit } from 'es-toolkit'

import type { Executor } from '@/db/database'
import type { ZeroRateType } from '@/db/schema'
import { sumTaxAmounts, type TaxAmounts } from '@/features/gst/tax-amounts'
import type { ColumnKey, ReportRow } from '@/features/reports/report-types'
import type { ReportScope } from '@/features/reports/sources/report-sql'
import type * as messages from '@/i18n/en'

import { setOffCredit, type HeadAmounts } from './credit-set-off'
import { selectGstPurchases, selectGstSales } from './sources/gst-documents'
import { selectGstExpenses } from './sources/input-rows'
import { mapTaxAmounts, NET_TAX_SUMS, selectSupplies } from './sources/supply-rows'

type ReturnLine = keyof typeof messages.gstReports.lines

interface SupplyTotal extends TaxAmounts {
  placeOfSupply: string
  zeroRateType: ZeroRateType | null
  isInterState: 0 | 1
  isRegistered: 0 | 1
}

function loadSupplyTotals(executor: Executor, documentRows: SQL): Promise<SupplyTotal[]> {
  return executor.selectRows(sql`
    SELECT placeOfSupply, zeroRateType, isInterState, isRegistered, ${NET_TAX_SUMS}
    FROM (${selectSupplies(documentRows)})
    GROUP BY placeOfSupply, zeroRateType, isInterState, isRegistered`)
}

/** `entryValuePaise` is the row's main figure: its taxable value, or else its tax. */
function buildValueRow(returnLine: ReturnLine, totals: readonly TaxAmounts[]): ReportRow {
  const amounts = sumTaxAmounts(totals)
  return { returnLine, ...amounts, entryValuePaise: amounts.taxablePaise }
}

/** `statementKey` names the line of the report's statement that this row's tax adds to. */
function buildTaxRow(
  returnLine: ReturnLine,
  tax: HeadAmounts,
  statementKey?: ColumnKey,
): ReportRow {
  const taxPaise = tax.igstPaise + tax.cgstPaise + tax.sgstPaise
  return {
    returnLine,
    ...tax,
    entryValuePaise: taxPaise,
    ...(statementKey && { [statementKey]: taxPaise }),
  }
}

function sumTax(totals: readonly TaxAmounts[]): HeadAmounts {
  return omit(sumTaxAmounts(totals), ['taxablePaise'])
}

const isTaxed = (total: SupplyTotal): boolean => total.zeroRateType === null
const isNonGst = (total: SupplyTotal): boolean => total.zeroRateType === 'non_gst'
const isExempt = (total: SupplyTotal): boolean => !isTaxed(total) && !isNonGst(total)

function listSalesRows(sales: readonly SupplyTotal[]): ReportRow[] {
  return [
    buildValueRow('taxedSales', sales.filter(isTaxed)),
    buildValueRow('exemptSales', sales.filter(isExempt)),
    buildValueRow('nonGstSales', sales.filter(isNonGst)),
  ]
}

function listStateRows(sales: readonly SupplyTotal[]): ReportRow[] {
  const totals = sales.filter((sale) => isTaxed(sale) && sale.isInterState && !sale.isRegistered)
  return totals.map((total) => ({
    ...buildValueRow('unregisteredBuyers', [total]),
    placeOfSupply: total.placeOfSupply,
  }))
}

function listUntaxedPurchaseRows(purchases: readonly SupplyTotal[]): ReportRow[] {
  const totalsByLine = groupBy(
    purchases.filter((total) => !isTaxed(total)),
    (total) =>
      `${isExempt(total) ? 'exempt' : 'nonGst'}${total.isInterState ? 'InterState' : 'IntraState'}` as const,
  )
  const lines = [
    'exemptIntraState',
    'exemptInterState',
    'nonGstIntraState',
    'nonGstInterState',
  ] as const
  return lines
    .filter((line) => line in totalsByLine)
    .map((line) => buildValueRow(line, totalsByLine[line]))
}

function listPaymentRows(outputTax: HeadAmounts, inputCredit: HeadAmounts): ReportRow[] {
  const { paidByCredit, cash, remaining } = setOffCredit(outputTax, inputCredit)
  return [
    buildTaxRow('outputTax', outputTax, 'outputTaxPaise'),
    buildTaxRow('paidByIgst', paidByCredit.igstPaise),
    buildTaxRow('paidByCgst', paidByCredit.cgstPaise),
    buildTaxRow('paidBySgst', paidByCredit.sgstPaise),
    buildTaxRow('cash', cash, 'cashTaxPaise'),
    buildTaxRow('remainingCredit', remaining, 'remainingCreditPaise'),
  ]
}

/** In the order of the form. Empty when the period has no GST sale, purchase or expense. */
export async function loadGstr3bRows(executor: Executor, scope: ReportScope): Promise<ReportRow[]> {
  const sales = await loadSupplyTotals(executor, selectGstSales(scope))
  const purchases = await loadSupplyTotals(
    executor,
    sql`SELECT * FROM (${selectGstPurchases(scope)}) WHERE hasInputCredit`,
  )
  const expenses = await executor.selectRows<TaxAmounts>(sql`
    SELECT ${mapTaxAmounts((column) => sql`sum(${column})`)}
    FROM (${selectGstExpenses(scope)})
    WHERE hasInputCredit
    HAVING count(*) > 0`)
  if (sales.length + purchases.length + expenses.length === 0) return []

  const rowsBySection = {
    sales: listSalesRows(sales),
    interStateSales: listStateRows(sales),
    inputCredit: [
      buildTaxRow('purchaseCredit', sumTax(purchases), 'inputCreditPaise'),
      buildTaxRow('expenseCredit', sumTax(expenses), 'inputCreditPaise'),
    ],
    untaxedPurchases: listUntaxedPurchaseRows(purchases),
    payment: listPaymentRows(sumTax(sales), sumTax([...purchases, ...expenses])),
  }
  return Object.entries(rowsBySection).flatMap(([returnSection, rows]) =>
    rows.map((row) => ({ ...row, returnSection })),
  )
}
