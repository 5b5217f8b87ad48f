import { range } from 'es-toolkit'
import { onTestFailed, onTestFinished, test } from 'vitest'
import { z } from 'zod'

import { runHistory } from './history'
import { expectInvariants } from './invariants'
import { createSimulationState } from './simulation-state'
import { setUpTestServer } from '../testing/test-server'

const { SIMULATION_SEED, SIMULATION_RUN_COUNT } = z
  .object({
    SIMULATION_SEED: z.coerce.number().int().nonnegative().default(1),
    SIMULATION_RUN_COUNT: z.coerce.number().int().positive().default(8),
  })
  .parse(process.env)

// A long run under `nice` on a busy machine must not fail on time alone.
const HISTORY_TIMEOUT_MS = 600_000

const server = setUpTestServer()

test.each(range(SIMULATION_SEED, SIMULATION_SEED + SIMULATION_RUN_COUNT))(
  'the invariants hold after the history with seed %i',
  { timeout: HISTORY_TIMEOUT_MS },
  async (seed) => {
    onTestFailed(() =>
      console.error(
        `To repeat: SIMULATION_SEED=${seed} SIMULATION_RUN_COUNT=1 npm run test:simulation`,
      ),
    )
    const state = await createSimulationState(server, seed)
    onTestFinished(async () => {
      for (const device of state.devices) await device.eraseDatabase()
    })

    await runHistory(state)

    await expectInvariants(state)
  },
)
