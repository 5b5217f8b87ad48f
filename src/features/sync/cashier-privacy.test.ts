import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { pickBy } from 'es-toolkit'
import { beforeAll, expect, test } from 'vitest'

import { getToday } from '@/features/businesses/service-context'
import { createStore } from '@/features/businesses/store-service'
import { storeDraft } from '@/features/editor/draft-repository'
import { createExpense } from '@/features/expenses/expense-service'
import { updateItem } from '@/features/items/item-service'
import { getStockQuantity } from '@/features/stock/stock-repository'
import { createStockEntry } from '@/features/stock/stock-service'
import { createNodeSqlite } from '@dev/node/sqlite'
import {
  buildTestDraft,
  createTestDocument,
  createTestInvoice,
  createTestItem,
  createTestParty,
  recordTestPayment,
} from '@dev/testing/factories'
import { createTemporaryDirectory } from '@dev/testing/temporary-directory'
import {
  assignRole,
  openOwnerDevice,
  openStaffDevice,
  revokeMember,
} from '@dev/testing/test-devices'
import { createTestNetwork } from '@dev/testing/test-network'
import { setUpTestServer } from '@dev/testing/test-server'

// SQLite stores each of these amounts in six bytes, which random data does not match by chance.
const PLANTED = {
  purchasePrice: 7_391_846_253,
  purchaseRate: 6_482_957_361,
  supplierPayment: 5_573_168_479,
  expenseAmount: 4_664_279_587,
  otherStoreRate: 3_755_381_693,
  supplierBillNumber: 'PLANTED-SUPPLIER-BILL',
  otherStoreName: 'Planted Godown',
  otherStoreNote: 'Planted note on a Godown bill',
}
// Enough rows for the tables to split into several pages.
const ROUND_COUNT = 40

const server = setUpTestServer()
let shop: Awaited<ReturnType<typeof createPlantedShop>>
beforeAll(async () => {
  shop = await createPlantedShop()
})

async function createPlantedShop() {
  const owner = await openOwnerDevice(server)
  const godown = { ...owner, storeId: owner.generateId() }
  await createStore(owner, owner.businessId, {
    id: godown.storeId,
    name: PLANTED.otherStoreName,
    address: null,
  })
  const party = await createTestParty(owner, { type: 'both' })
  const date = getToday(owner)
  const items = []
  for (let index = 0; index < ROUND_COUNT; index++) {
    const item = await createTestItem(owner, {
      purchasePricePaise: PLANTED.purchasePrice,
      openingQuantityMilli: 10_000,
    })
    await createTestDocument(owner, 'purchase_bill', {
      party,
      supplierBillNumber: `${PLANTED.supplierBillNumber}-${index}`,
      lines: [{ item, quantityMilli: 1000, ratePaise: PLANTED.purchaseRate }],
    })
    await createTestInvoice(godown, {
      notes: PLANTED.otherStoreNote,
      lines: [{ item, ratePaise: PLANTED.otherStoreRate }],
    })
    await createStockEntry(godown, {
      type: 'transfer',
      destinationStoreId: owner.storeId,
      date,
      note: null,
      lines: [{ itemId: item.id, quantityMilli: 5000 }],
    })
    await createTestInvoice(owner, { item, quantityMilli: 2000 })
    items.push(item)
  }
  await recordTestPayment(owner, party, PLANTED.supplierPayment, {
    ledgerType: 'purchase',
    direction: 'out',
  })
  await createExpense(owner, {
    categoryId: owner.generateId(),
    date,
    mode: 'cash',
    amountPaise: PLANTED.expenseAmount,
    note: null,
    gst: null,
  })
  await owner.syncNow()
  return { owner, item: items[0]!, storeIds: [owner.storeId, godown.storeId] }
}

async function openInspectedDevice(role: 'manager' | 'cashier') {
  const directory = createTemporaryDirectory()
  const responseBodies: string[] = []
  const network = createTestNetwork(server)
  network.setInterceptor('/', async (request, send) => {
    const response = await send(request)
    responseBodies.push(response.data)
    return response
  })
  return {
    device: await openStaffDevice(network, shop.owner, role, {
      sqlite: createNodeSqlite(directory),
    }),
    /** Searches the responses since the previous call. */
    searchResponses: () => findPlantedValues(Buffer.from(responseBodies.splice(0).join())),
    /** Searches the database file and its write-ahead log. */
    searchFiles: () =>
      findPlantedValues(
        Buffer.concat(
          readdirSync(directory).map((name) => readFileSync(path.join(directory, name))),
        ),
      ),
  }
}

async function openManagerOfBothStores() {
  const inspected = await openInspectedDevice('manager')
  const { device } = inspected
  await assignRole(shop.owner, device, 'manager', shop.storeIds)
  await device.syncNow()
  await storeDraft(device, await buildTestDraft(device, 'purchase_bill', { item: shop.item }), null)
  await updateItem(device, shop.item.id, { name: 'Unsynced edit' })
  return inspected
}

function findPlantedValues(bytes: Buffer) {
  const isPresent = (value: string | number) =>
    bytes.includes(String(value)) ||
    (typeof value === 'number' && bytes.includes(value.toString(16).padStart(12, '0'), 0, 'hex'))
  return Object.keys(pickBy(PLANTED, isPresent))
}

test('the search finds every planted value on the phone of a manager of both stores', async () => {
  const { searchResponses, searchFiles } = await openManagerOfBothStores()

  expect(searchResponses()).toEqual(Object.keys(PLANTED))
  expect(searchFiles()).toEqual(Object.keys(PLANTED))
})

test('a cashier’s phone receives and stores no cost and nothing of another store', async () => {
  const { searchResponses, searchFiles } = await openInspectedDevice('cashier')

  expect(searchResponses()).toEqual([])
  expect(searchFiles()).toEqual([])
})

test('a demoted manager’s phone receives and keeps no cost and nothing of another store', async () => {
  const { device, searchResponses, searchFiles } = await openManagerOfBothStores()
  await assignRole(shop.owner, device, 'cashier')
  searchResponses()

  await device.syncNow()

  expect(searchResponses()).toEqual([])
  expect(searchFiles()).toEqual([])
})

test('a revoked manager’s phone keeps no planted value', async () => {
  const { device, searchFiles } = await openManagerOfBothStores()
  await revokeMember(shop.owner, device)

  await device.syncNow()

  expect(searchFiles()).toEqual([])
})

test('a cashier’s stock includes the opening stock, purchases and transfers', async () => {
  const { device } = await openInspectedDevice('cashier')

  expect(await getStockQuantity(device, shop.item.id)).toBe(14_000)
})

test('a demoted manager’s stock is unchanged', async () => {
  const { device } = await openManagerOfBothStores()
  await assignRole(shop.owner, device, 'cashier')

  await device.syncNow()

  expect(await getStockQuantity(device, shop.item.id)).toBe(14_000)
})
