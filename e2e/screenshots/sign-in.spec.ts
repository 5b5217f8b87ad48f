import { deleteStore } from '@/features/businesses/store-service'
import { inviteStaff } from '@/features/staff/staff-service'

import { fillField, getButton, openAppAs, setPreviewSetting, tapButton } from '../support/app'
import { addShopStaff, addShopStore, requestSignInCode } from '../support/auth-steps'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { createUniqueEmail, test } from '../support/fixtures'

test('sign-in', async ({ page, context, expectedErrors }) => {
  expectedErrors.push(/status of 400/)
  await page.goto('/')
  await getButton(page, 'Send code').waitFor()
  await captureScreen(page, 'sign-in/test-logins')
  await setPreviewSetting(page, 'testLogins', 'hidden')
  await page.reload()
  await getButton(page, 'Send code').waitFor()
  await captureScreen(page, 'sign-in/start')

  await fillField(page, 'Email', 'ravi@')
  await tapButton(page, 'Send code')
  await captureScreen(page, 'sign-in/invalid-email')
  await context.setOffline(true)
  await fillField(page, 'Email', 'ravi@example.com')
  await tapButton(page, 'Send code')
  await captureScreen(page, 'sign-in/offline')
  await context.setOffline(false)

  await requestSignInCode(page, 'ravi@example.com')
  await fillField(page, 'Sign-in code', '482')
  await captureScreen(page, 'sign-in/code')
  await fillField(page, 'Sign-in code', '000000')
  await captureScreen(page, 'sign-in/wrong-code')
  await page.route('**/auth/email/verify', () => undefined)
  await fillField(page, 'Sign-in code', '482913')
  await captureScreen(page, 'sign-in/verifying')
})

test('welcome', async ({ page, shop: { context } }) => {
  const email = createUniqueEmail()
  const storeIds = [context.storeId]
  await inviteStaff(context, { email, role: 'cashier', storeIds, canEditDocuments: false })
  await openAppAs(page, email)
  await getButton(page, 'Join').waitFor()
  await captureScreen(page, 'welcome/invitation')
  await tapButton(page, 'Enter an invitation code')
  await captureScreen(page, 'welcome/invitation-code')
  await tapButton(page, 'Close')

  await tapButton(page, 'Create my own business')
  await captureScreen(page, 'welcome/create-business')
  await tapButton(page, 'More details')
  await fillField(page, 'GSTIN', '29ZZZCZ0002Z1Z')
  await tapButton(page, 'Create business')
  await captureScreen(page, 'welcome/create-business-errors')
})

test('no active store', async ({ page, shop }) => {
  const storeId = await addShopStore(shop, 'Kothrud')
  const email = await addShopStaff(shop, 'cashier', [storeId])
  await deleteStore(shop.context, storeId)
  await openAppAs(page, email)
  await getButton(page, 'Check again').waitFor()
  await captureScreen(page, 'welcome/no-store')
  await tapButton(page, 'Account')
  await tapButton(page, 'Delete account')
  await captureScreen(page, 'account/delete-as-cashier')
})

test.describe('small Hindi phone', () => {
  test.use({ viewport: SMALL_HINDI_PHONE.viewport })

  test('sign-in and welcome', async ({ page }) => {
    await page.goto('/')
    await setPreviewSetting(page, 'testLogins', 'hidden')
    await tapButton(page, 'हिन्दी')
    await page.reload()
    await fillField(page, 'ईमेल', createUniqueEmail())
    await captureScreen(page, 'sign-in/hindi')
    await tapButton(page, 'कोड भेजें')
    await captureScreen(page, 'sign-in/hindi-code')
    await openAppAs(page, createUniqueEmail())
    await getButton(page, 'बिज़नेस बनाएँ').waitFor()
    await captureScreen(page, 'welcome/hindi')
  })
})
