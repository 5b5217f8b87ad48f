import type { ReactNode } from 'react'

import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { setDraftParty } from '@/features/documents/document-draft'
import { PartyPickerSheet } from '@/features/parties/components/party-picker-sheet'
import { useTranslate } from '@/i18n/use-translate'

import { useEditor, useLedgerType } from './use-editor'

export function useNoPartyLabel(): string {
  const t = useTranslate()
  return t(useLedgerType() === 'sales' ? 'common.walkIn' : 'editor.party.noSupplier')
}

export function DraftPartyPicker({ onClose }: { onClose(): void }): ReactNode {
  const { business } = useWorkspace()
  const { updateDraft } = useEditor()
  return (
    <PartyPickerSheet
      canCreate
      ledgerType={useLedgerType()}
      noPartyLabel={useNoPartyLabel()}
      onSelect={(party) => updateDraft((draft) => setDraftParty(draft, party, business))}
      onClose={onClose}
    />
  )
}
