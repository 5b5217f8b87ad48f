import { createTestItem } from '@dev/testing/factories'

import { fillField, getButton, signIn, tapButton } from './support/app'
import { enterSignInCode, expectDashboard, requestSignInCode } from './support/auth-steps'
import { enterSale, openLine } from './support/editor-steps'
import { expect, test } from './support/fixtures'
import { enterPin, getLockScreen, sendToBackground, turnOnAppLock } from './support/settings-steps'

const PIN = '4829'

test.beforeEach(async ({ page, shop }) => {
  await createTestItem(shop.context)
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await turnOnAppLock(page, PIN)
})

test('the lock hides an open sheet and keeps what was typed in it', async ({ page }) => {
  await page.goto('/')
  await enterPin(page, PIN)
  await enterSale(page, { itemName: 'Steel Kettle' })
  await openLine(page, 'Steel Kettle')
  await fillField(page, 'Quantity', '7')

  await sendToBackground(page, 40_000)

  await expect(getLockScreen(page)).toBeVisible()
  await expect(page.getByRole('textbox')).toHaveCount(0)
  await enterPin(page, PIN)
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('7')
})

test('a link opens its screen only after the PIN', async ({ page }) => {
  await page.goto('/settings/numbering')

  await expect(page.getByRole('heading')).toHaveText(['Enter your PIN'])
  await enterPin(page, PIN)
  await expect(page.getByRole('heading', { name: 'Bill numbers' })).toBeVisible()
})

test('five wrong PINs require a sign-in, which turns the lock off', async ({ page, shop }) => {
  await sendToBackground(page, 40_000)

  for (const message of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    'One more',
    'Too many wrong PINs',
  ]) {
    await enterPin(page, '0000')
    await expect(page.getByText(message)).toBeVisible()
  }
  await requestSignInCode(page, shop.email)
  await enterSignInCode(page, shop.email)

  await expect(page.getByText('App lock is off. Set a new PIN in Settings.')).toBeVisible()
  await expectDashboard(page)
})

test('turning the lock off needs the PIN', async ({ page }) => {
  await tapButton(page, 'Turn off app lock')

  await enterPin(page, '0000')
  await expect(page.getByText('Wrong PIN. 4 tries left.')).toBeVisible()

  await enterPin(page, PIN)
  await expect(getButton(page, 'Set a PIN')).toBeVisible()
})
