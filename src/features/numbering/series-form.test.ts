import { expect, test } from 'vitest'

import { createSeriesSchema, formatExampleNumber, type SeriesSettings } from './series-form'

const series: SeriesSettings = {
  id: 'series',
  documentType: 'invoice',
  fiscalYear: '26-27',
  prefix: 'INV',
  startNumber: 100,
  nextSequence: 120,
}

test('a prefix is trimmed and upper-cased', () => {
  expect(createSeriesSchema(series).parse({ prefix: ' gs2 ', startNumber: '100' }).prefix).toBe(
    'GS2',
  )
})

test.each([
  ['STORE2', '100', 'prefix', 'prefixTooLong'],
  ['A_1', '100', 'prefix', 'prefixCharacters'],
  ['बिल', '100', 'prefix', 'prefixCharacters'],
  ['xa', '100', 'prefix', 'prefixStart'],
  ['2A', '100', 'prefix', 'prefixStart'],
  ['INV', '99', 'startNumber', 'startBelowMinimum'],
  ['INV', '100.5', 'startNumber', 'startInvalid'],
  ['SHOP', '100000', 'startNumber', 'numberTooLong'],
  ['A', '1' + '0'.repeat(21), 'startNumber', 'numberTooLong'],
])('prefix %s with start %s is refused on %s as %s', (prefix, startNumber, fieldName, reason) => {
  const { error } = createSeriesSchema(series).safeParse({ prefix, startNumber })

  expect(error?.issues).toMatchObject([
    { path: [fieldName], message: `numbering.errors.${reason}` },
  ])
})

test('a number of exactly 16 characters is accepted', () => {
  expect(
    createSeriesSchema(series).safeParse({ prefix: 'SHOP', startNumber: '99999' }).success,
  ).toBe(true)
})

test('the example keeps its sequence under a new prefix', () => {
  expect(formatExampleNumber({ ...series, prefix: 'GGS' })).toBe('GGS/26-27/0120')
})

test('the example follows a start above the next sequence', () => {
  expect(formatExampleNumber({ ...series, startNumber: 451 })).toBe('INV/26-27/0451')
})
