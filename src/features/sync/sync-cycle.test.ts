import { randomUUID } from 'node:crypto'

import { afterAll, beforeAll, expect, test } from 'vitest'

import { createBusiness } from '@/features/businesses/business-service'
import { getStockQuantity } from '@/features/stock/stock-repository'
import { startApiServer, type ApiServer } from '@dev/node/api-server'
import { openNodeDevice, openWorkspace } from '@dev/node/device'
import { createTestInvoice, createTestItem } from '@dev/testing/factories'
import { TEST_BUSINESS } from '@dev/testing/test-context'

let server: ApiServer
beforeAll(async () => {
  server = await startApiServer()
})
afterAll(() => server.stop())

async function openTwoDevices() {
  const email = `${randomUUID()}@example.com`
  const { context } = await openNodeDevice(server, email)
  await createBusiness(context, context.generateId(), TEST_BUSINESS)
  const first = await openWorkspace(context)
  const second = await openWorkspace((await openNodeDevice(server, email)).context)
  async function syncBoth() {
    for (const device of [first, second, first]) await device.syncNow()
  }
  return { first, second, syncBoth }
}

test('two offline phones that sell 2 and 3 of 10 both end with stock 5', async () => {
  const { first, second, syncBoth } = await openTwoDevices()
  const item = await createTestItem(first, { openingQuantityMilli: 10_000 })
  await syncBoth()

  await createTestInvoice(first, { item, quantityMilli: 2000 })
  await createTestInvoice(second, { item, quantityMilli: 3000 })
  await syncBoth()

  expect(await getStockQuantity(first, item.id)).toBe(5000)
  expect(await getStockQuantity(second, item.id)).toBe(5000)
})
