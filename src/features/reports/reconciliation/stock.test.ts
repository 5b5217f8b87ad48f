import { expect, test } from 'vitest'

import {
  describeRandomLedgers,
  expectEqualTotals,
  sumById,
  sumColumn,
} from '@dev/testing/reconciliation'

const CURRENT = { period: 'allTime' } as const

describeRandomLedgers(({ getLedger, getStoreIds, getTotal, listRows }) => {
  const getStockByItem = async (options = {}) =>
    sumById(await listRows('stock-valuation', options), 'stockMilli')

  test('stock-valuation equals the closing value of stock-movement-summary', async () => {
    expectEqualTotals(
      await getTotal('stock-valuation', 'costValuePaise'),
      await getTotal('stock-movement-summary', 'closingPaise'),
    )
  })

  test.each([
    ['stock-by-store', 'stockMilli'],
    ['stock-movement-summary', 'closingMilli'],
  ] as const)('%s has the quantities of stock-valuation', async (id, column) => {
    expect(sumById(await listRows(id), column)).toEqual(await getStockByItem())
  })

  test('item-ledger closes on the quantity in stock-valuation', async () => {
    const stock = await getStockByItem()

    for (const item of getLedger().items) {
      const rows = await listRows('item-ledger', { item })
      expect(rows.at(-1)?.balanceMilli ?? 0).toBe(stock[item.id] ?? 0)
    }
  })

  test.each([
    ['low-stock', 'recordId'],
    ['pending-sales-orders', 'itemId'],
    ['item-data-errors', 'recordId'],
  ] as const)('%s shows the stock of stock-valuation', async (id, idColumn) => {
    const stock = await getStockByItem(CURRENT)

    expect.hasAssertions()
    for (const row of await listRows(id, CURRENT)) {
      expect(row.stockMilli ?? 0).toBe(stock[String(row[idColumn])] ?? 0)
    }
  })

  test('low-stock has on order what pending-purchase-orders has pending', async () => {
    const pending = sumById(
      await listRows('pending-purchase-orders', CURRENT),
      'pendingMilli',
      'itemId',
    )

    expect.hasAssertions()
    for (const row of await listRows('low-stock')) {
      expect(row.onOrderMilli).toBe(pending[String(row.recordId)] ?? 0)
    }
  })

  test('unbilled-challans equals the challan outflow of item-ledger less what was invoiced', async () => {
    const { items, documents } = getLedger()
    const invoiceIds = (await listRows('sales-register', CURRENT)).map((row) => row.recordId)
    const invoiceLines = documents.flatMap(({ id, lines }) =>
      invoiceIds.includes(id) ? lines : [],
    )
    const unbilled = sumById(await listRows('unbilled-challans', CURRENT), 'pendingMilli', 'itemId')

    for (const item of items.filter(({ isService }) => !isService)) {
      const ledgerRows = await listRows('item-ledger', { item, ...CURRENT })
      const invoicedMilli = invoiceLines
        .filter((line) => line.itemId === item.id)
        .reduce((total, line) => total + line.quantityMilli + line.stockChangeMilli, 0)
      expect(unbilled[item.id] ?? 0).toBe(
        sumColumn(ledgerRows, 'outMilli', ['delivery_challan']) - invoicedMilli,
      )
    }
  })

  test('negative-stock equals the negative cells of stock-by-store', async () => {
    const cells = (await listRows('stock-by-store')).flatMap((row) =>
      getStoreIds().map((storeId) => ({ ...row, stockMilli: Math.min(Number(row[storeId]), 0) })),
    )

    expect(sumById(await listRows('negative-stock'), 'stockMilli')).toEqual(
      sumById(cells, 'stockMilli'),
    )
  })

  test('unsold-stock has the values of stock-valuation', async () => {
    expect(sumById(await listRows('stock-valuation'), 'costValuePaise')).toMatchObject(
      sumById(await listRows('unsold-stock'), 'costValuePaise'),
    )
  })

  test('the ages of stock-ageing add up to the positive stock of stock-valuation', async () => {
    const rows = await listRows('stock-ageing')
    const positiveRows = (await listRows('stock-valuation')).filter(
      (row) => Number(row.stockMilli) > 0,
    )

    expectEqualTotals(
      sumColumn(rows, 'age30Milli') +
        sumColumn(rows, 'age90Milli') +
        sumColumn(rows, 'age180Milli') +
        sumColumn(rows, 'ageOver180Milli'),
      sumColumn(positiveRows, 'stockMilli'),
    )
  })

  test('stock-adjustments without opening entries equals the stock loss of profit-and-loss', async () => {
    expectEqualTotals(
      -sumColumn(await listRows('stock-adjustments'), 'costValuePaise', [
        'damage',
        'count_correction',
      ]),
      await getTotal('profit-and-loss', 'stockLossPaise'),
    )
  })

  test('stock-transfers equals one store’s transfers in stock-movement-summary', async () => {
    const storeIds = [getLedger().stores[0].storeId]
    const valueByDestination = sumById(
      await listRows('stock-transfers', { storeIds }),
      'costValuePaise',
      'destinationStore',
    )

    expectEqualTotals(
      (valueByDestination.Main ?? 0) - (valueByDestination.Branch ?? 0),
      await getTotal('stock-movement-summary', 'transfersPaise', { storeIds, option: 'value' }),
    )
  })

  test('transfers net to zero over all stores', async () => {
    const storeIds = getLedger().stores.map((store) => store.storeId)

    expect(
      await getTotal('stock-movement-summary', 'transfersPaise', { storeIds, option: 'value' }),
    ).toBe(0)
  })

  test('price-list has the goods of stock-valuation, and the services', async () => {
    const goods = (await listRows('stock-valuation')).map((row) => row.recordId)
    const services = getLedger().items.flatMap(({ id, isService }) => (isService ? id : []))

    expect(new Set((await listRows('price-list')).map((row) => row.recordId))).toEqual(
      new Set([...goods, ...services]),
    )
  })
})
