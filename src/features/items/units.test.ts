import { expect, test } from 'vitest'

import unitCodes from './unit-codes.json'
import { formatUnitQuantity, listUnitOptions } from './units'

test.each([
  [42_000, 'BAG', '42 bags'],
  [1000, 'BAG', '1 bag'],
  [-1000, 'BOX', '−1 box'],
  [212_500, 'KGS', '212.5 kg'],
  [2000, 'NA', '2'],
])('%i thousandths of %s read as %s', (quantityMilli, unit, expected) => {
  expect(formatUnitQuantity(quantityMilli, unit)).toBe(expected)
})

test('every unit of goods has its own translated label', () => {
  const labels = listUnitOptions()
    .map((option) => option.label)
    .filter((label) => !label.startsWith('Units.'))

  expect(new Set(labels).size).toBe(unitCodes.filter((unit) => !unit.isServiceOnly).length)
})
