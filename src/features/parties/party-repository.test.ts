import { range } from 'es-toolkit'
import { beforeEach, describe, expect, test } from 'vitest'

import { PAGE_SIZE } from '@/lib/paging'
import {
  createTestDocument,
  createTestInvoice,
  createTestParty,
  recordTestPayment,
} from '@dev/testing/factories'
import {
  addTestStore,
  assumeRole,
  createTestContext,
  type TestContext,
} from '@dev/testing/test-context'

import {
  getBalanceTotals,
  listPartyPage,
  requirePartySummary,
  type PartyFilter,
} from './party-repository'
import { createParties, deleteParty } from './party-service'

let context: TestContext
let storeIds: string[]

beforeEach(async () => {
  context = await createTestContext()
  storeIds = [context.storeId]
})

async function listNames(filter: Partial<PartyFilter> = {}, reader = context) {
  const { rows } = await listPartyPage(reader, { storeIds, ...filter }, null)
  return rows.map(({ party }) => party.name)
}

describe('with a customer who owes, a supplier who is owed, and a party of both types', () => {
  beforeEach(async () => {
    await createTestParty(context, {
      name: 'Sharma',
      phone: '9000000011',
      openingBalancePaise: 500,
    })
    await createTestParty(context, {
      name: 'Mehta',
      type: 'supplier',
      gstin: '29ZZZCZ0002Z1ZV',
      openingBalancePaise: -900,
    })
    await createTestParty(context, { name: 'patil', type: 'both', groupId: 'hotels' })
  })

  test.each<[Partial<PartyFilter>, string[]]>([
    [{}, ['Mehta', 'patil', 'Sharma']],
    [{ balanceSide: 'toCollect' }, ['Sharma']],
    [{ balanceSide: 'toPay' }, ['Mehta']],
    [{ ledgerType: 'sales' }, ['patil', 'Sharma']],
    [{ ledgerType: 'purchase' }, ['Mehta', 'patil']],
    [{ groupId: 'hotels' }, ['patil']],
    [{ searchText: 'ARM' }, ['Sharma']],
    [{ searchText: '+91 90000 00011' }, ['Sharma']],
    [{ searchText: '29zzz' }, ['Mehta']],
    [{ searchText: '%' }, []],
  ])('filter %j lists %j', async (filter, expected) => {
    expect(await listNames(filter)).toEqual(expected)
  })

  test('totals separate what is to collect from what is to pay', async () => {
    expect(await getBalanceTotals(context, storeIds)).toEqual({
      toCollectPaise: 500,
      toPayPaise: 900,
    })
  })

  test('a cashier sees no supplier and no payable', async () => {
    const cashier = assumeRole(context, 'cashier')

    expect(await listNames({}, cashier)).toEqual(['patil', 'Sharma'])
    expect(await getBalanceTotals(cashier, storeIds)).toEqual({
      toCollectPaise: 500,
      toPayPaise: 0,
    })
  })
})

test('totals net a party across stores', async () => {
  const branch = await addTestStore(context, 'Kothrud')
  await recordTestPayment(branch, await createTestParty(context, { openingBalancePaise: 500 }), 200)

  expect(await getBalanceTotals(context, [context.storeId, branch.storeId])).toEqual({
    toCollectPaise: 300,
    toPayPaise: 0,
  })
})

test('a cashier sees only the sales side of a balance', async () => {
  const party = await createTestParty(context, { type: 'both' })
  await createTestInvoice(context, { party })
  await createTestDocument(context, 'purchase_bill', { party })

  expect(
    await requirePartySummary(assumeRole(context, 'cashier'), party.id, storeIds),
  ).toMatchObject({ balancePaise: 118_000 })
})

describe('a deleted party with a balance', () => {
  async function createDeletedParty() {
    const party = await createTestParty(context, { openingBalancePaise: 500 })
    await deleteParty(context, party.id)
    return party
  }

  test('stays in the list and its totals', async () => {
    const party = await createDeletedParty()

    expect(await listNames()).toEqual([party.name])
    expect(await getBalanceTotals(context, storeIds)).toMatchObject({ toCollectPaise: 500 })
  })

  test('is not offered for a new bill', async () => {
    await createDeletedParty()

    expect(await listNames({ excludesDeleted: true })).toEqual([])
  })

  test('leaves the list once it is settled', async () => {
    await recordTestPayment(context, await createDeletedParty(), 500)

    expect(await listNames()).toEqual([])
  })
})

test.each([
  ['2027-01-23', 0],
  ['2027-01-24', 118_000],
])('with 15 credit days, overdue on %s is %i', async (date, expected) => {
  const party = await createTestParty(context, { creditDays: 15 })
  await createTestInvoice(context, { party })
  context.setDate(date)

  expect((await requirePartySummary(context, party.id, storeIds)).overduePaise).toBe(expected)
})

test('the overdue amount never exceeds the balance', async () => {
  const party = await createTestParty(context)
  await createTestInvoice(context, { party, date: '2027-01-01' })
  await recordTestPayment(context, party, 100_000, { allocations: [] })

  expect((await requirePartySummary(context, party.id, storeIds)).overduePaise).toBe(18_000)
})

test('paging neither skips nor repeats parties with the same name', async () => {
  const partyIds = await createParties(
    context,
    range(PAGE_SIZE + 2).map((index) => ({ name: index % 2 ? 'Ram' : 'RAM' })),
  )

  const firstPage = await listPartyPage(context, { storeIds }, null)
  const secondPage = await listPartyPage(context, { storeIds }, firstPage.nextCursor)

  expect([...firstPage.rows, ...secondPage.rows].map(({ party }) => party.id)).toEqual(partyIds)
})

test('a party of another business is not found', async () => {
  const party = await createTestParty(context)

  await expect(
    requirePartySummary({ ...context, businessId: context.generateId() }, party.id, storeIds),
  ).rejects.toThrow('errors.notFound')
})
