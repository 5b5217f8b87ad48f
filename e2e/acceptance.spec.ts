import type { Page } from '@playwright/test'

import {
  createTestDocument,
  createTestInvoice,
  createTestItem,
  createTestParty,
} from '@dev/testing/factories'

import { expectFigure, getButton, openTab, signIn, tapButton } from './support/app'
import {
  addShopStaff,
  addShopStore,
  openSwitcher,
  signInWithEmailCode,
  submitNewBusiness,
} from './support/auth-steps'
import {
  cancelOpenDocument,
  convertOpenDocument,
  expectDocumentStatus,
  getDocumentPreview,
  getDocumentRow,
  openDocument,
} from './support/document-steps'
import {
  createSale,
  enterSale,
  expectLineQuantity,
  saveBill,
  startSale,
} from './support/editor-steps'
import { createUniqueEmail, expect, test, type Shop } from './support/fixtures'
import {
  addItem,
  expectStock,
  getStockLedgerRow,
  openItem,
  presentBarcode,
} from './support/item-steps'
import {
  addParty,
  enterParty,
  expectAmountToCollect,
  expectPartyRefused,
  recordDocumentPayment,
} from './support/party-steps'
import { getLockScreen, sendToBackground, turnOnAppLock } from './support/settings-steps'

const itemName = 'Steel Kettle'
const partyName = 'Sharma Traders'

async function openShop(page: Page, shop: Shop) {
  await shop.context.syncNow()
  await signIn(page, shop.email)
}

function getPrintedTotal(page: Page, label: string) {
  return getDocumentPreview(page).locator(`dt:text-is("${label}") + dd`)
}

function getPrintedRow(page: Page, text: RegExp) {
  return getDocumentPreview(page).getByRole('row', { name: text })
}

test('check 1: a new user signs in, creates a business and sees zeros in Main', async ({
  page,
}) => {
  await signInWithEmailCode(page, createUniqueEmail())
  await submitNewBusiness(page, 'Gupta General Store')

  await expect(getButton(page, 'Store: Main')).toBeVisible()
  for (const label of [
    "Today's sales",
    'Gross profit',
    'To collect',
    'To pay',
    'Sales',
    'Purchases',
    'Expenses',
  ]) {
    await expectFigure(page, label, '₹0')
  }
})

test('check 2: an invoice within the state has CGST 90, SGST 90 and total 1,180', async ({
  page,
  shop,
}) => {
  await signIn(page, shop.email)
  await addItem(page, { name: itemName, salePrice: '1000', taxRate: '18%' })
  await addParty(page, { name: partyName, stateName: 'Maharashtra' })
  await openTab(page, 'Home')

  await enterSale(page, { itemName, partyName })
  await expectFigure(page, 'CGST', '₹90.00')
  await saveBill(page)

  await expect(getPrintedTotal(page, 'CGST')).toHaveText('90.00')
  await expect(getPrintedTotal(page, 'SGST')).toHaveText('90.00')
  await expect(getPrintedTotal(page, 'Total')).toHaveText('₹1,180.00')
})

test('check 3: an invoice to another state has IGST 180', async ({ page, shop }) => {
  await createTestItem(shop.context)
  await openShop(page, shop)
  await addParty(page, { name: partyName, stateName: 'Karnataka' })
  await openTab(page, 'Home')

  await createSale(page, { itemName, partyName })

  await expect(getPrintedTotal(page, 'IGST')).toHaveText('180.00')
  await expect(getPrintedTotal(page, 'CGST')).toHaveCount(0)
})

test('check 4: selling 3 of 10 leaves 7, and the ledger shows −3', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await addItem(page, { name: itemName, salePrice: '1000', openingStock: '10' })
  await openTab(page, 'Home')

  await createSale(page, { itemName, quantity: '3' })

  await tapButton(page, 'Back')
  await openItem(page, itemName)
  await expectStock(page, '7 pieces')
  await expect(getStockLedgerRow(page, '−3 pieces')).toBeVisible()
})

test('check 5: cancelling the invoice returns the stock to 10', async ({ page, shop }) => {
  const item = await createTestItem(shop.context, { openingQuantityMilli: 10_000 })
  const invoice = await createTestInvoice(shop.context, { item, quantityMilli: 3000 })
  await openShop(page, shop)

  await openDocument(page, invoice.number)
  await cancelOpenDocument(page, 'Billed twice')

  await tapButton(page, 'Back')
  await openItem(page, itemName)
  await expectStock(page, '10 pieces')
})

test('check 6: ₹500 against ₹1,180 makes it partial, with ₹680 outstanding', async ({
  page,
  shop,
}) => {
  const invoice = await createTestInvoice(shop.context, {
    party: await createTestParty(shop.context),
  })
  await openShop(page, shop)

  await openDocument(page, invoice.number)
  await recordDocumentPayment(page, '500')

  await expectDocumentStatus(page, 'Part paid')
  await tapButton(page, 'Back')
  await expectAmountToCollect(page, partyName, '₹680')
})

test('check 7: a quotation converts to an invoice with its lines, and stock drops', async ({
  page,
  shop,
}) => {
  const item = await createTestItem(shop.context, { openingQuantityMilli: 10_000 })
  const party = await createTestParty(shop.context)
  const quotation = await createTestDocument(shop.context, 'quotation', {
    party,
    item,
    quantityMilli: 2000,
  })
  await openShop(page, shop)

  await openDocument(page, quotation.number)
  await convertOpenDocument(page, 'Invoice')

  await expect(getPrintedRow(page, /Steel Kettle.* 2 .*1,000\.00 18% 2,000\.00/)).toBeVisible()
  await tapButton(page, 'Back')
  await expectDocumentStatus(page, 'Converted')
  await tapButton(page, 'Back')
  await openItem(page, itemName)
  await expectStock(page, '8 pieces')
})

test('check 8: a cashier of Store A sees neither Store B nor Reports', async ({ page, shop }) => {
  const storeId = await addShopStore(shop, 'Store A')
  await addShopStore(shop, 'Store B')
  await signIn(page, await addShopStaff(shop, 'cashier', [storeId]))

  const storeRows = await openSwitcher(page, 'Gupta General Store')

  await expect(storeRows).toHaveText([/Store A/])
  await expect(getButton(page, 'Payments')).toBeVisible()
  await expect(getButton(page, 'Reports')).toHaveCount(0)
})

test('check 9: two invoices made offline reach a second device with distinct numbers', async ({
  page,
  shop,
  openDevice,
}) => {
  await createTestItem(shop.context)
  await openShop(page, shop)
  await page.context().setOffline(true)

  const numbers = [await createSale(page, { itemName }), await createSale(page, { itemName })]
  await tapButton(page, 'Back')
  await expect(getButton(page, 'Offline · 2 to sync')).toBeVisible()
  await page.context().setOffline(false)

  await expect(getButton(page, 'Synced')).toBeVisible()
  expect(new Set(numbers).size).toBe(2)
  const secondPage = await openDevice()
  await signIn(secondPage, shop.email)
  await openTab(secondPage, 'Bills')
  for (const number of numbers) await expect(getDocumentRow(secondPage, number)).toBeVisible()
})

test('check 10: a 14-character GSTIN blocks saving, with an error on its field', async ({
  page,
  shop,
}) => {
  await signIn(page, shop.email)

  await enterParty(page, { name: partyName, gstin: '29ZZZCZ0002Z1Z' })

  await expectPartyRefused(page, 'A GSTIN has 15 characters. This one has 14.')
  await expect(page.getByRole('textbox', { name: 'GSTIN' })).toBeFocused()
})

test('check 11: a scan adds quantity 1, and a second scan raises it to 2', async ({
  page,
  shop,
}) => {
  const barcode = '8901234567890'
  await createTestItem(shop.context, { barcode })
  await openShop(page, shop)
  await startSale(page)
  await tapButton(page, 'Scan')

  await presentBarcode(page, barcode)
  await expectLineQuantity(page, itemName, '1')

  await presentBarcode(page, barcode)
  await expectLineQuantity(page, itemName, '2')
})

test('check 12: with the app lock on, the PIN screen appears after 40 s in the background', async ({
  page,
  shop,
}) => {
  await signIn(page, shop.email)
  await turnOnAppLock(page, '4829')

  await sendToBackground(page, 40_000)

  await expect(getLockScreen(page).getByRole('heading', { name: 'Enter your PIN' })).toBeVisible()
})
