import { expect, test } from 'vitest'

import { buildPartyFormValues, partyFormSchema } from './party-form'

const VALUES = buildPartyFormValues({ name: 'Patil Caterers', stateCode: '27' })

test('a GSTIN overrides the chosen state', () => {
  const { fields } = partyFormSchema.parse({ ...VALUES, gstin: '29 zzzcz0002z1zv' })

  expect(fields).toMatchObject({ gstin: '29ZZZCZ0002Z1ZV', stateCode: '29' })
})

test.each([
  ['name', ' '],
  ['phone', '12345'],
  ['gstin', '29ZZZCZ0002Z1Z'],
  ['email', 'patil@'],
  ['openingAmount', '-5'],
  ['creditDays', '1.5'],
])('%s "%s" is refused on that field', (fieldName, text) => {
  const { error } = partyFormSchema.safeParse({ ...VALUES, [fieldName]: text })

  expect(error?.issues.map((issue) => issue.path)).toEqual([[fieldName]])
})

test.each([120_050, 0, -120_050])('an opening balance of %i survives an edit', (expected) => {
  const values = buildPartyFormValues({ name: 'Mehta', type: 'supplier' }, expected)

  expect(partyFormSchema.parse(values).openingBalancePaise).toBe(expected)
})
