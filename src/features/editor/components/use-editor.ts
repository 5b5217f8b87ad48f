import { pick } from 'es-toolkit'
import { createContext, useMemo } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { LedgerType } from '@/db/schema'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import type { WorkspaceContext } from '@/features/businesses/workspace'
import type { DocumentDraft } from '@/features/documents/document-draft'
import { DOCUMENT_RULES } from '@/features/documents/document-rules'
import { useRequiredContext } from '@/hooks/use-required-context'

import type { DraftUpdate, EditorState, EditorStore } from '../editor-store'

export const EditorContext = createContext<EditorStore | null>(null)

/** Never causes a render. Read the state with `useEditorState` or `useDraftFields`. */
export function useEditor(): EditorStore {
  return useRequiredContext(EditorContext, 'EditorContext')
}

/** Renders again only when the selected value changes, compared one level deep. */
export function useEditorState<Value>(selectValue: (state: EditorState) => Value): Value {
  return useStore(useEditor().state, useShallow(selectValue))
}

export function useDraftFields<Key extends keyof DocumentDraft>(
  ...keys: Key[]
): Pick<DocumentDraft, Key> {
  return useEditorState(({ draft }) => pick(draft, keys))
}

/** A draft's type can change, but never its ledger. */
export function useLedgerType(): LedgerType {
  return DOCUMENT_RULES[useEditor().session.initialDraft.type].ledgerType
}

/** The service context of the document's own store, which can differ from the active one. */
export function useDocumentContext(): WorkspaceContext {
  const context = useServiceContext()
  const { storeId } = useEditor().session
  return useMemo(() => ({ ...context, storeId }), [context, storeId])
}

/** Returns the function that applies a sheet's result to the draft and calls `onClose`. */
export function useSheetUpdate(onClose: () => void): (update: DraftUpdate) => void {
  const { updateDraft } = useEditor()
  return (update) => {
    updateDraft(update)
    onClose()
  }
}
