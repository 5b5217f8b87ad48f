import { sumBy } from 'es-toolkit'
import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import {
  calculateDocumentTotals,
  calculateLineAmount,
  type DocumentTotals,
  type DocumentTotalsInput,
} from './document-totals'
import cases from './fixtures/document-total-cases.json'
import { getTaxPaise, getTotalPaise } from './tax-amounts'
import { TAX_RATES_BPS } from './tax-rates'

const taxRateBps = fc.constantFrom(...TAX_RATES_BPS)
const line = fc.record({
  quantityMilli: fc.integer({ min: 1, max: 1_000_000 }),
  ratePaise: fc.nat(10_000_000),
  discountBps: fc.nat(10_000),
  taxRateBps,
  priceIncludesTax: fc.boolean(),
})
const documentInput = fc.record({
  isGst: fc.boolean(),
  supplierStateCode: fc.constant('27'),
  placeOfSupply: fc.constantFrom('27', '29'),
  billDiscountPaise: fc.nat(1_000_000),
  lines: fc.array(line, { minLength: 1, maxLength: 12 }),
  charges: fc.array(fc.record({ amountPaise: fc.nat(100_000), taxRateBps }), { maxLength: 3 }),
})

function checkProperty(assertTotals: (totals: DocumentTotals, input: DocumentTotalsInput) => void) {
  const property = fc.property(documentInput, (input) =>
    assertTotals(calculateDocumentTotals(input), input),
  )
  fc.assert(property, { seed: 20270108, numRuns: 500 })
}

test.each(cases)('$name', ({ input, expected }) => {
  expect(calculateDocumentTotals(input)).toMatchObject(expected)
})

test('lines, charges and round-off add up to the grand total', () => {
  checkProperty(({ lines, charges, roundOffPaise, grandTotalPaise }) => {
    expect(sumBy([...lines, ...charges], getTotalPaise) + roundOffPaise).toBe(grandTotalPaise)
  })
})

test('the grand total is the nearest whole rupee', () => {
  checkProperty(({ grandTotalPaise, roundOffPaise }) => {
    expect(grandTotalPaise % 100).toBe(0)
    expect(roundOffPaise).toBeGreaterThan(-50)
    expect(roundOffPaise).toBeLessThanOrEqual(50)
  })
})

test('CGST equals SGST', () => {
  checkProperty((totals) => {
    expect(totals.cgstPaise).toBe(totals.sgstPaise)
  })
})

test('the line shares add up to the bill discount', () => {
  checkProperty((totals) => {
    expect(sumBy(totals.lines, (lineTotals) => lineTotals.billDiscountPaise)).toBe(
      totals.billDiscountPaise,
    )
  })
})

test('a tax-inclusive line costs exactly its discounted shelf price', () => {
  checkProperty((totals, input) => {
    for (const [index, inputLine] of input.lines.entries()) {
      if (!inputLine.priceIncludesTax) continue
      const lineTotals = totals.lines[index]!
      expect(getTotalPaise(lineTotals)).toBe(
        calculateLineAmount(inputLine) - lineTotals.billDiscountPaise,
      )
    }
  })
})

test('no line has a negative taxable value', () => {
  checkProperty((totals) => {
    expect(totals.lines.filter((lineTotals) => lineTotals.taxablePaise < 0)).toEqual([])
  })
})

test('a non-GST document carries no tax', () => {
  checkProperty((_totals, input) => {
    expect(getTaxPaise(calculateDocumentTotals({ ...input, isGst: false }))).toBe(0)
  })
})
