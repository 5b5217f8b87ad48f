import { getToday } from '@/features/businesses/service-context'
import { getStockQuantity } from '@/features/stock/stock-repository'
import { addDaysToDate } from '@/lib/dates'
import {
  createTestDocument,
  createTestInvoice,
  createTestItem,
  createTestParty,
  recordTestPayment,
} from '@dev/testing/factories'

import { chooseOption, expectFigure, getButton, openTab, signIn, tapButton } from './support/app'
import {
  cancelOpenDocument,
  chooseDocumentAction,
  convertOpenDocument,
  expectDocumentStatus,
  getDocumentPreview,
  getDocumentRow,
  openDocument,
  startDocument,
} from './support/document-steps'
import { saveBill } from './support/editor-steps'
import { expect, test, type Shop } from './support/fixtures'

/** Waits until the change has reached the owner's other device. */
async function expectSyncedStock({ context }: Shop, itemId: string, quantityMilli: number) {
  await expect(async () => {
    await context.syncNow()
    expect(await getStockQuantity(context, itemId)).toBe(quantityMilli)
  }).toPass()
}

test('cancelling an invoice shows the reason and restores its stock', async ({ page, shop }) => {
  const item = await createTestItem(shop.context, { openingQuantityMilli: 10_000 })
  const invoice = await createTestInvoice(shop.context, { item, quantityMilli: 3000 })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openDocument(page, invoice.number)

  await cancelOpenDocument(page, 'Billed twice')

  await expect(page.getByText('Billed twice')).toBeVisible()
  await expect(getButton(page, 'Edit')).toBeHidden()
  await expectSyncedStock(shop, item.id, 10_000)
})

test('a quotation becomes an invoice with the same lines', async ({ page, shop }) => {
  const party = await createTestParty(shop.context)
  const item = await createTestItem(shop.context, { openingQuantityMilli: 10_000 })
  const quotation = await createTestDocument(shop.context, 'quotation', {
    party,
    item,
    quantityMilli: 2000,
  })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openDocument(page, quotation.number)

  await convertOpenDocument(page, 'Invoice')

  await expectFigure(page, 'Balance', '₹2,360.00')
  await expect(getDocumentPreview(page).getByText(item.name)).toBeVisible()
  await getDocumentRow(page, quotation.number).click()
  await expectDocumentStatus(page, 'Converted')
  await expectSyncedStock(shop, item.id, 8000)
})

test('a return settles its invoice, which then cannot be cancelled', async ({ page, shop }) => {
  const invoice = await createTestInvoice(shop.context, {
    party: await createTestParty(shop.context),
  })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openDocument(page, invoice.number)

  await startDocument(page, 'Create return or note', 'Sales return')
  const returnNumber = await saveBill(page)

  await expectDocumentStatus(page, 'Settled')
  await getDocumentRow(page, invoice.number).click()
  await expectDocumentStatus(page, 'Returned')
  await chooseDocumentAction(page, 'Cancel bill')
  await expect(page.getByText(`${returnNumber} was made from this bill.`)).toBeVisible()
})

test("a party's advance settles a saved invoice", async ({ page, shop }) => {
  const party = await createTestParty(shop.context)
  await recordTestPayment(shop.context, party, 50_000)
  const invoice = await createTestInvoice(shop.context, { party })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openDocument(page, invoice.number)

  await tapButton(page, 'Use ₹500 of advance')

  await expectFigure(page, 'Balance', '₹680.00')
  await expectDocumentStatus(page, 'Part paid')
})

test('search and filters find a bill from before this month', async ({ page, shop }) => {
  const party = await createTestParty(shop.context)
  const date = addDaysToDate(getToday(shop.context), -40)
  const oldInvoice = await createTestInvoice(shop.context, { party, date, quantityMilli: 2000 })
  const newInvoice = await createTestInvoice(shop.context)
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openTab(page, 'Bills')
  await expectFigure(page, 'Sales', '₹1,180')

  await tapButton(page, 'Search')
  await page.getByRole('searchbox').fill('sharma')
  await expect(getDocumentRow(page, oldInvoice.number)).toContainText('Overdue 40 days')
  await expect(getDocumentRow(page, newInvoice.number)).toBeHidden()

  await chooseOption(page, 'Status', 'Paid')
  await tapButton(page, 'Clear filters')
  await expect(getDocumentRow(page, newInvoice.number)).toBeVisible()

  await tapButton(page, 'Party: All')
  await tapButton(page.getByRole('dialog'), /^Sharma Traders/)
  await expectFigure(page, 'Overdue', '₹2,360')
})

test("a dashboard figure replaces the list's filters", async ({ page, shop }) => {
  await createTestInvoice(shop.context)
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openTab(page, 'Bills')
  await tapButton(page, 'Search')
  await page.getByRole('searchbox').fill('Patil')
  await chooseOption(page, 'Type', 'Quotation')

  await openTab(page, 'Home')
  await tapButton(page, 'Sales: ₹1,180')

  await expect(page.getByRole('group', { name: 'Sales: ₹1,180' })).toBeVisible()
  await expect(page.getByRole('searchbox')).toBeHidden()
})
