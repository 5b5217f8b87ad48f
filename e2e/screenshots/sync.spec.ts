import type { Route } from '@playwright/test'

import { cancelDocument } from '@/features/documents/document-service'
import { createTestInvoice, createTestParty } from '@dev/testing/factories'
import { createLinkedDocument } from '@dev/testing/linked-documents'
import { openAnotherDevice, syncDevices } from '@dev/testing/test-devices'

import { getButton, openAppAs, setPreviewSetting, signIn, tapButton } from '../support/app'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { expect, getApiTransport, test, type Shop } from '../support/fixtures'
import { addParty } from '../support/party-steps'
import {
  createDuplicateSale,
  createOfflineSale,
  expectHeading,
  openSyncScreen,
  signInCashier,
} from '../support/sync-steps'

const LONG_NAME = 'Shri Venkateshwara Wholesale Provision and General Stores Co'
const LARGEST_AMOUNT_PAISE = 99_999_999_900

async function returnCancelledInvoice(shop: Shop) {
  const invoice = await createTestInvoice(shop.context, {
    party: await createTestParty(shop.context),
  })
  await shop.context.syncNow()
  const otherPhone = await openAnotherDevice(getApiTransport(), shop)
  await cancelDocument(otherPhone, invoice.id)
  await createLinkedDocument(shop.context, invoice, 'sales_return')
  await syncDevices(otherPhone, shop.context)
}

test('sync states', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(/status of 503/)
  await signInCashier(page, shop)
  await createOfflineSale(page)
  await addParty(page, { name: LONG_NAME })
  await openSyncScreen(page)
  await expectHeading(page, 'Waiting to sync · 2')
  await captureScreen(page, 'sync/offline')

  await page.context().setOffline(false)
  await expectHeading(page, 'Synced')
  await captureScreen(page, 'sync/synced')

  await returnCancelledInvoice(shop)
  await tapButton(page, 'Sync now')
  await expectHeading(page, 'Needs attention · 1')
  await page.route('**/sync/memberships', (route) => route.fulfill({ status: 503 }))
  await tapButton(page, 'Sync now')
  await expectHeading(page, 'Retrying')
  await captureScreen(page, 'sync/failing')
})

test('sync loading and error', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(/Simulated SQLite failure/)
  await signIn(page, shop.email)
  await setPreviewSetting(page, 'stalledSql', 'WITH target AS')
  await setPreviewSetting(page, 'failingSql', 'WITH target AS')
  await openSyncScreen(page)
  await captureScreen(page, 'sync/loading')

  await setPreviewSetting(page, 'stalledSql', null)
  await expect(getButton(page, 'Retry')).toBeVisible()
  await captureScreen(page, 'sync/error')
})

test('not saved', async ({ page, shop }) => {
  const number = await createDuplicateSale(page, shop)
  await tapButton(page, '1 not saved')
  await captureScreen(page, 'sync/rejected')
  await tapButton(page, 'Review')
  await captureScreen(page, 'sync/not-saved')
  await page.getByRole('button', { name: number }).click()
  await captureScreen(page, 'sync/not-saved-sheet')
  await tapButton(page, 'Discard')
  await captureScreen(page, 'sync/discard')
  await tapButton(page.getByRole('alertdialog'), 'Discard')
  await expectHeading(page, 'Nothing left to save')
  await captureScreen(page, 'sync/not-saved-empty')
})

test('not saved on a small Hindi phone', async ({ page, shop }) => {
  await createTestParty(shop.context, { name: LONG_NAME, address: '2 Station Road, Pune' })
  const number = await createDuplicateSale(page, shop, {
    salePricePaise: LARGEST_AMOUNT_PAISE,
    partyName: LONG_NAME,
  })
  await expect(getButton(page, '1 not saved')).toBeVisible()
  await page.setViewportSize(SMALL_HINDI_PHONE.viewport)
  await page.addInitScript(
    (locale) => Object.defineProperty(navigator, 'languages', { value: [locale] }),
    SMALL_HINDI_PHONE.locale,
  )

  await page.goto('/sync')
  await expect(getButton(page, 'देखें')).toBeVisible()
  await captureScreen(page, 'sync/rejected-hindi')
  await tapButton(page, 'देखें')
  await captureScreen(page, 'sync/not-saved-hindi')
  await page.getByRole('button', { name: number }).click()
  await captureScreen(page, 'sync/not-saved-sheet-hindi')
})

test('first sync', async ({ page, shop }) => {
  await page.route('**/sync/pull?*', (route) =>
    route.continue({ url: route.request().url().replace('limit=500', 'limit=9') }),
  )
  const secondPage = new Promise<Route>((resolve) => void page.route(/since=/, resolve))
  await openAppAs(page, shop.email)
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '60')
  await captureScreen(page, 'sync/first-sync')

  await page.context().setOffline(true)
  await (await secondPage).abort('internetdisconnected')
  await expect(getButton(page, 'Retry')).toBeVisible()
  await captureScreen(page, 'sync/first-sync-offline')
})
