import { beforeEach, expect, test } from 'vitest'

import { getToday } from '@/features/businesses/service-context'
import { createExpense, deleteExpense } from '@/features/expenses/expense-service'
import { createListEntry } from '@/features/managed-lists/managed-list-service'
import { addDaysToDate } from '@/lib/dates'
import { runReport } from '@dev/testing/report-runner'
import {
  openAnotherDevice,
  openOwnerDevice,
  openStaffDevice,
  syncDevices,
  type TestDevice,
} from '@dev/testing/test-devices'
import { setUpTestServer } from '@dev/testing/test-server'

import { lockBooks, unlockBooks } from './books-lock-service'

const server = setUpTestServer()
let owner: TestDevice
let yesterday: string
beforeEach(async () => {
  owner = await openOwnerDevice(server)
  yesterday = addDaysToDate(getToday(owner), -1)
})

async function createBackdatedExpense() {
  return createExpense(owner, {
    categoryId: await createListEntry(owner, 'expense_category', 'Cleaning'),
    date: yesterday,
    mode: 'cash',
    amountPaise: 10_000,
    note: null,
    gst: null,
  })
}

test('a locked date refuses a new entry', async () => {
  await lockBooks(owner, yesterday)

  await expect(createBackdatedExpense()).rejects.toThrow('errors.booksLocked')
})

test('unlocking accepts entries again', async () => {
  await lockBooks(owner, yesterday)
  await unlockBooks(owner)

  await expect(createBackdatedExpense()).resolves.toBeTypeOf('string')
})

test('today cannot be locked', async () => {
  await expect(lockBooks(owner, getToday(owner))).rejects.toThrow('dateNotPast')
})

test('a manager can neither lock nor unlock', async () => {
  const manager = await openStaffDevice(server, owner, 'manager')

  await expect(lockBooks(manager, yesterday)).rejects.toThrow('errors.forbidden')
  await expect(unlockBooks(manager)).rejects.toThrow('errors.forbidden')
})

test("the owner's own queued change is not listed as later than the lock", async () => {
  await createBackdatedExpense()
  await lockBooks(owner, yesterday)
  await owner.syncNow()

  expect((await runReport(owner, 'gst-data-errors')).rows).toEqual([])
})

test('an offline change that arrives after the lock is accepted and listed', async () => {
  const expenseId = await createBackdatedExpense()
  await owner.syncNow()
  const offlineDevice = await openAnotherDevice(server, owner)
  await deleteExpense(offlineDevice, expenseId)

  await lockBooks(owner, yesterday)
  await syncDevices(owner, offlineDevice)

  expect((await runReport(owner, 'gst-data-errors')).rows).toMatchObject([
    { recordType: 'expense', recordId: expenseId, filingProblem: 'changedAfterLock' },
  ])
})
