import path from 'node:path'

import { updateBusiness } from '@/features/businesses/business-service'
import { addStaffMember } from '@dev/node/staff'
import { OUTPUT_DIRECTORY } from '@dev/scripts/paths'
import { createTestInvoice, createTestItem, createTestParty } from '@dev/testing/factories'
import { addLetterhead, createWholesaleInvoice } from '@dev/testing/printed-invoices'

import { fillField, getButton, setPreviewSetting, signIn, tapButton } from '../support/app'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { getDocumentPreview } from '../support/document-steps'
import { createUniqueEmail, expect, getApiTransport, test } from '../support/fixtures'
import { choosePrinter, getPrintedReceipt, printReceipt } from '../support/printing-steps'

const LONG_NAME = 'Shree Siddhivinayak Wholesale Grain and Provision Merchants Co'

test('templates', async ({ page, shop, expectedErrors }) => {
  await addLetterhead(shop.context)
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await page.goto('/settings/templates')
  for (const name of ['Modern', 'Classic', 'Minimal', 'Bold']) {
    await page.getByRole('radio', { name }).click()
    await expect(getDocumentPreview(page).getByRole('img', { name: 'Logo' })).toBeVisible()
    await captureScreen(page, `printing/template-${name.toLowerCase()}`)
  }

  await setPreviewSetting(page, 'stalledSql', 'from "ledger_entries"')
  await page.reload()
  await expect(page.getByRole('heading', { name: 'Bill templates' })).toBeVisible()
  await captureScreen(page, 'printing/templates-loading')
  expectedErrors.push(/ledger_entries/)
  await setPreviewSetting(page, 'stalledSql', null)
  await setPreviewSetting(page, 'failingSql', 'from "ledger_entries"')
  await page.reload()
  await expect(getButton(page, 'Retry')).toBeVisible()
  await captureScreen(page, 'printing/templates-error')
})

test('printers', async ({ page, shop }) => {
  const invoice = await createWholesaleInvoice(shop.context)
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await page.goto(`/documents/${invoice.id}`)
  await expect(getDocumentPreview(page).getByText('Tax Invoice')).toBeVisible()
  await captureScreen(page, 'printing/preview')
  await tapButton(page, 'Print')
  await captureScreen(page, 'printing/menu')
  await tapButton(page, /^Print receipt/)
  await expect(getButton(page, 'Share PDF')).toBeInViewport()
  await captureScreen(page, 'printing/problem-noPrinter')
  await tapButton(page, 'Choose printer')
  await captureScreen(page, 'printing/printers-empty')
  for (const state of ['permissionDenied', 'bluetoothOff', 'noneFound', null, 'stalled']) {
    await setPreviewSetting(page, 'printer', state)
    await tapButton(page, 'Choose printer')
    await captureScreen(page, `printing/search-${state ?? 'found'}`)
    await tapButton(page, 'Close')
  }
  await setPreviewSetting(page, 'printer', null)
  await choosePrinter(page)
  await captureScreen(page, 'printing/printers')

  await page.goto(`/documents/${invoice.id}`)
  for (const problem of ['permissionDenied', 'bluetoothOff', 'unreachable']) {
    await setPreviewSetting(page, 'printer', problem)
    await printReceipt(page)
    await expect(getButton(page, 'Share PDF')).toBeInViewport()
    await captureScreen(page, `printing/problem-${problem}`)
    await tapButton(page, 'Close')
  }
})

test('receipts', async ({ page, shop }) => {
  await page.setViewportSize({ width: 480, height: 1800 })
  await addLetterhead(shop.context)
  const invoices = {
    text: await createWholesaleInvoice(shop.context),
    raster: await createWholesaleInvoice(shop.context, { lineCount: 4 }),
  }
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await page.goto(`/documents/${invoices.text.id}`)
  await expect(getDocumentPreview(page).getByRole('img', { name: 'Logo' })).toBeVisible()
  await choosePrinter(page)
  for (const width of [58, 80]) {
    await page.goto('/settings/printers')
    await page.getByRole('radio', { name: `${width} mm` }).click()
    await expect(page.getByRole('radio', { name: `${width} mm` })).toBeChecked()
    for (const [mode, invoice] of Object.entries(invoices)) {
      await page.goto(`/documents/${invoice.id}?afterSave=print`)
      await getPrintedReceipt(page).screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          'screenshots',
          'printing',
          `receipt-${width}-${mode}.png`,
        ),
      })
    }
  }
})

test('labels', async ({ page, shop }) => {
  await createTestItem(shop.context)
  await createTestItem(shop.context, { name: 'Tea 250 g', barcode: '8900000000012' })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await page.goto('/labels')
  await expect(getButton(page, 'Add item')).toBeVisible()
  await captureScreen(page, 'printing/labels-empty')
  for (const name of [/^Steel Kettle/, /^Tea/]) {
    await tapButton(page, 'Add item')
    await tapButton(page, name)
  }
  await captureScreen(page, 'printing/labels')
  await fillField(page, 'Labels for Tea 250 g', '5000')
  await fillField(page, 'Labels already used on the first sheet', '40')
  await tapButton(page, 'Print')
  await captureScreen(page, 'printing/labels-invalid')
})

test('printing as a cashier', async ({ page, shop }) => {
  const email = createUniqueEmail()
  const item = await createTestItem(shop.context)
  const invoice = await createTestInvoice(shop.context, { item })
  await shop.context.syncNow()
  await addStaffMember(getApiTransport(), shop.context, {
    email,
    role: 'cashier',
    storeIds: [shop.context.storeId],
  })
  await signIn(page, email)
  await choosePrinter(page)
  await captureScreen(page, 'printing/cashier-printers')

  await page.goto(`/documents/${invoice.id}`)
  await expect(getDocumentPreview(page).getByText('Tax Invoice')).toBeVisible()
  await tapButton(page, 'Print')
  await captureScreen(page, 'printing/cashier-menu')
  await tapButton(page, /^Print receipt/)
  await expect(getPrintedReceipt(page)).toContainText(invoice.number)

  await page.goto(`/labels?itemId=${item.id}`)
  await tapButton(page, 'Print')
  await expect(page.getByText('Ask the owner to add one.')).toBeVisible()
  await captureScreen(page, 'printing/cashier-labels')
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)

  test('long names and large amounts', async ({ page, shop }) => {
    await addLetterhead(shop.context)
    await updateBusiness(shop.context, { name: LONG_NAME })
    const item = await createTestItem(shop.context, {
      name: LONG_NAME,
      salePricePaise: 99_999_999_900,
      priceIncludesTax: true,
    })
    const party = await createTestParty(shop.context, { name: LONG_NAME, address: 'Pune' })
    const invoice = await createTestInvoice(shop.context, { item, party })
    await shop.context.syncNow()
    await signIn(page, shop.email)

    await page.goto(`/documents/${invoice.id}?afterSave=print`)
    await expect(getButton(page, 'PDF भेजें')).toBeVisible()
    await captureScreen(page, 'printing/hindi-problem')
    await page.getByRole('dialog').getByRole('button', { name: 'बंद करें' }).click()
    await page.locator('iframe').evaluate((frame) => frame.scrollIntoView())
    await captureScreen(page, 'printing/hindi-preview')
    await page.goto('/settings/printers')
    await tapButton(page, 'प्रिंटर चुनें')
    await tapButton(page, /^Counter printer/)
    await expect(getButton(page, 'टेस्ट प्रिंट')).toBeVisible()
    await captureScreen(page, 'printing/hindi-printers')
    await page.goto('/settings/templates')
    await page.getByRole('radio', { name: 'बोल्ड' }).click()
    await captureScreen(page, 'printing/hindi-templates')
    await page.goto(`/labels?itemId=${item.id}`)
    await expect(getButton(page, 'PDF भेजें')).toBeVisible()
    await captureScreen(page, 'printing/hindi-labels')
  })
})
