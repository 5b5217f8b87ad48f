import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { DocumentScreen } from '@/features/documents/components/document-screen'
import { useRouteId } from '@/hooks/use-route-id'
import { ignoreInvalid } from '@/lib/route-schemas'

const afterSaveSchema = ignoreInvalid(z.enum(['view', 'print']))

export default function DocumentRoute(): ReactNode {
  const documentId = useRouteId()
  const afterSave = afterSaveSchema.parse(useLocalSearchParams().afterSave)
  return <DocumentScreen documentId={documentId} afterSave={afterSave} />
}
