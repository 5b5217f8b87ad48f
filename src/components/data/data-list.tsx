import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button, type ButtonProps } from '@/components/ui/button'
import { Divider } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useSyncRefreshControl } from '@/features/sync/components/use-sync-refresh-control'
import type { ListQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { radius, shadows, spacing } from '@/theme/tokens'

import { EmptyState, type EmptyStateProps } from './empty-state'
import { PendingState } from './query-view'

const FLOATING_BUTTON_HEIGHT = 56

interface DataListProps<Row> {
  query: ListQuery<Row>
  getKey(row: Row): string
  renderRow(row: Row): ReactNode
  /** Consecutive rows with the same title share a card under that heading. */
  getSectionTitle?(row: Row): string
  /** Search, filters and totals. It scrolls with the rows. */
  header?: ReactNode
  /** Puts a state without rows directly under the header, and not in the middle of the screen. */
  hasTallHeader?: boolean
  empty: EmptyStateProps
  /** Set only while a search or filter is on, so that no rows means "no match". */
  onClearFilters?(): void
  /** Hidden while `empty` is shown, which has its own action. */
  floatingAction?: ButtonProps
}

/** The one list: paged rows, pull to refresh, and the loading, error, empty and no-match states. */
export function DataList<Row>(props: DataListProps<Row>): ReactNode {
  const { query, getKey, renderRow, getSectionTitle, header, onClearFilters, floatingAction } =
    props
  const styles = useStyles()
  const bottomOffset = useSafeAreaInsets().bottom + spacing.lg
  const refreshControl = useSyncRefreshControl()
  const rows = (query.error === null && query.data) || []
  const isEmpty = query.data?.length === 0 && !onClearFilters

  function isSectionBoundary(row: Row, neighbour: Row | undefined): boolean {
    return neighbour === undefined || getSectionTitle?.(row) !== getSectionTitle?.(neighbour)
  }

  function renderItem({ item: row, index }: { item: Row; index: number }): ReactElement {
    const isFirst = isSectionBoundary(row, rows[index - 1])
    const isLast = isSectionBoundary(row, rows[index + 1])
    return (
      <View style={[styles.item, isLast && styles.lastItem]}>
        {isFirst && getSectionTitle && (
          <Text role="heading" variant="label" color="mutedForeground" style={styles.sectionTitle}>
            {getSectionTitle(row)}
          </Text>
        )}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {!isFirst && <Divider />}
          {renderRow(row)}
        </View>
      </View>
    )
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={rows}
        keyExtractor={getKey}
        renderItem={renderItem}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          <View style={!props.hasTallHeader && styles.placeholder}>
            <ListPlaceholder {...props} />
          </View>
        }
        contentContainerStyle={{
          paddingTop: spacing.xs,
          paddingBottom: bottomOffset + (floatingAction ? FLOATING_BUTTON_HEIGHT : 0),
        }}
        onEndReached={query.loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {floatingAction && !isEmpty && (
        <Button
          icon="add"
          {...floatingAction}
          style={[styles.floatingButton, { bottom: bottomOffset }]}
        />
      )}
    </View>
  )
}

function ListPlaceholder<Row>({ query, empty, onClearFilters }: DataListProps<Row>): ReactNode {
  const t = useTranslate()
  if (query.data === undefined || query.error !== null) return <PendingState query={query} />
  if (!onClearFilters) return <EmptyState {...empty} />
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noMatchTitle')}
      message={t('common.noMatchMessage')}
      action={{ label: t('common.clearFilters'), variant: 'secondary', onPress: onClearFilters }}
    />
  )
}

const useStyles = createStyles((colors) => ({
  list: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  item: { paddingHorizontal: spacing.lg },
  lastItem: { paddingBottom: spacing.md },
  sectionTitle: { paddingBottom: spacing.sm },
  row: { backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  placeholder: { minHeight: 460 },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    minHeight: FLOATING_BUTTON_HEIGHT,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
}))
