import { delay } from 'es-toolkit'
import { expect, test } from 'vitest'

import { createTestContext } from '@dev/testing/test-context'

import { definePreference } from './preference'

const counter = definePreference('counter', 0)

async function startFailingTransaction() {
  const { database } = await createTestContext()
  const transactionResult = database.runTransaction(async (transaction) => {
    await counter.write(transaction, 1)
    await delay(20)
    throw new Error('The action failed')
  })
  const rollback = expect(transactionResult).rejects.toThrow('The action failed')
  await delay(1)
  return { database, rollback }
}

test('a read does not see the writes of an open transaction', async () => {
  const { database, rollback } = await startFailingTransaction()

  expect(await counter.read(database)).toBe(0)
  await rollback
})

test('a write is not rolled back with another caller’s transaction', async () => {
  const { database, rollback } = await startFailingTransaction()

  await counter.write(database, 2)
  await rollback

  expect(await counter.read(database)).toBe(2)
})
