import { expect, test } from 'vitest'

import {
  businessFormSchema,
  createBusinessFormInput,
  type BusinessFormInput,
} from './business-form'

const KARNATAKA_GSTIN = '29ZZZCZ0002Z1ZV'

function parseForm(values: Partial<BusinessFormInput>) {
  const required = { name: 'Gupta General Store', stateCode: '27' }
  return businessFormSchema.safeParse({ ...createBusinessFormInput(), ...required, ...values })
}

test('a GSTIN decides the state', () => {
  expect(parseForm({ gstin: KARNATAKA_GSTIN }).data?.stateCode).toBe('29')
})

test('bank details are stored without spaces and in upper case', () => {
  const { data } = parseForm({ bankAccountNumber: '0012 3456 7890', bankIfsc: 'sbin 0001234' })

  expect(data).toMatchObject({ bankAccountNumber: '001234567890', bankIfsc: 'SBIN0001234' })
})

test.each(['9000000012@ybl', 'gupta.store-1@okhdfcbank', '0012345678@SBIN0001234.ifsc.npci'])(
  'the UPI ID %s is accepted',
  (upiId) => {
    expect(parseForm({ upiId }).data?.upiId).toBe(upiId)
  },
)

test.each<[Partial<BusinessFormInput>, string]>([
  [{ gstin: '29ZZZCZ0002Z1Z' }, 'gstin'],
  [{ gstin: KARNATAKA_GSTIN, registrationType: 'unregistered' }, 'registrationType'],
  [{ upiId: 'gupta' }, 'upiId'],
  [{ upiId: 'gupta@okbank&am=1' }, 'upiId'],
  [{ bankAccountNumber: '001234567890' }, 'bankIfsc'],
  [{ bankIfsc: 'SBIN0001234' }, 'bankAccountNumber'],
  [{ bankAccountNumber: '001234567890', bankIfsc: 'SBINO001234' }, 'bankIfsc'],
])('%o gets an error on %s', (values, fieldName) => {
  expect(parseForm(values).error?.issues.map((issue) => issue.path)).toEqual([[fieldName]])
})
