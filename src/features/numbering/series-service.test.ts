import { expect, test } from 'vitest'

import { createTestInvoice, createTestItem } from '@dev/testing/factories'
import {
  openAnotherDevice,
  openOwnerDevice,
  openStaffDevice,
  type TestDevice,
} from '@dev/testing/test-devices'
import { dropRequest } from '@dev/testing/test-network'
import { setUpTestServer } from '@dev/testing/test-server'

import { requestInvoiceNumbers } from './number-reservation'
import { formatExampleNumber, type SeriesValues } from './series-form'
import { listSeriesSettings } from './series-repository'
import { updateSeries } from './series-service'

const server = setUpTestServer()

async function loadInvoiceSeries(device: TestDevice) {
  const storeSeries = await listSeriesSettings(device, device.storeId)
  return storeSeries.find((series) => series.documentType === 'invoice')!
}

async function updateInvoiceSeries(device: TestDevice, changes: Partial<SeriesValues>) {
  const series = await loadInvoiceSeries(device)
  await updateSeries(device, series, { ...series, ...changes })
}

test('the next invoice has the new prefix and start', async () => {
  const owner = await openOwnerDevice(server)

  await updateInvoiceSeries(owner, { prefix: 'GGS', startNumber: 451 })

  expect((await createTestInvoice(owner)).number).toMatch(/^GGS\/\d\d-\d\d\/0451$/)
})

test('another phone replaces its block once it has pulled a raised start', async () => {
  const owner = await openOwnerDevice(server)
  const cashier = await openStaffDevice(server, owner, 'cashier')
  await requestInvoiceNumbers(cashier)
  await cashier.syncNow()

  await updateInvoiceSeries(owner, { startNumber: 451 })
  await cashier.syncNow()

  expect((await loadInvoiceSeries(cashier)).nextSequence).toBe(471)
})

test('the example is the number that the next invoice gets', async () => {
  const owner = await openOwnerDevice(server)
  const item = await createTestItem(owner)
  await createTestInvoice(owner, { item })

  const example = formatExampleNumber(await loadInvoiceSeries(owner))

  expect((await createTestInvoice(owner, { item })).number).toBe(example)
})

test('raising the start keeps a prefix that another phone set meanwhile', async () => {
  const first = await openOwnerDevice(server)
  const second = await openAnotherDevice(server, first)
  await updateInvoiceSeries(first, { prefix: 'GGS' })

  await updateInvoiceSeries(second, { startNumber: 451 })

  expect(await loadInvoiceSeries(second)).toMatchObject({ prefix: 'GGS', startNumber: 451 })
})

test('an offline phone cannot change a series', async () => {
  const owner = await openOwnerDevice(server)
  owner.network.setInterceptor('/', dropRequest)

  await expect(updateInvoiceSeries(owner, { prefix: 'GGS' })).rejects.toThrow('unreachable')
})
