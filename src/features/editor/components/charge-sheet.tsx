import { useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Row } from '@/components/layout/flex'
import { Chip, ChipRow } from '@/components/ui/chip'
import type { DraftCharge } from '@/features/documents/document-draft'
import { TaxRateField } from '@/features/gst/components/tax-rate-field'
import { useTranslate } from '@/i18n/use-translate'
import { formatDecimalInput } from '@/lib/number-format'
import { MONEY_DECIMALS } from '@/lib/number-parsing'

import { upsertEntry } from '../draft-edits'
import { chargeFormSchema } from '../editor-forms'
import { isLinkedReturn } from '../editor-rules'
import { useDraftFields, useEditor, useEditorState, useSheetUpdate } from './use-editor'

const COMMON_CHARGES = ['delivery', 'packing', 'freight', 'labour'] as const

interface ChargeSheetProps {
  charge: DraftCharge
  onClose(): void
}

export function ChargeSheet({ charge, onClose }: ChargeSheetProps): ReactNode {
  const t = useTranslate()
  const { session } = useEditor()
  const applyUpdate = useSheetUpdate(onClose)
  const { charges } = useDraftFields('charges')
  const isGst = useEditorState(({ content }) => content.isGst)
  const form = useSchemaForm({
    schema: chargeFormSchema,
    defaultValues: {
      label: charge.label,
      amountPaise: formatDecimalInput(charge.amountPaise || null, MONEY_DECIMALS),
      taxRateBps: charge.taxRateBps,
    },
    onSubmit: (values) => applyUpdate({ charges: upsertEntry(charges, { ...charge, ...values }) }),
  })
  const currentLabel = useStore(form.store, (state) => state.values.label)

  function removeCharge(): void {
    applyUpdate({ charges: charges.filter(({ id }) => id !== charge.id) })
  }

  return (
    <FormSheet
      form={form}
      title={t('editor.charges.sheetTitle')}
      submitLabel={t('common.done')}
      secondaryAction={
        charges.includes(charge) && {
          label: t('common.remove'),
          variant: 'destructive',
          onPress: removeCharge,
        }
      }
      onClose={onClose}
    >
      <ChipRow wraps>
        {COMMON_CHARGES.map((name) => t(`editor.charges.${name}`)).map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === currentLabel}
            onPress={() => form.setFieldValue('label', label)}
          />
        ))}
      </ChipRow>
      <Row gap="md" align="flex-start">
        <form.AppField name="label">
          {(field) => <field.TextField flex={1} label={t('editor.charges.label')} />}
        </form.AppField>
        <form.AppField name="amountPaise">
          {(field) => <field.TextField flex={1} kind="money" label={t('common.amount')} />}
        </form.AppField>
      </Row>
      {isGst && !isLinkedReturn(session) && (
        <form.AppField name="taxRateBps">
          {(field) => <TaxRateField value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
      )}
    </FormSheet>
  )
}
