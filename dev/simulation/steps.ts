/** What can happen to a device, apart from a sync. */
import { getToday } from '@/features/businesses/service-context'
import { assignDocumentNumber } from '@/features/numbering/number-assignment'
import { listStaff, revokeStaff, updateStaff } from '@/features/staff/staff-service'
import { listQueuedChanges, type QueuedChange } from '@/features/sync/outbox-repository'
import { listRejectedChanges } from '@/features/sync/rejected-change-repository'
import { RuleError } from '@/lib/rule-error'

import { makeRandomEdit } from './edits'
import type { SimulatedDevice } from './simulated-device'
import {
  drawAssignment,
  joinBusiness,
  openRandomStore,
  type SimulationState,
} from './simulation-state'

export const DAY_MS = 24 * 60 * 60 * 1000
const CLOCK_ERRORS_MS = [0, DAY_MS / 24, -DAY_MS / 24, 1100 * DAY_MS, -400 * DAY_MS]

export type Step = (state: SimulationState, device: SimulatedDevice) => Promise<void>

function ignoreRuleError(error: unknown): null {
  if (!(error instanceof RuleError)) throw error
  return null
}

export function listOutbox(
  state: SimulationState,
  device: SimulatedDevice,
): Promise<QueuedChange[]> {
  return listQueuedChanges(device.context.database, state.businessId, Number.MAX_SAFE_INTEGER)
}

export const makeEdit: Step = async (state, device) => {
  const { random, storeIds } = state
  const context = await openRandomStore(state, device)
  if (!context) return
  const otherStoreId = storeIds.find((storeId) => storeId !== context.storeId)!
  await makeRandomEdit({ ...context, random, otherStoreId }).catch(ignoreRuleError)

  for (const { id, patches } of await listOutbox(state, device)) {
    if (state.savedChanges.has(id)) continue
    const created = patches.filter((patch) => patch.recordType === 'document' && patch.isCreation)
    state.savedChanges.set(id, { device, createdDocumentIds: created.map((patch) => patch.id) })
    state.issuedNumbers.push(...created.map((patch) => String(patch.values.number)))
  }
}

/** Issues invoice numbers until the overflow series starts. Saving each bill would be too slow. */
export const exhaustBlocks: Step = async (state, device) => {
  const context = await openRandomStore(state, device)
  if (!context) return
  for (;;) {
    const number = await context.database
      .runTransaction((transaction) =>
        assignDocumentNumber(context, transaction, 'invoice', getToday(context)),
      )
      .catch(ignoreRuleError)
    if (number === null) return
    state.issuedNumbers.push(number)
    if (number.startsWith('X')) return
  }
}

export const changeClock: Step = async ({ random }, device) => {
  device.clockErrorMs = random.pickOne(CLOCK_ERRORS_MS)
}

/** Changes the role and stores of the device's user, or revokes the membership. */
export const changeMembership: Step = async (state, device) => {
  const owner = await openRandomStore(state, state.owner)
  if (!owner || device.email === state.owner.email) return
  const member = (await listStaff(owner)).find(({ email }) => email === device.email)!
  if (member.status !== 'active') return
  if (state.random.drawBoolean(0.25)) await revokeStaff(owner, member.id)
  else await updateStaff(owner, member.id, drawAssignment(state))
}

export const rejoinIfRevoked: Step = async (state, device) => {
  const owner = await openRandomStore(state, state.owner)
  const members = owner ? await listStaff(owner) : []
  const isRevoked = members.some(
    ({ email, status }) => email === device.email && status === 'revoked',
  )
  if (isRevoked) await joinBusiness(state, device, drawAssignment(state))
}

export const reinstallApp: Step = async (state, device) => {
  const erasedChanges = [
    ...(await listOutbox(state, device)),
    ...(await listRejectedChanges(device.context.database)),
  ]
  for (const { id } of erasedChanges) state.savedChanges.delete(id)
  await device.reinstallApp()
}
