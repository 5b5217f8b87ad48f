import { range } from 'es-toolkit'
import { expect, test } from 'vitest'

import { memberships, syncCursors } from '@/db/schema'
import { replaceRows } from '@/db/sql-helpers'
import { DEFAULT_BUSINESS_FIELDS } from '@/features/businesses/business-service'
import { cancelDocument } from '@/features/documents/document-service'
import { createDueInvoice } from '@dev/testing/due-invoices'
import { createTestParty, recordTestPayment } from '@dev/testing/factories'
import { createLinkedDocument } from '@dev/testing/linked-documents'
import {
  addTestStore,
  assumeRole,
  createTestContext,
  storeServerRecord,
  type TestContext,
} from '@dev/testing/test-context'

import { planAlerts } from './alert-plan'
import { reminderSettings, saveReminderSettings, type ReminderSettings } from './reminder-settings'

async function markPullComplete(context: TestContext) {
  await replaceRows(context.database, syncCursors, [
    { businessId: context.businessId, cursor: '', isInitialPullComplete: true },
  ])
  return context
}

async function addBusiness(first: TestContext, name: string) {
  const businessId = first.generateId()
  const context = { ...first, businessId, membership: { ...first.membership, businessId } }
  await replaceRows(context.database, memberships, [context.membership])
  const fields = { ...DEFAULT_BUSINESS_FIELDS, name, stateCode: '27' }
  await storeServerRecord(context, 'business', businessId, fields)
  return markPullComplete(await addTestStore(context, 'Main'))
}

async function updateSettings(context: TestContext, changes: Partial<ReminderSettings>) {
  const settings = await reminderSettings.read(context.database)
  await saveReminderSettings(context, { ...settings, ...changes })
}

/** An invoice of ₹1,180 that is due on 10 January. */
async function createCreditSale() {
  const context = await markPullComplete(await createTestContext())
  const party = await createTestParty(context)
  return { context, party, invoice: await createDueInvoice(context, { party, daysUntilDue: 2 }) }
}

test('the bills of one due date share an alert at 10:00 in India', async () => {
  const { context } = await createCreditSale()
  await createDueInvoice(context, { daysUntilDue: 2 })

  expect(await planAlerts(context)).toEqual([
    {
      id: 'due-2027-01-10',
      timeMs: Date.parse('2027-01-10T10:00+05:30'),
      title: '2 bills are due today',
      body: 'Gupta General Store: ₹2,360 to collect',
      payload: { dueDate: '2027-01-10', businessIds: [context.businessId] },
    },
  ])
})

test('two businesses share the alert of a date', async () => {
  const { context } = await createCreditSale()
  const hardware = await addBusiness(context, 'Gupta Hardware')
  await createDueInvoice(hardware, { daysUntilDue: 2, amountPaise: 70_000 })

  expect(await planAlerts(context)).toMatchObject([
    {
      body: 'Gupta General Store: ₹1,180 to collect\nGupta Hardware: ₹700 to collect',
      payload: { businessIds: [context.businessId, hardware.businessId] },
    },
  ])
})

test('only the 60 earliest due dates from today get an alert', async () => {
  const { context } = await createCreditSale()
  for (const daysUntilDue of range(70, -3, -1)) await createDueInvoice(context, { daysUntilDue })

  const ids = (await planAlerts(context)).map(({ id }) => id)

  expect([ids.length, ids[0], ids.at(-1)]).toEqual([60, 'due-2027-01-08', 'due-2027-03-08'])
})

test('a full payment removes the alert', async () => {
  const { context, party } = await createCreditSale()

  await recordTestPayment(context, party, 118_000)

  expect(await planAlerts(context)).toEqual([])
})

test('a cancellation removes the alert', async () => {
  const { context, invoice } = await createCreditSale()

  await cancelDocument(context, invoice.id, 'Wrong party')

  expect(await planAlerts(context)).toEqual([])
})

test('a full return removes the alert', async () => {
  const { context, invoice } = await createCreditSale()

  await createLinkedDocument(context, invoice, 'sales_return')

  expect(await planAlerts(context)).toEqual([])
})

test('a store that the member cannot open adds no alert', async () => {
  const { context } = await createCreditSale()
  const cashier = assumeRole(await addTestStore(context, 'Godown'), 'cashier')

  await replaceRows(context.database, memberships, [cashier.membership])

  expect(await planAlerts(cashier)).toEqual([])
})

test('alerts follow the chosen time', async () => {
  const { context } = await createCreditSale()

  await updateSettings(context, { alertMinuteOfDay: 18 * 60 + 30 })

  expect(await planAlerts(context)).toMatchObject([
    { timeMs: Date.parse('2027-01-10T18:30+05:30') },
  ])
})

test('there are no alerts while they are switched off', async () => {
  const { context } = await createCreditSale()

  await updateSettings(context, { isAlertEnabled: false })

  expect(await planAlerts(context)).toEqual([])
})
