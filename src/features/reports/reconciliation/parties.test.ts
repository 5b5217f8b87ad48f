import { expect, test } from 'vitest'

import { loadPaymentDetail } from '@/features/payments/payment-repository'
import {
  describeRandomLedgers,
  expectEqualTotals,
  sumById,
  sumColumn,
} from '@dev/testing/reconciliation'

const CURRENT = { period: 'allTime' } as const

describeRandomLedgers(({ getLedger, getTotal, listRows }) => {
  const getNetBalance = async () =>
    (await getTotal('party-balances', 'toCollectPaise')) -
    (await getTotal('party-balances', 'toPayPaise'))

  test('party-statement closes on the balance in party-balances', async () => {
    const balances = sumById(await listRows('party-balances'), 'netBalancePaise')

    for (const party of getLedger().parties) {
      const rows = await listRows('party-statement', { party })
      expect(rows.at(-1)?.balancePaise ?? 0).toBe(balances[party.id] ?? 0)
    }
  })

  test('party-balances nets receivables, supplier dues and unallocated credits', async () => {
    expectEqualTotals(
      await getNetBalance(),
      (await getTotal('receivables-ageing', 'duePaise')) -
        (await getTotal('supplier-bills-due', 'duePaise')) -
        (await getTotal('unallocated-credits', 'heldForThemPaise')) +
        (await getTotal('unallocated-credits', 'heldByThemPaise')),
    )
  })

  test('receivables-ageing without old balances equals the due of sales-register', async () => {
    expectEqualTotals(
      (await getTotal('receivables-ageing', 'duePaise', CURRENT)) -
        (await getTotal('receivables-ageing', 'oldBalancePaise', CURRENT)),
      await getTotal('sales-register', 'duePaise', CURRENT),
    )
  })

  test('overdue-invoices equals the late columns of receivables-ageing', async () => {
    const rows = await listRows('receivables-ageing')

    expectEqualTotals(
      await getTotal('overdue-invoices', 'overduePaise'),
      sumColumn(rows, 'late30Paise') +
        sumColumn(rows, 'late60Paise') +
        sumColumn(rows, 'late90Paise') +
        sumColumn(rows, 'lateOver90Paise'),
    )
  })

  test('the bills of supplier-bills-due equal the due of purchase-register', async () => {
    expectEqualTotals(
      sumColumn(await listRows('supplier-bills-due', CURRENT), 'duePaise', ['purchase_bill']),
      await getTotal('purchase-register', 'duePaise', CURRENT),
    )
  })

  test('party-group-summary has the sales of sales-by-customer', async () => {
    expectEqualTotals(
      await getTotal('party-group-summary', 'netSalesPaise'),
      await getTotal('sales-by-customer', 'netSalesPaise'),
    )
  })

  test('party-group-summary has the net of party-balances', async () => {
    expectEqualTotals(
      await getTotal('party-group-summary', 'netBalancePaise'),
      await getNetBalance(),
    )
  })

  test('inactive-customers has the all-time sales of sales-by-customer', async () => {
    const pastSales = sumById(await listRows('inactive-customers', CURRENT), 'pastSalesPaise')

    expect(pastSales).not.toEqual({})
    expect(sumById(await listRows('sales-by-customer', CURRENT), 'netSalesPaise')).toMatchObject(
      pastSales,
    )
  })

  test('customer-payment-speed covers what parties in payment-register paid on invoices', async () => {
    let expectedPaise = 0
    for (const row of await listRows('payment-register')) {
      const { party, settledRows } = await loadPaymentDetail(
        getLedger().stores[0],
        String(row.recordId),
      )
      for (const { sourceType, appliedPaise } of settledRows) {
        if (party && sourceType === 'invoice') expectedPaise += appliedPaise
      }
    }

    expectEqualTotals(await getTotal('customer-payment-speed', 'allocatedPaise'), expectedPaise)
  })
})
