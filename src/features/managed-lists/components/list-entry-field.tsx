import { useState, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { useFieldBinding } from '@/components/form/bound-fields'
import { PickerField } from '@/components/form/picker-field'
import type { MenuAction } from '@/components/overlay/menu-sheet'
import { PickerList, PickerSheet } from '@/components/overlay/picker-sheet'
import { Icon } from '@/components/ui/icon'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'

import { LIST_PERMISSIONS, type ListType } from '../managed-list-service'
import { ListEntrySheet } from './list-entry-sheet'
import { useListEntries } from './use-list-entries'

interface ListEntryFieldProps {
  listType: ListType
  isOptional?: boolean
}

/** Chooses or creates an entry. Render it inside the `form.AppField` that holds the entry's id. */
export function ListEntryField({ listType, isOptional = false }: ListEntryFieldProps): ReactNode {
  const t = useTranslate()
  const { value, onChange, ...frame } = useFieldBinding<string | null>()
  const canCreate = usePermission(LIST_PERMISSIONS[listType])
  const { data: entries, error, refetch, selectedName } = useListEntries(listType, value)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [newEntryName, setNewEntryName] = useState<string | null>(null)
  const label = t(`managedLists.${listType}.label`)

  function selectEntry(entryId: string): void {
    setIsPickerOpen(false)
    onChange(entryId)
  }

  function renderResults(searchText: string): ReactNode {
    const data = entries?.filter(({ name }) =>
      name.toLowerCase().includes(searchText.toLowerCase()),
    )
    const newAction: MenuAction = {
      icon: 'add',
      label: t(`managedLists.${listType}.new`),
      detail: searchText,
      onPress() {
        setIsPickerOpen(false)
        setNewEntryName(searchText)
      },
    }
    return (
      <PickerList
        query={{ data, error, refetch }}
        actions={canCreate ? [newAction] : []}
        getKey={({ id }) => id}
        renderRow={({ id, name }) => (
          <ListRow
            role="radio"
            isChecked={id === value}
            title={name}
            trailing={id === value && <Icon name="checkmark" color="primary" />}
            onPress={() => selectEntry(id)}
          />
        )}
      />
    )
  }

  return (
    <>
      <PickerField
        {...frame}
        label={label}
        valueLabel={selectedName}
        onPress={() => setIsPickerOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
      />
      {isPickerOpen && (
        <PickerSheet
          title={label}
          renderResults={renderResults}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {newEntryName !== null && (
        <ListEntrySheet
          listType={listType}
          initialName={newEntryName}
          onCreate={onChange}
          onClose={() => setNewEntryName(null)}
        />
      )}
    </>
  )
}
