import { useStore } from '@tanstack/react-form'
import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'

import { hasApiErrorCode } from '@/api/api-error'
import { QueryView } from '@/components/data/query-view'
import { FormScreen } from '@/components/form/form-screen'
import { showFieldError } from '@/components/form/show-field-error'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { navigateBack } from '@/components/layout/navigation'
import { Card } from '@/components/ui/card'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { createStaffFormInput, staffFormSchema } from '../staff-form'
import { inviteStaff, updateStaff, type StaffMember } from '../staff-service'
import { RoleField, StoresField } from './assignment-fields'
import { useStaffQuery } from './use-staff-queries'

export function EditStaffScreen({ membershipId }: { membershipId: string }): ReactNode {
  const t = useTranslate()
  const { data, error, refetch } = useStaffQuery()
  // A failed refetch must not replace the form.
  const query = { data, error: data ? null : error, refetch }
  return (
    <QueryView query={query} screenTitle={t('shell.links.staff')}>
      {(members) => {
        const member = members.find(({ id, role }) => id === membershipId && role !== 'owner')
        return member ? <StaffEditorScreen member={member} /> : <Redirect href="/staff" />
      }}
    </QueryView>
  )
}

/** Sends an invitation when `member` is omitted or revoked. */
export function StaffEditorScreen({ member }: { member?: StaffMember }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { business, stores } = useWorkspace()
  const { showSuccess } = useFeedback()
  const isUpdate = member !== undefined && member.status !== 'revoked'
  const form = useSchemaForm({
    schema: staffFormSchema,
    defaultValues: member
      ? createStaffFormInput(member, stores)
      : { email: '', role: 'cashier', storeIds: [context.storeId], canEditDocuments: false },
    async onSubmit({ email, ...assignment }): Promise<false | void> {
      try {
        if (isUpdate) await updateStaff(context, member.id, assignment)
        else await inviteStaff(context, { email, ...assignment })
      } catch (error) {
        if (member || !hasApiErrorCode(error, 'already_member', 'invalid_request')) throw error
        const isMember = hasApiErrorCode(error, 'already_member')
        showFieldError(form, 'email', isMember ? 'staff.errors.alreadyMember' : 'validation.email')
        return false
      }
      context.notifyChange('data')
      showSuccess(isUpdate ? t('staff.saved') : t('staff.sent', { email }))
      navigateBack()
    },
  })
  const isCashier = useStore(form.store, (state) => state.values.role === 'cashier')

  return (
    <FormScreen
      form={form}
      title={member?.name ?? t(isUpdate ? 'staff.edit' : 'staff.invite')}
      subtitle={member?.email ?? business.name}
      submitLabel={t(isUpdate ? 'common.save' : 'staff.send')}
    >
      <Card>
        {!member && (
          <form.AppField name="email">
            {(field) => <field.TextField kind="email" label={t('common.email')} />}
          </form.AppField>
        )}
        <form.AppField name="role">{() => <RoleField />}</form.AppField>
        {isCashier && (
          <form.AppField name="canEditDocuments">
            {(field) => (
              <field.SwitchField
                label={t('staff.canEditDocuments')}
                hint={t('staff.canEditDocumentsHint')}
              />
            )}
          </form.AppField>
        )}
      </Card>
      <Card>
        <form.AppField name="storeIds">{() => <StoresField />}</form.AppField>
      </Card>
    </FormScreen>
  )
}
