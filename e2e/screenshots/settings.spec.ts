import { fillField, getButton, setPreviewSetting, signIn, tapButton } from '../support/app'
import { addShopStaff, addShopStore, openFromMore } from '../support/auth-steps'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { expect, test } from '../support/fixtures'
import { enterPin, openSetting, sendToBackground } from '../support/settings-steps'

const LONG_NAME = 'Shri Siddhivinayak Kirana and General Stores Private Limited'

test('settings and numbering', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(/status of 409/)
  await addShopStore(shop, 'Kothrud')
  await addShopStore(shop, LONG_NAME)
  await signIn(page, shop.email)
  await openFromMore(page, 'Settings')
  await expect(getButton(page, /INV/)).toBeVisible()
  await captureScreen(page, 'settings/start')
  await page.getByText(/^Tarazu \d/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'settings/end')
  await tapButton(page, /^Language/)
  await captureScreen(page, 'settings/language')
  await tapButton(page, 'Close')

  await tapButton(page, /^Bill numbers/)
  await captureScreen(page, 'numbering/list')
  await tapButton(page, /^Invoice/)
  await captureScreen(page, 'numbering/sheet')
  await fillField(page, 'Prefix', 'STORE2')
  await tapButton(page, 'Save')
  await captureScreen(page, 'numbering/invalid')
  await fillField(page, 'Prefix', 'IN2')
  await tapButton(page, 'Save')
  await expect(page.getByText('has used this prefix')).toBeVisible()
  await captureScreen(page, 'numbering/taken')
  await page.context().setOffline(true)
  await fillField(page, 'Prefix', 'GGS')
  await tapButton(page, 'Save')
  await expect(page.getByText('This needs internet')).toBeVisible()
  await captureScreen(page, 'numbering/offline')
})

test('a cashier’s settings and app lock', async ({ page, shop }) => {
  await signIn(page, await addShopStaff(shop, 'cashier'))
  await setPreviewSetting(page, 'biometrics', 'mismatch')
  await openSetting(page, 'App lock')
  await captureScreen(page, 'app-lock/off')
  await tapButton(page, 'Set a PIN')
  await enterPin(page, '4829')
  await captureScreen(page, 'app-lock/new-pin')
  await tapButton(page, 'Continue')
  await enterPin(page, '4829')
  await captureScreen(page, 'app-lock/on')
  await tapButton(page, 'Turn off app lock')
  await captureScreen(page, 'app-lock/turn-off')
  await tapButton(page, 'Close')
  await tapButton(page, 'Back')
  await captureScreen(page, 'settings/cashier')

  await sendToBackground(page, 40_000)
  await enterPin(page, '00')
  await captureScreen(page, 'app-lock/locked')
  await enterPin(page, '00')
  await captureScreen(page, 'app-lock/locked-wrong-pin')
  await tapButton(page, 'Forgot PIN?')
  await captureScreen(page, 'app-lock/locked-forgot-pin')
})

test('loading and failures', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(/Simulated SQLite failure|Failed query/)
  await signIn(page, shop.email)
  await setPreviewSetting(page, 'stalledSql', 'from "number_series"')
  await page.goto('/settings/numbering')
  await expect(page.getByRole('heading', { name: 'Bill numbers' })).toBeVisible()
  await captureScreen(page, 'numbering/loading')
  await setPreviewSetting(page, 'stalledSql', null)

  for (const { name, sql, action } of [
    { name: 'numbering/error', sql: 'from "number_series"', action: 'Retry' },
    { name: 'crash/screen', sql: 'left join "sync_cursors"', action: 'Go to Home' },
    { name: 'crash/startup', sql: 'user_version', action: 'Try again' },
  ]) {
    await setPreviewSetting(page, 'failingSql', sql)
    await page.goto('/settings/numbering')
    await expect(getButton(page, action)).toBeVisible()
    await captureScreen(page, name)
  }
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)

  test('settings, numbering, the lock and a failed start', async ({
    page,
    shop,
    expectedErrors,
  }) => {
    expectedErrors.push(/Simulated SQLite failure|Failed query/)
    await shop.context.api.request('patch', '/auth/account', { body: { displayName: LONG_NAME } })
    await signIn(page, shop.email)
    await page.getByRole('tab').last().click()
    await tapButton(page, 'सेटिंग')
    await expect(getButton(page, /INV/)).toBeVisible()
    await captureScreen(page, 'settings/hindi')
    await tapButton(page, /^बिल नंबर/)
    await tapButton(page, /INV/)
    await captureScreen(page, 'numbering/sheet-hindi')

    await page.goto('/settings/app-lock')
    await tapButton(page, 'PIN बनाएँ')
    await enterPin(page, '482913')
    await captureScreen(page, 'app-lock/new-pin-hindi')
    await tapButton(page, 'आगे बढ़ें')
    await enterPin(page, '482913')
    await expect(page.getByText('ऐप लॉक चालू है')).toBeVisible()
    await sendToBackground(page, 40_000)
    await enterPin(page, '000000')
    await captureScreen(page, 'app-lock/locked-hindi')

    await setPreviewSetting(page, 'failingSql', 'user_version')
    await page.reload()
    await expect(getButton(page, 'फिर कोशिश करें')).toBeVisible()
    await captureScreen(page, 'crash/startup-hindi')
  })
})
