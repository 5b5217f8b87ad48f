import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { DataList } from '@/components/data/data-list'
import { SearchField } from '@/components/form/search-field'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { Column, Row } from '@/components/layout/flex'
import { Footer } from '@/components/layout/footer'
import { navigateBack } from '@/components/layout/navigation'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { usePermission, useServiceContext } from '@/features/businesses/components/use-workspace'
import { createParties } from '@/features/parties/party-service'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import type { QueryState } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { searchContactCandidates, type ContactCandidate } from '../contact-candidates'
import { ContactRow } from './contact-row'

const IMPORT_TYPES = ['customer', 'supplier'] as const

interface ContactSelectorProps {
  query: QueryState<readonly ContactCandidate[]>
  /** Shown above the search field. */
  notice: ReactNode
}

export function ContactSelector({ query, notice }: ContactSelectorProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const canAddSuppliers = usePermission('manage_parties')
  const [searchText, setSearchText] = useState('')
  const [type, setType] = useState<(typeof IMPORT_TYPES)[number]>('customer')
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(new Set())
  const matches = query.data && searchContactCandidates(query.data, searchText)
  const selected = query.data?.filter(({ key }) => selectedKeys.has(key)) ?? []
  const count = selected.length

  const addition = useAction(async () => {
    await createParties(
      context,
      selected.map(({ name, phone }) => ({ name, phone, type })),
    )
    showSuccess(t('contacts.added', { count }))
    navigateBack()
  })
  useDiscardGuard(count > 0 && !addition.isRunning)

  function toggleCandidate({ key }: ContactCandidate): void {
    const keys = new Set(selectedKeys)
    if (!keys.delete(key)) keys.add(key)
    setSelectedKeys(keys)
  }

  function selectNewMatches(): void {
    const newMatches = matches?.filter(({ duplicateOf }) => duplicateOf === null)
    setSelectedKeys(new Set(newMatches?.map(({ key }) => key)))
  }

  const typeControl = canAddSuppliers && (
    <SegmentedControl
      options={IMPORT_TYPES.map((value) => ({ value, label: t(`parties.type.${value}`) }))}
      value={type}
      onChange={setType}
    />
  )
  const isEmpty = query.data?.length === 0

  return (
    <>
      <Column gap="md" style={styles.toolbar}>
        {notice}
        {query.data && !isEmpty && (
          <Row>
            <Column flex={1}>
              <SearchField
                placeholder={t('contacts.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            </Column>
            {count === 0 ? (
              <Chip label={t('contacts.selectAll')} onPress={selectNewMatches} />
            ) : (
              <Chip
                label={t('contacts.clearSelection')}
                onPress={() => setSelectedKeys(new Set())}
              />
            )}
          </Row>
        )}
      </Column>
      <DataList
        query={{ ...query, data: matches }}
        getKey={({ key }) => key}
        renderRow={(candidate) => (
          <ContactRow
            candidate={candidate}
            isSelected={selectedKeys.has(candidate.key)}
            onToggle={() => toggleCandidate(candidate)}
          />
        )}
        onClearFilters={isEmpty ? undefined : () => setSearchText('')}
        empty={{
          icon: 'people-outline',
          title: t('contacts.emptyTitle'),
          message: t('contacts.emptyMessage'),
        }}
      />
      {count > 0 && (
        <Footer summary={typeControl}>
          <Button
            grow={1}
            label={t(`contacts.add.${type}`, { count })}
            isBusy={addition.isRunning}
            onPress={addition.run}
          />
        </Footer>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
})
