import { updateBusiness } from '@/features/businesses/business-service'
import { updateStore } from '@/features/businesses/store-service'
import { inviteStaff, revokeStaff } from '@/features/staff/staff-service'
import { getMembershipId } from '@dev/node/staff'

import { fillField, getButton, signIn, tapButton } from '../support/app'
import { addShopStaff, addShopStore, openFromMore } from '../support/auth-steps'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { test, type Shop } from '../support/fixtures'

const LONG_NAME = 'Shree Siddhivinayak Wholesale Kirana and General Merchandise'

async function addStoresAndStaff(shop: Shop) {
  const { context } = shop
  const storeIds = [context.storeId, await addShopStore(shop, 'Kothrud', '22 Paud Road, Pune')]
  await updateStore(context, await addShopStore(shop, LONG_NAME), { isActive: false })
  await addShopStaff(shop, 'manager', storeIds)
  await revokeStaff(context, await getMembershipId(context, await addShopStaff(shop, 'cashier')))
  const email = 'sunita.deshpande@example.com'
  await inviteStaff(context, { email, role: 'cashier', storeIds, canEditDocuments: true })
  await context.syncNow()
}

test('stores and staff', async ({ page, shop }) => {
  await addStoresAndStaff(shop)
  await signIn(page, shop.email)
  await openFromMore(page, 'Stores')
  await captureScreen(page, 'stores/list')
  await tapButton(page, /^Kothrud/)
  await captureScreen(page, 'stores/menu')
  await tapButton(page, 'Edit store')
  await captureScreen(page, 'stores/editor')
  await tapButton(page, 'Close')
  await tapButton(page, /^Kothrud/)
  await tapButton(page, 'Delete store')
  await captureScreen(page, 'stores/delete')

  await page.goto('/staff')
  await getButton(page, /^sunita/).waitFor()
  await captureScreen(page, 'staff/list')
  await tapButton(page, /^sunita/)
  await captureScreen(page, 'staff/menu')
  await tapButton(page, 'Cancel invitation')
  await captureScreen(page, 'staff/remove')
  await tapButton(page, 'Cancel')
  await tapButton(page, /^sunita/)
  await tapButton(page, 'Change role or stores')
  await captureScreen(page, 'staff/editor')
})

test('staff states', async ({ page, context, shop, expectedErrors }) => {
  expectedErrors.push(/status of 409/)
  await signIn(page, shop.email)
  await context.setOffline(true)
  await openFromMore(page, 'Staff')
  await getButton(page, 'Retry').waitFor()
  await captureScreen(page, 'staff/offline')
  await context.setOffline(false)
  await page.reload()
  await page.getByText('No staff yet').waitFor()
  await captureScreen(page, 'staff/empty')
  await tapButton(page, 'Invite staff')
  await fillField(page, 'Email', shop.email)
  await tapButton(page, 'Send invitation')
  await page.getByRole('alert').waitFor()
  await captureScreen(page, 'staff/invite-error')

  await page.route('**/businesses/*/staff', () => undefined)
  await page.goto('/staff')
  await page.getByRole('heading', { name: 'Staff' }).waitFor()
  await captureScreen(page, 'staff/loading')
  await page.goto('/invitations')
  await page.getByText('No invitations').waitFor()
  await captureScreen(page, 'staff/no-invitations')
})

test('profile and account', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await openFromMore(page, 'Business profile')
  await captureScreen(page, 'businesses/profile')
  await fillField(page, 'UPI ID', 'gupta')
  await tapButton(page, 'Save')
  await captureScreen(page, 'businesses/profile-error')
  await tapButton(page, 'Delete business')
  await captureScreen(page, 'businesses/delete')

  await page.goto('/businesses/new')
  await fillField(page, 'Business name', 'Gupta Fashions')
  await captureScreen(page, 'businesses/new')
  await tapButton(page, 'Close')
  await captureScreen(page, 'businesses/discard')

  await page.goto('/account')
  await tapButton(page, 'Change name')
  await fillField(page, 'Your name', 'Ramesh Gupta')
  await captureScreen(page, 'account/name')
  await tapButton(page, 'Save')
  await page.getByText('Ramesh Gupta').waitFor()
  await captureScreen(page, 'account/account')
  await tapButton(page, 'Sign out')
  await captureScreen(page, 'account/sign-out')
  await tapButton(page, 'Cancel')
  await tapButton(page, 'Delete account')
  await captureScreen(page, 'account/delete')
})

test.describe('small Hindi phone', () => {
  test.use(SMALL_HINDI_PHONE)

  test('business screens', async ({ page, shop }) => {
    await updateBusiness(shop.context, { name: LONG_NAME })
    await addStoresAndStaff(shop)
    await signIn(page, shop.email)
    await page.goto('/staff')
    await getButton(page, /^sunita/).waitFor()
    await captureScreen(page, 'staff/hindi')
    await tapButton(page, 'स्टाफ़ जोड़ें')
    await captureScreen(page, 'staff/hindi-invite')
    await page.goto('/settings/business')
    await tapButton(page, 'बिज़नेस डिलीट करें')
    await captureScreen(page, 'businesses/hindi-delete')
  })
})
