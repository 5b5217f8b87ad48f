import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import type { QueryState } from '@/hooks/use-local-query'
import { useServices } from '@/hooks/use-services'
import type { PhoneBook } from '@/platform/contacts'

/** Reads again on each return to the app, because the user may have granted access in Settings. */
export function usePhoneBook(): QueryState<PhoneBook> {
  const { contacts } = useServices()
  const { data, error, refetch } = useQuery({
    queryKey: ['phoneBook'],
    queryFn: contacts.readPhoneBook,
  })
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch({ cancelRefetch: false })
    })
    return () => subscription.remove()
  }, [refetch])
  return { data, error, refetch }
}
