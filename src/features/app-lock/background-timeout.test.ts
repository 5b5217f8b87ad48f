import { expect, test } from 'vitest'

import { hasBackgroundTimedOut } from './background-timeout'

test.each([
  { scenario: '29.9 s awake', wallMs: 29_900, monotonicMs: 29_900, expected: false },
  { scenario: '30 s awake', wallMs: 30_000, monotonicMs: 30_000, expected: true },
  { scenario: '20 s asleep', wallMs: 20_000, monotonicMs: 1000, expected: false },
  { scenario: 'an hour asleep', wallMs: 3_600_000, monotonicMs: 1000, expected: true },
  {
    scenario: '40 s with the clock set back 35 s',
    wallMs: 5000,
    monotonicMs: 40_000,
    expected: true,
  },
  {
    scenario: 'a sleep with the clock set back to its start',
    wallMs: 3000,
    monotonicMs: 20_000,
    expected: true,
  },
  {
    scenario: 'the clock set back a day',
    wallMs: -86_400_000,
    monotonicMs: 10_000,
    expected: true,
  },
  { scenario: 'a network time correction', wallMs: 9500, monotonicMs: 10_000, expected: false },
])('$scenario times out: $expected', ({ wallMs, monotonicMs, expected }) => {
  expect(hasBackgroundTimedOut({ wallMs: 0, monotonicMs: 0 }, { wallMs, monotonicMs })).toBe(
    expected,
  )
})
