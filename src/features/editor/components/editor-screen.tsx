import { useQuery } from '@tanstack/react-query'
import { useId, type ReactNode } from 'react'

import { QueryView } from '@/components/data/query-view'
import { RequirePermission } from '@/features/businesses/components/require-permission'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import type { ServiceContext } from '@/features/businesses/service-context'
import { DOCUMENT_RULES, getLedgerPermission } from '@/features/documents/document-rules'
import { useTranslate } from '@/i18n/use-translate'

import { loadEditSession, loadNewSession, type EditorSession } from '../editor-session'
import type { NewDocumentRequest } from '../route-parameters'
import { DocumentEditor } from './document-editor'

interface NewDocumentScreenProps {
  request: NewDocumentRequest
  opensScanner: boolean
}

export function NewDocumentScreen({ request, opensScanner }: NewDocumentScreenProps): ReactNode {
  const t = useTranslate()
  return (
    <EditorLoader
      title={t(`editor.newTitle.${request.type}`)}
      loadSession={(context) => loadNewSession(context, request)}
      opensScanner={opensScanner}
    />
  )
}

export function EditDocumentScreen({ documentId }: { documentId: string }): ReactNode {
  const t = useTranslate()
  return (
    <EditorLoader
      title={t('common.edit')}
      loadSession={(context) => loadEditSession(context, documentId)}
    />
  )
}

interface EditorLoaderProps {
  title: string
  loadSession(context: ServiceContext): Promise<EditorSession>
  opensScanner?: boolean
}

function EditorLoader({ title, loadSession, opensScanner = false }: EditorLoaderProps): ReactNode {
  const context = useServiceContext()
  // Not a local query: a sync must never replace the draft that is being edited.
  const query = useQuery({
    queryKey: ['editorSession', useId(), context.storeId],
    queryFn: () => loadSession(context),
    staleTime: Infinity,
  })

  function renderEditor(session: EditorSession): ReactNode {
    const { ledgerType } = DOCUMENT_RULES[session.initialDraft.type]
    const permission = getLedgerPermission(ledgerType, session.savedDocument ? 'edit' : 'create')
    return (
      <RequirePermission permission={permission}>
        <DocumentEditor session={session} opensScanner={opensScanner} />
      </RequirePermission>
    )
  }

  return (
    <QueryView query={query} screenTitle={title}>
      {renderEditor}
    </QueryView>
  )
}
