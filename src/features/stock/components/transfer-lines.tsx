import { useState, type ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { useFieldBinding } from '@/components/form/bound-fields'
import { FieldFrame } from '@/components/form/field-frame'
import type { SchemaForm } from '@/components/form/use-schema-form'
import { Column, Row } from '@/components/layout/flex'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import type { Item } from '@/db/schema'
import { ItemPickerSheet } from '@/features/items/components/item-picker-sheet'
import { formatUnitQuantity } from '@/features/items/units'
import { ItemScannerSheet } from '@/features/scanner/components/item-scanner-sheet'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import {
  addTransferItem,
  getLineQuantity,
  type TransferFormInput,
  type TransferLineInput,
} from '../stock-forms'
import { getStockQuantity } from '../stock-repository'

interface TransferLinesProps {
  form: SchemaForm<TransferFormInput>
  storeId: string
}

/** Render inside the form's `lines` field. */
export function TransferLines({ form, storeId }: TransferLinesProps): ReactNode {
  const t = useTranslate()
  const { showError } = useFeedback()
  const { value: lines, onChange, ...binding } = useFieldBinding<TransferLineInput[]>()
  const [sheet, setSheet] = useState<'picker' | 'scanner' | null>(null)
  const [lastItemId, setLastItemId] = useState<string>()
  const lastLine = lines.find((line) => line.item.id === lastItemId)
  const closeSheet = (): void => setSheet(null)

  function addItem(item: Item): void {
    try {
      // Two scans can resolve before the next render, so `lines` may be stale.
      onChange(addTransferItem(form.state.values.lines, item))
      setLastItemId(item.id)
    } catch (error) {
      showError(error)
    }
  }

  return (
    <FieldFrame {...binding} label={t('items.title')}>
      <Column gap="md">
        {lines.map((line, index) => (
          <TransferLine
            key={line.item.id}
            form={form}
            storeId={storeId}
            line={line}
            index={index}
          />
        ))}
        <Row>
          <Button
            grow={1}
            variant="secondary"
            icon="add"
            label={t('items.addItem')}
            onPress={() => setSheet('picker')}
          />
          <Button
            grow={1}
            variant="secondary"
            icon="barcode-outline"
            label={t('scanner.scan')}
            onPress={() => setSheet('scanner')}
          />
        </Row>
      </Column>
      {sheet === 'picker' && (
        <ItemPickerSheet
          filter={{ kind: 'goods', storeIds: [storeId] }}
          onSelect={addItem}
          onClose={closeSheet}
        />
      )}
      {sheet === 'scanner' && (
        <ItemScannerSheet onItem={addItem} onClose={closeSheet}>
          {lastLine && (
            <DetailRow
              label={lastLine.item.name}
              value={formatUnitQuantity(getLineQuantity(lastLine), lastLine.item.unit)}
            />
          )}
          <Button label={t('common.done')} onPress={closeSheet} />
        </ItemScannerSheet>
      )}
    </FieldFrame>
  )
}

function TransferLine({
  form,
  storeId,
  line,
  index,
}: TransferLinesProps & { line: TransferLineInput; index: number }): ReactNode {
  const t = useTranslate()
  const { name } = line.item
  return (
    <Row align="flex-start" style={{ marginRight: -spacing.md }}>
      <Column flex={3}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {name}
        </Text>
        <SourceStock line={line} storeId={storeId} />
      </Column>
      <form.AppField name={`lines[${index}].quantityMilli`}>
        {(field) => (
          <field.TextField
            kind="decimal"
            isLabelHidden
            placeholder={t('stock.quantity')}
            label={t('stock.quantityOf', { name })}
            flex={2}
          />
        )}
      </form.AppField>
      <IconButton
        icon="close"
        label={t('stock.removeLine', { name })}
        color="mutedForeground"
        onPress={() => form.removeFieldValue('lines', index)}
      />
    </Row>
  )
}

function SourceStock({ line, storeId }: { line: TransferLineInput; storeId: string }): ReactNode {
  const t = useTranslate()
  const { data: stockMilli } = useLocalQuery(['stockQuantity', line.item.id, storeId], (context) =>
    getStockQuantity({ ...context, storeId }, line.item.id),
  )
  if (stockMilli === undefined) return null
  const isShort = getLineQuantity(line) > stockMilli
  const quantity = formatUnitQuantity(stockMilli, line.item.unit)
  return (
    <Text variant="caption" color={isShort ? 'warning' : undefined}>
      {t(isShort ? 'stock.onlyAvailable' : 'stock.available', { quantity })}
    </Text>
  )
}
