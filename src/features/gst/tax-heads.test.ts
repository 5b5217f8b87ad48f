import { expect, test } from 'vitest'

import { listTaxHeads } from './tax-heads'

test('a sale within Chandigarh has UTGST', () => {
  const amounts = { taxablePaise: 100_000, cgstPaise: 9000, sgstPaise: 9000, igstPaise: 0 }

  expect(listTaxHeads(amounts, '04')).toEqual([
    { name: 'CGST', amountPaise: 9000 },
    { name: 'UTGST', amountPaise: 9000 },
  ])
})
