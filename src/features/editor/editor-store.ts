import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Business } from '@/db/schema'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import {
  buildDocumentContent,
  copyBusiness,
  type DocumentContent,
} from '@/features/documents/document-content'
import type { DocumentDraft } from '@/features/documents/document-draft'
import type { BusinessDate } from '@/lib/dates'

import { advanceDraftDate, updateDefaultPlaceOfSupply } from './draft-edits'
import { storeDraft } from './draft-repository'
import type { EditorSession } from './editor-session'

/** A line keeps its identity in `draft` until it is edited, so its row can skip rendering. */
export interface EditorState {
  draft: DocumentDraft
  content: DocumentContent
  isEdited: boolean
  /** True from the start of a save, hold or discard. */
  isClosing: boolean
}

export type DraftUpdate =
  Partial<DocumentDraft> | ((draft: DocumentDraft) => Partial<DocumentDraft>)

export interface EditorStore {
  session: EditorSession
  state: StoreApi<EditorState>
  /** Merges `update` into the draft and writes it to the database. Ignored while closing. */
  updateDraft(update: DraftUpdate): void
  /** Applies a change of the business's registration, or of the date, while the editor is open. */
  refreshDefaults(business: Business, today: BusinessDate): void
  /**
   * Runs the session's final `action` and resolves to true. A later call resolves to false without
   * running its own, unless `action` threw.
   */
  closeSession(action: (draft: DocumentDraft) => Promise<unknown>): Promise<boolean>
}

export function createEditorStore(
  context: ServiceContext,
  session: EditorSession,
  onStorageError: (error: unknown) => void,
): EditorStore {
  const { initialDraft, savedDocument, source, storeId, routeKey } = session
  let defaults = { business: session.initialBusiness, today: getToday(context) }

  function deriveState(draft: DocumentDraft): Pick<EditorState, 'draft' | 'content'> {
    const businessCopy = savedDocument ?? copyBusiness(defaults.business)
    return { draft, content: buildDocumentContent(draft, businessCopy, source) }
  }

  const state = createStore<EditorState>(() => ({
    ...deriveState(initialDraft),
    isEdited: session.isRestored,
    isClosing: false,
  }))

  return {
    session,
    state,
    updateDraft(update) {
      const { draft: current, isClosing } = state.getState()
      if (isClosing) return
      const draft = { ...current, ...(typeof update === 'function' ? update(current) : update) }
      state.setState({ ...deriveState(draft), isEdited: true })
      storeDraft({ ...context, storeId }, draft, routeKey).catch(onStorageError)
    },
    refreshDefaults(business, today) {
      if (savedDocument) return
      const draft = updateDefaultPlaceOfSupply(
        advanceDraftDate(state.getState().draft, defaults.today, today),
        defaults.business.stateCode,
        business.stateCode,
      )
      defaults = { business, today }
      state.setState(deriveState(draft))
    },
    async closeSession(action) {
      const { draft, isClosing } = state.getState()
      if (isClosing) return false
      state.setState({ isClosing: true })
      try {
        await action(draft)
        return true
      } catch (error) {
        state.setState({ isClosing: false })
        throw error
      }
    },
  }
}
