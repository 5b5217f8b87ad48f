import { createTestInvoice, createTestParty, recordTestPayment } from '@dev/testing/factories'

import { expectFigure, fillField, openTab, signIn, tapButton } from './support/app'
import { expectDocumentStatus, openDocument } from './support/document-steps'
import { expect, test } from './support/fixtures'
import {
  confirmDialog,
  expectAmountToCollect,
  getRow,
  openParty,
  recordDocumentPayment,
  savePayment,
} from './support/party-steps'

test('a payment started on a bill settles that bill, not an older one', async ({ page, shop }) => {
  const party = await createTestParty(shop.context, { openingBalancePaise: 100_000 })
  const invoice = await createTestInvoice(shop.context, { party })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openDocument(page, invoice.number)

  await recordDocumentPayment(page, '500')

  await expectDocumentStatus(page, 'Part paid')
  await tapButton(page, 'Back')
  await expectAmountToCollect(page, party.name, '₹1,680')
})

test('an edited allocation is refused above the bill’s balance, and saved within it', async ({
  page,
  shop,
}) => {
  const party = await createTestParty(shop.context)
  const invoice = await createTestInvoice(shop.context, { party })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openParty(page, party.name)
  await tapButton(page, 'Receive Payment')
  await fillField(page, 'Amount', '2000')

  await fillField(page, `Amount for ${invoice.number}`, '1500')
  await tapButton(page, 'Save payment')
  await expect(page.getByText('Only ₹1,180 is left on this bill.')).toBeVisible()
  await fillField(page, `Amount for ${invoice.number}`, '1000')
  await savePayment(page)

  await expect(getRow(page, invoice.number)).toContainText('₹180 left')
  await expectFigure(page, 'Kept as advance', '₹1,000')
})

test('an advance settles a later bill, until its payment is cancelled', async ({ page, shop }) => {
  const party = await createTestParty(shop.context)
  await recordTestPayment(shop.context, party, 200_000)
  await createTestInvoice(shop.context, { party })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openParty(page, party.name)

  await openTab(page, 'Unpaid bills')
  await tapButton(page, 'Use it')
  await confirmDialog(page, 'Use it')
  await expect(page.getByText('Nothing is unpaid')).toBeVisible()

  await openTab(page, 'Ledger')
  await getRow(page, 'Received in cash').click()
  await tapButton(page, 'Cancel payment')
  await confirmDialog(page, 'Cancel payment')
  await tapButton(page, 'Back')
  await expectFigure(page, 'To collect', '₹1,180')
})
