import { expect, test } from 'vitest'

import { loadDashboard } from '@/features/dashboard/dashboard'
import { describeRandomLedgers, expectEqualTotals, sumById } from '@dev/testing/reconciliation'

const CURRENT = { period: 'allTime' } as const

describeRandomLedgers(({ getLedger, getStoreIds, getTotal, listRows }) => {
  const getDashboard = () => loadDashboard(getLedger().stores[0], getStoreIds())

  test.each(['today', 'month'] as const)(
    'the dashboard’s totals for %s equal the reports',
    async (period) => {
      expect((await getDashboard())[period]).toMatchObject({
        salesPaise: await getTotal('sales-by-period', 'netSalesWithTaxPaise', { period }),
        purchasesPaise: await getTotal('purchases-by-supplier', 'netPurchasesPaise', { period }),
        expensesPaise: await getTotal('expense-register', 'paidPaise', { period }),
      })
    },
  )

  test('the dashboard’s chart equals sales-by-period', async () => {
    const { dailySales } = await getDashboard()
    const rows = await listRows('sales-by-period', { period: 'last30Days' })

    expect(
      sumById(
        dailySales.map((day) => ({ ...day })),
        'totalPaise',
        'date',
      ),
    ).toEqual(sumById(rows, 'netSalesWithTaxPaise', 'date'))
  })

  test('the dashboard’s balances equal party-balances', async () => {
    expect(await getDashboard()).toMatchObject({
      toCollectPaise: await getTotal('party-balances', 'toCollectPaise', CURRENT),
      toPayPaise: await getTotal('party-balances', 'toPayPaise', CURRENT),
    })
  })

  test('the dashboard’s overdue amount equals overdue-invoices', async () => {
    expectEqualTotals(
      (await getDashboard()).overdueSalesPaise,
      await getTotal('overdue-invoices', 'overduePaise', CURRENT),
    )
  })

  test('the dashboard’s low-stock count equals the rows of low-stock', async () => {
    expectEqualTotals(
      (await getDashboard()).lowStock.itemCount,
      (await listRows('low-stock')).length,
    )
  })

  test('the dashboard’s gross profit equals profit-and-loss on a day with sales', async () => {
    const sale = (await listRows('profit-by-invoice')).find((row) => row.profitPaise !== 0)
    const date = String(sale!.date)
    const context = { ...getLedger().stores[0], getTime: () => Date.parse(`${date}T12:00+05:30`) }

    expectEqualTotals(
      (await loadDashboard(context, getStoreIds())).grossProfit!.profitPaise,
      await getTotal('profit-and-loss', 'grossProfitPaise', { period: { from: date, to: date } }),
    )
  })
})
