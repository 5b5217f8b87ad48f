import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { DataList } from '@/components/data/data-list'
import { ListRow } from '@/components/data/list-row'
import { SearchField } from '@/components/form/search-field'
import { Column, Row } from '@/components/layout/flex'
import { Screen } from '@/components/layout/screen'
import { Chip, ChipRow } from '@/components/ui/chip'
import { IconButton } from '@/components/ui/icon-button'
import { IconTile } from '@/components/ui/icon-tile'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { FilingLink } from '@/features/gst-returns/components/filing-link'
import { useAction } from '@/hooks/use-action'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { listCatalogueEntries, type CatalogueEntry } from '../catalogue-search'
import { REPORT_GROUPS, type ReportGroup } from '../report-catalogue'
import { listFavouriteIds, toggleFavourite } from '../report-favourites'

export function CatalogueScreen(): ReactNode {
  const t = useTranslate()
  const [searchText, setSearchText] = useState('')
  const [groupId, setGroupId] = useState<ReportGroup['id'] | null>(null)
  const {
    data: favouriteIds,
    error,
    refetch,
  } = useLocalQuery(['favouriteReports'], listFavouriteIds)

  function clearFilters(): void {
    setSearchText('')
    setGroupId(null)
  }

  return (
    <Screen title={t('reports.title')}>
      <DataList
        query={{
          data: favouriteIds && listCatalogueEntries(favouriteIds, groupId, searchText),
          error,
          refetch,
        }}
        getKey={({ id, isPinned }) => (isPinned ? `pinned:${id}` : id)}
        getSectionTitle={({ group, isPinned }) =>
          isPinned ? t('reports.favourites') : t(`reports.groups.${group.id}`)
        }
        renderRow={(entry) => (
          <CatalogueRow {...entry} isFavourite={favouriteIds?.includes(entry.id) ?? false} />
        )}
        header={
          <>
            <SearchField
              placeholder={t('reports.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipRow>
              <Chip
                role="radio"
                label={t('common.all')}
                isSelected={groupId === null}
                onPress={() => setGroupId(null)}
              />
              {REPORT_GROUPS.map(({ id }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={t(`reports.groups.${id}`)}
                  isSelected={groupId === id}
                  onPress={() => setGroupId(id)}
                />
              ))}
            </ChipRow>
            {(groupId === null || groupId === 'gst') && <FilingLink searchText={searchText} />}
          </>
        }
        empty={{ icon: 'bar-chart-outline', title: t('reports.empty.title') }}
        onClearFilters={clearFilters}
      />
    </Screen>
  )
}

function CatalogueRow({
  id,
  group,
  isFavourite,
}: CatalogueEntry & { isFavourite: boolean }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const toggle = useAction(() => toggleFavourite(context, id))
  const title = t(`reportTitles.${id}.title`)
  return (
    <Row style={styles.row}>
      <Column flex={1} style={styles.link}>
        <ListRow
          title={title}
          subtitle={t(`reportTitles.${id}.question`)}
          leading={<IconTile icon={group.icon} tone={group.tone} size={36} />}
          onPress={() => router.push(`/reports/${id}`)}
        />
      </Column>
      <IconButton
        icon={isFavourite ? 'star' : 'star-outline'}
        color={isFavourite ? 'brandAmber' : 'mutedForeground'}
        label={t(isFavourite ? 'reports.removeFavourite' : 'reports.addFavourite', { title })}
        onPress={toggle.run}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: spacing.xs },
  link: { marginRight: -spacing.lg },
})
