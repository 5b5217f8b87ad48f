import type { Page } from '@playwright/test'
import { range } from 'es-toolkit'

import { documents, payments } from '@/db/schema'
import { findLedgerEntry } from '@/features/payments/ledger-repository'
import {
  createTestInvoice,
  createTestItem,
  createTestParty,
  recordTestPayment,
} from '@dev/testing/factories'

import { expectFigure, fillField, getButton, signIn, tapButton } from './support/app'
import {
  createGroceries,
  enterSale,
  expectLineQuantity,
  getTopSheet,
  openLine,
  saveBill,
  startSale,
  submitSheet,
} from './support/editor-steps'
import { expect, test, type Shop } from './support/fixtures'
import { presentBarcode } from './support/item-steps'
import { countRendersDuring, installRenderCounter } from './support/render-counts'

async function openShop(page: Page, { context, email }: Shop): Promise<void> {
  await context.syncNow()
  await signIn(page, email)
}

/** Polls what the owner's other device receives from the server. */
function expectSyncedTrade({ context }: Shop) {
  return expect.poll(async () => {
    await context.syncNow()
    return {
      documents: await context.database.select().from(documents).orderBy(documents.createdAt),
      payments: await context.database.select().from(payments).orderBy(payments.mode),
    }
  })
}

test('a three-item cash sale takes 5 taps from the dashboard', async ({ page, shop }) => {
  await createGroceries(shop.context)
  await openShop(page, shop)

  await tapButton(page, 'New Sale')
  await tapButton(page, 'Add Basmati Rice 5 kg')
  await tapButton(page, 'Add Detergent 1 kg')
  await tapButton(page, 'Add Toor Dal')
  await tapButton(page, 'Cash')

  await expectSyncedTrade(shop).toMatchObject({
    documents: [{ type: 'invoice', partyId: null, grandTotalPaise: 89_500 }],
    payments: [{ mode: 'cash', amountPaise: 89_500 }],
  })
})

test('a three-item credit invoice takes 7 taps from the dashboard', async ({ page, shop }) => {
  await createGroceries(shop.context)
  const party = await createTestParty(shop.context)
  await openShop(page, shop)

  await tapButton(page, 'New Sale')
  await tapButton(page, /Choose party$/)
  await tapButton(page, /^Sharma Traders/)
  await tapButton(page, 'Add Basmati Rice 5 kg')
  await tapButton(page, 'Add Detergent 1 kg')
  await tapButton(page, 'Add Toor Dal')
  await tapButton(page, 'Save')

  await expectSyncedTrade(shop).toMatchObject({
    documents: [{ partyId: party.id, grandTotalPaise: 89_500 }],
    payments: [],
  })
})

test('a ₹463 bill paid with ₹200 UPI and a ₹500 note is stored once after a double tap', async ({
  page,
  shop,
}) => {
  const item = await createTestItem(shop.context, {
    salePricePaise: 46_300,
    priceIncludesTax: true,
  })
  await openShop(page, shop)
  await enterSale(page, { itemName: item.name })

  await tapButton(page, 'Split / Credit')
  await fillField(page, 'UPI', '200')
  await fillField(page, 'Cash given', '500')
  await expectFigure(page, 'Change to return', '₹237')
  await getButton(page, 'Save').dblclick()

  await expectSyncedTrade(shop).toMatchObject({
    documents: [{ grandTotalPaise: 46_300 }],
    payments: [
      { mode: 'cash', amountPaise: 26_300 },
      { mode: 'upi', amountPaise: 20_000 },
    ],
  })
})

test('closing the payment sheet asks before it discards a typed amount', async ({ page, shop }) => {
  const item = await createTestItem(shop.context)
  await openShop(page, shop)
  await enterSale(page, { itemName: item.name })
  await tapButton(page, 'Split / Credit')
  await fillField(page, 'UPI', '200')

  await tapButton(page, 'Close')
  await tapButton(page, 'Keep editing')

  await expect(page.getByRole('textbox', { name: 'UPI' })).toHaveValue('200')
})

test('a walk-in sale of ₹50,000 asks for the buyer before it saves and prints', async ({
  page,
  shop,
}) => {
  const item = await createTestItem(shop.context)
  await openShop(page, shop)
  await enterSale(page, { itemName: item.name, quantity: '50' })

  await tapButton(page, 'Split / Credit')
  await tapButton(page, 'Pay the rest by UPI')
  await tapButton(page, 'Save and print')
  await fillField(page, 'Name', 'Asha Patil')
  await fillField(page, 'Address', 'Kothrud, Pune')
  await tapButton(getTopSheet(page), 'Save')

  await expect(page).toHaveURL(/afterSave=print/)
  await expectSyncedTrade(shop).toMatchObject({
    documents: [{ partyId: null, partyName: 'Asha Patil', partyAddress: 'Kothrud, Pune' }],
    payments: [{ mode: 'upi', amountPaise: 5_900_000 }],
  })
})

test('a party’s advance is used on the next invoice', async ({ page, shop }) => {
  const item = await createTestItem(shop.context)
  const party = await createTestParty(shop.context, { stateCode: '29' })
  const paymentId = await recordTestPayment(shop.context, party, 50_000)
  await openShop(page, shop)

  await enterSale(page, { itemName: item.name, partyName: party.name, quantity: '3' })
  await expectFigure(page, 'IGST', '₹540.00')
  await expect(page.getByRole('switch', { name: 'Use ₹500 advance' })).toBeChecked()
  await expect(page.getByText('₹3,040 left to pay')).toBeVisible()
  const number = await saveBill(page)

  await expectSyncedTrade(shop).toMatchObject({ documents: [{ number }] })
  expect(await findLedgerEntry(shop.context.database, paymentId)).toMatchObject({
    remainingPaise: 0,
  })
})

test('a draft survives a reload until it is discarded', async ({ page, shop }) => {
  const item = await createTestItem(shop.context)
  await openShop(page, shop)
  await enterSale(page, { itemName: item.name })
  // Statements run in order, so the line's stock is read after the draft is written.
  await expect(page.getByText('Out of stock')).toBeVisible()

  await page.goto('/')
  await startSale(page)
  await expectFigure(page, 'Total', '₹1,180.00')

  await tapButton(page, 'Close')
  await tapButton(page, 'Discard')
  await startSale(page)
  await expectFigure(page, 'Total', '₹0.00')
})

test('one of two held bills is resumed and saved, and the other stays held', async ({
  page,
  shop,
}) => {
  await createGroceries(shop.context)
  await openShop(page, shop)
  await startSale(page)
  await tapButton(page, 'Add Toor Dal')
  await tapButton(page, 'Hold')
  await expect(getButton(page, 'On hold · 1')).toBeVisible()
  await tapButton(page, 'Add Detergent 1 kg')
  await tapButton(page, 'Hold')

  await tapButton(page, 'On hold · 2')
  await tapButton(page, /^Walk-in customer ₹\S+ Toor Dal/)
  await expectFigure(page, 'Total', '₹140.00')
  await saveBill(page, 'Cash')
  await startSale(page)

  await expect(getButton(page, 'On hold · 1')).toBeVisible()
})

test('Scan on the dashboard opens the scanner, and a second scan raises the quantity', async ({
  page,
  shop,
}) => {
  const item = await createTestItem(shop.context, { barcode: '8901234567890' })
  await openShop(page, shop)

  await tapButton(page, 'Scan')
  await presentBarcode(page, item.barcode!)
  await expectLineQuantity(page, item.name, '1')
  await presentBarcode(page, item.barcode!)

  await expectLineQuantity(page, item.name, '2')
})

test('after an edit, Back leaves the bill instead of showing it again', async ({ page, shop }) => {
  const item = await createTestItem(shop.context)
  await openShop(page, shop)
  await enterSale(page, { itemName: item.name })
  await saveBill(page, 'UPI')

  await tapButton(page, 'Edit')
  await openLine(page, item.name)
  await submitSheet(page, { Rate: '500' })
  await saveBill(page)
  await expectSyncedTrade(shop).toMatchObject({ documents: [{ grandTotalPaise: 59_000 }] })
  await tapButton(page, 'Back')

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
})

test('a step or keystroke in a 100-line bill does not render the other lines', async ({
  page,
  shop,
}) => {
  const items = await Promise.all(
    range(100).map((index) =>
      createTestItem(shop.context, { name: `Item ${index}`, openingQuantityMilli: 50_000 }),
    ),
  )
  const lines = items.map((item) => ({ item }))
  const shortBill = await createTestInvoice(shop.context, { lines: lines.slice(0, 2) })
  const longBill = await createTestInvoice(shop.context, { lines })
  await installRenderCounter(page)
  await openShop(page, shop)
  const devTools = await page.context().newCDPSession(page)

  /** The least of three tries, because a background sync can add renders to one. */
  async function countLeastRenders(action: () => Promise<void>) {
    const counts = []
    await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 })
    while (counts.length < 3) counts.push(await countRendersDuring(page, action))
    await devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 })
    return Math.min(...counts)
  }

  async function measureRenders(duplicateId: string) {
    await page.goto(`/documents/new?duplicateId=${duplicateId}`)
    const step = await countLeastRenders(() => tapButton(page, 'One more Item 0'))
    await openLine(page, 'Item 0')
    await fillField(page, 'Quantity', '1')
    return { step, keystroke: await countLeastRenders(() => page.keyboard.press('2')) }
  }

  const shortCounts = await measureRenders(shortBill.id)
  const longCounts = await measureRenders(longBill.id)

  const extraLineCount = longBill.lines.length - shortBill.lines.length
  for (const action of ['step', 'keystroke'] as const) {
    expect(shortCounts[action]).toBeGreaterThan(0)
    expect(longCounts[action] - shortCounts[action]).toBeLessThan(extraLineCount)
  }
})
