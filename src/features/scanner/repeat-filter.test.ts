import { range } from 'es-toolkit'
import { expect, test } from 'vitest'

import { createRepeatFilter } from './repeat-filter'

test('a code reported every 33 ms for 3 s counts once, and again after 1.5 s out of view', () => {
  const isNewInView = createRepeatFilter()
  const reportTimes = [...range(0, 3000, 33), ...range(4500, 6000, 33)]

  expect(reportTimes.filter((timeMs) => isNewInView('8901234567890', timeMs))).toEqual([0, 4500])
})

test("a code held still counts once through expo-camera's 500 ms throttle", () => {
  const isNewInView = createRepeatFilter()

  expect(range(0, 5000, 533).filter((timeMs) => isNewInView('A', timeMs))).toEqual([0])
})

test('two codes in view together count once each', () => {
  const isNewInView = createRepeatFilter()

  expect(['A', 'B', 'A', 'B'].filter((code, index) => isNewInView(code, index * 33))).toEqual([
    'A',
    'B',
  ])
})

test('a UPC-A that is also reported as an EAN-13 counts once', () => {
  const isNewInView = createRepeatFilter()
  isNewInView('036000291452', 0)

  expect(isNewInView('0036000291452', 33)).toBe(false)
})
