import { range } from 'es-toolkit'

import { retryRejectedChanges } from '@/features/sync/rejected-change-service'

import { syncWithFaults } from './faulty-sync'
import type { SimulationState } from './simulation-state'
import {
  changeClock,
  changeMembership,
  DAY_MS,
  exhaustBlocks,
  makeEdit,
  reinstallApp,
  rejoinIfRevoked,
  type Step,
} from './steps'
import { syncDevices } from '../testing/test-devices'

const STEP_COUNT = 60

const STEP_WEIGHTS: readonly [weight: number, step: Step][] = [
  [60, makeEdit],
  [22, syncWithFaults],
  [4, changeMembership],
  [3, changeClock],
  [3, (_state, device) => retryRejectedChanges(device.context)],
  [2, exhaustBlocks],
  [2, rejoinIfRevoked],
  [1, (_state, device) => device.restartApp()],
  [1, (_state, device) => device.signOutAndIn()],
  [1, (_state, device) => device.restoreToNewPhone()],
  [1, reinstallApp],
]
const STEPS = STEP_WEIGHTS.flatMap(([weight, step]) => range(weight).map(() => step))

/** A device is offline between its sync steps. At a random step, 31 March becomes 1 April. */
export async function runHistory(state: SimulationState): Promise<void> {
  const { random, devices } = state
  const newYearIndex = random.drawInteger(0, STEP_COUNT)
  for (const index of range(STEP_COUNT)) {
    if (index === newYearIndex) state.clock.timeMs += DAY_MS
    await random.pickOne(STEPS)(state, random.pickOne(devices))
  }
  await syncDevices(...devices.map((device) => device.context))
}
