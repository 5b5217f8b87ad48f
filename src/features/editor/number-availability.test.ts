import { noop } from 'es-toolkit'
import { expect, test, vi } from 'vitest'

import { numberBlocks } from '@/db/schema'
import { createTestContext, TEST_DATE } from '@dev/testing/test-context'

import { waitForReservation } from './number-availability'

const DRAFT = { type: 'quotation', date: TEST_DATE } as const

test('a save with a reserved number does not wait for a sync', async () => {
  const context = { ...(await createTestContext()), syncNow: vi.fn() }

  await waitForReservation(context, DRAFT)

  expect(context.syncNow).not.toHaveBeenCalled()
})

test('a save without a reserved number stops waiting for a sync that hangs', async () => {
  const context = { ...(await createTestContext()), syncNow: vi.fn(() => new Promise<void>(noop)) }
  await context.database.delete(numberBlocks)

  await waitForReservation(context, DRAFT, 10)

  expect(context.syncNow).toHaveBeenCalledOnce()
})
