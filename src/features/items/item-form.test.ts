import { expect, test } from 'vitest'

import { buildItemFormInput, itemFormSchema, type ItemFormInput } from './item-form'

function parseForm(values: Partial<ItemFormInput>) {
  return itemFormSchema.safeParse({ ...buildItemFormInput({ name: 'Sugar' }), ...values })
}

test('a name is the only required field', () => {
  expect(parseForm({}).data).toMatchObject({
    name: 'Sugar',
    salePricePaise: 0,
    purchasePricePaise: null,
  })
})

test.each([
  ['1701', '1701'],
  ['1701 99 90', '17019990'],
  ['१७०१', '1701'],
])('HSN %s is stored as %s', (hsnSac, expected) => {
  expect(parseForm({ hsnSac }).data?.hsnSac).toBe(expected)
})

test.each(['17', '17019', '17AB', '1701999000'])('HSN %s is refused on its field', (hsnSac) => {
  expect(parseForm({ hsnSac }).error?.issues).toMatchObject([
    { path: ['hsnSac'], message: 'items.invalidHsnSac' },
  ])
})

test('a service ignores text left in the hidden stock fields', () => {
  const openings = [{ storeId: 'store', quantityMilli: 'many', unitCostPaise: '' }]

  const { data } = parseForm({ isService: true, lowStockLevelMilli: 'few', openings })

  expect(data).toMatchObject({ unit: 'NA', lowStockLevelMilli: null, openings: [] })
})
