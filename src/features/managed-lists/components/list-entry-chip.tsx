import type { ReactNode } from 'react'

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
  const entries = useListEntries(listType, value).data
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
