import { useStore } from '@tanstack/react-form'
import { useRef, useState, type ReactNode } from 'react'

import { EmptyState } from '@/components/data/empty-state'
import { QueryView } from '@/components/data/query-view'
import { useDiscardGuard } from '@/components/form/use-discard-guard'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button, type ButtonProps } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { SectionTitle } from '@/components/ui/section-title'
import type { Item } from '@/db/schema'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import { ItemPickerSheet } from '@/features/items/components/item-picker-sheet'
import { requireItem } from '@/features/items/item-repository'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { LabelItemList } from './label-item-list'
import { usePdfSharing, type PdfSharing } from './use-pdf-sharing'
import { assignMissingBarcodes } from '../labels/barcode-service'
import { createLabelFormValues, labelFormSchema } from '../labels/label-form'
import { buildLabelPage, LABELS_PER_SHEET, SHEET_LAYOUTS } from '../labels/label-page'

export function LabelsScreen({ itemId }: { itemId?: string }): ReactNode {
  const t = useTranslate()
  const query = useLocalQuery(['labelItem', itemId], async (context) =>
    itemId ? requireItem(context, itemId) : null,
  )
  return (
    <Screen title={t('printing.labels.title')}>
      <QueryView query={query}>{(item) => <LabelForm initialItem={item} />}</QueryView>
    </Screen>
  )
}

function LabelForm({ initialItem }: { initialItem: Item | null }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { business } = useWorkspace()
  const pdfSharing = usePdfSharing()
  const outputRef = useRef<keyof PdfSharing>('printPdf')
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [labelledItems, setLabelledItems] = useState<Item[]>([])
  const form = useSchemaForm({
    schema: labelFormSchema,
    defaultValues: createLabelFormValues(initialItem),
    async onSubmit({ rows, ...options }) {
      const items = await assignMissingBarcodes(
        context,
        rows.map((row) => row.item.id),
      )
      setLabelledItems(items)
      const labelRows = rows.map(({ count }, index) => ({ item: items[index]!, count }))
      await pdfSharing[outputRef.current](buildLabelPage(business, labelRows, options))
    },
  })
  const items = useStore(form.store, (state) => state.values.rows).map(
    ({ item }) => labelledItems.find(({ id }) => id === item.id) ?? item,
  )
  useDiscardGuard(useStore(form.store, (state) => !state.isDefaultValue) && items.length > 0)
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting)
  const addAction: ButtonProps = {
    label: t('printing.labels.addItem'),
    icon: 'add',
    onPress: () => setIsPickerOpen(true),
  }
  const sheetOptions = LABELS_PER_SHEET.map((labelsPerSheet) => ({
    value: labelsPerSheet,
    label: t('printing.labels.sheetOption', { labelsPerSheet, ...SHEET_LAYOUTS[labelsPerSheet] }),
  }))

  function addItem(item: Item): void {
    if (!items.some(({ id }) => id === item.id)) form.pushFieldValue('rows', { item, count: '1' })
  }

  function submitLabels(output: keyof PdfSharing): Promise<void> {
    outputRef.current = output
    return form.handleSubmit()
  }

  const picker = isPickerOpen && (
    <ItemPickerSheet onSelect={addItem} onClose={() => setIsPickerOpen(false)} />
  )
  if (items.length === 0) {
    return (
      <EmptyState
        icon="barcode-outline"
        title={t('printing.labels.emptyTitle')}
        message={t('printing.labels.emptyMessage')}
        action={addAction}
      >
        {picker}
      </EmptyState>
    )
  }
  return (
    <>
      <ScrollContent>
        <SectionTitle title={t('printing.labels.counts')} />
        <LabelItemList form={form} items={items} />
        <Button variant="secondary" {...addAction} />
        <Card>
          <form.AppField name="labelsPerSheet">
            {(field) => (
              <field.SelectField label={t('printing.labels.sheet')} options={sheetOptions} />
            )}
          </form.AppField>
          <form.AppField name="skippedCount">
            {(field) => (
              <field.TextField kind="integer" label={t('printing.labels.skippedCount')} />
            )}
          </form.AppField>
          <form.AppField name="showsPrice">
            {(field) => <field.SwitchField label={t('printing.labels.showsPrice')} />}
          </form.AppField>
        </Card>
      </ScrollContent>
      <Footer>
        <Button
          grow={1}
          variant="secondary"
          icon="share-social-outline"
          label={t('printing.sharePdf')}
          isDisabled={isSubmitting}
          onPress={() => submitLabels('sharePdf')}
        />
        <Button
          grow={1}
          icon="print-outline"
          label={t('common.print')}
          isBusy={isSubmitting}
          onPress={() => submitLabels('printPdf')}
        />
      </Footer>
      {picker}
    </>
  )
}
