import { i18n } from '@/i18n/translate'

import { fillField, openTab, signIn, tapButton } from '../support/app'
import { addShopStaff, openFromMore } from '../support/auth-steps'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { test } from '../support/fixtures'
import { captureListStates, SIMULATED_SQL_ERROR } from '../support/list-states'
import { createPartyLedgers } from '../support/party-ledgers'
import { confirmDialog, getRow, savePayment } from '../support/party-steps'

test('payments', async ({ page, shop }) => {
  await createPartyLedgers(shop.context)
  await signIn(page, shop.email)
  await openFromMore(page, 'Payments')
  await getRow(page, 'Khan Tea House').waitFor()
  await captureScreen(page, 'payments/list')
  await tapButton(page, /^Period: /)
  await captureScreen(page, 'payments/period-sheet')
  await page.getByRole('radio').last().click()
  await getRow(page, 'Apply').waitFor()
  await captureScreen(page, 'payments/date-range-sheet')
  await tapButton(page, 'Apply')
  await page.getByRole('searchbox').fill('zzz')
  await page.getByText('Nothing matches').waitFor()
  await captureScreen(page, 'payments/no-match')

  await tapButton(page, 'Record Payment')
  await getRow(page, 'Sharma Traders').waitFor()
  await captureScreen(page, 'payments/party-picker')
  await tapButton(page, 'New customer')
  await captureScreen(page, 'payments/new-party')
  await tapButton(page, 'Close')
  await getRow(page, 'Patil Caterers').click()
  await openTab(page, 'Money out')
  await page.getByRole('switch', { name: 'Refund' }).click()
  await fillField(page, 'Amount', '10000')
  await captureScreen(page, 'payments/form-refund')

  await openTab(page, 'Money in')
  await tapButton(page, /^Party: /)
  await getRow(page, 'Sharma Traders').click()
  await page.getByText('Against bills').waitFor()
  await captureScreen(page, 'payments/form')
  await page
    .getByRole('textbox', { name: /^Amount for / })
    .first()
    .fill('9000')
  await tapButton(page, 'Save payment')
  await captureScreen(page, 'payments/form-error')
  await page.getByRole('radio', { name: 'Automatic' }).click()
  await savePayment(page)
  await getRow(page, 'Cancel payment').waitFor()
  await captureScreen(page, 'payments/detail')
  await tapButton(page, 'Cancel payment')
  await captureScreen(page, 'payments/cancel')
  await confirmDialog(page, 'Cancel payment')
  await page.getByText('Against bills').waitFor({ state: 'hidden' })
  await captureScreen(page, 'payments/cancelled')
})

test('payment list states', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(SIMULATED_SQL_ERROR)
  await signIn(page, shop.email)
  await captureListStates(page, 'payments', 'from "payments"', () => openFromMore(page, 'Payments'))
})

test('payments as a cashier', async ({ page, shop }) => {
  await createPartyLedgers(shop.context)
  await signIn(page, await addShopStaff(shop, 'cashier'))
  await openFromMore(page, 'Payments')
  await getRow(page, 'Khan Tea House').waitFor()
  await captureScreen(page, 'payments/cashier-list')
  await getRow(page, 'Khan Tea House').click()
  await page.getByText('Kept as advance').waitFor()
  await captureScreen(page, 'payments/cashier-detail')
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)
  const t = i18n.getFixedT('hi')

  test('payment list and party picker', async ({ page, shop }) => {
    await createPartyLedgers(shop.context)
    await signIn(page, shop.email)
    await openTab(page, t('shell.tabs.more'))
    await tapButton(page, t('shell.links.payments'))
    await getRow(page, 'Khan Tea House').waitFor()
    await captureScreen(page, 'payments/small-list')
    await tapButton(page, t('payments.record'))
    await getRow(page.getByRole('dialog'), 'Hotel Annapurna').waitFor()
    await captureScreen(page, 'payments/small-party-picker')
  })
})
