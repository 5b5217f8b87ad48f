import { expect, test } from 'vitest'

import cases from './fixtures/gstin-cases.json'
import { checkGstin, normalizeGstin } from './gstin'

test.each(cases)('$input normalizes to $normalized', ({ input, normalized }) => {
  expect(normalizeGstin(input)).toBe(normalized)
})

test.each(cases)(
  '$normalized is $expected with reason $reason',
  ({ normalized, expected, reason }) => {
    expect(checkGstin(normalized)).toEqual({ status: expected, reason })
  },
)
