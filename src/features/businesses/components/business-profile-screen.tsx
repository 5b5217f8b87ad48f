import { useState, type ReactNode } from 'react'

import { FormScreen } from '@/components/form/form-screen'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { navigateBack } from '@/components/layout/navigation'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { SectionTitle } from '@/components/ui/section-title'
import { confirmGstin } from '@/features/gst/components/confirm-gstin'
import { ImageField } from '@/features/images/components/image-field'
import { pickChangedFields } from '@/features/sync/patches'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { businessFormSchema, createBusinessFormInput } from '../business-form'
import { deleteBusiness, updateBusiness } from '../business-service'
import { BillHeaderFields, RegistrationFields, type BusinessFieldsProps } from './business-fields'
import { DeletionSheet } from './deletion-sheet'
import { useServiceContext, useWorkspace } from './use-workspace'

export function BusinessProfileScreen(): ReactNode {
  const [business] = useState(useWorkspace().business)
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const [isDeletionOpen, setIsDeletionOpen] = useState(false)
  const form = useSchemaForm({
    schema: businessFormSchema,
    defaultValues: createBusinessFormInput(business),
    async onSubmit(values) {
      if (values.gstin !== business.gstin && !(await confirmGstin(values.gstin))) return false
      await updateBusiness(context, pickChangedFields('business', business, values))
      showSuccess(t('businesses.saved'))
      navigateBack()
    },
  })

  return (
    <FormScreen form={form} title={t('shell.links.profile')} submitLabel={t('common.save')}>
      <Card>
        <RegistrationFields form={form} />
      </Card>
      <SectionTitle title={t('businesses.sections.header')} />
      <Card>
        <BillHeaderFields form={form} businessId={business.id} />
      </Card>
      <SectionTitle title={t('businesses.sections.payment')} />
      <Card>
        <PaymentFields form={form} />
      </Card>
      <SectionTitle title={t('businesses.sections.footer')} />
      <Card>
        <form.AppField name="terms">
          {(field) => <field.TextField kind="multiline" label={t('businesses.terms')} />}
        </form.AppField>
        <form.AppField name="signatureImageHash">
          {(field) => (
            <ImageField
              label={t('businesses.signature')}
              businessId={business.id}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
      </Card>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('businesses.delete')}
        onPress={() => setIsDeletionOpen(true)}
      />
      {isDeletionOpen && (
        <DeletionSheet
          title={t('businesses.delete')}
          consequences={[t('businesses.deleteMessage'), t('businesses.deletion.retention')]}
          confirmationText={business.name}
          canExport
          onDelete={() => deleteBusiness(context).then(() => showSuccess(t('businesses.deleted')))}
          onClose={() => setIsDeletionOpen(false)}
        />
      )}
    </FormScreen>
  )
}

function PaymentFields({ form }: BusinessFieldsProps): ReactNode {
  const t = useTranslate()
  return (
    <>
      <form.AppField name="upiId">
        {(field) => (
          <field.TextField
            kind="email"
            label={t('businesses.upiId')}
            hint={t('businesses.upiHint')}
          />
        )}
      </form.AppField>
      <form.AppField name="bankName">
        {(field) => <field.TextField kind="name" label={t('businesses.bankName')} />}
      </form.AppField>
      <form.AppField name="bankAccountNumber">
        {(field) => <field.TextField kind="integer" label={t('businesses.bankAccountNumber')} />}
      </form.AppField>
      <form.AppField name="bankIfsc">
        {(field) => <field.TextField kind="code" label={t('businesses.bankIfsc')} />}
      </form.AppField>
    </>
  )
}
