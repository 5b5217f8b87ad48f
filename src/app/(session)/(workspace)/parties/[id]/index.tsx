import type { ReactNode } from 'react'

import { PartyDetailScreen } from '@/features/parties/components/party-detail-screen'
import { useRouteId } from '@/hooks/use-route-id'

export default function PartyRoute(): ReactNode {
  const partyId = useRouteId()
  return <PartyDetailScreen partyId={partyId} />
}
