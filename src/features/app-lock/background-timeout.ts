import type { Uptime } from '@/platform/uptime'

const BACKGROUND_TIMEOUT_MS = 30_000
/** Allows for a network time correction. */
const CLOCK_TOLERANCE_MS = 1000

export interface ClockReading {
  /** The user can set this one. */
  wallMs: number
  monotonicMs: number
}

export function readClocks(uptime: Uptime): ClockReading {
  return { wallMs: Date.now(), monotonicMs: uptime.getUptimeMs() }
}

/** Either clock can cause a timeout, and so does setting the wall clock back. */
export function hasBackgroundTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS
}
