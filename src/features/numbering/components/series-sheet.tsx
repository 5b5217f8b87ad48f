import { useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import { hasApiErrorCode } from '@/api/api-error'
import { FormSheet } from '@/components/form/form-sheet'
import { showFieldError } from '@/components/form/show-field-error'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Column } from '@/components/layout/flex'
import { confirmAction } from '@/components/overlay/dialog'
import { Text } from '@/components/ui/text'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'
import { createStyles } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import {
  createSeriesSchema,
  formatExampleNumber,
  type SeriesSettings,
  type SeriesValues,
} from '../series-form'
import { updateSeries } from '../series-service'

const SERVER_REFUSALS = [
  { code: 'prefix_taken', fieldName: 'prefix', messageKey: 'numbering.errors.prefixTaken' },
  { code: 'number_too_long', fieldName: 'prefix', messageKey: 'numbering.errors.numberTooLong' },
  { code: 'start_lowered', fieldName: 'startNumber', messageKey: 'numbering.errors.startLowered' },
] as const

interface SeriesSheetProps {
  series: SeriesSettings
  onClose(): void
}

export function SeriesSheet({ series, onClose }: SeriesSheetProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const schema = createSeriesSchema(series)
  const form = useSchemaForm({
    schema,
    defaultValues: { prefix: series.prefix, startNumber: String(series.startNumber) },
    onSubmit: saveSeries,
  })
  const validValues = schema.safeParse(useStore(form.store, (state) => state.values)).data

  function confirmRaisedStart(values: SeriesValues): Promise<boolean> {
    return confirmAction({
      title: t('numbering.raiseTitle', { number: formatExampleNumber({ ...series, ...values }) }),
      message: t('numbering.raiseMessage'),
      confirmLabel: t('numbering.raiseConfirm'),
    })
  }

  async function saveSeries(values: SeriesValues): Promise<boolean> {
    if (values.startNumber > series.startNumber && !(await confirmRaisedStart(values))) return false
    try {
      await updateSeries(context, series, values)
    } catch (error) {
      const refusal = SERVER_REFUSALS.find(({ code }) => hasApiErrorCode(error, code))
      if (!refusal) throw error
      showFieldError(form, refusal.fieldName, refusal.messageKey)
      return false
    }
    showSuccess(t('numbering.saved'))
    onClose()
    return true
  }

  return (
    <FormSheet
      form={form}
      title={t(`common.documentType.${series.documentType}`)}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <NumberExample
        number={validValues ? formatExampleNumber({ ...series, ...validValues }) : '—'}
      />
      <form.AppField name="prefix">
        {(field) => <field.TextField kind="code" label={t('numbering.prefix')} />}
      </form.AppField>
      <form.AppField name="startNumber">
        {(field) => (
          <field.TextField
            kind="integer"
            label={t('numbering.startNumber')}
            hint={t('numbering.startHint', { fiscalYear: series.fiscalYear })}
          />
        )}
      </form.AppField>
    </FormSheet>
  )
}

function NumberExample({ number }: { number: string }): ReactNode {
  const label = useTranslate()('numbering.example')
  const styles = useStyles()
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${number}`}
      align="center"
      style={styles.example}
    >
      <Text variant="caption">{label}</Text>
      <Text variant="title" color="primary">
        {number}
      </Text>
    </Column>
  )
}

const useStyles = createStyles((colors) => ({
  example: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.accent },
}))
