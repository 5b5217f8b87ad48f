import type { Page } from '@playwright/test'

import { createTestItem, createTestParty } from '@dev/testing/factories'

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
import { expectFigure, fillField, getButton, openTab, tapButton } from '../support/app'
import { openFromMore } from '../support/auth-steps'
import {
  chooseDocumentAction,
  convertOpenDocument,
  expectDocumentStatus,
  getDocumentRow,
  openDocument,
  startDocument,
} from '../support/document-steps'
import { saveBill, submitSheet } from '../support/editor-steps'
import { expect, test } from '../support/fixtures'
import { expectStock, openItem } from '../support/item-steps'
import { confirmDialog, enterParty, getRow, openParty, savePayment } from '../support/party-steps'
import { sharePdf } from '../support/printing-steps'
import { openReport } from '../support/report-steps'

const RICE = 'Kolam Rice 25 kg'
const RETAILER = 'Sharma Traders'
const INTER_STATE_BUYER = 'Nandi Stores'
const HOTEL = 'Hotel Annapurna'

const WEEK_FIGURES = {
  "Today's sales": '₹0',
  Sales: '₹53,550', // 25,200 + 22,050 + 4,200 − 2,100 + 4,200
  'To collect': '₹56,450', // (10,000 + 25,200) + (22,050 − 5,000) + 4,200
  'To pay': '₹0',
}

/** Starts on any tab, and stops before saving. */
async function enterOffer(page: Page, partyName: string, typeName: string, bagCount: string) {
  await openParty(page, partyName)
  await startDocument(page, 'New bill', typeName)
  await addLine(page, RICE, { Quantity: bagCount })
}

test('a wholesaler on credit runs a week offline', async ({ page, shop, openDevice }) => {
  test.slow()
  const context = getSetupContext(shop)
  await createTestItem(context, {
    name: RICE,
    unit: 'BAG',
    hsnSac: '1006',
    salePricePaise: 200_000,
    purchasePricePaise: 160_000,
    taxRateBps: 500,
    openingQuantityMilli: 200_000,
  })
  await createTestParty(context, {
    name: INTER_STATE_BUYER,
    stateCode: '29',
    gstin: '29ZZZCZ0002Z1ZV',
    creditDays: 30,
  })
  await createTestParty(context, { name: HOTEL, openingBalancePaise: 400_000 })
  await startWeek(page, shop)
  await page.context().setOffline(true)
  const numbers = { quotation: '', proforma: '', estimate: '', retailerBill: '', hotelBill: '' }

  await runDay(page, 'Monday: an opening balance, and three kinds of offer', async () => {
    await enterParty(page, { name: RETAILER })
    await tapButton(page, 'More details')
    await fillFields(page, { 'Opening balance': '10,000', 'Credit days': '2' })
    await tapButton(page, 'Save party')
    await enterOffer(page, RETAILER, 'Quotation', '20')
    numbers.quotation = await saveBill(page)

    await returnToDashboard(page)
    await enterOffer(page, INTER_STATE_BUYER, 'Proforma invoice', '10')
    await tapButton(page, 'Charges')
    await tapButton(page, 'Freight')
    await submitSheet(page, { Amount: '1000' })
    numbers.proforma = await saveBill(page)

    await returnToDashboard(page)
    await enterOffer(page, HOTEL, 'Estimate', '2')
    numbers.estimate = await saveBill(page)
  })

  await runDay(page, 'Tuesday: an order is part delivered and billed, and an advance', async () => {
    await openParty(page, RETAILER)
    await tapButton(page, 'View')
    await getDocumentRow(page, numbers.quotation).click()
    await convertOpenDocument(page, 'Sales order')
    await startDocument(page, 'Convert', 'Delivery challan')
    await editLine(page, RICE, { Quantity: '12' })
    await saveBill(page)
    numbers.retailerBill = await convertOpenDocument(page, 'Invoice')
    await expectFigure(page, 'Balance', '₹25,200.00')

    await returnToDashboard(page)
    await tapButton(page, 'Receive Payment')
    await getRow(page, INTER_STATE_BUYER).click()
    await fillField(page, 'Amount', '5000')
    await chooseRadio(page, 'Bank')
    await savePayment(page)
    await expectFigure(page, 'Kept as advance', '₹5,000')
  })

  await runDay(page, 'Wednesday: the proforma and the estimate become invoices', async () => {
    await openDocument(page, numbers.proforma)
    await startDocument(page, 'Convert', 'Invoice')
    await expectFigure(page, 'IGST', '₹1,050.00') // 5% of 20,000 + 1,000 freight
    await expect(page.getByRole('switch', { name: 'Use ₹5,000 advance' })).toBeChecked()
    await saveBill(page)
    await expectFigure(page, 'Balance', '₹17,050.00')

    await returnToDashboard(page)
    await openDocument(page, numbers.estimate)
    numbers.hotelBill = await convertOpenDocument(page, 'Invoice')
  })

  await runDay(page, 'Thursday: a cheque is split by hand, and the hotel pays up', async () => {
    await tapButton(page, 'Receive Payment')
    await getRow(page, RETAILER).click()
    await chooseRadio(page, 'Cheque')
    await fillFields(page, {
      Amount: '20,000',
      Reference: '004512',
      'Amount for Opening balance': '4000',
      [`Amount for ${numbers.retailerBill}`]: '16000',
    })
    await savePayment(page)
    await expect(getRow(page, numbers.retailerBill)).toContainText('₹9,200 left')
    expect((await sharePdf(page, 'Share')).html).toContain('004512')

    await returnToDashboard(page)
    await tapButton(page, 'Receive Payment')
    await getRow(page, HOTEL).click()
    await tapButton(page, 'All dues')
    await savePayment(page)
  })

  await runDay(page, 'Friday: the hotel gets a refund for a bag, and is deleted', async () => {
    await openDocument(page, numbers.hotelBill)
    await startDocument(page, 'Create return or note', 'Credit note')
    await tapButton(page, `One less ${RICE}`)
    await saveBill(page)
    await expectDocumentStatus(page, '₹2,100 unused')
    await tapButton(page, 'Record Refund')
    await savePayment(page)
    await expectDocumentStatus(page, 'Settled')

    await chooseDocumentAction(page, `View party ${HOTEL}`)
    await openTab(page, 'Details')
    await tapButton(page, 'Delete party')
    await confirmDialog(page, 'Delete')
    await expectDocumentStatus(page, 'Settled')
  })

  await runDay(page, 'Saturday: the cheque bounces, and the hotel orders again', async () => {
    await openParty(page, RETAILER)
    await getRow(page, 'Received by cheque').click()
    await tapButton(page, 'Cancel payment')
    await confirmDialog(page, 'Cancel payment')
    await tapButton(page, 'Back')
    await expectFigure(page, 'To collect', '₹35,200')
    await tapButton(page, 'Share statement')
    expect((await sharePdf(page, 'Share PDF')).html).toContain('35,200.00')

    await returnToDashboard(page)
    await openFromMore(page, 'Overdue bills')
    await expect(getRow(page, RETAILER)).toContainText('Overdue 2 days')
    await expectFigure(page, 'To collect', '₹25,200')

    await returnToDashboard(page)
    await openDocument(page, numbers.hotelBill)
    await chooseDocumentAction(page, `View party ${HOTEL}`)
    await tapButton(page, 'Restore')
    await expect(getButton(page, 'New bill')).toBeVisible()
    await getDocumentRow(page, numbers.hotelBill).click()
    await chooseDocumentAction(page, 'Duplicate')
    await saveBill(page)
    await expectFigure(page, 'Balance', '₹4,200.00')
  })

  await test.step('Sunday: the week syncs and adds up on both phones', async () => {
    await reconnectAndSync(page)
    await expectFigures(page, WEEK_FIGURES)
    await openFromMore(page, 'Reports')
    await openReport(page, 'profit-and-loss')
    await expectFigure(page, 'Gross profit', '₹11,000') // 25 bags × 400 + 1,000 freight

    const secondPage = await openDevice()
    await signInOnSunday(secondPage, shop)
    await expectFigures(secondPage, WEEK_FIGURES)
    await openItem(secondPage, RICE)
    await expectStock(secondPage, '175 bags') // 200 − 12 − 10 − 2 + 1 − 2
  })
})
