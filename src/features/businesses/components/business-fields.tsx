/** The groups of fields that Create business and Business profile share. */
import { useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import type { SchemaForm } from '@/components/form/use-schema-form'
import { STATE_OPTIONS } from '@/features/gst/components/state-options'
import { findGstinStateCode } from '@/features/gst/gstin'
import { ImageField } from '@/features/images/components/image-field'
import { useTranslate } from '@/i18n/use-translate'

import { REGISTRATION_TYPES, type BusinessFormInput } from '../business-form'

export interface BusinessFieldsProps {
  form: SchemaForm<BusinessFormInput>
}

export function RegistrationFields({ form }: BusinessFieldsProps): ReactNode {
  const t = useTranslate()
  const { gstin, registrationType } = useStore(form.store, (state) => state.values)

  function applyGstinState({ value }: { value: string }): void {
    const stateCode = findGstinStateCode(value)
    if (stateCode) form.setFieldValue('stateCode', stateCode)
  }

  return (
    <>
      <form.AppField name="name">
        {(field) => <field.TextField kind="name" label={t('businesses.name')} />}
      </form.AppField>
      <form.AppField name="gstin" listeners={{ onChange: applyGstinState }}>
        {(field) => (
          <field.TextField
            kind="code"
            label={t('gst.gstin')}
            placeholder={t('businesses.optional')}
          />
        )}
      </form.AppField>
      <form.AppField name="stateCode">
        {(field) => (
          <field.SelectField
            label={t('gst.state')}
            options={STATE_OPTIONS}
            isDisabled={findGstinStateCode(gstin) !== null}
          />
        )}
      </form.AppField>
      <form.AppField name="registrationType">
        {(field) => (
          <field.ChoiceField
            label={t('businesses.registration')}
            hint={t(`businesses.registrationHint.${registrationType}`)}
            options={REGISTRATION_TYPES.map((value) => ({
              value,
              label: t(`businesses.registrationType.${value}`),
            }))}
          />
        )}
      </form.AppField>
    </>
  )
}

export function BillHeaderFields({
  form,
  businessId,
}: BusinessFieldsProps & { businessId: string }): ReactNode {
  const t = useTranslate()
  return (
    <>
      <form.AppField name="legalName">
        {(field) => <field.TextField kind="name" label={t('businesses.legalName')} />}
      </form.AppField>
      <form.AppField name="address">
        {(field) => <field.TextField kind="multiline" label={t('common.address')} />}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => <field.TextField kind="phone" label={t('common.phone')} />}
      </form.AppField>
      <form.AppField name="logoImageHash">
        {(field) => (
          <ImageField
            label={t('businesses.logo')}
            businessId={businessId}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
    </>
  )
}
