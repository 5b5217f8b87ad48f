import type { Executor } from '@/db/database'
import { definePreference } from '@/db/preference'

import { getNewestQueuedTimestamp } from './outbox-repository'

const serverClock = definePreference('serverClock', { offsetMs: 0, lastServerTime: 0 })

export function recordServerTime(
  executor: Executor,
  serverTime: number,
  deviceTime: number,
): Promise<void> {
  return serverClock.write(executor, {
    offsetMs: serverTime - deviceTime,
    lastServerTime: serverTime,
  })
}

/** Later than every edit that this phone has made or seen, whatever its own clock says. */
export async function createChangeTimestamp(
  transaction: Executor,
  deviceTime: number,
): Promise<number> {
  const { offsetMs, lastServerTime } = await serverClock.read(transaction)
  const newestQueuedTimestamp = await getNewestQueuedTimestamp(transaction)
  return Math.max(deviceTime + offsetMs, newestQueuedTimestamp + 1, lastServerTime)
}
