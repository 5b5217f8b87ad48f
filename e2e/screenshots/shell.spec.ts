import { openTab, signIn, tapButton } from '../support/app'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { expect, test } from '../support/fixtures'

test('drawer, More and an unknown link', async ({ page, demoShop }) => {
  await signIn(page, demoShop.email)
  await openTab(page, 'More')
  await captureScreen(page, 'shell/more')
  await tapButton(page, 'Open menu')
  await captureScreen(page, 'shell/drawer')
  await tapButton(page, 'Add business or store')
  await captureScreen(page, 'shell/add-menu')
  await page.goto('/unknown')
  await expect(page.getByText('This page does not exist')).toBeVisible()
  await captureScreen(page, 'shell/not-found')
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)

  test('drawer and More as a cashier, in Hindi', async ({ page, demoShop }) => {
    await signIn(page, demoShop.logins.cashier)
    await openTab(page, 'और')
    await captureScreen(page, 'shell/more-cashier-hindi')
    await tapButton(page, 'मेन्यू खोलें')
    await captureScreen(page, 'shell/drawer-cashier-hindi')
  })
})
