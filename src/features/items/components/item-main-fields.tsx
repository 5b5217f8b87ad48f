import { useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import type { SchemaForm } from '@/components/form/use-schema-form'
import { Row } from '@/components/layout/flex'
import { TaxRateField } from '@/features/gst/components/tax-rate-field'
import { useTranslate } from '@/i18n/use-translate'

import { ZERO_RATE_TYPES, type ItemFormInput } from '../item-form'
import { listUnitOptions } from '../units'

export interface ItemFormProps {
  form: SchemaForm<ItemFormInput>
}

/** What a bill needs to know about an item. */
export function ItemMainFields({ form }: ItemFormProps): ReactNode {
  const t = useTranslate()
  const isService = useStore(form.store, (state) => state.values.isService)
  const taxRateBps = useStore(form.store, (state) => state.values.taxRateBps)
  const kindOptions = [
    { value: false, label: t('items.product') },
    { value: true, label: t('items.service') },
  ]
  const zeroRateOptions = ZERO_RATE_TYPES.map((value) => ({
    value,
    label: t(`items.zeroRateType.${value}`),
  }))
  return (
    <>
      <form.AppField name="isService">
        {(field) => <field.SegmentedControl options={kindOptions} />}
      </form.AppField>
      <form.AppField name="name">
        {(field) => <field.TextField kind="name" label={t('items.name')} />}
      </form.AppField>
      <Row gap="md" align="flex-start">
        <form.AppField name="salePricePaise">
          {(field) => <field.TextField kind="money" label={t('items.salePrice')} flex={1} />}
        </form.AppField>
        {!isService && (
          <form.AppField name="unit">
            {(field) => (
              <field.SelectField label={t('items.unit')} options={listUnitOptions()} flex={1} />
            )}
          </form.AppField>
        )}
      </Row>
      <form.AppField name="taxRateBps">
        {(field) => <TaxRateField value={taxRateBps} onChange={field.handleChange} />}
      </form.AppField>
      {taxRateBps === 0 && (
        <form.AppField name="zeroRateType">
          {(field) => (
            <field.ChoiceField label={t('items.zeroRateReason')} options={zeroRateOptions} />
          )}
        </form.AppField>
      )}
      {taxRateBps > 0 && (
        <form.AppField name="priceIncludesTax">
          {(field) => <field.SwitchField label={t('items.priceIncludesTax')} />}
        </form.AppField>
      )}
    </>
  )
}
