import { compact } from 'es-toolkit'
import { useState, type ReactNode } from 'react'

import type { MenuAction } from '@/components/overlay/menu-sheet'
import { PickerList, PickerSheet } from '@/components/overlay/picker-sheet'
import type { LedgerType, Party } from '@/db/schema'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { usePagedQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { listPartyPage, type PartyCriteria, type PartyCursor } from '../party-repository'
import { NewPartySheet } from './new-party-sheet'
import { PartyRow } from './party-row'

interface PartyPickerSheetProps {
  /** Lists customers for `sales`, suppliers for `purchase`, and otherwise both. */
  ledgerType?: LedgerType
  /** Adds a row that selects null, such as "Walk-in customer". */
  noPartyLabel?: string
  canCreate?: boolean
  /** Defaults to the type that `ledgerType` lists. */
  newPartyType?: 'customer' | 'supplier'
  /** Called after `onClose`. */
  onSelect(party: Party | null): void
  onClose(): void
}

export function PartyPickerSheet({
  ledgerType,
  noPartyLabel,
  canCreate = false,
  newPartyType = ledgerType === 'purchase' ? 'supplier' : 'customer',
  onSelect,
  onClose,
}: PartyPickerSheetProps): ReactNode {
  const t = useTranslate()
  const [newPartyText, setNewPartyText] = useState<string | null>(null)

  function selectParty(party: Party | null): void {
    onClose()
    onSelect(party)
  }

  function listActions(searchText: string): MenuAction[] {
    return compact<MenuAction | false>([
      noPartyLabel !== undefined &&
        searchText === '' && {
          icon: 'people-outline',
          label: noPartyLabel,
          onPress: () => selectParty(null),
        },
      canCreate && {
        icon: 'person-add-outline',
        label: t(`parties.picker.new.${newPartyType}`),
        detail: searchText,
        onPress: () => setNewPartyText(searchText),
      },
    ])
  }

  if (newPartyText !== null) {
    return (
      <NewPartySheet
        type={newPartyType}
        searchText={newPartyText}
        onCreate={selectParty}
        onClose={() => setNewPartyText(null)}
      />
    )
  }
  return (
    <PickerSheet
      title={t(`parties.picker.title.${ledgerType ?? 'any'}`)}
      placeholder={t('parties.search')}
      onClose={onClose}
      renderResults={(searchText) => (
        <PartyResults
          criteria={{ searchText, ledgerType }}
          actions={listActions(searchText)}
          onSelect={selectParty}
        />
      )}
    />
  )
}

interface PartyResultsProps {
  criteria: PartyCriteria
  actions: readonly MenuAction[]
  onSelect(party: Party): void
}

function PartyResults({ criteria, actions, onSelect }: PartyResultsProps): ReactNode {
  const filter = { ...criteria, storeIds: useWorkspace().storeIds, excludesDeleted: true }
  const query = usePagedQuery(['parties', filter], (context, cursor: PartyCursor | null) =>
    listPartyPage(context, filter, cursor),
  )
  return (
    <PickerList
      query={query}
      actions={actions}
      getKey={({ party }) => party.id}
      renderRow={(summary) => (
        <PartyRow summary={summary} onPress={() => onSelect(summary.party)} />
      )}
    />
  )
}
