import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { PartyDetailScreen } from '@/features/parties/components/party-detail-screen'

export default function PartyRoute(): ReactNode {
  const partyId = String(useLocalSearchParams().id)
  return <PartyDetailScreen partyId={partyId} />
}
