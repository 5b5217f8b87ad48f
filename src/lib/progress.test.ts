import { expect, test } from 'vitest'

import { convertRows } from './progress'

test('converting rows reports its progress after each batch', async () => {
  const fractions: number[] = []

  await convertRows(Array(1250).fill({}), String, async (fraction) => void fractions.push(fraction))

  expect(fractions).toEqual([0.4, 0.8, 1])
})
