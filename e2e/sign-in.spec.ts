import { REQUEST_TIMEOUT_MS } from '@/api/api-client'

import { fillField, getButton, setPreviewSetting, tapButton } from './support/app'
import {
  enterSignInCode,
  expectDashboard,
  openSwitcher,
  requestSignInCode,
  signInWithEmailCode,
  submitNewBusiness,
} from './support/auth-steps'
import { createUniqueEmail, expect, test } from './support/fixtures'

test('a new user signs in by email and gets a business with a Main store', async ({ page }) => {
  await signInWithEmailCode(page, createUniqueEmail())
  await submitNewBusiness(page, 'Sharma Traders')

  await expect(await openSwitcher(page, 'Sharma Traders')).toHaveText([/Main/])
})

test('a wrong code is cleared, and the right one then signs in', async ({
  page,
  shop,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 400/)
  await page.goto('/')
  await requestSignInCode(page, shop.email)

  await fillField(page, 'Sign-in code', '000000')
  await expect(page.getByText('That code is wrong')).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Sign-in code' })).toBeEmpty()
  await enterSignInCode(page, shop.email)

  await expectDashboard(page)
})

test('Resend sends a working code after its countdown', async ({ page, shop }) => {
  await page.clock.install()
  await page.goto('/')
  await requestSignInCode(page, shop.email)
  await expect(page.getByText(/^Resend code in/)).toBeVisible()

  await page.clock.fastForward(30_000)
  await tapButton(page, 'Resend code')
  await expect(page.getByText('New code sent')).toBeVisible()
  await enterSignInCode(page, shop.email)

  await expectDashboard(page)
})

test('a request that times out offers Retry', async ({ page }) => {
  await page.route('**/auth/email/request', () => undefined, { times: 1 })
  await page.goto('/')
  await fillField(page, 'Email', createUniqueEmail())
  await tapButton(page, 'Send code')
  await expect(getButton(page, 'Send code')).toHaveAttribute('aria-busy', 'true')

  await expect(page.getByText('too slow')).toBeVisible({ timeout: 2 * REQUEST_TIMEOUT_MS })
  await tapButton(page, 'Retry')

  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible()
})

for (const provider of ['Google', 'Apple']) {
  test(`${provider} opens the business of the account with the same email`, async ({
    page,
    shop,
  }) => {
    await page.goto('/')
    await setPreviewSetting(page, 'identityEmail', shop.email)

    await tapButton(page, `Continue with ${provider}`)

    await expectDashboard(page)
  })
}

test('a provider that is not configured has no button', async ({ page }) => {
  await page.goto('/')
  await setPreviewSetting(page, 'identityProviders', 'none')
  await page.reload()

  await expect(getButton(page, 'Send code')).toBeVisible()
  await expect(getButton(page, /^Continue with/)).toHaveCount(0)
})
