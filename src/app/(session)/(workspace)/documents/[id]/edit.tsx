import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { EditDocumentScreen } from '@/features/editor/components/editor-screen'

export default function EditDocumentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <EditDocumentScreen documentId={id} />
}
