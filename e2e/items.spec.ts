import { createStore } from '@/features/businesses/store-service'
import { cancelDocument } from '@/features/documents/document-service'
import { addStaffMember } from '@dev/node/staff'
import { createTestInvoice, createTestItem } from '@dev/testing/factories'

import {
  expectFigure,
  fillField,
  getButton,
  openTab,
  setPreviewSetting,
  signIn,
  tapButton,
} from './support/app'
import { createUniqueEmail, expect, getApiTransport, test } from './support/fixtures'
import {
  addItem,
  chooseImage,
  expectStock,
  getItemRow,
  getStockLedgerRow,
  openItem,
  presentBarcode,
} from './support/item-steps'

const BARCODE = '8901234567890'

test('a count correction replaces the opening stock of a new item', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await addItem(page, { name: 'Kettle', salePrice: '1,000', taxRate: '18%', openingStock: '10' })
  await openItem(page, 'Kettle')
  await expectStock(page, '10 pieces')

  await tapButton(page, 'Adjust stock')
  await fillField(page, 'Counted quantity', '8')
  await tapButton(page, 'Save')

  await expectStock(page, '8 pieces')
  await expect(getStockLedgerRow(page, '−2 pieces')).toContainText('Count correction')
})

test("the ledger shows a cancelled invoice's reversing row", async ({ page, shop }) => {
  const item = await createTestItem(shop.context, { openingQuantityMilli: 10_000 })
  const invoice = await createTestInvoice(shop.context, { item, quantityMilli: 3000 })
  await cancelDocument(shop.context, invoice.id)
  await shop.context.syncNow()
  await signIn(page, shop.email)

  await openItem(page, item.name)

  await expect(getStockLedgerRow(page, '−3 pieces')).toContainText('Cancelled')
  await expect(getStockLedgerRow(page, '+3 pieces')).toContainText('Balance 10')
})

test('two scans transfer two units, and cancelling returns them', async ({ page, shop }) => {
  const { context } = shop
  await createStore(context, context.businessId, {
    id: context.generateId(),
    name: 'Godown',
    address: null,
  })
  const item = await createTestItem(context, { barcode: BARCODE, openingQuantityMilli: 10_000 })
  await context.syncNow()
  await signIn(page, shop.email)
  await openItem(page, item.name)

  await tapButton(page, 'Transfer stock')
  await tapButton(page, 'Scan')
  await presentBarcode(page, BARCODE)
  await presentBarcode(page, BARCODE)
  await tapButton(page, 'Done')
  await tapButton(page, 'Save')
  await tapButton(page, 'Steel Kettle 2 pieces')
  await expectStock(page, '8 pieces')
  await expect(page.getByRole('radio', { name: 'Godown 2 pieces' })).toBeVisible()

  await tapButton(page, 'Back')
  await tapButton(page, 'Cancel entry')
  await tapButton(page.getByRole('alertdialog'), 'Cancel entry')
  await tapButton(page, 'Back')
  await expectStock(page, '10 pieces')
})

test('an unknown barcode offers a new item that keeps the code', async ({ page, shop }) => {
  await signIn(page, shop.email)
  await openTab(page, 'Items')
  await tapButton(page, 'Scan barcode')

  await presentBarcode(page, BARCODE)
  await tapButton(page, 'New Item')
  await fillField(page, 'Item name', 'Soap')
  await tapButton(page, 'Save')

  await openTab(page, 'Details')
  await expectFigure(page, 'Barcode', BARCODE)
})

test('without the camera, a keyboard scanner enters code after code', async ({ page, shop }) => {
  await createTestItem(shop.context, { barcode: BARCODE, openingQuantityMilli: 10_000 })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await setPreviewSetting(page, 'camera', 'denied')
  await openTab(page, 'Items')
  await tapButton(page, 'Scan barcode')
  await expect(getButton(page, 'Open Settings')).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Type the barcode' })).toBeFocused()

  await page.keyboard.type('12345\n')
  await expect(page.getByText('No item has the barcode 12345.')).toBeVisible()
  await page.keyboard.type(`${BARCODE}\n`)

  await expectStock(page, '10 pieces')
})

test('a duplicate barcode is saved only after confirmation', async ({ page, shop }) => {
  await createTestItem(shop.context, { barcode: BARCODE })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openTab(page, 'Items')
  await tapButton(page, 'New Item')
  await fillField(page, 'Item name', 'Soap')

  await fillField(page, 'Barcode', BARCODE)
  await expect(page.getByText('Steel Kettle already has this barcode.')).toBeVisible()
  await tapButton(page, 'Save')
  await tapButton(page, 'Save anyway')

  await expect(getItemRow(page, 'Soap')).toBeVisible()
})

test('a photo added offline reaches another phone', async ({ page, shop, openDevice }) => {
  const item = await createTestItem(shop.context)
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openItem(page, item.name)
  await page.context().setOffline(true)
  await tapButton(page, 'Edit')
  await tapButton(page, 'More details')
  await chooseImage(page, 'Photo')
  await tapButton(page, 'Save')
  await openTab(page, 'Details')
  await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible()

  const upload = page.waitForResponse((response) => response.request().method() === 'PUT')
  await page.context().setOffline(false)
  await upload

  const otherPage = await openDevice()
  await signIn(otherPage, shop.email)
  await openItem(otherPage, item.name)
  await openTab(otherPage, 'Details')
  await expect(otherPage.getByRole('img', { name: 'Photo' })).toBeVisible()
})

test('a cashier creates an item but cannot edit it or adjust its stock', async ({ page, shop }) => {
  const email = createUniqueEmail()
  await addStaffMember(getApiTransport(), shop.context, {
    email,
    role: 'cashier',
    storeIds: [shop.context.storeId],
  })
  await signIn(page, email)

  await addItem(page, { name: 'Soap', salePrice: '30' })
  await openItem(page, 'Soap')

  await expectStock(page, '0 pieces')
  await expect(getButton(page, /^(Edit|Adjust stock|Add purchase price)$/)).toHaveCount(0)
})
