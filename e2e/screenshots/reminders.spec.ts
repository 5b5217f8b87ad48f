import { updateBusiness } from '@/features/businesses/business-service'
import { i18n } from '@/i18n/translate'
import { createDueInvoice } from '@dev/testing/due-invoices'
import { createTestParty } from '@dev/testing/factories'

import { fillField, getButton, openTab, setPreviewSetting, signIn, tapButton } from '../support/app'
import { addShopStaff, openFromMore } from '../support/auth-steps'
import { captureScreen, SMALL_HINDI_PHONE } from '../support/capture'
import { test, type Shop } from '../support/fixtures'
import { captureListStates, SIMULATED_SQL_ERROR } from '../support/list-states'
import { LONG_PARTY_NAME } from '../support/party-ledgers'
import { confirmDialog, getRow, openParty } from '../support/party-steps'
import { addShopBusiness, getReminderSheet, tapFirstNotification } from '../support/reminder-steps'
import { openSetting } from '../support/settings-steps'

async function addDueInvoices({ context }: Shop) {
  await updateBusiness(context, { upiId: 'guptastore@example' })
  const sharma = await createTestParty(context, { phone: '9000000011' })
  const khan = await createTestParty(context, { name: 'Khan Tea House' })
  await createDueInvoice(context, { party: sharma, daysUntilDue: -15, amountPaise: 420_000 })
  await createDueInvoice(context, { party: khan, daysUntilDue: -3, amountPaise: 235_000 })
  await createDueInvoice(context, { party: sharma, daysUntilDue: 2, amountPaise: 767_600 })
  await context.syncNow()
}

test('sending reminders', async ({ page, shop }) => {
  await createDueInvoice(await addShopBusiness(shop, 'Gupta Hardware'), { daysUntilDue: 2 })
  await addDueInvoices(shop)
  await signIn(page, shop.email)
  await setPreviewSetting(page, 'messageOutcome', 'unknown')
  await openParty(page, 'Sharma Traders')
  await tapButton(page, 'Send Reminder')
  await getButton(page, 'Send SMS').waitFor()
  await captureScreen(page, 'reminders/sheet')
  await tapButton(page, 'Send SMS')
  await captureScreen(page, 'reminders/confirm-sent')
  await confirmDialog(page, 'Yes, sent')
  await getButton(page, 'Receive Payment').waitFor()
  await page.getByText('Reminded today').waitFor()
  await captureScreen(page, 'reminders/party')
  await tapButton(page, 'Back')
  await openFromMore(page, 'Overdue bills')
  await captureScreen(page, 'reminders/overdue')
  await getButton(page, /^Send Reminder for/)
    .last()
    .click()
  await getButton(page, 'Add number').waitFor()
  await captureScreen(page, 'reminders/no-phone')
  await tapButton(getReminderSheet(page), 'Close')
  await tapFirstNotification(page)
  await getButton(page, 'Open').waitFor()
  await captureScreen(page, 'reminders/due-date')
  await getRow(page, 'Sharma Traders').click()
  await getButton(page, 'Record Payment').waitFor()
  await captureScreen(page, 'reminders/invoice')
})

test('list states and settings', async ({ page, shop, expectedErrors }) => {
  expectedErrors.push(SIMULATED_SQL_ERROR)
  await signIn(page, shop.email)
  await captureListStates(page, 'reminders', 'FROM reminders', () =>
    openFromMore(page, 'Overdue bills'),
  )
  await tapButton(page, 'Back')
  await setPreviewSetting(page, 'notificationPermission', 'denied')
  await openSetting(page, 'Payment reminders')
  await getButton(page, 'Open Settings').waitFor()
  await captureScreen(page, 'reminders/settings-denied')
  await fillField(page, 'Message in English', 'Dear {name}, please pay {amount}.')
  await tapButton(page, 'Save')
  await page.getByText('The message must include {date}.').waitFor()
  await captureScreen(page, 'reminders/settings-error')
})

test.describe('on a small phone in Hindi', () => {
  test.use(SMALL_HINDI_PHONE)
  const t = i18n.getFixedT('hi')

  test('a cashier with a long name and a large amount', async ({ page, shop }) => {
    const party = await createTestParty(shop.context, {
      name: LONG_PARTY_NAME,
      phone: '9000000012',
    })
    await createDueInvoice(shop.context, { party, daysUntilDue: -20, amountPaise: 99_999_999_900 })
    await addDueInvoices(shop)
    await signIn(page, await addShopStaff(shop, 'cashier'))
    await openTab(page, t('shell.tabs.parties'))
    await getRow(page, LONG_PARTY_NAME).click()
    await tapButton(page, t('reminders.send'))
    await getButton(page, t('reminders.sheet.sms')).waitFor()
    await captureScreen(page, 'reminders/small-sheet')
    await tapButton(page, t('reminders.sheet.sms'))
    await getButton(page, t('reminders.send')).waitFor()
    await page.getByText(t('reminders.remindedToday')).waitFor()
    await captureScreen(page, 'reminders/small-party')
    await tapButton(page, t('common.back'))
    await openTab(page, t('shell.tabs.more'))
    await tapButton(page, t('shell.links.overdue'))
    await captureScreen(page, 'reminders/small-overdue')
    await tapButton(page, t('common.back'))
    await tapButton(page, t('shell.links.settings'))
    await getRow(page, t('settings.reminders')).click()
    await captureScreen(page, 'reminders/small-settings')
  })
})
