import { getButton, fillField, setPreviewSetting, signIn, tapButton } from './support/app'
import { addShopStaff, expectDashboard, openFromMore } from './support/auth-steps'
import { expect, test } from './support/fixtures'
import { openSetting } from './support/settings-steps'

test('the theme and language outlast a restart', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await openFromMore(page, 'Settings')
  await page.getByRole('radio', { name: 'Dark' }).click()
  await tapButton(page, /^Language/)
  await page.getByRole('radio', { name: 'हिन्दी' }).click()

  await page.reload()

  await expect(page.getByRole('radio', { name: 'डार्क' })).toBeChecked()
})

test('a new prefix and start show in the example, and then in the list', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await openSetting(page, 'Bill numbers')
  await tapButton(page, /^Invoice/)

  await fillField(page, 'Prefix', 'ggs')
  await fillField(page, 'Start number', '451')
  await expect(page.getByRole('group', { name: /^Example: GGS\/.+\/0451$/ })).toBeVisible()
  await tapButton(page, 'Save')
  await tapButton(page, 'Start here')

  await expect(getButton(page, /^Invoice GGS\/.+\/0451$/)).toBeVisible()
})

test('a cashier reaches numbering neither by menu nor by link', async ({ page, shop }) => {
  await signIn(page, await addShopStaff(shop, 'cashier'))

  await openFromMore(page, 'Settings')
  await expect(getButton(page, /^Printers/)).toBeVisible()
  await expect(getButton(page, /^Bill numbers/)).toHaveCount(0)

  await page.goto('/settings/numbering')
  await expectDashboard(page)
})

test('a failed start-up can be tried again', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(/Simulated SQLite failure|Failed query/)
  await signIn(page, shop.email)
  await setPreviewSetting(page, 'failingSql', 'user_version')
  await page.reload()
  await expect(page.getByRole('heading', { name: 'Tarazu could not start' })).toBeVisible()

  await setPreviewSetting(page, 'failingSql', null)
  await tapButton(page, 'Try again')

  await expectDashboard(page)
})

test('Go to Home leaves a crash on a screen that a link opened', async ({
  page,
  shop,
  expectedErrors,
}) => {
  expectedErrors.push(/Simulated SQLite failure|Failed query/)
  await signIn(page, shop.email)
  await setPreviewSetting(page, 'failingSql', 'left join "sync_cursors"')
  await page.goto('/settings')
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible()

  await setPreviewSetting(page, 'failingSql', null)
  await tapButton(page, 'Go to Home')

  await expectDashboard(page)
})
