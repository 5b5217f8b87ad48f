import { delay, range } from 'es-toolkit'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { ApiError } from '@/api/api-error'

import type { SyncObserver } from './sync-context'
import { calculateRetryDelay, createSyncScheduler, SYNC_INTERVAL_MS } from './sync-scheduler'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function createScheduler() {
  const runCycle = vi.fn(async (_observer: SyncObserver) => {})
  const reportError = vi.fn()
  return { runCycle, reportError, scheduler: createSyncScheduler({ runCycle, reportError }) }
}

test('the retry delay doubles up to two minutes', () => {
  const delaysInSeconds = range(1, 9).map(
    (failureCount) => calculateRetryDelay(failureCount, 1) / 1000,
  )

  expect(delaysInSeconds).toEqual([2, 4, 8, 16, 32, 64, 120, 120])
})

test('jitter shortens the retry delay by at most half', () => {
  expect(calculateRetryDelay(3, 0)).toBe(4000)
})

test('a cycle runs on entering the foreground and then every 15 s', async () => {
  const { scheduler, runCycle } = createScheduler()

  scheduler.setForeground(true)
  await vi.advanceTimersByTimeAsync(30_000)

  expect(runCycle).toHaveBeenCalledTimes(3)
})

test('no cycle starts in the background', async () => {
  const { scheduler, runCycle } = createScheduler()
  scheduler.setForeground(true)
  await vi.advanceTimersByTimeAsync(0)

  scheduler.setForeground(false)
  scheduler.requestSync()
  await vi.advanceTimersByTimeAsync(2 * SYNC_INTERVAL_MS)

  expect(runCycle).toHaveBeenCalledTimes(1)
})

test('requests during a cycle share one cycle that starts after it', async () => {
  const { scheduler, runCycle } = createScheduler()
  runCycle.mockImplementation(() => delay(1000))
  void scheduler.syncNow()
  await vi.advanceTimersByTimeAsync(0)

  void scheduler.syncNow()
  void scheduler.syncNow()

  await vi.advanceTimersByTimeAsync(999)
  expect(runCycle).toHaveBeenCalledTimes(1)
  await vi.advanceTimersByTimeAsync(5000)
  expect(runCycle).toHaveBeenCalledTimes(2)
})

test('repeated failures are retried with backoff', async () => {
  const { scheduler, runCycle } = createScheduler()
  runCycle.mockRejectedValue(new ApiError('unavailable', 503))

  scheduler.setForeground(true)
  // The fourth retry starts after 15 to 30 s, and the fifth after 31 to 62 s.
  await vi.advanceTimersByTimeAsync(30_000)

  expect(runCycle).toHaveBeenCalledTimes(5)
})

test('a successful retry clears the failure', async () => {
  const { scheduler, runCycle } = createScheduler()
  runCycle.mockRejectedValueOnce(new ApiError('unreachable'))

  scheduler.setForeground(true)

  await vi.advanceTimersByTimeAsync(0)
  expect(scheduler.state.getState().failure).toBe('offline')
  await vi.advanceTimersByTimeAsync(2000)
  expect(scheduler.state.getState().failure).toBeNull()
})

test('reconnecting does not wait for the retry delay', async () => {
  const { scheduler, runCycle } = createScheduler()
  runCycle.mockRejectedValueOnce(new ApiError('unreachable'))
  scheduler.setForeground(true)
  await vi.advanceTimersByTimeAsync(0)

  scheduler.setConnected(true)
  await vi.advanceTimersByTimeAsync(0)

  expect(runCycle).toHaveBeenCalledTimes(2)
})

test('the offline state ends at the first response, before the cycle does', async () => {
  const { scheduler, runCycle } = createScheduler()
  scheduler.setConnected(false)
  runCycle.mockImplementationOnce(async (observer) => {
    observer.onServerReached?.()
    await delay(1000)
  })

  scheduler.setForeground(true)
  await vi.advanceTimersByTimeAsync(0)

  expect(scheduler.state.getState()).toMatchObject({ isSyncing: true, failure: null })
})

test('a defect is reported, and an API error is not', async () => {
  const { scheduler, runCycle, reportError } = createScheduler()
  const defect = new TypeError('record is undefined')
  runCycle.mockRejectedValueOnce(new ApiError('timeout')).mockRejectedValueOnce(defect)

  await expect(scheduler.syncNow()).rejects.toThrow(ApiError)
  await expect(scheduler.syncNow()).rejects.toThrow(defect)

  expect(reportError).toHaveBeenCalledExactlyOnceWith(defect)
})

test('rejections add up across cycles', async () => {
  const { scheduler, runCycle } = createScheduler()
  runCycle.mockImplementation(async (observer) => observer.onChangesRejected?.(2))

  await scheduler.syncNow()
  await scheduler.syncNow()

  expect(scheduler.state.getState().rejectionCount).toBe(4)
})

test('stop ends a long cycle after its current page', async () => {
  const { scheduler, runCycle } = createScheduler()
  let pageCount = 0
  runCycle.mockImplementation(async (observer) => {
    for (; pageCount < 100; pageCount++) {
      observer.throwIfStopped?.()
      await delay(1000)
    }
  })
  scheduler.setForeground(true)
  await vi.advanceTimersByTimeAsync(1500)

  await Promise.all([scheduler.stop(), vi.runAllTimersAsync()])

  expect(pageCount).toBe(2)
})
