import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts'

export interface PhoneContact {
  id: string
  /** Empty for a contact that has only a number. */
  name: string
  /** As they are written in the phone book. */
  phoneNumbers: string[]
}

export interface PhoneBook {
  /** `limited`: on iOS 18 and later, the user shared only some contacts. */
  access: 'all' | 'limited' | 'denied'
  contacts: PhoneContact[]
}

export interface Contacts {
  /** Prompts for access only the first time, so it is safe to call on each return to the app. */
  readPhoneBook(): Promise<PhoneBook>
  /** Opens the system's picker. Call it only while access is `limited`. */
  requestMoreContacts(): Promise<void>
}

async function readPhoneBook(): Promise<PhoneBook> {
  const current = await getPermissionsAsync()
  const permission = current.status === 'undetermined' ? await requestPermissionsAsync() : current
  if (!permission.granted) return { access: 'denied', contacts: [] }

  const details = await Contact.getAllDetails([
    ContactField.FULL_NAME,
    ContactField.COMPANY,
    ContactField.PHONES,
  ])
  return {
    // Android reports no `accessPrivileges`.
    access: permission.accessPrivileges === 'limited' ? 'limited' : 'all',
    contacts: details.map(({ id, fullName, company, phones }) => ({
      id,
      name: fullName || company || '',
      phoneNumbers: phones.flatMap((phone) => phone.number ?? []),
    })),
  }
}

async function requestMoreContacts(): Promise<void> {
  await Contact.presentAccessPicker()
}

export const contacts: Contacts = { readPhoneBook, requestMoreContacts }
