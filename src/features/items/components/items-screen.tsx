import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { SearchField } from '@/components/form/search-field'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import type { Item } from '@/db/schema'
import { usePermission, useWorkspace } from '@/features/businesses/components/use-workspace'
import { ItemScannerSheet } from '@/features/scanner/components/item-scanner-sheet'
import { ScanButton } from '@/features/scanner/components/scan-button'
import { SyncWarningButton } from '@/features/sync/components/sync-indicator'
import { usePagedQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { listItemPage, type ItemCursor } from '../item-repository'
import { ItemFilterChips, type ItemListParameters } from './item-filter-chips'
import { ItemRow } from './item-row'
import { ItemsMenuButton } from './items-menu-button'

export function ItemsScreen({ filter: kind, category }: ItemListParameters): ReactNode {
  const t = useTranslate()
  const { storeIds } = useWorkspace()
  const canImport = usePermission('edit_items')
  const [searchText, setSearchText] = useState('')
  const [isScanning, setIsScanning] = useState(false)

  // An earlier search must not hide part of the list that the dashboard links to.
  const [previousKind, setPreviousKind] = useState(kind)
  if (kind !== previousKind) {
    setPreviousKind(kind)
    setSearchText('')
  }

  const filter = { storeIds, searchText, kind, category }
  const query = usePagedQuery(['itemPages', filter], (context, cursor: ItemCursor | null) =>
    listItemPage(context, filter, cursor),
  )
  const isFiltered = Boolean(searchText.trim() || kind || category)
  const openNewItem = (): void => router.push('/items/new')

  function clearFilters(): void {
    setSearchText('')
    router.setParams({ filter: undefined, category: undefined })
  }

  function openItem(item: Item): void {
    setIsScanning(false)
    router.push(`/items/${item.id}`)
  }

  return (
    <Screen
      title={t('items.title')}
      leading="menu"
      actions={
        <>
          <SyncWarningButton />
          <ItemsMenuButton />
        </>
      }
    >
      <DataList
        query={query}
        header={
          <>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('items.search')}
              trailing={<ScanButton onPress={() => setIsScanning(true)} />}
            />
            <ItemFilterChips filter={kind} category={category} />
          </>
        }
        getKey={(item) => item.id}
        renderRow={(item) => <ItemRow item={item} onPress={() => openItem(item)} />}
        empty={{
          icon: 'cube-outline',
          title: t('items.emptyTitle'),
          message: t('items.emptyMessage'),
          action: { label: t('items.emptyAction'), icon: 'add', onPress: openNewItem },
          children: canImport && (
            <Button
              variant="plain"
              label={t('items.importItems')}
              onPress={() => router.push('/import?kind=items')}
            />
          ),
        }}
        onClearFilters={isFiltered ? clearFilters : undefined}
        floatingAction={{ label: t('items.newItem'), onPress: openNewItem }}
      />
      {isScanning && <ItemScannerSheet onItem={openItem} onClose={() => setIsScanning(false)} />}
    </Screen>
  )
}
