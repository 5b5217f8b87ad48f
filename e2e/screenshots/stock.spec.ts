import { fillField, openTab, signIn, tapButton } from '../support/app'
import { captureScreen } from '../support/capture'
import { test } from '../support/fixtures'
import { createItemCatalogue, RICE } from '../support/item-catalogue'
import { getItemRow, presentBarcode } from '../support/item-steps'
import { captureListStates, SIMULATED_SQL_ERROR } from '../support/list-states'

const LIST_SQL = 'SELECT count(*) FROM stock_entry_lines'

test('stock entries without data', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(SIMULATED_SQL_ERROR)
  await signIn(page, shop.email)
  await openTab(page, 'Items')
  await tapButton(page, 'More options')
  await captureListStates(page, 'stock', LIST_SQL, () =>
    tapButton(page, 'Adjustments and transfers'),
  )
  await page.goto('/stock/transfer')
  await page.getByText('A transfer needs a second store').waitFor()
  await captureScreen(page, 'stock/transfer-one-store')
})

test('adjustments and transfers', async ({ page, shop }) => {
  await createItemCatalogue(shop.context)
  await signIn(page, shop.email)
  await openTab(page, 'Items')
  await tapButton(page, 'More options')
  await tapButton(page, 'Adjustments and transfers')
  await captureScreen(page, 'stock/list')
  await page.getByRole('radio', { name: 'Count correction' }).click()
  await page.getByText('Nothing matches').waitFor()
  await captureScreen(page, 'stock/list-no-match')
  await tapButton(page, 'Clear filters')
  await tapButton(page, /^Sugar Opening stock/)
  await captureScreen(page, 'stock/entry-opening')
  await tapButton(page, 'Back')

  await tapButton(page, 'Adjust stock')
  await tapButton(page, 'Save')
  await captureScreen(page, 'stock/adjust-errors')
  await tapButton(page, 'Item: Choose')
  await captureScreen(page, 'stock/item-picker')
  await getItemRow(page, 'Sugar').click()
  await fillField(page, 'Counted quantity', '210')
  await captureScreen(page, 'stock/adjust')
  await page.getByRole('radio', { name: 'Damage' }).click()
  await fillField(page, 'Quantity', '300')
  await captureScreen(page, 'stock/adjust-negative')
  await tapButton(page, 'Save')

  await tapButton(page, 'Transfer stock')
  await tapButton(page, 'Save')
  await captureScreen(page, 'stock/transfer-errors')
  await tapButton(page, 'Scan')
  await presentBarcode(page, RICE.barcode)
  await captureScreen(page, 'stock/transfer-scanner')
  await tapButton(page, 'Done')
  for (const name of ['Sugar', 'Sunflower Oil 1 L']) {
    await tapButton(page, 'Add item')
    await getItemRow(page, name).click()
  }
  await fillField(page, 'Quantity of Sunflower Oil 1 L', '12')
  await tapButton(page, 'Remove Sugar')
  await captureScreen(page, 'stock/transfer')
  await tapButton(page, 'Save')
  await page.getByText('Cancel entry').waitFor()
  await captureScreen(page, 'stock/entry')
  await tapButton(page, 'Print')
  await captureScreen(page, 'stock/entry-print')
  await tapButton(page, 'Close')
  await tapButton(page, 'Cancel entry')
  await captureScreen(page, 'stock/entry-cancel')
  await tapButton(page.getByRole('alertdialog'), 'Cancel entry')
  await page.getByText(/^Cancelled on/).waitFor()
  await captureScreen(page, 'stock/entry-cancelled')

  await tapButton(page, /^Sunflower Oil/)
  await tapButton(page, 'More options')
  await tapButton(page, 'Delete item')
  await tapButton(page, 'Delete')
  await tapButton(page, /^Sunflower Oil/)
  await page.getByText('This item was deleted.').waitFor()
  await captureScreen(page, 'items/item-deleted')
})
