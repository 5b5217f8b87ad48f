import { i18n } from '@/i18n/translate'

import { openTab, signIn, tapButton } from '../support/app'
import { openFromMore } from '../support/auth-steps'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { addShopExpense } from '../support/expense-steps'
import { test } from '../support/fixtures'
import { captureListStates, SIMULATED_SQL_ERROR } from '../support/list-states'
import { getRow } from '../support/party-steps'

const GST = {
  taxRateBps: 1800,
  supplierGstin: '27ZZZPZ0001Z1Z9',
  billNumber: 'R-114',
  hasInputCredit: true,
}

test('expenses', async ({ page, shop }) => {
  await addShopExpense(shop, 'rent', 2_360_000, { mode: 'bank', note: 'Shop and godown', gst: GST })
  await addShopExpense(shop, 'electricity', 342_000, { mode: 'upi' })
  await addShopExpense(shop, 'refreshments', 12_000)
  await signIn(page, shop.email)
  await openFromMore(page, 'Expenses')
  await getRow(page, 'Rent').waitFor()
  await captureScreen(page, 'expenses/list')
  await tapButton(page, /^Category: /)
  await captureScreen(page, 'expenses/category-filter')
  await page.getByRole('radio', { name: 'Salaries' }).click()
  await page.getByText('Nothing matches').waitFor()
  await captureScreen(page, 'expenses/no-match')
  await tapButton(page, 'Clear filters')
  await tapButton(page, 'Expense categories')
  await getRow(page, 'Salaries').waitFor()
  await captureScreen(page, 'expenses/categories')
  await tapButton(page, 'Back')
  await getRow(page, 'Rent').click()
  await page.getByRole('group', { name: /^SGST/ }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'expenses/editor-gst')
  await tapButton(page, 'Delete expense')
  await captureScreen(page, 'expenses/delete')
})

test('a first expense', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(SIMULATED_SQL_ERROR)
  await signIn(page, shop.email)
  await captureListStates(page, 'expenses', 'from "expenses"', () => openFromMore(page, 'Expenses'))
  await tapButton(page, 'Add your first expense')
  await tapButton(page, 'Save expense')
  await captureScreen(page, 'expenses/editor-errors')
  await tapButton(page, /^Category: /)
  await captureScreen(page, 'expenses/category-picker')
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)
  const t = i18n.getFixedT('hi')

  test('an expense with a large amount', async ({ page, shop }) => {
    await addShopExpense(shop, 'rent', 99_999_999_900, { gst: GST })
    await signIn(page, shop.email)
    await openTab(page, t('shell.tabs.more'))
    await tapButton(page, t('shell.links.expenses'))
    await getRow(page, 'Rent').waitFor()
    await captureScreen(page, 'expenses/small-list')
    await getRow(page, 'Rent').click()
    await captureScreen(page, 'expenses/small-editor')
  })
})
