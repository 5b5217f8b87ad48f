import { useEffect, type ReactNode } from 'react'

import { FilterChip } from '@/components/data/filter-chip'
import { useTranslate } from '@/i18n/use-translate'

import type { ListType } from '../managed-list-service'
import { useListEntries } from './use-list-entries'

interface ListEntryChipProps {
  listType: ListType
  value: string | null
  onChange(entryId: string | null): void
}

/** Filters by an entry. It is absent while the list is empty. */
export function ListEntryChip({ listType, value, onChange }: ListEntryChipProps): ReactNode {
  const t = useTranslate()
  const entries = useListEntries(listType).data

  // The chip cannot show a deleted entry, so its filter would otherwise stay on unseen.
  const isValueDeleted = value !== null && entries?.every(({ id }) => id !== value) === true
  useEffect(() => {
    if (isValueDeleted) onChange(null)
  }, [isValueDeleted, onChange])

  if (!entries?.length) return null
  return (
    <FilterChip
      label={t(`managedLists.${listType}.label`)}
      options={entries.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={onChange}
    />
  )
}
