import type { Page } from '@playwright/test'

import { createGstin } from '@dev/demo/identifiers'
import { createTestItem, createTestParty } from '@dev/testing/factories'
import { TEST_BUSINESS } from '@dev/testing/test-context'

import {
  addLine,
  chooseRadio,
  editLine,
  expectFigures,
  fillFields,
  getSetupContext,
  reconnectAndSync,
  returnToDashboard,
  runDay,
  signInOnSunday,
  startWeek,
} from './week-steps'
import {
  chooseOption,
  expectFigure,
  fillField,
  getButton,
  openTab,
  tapButton,
} from '../support/app'
import { openFromMore, openSwitcher } from '../support/auth-steps'
import {
  expectDocumentStatus,
  getDocumentPreview,
  getDocumentRow,
  openDocument,
  startDocument,
} from '../support/document-steps'
import { chooseParty, enterSale, saveBill, submitSheet } from '../support/editor-steps'
import { expect, test } from '../support/fixtures'
import { chooseImage, expectStock, getItemRow, openItem } from '../support/item-steps'
import { getRow, openParty, savePayment } from '../support/party-steps'
import { getPrintedReceipt, sharePdf } from '../support/printing-steps'
import { openReport } from '../support/report-steps'

const SHIRT = 'Cotton Shirt'
const SUPPLIER = 'Surat Textiles'
const CUSTOMER = 'Asha Patil'

const WEEK_FIGURES = {
  Sales: '₹2,940', // 1,680 − 840 + 2,100
  Purchases: '₹16,170', // 18,900 − 1,260 − 1,470
  'To collect': '₹0',
  'To pay': '₹6,170',
}

async function switchStore(page: Page, storeName: string) {
  const storeRows = await openSwitcher(page, TEST_BUSINESS.name)
  await storeRows.filter({ hasText: storeName }).click()
  await expect(getButton(page, `Store: ${storeName}`)).toBeVisible()
}

test('a garment shop with a godown runs a week offline', async ({ page, shop, openDevice }) => {
  test.slow()
  const context = getSetupContext(shop)
  await createTestItem(context, {
    name: 'Jeans',
    hsnSac: '6203',
    salePricePaise: 200_000,
    taxRateBps: 500,
    openingQuantityMilli: 10_000,
  })
  await createTestParty(context, { name: CUSTOMER })
  await createTestParty(context, {
    name: SUPPLIER,
    type: 'supplier',
    stateCode: '24',
    gstin: createGstin('24', 1),
    creditDays: 30,
  })
  await startWeek(page, shop)
  let orderNumber = ''
  let saleNumber = ''

  await runDay(page, 'Monday: a godown, a logo, a printer and an item with a photo', async () => {
    await tapButton(page, 'Open menu')
    await tapButton(page, 'Add business or store')
    await tapButton(page, /^New store/)
    await fillField(page, 'Store name', 'Godown')
    await tapButton(page, 'Save store')
    await expect(getButton(page, 'Synced')).toBeVisible()
    await page.context().setOffline(true)

    await tapButton(page, 'Connect a printer')
    await tapButton(page, 'Choose printer')
    await tapButton(page, /^Counter printer/)
    await tapButton(page, 'Test print')
    await expect(getPrintedReceipt(page)).toBeVisible()
    await tapButton(page, 'Tear off')

    await returnToDashboard(page)
    await openFromMore(page, 'Business profile')
    await chooseImage(page, 'Logo')
    await tapButton(page, 'Save')

    await openTab(page, 'Items')
    await tapButton(page, 'New Item')
    await fillFields(page, {
      'Item name': SHIRT,
      'Sale price': '1000',
      'Purchase price': '600',
      'Opening stock in Main': '5',
      'Opening stock in Godown': '20',
    })
    await chooseRadio(page, '5%')
    await tapButton(page, 'More details')
    await chooseImage(page, 'Photo')
    await tapButton(page, 'Save')
    await expect(getItemRow(page, SHIRT)).toContainText('5 pieces')
  })

  await runDay(page, 'Tuesday: the godown orders 50 shirts', async () => {
    await switchStore(page, 'Godown')
    await openTab(page, 'Bills')
    await openTab(page, 'Purchases')
    await startDocument(page, 'Create new', 'Purchase order')
    await chooseParty(page, SUPPLIER)
    await addLine(page, SHIRT, { Quantity: '50' })
    await expectFigure(page, 'IGST', '₹1,500.00')
    orderNumber = await saveBill(page)
  })

  await runDay(page, 'Wednesday: 30 arrive, 2 go back, and 28 are ₹50 cheaper', async () => {
    await openDocument(page, orderNumber)
    await startDocument(page, 'Convert', 'Purchase bill')
    await editLine(page, SHIRT, { Quantity: '30' })
    const billNumber = await saveBill(page)
    await expect(getDocumentRow(page, orderNumber)).toContainText('Part converted')

    await startDocument(page, 'Create return or note', 'Purchase return')
    await editLine(page, SHIRT, { Quantity: '2' })
    await saveBill(page)

    await tapButton(page, 'Back')
    await startDocument(page, 'Create return or note', 'Debit note')
    await page.getByRole('switch', { name: 'Goods returned' }).uncheck()
    await editLine(page, SHIRT, { Rate: '50' })
    await expectFigure(page, 'Total', '₹1,470.00')
    await saveBill(page)
    await expect(getDocumentRow(page, billNumber)).toContainText('₹16,170 left')
  })

  await runDay(page, 'Thursday: 10 shirts move to the shop with a slip and labels', async () => {
    await openItem(page, SHIRT)
    await tapButton(page, 'Transfer stock')
    await fillField(page, `Quantity of ${SHIRT}`, '10')
    await tapButton(page, 'Save')
    expect((await sharePdf(page, 'Share')).html).toContain('Stock transfer')

    await tapButton(page, 'Back')
    await expectStock(page, '38 pieces') // 20 + 30 − 2 − 10
    await tapButton(page, 'More options')
    await tapButton(page, 'Print barcode labels')
    await fillField(page, `Labels for ${SHIRT}`, '10')
    expect((await sharePdf(page, 'Share PDF')).html.match(/>\d{13}</g)).toHaveLength(10)
  })

  await runDay(page, 'Friday: a sale with a line discount and a bill discount', async () => {
    await switchStore(page, 'Main')
    await enterSale(page, { itemName: SHIRT, partyName: CUSTOMER })
    await editLine(page, SHIRT, { Quantity: '2', Discount: '10' })
    await tapButton(page, 'Discount')
    await submitSheet(page, { Discount: '200' })
    await expectFigure(page, 'Total', '₹1,680.00') // (2,000 − 200 − 200) + 5%
    await tapButton(page, 'Payment')
    await tapButton(page, 'Pay the rest by Cash')
    saleNumber = await saveBill(page)
    await expect(getDocumentPreview(page).getByRole('img', { name: 'Logo' })).toBeVisible()
  })

  await runDay(page, 'Saturday: an exchange, and a supplier payment from All stores', async () => {
    await openParty(page, CUSTOMER)
    await getRow(page, saleNumber).click()
    await startDocument(page, 'Create return or note', 'Sales return')
    await tapButton(page, `One less ${SHIRT}`)
    await saveBill(page)
    await tapButton(page, 'Exchange for other items')
    await tapButton(page, 'Add Jeans')
    await tapButton(page, 'Payment')
    await tapButton(page, 'Pay the rest by UPI')
    await expectFigure(page, 'Paid in full', '₹1,260') // 2,100 − 840
    await saveBill(page)
    await expectDocumentStatus(page, 'Paid')

    await returnToDashboard(page)
    await switchStore(page, 'All stores')
    await openParty(page, SUPPLIER)
    await tapButton(page, 'Pay Supplier')
    await expect(getButton(page, 'Store: Godown')).toBeVisible()
    await fillField(page, 'Amount', '10,000')
    await chooseRadio(page, 'Bank')
    await savePayment(page)
    await expect(getButton(page, /₹6,170 left$/)).toBeVisible()
  })

  await test.step('Sunday: the week syncs and adds up on both phones', async () => {
    await reconnectAndSync(page)
    await expectFigures(page, WEEK_FIGURES)
    await openFromMore(page, 'Reports')
    await openReport(page, 'gstr3b-summary')
    await chooseOption(page, 'Period', 'This month')
    await expectFigure(page, 'GST on sales', '₹140') // 80 − 40 + 100
    await expectFigure(page, 'Credit left over', '₹630') // 900 − 60 − 70 − 140

    const secondPage = await openDevice()
    await signInOnSunday(secondPage, shop)
    await switchStore(secondPage, 'All stores')
    await expectFigures(secondPage, WEEK_FIGURES)
    await openItem(secondPage, SHIRT)
    await expectStock(secondPage, '52 pieces') // 38 + (5 + 10 − 2 + 1)
    await openTab(secondPage, 'Details')
    await expect(secondPage.getByRole('img', { name: 'Photo' })).toBeVisible()
  })
})
