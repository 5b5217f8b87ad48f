import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { CollapsibleSection } from '@/components/form/collapsible-section'
import { FormScreen } from '@/components/form/form-screen'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Card } from '@/components/ui/card'
import { useSession } from '@/features/auth/components/use-session'
import { confirmGstin } from '@/features/gst/components/confirm-gstin'
import { STATE_OPTIONS } from '@/features/gst/components/state-options'
import { findGstinStateCode } from '@/features/gst/gstin'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { businessFormSchema } from '../business-form'
import { createBusiness } from '../business-service'

export function CreateBusinessScreen({
  isFirstBusiness = false,
}: {
  isFirstBusiness?: boolean
}): ReactNode {
  const t = useTranslate()
  const { context } = useSession()
  const { showSuccess } = useFeedback()
  const [businessId] = useState(context.generateId)
  const form = useSchemaForm({
    schema: businessFormSchema,
    defaultValues: { name: '', gstin: '', stateCode: '', legalName: '', address: '' },
    async onSubmit(values) {
      if (!(await confirmGstin(values.gstin))) return false
      await createBusiness(context, businessId, values)
      showSuccess(t('businesses.created'))
      if (!isFirstBusiness) router.dismissTo('/')
    },
  })

  function applyGstinState({ value }: { value: string }): void {
    const stateCode = findGstinStateCode(value)
    if (stateCode) form.setFieldValue('stateCode', stateCode)
  }

  return (
    <FormScreen
      form={form}
      title={t('businesses.createTitle')}
      leading={isFirstBusiness ? 'none' : 'close'}
      submitLabel={t('businesses.createTitle')}
    >
      <Card>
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
          {(field) => <field.SelectField label={t('gst.state')} options={STATE_OPTIONS} />}
        </form.AppField>
      </Card>
      <CollapsibleSection title={t('common.moreDetails')} summary={t('businesses.moreDetails')}>
        <form.AppField name="legalName">
          {(field) => <field.TextField kind="name" label={t('businesses.legalName')} />}
        </form.AppField>
        <form.AppField name="address">
          {(field) => <field.TextField kind="multiline" label={t('common.address')} />}
        </form.AppField>
      </CollapsibleSection>
    </FormScreen>
  )
}
