import { updateBusiness } from '@/features/businesses/business-service'
import { getToday } from '@/features/businesses/service-context'

import { chooseOption, expectFigure, fillField, signIn, tapButton } from './support/app'
import { openFromMore } from './support/auth-steps'
import { addShopExpense } from './support/expense-steps'
import { expect, test } from './support/fixtures'
import { confirmDialog, getRow } from './support/party-steps'

test('the list follows a GST expense that is added, edited and deleted offline', async ({
  page,
  context,
  shop,
}) => {
  await signIn(page, shop.email)
  await openFromMore(page, 'Expenses')
  await context.setOffline(true)

  await tapButton(page, 'Add your first expense')
  await fillField(page, 'Amount', '1180')
  await chooseOption(page, 'Category', 'Rent')
  await page.getByRole('switch', { name: 'Amount includes GST' }).click()
  await page.getByRole('switch', { name: 'Claim input credit' }).click()
  await tapButton(page, 'Save expense')
  await expect(page.getByText('Input credit needs the supplier’s GSTIN.')).toBeVisible()
  await fillField(page, 'Supplier GSTIN', '29ZZZCZ0002Z1ZV')
  await expectFigure(page, 'IGST', '₹180.00')
  await tapButton(page, 'Save expense')
  await expectFigure(page, 'GST credit', '₹180')

  await getRow(page, 'Rent').click()
  await fillField(page, 'Supplier GSTIN', '29')
  await tapButton(page, 'Save expense')
  await page.getByRole('switch', { name: 'Amount includes GST' }).click()
  await tapButton(page, 'Save expense')
  await expectFigure(page, 'GST credit', '₹0')

  await getRow(page, 'Rent').click()
  await fillField(page, 'Note', 'Entered twice')
  await tapButton(page, 'Delete expense')
  await confirmDialog(page, 'Delete')
  await expect(page.getByRole('heading', { name: 'No expenses yet' })).toBeVisible()
})

test('a refused deletion keeps what was typed', async ({ page, shop }) => {
  await addShopExpense(shop, 'rent', 700_000)
  await updateBusiness(shop.context, { booksLockedThrough: getToday(shop.context) })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openFromMore(page, 'Expenses')
  await getRow(page, 'Rent').click()
  await fillField(page, 'Note', 'Entered twice')

  await tapButton(page, 'Delete expense')
  await confirmDialog(page, 'Delete')

  await expect(page.getByText(/books are locked/i)).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Entered twice')
})
