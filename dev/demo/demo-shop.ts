/**
 * Creates the demo shop through the app's real services, on a device whose clock it controls.
 * No random draw depends on the date, so its stock and dues are the same on any day.
 */
import { range, uniq } from 'es-toolkit'

import type { ApiTransport } from '@/api/api-client'
import type { Party, Role } from '@/db/schema'
import { createBusiness } from '@/features/businesses/business-service'
import { createStore } from '@/features/businesses/store-service'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import { addDefaultExpenseCategories } from '@/features/expenses/expense-category-service'
import { createItem } from '@/features/items/item-service'
import { createListEntry } from '@/features/managed-lists/managed-list-service'
import { refreshMemberships } from '@/features/sync/membership-sync'
import { pushOutbox } from '@/features/sync/push'
import { requireRecord } from '@/features/sync/record-repository'

import { DEMO_ITEM_WITHOUT_HSN, DEMO_ITEMS, DEMO_SERVICES } from './demo-items'
import { DEMO_PARTIES } from './demo-parties'
import { runPurchasingDay } from './demo-purchases'
import { createCashierSales, receiveAdvance, runSalesDay } from './demo-sales'
import { runSpendingDay } from './demo-spending'
import type { DemoState } from './demo-state'
import { openNodeDevice, openWorkspace } from '../node/device'
import { addStaffMember } from '../node/staff'
import { createTestParty } from '../testing/factories'
import { createRandom } from '../testing/random'
import { TEST_BUSINESS } from '../testing/test-context'

const DAY_COUNT = 90
const DAY_MS = 24 * 60 * 60 * 1000
const SEED = 2027

const BUSINESS = {
  ...TEST_BUSINESS,
  phone: '9000000000',
  upiId: 'guptastore@example',
  bankName: 'Example Bank',
  bankAccountNumber: '000123456789',
  bankIfsc: 'EXMP0000123',
  terms: 'Goods can be returned within 7 days with this bill.',
}

type Logins = Record<Role, string>

export async function hasDemoShop(transport: ApiTransport, logins: Logins): Promise<boolean> {
  const session = await openNodeDevice(transport, logins.owner)
  const memberships = await refreshMemberships(session.context)
  await session.close()
  return memberships.length > 0
}

/** Returns the owner's context in the Main store. */
export async function createDemoShop(
  transport: ApiTransport,
  logins: Logins,
): Promise<WorkspaceContext> {
  let daysAgo = DAY_COUNT
  const getTime = (): number => Date.now() - daysAgo * DAY_MS
  const device = (await openNodeDevice(transport, logins.owner, { getTime })).context
  await createBusiness(device, device.generateId(), BUSINESS)
  const main = await openWorkspace(device)
  const state: DemoState = {
    main,
    branch: await addStore(main, 'Kothrud', '7 Paud Road, Pune 411038'),
    godown: await addStore(main, 'Godown', 'Gala 22, Market Yard, Pune 411037'),
    items: [],
    parties: await createParties(main),
    random: createRandom(SEED),
  }
  await addStaffMember(transport, main, {
    email: logins.manager,
    role: 'manager',
    storeIds: [state.branch.storeId, state.godown.storeId],
  })
  await createItems(state)
  await main.syncNow()
  const cashier = await addStaffMember(transport, main, {
    email: logins.cashier,
    role: 'cashier',
    storeIds: [main.storeId],
  })
  await addDefaultExpenseCategories(main)

  for (daysAgo of range(DAY_COUNT - 1, -1, -1)) {
    await runPurchasingDay(state, daysAgo)
    await runSalesDay(state, daysAgo)
    await runSpendingDay(state)
  }
  await receiveAdvance(state)
  await createCashierSales(state, cashier)
  // A full sync would also download the history, which this device does not need.
  await pushOutbox(cashier, cashier.businessId)
  await main.syncNow()
  return main
}

async function addStore(
  context: WorkspaceContext,
  name: string,
  address: string,
): Promise<WorkspaceContext> {
  const storeId = context.generateId()
  await createStore(context, context.businessId, { id: storeId, name, address })
  return { ...context, storeId }
}

async function createParties(context: WorkspaceContext): Promise<Party[]> {
  const groupIds = new Map<string, string>()
  for (const groupName of uniq(DEMO_PARTIES.map((party) => party.groupName))) {
    groupIds.set(groupName, await createListEntry(context, 'party_group', groupName))
  }
  const parties: Party[] = []
  for (const [index, { groupName, ...fields }] of DEMO_PARTIES.entries()) {
    const owedPaise = index % 6 === 0 ? 250_000 + index * 10_000 : 0
    const openingBalancePaise = fields.type === 'supplier' ? -owedPaise : owedPaise
    parties.push(
      await createTestParty(context, {
        ...fields,
        groupId: groupIds.get(groupName),
        openingBalancePaise,
      }),
    )
  }
  return parties
}

async function createItems({ main, branch, godown, items, random }: DemoState): Promise<void> {
  for (const fields of DEMO_ITEMS) {
    const openingQuantities = Object.fromEntries(
      [main, branch, godown].map(({ storeId }) => [
        storeId,
        fields.lowStockLevelMilli * random.drawInteger(3, 7),
      ]),
    )
    items.push(
      await requireRecord(main.database, 'item', await createItem(main, fields, openingQuantities)),
    )
  }
  for (const service of DEMO_SERVICES) await createItem(main, service)
  await createItem(main, DEMO_ITEM_WITHOUT_HSN, { [main.storeId]: 50_000 })
}
