import { expect, test } from 'vitest'

import { buildContactCandidates, searchContactCandidates } from './contact-candidates'

const NO_PARTIES = new Map()

function buildContact(name: string, ...phoneNumbers: string[]) {
  return { id: name, name, phoneNumbers }
}

test.each([
  '+91 90000 00012',
  '090000-00012',
  '0091 (900) 000 0012',
  '९०००००००१२',
  '\u202a+919000000012\u202c',
])('%s is flagged as the phone of an existing party', (phoneNumber) => {
  const partyNamesByPhone = new Map([['9000000012', 'Patil Caterers']])

  const [candidate] = buildContactCandidates(
    [buildContact('Patil', phoneNumber)],
    partyNamesByPhone,
  )

  expect(candidate?.duplicateOf).toEqual({ kind: 'party', name: 'Patil Caterers' })
})

test('of two contacts with one phone, the second by name is flagged', () => {
  const contacts = [buildContact('Patil SIM', '09000000012'), buildContact('anil', '9000000012')]

  expect(buildContactCandidates(contacts, NO_PARTIES)).toMatchObject([
    { name: 'anil', duplicateOf: null },
    { name: 'Patil SIM', duplicateOf: { kind: 'contact', name: 'anil' } },
  ])
})

test('a contact gives one candidate for each distinct Indian number', () => {
  const contact = buildContact(
    'Anil',
    '9000000012',
    '+91 90000 00012',
    '9000000013',
    '121',
    '+1 415 555 0100',
  )

  const candidates = buildContactCandidates([contact], NO_PARTIES)

  expect(candidates.map(({ phone }) => phone)).toEqual(['9000000012', '9000000013'])
})

test.each([
  ['blank', ' ', '90000 00012'],
  ['too long', `${'a'.repeat(199)}🙂b`, 'a'.repeat(199)],
])('a name that is %s becomes one that the server accepts', (_, name, expected) => {
  expect(buildContactCandidates([buildContact(name, '9000000012')], NO_PARTIES)[0]?.name).toBe(
    expected,
  )
})

test.each([' KHAN', '90000 0001', '+91 90000 00012'])(
  'searching "%s" finds the contact',
  (searchText) => {
    const contacts = [buildContact('Farhan Khan', '9000000012'), buildContact('Anil', '9111111111')]

    const matches = searchContactCandidates(
      buildContactCandidates(contacts, NO_PARTIES),
      searchText,
    )

    expect(matches.map(({ name }) => name)).toEqual(['Farhan Khan'])
  },
)
