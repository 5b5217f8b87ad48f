import { beforeEach, expect, jest, test } from '@jest/globals'
import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts'

import { contacts } from './contacts'

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}))

function buildPermission(status: string, accessPrivileges?: string) {
  return { status, granted: status === 'granted', accessPrivileges } as never
}

function setContactDetails(details: object[]) {
  jest.mocked(Contact.getAllDetails).mockResolvedValue(details as never)
}

beforeEach(() => {
  jest.resetAllMocks()
  jest.mocked(getPermissionsAsync).mockResolvedValue(buildPermission('granted'))
  setContactDetails([])
})

test.each([
  ['granted', 'all'],
  ['denied', 'denied'],
])('a first prompt that is %s gives access %s', async (status, expected) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(buildPermission('undetermined'))
  jest.mocked(requestPermissionsAsync).mockResolvedValue(buildPermission(status))

  expect((await contacts.readPhoneBook()).access).toBe(expected)
})

test('a denied permission is not requested again', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(buildPermission('denied'))

  expect(await contacts.readPhoneBook()).toEqual({ access: 'denied', contacts: [] })
  expect(requestPermissionsAsync).not.toHaveBeenCalled()
})

test('limited access on iOS is reported', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(buildPermission('granted', 'limited'))

  expect((await contacts.readPhoneBook()).access).toBe('limited')
})

test('a contact without a name takes its company, or else an empty name', async () => {
  setContactDetails([
    { id: '1', fullName: 'Anil Joshi', company: 'Joshi Dairy', phones: [] },
    { id: '2', fullName: null, company: 'Khan Tea House', phones: [] },
    { id: '3', fullName: null, company: null, phones: [] },
  ])

  const phoneBook = await contacts.readPhoneBook()

  expect(phoneBook.contacts.map(({ name }) => name)).toEqual(['Anil Joshi', 'Khan Tea House', ''])
})

test('a phone entry without a number is left out', async () => {
  setContactDetails([{ id: '1', fullName: 'Anil', phones: [{ number: '090000 00012' }, {}] }])

  expect((await contacts.readPhoneBook()).contacts[0]?.phoneNumbers).toEqual(['090000 00012'])
})

test('requesting more contacts opens the access picker', async () => {
  await contacts.requestMoreContacts()

  expect(Contact.presentAccessPicker).toHaveBeenCalledTimes(1)
})
