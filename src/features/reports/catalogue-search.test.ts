import { expect, test } from 'vitest'

import { listCatalogueEntries } from './catalogue-search'

test.each([
  ['UDHAAR old', 'receivables-ageing'],
  ['at risk', 'receivables-ageing'],
  ['receivables ageing', 'receivables-ageing'],
  ['gstr2b', 'input-tax-register'],
  ['GSTR-3B', 'gstr3b-summary'],
])('searching for "%s" finds only %s', (searchText, expectedId) => {
  expect(listCatalogueEntries([], null, searchText).map(({ id }) => id)).toEqual([expectedId])
})

test('a search stays inside the chosen group', () => {
  expect(listCatalogueEntries([], 'stock', 'udhaar')).toEqual([])
})
