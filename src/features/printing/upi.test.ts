import { expect, test } from 'vitest'

import { buildUpiUri } from './upi'

const BUSINESS = { upiId: 'gupta@example', name: 'Gupta & Sons' }

test('the link has the payee, the amount in rupees and the note', () => {
  expect(buildUpiUri(BUSINESS, 118_050, 'INV/26-27/0001')).toBe(
    'upi://pay?pa=gupta@example&pn=Gupta%20%26%20Sons&am=1180.50&cu=INR&tn=INV%2F26-27%2F0001',
  )
})

test('there is no link without a UPI ID', () => {
  expect(buildUpiUri({ ...BUSINESS, upiId: null }, 100)).toBeNull()
})

test.each([0, -100])('there is no link for %i paise', (amountPaise) => {
  expect(buildUpiUri(BUSINESS, amountPaise)).toBeNull()
})
