import { useLocalQuery, type QueryState } from '@/hooks/use-local-query'

import { loadListEntries, type ListEntry } from '../managed-list-repository'
import type { ListType } from '../managed-list-service'

interface ListEntriesQuery extends QueryState<ListEntry[]> {
  selectedName: string | null
}

export function useListEntries(
  listType: ListType,
  selectedId: string | null = null,
): ListEntriesQuery {
  const { data, error, refetch } = useLocalQuery(['listEntries', listType, selectedId], (context) =>
    loadListEntries(context, listType, selectedId),
  )
  const selectedName = data?.find(({ id }) => id === selectedId)?.name ?? null
  return { data, error, refetch, selectedName }
}
