import { updateBusiness } from '@/features/businesses/business-service'
import { createTestInvoice, createTestItem, createTestParty } from '@dev/testing/factories'

import { getButton, setPreviewSetting, signIn, tapButton } from '../support/app'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { expect, test } from '../support/fixtures'

const DAILY_SALES_SQL = 'group by "documents"."date"'

test('dashboard with data, and offline', async ({ page, demoShop }) => {
  await signIn(page, demoShop.email)
  await expect(getButton(page, /^Gross profit: ₹[1-9]/)).toBeVisible()
  await expect(getButton(page, /^[1-9] items are low on stock/)).toBeVisible()
  await captureScreen(page, 'dashboard/data')
  await page.context().setOffline(true)
  await expect(getButton(page, 'Offline')).toBeVisible()
  await captureScreen(page, 'dashboard/offline')
})

test('every card on a narrow phone', async ({ page, shop }) => {
  for (const name of ['Basmati Rice 5 kg', 'Sunflower Oil 1 L', 'Toor Dal']) {
    await createTestItem(shop.context, {
      name,
      openingQuantityMilli: 2000,
      lowStockLevelMilli: 5000,
    })
  }
  await shop.context.syncNow()
  await page.setViewportSize({ width: 360, height: 1000 })
  await signIn(page, shop.email)
  await tapButton(page, 'Hide this list')
  await expect(getButton(page, /^3 items are low on stock .* and 1 more$/)).toBeVisible()
  await captureScreen(page, 'dashboard/narrow')
})

test('dashboard as a cashier', async ({ page, demoShop }) => {
  await signIn(page, demoShop.logins.cashier)
  await expect(page.getByRole('group', { name: /^My collection today: ₹[1-9]/ })).toBeVisible()
  await captureScreen(page, 'dashboard/cashier')
})

test('dashboard when new, loading and failing', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(/Failed query/)
  await signIn(page, shop.email)
  await expect(page.getByText('Set up your shop')).toBeVisible()
  await captureScreen(page, 'dashboard/empty')

  await setPreviewSetting(page, 'stalledSql', DAILY_SALES_SQL)
  await setPreviewSetting(page, 'failingSql', DAILY_SALES_SQL)
  await page.reload()
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await captureScreen(page, 'dashboard/loading')
  await setPreviewSetting(page, 'stalledSql', null)
  await expect(getButton(page, 'Retry')).toBeVisible()
  await captureScreen(page, 'dashboard/error')
})

test.describe(() => {
  test.use(SMALL_HINDI_PHONE)

  test('dashboard in Hindi with a long name and large figures', async ({ page, shop }) => {
    const { context } = shop
    await updateBusiness(context, {
      name: 'Shri Mahalakshmi Kirana, Dry Fruits and General Stores, Pune',
    })
    const item = await createTestItem(context, { salePricePaise: 99_999_999_900, taxRateBps: 0 })
    await createTestInvoice(context, { item, party: await createTestParty(context) })
    await context.syncNow()
    await signIn(page, shop.email)
    await expect(getButton(page, /^लेना है/)).toBeVisible()
    await captureScreen(page, 'dashboard/small-hindi')
  })
})
