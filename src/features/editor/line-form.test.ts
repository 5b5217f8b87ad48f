import { expect, test } from 'vitest'

import { createFreeTextLine } from './draft-edits'
import { createLineFormSchema, deriveQuantityText, formatLineValues } from './line-form'

const DAL = formatLineValues({ ...createFreeTextLine('line', 'Toor Dal'), ratePaise: 14_000 })

test.each([
  ['₹50 at ₹140', { targetAmountPaise: '50' }, '0.357'],
  ['added tax', { targetAmountPaise: '147', taxRateBps: 500 }, '1'],
  ['included tax', { targetAmountPaise: '70', taxRateBps: 500, priceIncludesTax: true }, '0.5'],
  ['a discount', { targetAmountPaise: '252', discountBps: '10' }, '2'],
  ['a zero rate', { targetAmountPaise: '50', ratePaise: '0' }, null],
  ['an invalid amount', { targetAmountPaise: 'fifty' }, null],
])('sell by amount with %s', (_, values, expected) => {
  expect(deriveQuantityText({ ...DAL, ...values }, true)).toBe(expected)
})

test('sell by amount ignores the tax rate on a non-GST bill', () => {
  expect(deriveQuantityText({ ...DAL, targetAmountPaise: '140', taxRateBps: 500 }, false)).toBe('1')
})

test.each([
  [{ quantityMilli: '0' }, 'quantityMilli', 'validation.positive'],
  [{ quantityMilli: '3.001' }, 'quantityMilli', 'editor.line.limitExceeded'],
  [{ ratePaise: 'abc' }, 'ratePaise', 'validation.amount.invalid'],
  [{ quantityMilli: '2', ratePaise: '9000000000' }, 'ratePaise', 'validation.amount.tooLarge'],
])('%o is refused on its field', (values, fieldName, message) => {
  const { error } = createLineFormSchema(3000).safeParse({ ...DAL, ...values })

  expect(error?.issues).toMatchObject([{ path: [fieldName], message }])
})
