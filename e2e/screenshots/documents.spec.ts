import type { Page, Route } from '@playwright/test'
import { noop } from 'es-toolkit'

import { getToday } from '@/features/businesses/service-context'
import { cancelDocument } from '@/features/documents/document-service'
import { requestNumbers } from '@/features/numbering/number-reservation'
import { addDaysToDate } from '@/lib/dates'
import { addStaffMember } from '@dev/node/staff'
import {
  createTestDocument,
  createTestInvoice,
  createTestItem,
  createTestParty,
  recordTestPayment,
} from '@dev/testing/factories'
import { createLinkedDocument } from '@dev/testing/linked-documents'

import {
  chooseOption,
  getButton,
  openTab,
  setPreviewSetting,
  signIn,
  tapButton,
} from '../support/app'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import {
  cancelOpenDocument,
  chooseDocumentAction,
  getDocumentRow,
  openDocument,
} from '../support/document-steps'
import { addGroceries, createGroceries, saveBill } from '../support/editor-steps'
import { createUniqueEmail, expect, getApiTransport, test, type Shop } from '../support/fixtures'

const DOCUMENT_QUERY_FRAGMENT = 'partlyConverted'
const HISTORY_URL = '**/businesses/*/documents/*/history*'

async function createTrade({ context }: Shop) {
  const lines = (await createGroceries(context)).map((item) => ({ item, quantityMilli: 12_000 }))
  const today = getToday(context)
  const party = await createTestParty(context, {
    creditDays: 15,
    address: 'Shop 3, Station Road, Pune',
  })
  const khan = await createTestParty(context, { name: 'Khan Tea House' })
  const hotel = await createTestParty(context, { name: 'Hotel Annapurna', creditDays: 15 })
  await requestNumbers(context, 'sales_order', today)
  await requestNumbers(context, 'sales_return', today)
  await context.syncNow()

  await createTestInvoice(context, {
    party: khan,
    lines: lines.slice(1),
    date: addDaysToDate(today, -3),
  })
  await cancelDocument(context, (await createTestInvoice(context, { lines: lines.slice(2) })).id)
  const invoice = await createTestInvoice(context, { party, lines })
  await recordTestPayment(context, party, 500_000, { mode: 'upi' })
  const order = await createTestDocument(context, 'sales_order', { party: hotel, lines })
  const delivery = await createLinkedDocument(context, order, 'invoice', {
    quantitiesMilli: [5000, 12_000, 0],
  })
  const salesReturn = await createLinkedDocument(context, delivery, 'sales_return', {
    quantitiesMilli: [1000, 0],
  })
  await createTestInvoice(context, { item: lines[0]!.item })
  await context.syncNow()
  return { invoice, order, salesReturn }
}

async function captureDocument(page: Page, name: string) {
  await page.locator('iframe:visible').contentFrame().getByRole('table').first().waitFor()
  await captureScreen(page, `documents/${name}`)
}

function failRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 500 })
}

test('bills list', async ({ page, shop }) => {
  const { invoice } = await createTrade(shop)
  await signIn(page, shop.email)
  await openTab(page, 'Bills')
  await getDocumentRow(page, invoice.number).waitFor()
  await captureScreen(page, 'documents/list')
  await tapButton(page, 'Create new')
  await captureScreen(page, 'documents/new-types')
  await tapButton(page, 'Close')
  await chooseOption(page, 'Type', 'Sales order')
  await captureScreen(page, 'documents/list-orders')
  await tapButton(page, 'Search')
  await page.getByRole('searchbox').fill('Patil')
  await getButton(page, 'Clear filters').waitFor()
  await captureScreen(page, 'documents/list-no-match')
})

test('bills list without rows', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(/Simulated SQLite failure|Failed query/)
  await signIn(page, shop.email)
  await setPreviewSetting(page, 'stalledSql', DOCUMENT_QUERY_FRAGMENT)
  await openTab(page, 'Bills')
  await captureScreen(page, 'documents/list-loading')
  await setPreviewSetting(page, 'failingSql', DOCUMENT_QUERY_FRAGMENT)
  await setPreviewSetting(page, 'stalledSql', null)
  await getButton(page, 'Retry').waitFor()
  await captureScreen(page, 'documents/list-error')
  await setPreviewSetting(page, 'failingSql', null)
  await tapButton(page, 'Retry')
  await getButton(page, 'Create your first invoice').waitFor()
  await captureScreen(page, 'documents/list-empty')
  await page.goto('/documents/missing')
  await getButton(page, 'Retry').waitFor()
  await captureScreen(page, 'documents/view-missing')
})

test('invoice', async ({ page, context, shop }) => {
  const { invoice } = await createTrade(shop)
  await signIn(page, shop.email)
  await openTab(page, 'Bills')
  await getDocumentRow(page, invoice.number).waitFor()
  await setPreviewSetting(page, 'stalledSql', DOCUMENT_QUERY_FRAGMENT)
  await getDocumentRow(page, invoice.number).click()
  await captureScreen(page, 'documents/view-loading')
  await setPreviewSetting(page, 'stalledSql', null)
  await captureDocument(page, 'invoice')
  await tapButton(page, 'Create return or note')
  await captureScreen(page, 'documents/return-types')
  await tapButton(page, 'Close')
  await tapButton(page, 'More options')
  await captureScreen(page, 'documents/menu')
  await tapButton(page, 'Cancel bill')
  await captureScreen(page, 'documents/cancel')
  await tapButton(page, 'Keep it')
  await context.setOffline(true)
  await cancelOpenDocument(page, 'Billed to the wrong party')
  await captureDocument(page, 'cancelled')
  await tapButton(page, 'Back')
  await expect(page.getByRole('img', { name: 'Not synced yet' })).toBeVisible()
  await captureScreen(page, 'documents/list-offline')
})

test('linked documents', async ({ page, shop }) => {
  const { order, salesReturn } = await createTrade(shop)
  await signIn(page, shop.email)
  await openDocument(page, salesReturn.number)
  await captureDocument(page, 'return')
  await tapButton(page, 'Back')
  await openDocument(page, order.number)
  await captureDocument(page, 'order')
  await getButton(page, /Invoice · /).scrollIntoViewIfNeeded()
  await captureScreen(page, 'documents/order-links')
  await tapButton(page, 'Convert')
  await captureScreen(page, 'documents/convert')
})

test('exchange', async ({ page, shop: { context, email } }) => {
  const [item] = await createGroceries(context)
  const party = await createTestParty(context, { name: 'Asha Patil' })
  const invoice = await createTestInvoice(context, { party, item })
  await recordTestPayment(context, party, invoice.grandTotalPaise)
  const salesReturn = await createLinkedDocument(context, invoice, 'sales_return')
  await context.syncNow()
  await signIn(page, email)
  await openDocument(page, salesReturn.number)
  await captureDocument(page, 'exchange')
  await tapButton(page, 'Exchange for other items')
  await addGroceries(page)
  await captureScreen(page, 'documents/exchange-bill')
  await saveBill(page)
  await captureDocument(page, 'just-saved')
})

test('history that is loading, failed or not synced', async ({ page, shop, expectedErrors }) => {
  // The server answers 404 for the history of a bill that it has not received.
  expectedErrors.push(/status of (404|500)/)
  const invoice = await createTestInvoice(shop.context)
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openDocument(page, invoice.number)
  await page.route('**/sync/push', failRequest)
  await cancelOpenDocument(page)
  await chooseDocumentAction(page, 'History')
  await expect(page.getByText(/^Your latest change/)).toBeVisible()
  await captureScreen(page, 'documents/history-unsynced')
  await tapButton(page, 'Back')
  await chooseDocumentAction(page, 'Duplicate')
  await saveBill(page, 'Cash')
  await chooseDocumentAction(page, 'History')
  await expect(page.getByText('Not synced yet')).toBeVisible()
  await captureScreen(page, 'documents/history-empty')
  await page.route(HISTORY_URL, failRequest)
  await page.reload()
  await getButton(page, 'Retry').waitFor()
  await captureScreen(page, 'documents/history-error')
  await page.route(HISTORY_URL, noop)
  await page.reload()
  await page.getByRole('heading', { name: 'History' }).waitFor()
  await captureScreen(page, 'documents/history-loading')
})

test('as a cashier', async ({ page, shop }) => {
  const { invoice } = await createTrade(shop)
  const email = createUniqueEmail()
  await addStaffMember(getApiTransport(), shop.context, {
    email,
    role: 'cashier',
    storeIds: [shop.context.storeId],
  })
  await signIn(page, email)
  await openDocument(page, invoice.number)
  await expect(getButton(page, 'Edit')).toBeHidden()
  await tapButton(page, 'More options')
  await captureScreen(page, 'documents/menu-cashier')
  await expect(getButton(page, /Cancel bill|History/)).toHaveCount(0)
  await page.goto('/bills?ledgerType=purchase&period=lastFiscalYear&type=purchase_bill')
  await getButton(page, 'Period: Last year').waitFor()
  await expect(page.getByRole('tab', { name: 'Purchases' })).toBeHidden()
  await captureScreen(page, 'documents/list-cashier-empty-period')
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)

  test('long name and amount', async ({ page, shop }) => {
    const { context } = shop
    await createTrade(shop)
    const party = await createTestParty(context, {
      name: 'Shri Siddhivinayak Wholesale Kirana and General Merchants Co',
    })
    const item = await createTestItem(context, {
      salePricePaise: 99_999_999_900,
      priceIncludesTax: true,
    })
    const invoice = await createTestInvoice(context, {
      party,
      item,
      payments: [{ mode: 'bank', amountPaise: 11_111_111_100 }],
    })
    await context.syncNow()
    await signIn(page, shop.email)
    await openTab(page, 'बिल')
    await getDocumentRow(page, invoice.number).waitFor()
    await captureScreen(page, 'documents/list-hindi')
    await getDocumentRow(page, invoice.number).click()
    await captureDocument(page, 'invoice-hindi')
  })
})
