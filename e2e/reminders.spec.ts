import type { Page } from '@playwright/test'

import { reminders } from '@/db/schema'
import { formatDate } from '@/i18n/date-format'
import { createDueInvoice } from '@dev/testing/due-invoices'
import { createTestParty } from '@dev/testing/factories'

import { expectFigure, setPreviewSetting, signIn, tapButton } from './support/app'
import { openFromMore } from './support/auth-steps'
import { expect, test, type Shop } from './support/fixtures'
import { confirmDialog, enterParty, getRow, recordDocumentPayment } from './support/party-steps'
import {
  addShopBusiness,
  listNotifications,
  readLastMessage,
  tapFirstNotification,
} from './support/reminder-steps'
import { openSetting } from './support/settings-steps'

async function signInWithAlert(page: Page, shop: Shop) {
  await createDueInvoice(shop.context, { daysUntilDue: 2 })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await expect.poll(() => listNotifications(page)).toHaveLength(1)
}

async function addSecondBusinessInvoice(shop: Shop) {
  const context = await addShopBusiness(shop, 'Gupta Hardware')
  await createDueInvoice(context, { daysUntilDue: 2, amountPaise: 70_000 })
  await context.syncNow()
}

test('an SMS from the overdue list states the amount and due date, and is recorded', async ({
  page,
  shop,
}) => {
  const party = await createTestParty(shop.context, { phone: '9000000011' })
  const invoice = await createDueInvoice(shop.context, { party, daysUntilDue: -3 })
  await shop.context.syncNow()
  await signIn(page, shop.email)
  await openFromMore(page, 'Overdue bills')

  await tapButton(page, `Send Reminder for ${invoice.number}`)
  await tapButton(page, 'Send SMS')

  await expect(getRow(page, party.name)).toContainText('Reminded today')
  expect(await readLastMessage(page)).toEqual({
    phoneNumber: '+919000000011',
    text: expect.stringMatching(`₹1,180 .* ${formatDate(invoice.dueDate!, 'd MMMM yyyy')}`),
  })
  await expect
    .poll(async () => {
      await shop.context.syncNow()
      return shop.context.database.select().from(reminders)
    })
    .toMatchObject([{ documentId: invoice.id, channel: 'sms', status: 'sent' }])
})

test('a payment reschedules the notification of its bill', async ({ page, shop }) => {
  await signInWithAlert(page, shop)
  await tapFirstNotification(page)
  await getRow(page, 'Sharma Traders').click()

  await recordDocumentPayment(page, '500')

  await expect
    .poll(() => listNotifications(page))
    .toMatchObject([{ body: 'Gupta General Store: ₹680 to collect' }])
})

test('a notification that launches the app opens its business', async ({ page, shop }) => {
  await addSecondBusinessInvoice(shop)
  await signIn(page, shop.email)
  await expect.poll(() => listNotifications(page)).toHaveLength(1)
  await page.goto('/blank')

  await tapFirstNotification(page)
  await page.goto('/')

  await expect(page.getByRole('heading', { name: /^Bills due/ })).toBeVisible()
  await expectFigure(page, 'To collect', '₹700')
})

test('a notification of another business asks before closing a form', async ({ page, shop }) => {
  await addSecondBusinessInvoice(shop)
  await signIn(page, shop.email)
  await enterParty(page, { name: 'Khan Tea House' })

  await tapFirstNotification(page)
  await confirmDialog(page, 'Discard')

  await expect(page.getByRole('heading', { name: /^Bills due/ })).toBeVisible()
  await expectFigure(page, 'To collect', '₹700')
})

test('permission is requested when an alert is needed', async ({ page, shop }) => {
  await signInWithAlert(page, shop)
  await page.goto('/blank')
  await setPreviewSetting(page, 'notifications', null)
  await setPreviewSetting(page, 'notificationPermission', 'requestable')

  await page.goto('/')

  await expect.poll(() => listNotifications(page)).toHaveLength(1)
})

test('switching alerts off clears the notifications', async ({ page, shop }) => {
  await signInWithAlert(page, shop)
  await openSetting(page, 'Payment reminders')

  await page.getByRole('switch', { name: 'Due-date alerts' }).click()
  await tapButton(page, 'Save')

  await expect.poll(() => listNotifications(page)).toEqual([])
})

test('signing out clears the notifications', async ({ page, shop }) => {
  await signInWithAlert(page, shop)
  await openFromMore(page, 'Settings')

  await tapButton(page, 'Sign out')
  await confirmDialog(page, 'Sign out')

  await expect.poll(() => listNotifications(page)).toEqual([])
})
