import { useStore } from '@tanstack/react-form'
import { sumBy } from 'es-toolkit'
import type { ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { calculateLineAmount, roundToRupee } from '@/features/gst/document-totals'
import { getTotalPaise } from '@/features/gst/tax-amounts'
import { useTranslate } from '@/i18n/use-translate'
import { formatDecimalInput, formatMoney } from '@/lib/number-format'
import { MONEY_DECIMALS, PERCENT_DECIMALS } from '@/lib/number-parsing'

import {
  createDiscountFormSchema,
  NO_DISCOUNT,
  notesFormSchema,
  roundOffFormSchema,
} from '../editor-forms'
import { useDraftFields, useEditorState, useSheetUpdate } from './use-editor'

interface AdjustmentSheetProps {
  onClose(): void
}

export function DiscountSheet({ onClose }: AdjustmentSheetProps): ReactNode {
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

export function RoundOffSheet({ onClose }: AdjustmentSheetProps): ReactNode {
  const t = useTranslate()
  const applyUpdate = useSheetUpdate(onClose)
  const content = useEditorState((state) => state.content)
  const form = useSchemaForm({
    schema: roundOffFormSchema,
    defaultValues: {
      roundOffOverridePaise: formatDecimalInput(content.roundOffPaise, MONEY_DECIMALS),
    },
    onSubmit: applyUpdate,
  })
  const typedPaise = useStore(
    form.store,
    (state) => roundOffFormSchema.safeParse(state.values).data?.roundOffOverridePaise ?? null,
  )
  const exactPaise = getTotalPaise(content)
  const totalPaise = typedPaise === null ? roundToRupee(exactPaise) : exactPaise + typedPaise
  return (
    <FormSheet
      form={form}
      title={t('editor.roundOff.title')}
      submitLabel={t('common.done')}
      secondaryAction={{
        label: t('editor.roundOff.automatic'),
        onPress: () => applyUpdate({ roundOffOverridePaise: null }),
      }}
      onClose={onClose}
    >
      <form.AppField name="roundOffOverridePaise">
        {(field) => (
          <field.TextField
            autoFocus
            isLabelHidden
            kind="signedDecimal"
            prefix="₹"
            label={t('editor.roundOff.title')}
          />
        )}
      </form.AppField>
      <DetailRow isTotal label={t('common.total')} value={formatMoney(totalPaise)} />
    </FormSheet>
  )
}

export function NotesSheet({ onClose }: AdjustmentSheetProps): ReactNode {
  const t = useTranslate()
  const { notes } = useDraftFields('notes')
  const form = useSchemaForm({
    schema: notesFormSchema,
    defaultValues: { notes: notes ?? '' },
    onSubmit: useSheetUpdate(onClose),
  })
  return (
    <FormSheet
      form={form}
      title={t('editor.notes')}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <form.AppField name="notes">
        {(field) => (
          <field.TextField autoFocus isLabelHidden kind="multiline" label={t('editor.notes')} />
        )}
      </form.AppField>
    </FormSheet>
  )
}
