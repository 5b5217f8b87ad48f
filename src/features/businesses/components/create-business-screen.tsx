import { useState, type PropsWithChildren, type ReactNode } from 'react'

import { CollapsibleSection } from '@/components/form/collapsible-section'
import { FormScreen } from '@/components/form/form-screen'
import { useSchemaForm } from '@/components/form/use-schema-form'
import type { ScreenHeaderProps } from '@/components/layout/screen-header'
import { Card } from '@/components/ui/card'
import { useSession } from '@/features/auth/components/use-session'
import { confirmGstin } from '@/features/gst/components/confirm-gstin'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { businessFormSchema, createBusinessFormInput } from '../business-form'
import { createBusiness } from '../business-service'
import { BillHeaderFields, RegistrationFields } from './business-fields'

interface CreateBusinessScreenProps extends Pick<ScreenHeaderProps, 'leading' | 'actions'> {
  /** Rendered above the fields; `children` are rendered below them. */
  notices?: ReactNode
  onCreate?(): void
}

export function CreateBusinessScreen({
  leading = 'close',
  actions,
  notices,
  onCreate,
  children,
}: PropsWithChildren<CreateBusinessScreenProps>): ReactNode {
  const t = useTranslate()
  const { context } = useSession()
  const { showSuccess } = useFeedback()
  const [businessId] = useState(context.generateId)
  const form = useSchemaForm({
    schema: businessFormSchema,
    defaultValues: createBusinessFormInput(),
    async onSubmit(values) {
      if (!(await confirmGstin(values.gstin))) return false
      await createBusiness(context, businessId, values)
      showSuccess(t('businesses.created'))
      onCreate?.()
    },
  })

  return (
    <FormScreen
      form={form}
      title={t('businesses.createTitle')}
      leading={leading}
      actions={actions}
      submitLabel={t('businesses.createTitle')}
    >
      {notices}
      <Card>
        <RegistrationFields form={form} />
      </Card>
      <CollapsibleSection title={t('common.moreDetails')} summary={t('businesses.moreDetails')}>
        <BillHeaderFields form={form} businessId={businessId} />
      </CollapsibleSection>
      {children}
    </FormScreen>
  )
}
