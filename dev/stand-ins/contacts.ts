import { range } from 'es-toolkit'

import type { Contacts, PhoneContact } from '@/platform/contacts'

import { readPreviewSetting } from './preview-storage'

const CONTACT_COUNT = 4000
const CONTACTS_PER_SHARE = 3
const GIVEN_NAMES = ['Anil', 'Bhavna', 'Deepak', 'Farhan', 'Kavita', 'Manoj', 'Priya', 'सुनीता']
const FAMILY_NAMES = ['Deshmukh', 'Joshi', 'Khan', 'Mehta', 'Nair', 'Patil', 'Reddy', 'Singh']
const TRADES = ['Caterer', 'Dairy', 'Driver', 'Hotel', 'Kirana', 'Plumber', 'Sweets', 'Tailor']
const AREAS = ['Aundh', 'Baner', 'Camp', 'Deccan', 'Hadapsar', 'Katraj', 'Kothrud', 'Wakad']
const PHONE_PREFIXES = ['', '+91 ', '0', '+91-']

let sharedContactCount = CONTACTS_PER_SHARE

/** Contact `index` has the phone 9100000000 + `index`. */
function createContact(index: number): PhoneContact {
  const nameParts = [GIVEN_NAMES, FAMILY_NAMES, TRADES, AREAS].map(
    (words, position) => words[Math.floor(index / words.length ** position) % words.length],
  )
  const phoneNumber = `${PHONE_PREFIXES[index % PHONE_PREFIXES.length]}${9_100_000_000 + index}`
  return { id: String(index), name: nameParts.join(' '), phoneNumbers: [phoneNumber] }
}

/** The setting `contacts` is `denied`, `limited` or `empty`; without it, all are readable. */
export const contacts: Contacts = {
  async readPhoneBook() {
    switch (readPreviewSetting('contacts')) {
      case 'denied':
        return { access: 'denied', contacts: [] }
      case 'limited':
        return { access: 'limited', contacts: range(sharedContactCount).map(createContact) }
      case 'empty':
        return { access: 'all', contacts: [] }
      default:
        return { access: 'all', contacts: range(CONTACT_COUNT).map(createContact) }
    }
  },
  async requestMoreContacts() {
    sharedContactCount += CONTACTS_PER_SHARE
  },
}
