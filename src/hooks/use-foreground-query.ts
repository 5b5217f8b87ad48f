import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { AppState } from 'react-native'

/** Loads again on each return to the app, because the user may have changed a system setting. */
export function useForegroundQuery<Data>(
  queryKey: QueryKey,
  load: () => Promise<Data>,
): UseQueryResult<Data> {
  const query = useQuery({ queryKey, queryFn: load })
  const { refetch } = query
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch({ cancelRefetch: false })
    })
    return () => subscription.remove()
  }, [refetch])
  return query
}
