import { updateBusiness } from '@/features/businesses/business-service'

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
import { chooseOption, expectFigure, fillField, getButton, tapButton } from '../support/app'
import { openFromMore } from '../support/auth-steps'
import {
  cancelOpenDocument,
  expectDocumentStatus,
  openDocument,
  startDocument,
} from '../support/document-steps'
import {
  addGroceries,
  createGroceries,
  expectLineQuantity,
  openLine,
  saveBill,
  startSale,
  submitSheet,
} from '../support/editor-steps'
import { expect, test } from '../support/fixtures'
import { expectStock, openItem, presentBarcode } from '../support/item-steps'
import { getRow, savePayment } from '../support/party-steps'
import { sharePdf } from '../support/printing-steps'
import { openReport } from '../support/report-steps'

const BISCUIT_BARCODE = '8901719101038'

const WEEK_FIGURES = {
  Sales: '₹2,457', // 895 + 112 + 75 + 620 + 890 − 135
  Purchases: '₹5,000',
  Expenses: '₹150',
  'To collect': '₹390', // 890 − 500
  'To pay': '₹5,000',
}

test('a kirana counter runs a week offline', async ({ page, shop, openDevice }) => {
  test.slow()
  await createGroceries(getSetupContext(shop))
  await updateBusiness(shop.context, { upiId: 'guptastore@example' })
  await startWeek(page, shop)
  let firstSaleNumber = ''

  await runDay(page, 'Monday: a cash sale, then a UPI sale of two new items', async () => {
    await startSale(page)
    await addGroceries(page)
    firstSaleNumber = await saveBill(page, 'Cash')
    await page.context().setOffline(true)

    await startSale(page)
    await tapButton(page, 'Search or add an item')
    await page.getByRole('searchbox').fill('Sugar')
    await tapButton(page, 'Add “Sugar” as a new item')
    await fillField(page, 'Sale price', '46')
    await chooseOption(page, 'Unit', 'Kg')
    await tapButton(page, 'Save')
    await tapButton(page, 'One more Sugar')

    await tapButton(page, 'Scan')
    await presentBarcode(page, BISCUIT_BARCODE)
    await tapButton(page, 'New Item')
    await fillFields(page, { 'Item name': 'Biscuits', 'Sale price': '10' })
    await chooseRadio(page, '5%')
    await tapButton(page, 'Save')
    await expectLineQuantity(page, 'Biscuits', '1')
    await presentBarcode(page, BISCUIT_BARCODE)
    await tapButton(page, 'Done')
    await expectFigure(page, 'Total', '₹112.00') // 2 × 46 + 2 × 10
    await tapButton(page, 'UPI')
    await saveBill(page)
  })

  await runDay(page, 'Tuesday: a purchase from a new supplier, and an expense', async () => {
    await tapButton(page, 'New Purchase')
    await tapButton(page, /Choose party$/)
    await tapButton(page, 'New supplier')
    await fillField(page, 'Name', 'Agarwal Grains')
    await tapButton(page, 'Save party')
    await tapButton(page, /^Supplier’s bill/)
    await submitSheet(page, { 'Bill number': 'AG-771' })
    await addLine(page, 'Toor Dal', { Quantity: '25' })
    await tapButton(page, 'Add Sugar')
    await expect(page.getByText('No rate')).toBeVisible()
    await editLine(page, 'Sugar', { Quantity: '50', Rate: '40' })
    await saveBill(page)
    await expectFigure(page, 'Balance', '₹5,000.00') // 25 × 120 + 50 × 40

    await returnToDashboard(page)
    await openFromMore(page, 'Expenses')
    await tapButton(page, 'Add your first expense')
    await fillField(page, 'Amount', '150')
    await chooseOption(page, 'Category', 'Transport')
    await tapButton(page, 'Save expense')
    await expectFigure(page, 'Spent', '₹150')
  })

  await runDay(page, 'Wednesday: a held bill, ₹70 of dal, and a split payment', async () => {
    await startSale(page)
    await tapButton(page, 'Add Basmati Rice 5 kg')
    await tapButton(page, 'Hold')
    await expectFigure(page, 'Total', '₹0.00')

    await addLine(page, 'Toor Dal', { 'Sell by amount': '70' })
    await expectLineQuantity(page, 'Toor Dal', '0.5')
    await tapButton(page, 'Search or add an item')
    await tapButton(page, 'Add to this bill only')
    await submitSheet(page, { Description: 'Carry bag', Rate: '5' })
    await saveBill(page, 'Cash')

    await startSale(page)
    await tapButton(page, 'On hold · 1')
    await tapButton(page, /^Walk-in customer ₹\S+ Basmati Rice/)
    await expectFigure(page, 'Total', '₹620.00')
    await tapButton(page, 'Split / Credit')
    await fillFields(page, { UPI: '200', 'Cash given': '500' })
    await expectFigure(page, 'Change to return', '₹80')
    await saveBill(page)

    await returnToDashboard(page)
    await expectFigure(page, "Today's sales", '₹695')
  })

  await runDay(page, 'Thursday: a new khata customer, whose bill is corrected', async () => {
    await startSale(page)
    await tapButton(page, 'Add Basmati Rice 5 kg')
    await tapButton(page, 'Add Detergent 1 kg')
    await tapButton(page, 'Split / Credit')
    await tapButton(page, 'Choose a party for credit')
    await tapButton(page, 'New customer')
    await fillFields(page, { Name: 'Sunita Joshi', Phone: '90000 00021', 'Credit days': '30' })
    await tapButton(page, 'Save party')
    await expectFigure(page, 'On credit', '₹755')
    await saveBill(page)

    await tapButton(page, 'Edit')
    await tapButton(page, 'One more Detergent 1 kg')
    await tapButton(page, 'Save and print')
    await expect(page.getByRole('dialog', { name: 'No printer chosen' })).toBeVisible()
    expect((await sharePdf(page, 'Share PDF')).html).toContain('₹890.00')
    await expectDocumentStatus(page, 'Due in 30 days')
  })

  await runDay(page, 'Friday: a walk-in return, and a cancelled sale', async () => {
    await openDocument(page, firstSaleNumber)
    await startDocument(page, 'Create return or note', 'Sales return')
    await openLine(page, 'Detergent 1 kg')
    await tapButton(page, 'Only this item')
    await tapButton(page, 'Split')
    await expect(getButton(page, 'Save')).toBeDisabled()
    await tapButton(page, 'Pay the rest by Cash')
    await expectFigure(page, 'Paid in full', '₹135')
    await saveBill(page)

    await returnToDashboard(page)
    await startSale(page)
    await tapButton(page, 'Add Detergent 1 kg')
    await saveBill(page, 'Cash')
    await cancelOpenDocument(page, 'Customer left')
  })

  await runDay(page, 'Saturday: a khata payment, and damaged stock', async () => {
    await tapButton(page, 'Receive Payment')
    await getRow(page, 'Sunita Joshi').click()
    await fillField(page, 'Amount', '500')
    await savePayment(page)
    await expect(getButton(page, /₹390 left$/)).toBeVisible()

    await returnToDashboard(page)
    await openItem(page, 'Detergent 1 kg')
    await tapButton(page, 'Adjust stock')
    await chooseRadio(page, 'Damage')
    await fillField(page, 'Quantity', '1')
    await tapButton(page, 'Save')
    await expectStock(page, '37 pieces') // 40 − 1 − 2 + 1 − 1
  })

  await test.step('Sunday: the week syncs and adds up on both phones', async () => {
    await reconnectAndSync(page)
    await expectFigures(page, WEEK_FIGURES)
    await openFromMore(page, 'Reports')
    await openReport(page, 'cash-flow-by-payment-mode')
    // Cash 895 + 75 + 420 − 135 + 500 − 150, and UPI 112 + 200.
    await expectFigure(page, 'Net amount', '₹1,917')

    const secondPage = await openDevice()
    await signInOnSunday(secondPage, shop)
    await expectFigures(secondPage, WEEK_FIGURES)
    await openItem(secondPage, 'Sugar')
    await expectStock(secondPage, '48 kg')
  })
})
