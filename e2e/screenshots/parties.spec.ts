import { i18n } from '@/i18n/translate'
import { saveDocument } from '@dev/demo/demo-state'
import { createTestParty, recordTestPayment } from '@dev/testing/factories'

import { fillField, openTab, signIn, tapButton } from '../support/app'
import { addShopStaff } from '../support/auth-steps'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { expect, test } from '../support/fixtures'
import { captureListStates, SIMULATED_SQL_ERROR } from '../support/list-states'
import { createPartyLedgers, LONG_PARTY_NAME } from '../support/party-ledgers'
import {
  confirmDialog,
  enterParty,
  expectPartyRefused,
  getRow,
  openParty,
} from '../support/party-steps'

test('party list and detail', async ({ page, shop }) => {
  await createPartyLedgers(shop.context)
  await signIn(page, shop.email)
  await openTab(page, 'Parties')
  await expect(getRow(page, 'Sharma Traders')).toContainText('Part overdue')
  await captureScreen(page, 'parties/list')
  await page.getByRole('searchbox').fill('zzz')
  await page.getByText('Nothing matches').waitFor()
  await captureScreen(page, 'parties/no-match')
  await tapButton(page, 'Clear filters')

  await openParty(page, 'Sharma Traders')
  await captureScreen(page, 'parties/ledger')
  await openTab(page, 'Unpaid bills')
  await getRow(page, 'Use it').waitFor()
  await captureScreen(page, 'parties/unpaid')
  await openTab(page, 'Details')
  await captureScreen(page, 'parties/details')
  await tapButton(page, 'Delete party')
  await captureScreen(page, 'parties/delete')
  await confirmDialog(page, 'Delete')
  await openParty(page, 'Sharma Traders')
  await captureScreen(page, 'parties/deleted')
  await tapButton(page, 'Back')

  await openParty(page, 'Mehta Distributors')
  await captureScreen(page, 'parties/supplier')
  await tapButton(page, 'New bill')
  await captureScreen(page, 'parties/new-bill')
  await tapButton(page, 'Close')
  await tapButton(page, 'Back')

  await tapButton(page, 'More options')
  await captureScreen(page, 'parties/menu')
  await tapButton(page, 'Party groups')
  await getRow(page, 'Wholesale').waitFor()
  await captureScreen(page, 'parties/groups')
  await getRow(page, 'Wholesale').click()
  await fillField(page, 'Name', 'hotels')
  await tapButton(page, 'Save')
  await captureScreen(page, 'parties/group-editor')
})

test('a party with pending orders, and one with an advance', async ({ page, shop }) => {
  const party = await createTestParty(shop.context, { name: 'Udupi Bhavan' })
  for (const type of ['quotation', 'sales_order', 'delivery_challan', 'invoice'] as const) {
    await saveDocument(shop.context, type, { party })
  }
  await createPartyLedgers(shop.context)
  await signIn(page, shop.email)
  await openParty(page, party.name)
  await getRow(page, 'View').waitFor()
  await captureScreen(page, 'parties/pending')
  await tapButton(page, 'View')
  await captureScreen(page, 'parties/pending-sheet')
  await tapButton(page, 'Close')
  await tapButton(page, 'Back')

  await openParty(page, 'Khan Tea House')
  await captureScreen(page, 'parties/advance')
  await openTab(page, 'Unpaid bills')
  await page.getByText('Nothing is unpaid').waitFor()
  await captureScreen(page, 'parties/unpaid-empty')
  await tapButton(page, 'Edit')
  await fillField(page, 'Phone', '9000000011')
  await page.getByText('Sharma Traders has this number too.').waitFor()
  await captureScreen(page, 'parties/editor-duplicate-phone')
})

test('party editor and list states', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(SIMULATED_SQL_ERROR)
  await signIn(page, shop.email)
  await captureListStates(page, 'parties', 'from "parties"', () => openTab(page, 'Parties'))

  await tapButton(page, 'More options')
  await tapButton(page, 'Party groups')
  await captureScreen(page, 'parties/groups-empty')
  await tapButton(page, 'Back')

  await enterParty(page, { name: 'Patil Caterers', gstin: '29ZZZCZ0002Z1Z' })
  await fillField(page, 'Phone', '90000 00012')
  await expectPartyRefused(page, 'This one has 14')
  await captureScreen(page, 'parties/editor')
  await fillField(page, 'GSTIN', '29ZZZCZ0002Z1ZV')
  await tapButton(page, 'More details')
  await fillField(page, 'Credit days', '15')
  await captureScreen(page, 'parties/editor-more')
  await tapButton(page, 'Save party')
  await openParty(page, 'Patil Caterers')
  await captureScreen(page, 'parties/ledger-empty')
})

test('parties as a cashier', async ({ page, shop }) => {
  await createPartyLedgers(shop.context)
  await signIn(page, await addShopStaff(shop, 'cashier'))
  await openParty(page, 'Khan Tea House')
  await captureScreen(page, 'parties/cashier-detail')
  await tapButton(page, 'Back')
  await captureScreen(page, 'parties/cashier-list')
  await tapButton(page, 'New Party')
  await captureScreen(page, 'parties/cashier-editor')
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)
  const t = i18n.getFixedT('hi')

  test('parties and payments with a long name and a large amount', async ({ page, shop }) => {
    const party = await createTestParty(shop.context, {
      name: LONG_PARTY_NAME,
      phone: '9000000014',
      openingBalancePaise: 2 * 99_999_999_900,
    })
    await recordTestPayment(shop.context, party, 99_999_999_900)
    await createPartyLedgers(shop.context)
    await signIn(page, shop.email)
    await openTab(page, t('shell.tabs.parties'))
    await expect(getRow(page, LONG_PARTY_NAME)).toBeVisible()
    await captureScreen(page, 'parties/small-list')
    await tapButton(page, t('parties.new'))
    await captureScreen(page, 'parties/small-editor')
    await tapButton(page, t('common.close'))
    await getRow(page, LONG_PARTY_NAME).click()
    await page.getByText(t('parties.openingBalance')).waitFor()
    await captureScreen(page, 'parties/small-ledger')
    await tapButton(page, t('payments.action.sales.in'))
    await tapButton(page, t('payments.form.fullAmount'))
    await captureScreen(page, 'payments/small-form')
    await tapButton(page, t('payments.form.save'))
    await getRow(page, t('payments.detail.cancel')).waitFor()
    await captureScreen(page, 'payments/small-detail')
  })
})
