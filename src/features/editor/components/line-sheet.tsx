import { useStore } from '@tanstack/react-form'
import { useRef, type ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm, type SchemaForm } from '@/components/form/use-schema-form'
import { Row } from '@/components/layout/flex'
import { Button } from '@/components/ui/button'
import { Chip, ChipRow } from '@/components/ui/chip'
import { toDraftLine, type DraftLine } from '@/features/documents/document-draft'
import { canAdjustPrice } from '@/features/documents/return-totals'
import { TaxRateField } from '@/features/gst/components/tax-rate-field'
import { calculateLineAmount } from '@/features/gst/document-totals'
import { getPluralUnitLabel, listUnitOptions } from '@/features/items/units'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoney } from '@/lib/number-format'

import { getQuantityLimit, removeLine, upsertLine } from '../draft-edits'
import { isLinkedReturn } from '../editor-rules'
import {
  createLineFormSchema,
  deriveQuantityText,
  formatLineValues,
  lineAmountSchema,
  type LineFormValues,
} from '../line-form'
import { formatLastRate } from '../line-format'
import type { LastRate } from '../suggestion-repository'
import { useEditor, useEditorState, useLedgerType } from './use-editor'

const WITHOUT_LISTENERS = { dontRunListeners: true }

interface LineSheetProps {
  line: DraftLine
  /** A free-text line that is not on the bill yet. */
  isNew?: boolean
  lastRate?: LastRate
  onClose(): void
}

export function LineSheet({ line, isNew = false, lastRate, onClose }: LineSheetProps): ReactNode {
  const t = useTranslate()
  const { session, updateDraft } = useEditor()
  const isSale = useLedgerType() === 'sales'
  const isGst = useEditorState(({ content }) => content.isGst)
  const canEditTerms = !isLinkedReturn(session)
  const canEditRate = useEditorState(({ draft }) => canEditTerms || canAdjustPrice(draft))
  const hasOtherLines = useEditorState(({ draft }) => draft.lines.length > 1)
  const removesOtherLinesRef = useRef(false)
  const form = useSchemaForm({
    schema: createLineFormSchema(getQuantityLimit(line, session.source)),
    defaultValues: { ...formatLineValues(line), ...(isNew && { ratePaise: '' }) },
    onSubmit(values) {
      const editedLine = toDraftLine({ ...line, ...values })
      if (removesOtherLinesRef.current) updateDraft({ lines: [editedLine] })
      else updateDraft((draft) => upsertLine(draft, editedLine))
      onClose()
    },
  })

  /** A return or conversion starts with every line of its source, and often needs just one. */
  async function submitAsOnlyLine(): Promise<void> {
    removesOtherLinesRef.current = true
    await form.handleSubmit()
    removesOtherLinesRef.current = false
  }

  function applyTargetAmount(): void {
    const quantityText = deriveQuantityText(form.state.values, isGst)
    if (quantityText !== null) form.setFieldValue('quantityMilli', quantityText, WITHOUT_LISTENERS)
  }

  function clearTargetAmount(): void {
    form.setFieldValue('targetAmountPaise', '', WITHOUT_LISTENERS)
  }

  function applyLastRate(): void {
    const values = formatLineValues({ ...line, ...lastRate })
    form.setFieldValue('priceIncludesTax', values.priceIncludesTax)
    form.setFieldValue('discountBps', values.discountBps)
    form.setFieldValue('ratePaise', values.ratePaise)
  }

  const priceListeners = { onChange: applyTargetAmount }
  const lastRateLabel = formatLastRate(line, lastRate)
  return (
    <FormSheet
      form={form}
      title={isNew ? t('editor.line.newTitle') : line.description}
      submitLabel={t('common.done')}
      secondaryAction={
        !isNew && {
          label: t('common.remove'),
          variant: 'destructive',
          onPress: () => updateDraft((draft) => removeLine(draft, line.id)),
        }
      }
      onClose={onClose}
    >
      {canEditTerms && line.itemId === null && <FreeTextFields form={form} />}
      <Row gap="md" align="flex-start">
        <form.AppField name="quantityMilli" listeners={{ onChange: clearTargetAmount }}>
          {(field) => (
            <field.TextField
              flex={1}
              kind="decimal"
              label={t('editor.line.quantity')}
              suffix={line.itemId === null ? undefined : getPluralUnitLabel(line.unit)}
            />
          )}
        </form.AppField>
        {canEditRate && (
          <form.AppField name="ratePaise" listeners={priceListeners}>
            {(field) => <field.TextField flex={1} kind="money" label={t('editor.line.rate')} />}
          </form.AppField>
        )}
      </Row>
      {lastRateLabel !== null && (
        <ChipRow wraps>
          <Chip icon="time-outline" label={lastRateLabel} onPress={applyLastRate} />
        </ChipRow>
      )}
      {canEditTerms && (
        <Row gap="md" align="flex-start">
          {isSale && (
            <form.AppField name="targetAmountPaise" listeners={priceListeners}>
              {(field) => (
                <field.TextField flex={1} kind="money" label={t('editor.line.sellByAmount')} />
              )}
            </form.AppField>
          )}
          <form.AppField name="discountBps" listeners={priceListeners}>
            {(field) => (
              <field.TextField flex={1} kind="percent" label={t('editor.discount.title')} />
            )}
          </form.AppField>
        </Row>
      )}
      {canEditTerms && isGst && <TaxFields form={form} onChange={applyTargetAmount} />}
      <LineAmount form={form} isGst={isGst} />
      {line.sourceLineId !== null && hasOtherLines && !session.savedDocument && (
        <Button variant="outline" label={t('editor.line.keepOnly')} onPress={submitAsOnlyLine} />
      )}
    </FormSheet>
  )
}

interface LineFieldsProps {
  form: SchemaForm<LineFormValues>
}

function FreeTextFields({ form }: LineFieldsProps): ReactNode {
  const t = useTranslate()
  return (
    <Row gap="md" align="flex-start">
      <form.AppField name="description">
        {(field) => <field.TextField flex={3} label={t('editor.line.description')} />}
      </form.AppField>
      <form.AppField name="unit">
        {(field) => (
          <field.SelectField flex={2} label={t('editor.line.unit')} options={listUnitOptions()} />
        )}
      </form.AppField>
    </Row>
  )
}

function TaxFields({ form, onChange }: LineFieldsProps & { onChange(): void }): ReactNode {
  const t = useTranslate()
  return (
    <>
      <form.AppField name="taxRateBps" listeners={{ onChange }}>
        {(field) => <TaxRateField value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
      <form.AppField name="priceIncludesTax" listeners={{ onChange }}>
        {(field) => <field.SwitchField label={t('editor.line.includesTax')} />}
      </form.AppField>
      <form.AppField name="hsnSac">
        {(field) => <field.TextField kind="integer" label={t('editor.line.hsnSac')} />}
      </form.AppField>
    </>
  )
}

function LineAmount({ form, isGst }: LineFieldsProps & { isGst: boolean }): ReactNode {
  const t = useTranslate()
  const values = useStore(form.store, (state) => state.values)
  const line = lineAmountSchema.safeParse(values).data
  const isTaxAdded = isGst && values.taxRateBps > 0 && !values.priceIncludesTax
  return (
    <DetailRow
      isTotal
      label={t(isTaxAdded ? 'editor.line.amountBeforeTax' : 'common.amount')}
      value={line ? formatMoney(calculateLineAmount(line)) : '–'}
    />
  )
}
