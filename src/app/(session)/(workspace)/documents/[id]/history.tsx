import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RequirePermission } from '@/features/businesses/components/require-permission'
import { HistoryScreen } from '@/features/history/components/history-screen'

export default function DocumentHistoryRoute(): ReactNode {
  const { id } = useLocalSearchParams()
  return (
    <RequirePermission permission="view_reports">
      <HistoryScreen documentId={String(id)} />
    </RequirePermission>
  )
}
