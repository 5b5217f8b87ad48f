import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'

import { items, parties, stockLevels } from '@/db/schema'
import { MAX_CHANGES_PER_PUSH } from '@/features/sync/push'
import {
  createCsvFile,
  createXlsxFile,
  generateItemRows,
  importFile,
  readFixtureText,
} from '@dev/testing/import-files'
import { openAnotherDevice, openOwnerDevice } from '@dev/testing/test-devices'
import { setUpTestServer } from '@dev/testing/test-server'

import { itemImporter } from './item-importer'
import { partyImporter } from './party-importer'

const server = setUpTestServer()

test('the server accepts what the fixtures import', async () => {
  const device = await openOwnerDevice(server)
  await importFile(device, itemImporter, createCsvFile(readFixtureText('vyapar-items')), {
    taxRateBps: 0,
  })
  await importFile(device, partyImporter, createCsvFile(readFixtureText('vyapar-parties')))

  await device.syncNow()

  const { database } = await openAnotherDevice(server, device)
  expect([await database.$count(items), await database.$count(parties)]).toEqual([5, 3])
})

test('a full push of imported items with stock is accepted as one request', async () => {
  const device = await openOwnerDevice(server)
  const changeCounts: number[] = []
  device.network.setInterceptor('/sync/push', (request, send) => {
    changeCounts.push(JSON.parse(request.data).changes.length)
    return send(request)
  })
  await importFile(device, itemImporter, await createXlsxFile(generateItemRows(1600)))

  await device.syncNow()

  const { database } = await openAnotherDevice(server, device)
  expect(changeCounts).toEqual([MAX_CHANGES_PER_PUSH])
  expect(await database.$count(stockLevels, eq(stockLevels.quantityMilli, 10_000))).toBe(1600)
})
