import { useState, type ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { ListRow } from '@/components/data/list-row'
import { Screen } from '@/components/layout/screen'
import { IconTile } from '@/components/ui/icon-tile'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { loadCountedListEntries, type ListEntry } from '../managed-list-repository'
import type { ListType } from '../managed-list-service'
import { ListEntrySheet } from './list-entry-sheet'

export function ManagedListScreen({ listType }: { listType: ListType }): ReactNode {
  const t = useTranslate()
  const [sheet, setSheet] = useState<{ entry?: ListEntry } | null>(null)
  const query = useLocalQuery(['countedListEntries', listType], (context) =>
    loadCountedListEntries(context, listType),
  )
  const newAction = { label: t(`managedLists.${listType}.new`), onPress: () => setSheet({}) }

  return (
    <Screen title={t(`managedLists.${listType}.title`)}>
      <DataList
        query={query}
        getKey={(entry) => entry.id}
        renderRow={(entry) => (
          <ListRow
            hasChevron
            title={entry.name}
            subtitle={t(`managedLists.${listType}.usage`, { count: entry.usageCount })}
            leading={<IconTile icon="pricetag-outline" />}
            onPress={() => setSheet({ entry })}
          />
        )}
        empty={{
          icon: 'pricetags-outline',
          title: t(`managedLists.${listType}.emptyTitle`),
          message: t(`managedLists.${listType}.emptyMessage`),
          action: { ...newAction, icon: 'add' },
        }}
        floatingAction={newAction}
      />
      {sheet && (
        <ListEntrySheet listType={listType} entry={sheet.entry} onClose={() => setSheet(null)} />
      )}
    </Screen>
  )
}
