import type { ReactNode } from 'react'

import { EditDocumentScreen } from '@/features/editor/components/editor-screen'
import { useRouteId } from '@/hooks/use-route-id'

export default function EditDocumentRoute(): ReactNode {
  const documentId = useRouteId()
  return <EditDocumentScreen documentId={documentId} />
}
