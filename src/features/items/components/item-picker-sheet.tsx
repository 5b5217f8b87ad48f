import { useState, type ReactNode } from 'react'

import type { MenuAction } from '@/components/overlay/menu-sheet'
import { PickerList, PickerSheet } from '@/components/overlay/picker-sheet'
import type { Item } from '@/db/schema'
import { usePagedQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { listItemPage, type ItemCursor, type ItemFilter } from '../item-repository'
import { ItemRow, type PriceKind } from './item-row'
import { NewItemSheet } from './new-item-sheet'

interface ItemPickerSheetProps {
  /** Called after `onClose`. */
  onSelect(item: Item): void
  onClose(): void
  priceKind?: PriceKind
  filter?: Pick<ItemFilter, 'kind' | 'storeIds'>
  getExtraActions?(searchText: string): readonly MenuAction[]
}

export function ItemPickerSheet({
  onSelect,
  onClose,
  priceKind,
  filter,
  getExtraActions,
}: ItemPickerSheetProps): ReactNode {
  const t = useTranslate()
  const [newItemName, setNewItemName] = useState<string | null>(null)

  function selectItem(item: Item): void {
    onClose()
    onSelect(item)
  }

  function renderResults(searchText: string): ReactNode {
    const createAction: MenuAction = {
      icon: 'add',
      label: searchText ? t('items.createNamed', { name: searchText }) : t('items.newItem'),
      onPress: () => setNewItemName(searchText),
    }
    return (
      <ItemResults
        filter={{ ...filter, searchText }}
        priceKind={priceKind}
        actions={[createAction, ...(getExtraActions?.(searchText) ?? [])]}
        onSelect={selectItem}
      />
    )
  }

  if (newItemName !== null) {
    return (
      <NewItemSheet
        initialName={newItemName}
        onCreate={selectItem}
        onClose={() => setNewItemName(null)}
      />
    )
  }
  return (
    <PickerSheet
      autoFocus
      title={t('items.chooseItem')}
      placeholder={t('items.search')}
      onClose={onClose}
      renderResults={renderResults}
    />
  )
}

interface ItemResultsProps extends Pick<ItemPickerSheetProps, 'onSelect' | 'priceKind'> {
  filter: ItemFilter
  actions: readonly MenuAction[]
}

function ItemResults({ filter, priceKind, actions, onSelect }: ItemResultsProps): ReactNode {
  const query = usePagedQuery(['itemPages', filter], (context, cursor: ItemCursor | null) =>
    listItemPage(context, filter, cursor),
  )
  return (
    <PickerList
      query={query}
      actions={actions}
      getKey={(item) => item.id}
      renderRow={(item) => (
        <ItemRow item={item} priceKind={priceKind} onPress={() => onSelect(item)} />
      )}
    />
  )
}
