import type { Party } from '@/db/schema'
import { findRecord } from '@/features/sync/record-repository'
import { useLocalQuery } from '@/hooks/use-local-query'

/** Null while it loads, and for a party that has not reached this phone. */
export function useParty(partyId: string | null): Party | null {
  const { data: party } = useLocalQuery(['partyRecord', partyId], async ({ database }) =>
    partyId === null ? null : findRecord(database, 'party', partyId),
  )
  return party ?? null
}
