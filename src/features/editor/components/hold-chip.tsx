import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { Chip } from '@/components/ui/chip'
import type { DocumentType } from '@/db/schema'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import type { DocumentDraft } from '@/features/documents/document-draft'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { assignDraftRoute, listHeldDrafts, storeDraft } from '../draft-repository'
import { getRouteKey } from '../editor-session'
import { HeldBillsSheet } from './held-bills-sheet'
import {
  useDocumentContext,
  useDraftFields,
  useEditor,
  useEditorState,
  useLedgerType,
} from './use-editor'

function reopenEditor(type: DocumentType): void {
  router.replace({ pathname: '/documents/new', params: { type } })
}

/** Holds a bill that has lines. On an empty bill it offers the held ones instead. */
export function HoldChip(): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const documentContext = useDocumentContext()
  const { showSuccess } = useFeedback()
  const { closeSession } = useEditor()
  const { id, type } = useDraftFields('id', 'type')
  const hasLines = useEditorState(({ draft }) => draft.lines.length > 0)
  const [isOpen, setIsOpen] = useState(false)
  const filter = { storeIds: useWorkspace().storeIds, ledgerType: useLedgerType(), openDraftId: id }
  const { data: heldDrafts = [] } = useLocalQuery(['heldDrafts', filter], () =>
    listHeldDrafts(context, filter),
  )

  const holding = useAction(async () => {
    if (!(await closeSession((draft) => storeDraft(documentContext, draft, null)))) return
    showSuccess(t('editor.hold.done'))
    reopenEditor(type)
  })
  const resumption = useAction(async (heldDraft: DocumentDraft) => {
    const routeKey = getRouteKey(context, { type: heldDraft.type })
    if (!(await closeSession(() => assignDraftRoute(context, heldDraft.id, routeKey)))) return
    setIsOpen(false)
    reopenEditor(heldDraft.type)
  })

  if (hasLines) return <Chip icon="pause" label={t('editor.hold.action')} onPress={holding.run} />
  if (heldDrafts.length === 0) return null
  return (
    <>
      <Chip
        isSelected
        label={t('editor.hold.count', { count: heldDrafts.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <HeldBillsSheet
          heldDrafts={heldDrafts}
          onResume={resumption.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
