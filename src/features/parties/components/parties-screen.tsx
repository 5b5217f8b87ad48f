import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { SearchField } from '@/components/form/search-field'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { SyncWarningButton } from '@/features/sync/components/sync-indicator'
import { usePagedQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { listPartyPage, type PartyCursor, type PartyFilter } from '../party-repository'
import { PartiesMenuButton } from './parties-menu-button'
import { PartyFilters } from './party-filters'
import { PartyRow } from './party-row'

type PartiesScreenProps = Pick<PartyFilter, 'balanceSide' | 'ledgerType' | 'groupId'>

export function PartiesScreen({ balanceSide, ledgerType, groupId }: PartiesScreenProps): ReactNode {
  const t = useTranslate()
  const { storeIds } = useWorkspace()
  const [searchText, setSearchText] = useState('')

  // A dashboard figure sets `balanceSide`, and must open the list with the same total.
  const [previousSide, setPreviousSide] = useState(balanceSide)
  if (balanceSide !== previousSide) {
    setPreviousSide(balanceSide)
    setSearchText('')
  }

  const filter = { storeIds, balanceSide, ledgerType, groupId, searchText: searchText.trim() }
  const query = usePagedQuery(['parties', filter], (context, cursor: PartyCursor | null) =>
    listPartyPage(context, filter, cursor),
  )
  const isFiltered = Boolean(searchText || balanceSide || ledgerType || groupId)
  const openEditor = (): void => router.push('/parties/new')

  function clearFilters(): void {
    setSearchText('')
    router.setParams({ filter: undefined, ledgerType: undefined, groupId: undefined })
  }

  const header = (
    <>
      <SearchField
        placeholder={t('parties.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {(isFiltered || query.data?.length !== 0) && <PartyFilters filter={filter} />}
    </>
  )
  const actions = (
    <>
      <SyncWarningButton />
      <PartiesMenuButton />
    </>
  )

  return (
    <Screen title={t('parties.title')} leading="menu" actions={actions}>
      <DataList
        query={query}
        header={header}
        getKey={({ party }) => party.id}
        renderRow={(summary) => (
          <PartyRow summary={summary} onPress={() => router.push(`/parties/${summary.party.id}`)} />
        )}
        onClearFilters={isFiltered ? clearFilters : undefined}
        empty={{
          icon: 'people-outline',
          title: t('parties.emptyTitle'),
          message: t('parties.emptyMessage'),
          action: { label: t('parties.emptyAction'), icon: 'add', onPress: openEditor },
          children: (
            <Button
              variant="plain"
              label={t('contacts.title')}
              onPress={() => router.push('/parties/contacts')}
            />
          ),
        }}
        floatingAction={{ label: t('parties.new'), onPress: openEditor }}
      />
    </Screen>
  )
}
