import { useState, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { useFieldBinding } from '@/components/form/bound-fields'
import { PickerField } from '@/components/form/picker-field'
import type { MenuAction } from '@/components/overlay/menu-sheet'
import { PickerList, PickerSheet } from '@/components/overlay/picker-sheet'
import { Icon } from '@/components/ui/icon'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { listCategories } from '../item-repository'

/** Render inside the form's `category` field. A category exists for as long as an item uses it. */
export function CategoryField(): ReactNode {
  const t = useTranslate()
  const { value, onChange, ...binding } = useFieldBinding<string>()
  const [isOpen, setIsOpen] = useState(false)
  const { data: categories, error, refetch } = useLocalQuery(['itemCategories'], listCategories)

  function selectCategory(name: string): void {
    setIsOpen(false)
    onChange(name)
  }

  function renderResults(searchText: string): ReactNode {
    const lowerCaseText = searchText.toLowerCase()
    const data = categories?.filter((name) => name.toLowerCase().includes(lowerCaseText))
    const isNew = searchText !== '' && !data?.some((name) => name.toLowerCase() === lowerCaseText)
    const createAction: MenuAction = {
      icon: 'add',
      label: t('items.createCategory', { name: searchText }),
      onPress: () => selectCategory(searchText),
    }
    return (
      <PickerList
        query={{ data, error, refetch }}
        actions={isNew ? [createAction] : []}
        getKey={(name) => name}
        renderRow={(name) => (
          <ListRow
            role="radio"
            isChecked={name === value}
            title={name}
            trailing={name === value && <Icon name="checkmark" color="primary" />}
            onPress={() => selectCategory(name)}
          />
        )}
      />
    )
  }

  return (
    <>
      <PickerField
        {...binding}
        label={t('items.category')}
        valueLabel={value || null}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange('')}
      />
      {isOpen && (
        <PickerSheet
          autoFocus={categories?.length === 0}
          title={t('items.category')}
          placeholder={t('items.searchCategory')}
          onClose={() => setIsOpen(false)}
          renderResults={renderResults}
        />
      )}
    </>
  )
}
