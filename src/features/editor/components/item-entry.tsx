import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useFieldStyles } from '@/components/form/field-styles'
import { Row } from '@/components/layout/flex'
import type { MenuAction } from '@/components/overlay/menu-sheet'
import { Button } from '@/components/ui/button'
import { Chip, ChipRow } from '@/components/ui/chip'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { Item } from '@/db/schema'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import { createItemLine, type DraftLine } from '@/features/documents/document-draft'
import { ItemPickerSheet } from '@/features/items/components/item-picker-sheet'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { addItemLine, createFreeTextLine } from '../draft-edits'
import { listSuggestedItems } from '../suggestion-repository'
import { BillScannerSheet } from './bill-scanner-sheet'
import { LineSheet } from './line-sheet'
import { useEditor, useLedgerType } from './use-editor'

/** The three ways to add a line: search, scan and the frequent items. */
export function ItemEntry({ opensScanner }: { opensScanner: boolean }): ReactNode {
  const t = useTranslate()
  const fieldStyles = useFieldStyles()
  const context = useServiceContext()
  const { business } = useWorkspace()
  const { showError } = useFeedback()
  const { session, updateDraft } = useEditor()
  const isSale = useLedgerType() === 'sales'
  const [isSearching, setIsSearching] = useState(false)
  const [isScanning, setIsScanning] = useState(opensScanner)
  const [freeTextLine, setFreeTextLine] = useState<DraftLine | null>(null)
  // Prices stay current, but the order is fixed so that a sync never moves a chip under the thumb.
  const suggestedIds = session.suggestedItems.map((item) => item.id)
  const { data: suggestedItems = session.suggestedItems } = useLocalQuery(
    ['suggestedItems', suggestedIds],
    () => listSuggestedItems(context, suggestedIds),
  )

  function addItem(item: Item): void {
    try {
      updateDraft((draft) =>
        addItemLine(
          draft,
          createItemLine(context.generateId(), draft.type, item, business),
          session,
        ),
      )
    } catch (error) {
      showError(error)
    }
  }

  function listFreeTextActions(searchText: string): MenuAction[] {
    function startFreeTextLine(): void {
      setIsSearching(false)
      setFreeTextLine(createFreeTextLine(context.generateId(), searchText))
    }
    return [
      { icon: 'create-outline', label: t('editor.items.freeText'), onPress: startFreeTextLine },
    ]
  }

  return (
    <>
      <Row align="stretch">
        <Touchable onPress={() => setIsSearching(true)} style={[fieldStyles.box, styles.search]}>
          <Icon name="search-outline" size={20} color="mutedForeground" />
          <Text color="mutedForeground">{t('editor.items.search')}</Text>
        </Touchable>
        <Button
          icon="barcode-outline"
          label={t('editor.items.scan')}
          onPress={() => setIsScanning(true)}
          style={styles.scan}
        />
      </Row>
      {suggestedItems.length > 0 && (
        <ChipRow>
          {suggestedItems.map((item) => (
            <Chip
              key={item.id}
              icon="add"
              label={item.name}
              accessibilityLabel={t('editor.items.add', { name: item.name })}
              onPress={() => addItem(item)}
            />
          ))}
        </ChipRow>
      )}
      {isSearching && (
        <ItemPickerSheet
          priceKind={isSale ? 'sale' : 'purchase'}
          filter={{ storeIds: [session.storeId] }}
          getExtraActions={listFreeTextActions}
          onSelect={addItem}
          onClose={() => setIsSearching(false)}
        />
      )}
      {isScanning && <BillScannerSheet onItem={addItem} onClose={() => setIsScanning(false)} />}
      {freeTextLine && (
        <LineSheet isNew line={freeTextLine} onClose={() => setFreeTextLine(null)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  search: { flex: 1, paddingVertical: spacing.xs },
  scan: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
})
