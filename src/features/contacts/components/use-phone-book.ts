import { useForegroundQuery } from '@/hooks/use-foreground-query'
import type { QueryState } from '@/hooks/use-local-query'
import { useServices } from '@/hooks/use-services'
import type { PhoneBook } from '@/platform/contacts'

export function usePhoneBook(): QueryState<PhoneBook> {
  return useForegroundQuery(['phoneBook'], useServices().contacts.readPhoneBook)
}
