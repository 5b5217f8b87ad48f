import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { NewDocumentScreen } from '@/features/editor/components/editor-screen'
import { newDocumentRequestSchema } from '@/features/editor/route-parameters'

export default function NewDocumentRoute(): ReactNode {
  const parameters = useLocalSearchParams()
  return (
    <NewDocumentScreen
      request={newDocumentRequestSchema.parse(parameters)}
      opensScanner={parameters.scan === '1'}
    />
  )
}
