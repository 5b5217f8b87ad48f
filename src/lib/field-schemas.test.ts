import { expect, test } from 'vitest'

import {
  allowBlank,
  amountSchema,
  phoneSchema,
  quantitySchema,
  shortTextSchema,
} from './field-schemas'

test('an amount of exactly ₹1,000 crore is accepted', () => {
  expect(amountSchema.parse('10,00,00,00,000')).toBe(1e12)
})

test.each([
  [amountSchema, '10000000000.01', 'validation.amount.tooLarge'],
  [amountSchema, '-1', 'validation.negative'],
  [quantitySchema, '1000000001', 'validation.quantity.tooLarge'],
  [shortTextSchema, '  ', 'validation.required'],
  [shortTextSchema, 'a'.repeat(201), 'validation.tooLong'],
  [phoneSchema, '12345', 'validation.phone'],
])('invalid input %# is refused with its own message', (schema, text, expected) => {
  expect(schema.safeParse(text).error?.issues.map((issue) => issue.message)).toEqual([expected])
})

test.each(['9000000012', '+91 90000 00012', '090000-00012', '919000000012'])(
  'phone %s is stored as ten digits',
  (text) => {
    expect(phoneSchema.parse(text)).toBe('9000000012')
  },
)

test('text loses the characters that PostgreSQL cannot store', () => {
  expect(shortTextSchema.parse(' चीनी\u0000 🍬\ud83c ')).toBe('चीनी 🍬')
})

test('a blank optional field becomes null', () => {
  expect(allowBlank(amountSchema).parse(' ')).toBeNull()
})
