import { expect, test } from 'vitest'

import { settleTenders } from './tenders'

test('a ₹463 bill paid with ₹200 UPI and a ₹500 note keeps ₹263 cash and returns ₹237', () => {
  const result = settleTenders(46_300, [
    { mode: 'cash', amountPaise: 50_000 },
    { mode: 'upi', amountPaise: 20_000 },
  ])

  expect(result).toEqual({
    payments: [
      { mode: 'upi', amountPaise: 20_000 },
      { mode: 'cash', amountPaise: 26_300 },
    ],
    changePaise: 23_700,
    unpaidPaise: 0,
    excessPaise: 0,
  })
})

test('what is not tendered stays unpaid', () => {
  expect(settleTenders(46_300, [{ mode: 'cash', amountPaise: 10_000 }]).unpaidPaise).toBe(36_300)
})

test('a card payment above the bill is an excess, not change', () => {
  const result = settleTenders(46_300, [{ mode: 'card', amountPaise: 50_000 }])

  expect(result).toMatchObject({ excessPaise: 3_700, changePaise: 0 })
})

test('cash that is returned in full is not a payment', () => {
  const { payments } = settleTenders(20_000, [
    { mode: 'upi', amountPaise: 20_000 },
    { mode: 'cash', amountPaise: 5_000 },
  ])

  expect(payments).toEqual([{ mode: 'upi', amountPaise: 20_000 }])
})
