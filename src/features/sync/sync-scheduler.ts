import { Mutex } from 'async-mutex'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { ApiError } from '@/api/api-error'

import type { SyncObserver } from './sync-context'

export const SYNC_INTERVAL_MS = 15_000
const FIRST_RETRY_DELAY_MS = 2_000
const MAX_RETRY_DELAY_MS = 120_000

export interface SyncState {
  isSyncing: boolean
  /** Why the latest cycle failed; null after a success. */
  failure: 'offline' | 'error' | null
  /** From 0 to 1 while a pull is running. */
  pullProgress: number | null
  /** The number of changes rejected since this scheduler was created. */
  rejectionCount: number
}

export interface SyncScheduler {
  state: StoreApi<SyncState>
  /** Resolves after a cycle that started after this call, and rejects with that cycle's error. */
  syncNow(): Promise<void>
  /** Starts a cycle if the app is in the foreground. A failure goes to `state` and is retried. */
  requestSync(): void
  /** The timer runs only in the foreground. */
  setForeground(isForeground: boolean): void
  setConnected(isConnected: boolean): void
  /** Resolves when no cycle is running. */
  stop(): Promise<void>
}

interface SchedulerOptions {
  runCycle(observer: SyncObserver): Promise<void>
  reportError(error: unknown): void
}

/** Exponential backoff, spread over its upper half so that phones do not retry together. */
export function calculateRetryDelay(failureCount: number, randomFraction: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS)
  return (delayMs * (1 + randomFraction)) / 2
}

export function createSyncScheduler({ runCycle, reportError }: SchedulerOptions): SyncScheduler {
  const state = createStore<SyncState>(() => ({
    isSyncing: false,
    failure: null,
    pullProgress: null,
    rejectionCount: 0,
  }))
  const observer: SyncObserver = {
    // The cycle after days offline is long, and must not show as offline while it runs.
    onServerReached() {
      if (state.getState().failure === 'offline') state.setState({ failure: null })
    },
    onPullProgress: (pullProgress) => state.setState({ pullProgress }),
    onChangesRejected: (changeCount) =>
      state.setState(({ rejectionCount }) => ({ rejectionCount: rejectionCount + changeCount })),
    throwIfStopped,
  }
  const mutex = new Mutex()
  let queuedCycle: Promise<void> | null = null
  let timer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isInForeground = false
  let isStopped = false

  function throwIfStopped(): void {
    if (isStopped) throw new ApiError('unauthorized')
  }

  async function runQueuedCycle(): Promise<void> {
    queuedCycle = null
    throwIfStopped()
    clearTimeout(timer)
    state.setState({ isSyncing: true })
    try {
      await runCycle(observer)
      failureCount = 0
      state.setState({ failure: null })
    } catch (error) {
      failureCount += 1
      if (!(error instanceof ApiError)) reportError(error)
      const isOffline = error instanceof ApiError && error.status === null
      state.setState({ failure: isOffline ? 'offline' : 'error' })
      throw error
    } finally {
      state.setState({ isSyncing: false, pullProgress: null })
      scheduleNextCycle()
    }
  }

  function scheduleNextCycle(): void {
    if (isStopped || !isInForeground) return
    const delayMs =
      failureCount > 0 ? calculateRetryDelay(failureCount, Math.random()) : SYNC_INTERVAL_MS
    timer = setTimeout(requestSync, delayMs)
  }

  function syncNow(): Promise<void> {
    queuedCycle ??= mutex.runExclusive(runQueuedCycle)
    return queuedCycle
  }

  function requestSync(): void {
    if (isInForeground) syncNow().catch(() => undefined)
  }

  return {
    state,
    syncNow,
    requestSync,
    setForeground(isForeground) {
      isInForeground = isForeground
      if (isForeground) requestSync()
      else clearTimeout(timer)
    },
    setConnected(isConnected) {
      if (isConnected) requestSync()
      else state.setState({ failure: 'offline' })
    },
    async stop() {
      isStopped = true
      clearTimeout(timer)
      await mutex.waitForUnlock()
    },
  }
}
