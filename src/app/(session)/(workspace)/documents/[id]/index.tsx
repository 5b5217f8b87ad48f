import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { DocumentScreen } from '@/features/documents/components/document-screen'

export default function DocumentRoute(): ReactNode {
  const { id, afterSave } = useLocalSearchParams()
  return (
    <DocumentScreen
      documentId={String(id)}
      afterSave={afterSave === 'view' || afterSave === 'print' ? afterSave : undefined}
    />
  )
}
