import { updateBusiness } from '@/features/businesses/business-service'
import { getToday } from '@/features/businesses/service-context'
import { toDraftLine } from '@/features/documents/document-draft'
import { cancelDocument } from '@/features/documents/document-service'
import { formatPeriod } from '@/i18n/date-format'
import * as hi from '@/i18n/hi'
import { resolvePeriod } from '@/lib/date-ranges'
import {
  createTestDocument,
  createTestInvoice,
  createTestItem,
  createTestParty,
} from '@dev/testing/factories'
import { editTestDocument } from '@dev/testing/linked-documents'

import {
  chooseOption,
  getButton,
  openTab,
  setPreviewSetting,
  signIn,
  tapButton,
} from '../support/app'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { chooseDocumentAction, openDocument } from '../support/document-steps'
import { expect, test, type Shop } from '../support/fixtures'
import { captureSheet } from '../support/report-steps'

async function createEditedInvoice({ context }: Shop, name: string, salePricePaise: number) {
  const item = await createTestItem(context, {
    name,
    salePricePaise,
    priceIncludesTax: true,
    hsnSac: null,
  })
  const party = await createTestParty(context, { name, stateCode: '29' })
  const invoice = await createTestInvoice(context, { item, party })
  return editTestDocument(context, invoice, {
    lines: [{ ...toDraftLine(invoice.lines[0]!), quantityMilli: 2000, discountBps: 6000 }],
    charges: [{ id: context.generateId(), label: 'Delivery', amountPaise: 5000, taxRateBps: 1800 }],
  })
}

test('filing', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(/Simulated SQLite failure/)
  await createEditedInvoice(shop, 'Steel Kettle', 118_000)
  await createTestDocument(shop.context, 'purchase_bill', {
    item: await createTestItem(shop.context, { name: 'Steel Plate' }),
    party: await createTestParty(shop.context, { type: 'supplier', name: 'Pune Metal Mart' }),
  })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openTab(page, 'More')
  await tapButton(page, /^Reports/)
  await tapButton(page, /^Send month to accountant/)
  await tapButton(page, /^Fix before filing/)
  await captureScreen(page, 'gst/nothing-to-fix')
  await tapButton(page, 'Back')

  await setPreviewSetting(page, 'stalledSql', 'AS rowCount')
  await chooseOption(page, 'Period', formatPeriod(resolvePeriod('month', getToday(shop.context))))
  await captureScreen(page, 'gst/filing-loading')
  await setPreviewSetting(page, 'failingSql', 'AS rowCount')
  await setPreviewSetting(page, 'stalledSql', null)
  await captureScreen(page, 'gst/filing-error')
  await setPreviewSetting(page, 'failingSql', null)
  await tapButton(page, 'Retry')
  await captureScreen(page, 'gst/filing')
  await captureSheet(page, /^Period: /, 'gst/period-sheet')
  await captureSheet(page, /^How often you file: /, 'gst/frequency-sheet')
  await tapButton(page, /^Fix before filing/)
  await expect(page.getByRole('heading', { name: 'No HSN or SAC' })).toBeVisible()
  await captureScreen(page, 'gst/problems')
  await tapButton(page, 'Back')
  await tapButton(page, /^GSTR-1 at a glance/)
  await captureSheet(page, 'Share', 'gst/gstr1-share-sheet')
  await tapButton(page, 'Back')
  await tapButton(page, 'Send month to accountant')
  await expect(getButton(page, 'Share')).toBeVisible()
  await captureScreen(page, 'gst/export-warning')
  await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')])
})

test('filing a quarter without a GSTIN', async ({ page, shop }) => {
  await updateBusiness(shop.context, { gstin: null })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await page.goto('/reports/gst-filing')
  await chooseOption(page, 'How often you file', 'Quarterly')
  await captureScreen(page, 'gst/filing-without-gstin')
  await tapButton(page, 'Add GSTIN')
  await expect(page).toHaveURL('/settings/business')
})

test('locking', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await page.goto('/reports/gst-filing')
  await tapButton(page, /^Lock the books/)
  await captureScreen(page, 'gst/books-open')
  await tapButton(page, 'Lock the books')
  await captureScreen(page, 'gst/lock-dialog')
  await tapButton(page, 'Lock')
  await expect(getButton(page, 'Unlock')).toBeVisible()
  await captureScreen(page, 'gst/books-locked')
  await tapButton(page, 'Unlock')
  await captureScreen(page, 'gst/unlock-dialog')
})

test('history', async ({ page, shop }) => {
  const invoice = await createEditedInvoice(shop, 'Steel Kettle', 118_000)
  await cancelDocument(shop.context, invoice.id, 'Ordered twice')
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openDocument(page, invoice.number)
  await chooseDocumentAction(page, 'History')
  await captureScreen(page, 'gst/history')
  await tapButton(page, 'Back')
  await page.context().setOffline(true)
  await chooseDocumentAction(page, 'History')
  await expect(getButton(page, 'Retry')).toBeVisible()
  await captureScreen(page, 'gst/history-offline')
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)

  test('long names and large amounts', async ({ page, shop }) => {
    const name = 'Shree Siddhivinayak Wholesale Kirana and General Merchandise'
    const invoice = await createEditedInvoice(shop, name, 99_999_999_900)
    await shop.context.syncNow()
    await signIn(page, shop.email)
    await page.goto('/reports/gst-filing')
    await tapButton(page, new RegExp(`^${hi.common.period.title}`))
    await page.getByRole('dialog').getByRole('radio').first().click()
    await captureScreen(page, 'gst/hindi-filing')
    await tapButton(page, new RegExp(`^${hi.reportTitles['gstr3b-summary'].title}`))
    await captureScreen(page, 'gst/hindi-gstr3b')
    await tapButton(page, new RegExp(`^${hi.reportColumns.outputTaxPaise}`))
    await captureScreen(page, 'gst/hindi-gstr1')
    await tapButton(page, /B2CL/)
    await captureScreen(page, 'gst/hindi-b2c-large')
    await page.goto(`/documents/${invoice.id}/history`)
    await expect(page.getByText(invoice.number)).toBeVisible()
    await captureScreen(page, 'gst/hindi-history')
  })
})
