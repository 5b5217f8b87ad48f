import { useState, type ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import type { EmptyStateProps } from '@/components/data/empty-state'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import type { DateCursor } from '@/db/date-paging'
import { useToday } from '@/features/businesses/components/use-workspace'
import { SyncWarningButton } from '@/features/sync/components/sync-indicator'
import { useLocalQuery, usePagedQuery } from '@/hooks/use-local-query'
import { formatRelativeDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'

import { hasDocuments, listDocumentPage } from '../document-list-repository'
import { BILL_TYPE_BY_LEDGER, listDocumentTypes } from '../document-rules'
import { BillFilterBar } from './bill-filter-bar'
import { BillSearchField } from './bill-search-field'
import { BillTotals } from './bill-totals'
import { DOCUMENT_ICONS } from './document-labels'
import { openNewDocument } from './document-navigation'
import { DocumentRow } from './document-row'
import { DocumentTypeSheet } from './document-type-sheet'
import { useBillFilters, type BillFilters } from './use-bill-filters'

export function BillsScreen(): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const [isChoosingType, setIsChoosingType] = useState(false)
  const filters = useBillFilters()
  const emptyState = useEmptyState(filters)
  const { filter } = filters
  const { searchText } = filter
  const query = usePagedQuery(['documents', filter], (context, cursor: DateCursor | null) =>
    listDocumentPage(context, filter, cursor),
  )
  const isSearching = searchText !== undefined
  const hasTotals = Boolean(query.data?.length) && filter.status !== 'cancelled'
  const newType = filter.type ?? BILL_TYPE_BY_LEDGER[filter.ledgerType]

  return (
    <Screen
      title={t('shell.tabs.bills')}
      leading="menu"
      actions={
        <>
          <SyncWarningButton />
          <IconButton
            icon={isSearching ? 'chevron-up' : 'search-outline'}
            label={t(isSearching ? 'documents.list.closeSearch' : 'common.search')}
            onPress={filters.toggleSearch}
          />
          <IconButton
            icon="add-circle-outline"
            label={t('documents.list.create')}
            onPress={() => setIsChoosingType(true)}
          />
        </>
      }
    >
      {isSearching && (
        <BillSearchField
          initialText={searchText}
          onSearch={(search) => filters.setParameters({ search })}
        />
      )}
      <DataList
        query={query}
        getKey={(summary) => summary.id}
        getSectionTitle={(summary) => formatRelativeDate(summary.date, today)}
        renderRow={(summary) => <DocumentRow summary={summary} today={today} />}
        header={
          <>
            <BillFilterBar filters={filters} />
            {hasTotals && <BillTotals filter={filter} />}
          </>
        }
        empty={emptyState}
        onClearFilters={filters.isNarrowed ? filters.clearFilters : undefined}
        floatingAction={{
          label: t(`documents.new.${newType}`),
          onPress: () => openNewDocument(newType),
        }}
      />
      {isChoosingType && (
        <DocumentTypeSheet
          title={t('documents.list.create')}
          types={listDocumentTypes(filter.ledgerType)}
          onSelect={openNewDocument}
          onClose={() => setIsChoosingType(false)}
        />
      )}
    </Screen>
  )
}

/** A new shop is asked for its first bill. Any other has only an empty period. */
function useEmptyState({
  filter: { storeIds, ledgerType },
  setPeriod,
}: BillFilters): EmptyStateProps {
  const t = useTranslate()
  const hasHistory = useLocalQuery(['hasDocuments', ledgerType], (context) =>
    hasDocuments(context, { storeIds, ledgerType }),
  )
  const type = BILL_TYPE_BY_LEDGER[ledgerType]
  const icon = DOCUMENT_ICONS[type]
  const onPress = (): void => openNewDocument(type)
  if (hasHistory.data === false) {
    return {
      icon,
      title: t(`documents.ledger.${ledgerType}.emptyTitle`),
      message: t(`documents.ledger.${ledgerType}.emptyMessage`),
      action: { label: t(`documents.ledger.${ledgerType}.createFirst`), icon: 'add', onPress },
    }
  }
  return {
    icon,
    title: t('documents.list.emptyPeriod'),
    action: { label: t(`documents.new.${type}`), icon: 'add', onPress },
    children: (
      <Button
        variant="plain"
        label={t('documents.list.showAll')}
        onPress={() => setPeriod('allTime')}
      />
    ),
  }
}
