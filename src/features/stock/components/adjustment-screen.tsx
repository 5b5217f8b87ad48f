import { useStore } from '@tanstack/react-form'
import { useState, type ReactNode } from 'react'

import { QueryView } from '@/components/data/query-view'
import { FigureRow } from '@/components/data/summary-strip'
import { useFieldBinding } from '@/components/form/bound-fields'
import { FormScreen } from '@/components/form/form-screen'
import { PickerField } from '@/components/form/picker-field'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { navigateBack } from '@/components/layout/navigation'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import type { Item } from '@/db/schema'
import {
  useServiceContext,
  useToday,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { ItemPickerSheet } from '@/features/items/components/item-picker-sheet'
import { requireItem } from '@/features/items/item-repository'
import { formatUnitQuantity, getPluralUnitLabel } from '@/features/items/units'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { quantitySchema } from '@/lib/field-schemas'

import { adjustmentFormSchema, DEFAULT_MODES, type AdjustmentFormInput } from '../stock-forms'
import { getClosingQuantity } from '../stock-repository'
import {
  ADJUSTMENT_MODES,
  ADJUSTMENT_REASONS,
  adjustStock,
  calculateAdjustmentChange,
} from '../stock-service'
import { listActiveStoreOptions } from './store-options'

export function AdjustmentScreen({ itemId }: { itemId?: string }): ReactNode {
  const t = useTranslate()
  const query = useLocalQuery(['adjustedItem', itemId], async (context) =>
    itemId ? requireItem(context, itemId) : null,
  )
  return (
    <QueryView query={query} screenTitle={t('stock.adjust')}>
      {(item) => <AdjustmentForm initialItem={item} />}
    </QueryView>
  )
}

function AdjustmentForm({ initialItem }: { initialItem: Item | null }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const today = useToday()
  const storeOptions = listActiveStoreOptions(useWorkspace().stores)
  const { showSuccess } = useFeedback()
  const form = useSchemaForm({
    schema: adjustmentFormSchema,
    defaultValues: {
      item: initialItem,
      storeId: context.storeId,
      reason: 'count_correction',
      mode: 'count',
      quantityMilli: '',
      date: today,
      note: '',
    },
    async onSubmit({ item, storeId, ...values }) {
      // A count is compared with today's stock, so it cannot be backdated.
      const date = values.mode === 'count' ? today : values.date
      await adjustStock({ ...context, storeId }, { ...values, itemId: item.id, date })
      showSuccess(t('stock.adjusted'))
      navigateBack()
    },
  })
  const values = useStore(form.store, (state) => state.values)
  const isCount = values.mode === 'count'
  const reasonOptions = ADJUSTMENT_REASONS.map((value) => ({
    value,
    label: t(`stock.entryType.${value}`),
  }))
  const modeOptions = ADJUSTMENT_MODES.map((value) => ({ value, label: t(`stock.mode.${value}`) }))

  return (
    <FormScreen form={form} title={t('stock.adjust')} submitLabel={t('common.save')}>
      <Card>
        <form.AppField name="item">{() => <ItemField storeId={values.storeId} />}</form.AppField>
        {storeOptions.length > 1 && (
          <form.AppField name="storeId">
            {(field) => <field.SelectField label={t('stock.store')} options={storeOptions} />}
          </form.AppField>
        )}
        <form.AppField
          name="reason"
          listeners={{ onChange: ({ value }) => form.setFieldValue('mode', DEFAULT_MODES[value]) }}
        >
          {(field) => <field.ChoiceField label={t('stock.reason')} options={reasonOptions} />}
        </form.AppField>
      </Card>
      <Card>
        {values.reason === 'count_correction' && (
          <form.AppField name="mode">
            {(field) => <field.SegmentedControl options={modeOptions} />}
          </form.AppField>
        )}
        <form.AppField name="quantityMilli">
          {(field) => (
            <field.TextField
              kind="decimal"
              label={t(isCount ? 'stock.countedQuantity' : 'stock.quantity')}
              suffix={values.item ? getPluralUnitLabel(values.item.unit) : undefined}
            />
          )}
        </form.AppField>
        {values.item && <AdjustmentPreview {...values} item={values.item} />}
      </Card>
      <Card>
        {!isCount && (
          <form.AppField name="date">
            {(field) => <field.DateField label={t('common.date')} />}
          </form.AppField>
        )}
        <form.AppField name="note">
          {(field) => <field.TextField label={t('stock.note')} />}
        </form.AppField>
      </Card>
    </FormScreen>
  )
}

function ItemField({ storeId }: { storeId: string }): ReactNode {
  const t = useTranslate()
  const { value, onChange, ...binding } = useFieldBinding<Item | null>()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <PickerField
        {...binding}
        label={t('items.item')}
        valueLabel={value?.name ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ItemPickerSheet
          filter={{ kind: 'goods', storeIds: [storeId] }}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

function AdjustmentPreview({
  item,
  storeId,
  mode,
  quantityMilli: quantityText,
}: AdjustmentFormInput & { item: Item }): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const { data: stockMilli } = useLocalQuery(
    ['closingQuantity', item.id, storeId, today],
    (context) => getClosingQuantity({ ...context, storeId }, item.id, today),
  )
  if (stockMilli === undefined) return null

  const quantityMilli = quantitySchema.safeParse(quantityText).data
  const changeMilli =
    quantityMilli === undefined ? 0 : calculateAdjustmentChange({ mode, quantityMilli }, stockMilli)
  const resultMilli = stockMilli + changeMilli
  return (
    <>
      <FigureRow
        figures={[
          { label: t('stock.stockBefore'), value: formatUnitQuantity(stockMilli, item.unit) },
          { label: t('stock.stockAfter'), value: formatUnitQuantity(resultMilli, item.unit) },
        ]}
      />
      {changeMilli < 0 && resultMilli < 0 && <Notice message={t('stock.goesNegative')} />}
    </>
  )
}
