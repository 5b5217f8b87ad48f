/** Synced devices for tests of the sync engine, each on its own `TestNetwork`. */
import { randomUUID } from 'node:crypto'

import type { ApiTransport } from '@/api/api-client'
import type { SessionDependencies } from '@/features/auth/user-session'
import { createBusiness } from '@/features/businesses/business-service'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import { revokeStaff, updateStaff, type StaffAssignment } from '@/features/staff/staff-service'

import { TEST_BUSINESS } from './test-context'
import { createTestNetwork, type TestNetwork } from './test-network'
import { openNodeDevice, openWorkspace } from '../node/device'
import { addStaffMember, getMembershipId } from '../node/staff'

export interface TestDevice extends WorkspaceContext {
  email: string
  network: TestNetwork
}

type Overrides = Partial<SessionDependencies>
type StaffRole = StaffAssignment['role']

/** A new user's first device, in a new business. */
export async function openOwnerDevice(
  server: ApiTransport,
  overrides?: Overrides,
): Promise<TestDevice> {
  const email = `${randomUUID()}@example.com`
  const network = createTestNetwork(server)
  const { context } = await openNodeDevice(network, email, overrides)
  await createBusiness(context, context.generateId(), TEST_BUSINESS)
  return { ...(await openWorkspace(context)), email, network }
}

export async function openAnotherDevice(
  server: ApiTransport,
  { email }: Pick<TestDevice, 'email'>,
  overrides?: Overrides,
): Promise<TestDevice> {
  const network = createTestNetwork(server)
  const { context } = await openNodeDevice(network, email, overrides)
  return { ...(await openWorkspace(context)), email, network }
}

/** A new member of `owner`'s current store. */
export async function openStaffDevice(
  server: ApiTransport,
  owner: WorkspaceContext,
  role: StaffRole,
  overrides?: Overrides,
): Promise<TestDevice> {
  const email = `${randomUUID()}@example.com`
  const network = createTestNetwork(server)
  const member = { email, role, storeIds: [owner.storeId] }
  return { ...(await addStaffMember(network, owner, member, overrides)), email, network }
}

export async function assignRole(
  owner: WorkspaceContext,
  { email }: Pick<TestDevice, 'email'>,
  role: StaffRole,
  storeIds = [owner.storeId],
): Promise<void> {
  await updateStaff(owner, await getMembershipId(owner, email), {
    role,
    storeIds,
    canEditDocuments: false,
  })
}

export async function revokeMember(
  owner: WorkspaceContext,
  { email }: Pick<TestDevice, 'email'>,
): Promise<void> {
  await revokeStaff(owner, await getMembershipId(owner, email))
}

/** Afterwards every device has every other's changes. */
export async function syncDevices(...devices: Pick<TestDevice, 'syncNow'>[]): Promise<void> {
  for (const device of [...devices, ...devices.slice(0, -1)]) await device.syncNow()
}
