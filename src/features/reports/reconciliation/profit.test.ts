import { test } from 'vitest'

import { describeRandomLedgers, expectEqualTotals, sumColumn } from '@dev/testing/reconciliation'

describeRandomLedgers(({ getTotal, listRows }) => {
  const getNetSales = () => getTotal('profit-and-loss', 'netSalesPaise')
  const getNetCharges = () => getTotal('extra-charges', 'netPaise')

  test('net sales are the taxable value of sales-register less sales-returns-register', async () => {
    expectEqualTotals(
      await getNetSales(),
      (await getTotal('sales-register', 'taxablePaise')) -
        (await getTotal('sales-returns-register', 'taxablePaise')),
    )
  })

  test('sales-by-item and extra-charges add up to net sales', async () => {
    expectEqualTotals(
      (await getTotal('sales-by-item', 'netSalesPaise')) + (await getNetCharges()),
      await getNetSales(),
    )
  })

  test('profit-by-item and extra-charges add up to gross profit', async () => {
    expectEqualTotals(
      (await getTotal('profit-by-item', 'profitPaise')) + (await getNetCharges()),
      await getTotal('profit-and-loss', 'grossProfitPaise'),
    )
  })

  test.each([
    ['sales-by-customer', 'netSalesPaise', 'netSalesPaise'],
    ['sales-by-customer', 'profitPaise', 'grossProfitPaise'],
    ['profit-by-invoice', 'profitPaise', 'grossProfitPaise'],
    ['store-comparison', 'netSalesPaise', 'netSalesPaise'],
    ['store-comparison', 'netProfitPaise', 'netProfitPaise'],
    ['expenses-by-category', 'totalCostPaise', 'expensesPaise'],
  ] as const)('%s %s equals profit-and-loss %s', async (id, column, statementColumn) => {
    expectEqualTotals(
      await getTotal(id, column),
      await getTotal('profit-and-loss', statementColumn),
    )
  })

  test.each([
    ['expense-register', 'paidPaise', 'expensesPaise'],
    ['payment-register', 'receivedPaise', 'receivedPaise'],
    ['payment-register', 'paidPaise', 'paidPaise'],
    ['day-book', 'moneyInPaise', 'receivedPaise'],
  ] as const)('%s %s equals cash-flow-by-payment-mode %s', async (id, column, flowColumn) => {
    expectEqualTotals(
      await getTotal(id, column),
      await getTotal('cash-flow-by-payment-mode', flowColumn),
    )
  })

  test('the money out of day-book is payments and expenses', async () => {
    const rows = await listRows('cash-flow-by-payment-mode')

    expectEqualTotals(
      await getTotal('day-book', 'moneyOutPaise'),
      sumColumn(rows, 'paidPaise') + sumColumn(rows, 'expensesPaise'),
    )
  })

  test('cash-book changes by the cash row of cash-flow-by-payment-mode', async () => {
    const days = await listRows('cash-book')
    const cashRow = (await listRows('cash-flow-by-payment-mode')).find((row) => row.mode === 'cash')

    expectEqualTotals(
      Number(days[0]!.carriedForwardPaise) - Number(days.at(-1)!.broughtForwardPaise),
      Number(cashRow!.netPaise),
    )
  })

  test('payment-register equals the payments of day-book', async () => {
    expectEqualTotals(
      (await getTotal('payment-register', 'receivedPaise')) +
        (await getTotal('payment-register', 'paidPaise')),
      sumColumn(await listRows('day-book'), 'entryValuePaise', ['payment_in', 'payment_out']),
    )
  })
})
