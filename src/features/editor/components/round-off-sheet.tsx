import { useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { roundToRupee } from '@/features/gst/document-totals'
import { getTotalPaise } from '@/features/gst/tax-amounts'
import { useTranslate } from '@/i18n/use-translate'
import { formatDecimalInput, formatMoney } from '@/lib/number-format'
import { MONEY_DECIMALS } from '@/lib/number-parsing'

import { roundOffFormSchema } from '../editor-forms'
import { useEditorState, useSheetUpdate } from './use-editor'

export function RoundOffSheet({ onClose }: { onClose(): void }): ReactNode {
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
