import { expect, test } from 'vitest'

import { calculateMovementCost } from './moving-average'

function createBalance(quantity: number, balanceValuePaise: number) {
  return { balanceQuantityMilli: quantity * 1000, balanceValuePaise }
}

function createMovement(quantity: number, statedValuePaise: number | null = null) {
  return { status: 'live' as const, quantityMilli: quantity * 1000, statedValuePaise }
}

test('a purchase adds its stated value to the balance', () => {
  const cost = calculateMovementCost(createBalance(10, 1000), createMovement(10, 3000), null)

  expect(cost).toMatchObject({ ...createBalance(20, 4000), revaluationPaise: 0 })
})

test('a sale takes the average cost and not the purchase price', () => {
  const cost = calculateMovementCost(createBalance(20, 4000), createMovement(-5), 999)

  expect(cost).toMatchObject({ valuePaise: -1000, costStatus: 'actual' })
})

test('the last unit takes the paise that rounding left', () => {
  const afterFirstSale = calculateMovementCost(createBalance(3, 100), createMovement(-2), null)

  const afterLastSale = calculateMovementCost(afterFirstSale, createMovement(-1), null)

  expect([afterFirstSale.valuePaise, afterLastSale.valuePaise]).toEqual([-67, -33])
})

test('a sale without stock is estimated at the purchase price', () => {
  const cost = calculateMovementCost(createBalance(0, 0), createMovement(-2), 600)

  expect(cost).toMatchObject({ valuePaise: -1200, costStatus: 'estimated' })
})

test.each([null, 0])('a sale without stock has a missing cost at purchase price %s', (price) => {
  expect(calculateMovementCost(createBalance(0, 0), createMovement(-2), price).costStatus).toBe(
    'missing',
  )
})

test('a sale beyond the stock estimates only the shortfall', () => {
  const cost = calculateMovementCost(createBalance(2, 1000), createMovement(-3), 600)

  expect(cost).toMatchObject({ valuePaise: -1600, costStatus: 'estimated' })
})

test('a purchase into negative stock values what remains at its own cost', () => {
  const cost = calculateMovementCost(createBalance(-2, -1200), createMovement(10, 7000), 600)

  expect(cost).toMatchObject({ ...createBalance(8, 5600), revaluationPaise: -200 })
})

test('a purchase return of the whole stock leaves no value', () => {
  const cost = calculateMovementCost(createBalance(2, 1000), createMovement(-2, -1400), null)

  expect(cost).toMatchObject({ ...createBalance(0, 0), revaluationPaise: 400 })
})

test.each(['cancelled', 'reversal'] as const)('a %s row leaves the balance unchanged', (status) => {
  const cost = calculateMovementCost(
    createBalance(5, 500),
    { ...createMovement(3, 900), status },
    null,
  )

  expect(cost).toMatchObject({ ...createBalance(5, 500), valuePaise: 0 })
})
