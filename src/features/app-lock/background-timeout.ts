const BACKGROUND_TIMEOUT_MS = 30_000
/** Allows for a network time correction. */
const CLOCK_TOLERANCE_MS = 1000

/** Neither clock suffices alone. */
export interface ClockReading {
  /** Runs while the phone sleeps, but the user can set it. */
  wallMs: number
  /** Cannot be set, but stops while an Android phone sleeps. */
  monotonicMs: number
}

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() }
}

/** A wall clock that was set back counts as a timeout, because the time asleep is then unknown. */
export function hasBackgroundTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS
}
