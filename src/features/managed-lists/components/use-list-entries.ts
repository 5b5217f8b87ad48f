import { findRecord } from '@/features/sync/record-repository'
import { useLocalQuery, type QueryState } from '@/hooks/use-local-query'

import { loadListEntries, type ListEntry } from '../managed-list-repository'
import type { ListType } from '../managed-list-service'

export function useListEntries(listType: ListType): QueryState<ListEntry[]> {
  return useLocalQuery(['listEntries', listType], (context) => loadListEntries(context, listType))
}

/** Also resolves a deleted entry. */
export function useListEntryName(listType: ListType, entryId: string | null): string | null {
  const { data: entry } = useLocalQuery(['listEntry', listType, entryId], async (context) =>
    entryId === null ? null : findRecord(context.database, listType, entryId),
  )
  return entry?.name ?? null
}
