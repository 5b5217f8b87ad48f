import { uniq } from 'es-toolkit'
import { expect, test } from 'vitest'

import { REPORT_GROUPS } from './report-catalogue'

// Links and stored favourites refer to reports by these ids.
test('the catalogue has exactly these 65 reports', () => {
  const groups = REPORT_GROUPS.map(({ id, reports }) => [
    id,
    uniq(reports.map((report) => report.id)),
  ])

  expect(Object.fromEntries(groups)).toEqual({
    sales: [
      'sales-register',
      'sales-by-period',
      'sales-by-weekday',
      'sales-by-staff',
      'sales-settlement',
      'sales-returns-register',
      'discounts-given',
      'extra-charges',
      'quotation-outcomes',
      'pending-sales-orders',
      'unbilled-challans',
      'cancelled-documents',
    ],
    purchase: [
      'purchase-register',
      'purchases-by-supplier',
      'purchases-by-item',
      'purchase-returns-register',
      'pending-purchase-orders',
      'supplier-price-comparison',
    ],
    party: [
      'party-statement',
      'party-balances',
      'receivables-ageing',
      'overdue-invoices',
      'supplier-bills-due',
      'unallocated-credits',
      'sales-by-customer',
      'party-group-summary',
      'inactive-customers',
      'customer-payment-speed',
    ],
    gst: [
      'gstr1-summary',
      'gstr1-b2b',
      'gstr1-b2c-large',
      'gstr1-b2c-small',
      'gstr1-credit-notes',
      'untaxed-sales',
      'hsn-summary',
      'documents-issued',
      'gstr3b-summary',
      'input-tax-register',
      'gst-by-rate',
      'gst-data-errors',
    ],
    stock: [
      'stock-valuation',
      'stock-by-store',
      'stock-movement-summary',
      'low-stock',
      'negative-stock',
      'unsold-stock',
      'stock-ageing',
      'stock-adjustments',
      'stock-transfers',
    ],
    item: [
      'item-ledger',
      'sales-by-item',
      'customer-item-rates',
      'purchase-price-changes',
      'price-list',
      'item-data-errors',
    ],
    profit: [
      'profit-and-loss',
      'profit-by-invoice',
      'profit-by-item',
      'store-comparison',
      'expense-register',
      'expenses-by-category',
      'day-book',
      'cash-book',
      'cash-flow-by-payment-mode',
      'payment-register',
    ],
  })
})
