import {
  addDefaultExpenseCategories,
  getDefaultCategoryId,
} from '@/features/expenses/expense-category-service'
import { createExpense } from '@/features/expenses/expense-service'
import {
  createTestDocument,
  createTestInvoice,
  createTestItem,
  createTestParty,
  recordTestPayment,
} from '@dev/testing/factories'

import { getSetupContext, returnToDashboard, startWeek } from './week-steps'
import { getButton, openTab, tapButton } from '../support/app'
import { expect, test, type Shop } from '../support/fixtures'

/** Today, earlier this month, and last month within 30 days. */
const TRADE_DATES = ['2026-10-05', '2026-10-02', '2026-09-25']

/** Each date has a ₹1,180 sale, a ₹708 purchase and a ₹100 expense. */
async function createTrade(shop: Shop) {
  const context = getSetupContext(shop)
  const item = await createTestItem(context, { lowStockLevelMilli: 5000 })
  await createTestItem(context, { name: 'Steel Plate' })
  const customer = await createTestParty(context)
  const supplier = await createTestParty(context, { name: 'Mehta Distributors', type: 'supplier' })
  await addDefaultExpenseCategories(context)
  const categoryId = getDefaultCategoryId(context.businessId, 'transport')
  for (const date of TRADE_DATES) {
    await createTestDocument(context, 'purchase_bill', { party: supplier, item, date })
    await createTestInvoice(context, { party: customer, item, date })
    await createExpense(context, {
      categoryId,
      date,
      amountPaise: 10_000,
      mode: 'cash',
      gst: null,
      note: null,
    })
  }
  await recordTestPayment(context, customer, 50_000)
}

test('each dashboard figure opens a list with the same total', async ({ page, shop }) => {
  await createTrade(shop)
  await startWeek(page, shop)

  async function expectListTotal(figureLabel: string, listLabel: string, amount: string) {
    await tapButton(page, `${figureLabel}: ${amount}`)
    await expect(
      page.getByRole('group', { name: `${listLabel}: ${amount}`, exact: true }),
    ).toBeVisible()
    await returnToDashboard(page)
  }

  await expectListTotal("Today's sales", 'Sales', '₹1,180')
  await expectListTotal('Gross profit', 'Profit', '₹400')
  await expectListTotal('To collect', 'To collect', '₹3,040')
  await expectListTotal('To pay', 'To pay', '₹2,124')
  await expectListTotal('Last 30 days', 'Sales', '₹3,540')
  await expectListTotal('Sales', 'Sales', '₹2,360')
  await expectListTotal('Purchases', 'Purchases', '₹1,416')
  await expectListTotal('Expenses', 'Spent', '₹200')
  await openTab(page, 'Today')
  await expectListTotal('Purchases', 'Purchases', '₹708')
  await expectListTotal('Expenses', 'Spent', '₹100')
  await tapButton(page, /^1 item is low on stock/)
  await expect(getButton(page, /^Steel/)).toHaveText([/Steel Kettle/])
})
