import { expect, test } from 'vitest'

import { pickChangedFields } from './patches'

const STORE = { name: 'Main', address: '14 Market Road' }
const BUSINESS = { name: 'Gupta Store', gstin: null, stateCode: '27', registrationType: 'regular' }

test('an unchanged field is left out', () => {
  expect(pickChangedFields('store', STORE, { ...STORE, name: 'Camp' })).toEqual({ name: 'Camp' })
})

test('a changed field brings the rest of its group', () => {
  const values = { ...BUSINESS, registrationType: 'unregistered' }

  expect(pickChangedFields('business', BUSINESS, values)).toEqual({
    gstin: null,
    stateCode: '27',
    registrationType: 'unregistered',
  })
})
