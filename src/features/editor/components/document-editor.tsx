import { compact } from 'es-toolkit'
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react'

import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { showToast } from '@/components/overlay/toast'
import {
  useServiceContext,
  useToday,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { getStateName } from '@/features/gst/states'
import { useFeedback } from '@/hooks/use-feedback'
import { formatDate } from '@/i18n/date-format'
import { translate } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'

import { deleteDraft } from '../draft-repository'
import { hasUserInput, isLinkedReturn } from '../editor-rules'
import type { EditorSession } from '../editor-session'
import { createEditorStore } from '../editor-store'
import { AdjustmentChips } from './adjustment-chips'
import { EditorFooter } from './editor-footer'
import { GstinNotice } from './gstin-notice'
import { HoldChip } from './hold-chip'
import { ItemEntry } from './item-entry'
import { LineList } from './line-list'
import { OptionsButton } from './options-sheet'
import { PartyCard } from './party-card'
import { TotalsCard } from './totals'
import { EditorContext, useDraftFields, useEditor, useEditorState } from './use-editor'

interface DocumentEditorProps {
  session: EditorSession
  opensScanner: boolean
}

/** Each part subscribes to its own slice of the store, so an edit never renders this component. */
export function DocumentEditor({ session, opensScanner }: DocumentEditorProps): ReactNode {
  const context = useServiceContext()
  const { business } = useWorkspace()
  const today = useToday()
  const { showError } = useFeedback()
  const [store] = useState(() => createEditorStore(context, session, showError))

  useEffect(() => store.refreshDefaults(business, today), [store, business, today])
  useEffect(() => {
    if (session.isRestored) showToast(translate('editor.restored'))
  }, [session])

  return (
    <EditorContext value={store}>
      <EditorFrame>
        <ScrollContent>
          {!session.savedDocument && <GstinNotice />}
          <PartyCard />
          {!isLinkedReturn(session) && <ItemEntry opensScanner={opensScanner} />}
          <LineList />
          <AdjustmentChips />
          <TotalsCard />
        </ScrollContent>
        <EditorFooter />
      </EditorFrame>
    </EditorContext>
  )
}

function EditorFrame({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { stores, showsAllStores } = useWorkspace()
  const { showError } = useFeedback()
  const { session, closeSession } = useEditor()
  const { savedDocument, storeId } = session
  const { type, date, placeOfSupply } = useDraftFields('type', 'date', 'placeOfSupply')
  const isGst = useEditorState(({ content }) => content.isGst)
  const hasUnsavedChanges = useEditorState(
    ({ draft, isEdited, isClosing }) => isEdited && !isClosing && hasUserInput(draft),
  )

  useDiscardGuard(hasUnsavedChanges, async () => {
    await closeSession((draft) => deleteDraft(context, draft.id)).catch(showError)
  })

  const subtitle = compact([
    showsAllStores && stores.find((store) => store.id === storeId)?.name,
    formatDate(date),
    t(isGst ? 'editor.gst' : 'editor.nonGst'),
    isGst && getStateName(placeOfSupply),
  ]).join(' · ')
  return (
    <Screen
      leading="close"
      title={
        savedDocument
          ? t('editor.editTitle', { number: savedDocument.number })
          : t(`editor.newTitle.${type}`)
      }
      subtitle={subtitle}
      actions={
        <>
          {!savedDocument && <HoldChip />}
          <OptionsButton />
        </>
      }
    >
      {children}
    </Screen>
  )
}
