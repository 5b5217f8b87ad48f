import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useSession } from '@/features/auth/components/use-session'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { useLocalQuery } from '@/hooks/use-local-query'

import { listInvitations, listStaff, type Invitation, type StaffMember } from '../staff-service'

const INVITATION_POLL_INTERVAL_MS = 60_000

/** Refetches like a local query, because a member who joins arrives as a pulled staff name. */
export function useStaffQuery(): UseQueryResult<StaffMember[]> {
  const context = useServiceContext()
  return useLocalQuery(['staff'], () => listStaff(context))
}

export function useInvitationsQuery(): UseQueryResult<Invitation[]> {
  const { context } = useSession()
  return useQuery({
    queryKey: ['invitations', context.userId],
    queryFn: () => listInvitations(context),
    refetchInterval: INVITATION_POLL_INTERVAL_MS,
  })
}
