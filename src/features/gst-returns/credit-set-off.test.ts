import { expect, test } from 'vitest'

import { setOffCredit } from './credit-set-off'

function toHeads([igstPaise = 0, cgstPaise = 0, sgstPaise = 0]: number[]) {
  return { igstPaise, cgstPaise, sgstPaise }
}

test.each([
  {
    rule: 'IGST credit covers both shortfalls',
    tax: [1000, 300, 300],
    credit: [1300, 200, 200],
    cash: [0, 0, 0],
    remaining: [0, 100, 0],
  },
  {
    rule: 'IGST credit goes first to the head that lacks its own',
    tax: [0, 300, 300],
    credit: [300, 300, 0],
    cash: [0, 0, 0],
    remaining: [0, 0, 0],
  },
  {
    rule: 'CGST and SGST credit pay their own head, then IGST',
    tax: [500, 100, 100],
    credit: [0, 300, 300],
    cash: [100, 0, 0],
    remaining: [0, 0, 0],
  },
  {
    rule: 'CGST credit never pays SGST',
    tax: [0, 100, 100],
    credit: [0, 300, 0],
    cash: [0, 0, 100],
    remaining: [0, 200, 0],
  },
  {
    rule: 'SGST credit never pays CGST',
    tax: [0, 100, 100],
    credit: [0, 0, 300],
    cash: [0, 100, 0],
    remaining: [0, 0, 200],
  },
  {
    rule: 'negative credit adds to the tax',
    tax: [0, 100, 100],
    credit: [0, -20, -20],
    cash: [0, 120, 120],
    remaining: [0, 0, 0],
  },
  {
    rule: 'negative tax pays no other head',
    tax: [-50, 100, 100],
    credit: [0, 0, 0],
    cash: [0, 100, 100],
    remaining: [50, 0, 0],
  },
])('$rule', ({ tax, credit, cash, remaining }) => {
  expect(setOffCredit(toHeads(tax), toHeads(credit))).toMatchObject({
    cash: toHeads(cash),
    remaining: toHeads(remaining),
  })
})
