import type { Page } from '@playwright/test'

import { documents } from '@/db/schema'
import { requireRecord } from '@/features/sync/record-repository'
import { createTestItem } from '@dev/testing/factories'
import { addLetterhead, createWholesaleInvoice, LOGO_BASE64 } from '@dev/testing/printed-invoices'

import { fillField, getButton, setPreviewSetting, signIn, tapButton } from './support/app'
import { getDocumentPreview } from './support/document-steps'
import { createSale, enterSale } from './support/editor-steps'
import { expect, test, type Shop } from './support/fixtures'
import {
  choosePrinter,
  getPrintedReceipt,
  printReceipt,
  scanCode,
  sharePdf,
} from './support/printing-steps'

const FIRST_INVOICE_FILE_NAME = /^INV-\d\d-\d\d-0001\.pdf$/

/** The third line has a Hindi name. */
async function signInWithInvoice(page: Page, shop: Shop, lineCount = 2): Promise<string> {
  await addLetterhead(shop.context)
  const invoice = await createWholesaleInvoice(shop.context, { lineCount })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  return `/documents/${invoice.id}`
}

async function signInWithAutomaticPrinting(page: Page, shop: Shop): Promise<void> {
  await createTestItem(shop.context, { openingQuantityMilli: 10_000 })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await choosePrinter(page)
  const automaticSwitch = page.getByRole('switch', { name: 'Print automatically after a sale' })
  await automaticSwitch.click()
  await expect(automaticSwitch).toBeChecked()
  await page.goto('/')
}

test('a PDF shared offline has the document number as its name, and the logo', async ({
  page,
  shop,
}) => {
  await page.goto(await signInWithInvoice(page, shop))
  await expect(getDocumentPreview(page).getByRole('img', { name: 'Logo' })).toBeVisible()
  await page.context().setOffline(true)

  const { fileName, html } = await sharePdf(page, 'Share')

  expect(fileName).toMatch(FIRST_INVOICE_FILE_NAME)
  expect(html.includes(`data:image/png;base64,${LOGO_BASE64}`)).toBe(true)
})

test('all three copies of an invoice go to the A4 print dialog', async ({ page, shop }) => {
  await page.goto(await signInWithInvoice(page, shop))

  await tapButton(page, 'Print')
  await tapButton(page, 'Print all GST copies on A4')

  await expect(page.frameLocator('#print-job').getByText('Tax Invoice')).toHaveCount(3)
})

test('a sale prints automatically', async ({ page, shop }) => {
  await signInWithAutomaticPrinting(page, shop)

  await createSale(page, { itemName: 'Steel Kettle' })

  await expect(getPrintedReceipt(page)).toContainText('Total Rs.1,180.00')
})

test('a sale that fails to print survives a restart, syncs and reprints', async ({
  page,
  shop,
}) => {
  await signInWithAutomaticPrinting(page, shop)
  await setPreviewSetting(page, 'printer', 'unreachable')
  await enterSale(page, { itemName: 'Steel Kettle' })
  await tapButton(page, 'Cash')
  await expect(page.getByRole('dialog', { name: 'The printer is not responding' })).toBeVisible()

  await setPreviewSetting(page, 'printer', null)
  await page.goto(new URL(page.url()).pathname)
  await printReceipt(page)

  await expect(getPrintedReceipt(page)).toContainText('Steel Kettle')
  await expect(async () => {
    await shop.context.syncNow()
    expect(await shop.context.database.$count(documents)).toBe(1)
  }).toPass()
})

test('each printer problem is named and offers the PDF', async ({ page, shop }) => {
  const invoicePath = await signInWithInvoice(page, shop)
  async function expectProblem(title: string) {
    await printReceipt(page)
    await expect(getButton(page.getByRole('dialog', { name: title }), 'Share PDF')).toBeVisible()
    expect((await sharePdf(page, 'Share PDF')).fileName).toMatch(FIRST_INVOICE_FILE_NAME)
  }
  await page.goto(invoicePath)
  await expectProblem('No printer chosen')

  await choosePrinter(page)
  await page.goto(invoicePath)
  const titles = {
    permissionDenied: 'Bluetooth is not allowed',
    bluetoothOff: 'Bluetooth is off',
    unreachable: 'The printer is not responding',
  }
  for (const [problem, title] of Object.entries(titles)) {
    await setPreviewSetting(page, 'printer', problem)
    await expectProblem(title)
  }
})

test.describe('at the resolution of the printer', () => {
  test.use({ viewport: { width: 390, height: 1800 }, deviceScaleFactor: 1.6 })

  test('a receipt with Hindi prints as bitmaps, with a UPI QR that scans', async ({
    page,
    shop,
  }) => {
    const invoicePath = await signInWithInvoice(page, shop, 3)
    await choosePrinter(page)

    await page.goto(`${invoicePath}?afterSave=print`)

    await expect(getPrintedReceipt(page)).toHaveText('')
    expect(await scanCode(getPrintedReceipt(page))).toContain('am=8251.00')
  })
})

test('the chosen template becomes the default of the business', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await page.goto('/settings/templates')

  await page.getByRole('radio', { name: 'Classic' }).click()
  await tapButton(page, 'Use Classic for new bills')

  await expect(async () => {
    await shop.context.syncNow()
    const business = await requireRecord(shop.context.database, 'business', shop.context.businessId)
    expect(business.defaultTemplateId).toBe('classic')
  }).toPass()
})

test('an item without a barcode gets one on its labels', async ({ page, shop }) => {
  const item = await createTestItem(shop.context)
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await page.goto(`/labels?itemId=${item.id}`)

  await fillField(page, 'Labels for Steel Kettle', '3')
  const { html } = await sharePdf(page, 'Share PDF')

  expect(html.match(/>20\d{11}</g)).toHaveLength(3)
})
