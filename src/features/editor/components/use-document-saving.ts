import { router } from 'expo-router'
import { useState } from 'react'

import { confirmAction } from '@/components/overlay/dialog'
import type { TradeDocument } from '@/db/schema'
import { useSession } from '@/features/auth/components/use-session'
import type { DocumentDraft } from '@/features/documents/document-draft'
import {
  createDocument,
  updateDocument,
  type Settlement,
} from '@/features/documents/document-service'
import { findLedgerEntry } from '@/features/payments/ledger-repository'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { calculateReleasedAmount, lacksBuyerDetails } from '../editor-rules'
import { waitForReservation } from '../number-availability'
import { useDocumentContext, useEditor } from './use-editor'

export type AfterSave = 'view' | 'print'

interface SaveRequest extends Settlement {
  afterSave: AfterSave
}

interface DocumentSaving {
  /** Saves at once, or first opens `buyerPrompt`. */
  requestSave(request: SaveRequest): Promise<void>
  /** Set while a save waits for the buyer's name and address. */
  buyerPrompt: { onContinue(): Promise<void>; onClose(): void } | null
}

/** `onSaved` runs before the route is replaced with the saved document's. */
export function useDocumentSaving(onSaved: () => void): DocumentSaving {
  const t = useTranslate()
  const context = useDocumentContext()
  const { scheduler } = useSession()
  const { showSuccess } = useFeedback()
  const { session, state, closeSession } = useEditor()
  const { savedDocument } = session
  const [pendingRequest, setPendingRequest] = useState<SaveRequest | null>(null)

  async function confirmRelease(saved: TradeDocument): Promise<boolean> {
    const entry = await findLedgerEntry(context.database, saved.id)
    const settledPaise = entry?.role === 'debit' ? entry.amountPaise - entry.remainingPaise : 0
    const releasedPaise = calculateReleasedAmount(saved, settledPaise, state.getState().content)
    if (releasedPaise === 0) return true
    return confirmAction({
      title: t('editor.release.title'),
      message: t('editor.release.message', {
        amount: formatMoneyShort(releasedPaise),
        name: saved.partyName ?? '',
      }),
      confirmLabel: t('common.save'),
    })
  }

  async function saveDraft(draft: DocumentDraft, settlement: Settlement): Promise<TradeDocument> {
    if (savedDocument) return updateDocument(context, draft, settlement, savedDocument)
    if (scheduler.state.getState().failure === null) await waitForReservation(context, draft)
    return createDocument(context, draft, settlement)
  }

  const saving = useAction(async ({ afterSave, ...settlement }: SaveRequest) => {
    setPendingRequest(null)
    if (savedDocument && !(await confirmRelease(savedDocument))) return
    if (!(await closeSession((draft) => saveDraft(draft, settlement)))) return

    const { id, type } = state.getState().draft
    onSaved()
    showSuccess(t('editor.saved', { type: t(`common.documentType.${type}`) }))
    // An edit returns to the document's screen underneath, and prints again only on request.
    if (savedDocument) router.dismissTo(`/documents/${id}`)
    if (!savedDocument || afterSave === 'print')
      router.replace(`/documents/${id}?afterSave=${afterSave}`)
  })

  return {
    async requestSave(request) {
      if (lacksBuyerDetails(state.getState().content)) setPendingRequest(request)
      else await saving.run(request)
    },
    buyerPrompt: pendingRequest && {
      onContinue: () => saving.run(pendingRequest),
      onClose: () => setPendingRequest(null),
    },
  }
}
