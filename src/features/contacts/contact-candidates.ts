import { compact, sortBy, uniq } from 'es-toolkit'

import { normalizePhoneSearch } from '@/features/parties/party-phones'
import { MAX_SHORT_TEXT_LENGTH, sanitizeText } from '@/lib/field-schemas'
import { formatPhone, normalizePhone } from '@/lib/phone'
import type { PhoneContact } from '@/platform/contacts'

/** One number of one contact, which can become a party. */
export interface ContactCandidate {
  key: string
  name: string
  phone: string
  /** The party, or else the earlier candidate, that has the same phone. */
  duplicateOf: { kind: 'party' | 'contact'; name: string } | null
}

/** Sorted by name. Numbers that are not Indian phone numbers are left out. */
export function buildContactCandidates(
  contacts: readonly PhoneContact[],
  partyNamesByPhone: ReadonlyMap<string, string>,
): ContactCandidate[] {
  const ownersByPhone = new Map<string, ContactCandidate['duplicateOf']>(
    [...partyNamesByPhone].map(([phone, name]) => [phone, { kind: 'party', name }]),
  )
  const numbers = sortBy(contacts.flatMap(listContactNumbers), [({ name }) => name.toLowerCase()])
  return numbers.map((number) => {
    const duplicateOf = ownersByPhone.get(number.phone) ?? null
    if (duplicateOf === null)
      ownersByPhone.set(number.phone, { kind: 'contact', name: number.name })
    return { ...number, duplicateOf }
  })
}

export function searchContactCandidates(
  candidates: readonly ContactCandidate[],
  searchText: string,
): ContactCandidate[] {
  const nameText = searchText.trim().toLowerCase()
  const phoneText = normalizePhoneSearch(searchText)
  return candidates.filter(
    ({ name, phone }) => name.toLowerCase().includes(nameText) || phone.includes(phoneText),
  )
}

function listContactNumbers(contact: PhoneContact): Omit<ContactCandidate, 'duplicateOf'>[] {
  const name = sanitizeText(contact.name.slice(0, MAX_SHORT_TEXT_LENGTH))
  return uniq(compact(contact.phoneNumbers.map(normalizePhone))).map((phone) => ({
    key: `${contact.id}:${phone}`,
    name: name || formatPhone(phone),
    phone,
  }))
}
