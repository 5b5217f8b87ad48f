import { useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'

import type { SchemaForm } from '@/components/form/use-schema-form'
import { STATE_OPTIONS } from '@/features/gst/components/state-options'
import { findGstinStateCode, getGstinStateCode, normalizeGstin } from '@/features/gst/gstin'
import { findState } from '@/features/gst/states'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { normalizePhone } from '@/lib/phone'

import type { PartyFormValues } from '../party-form'
import { findPartyNameByPhone } from '../party-phones'

interface PartyIdentityFieldsProps {
  form: SchemaForm<PartyFormValues>
  /** The party being edited, whose own phone is not a duplicate. */
  partyId?: string
}

/** Name, phone, GSTIN and state: all that a bill needs. */
export function PartyIdentityFields({ form, partyId }: PartyIdentityFieldsProps): ReactNode {
  const t = useTranslate()
  const phone = useStore(form.store, (state) => normalizePhone(state.values.phone))
  const gstinStateCode = useStore(form.store, (state) => findGstinStateCode(state.values.gstin))
  const { data: otherName } = useLocalQuery(['phoneOwner', phone, partyId], async (context) =>
    phone === null ? null : findPartyNameByPhone(context, phone, partyId),
  )
  const phoneHint = otherName ? t('parties.editor.duplicatePhone', { name: otherName }) : undefined

  function applyGstinState({ value }: { value: string }): void {
    const state = findState(getGstinStateCode(normalizeGstin(value)))
    if (state) form.setFieldValue('stateCode', state.code)
  }

  return (
    <>
      <form.AppField name="name">
        {(field) => <field.TextField kind="name" label={t('common.name')} />}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => <field.TextField kind="phone" label={t('common.phone')} hint={phoneHint} />}
      </form.AppField>
      <form.AppField name="gstin" listeners={{ onChange: applyGstinState }}>
        {(field) => <field.TextField kind="code" label={t('gst.gstin')} />}
      </form.AppField>
      <form.AppField name="stateCode">
        {(field) => (
          <field.SelectField
            label={t('gst.state')}
            options={STATE_OPTIONS}
            isDisabled={gstinStateCode !== null}
          />
        )}
      </form.AppField>
    </>
  )
}

export function CreditDaysField({ form }: Pick<PartyIdentityFieldsProps, 'form'>): ReactNode {
  const t = useTranslate()
  return (
    <form.AppField name="creditDays">
      {(field) => (
        <field.TextField kind="integer" label={t('parties.creditDays')} placeholder="0" />
      )}
    </form.AppField>
  )
}
