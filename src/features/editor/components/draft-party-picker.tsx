import type { ReactNode } from 'react'

import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { getNoPartyLabel } from '@/features/documents/components/document-labels'
import { PartyPickerSheet } from '@/features/parties/components/party-picker-sheet'

import { changeDraftParty } from '../draft-edits'
import { useEditor, useLedgerType } from './use-editor'

export function DraftPartyPicker({ onClose }: { onClose(): void }): ReactNode {
  const { business } = useWorkspace()
  const { updateDraft } = useEditor()
  const ledgerType = useLedgerType()
  return (
    <PartyPickerSheet
      canCreate
      ledgerType={ledgerType}
      noPartyLabel={getNoPartyLabel(ledgerType)}
      onSelect={(party) => updateDraft((draft) => changeDraftParty(draft, party, business))}
      onClose={onClose}
    />
  )
}
