import type { Page } from '@playwright/test'

import { updateBusiness } from '@/features/businesses/business-service'
import { addStaffMember } from '@dev/node/staff'
import {
  createTestInvoice,
  createTestItem,
  createTestParty,
  recordTestPayment,
} from '@dev/testing/factories'
import { createLinkedDocument } from '@dev/testing/linked-documents'

import {
  chooseOption,
  fillField,
  getButton,
  setPreviewSetting,
  signIn,
  tapButton,
} from '../support/app'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import {
  addGroceries,
  chooseParty,
  createGroceries,
  openLine,
  submitSheet,
} from '../support/editor-steps'
import { expect, getApiTransport, test, type Shop } from '../support/fixtures'

async function openEditor(page: Page, { context, email }: Shop, path = 'new'): Promise<void> {
  await context.syncNow()
  await signIn(page, email)
  await page.goto(`/documents/${path}`)
}

async function captureEditor(page: Page, name: string): Promise<void> {
  await getButton(page, 'Bill options').waitFor()
  await captureScreen(page, `editor/${name}`)
}

test('counter sale', async ({ page, shop }) => {
  await createGroceries(shop.context)
  await updateBusiness(shop.context, { upiId: 'guptastore@upi' })
  await openEditor(page, shop)
  await captureEditor(page, 'empty')
  await addGroceries(page)
  await tapButton(page, 'One more Detergent 1 kg')
  await openLine(page, 'Toor Dal')
  await fillField(page, 'Sell by amount', '210')
  await captureScreen(page, 'editor/line')
  await tapButton(page, 'Done')
  await captureEditor(page, 'sale')
  await tapButton(page, 'Split / Credit')
  await fillField(page, 'UPI', '700')
  await captureScreen(page, 'editor/split-unpaid')
  await fillField(page, 'Cash given', '500')
  await captureScreen(page, 'editor/split')
  await page.getByRole('checkbox', { name: 'Show QR' }).check()
  await captureScreen(page, 'editor/split-qr')
  await tapButton(page, 'Close')
  await captureScreen(page, 'editor/discard')
  await tapButton(page, 'Discard')
  await tapButton(page, 'UPI')
  await captureScreen(page, 'editor/upi')
  await tapButton(page, 'Close')
  await tapButton(page, 'Scan')
  await fillField(page, 'Type the barcode', '8901234567890')
  await page.keyboard.press('Enter')
  await captureScreen(page, 'editor/scanner')
  await tapButton(page, 'Done')
  await tapButton(page, 'Hold')
  await tapButton(page, 'On hold · 1')
  await captureScreen(page, 'editor/held')
  await tapButton(page, /^Delete the held bill/)
  await captureScreen(page, 'editor/held-deletion')
})

test('credit invoice, as a cashier', async ({ page, shop: { context } }) => {
  const [rice] = await createGroceries(context)
  const party = await createTestParty(context, { creditDays: 15 })
  await createTestInvoice(context, { party, lines: [{ item: rice!, ratePaise: 60_000 }] })
  await recordTestPayment(context, party, 90_000)
  const email = `cashier-${context.businessId}@example.com`
  await context.syncNow()
  await addStaffMember(getApiTransport(), context, {
    email,
    role: 'cashier',
    storeIds: [context.storeId],
  })
  await openEditor(page, { context, email })
  await chooseParty(page, 'Sharma Traders')
  await addGroceries(page)
  await tapButton(page, 'Discount')
  await submitSheet(page, { Discount: '5000' })
  await captureScreen(page, 'editor/discount-error')
  await submitSheet(page, { Discount: '50' })
  await tapButton(page, 'Charges')
  await tapButton(page, 'Delivery')
  await captureScreen(page, 'editor/charge')
  await submitSheet(page, { Amount: '40' })
  await tapButton(page, 'Notes')
  await captureScreen(page, 'editor/notes')
  await submitSheet(page, { Notes: 'Deliver after 5 pm' })
  await captureEditor(page, 'party')
  await tapButton(page, 'Bill options')
  await captureScreen(page, 'editor/options')
  await tapButton(page, 'Close')
  await tapButton(page, 'Search or add an item')
  await captureScreen(page, 'editor/search')
  await tapButton(page, 'Add to this bill only')
  await tapButton(page, 'Done')
  await captureScreen(page, 'editor/free-text-error')
  await submitSheet(page, { Description: 'Wedding hamper', Rate: '60000' })
  await tapButton(page, 'Save')
  await captureScreen(page, 'editor/buyer')
})

test('purchases, notes and edits', async ({ page, shop }) => {
  const items = await createGroceries(shop.context)
  const party = await createTestParty(shop.context)
  const lines = items.map((item) => ({ item, quantityMilli: 4000 }))
  const invoice = await createTestInvoice(shop.context, { party, lines })
  await createLinkedDocument(shop.context, invoice, 'sales_return', {
    quantitiesMilli: [1000, 0, 0],
  })
  await createTestItem(shop.context, { name: 'Sugar', unit: 'KGS', purchasePricePaise: null })
  await recordTestPayment(shop.context, party, 296_000)
  await openEditor(page, shop, 'new?type=purchase_bill')
  await addGroceries(page)
  await tapButton(page, /^Supplier’s bill/)
  await captureScreen(page, 'editor/supplier-bill')
  await submitSheet(page, { 'Bill number': 'MW/4471' })
  await tapButton(page, 'Round off')
  await captureScreen(page, 'editor/round-off')
  await submitSheet(page, { 'Round off': '-0.80' })
  await captureEditor(page, 'purchase')
  await tapButton(page, /Choose party$/)
  await captureScreen(page, 'editor/party-picker')
  await tapButton(page, 'New supplier')
  await fillField(page, 'Name', 'Agarwal Grains')
  await fillField(page, 'Credit days', '15')
  await captureScreen(page, 'editor/new-party')
  await tapButton(page, 'Save party')
  await tapButton(page, 'Add Sugar')
  await expect(page.getByText('No rate')).toBeVisible()
  await captureEditor(page, 'no-rate')
  await page.goto(`/documents/new?type=credit_note&sourceId=${invoice.id}`)
  await captureEditor(page, 'credit-note')
  await openLine(page, 'Toor Dal')
  await getButton(page, 'Only this item').waitFor()
  await captureScreen(page, 'editor/return-line')
  await page.goto(`/documents/${invoice.id}/edit`)
  await captureEditor(page, 'edit-locked')
  await tapButton(page, 'One less Toor Dal')
  await tapButton(page, 'Save')
  await page.getByRole('alertdialog').waitFor()
  await captureScreen(page, 'editor/edit-paid')
})

test('notices, loading and error', async ({ page, shop }) => {
  await updateBusiness(shop.context, { gstin: null })
  await openEditor(page, shop)
  await tapButton(page, 'Bill options')
  await page.context().setOffline(true)
  await chooseOption(page, 'Type', 'Quotation')
  await tapButton(page, 'Done')
  await expect(page.getByText(/^Offline: this bill/)).toBeVisible()
  await captureEditor(page, 'notices')
  await tapButton(page, 'Fix')
  await captureScreen(page, 'editor/gstin')
  await page.context().setOffline(false)
  await setPreviewSetting(page, 'stalledSql', '"drafts"')
  await page.reload()
  await page.getByRole('heading', { name: 'New invoice' }).waitFor()
  await captureScreen(page, 'editor/loading')
  await setPreviewSetting(page, 'stalledSql', null)
  await page.goto('/documents/unknown/edit')
  await getButton(page, 'Retry').waitFor()
  await captureScreen(page, 'editor/error')
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)

  test('usual and extreme values', async ({ page, shop }) => {
    await createGroceries(shop.context)
    const name = 'Shree Mahalakshmi Wholesale Kirana and General Merchants LLP'
    await createTestItem(shop.context, {
      name,
      salePricePaise: 99_99_99_999_00,
      priceIncludesTax: true,
    })
    const party = await createTestParty(shop.context, { name })
    await openEditor(page, shop)
    await tapButton(page, 'Basmati Rice 5 kg जोड़ें')
    await tapButton(page, 'Toor Dal जोड़ें')
    await captureScreen(page, 'editor/hindi')
    await page.goto(`/documents/new?partyId=${party.id}`)
    await tapButton(page, `${name} जोड़ें`)
    await captureScreen(page, 'editor/hindi-extreme')
    await tapButton(page, 'पेमेंट')
    await captureScreen(page, 'editor/hindi-split')
  })
})
