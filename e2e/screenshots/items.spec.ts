import { addStaffMember } from '@dev/node/staff'

import { fillField, openTab, setPreviewSetting, signIn, tapButton } from '../support/app'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { createUniqueEmail, getApiTransport, test } from '../support/fixtures'
import { createItemCatalogue, LONG_ITEM_NAME, RICE } from '../support/item-catalogue'
import { chooseImage, getItemRow, openItem, presentBarcode } from '../support/item-steps'
import { captureListStates, SIMULATED_SQL_ERROR } from '../support/list-states'

const LIST_SQL = 'COLLATE NOCASE, "items"."id"'

test('item list without data', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(SIMULATED_SQL_ERROR)
  await signIn(page, shop.email)
  await captureListStates(page, 'items', LIST_SQL, () => openTab(page, 'Items'))
})

test('item list and scanner', async ({ page, shop }) => {
  await createItemCatalogue(shop.context)
  await signIn(page, shop.email)
  await openTab(page, 'Items')
  await getItemRow(page, RICE.name).waitFor()
  await captureScreen(page, 'items/list')
  await tapButton(page, 'More options')
  await captureScreen(page, 'items/list-menu')
  await tapButton(page, 'Close')
  await page.context().setOffline(true)
  await page.getByRole('radio', { name: 'Low stock 2' }).click()
  await captureScreen(page, 'items/list-low-offline')
  await page.getByRole('searchbox').fill('Paneer')
  await page.getByText('Nothing matches').waitFor()
  await captureScreen(page, 'items/list-no-match')
  await tapButton(page, 'Clear filters')

  await tapButton(page, 'Scan barcode')
  await presentBarcode(page, '8900000000017')
  await captureScreen(page, 'items/scanner-unknown')
  await tapButton(page, 'New Item')
  await captureScreen(page, 'items/new-item-sheet')
  await tapButton(page.getByRole('dialog', { name: 'New Item' }), 'Close')
  await tapButton(page, 'Close')
  await setPreviewSetting(page, 'camera', 'denied')
  await tapButton(page, 'Scan barcode')
  await captureScreen(page, 'items/scanner-denied')
})

test('item screen and editor', async ({ page, shop }) => {
  await createItemCatalogue(shop.context)
  await signIn(page, shop.email)
  const variants = {
    Sugar: 'missing-cost',
    'Tea Kettle': 'no-movements',
    'Home Delivery': 'service',
  }
  for (const [name, variant] of Object.entries(variants)) {
    await openItem(page, name)
    await captureScreen(page, `items/item-${variant}`)
    await tapButton(page, 'Back')
  }
  await openItem(page, RICE.name)
  await captureScreen(page, 'items/item')

  await tapButton(page, 'Edit')
  await captureScreen(page, 'items/editor')
  await tapButton(page, /^Unit: /)
  await captureScreen(page, 'items/editor-unit')
  await tapButton(page.getByRole('dialog'), 'Close')
  await tapButton(page, 'More details')
  await chooseImage(page, 'Photo')
  await setPreviewSetting(page, 'camera', 'denied')
  await tapButton(page, 'Choose Photo')
  await captureScreen(page, 'items/editor-photo')
  await tapButton(page, 'Take a photo')
  await page.getByText('Open Settings').scrollIntoViewIfNeeded()
  await captureScreen(page, 'items/editor-more')
  await tapButton(page, 'Category: Grocery')
  await page.getByRole('searchbox').fill('Gr')
  await captureScreen(page, 'items/editor-category')
  await page.getByRole('radio', { name: 'Grocery' }).click()
  await tapButton(page, 'Save')
  await openTab(page, 'Details')
  await page.getByRole('img', { name: 'Photo' }).waitFor()
  await captureScreen(page, 'items/item-details')
  await tapButton(page, 'More options')
  await captureScreen(page, 'items/item-menu')
  await tapButton(page, 'Delete item')
  await captureScreen(page, 'items/item-delete')
  await tapButton(page, 'Cancel')
  await tapButton(page, 'Back')

  await tapButton(page, 'New Item')
  await fillField(page, 'Sale price', '12,50')
  await fillField(page, 'Barcode', RICE.barcode)
  await tapButton(page, 'Save')
  await captureScreen(page, 'items/editor-errors')
  await fillField(page, 'Item name', 'Basmati Rice 10 kg')
  await fillField(page, 'Sale price', '1200')
  await tapButton(page, 'Save')
  await page.getByRole('alertdialog').waitFor()
  await captureScreen(page, 'items/editor-duplicate-barcode')
})

test('items as a cashier', async ({ page, shop }) => {
  const email = createUniqueEmail()
  await createItemCatalogue(shop.context)
  await addStaffMember(getApiTransport(), shop.context, {
    email,
    role: 'cashier',
    storeIds: [shop.context.storeId],
  })
  await signIn(page, email)
  await openItem(page, RICE.name)
  await captureScreen(page, 'items/item-cashier')
  await tapButton(page, 'Back')
  await tapButton(page, 'New Item')
  await captureScreen(page, 'items/editor-cashier')
})

test.describe(() => {
  test.use(SMALL_HINDI_PHONE)

  test('items in Hindi on a small phone', async ({ page, shop }) => {
    await createItemCatalogue(shop.context)
    await signIn(page, shop.email)
    await openTab(page, 'आइटम')
    await captureScreen(page, 'items/list-hindi')
    await getItemRow(page, LONG_ITEM_NAME).click()
    await captureScreen(page, 'items/item-hindi')
    await tapButton(page, 'स्टॉक भेजें')
    await captureScreen(page, 'stock/transfer-hindi')
    await tapButton(page, 'बंद करें')
    await tapButton(page, 'स्टॉक सुधारें')
    await captureScreen(page, 'stock/adjust-hindi')
    await tapButton(page, 'बंद करें')
    await tapButton(page, 'बदलें')
    await captureScreen(page, 'items/editor-hindi')
  })
})
