import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ListRow } from '@/components/data/list-row'
import { QueryView } from '@/components/data/query-view'
import { SearchField } from '@/components/form/search-field'
import { Divider } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import type { ListQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import type { MenuAction } from './menu-sheet'
import { Sheet } from './sheet'

interface PickerSheetProps {
  title: string
  onClose(): void
  placeholder?: string
  autoFocus?: boolean
  /** Usually returns a component that queries by `searchText` and renders a `PickerList`. */
  renderResults(searchText: string): ReactNode
}

/** A tall sheet with a search field above its results. */
export function PickerSheet(props: PickerSheetProps): ReactNode {
  return (
    <Sheet title={props.title} onClose={props.onClose} isTall>
      <PickerContent {...props} />
    </Sheet>
  )
}

function PickerContent({ placeholder, autoFocus, renderResults }: PickerSheetProps): ReactNode {
  const t = useTranslate()
  const [searchText, setSearchText] = useState('')
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={placeholder ?? t('common.search')}
        autoFocus={autoFocus}
      />
      <View style={styles.results}>{renderResults(searchText.trim())}</View>
    </>
  )
}

interface PickerListProps<Row> {
  query: ListQuery<Row>
  getKey(row: Row): string
  renderRow(row: Row): ReactElement
  /** Rows above the results, such as "Add a party". */
  actions?: readonly MenuAction[]
}

export function PickerList<Row>({
  query,
  getKey,
  renderRow,
  actions = [],
}: PickerListProps<Row>): ReactNode {
  const t = useTranslate()
  const noMatch = (
    <Text color="mutedForeground" align="center" style={styles.noMatch}>
      {t('common.noMatchTitle')}
    </Text>
  )
  return (
    <>
      {actions.map(({ icon, label, detail, onPress }) => (
        <ListRow
          key={icon}
          title={label}
          titleColor="primary"
          subtitle={detail}
          leading={<IconTile icon={icon} />}
          onPress={onPress}
        />
      ))}
      {actions.length > 0 && <Divider />}
      <QueryView query={query}>
        {(rows) => (
          <FlashList
            data={rows}
            keyExtractor={getKey}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={actions.length === 0 ? noMatch : null}
            onEndReached={query.loadNextPage}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </QueryView>
    </>
  )
}

const styles = StyleSheet.create({
  results: { flex: 1, marginHorizontal: -spacing.lg },
  noMatch: { padding: spacing.xxxl },
})
