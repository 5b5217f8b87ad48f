import { useStore } from '@tanstack/react-form'
import { sumBy } from 'es-toolkit'
import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { calculateLineAmount } from '@/features/gst/document-totals'
import { useTranslate } from '@/i18n/use-translate'
import { formatDecimalInput } from '@/lib/number-format'
import { MONEY_DECIMALS, PERCENT_DECIMALS } from '@/lib/number-parsing'

import { createDiscountFormSchema, NO_DISCOUNT } from '../editor-forms'
import { useEditorState, useSheetUpdate } from './use-editor'

export function DiscountSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useTranslate()
  const applyUpdate = useSheetUpdate(onClose)
  const discount = useEditorState(({ draft }) => draft.billDiscount)
  const subtotalPaise = useEditorState(({ draft }) => sumBy(draft.lines, calculateLineAmount))
  const value =
    discount.kind === 'percent'
      ? formatDecimalInput(discount.bps, PERCENT_DECIMALS)
      : formatDecimalInput(discount.amountPaise || null, MONEY_DECIMALS)
  const form = useSchemaForm({
    schema: createDiscountFormSchema(subtotalPaise),
    defaultValues: { kind: discount.kind, value },
    onSubmit: (billDiscount) => applyUpdate({ billDiscount }),
  })
  const isPercent = useStore(form.store, (state) => state.values.kind === 'percent')
  return (
    <FormSheet
      form={form}
      title={t('editor.discount.sheetTitle')}
      submitLabel={t('common.done')}
      secondaryAction={
        value !== '' && {
          label: t('common.remove'),
          variant: 'destructive',
          onPress: () => applyUpdate({ billDiscount: NO_DISCOUNT }),
        }
      }
      onClose={onClose}
    >
      <form.AppField name="kind">
        {(field) => (
          <field.SegmentedControl
            options={[
              { value: 'amount', label: t('editor.discount.amount') },
              { value: 'percent', label: t('editor.discount.percent') },
            ]}
          />
        )}
      </form.AppField>
      <form.AppField name="value">
        {(field) => (
          <field.TextField
            autoFocus
            kind={isPercent ? 'percent' : 'money'}
            label={t('editor.discount.title')}
            enterKeyHint="done"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
    </FormSheet>
  )
}
