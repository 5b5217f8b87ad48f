import { createBusiness } from '@/features/businesses/business-service'
import { updateStore } from '@/features/businesses/store-service'
import { TEST_BUSINESS } from '@dev/testing/test-context'

import { fillField, getButton, signIn, tapButton } from './support/app'
import {
  addShopStore,
  confirmDeletion,
  openFromMore,
  openSwitcher,
  signInWithEmailCode,
} from './support/auth-steps'
import { expect, test } from './support/fixtures'

test('a new store appears in the switcher', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await tapButton(page, 'Open menu')
  await tapButton(page, 'Add business or store')
  await tapButton(page, /^New store/)

  await fillField(page, 'Store name', 'Kothrud')
  await tapButton(page, 'Save store')

  const stores = await openSwitcher(page, TEST_BUSINESS.name)
  await expect(stores).toHaveText([/Main/, /Kothrud/, /All stores/])
})

test('a store is deleted only after its name is typed', async ({ page, shop }) => {
  await addShopStore(shop, 'Kothrud')
  await signIn(page, shop.email)
  await openFromMore(page, 'Stores')
  await tapButton(page, 'Main')
  await tapButton(page, 'Delete store')

  await confirmDeletion(page, 'Delete store', 'Kothrud')
  await expect(page.getByText('This does not match.')).toBeVisible()
  await confirmDeletion(page, 'Delete store', 'Main')

  await expect(getButton(page, 'Kothrud')).toBeVisible()
  await expect(getButton(page, 'Main')).toBeHidden()
})

test('an open form closes when another phone deactivates its store', async ({ page, shop }) => {
  await addShopStore(shop, 'Kothrud')
  await signIn(page, shop.email)
  await page.goto('/expenses/new')
  await fillField(page, 'Amount', '500')
  await page.context().setOffline(true)

  await updateStore(shop.context, shop.context.storeId, { isActive: false })
  await shop.context.syncNow()
  await page.context().setOffline(false)

  await expect(getButton(page, 'New Sale')).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeHidden()
})

test("deleting a business opens the owner's other one", async ({ page, shop }) => {
  const otherBusiness = { name: 'Gupta Fashions', stateCode: '27' }
  await createBusiness(shop.context, shop.context.generateId(), otherBusiness)
  await signIn(page, shop.email)
  await openFromMore(page, 'Business profile')

  await tapButton(page, 'Delete business')
  await confirmDeletion(page, 'Delete business', TEST_BUSINESS.name)

  await expect(await openSwitcher(page, otherBusiness.name)).toBeChecked()
  await expect(page.getByRole('radiogroup')).toHaveCount(1)
})

test('signing out warns about an unsynced profile edit, and keeps it', async ({ page, shop }) => {
  await page.route('**/sync/push', (route) => route.abort('internetdisconnected'))
  await signIn(page, shop.email)
  await openFromMore(page, 'Business profile')
  await fillField(page, 'UPI ID', 'gupta@okbank')
  await tapButton(page, 'Save')
  await expect(page.getByText('Business profile saved')).toBeVisible()

  await page.goto('/account')
  await tapButton(page, 'Sign out')
  await expect(page.getByRole('alertdialog')).toContainText('1 change has not synced')
  await tapButton(page, 'Sign out')
  await expect(page.getByText('You have signed out.')).toBeVisible()

  await signInWithEmailCode(page, shop.email)
  await openFromMore(page, 'Business profile')
  await expect(page.getByRole('textbox', { name: 'UPI ID' })).toHaveValue('gupta@okbank')
})

test('after deleting the account, the same email starts without a business', async ({
  page,
  shop,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 401/)
  await signIn(page, shop.email)
  await page.goto('/account')

  await tapButton(page, 'Delete account')
  await confirmDeletion(page, 'Delete account', 'DELETE')
  await expect(page.getByText('Your account has been deleted.')).toBeVisible()

  await signInWithEmailCode(page, shop.email)
  await expect(page.getByRole('heading', { name: 'Create business' })).toBeVisible()
})
