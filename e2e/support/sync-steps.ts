import type { Page } from '@playwright/test'

import { createTestInvoice, createTestItem } from '@dev/testing/factories'

import { signIn, tapButton } from './app'
import { addShopStaff, openFromMore } from './auth-steps'
import { createSale } from './editor-steps'
import { expect, type Shop } from './fixtures'

const ITEM_NAME = 'Steel Kettle'

/** Signs in a new cashier of a shop with one item, and returns the cashier's email. */
export async function signInCashier(
  page: Page,
  shop: Shop,
  salePricePaise = 100_000,
): Promise<string> {
  await createTestItem(shop.context, { name: ITEM_NAME, salePricePaise, priceIncludesTax: true })
  await shop.context.syncNow()
  const email = await addShopStaff(shop, 'cashier')
  const reservation = page.waitForResponse('**/numbers/reserve', { timeout: 0 })
  await signIn(page, email)
  await reservation
  return email
}

/** Goes offline, saves a sale, returns to the dashboard and returns the sale's number. */
export async function createOfflineSale(page: Page, partyName?: string): Promise<string> {
  await page.context().setOffline(true)
  const number = await createSale(page, { itemName: ITEM_NAME, partyName })
  await page.goBack()
  return number
}

/** Gives a cashier the owner's block, as a restored server could, and has both use its first number. */
export async function createDuplicateSale(
  page: Page,
  shop: Shop,
  { salePricePaise, partyName }: { salePricePaise?: number; partyName?: string } = {},
): Promise<string> {
  await page.route(
    '**/numbers/reserve',
    async (route) =>
      route.fulfill({ response: await route.fetch(), json: { firstNumber: 1, lastNumber: 20 } }),
    { times: 1 },
  )
  await signInCashier(page, shop, salePricePaise)
  const number = await createOfflineSale(page, partyName)
  await createTestInvoice(shop.context)
  await shop.context.syncNow()
  await page.context().setOffline(false)
  return number
}

/** Starts on any tab. */
export function openSyncScreen(page: Page): Promise<void> {
  return openFromMore(page, 'Sync')
}

export function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible()
}

/** Starts on a screen that shows the Not saved notice. */
export async function openRejectedChange(page: Page, title: string): Promise<void> {
  await tapButton(page, 'Review')
  await page.getByRole('button', { name: title }).click()
}
