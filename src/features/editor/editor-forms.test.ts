import { expect, test } from 'vitest'

import {
  createDiscountFormSchema,
  createOptionsFormSchema,
  roundOffFormSchema,
} from './editor-forms'

const discountSchema = createDiscountFormSchema(100_000)

test.each([
  [
    { kind: 'amount', value: '₹ 1,000' },
    { kind: 'amount', amountPaise: 100_000 },
  ],
  [
    { kind: 'percent', value: '12.5' },
    { kind: 'percent', bps: 1250 },
  ],
  [
    { kind: 'percent', value: '' },
    { kind: 'amount', amountPaise: 0 },
  ],
])('the discount %o is accepted', (values, expected) => {
  expect(discountSchema.parse(values)).toEqual(expected)
})

test('a discount above the subtotal is refused on its field', () => {
  const { error } = discountSchema.safeParse({ kind: 'amount', value: '1000.01' })

  expect(error?.issues).toMatchObject([
    { path: ['value'], message: 'documents.errors.discountTooLarge' },
  ])
})

test('a round-off beyond ₹100 is refused', () => {
  const { error } = roundOffFormSchema.safeParse({ roundOffOverridePaise: '-100.01' })

  expect(error?.issues).toMatchObject([{ message: 'editor.roundOff.tooLarge' }])
})

test.each([
  [{ date: '2026-12-31' }, 'date', 'errors.booksLocked'],
  [{ date: '2027-04-01' }, 'date', 'documents.errors.fiscalYearChanged'],
  [{ date: '2027-01-08', dueDate: '2027-01-07' }, 'dueDate', 'editor.options.dueBeforeDate'],
])('the dates %o are refused on their field', (dates, fieldName, message) => {
  const schema = createOptionsFormSchema({
    booksLockedThrough: '2026-12-31',
    savedDate: '2027-01-08',
  })
  const options = {
    type: 'invoice',
    dueDate: null,
    placeOfSupply: '27',
    isGst: true,
    templateId: 'modern',
  }

  expect(schema.safeParse({ ...options, ...dates }).error?.issues).toMatchObject([
    { path: [fieldName], message },
  ])
})
