import type { ApiTransport } from '@/api/api-client'
import type { Schemas } from '@/api/types'
import { createBusiness } from '@/features/businesses/business-service'
import { createStore } from '@/features/businesses/store-service'
import {
  createWorkspaceContext,
  loadWorkspaceState,
  type WorkspaceContext,
} from '@/features/businesses/workspace'
import { prepareStoreForBilling } from '@/features/numbering/number-reservation'
import { inviteStaff, redeemInvitation, type StaffAssignment } from '@/features/staff/staff-service'

import { readInvitationCode } from '../mailbox'
import { SimulatedDevice } from './simulated-device'
import { openWorkspace } from '../node/device'
import { createTestInvoice, createTestItem, createTestParty } from '../testing/factories'
import { createRandom, type Random } from '../testing/random'
import { TEST_BUSINESS } from '../testing/test-context'
import { createTestNetwork } from '../testing/test-network'

const START_TIME = Date.parse('2027-03-31T12:00:00+05:30')

export interface SavedChange {
  device: SimulatedDevice
  createdDocumentIds: string[]
}

/** One business, its devices, and what the invariants need to know about their history. */
export interface SimulationState {
  random: Random
  clock: { timeMs: number }
  businessId: string
  storeIds: string[]
  owner: SimulatedDevice
  devices: SimulatedDevice[]
  /** By change id, without those that a reinstall erased before they synced. */
  savedChanges: Map<string, SavedChange>
  issuedNumbers: string[]
  /** Everything that the server answered, including the responses that were then dropped. */
  pushResults: Schemas['ChangeResult'][]
}

/** An owner, a manager and a cashier, and up to two more devices of theirs. */
export async function createSimulationState(
  server: ApiTransport,
  seed: number,
): Promise<SimulationState> {
  const random = createRandom(seed)
  const clock = { timeMs: START_TIME }
  const pushResults: Schemas['ChangeResult'][] = []
  const network = recordPushResults(server, pushResults)
  const devices: SimulatedDevice[] = []
  async function addDevice(email: string): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(
      `${devices.length} (${email})`,
      email,
      network,
      () => clock.timeMs++,
    )
    devices.push(device)
    await device.startApp()
    return device
  }

  const owner = await addDevice(`owner-${seed}@example.com`)
  const state: SimulationState = {
    ...(await createShop(owner)),
    random,
    clock,
    owner,
    devices,
    savedChanges: new Map(),
    issuedNumbers: [],
    pushResults,
  }
  for (const role of ['manager', 'cashier'] as const) {
    await joinBusiness(state, await addDevice(`${role}-${seed}@example.com`), {
      ...drawAssignment(state),
      role,
    })
  }
  for (let count = random.drawInteger(0, 2); count > 0; count--) {
    const device = await addDevice(random.pickOne(devices).email)
    await device.context.syncNow()
  }
  return state
}

function recordPushResults(server: ApiTransport, results: Schemas['ChangeResult'][]): ApiTransport {
  const network = createTestNetwork(server)
  network.setInterceptor('/sync/push', async (request, send) => {
    const response = await send(request)
    if (response.status === 200) results.push(...JSON.parse(response.data).results)
    return response
  })
  return network
}

async function createShop({
  context,
}: SimulatedDevice): Promise<Pick<SimulationState, 'businessId' | 'storeIds'>> {
  const businessId = context.generateId()
  const mainStoreId = await createBusiness(context, businessId, TEST_BUSINESS)
  const workspace = await openWorkspace(context)
  const item = await createTestItem(workspace, { openingQuantityMilli: 10_000 })
  const party = await createTestParty(workspace, { type: 'both', openingBalancePaise: 50_000 })
  await createTestInvoice(workspace, { item, party })
  await createTestInvoice(workspace, { item })
  const secondStore = { id: context.generateId(), name: 'Godown', address: null }
  await createStore(context, businessId, secondStore)
  return { businessId, storeIds: [mainStoreId, secondStore.id] }
}

export function drawAssignment({ random, storeIds }: SimulationState): StaffAssignment {
  return {
    role: random.pickOne(['manager', 'cashier']),
    storeIds: random.drawBoolean(0.5) ? storeIds : [random.pickOne(storeIds)],
    canEditDocuments: random.drawBoolean(0.5),
  }
}

/** Opens one of the device's stores as the app does; null while it has none. */
export async function openRandomStore(
  { random }: SimulationState,
  device: SimulatedDevice,
): Promise<WorkspaceContext | null> {
  const { workspace } = await loadWorkspaceState(device.context.database)
  if (!workspace) return null
  const store = random.drawBoolean(0.6) ? workspace.store : random.pickOne(workspace.stores)
  const context = createWorkspaceContext(device.context, { ...workspace, store })
  await prepareStoreForBilling(context)
  return context
}

/** Does nothing while the owner's device is downloading. */
export async function joinBusiness(
  state: SimulationState,
  device: SimulatedDevice,
  assignment: StaffAssignment,
): Promise<void> {
  const owner = await openRandomStore(state, state.owner)
  if (!owner) return
  await inviteStaff(owner, { email: device.email, ...assignment })
  await redeemInvitation(device.context, await readInvitationCode(device.network, device.email))
}
