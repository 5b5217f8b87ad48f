import { sum } from 'es-toolkit'
import { expect, test } from 'vitest'

import {
  describeRandomLedgers,
  expectEqualTotals,
  sumById,
  sumColumn,
} from '@dev/testing/reconciliation'

describeRandomLedgers(({ getTotal, listRows }) => {
  const getSalesTotal = () => getTotal('sales-register', 'totalPaise')
  const sumDayBook = async (...types: string[]) =>
    sumColumn(await listRows('day-book'), 'entryValuePaise', types)

  test('sales-register: taxable, GST and round-off add up to the total', async () => {
    const columns = ['taxablePaise', 'taxPaise', 'roundOffPaise'] as const
    const parts = await Promise.all(columns.map((column) => getTotal('sales-register', column)))

    expectEqualTotals(sum(parts), await getSalesTotal())
  })

  test('sales-register equals the invoices of day-book', async () => {
    expectEqualTotals(await getSalesTotal(), await sumDayBook('invoice'))
  })

  test.each(['day', 'month'] as const)(
    'sales-by-period by %s nets the two registers',
    async (option) => {
      expectEqualTotals(
        await getTotal('sales-by-period', 'netSalesWithTaxPaise', { option }),
        (await getSalesTotal()) - (await getTotal('sales-returns-register', 'totalPaise')),
      )
    },
  )

  test.each(['sales-by-weekday', 'sales-by-staff'] as const)(
    '%s equals sales-register',
    async (id) => {
      expectEqualTotals(await getTotal(id, 'salesPaise'), await getSalesTotal())
    },
  )

  test('sales-settlement accounts for all of sales-register', async () => {
    const columns = [
      'cashPaise',
      'upiPaise',
      'cardPaise',
      'bankPaise',
      'chequePaise',
      'creditUsedPaise',
      'duePaise',
    ] as const
    const parts = await Promise.all(columns.map((column) => getTotal('sales-settlement', column)))

    expectEqualTotals(sum(parts), await getSalesTotal())
  })

  test('sales-settlement leaves unpaid what sales-register has due', async () => {
    expectEqualTotals(
      await getTotal('sales-settlement', 'duePaise'),
      await getTotal('sales-register', 'duePaise'),
    )
  })

  test('sales-returns-register equals the returns of sales-by-period', async () => {
    expectEqualTotals(
      await getTotal('sales-returns-register', 'totalPaise'),
      await getTotal('sales-by-period', 'returnsPaise'),
    )
  })

  test('discounts-given equals the discount of sales-by-staff', async () => {
    expectEqualTotals(
      (await getTotal('discounts-given', 'lineDiscountPaise')) +
        (await getTotal('discounts-given', 'billDiscountPaise')),
      await getTotal('sales-by-staff', 'discountPaise'),
    )
  })

  test('quotation-outcomes equals the offers of day-book', async () => {
    expectEqualTotals(
      await getTotal('quotation-outcomes', 'totalPaise'),
      await sumDayBook('quotation', 'estimate', 'proforma'),
    )
  })

  test('customer-item-rates equals sales-by-item for each item', async () => {
    expect(sumById(await listRows('customer-item-rates'), 'netSalesPaise')).toEqual(
      sumById(await listRows('sales-by-item'), 'netSalesPaise'),
    )
  })

  test('purchase-register equals the purchase bills of day-book', async () => {
    expectEqualTotals(
      await getTotal('purchase-register', 'totalPaise'),
      await sumDayBook('purchase_bill'),
    )
  })

  test('purchases-by-supplier nets the two registers', async () => {
    expectEqualTotals(
      await getTotal('purchases-by-supplier', 'netPurchasesPaise'),
      (await getTotal('purchase-register', 'totalPaise')) -
        (await getTotal('purchase-returns-register', 'totalPaise')),
    )
  })

  test('purchases-by-item equals purchase-register without its charges', async () => {
    expectEqualTotals(
      await getTotal('purchases-by-item', 'boughtPaise'),
      (await getTotal('purchase-register', 'taxablePaise')) -
        (await getTotal('purchase-register', 'chargesPaise')),
    )
  })

  test('purchase-returns-register equals the returns of purchases-by-supplier', async () => {
    expectEqualTotals(
      await getTotal('purchase-returns-register', 'totalPaise'),
      await getTotal('purchases-by-supplier', 'returnsPaise'),
    )
  })

  test('supplier-price-comparison equals purchases-by-item for each item', async () => {
    expect(sumById(await listRows('supplier-price-comparison'), 'boughtPaise', 'itemId')).toEqual(
      sumById(await listRows('purchases-by-item'), 'boughtPaise'),
    )
  })

  test('purchase-price-changes has the newest last rate of supplier-price-comparison', async () => {
    const rates = await listRows('supplier-price-comparison', {
      sort: { columnKey: 'lastBillDate', isDescending: true },
    })

    expect.hasAssertions()
    for (const change of await listRows('purchase-price-changes')) {
      const itemRates = rates.filter((row) => row.itemId === change.recordId)
      const newestRates = itemRates.filter((row) => row.lastBillDate === itemRates[0]!.lastBillDate)
      expect(newestRates.map((row) => row.lastRatePaise)).toContain(change.latestCostPaise)
    }
  })
})
