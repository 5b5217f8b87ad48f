import { useState, type ReactNode } from 'react'

import { hasApiErrorCode } from '@/api/api-error'
import { showFieldError } from '@/components/form/show-field-error'
import { SubmitButton } from '@/components/form/submit-button'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { useSession } from '@/features/auth/components/use-session'
import { useTranslate } from '@/i18n/use-translate'

import { invitationCodeFormSchema } from '../staff-form'
import { redeemInvitation } from '../staff-service'

interface InvitationCodeProps {
  onJoin?(): Promise<unknown>
}

export function InvitationCodeButton({ onJoin }: InvitationCodeProps): ReactNode {
  const t = useTranslate()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        variant="plain"
        icon="key-outline"
        label={t('staff.invitations.enterCode')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InvitationCodeSheet onJoin={onJoin} onClose={() => setIsOpen(false)} />}
    </>
  )
}

function InvitationCodeSheet({
  onJoin,
  onClose,
}: InvitationCodeProps & { onClose(): void }): ReactNode {
  const t = useTranslate()
  const { context } = useSession()
  const form = useSchemaForm({
    schema: invitationCodeFormSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }): Promise<false | void> {
      try {
        await redeemInvitation(context, code)
      } catch (error) {
        if (!hasApiErrorCode(error, 'invalid_invitation')) throw error
        showFieldError(form, 'code', 'staff.errors.invalidInvitation')
        return false
      }
      onClose()
      await onJoin?.()
    },
  })

  return (
    <Sheet title={t('staff.invitations.title')} onClose={onClose}>
      <form.AppField name="code">
        {(field) => (
          <field.TextField
            kind="code"
            label={t('staff.invitations.code')}
            hint={t('staff.invitations.codeHint')}
            enterKeyHint="go"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <SubmitButton form={form} label={t('staff.invitations.accept')} />
    </Sheet>
  )
}
