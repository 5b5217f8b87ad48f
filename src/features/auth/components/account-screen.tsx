import { compact, partition } from 'es-toolkit'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { z } from 'zod'

import { ListRow } from '@/components/data/list-row'
import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { RowCard } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { IconTile } from '@/components/ui/icon-tile'
import { DeletionSheet } from '@/features/businesses/components/deletion-sheet'
import { useWorkspaceState } from '@/features/businesses/components/use-workspace'
import type { AccessibleBusiness } from '@/features/businesses/workspace'
import { NotSavedNotice } from '@/features/sync/components/not-saved-notice'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'
import { shortTextSchema } from '@/lib/field-schemas'

import { deleteAccount, renameUser } from '../account-service'
import { useSession, useSessionController, useUser } from './use-session'
import { useSignOut } from './use-sign-out'

const nameFormSchema = z.object({ displayName: shortTextSchema })

export function AccountScreen(): ReactNode {
  const t = useTranslate()
  const { workspace } = useWorkspaceState()
  const user = useUser()
  const [openSheet, setOpenSheet] = useState<'name' | 'deletion' | null>(null)
  const signOut = useSignOut()

  return (
    <Screen
      title={t('account.title')}
      onLeave={workspace ? undefined : () => router.dismissTo('/welcome')}
    >
      <ScrollContent>
        <NotSavedNotice />
        <RowCard>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            leading={<IconTile name={user.displayName} size={48} />}
            trailing={
              <IconButton
                icon="create-outline"
                color="primary"
                label={t('account.changeName')}
                onPress={() => setOpenSheet('name')}
              />
            }
          />
        </RowCard>
        <RowCard>
          <ListRow
            title={t('account.signOut')}
            leading={<IconTile icon="log-out-outline" />}
            onPress={signOut.run}
          />
          <ListRow
            title={t('account.delete')}
            titleColor="destructive"
            leading={<IconTile icon="trash-outline" tone="destructive" />}
            onPress={() => setOpenSheet('deletion')}
          />
        </RowCard>
      </ScrollContent>
      {openSheet === 'name' && <NameSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deletion' && <AccountDeletionSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  )
}

function NameSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useTranslate()
  const session = useSession()
  const { showSuccess } = useFeedback()
  const form = useSchemaForm({
    schema: nameFormSchema,
    defaultValues: { displayName: session.user.displayName },
    async onSubmit({ displayName }) {
      await renameUser(session, displayName)
      showSuccess(t('account.nameSaved'))
      onClose()
    },
  })
  return (
    <FormSheet
      form={form}
      title={t('account.changeName')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <form.AppField name="displayName">
        {(field) => <field.TextField kind="name" autoComplete="name" label={t('account.name')} />}
      </form.AppField>
    </FormSheet>
  )
}

function AccountDeletionSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useTranslate()
  const session = useSession()
  const controller = useSessionController()
  const { businesses, workspace } = useWorkspaceState()
  const [owned, joined] = partition(businesses, ({ membership }) => membership.role === 'owner')
  return (
    <DeletionSheet
      title={t('account.delete')}
      consequences={compact([
        t('account.deleteMessage'),
        owned.length > 0 && t('account.deleteOwned', { names: formatNames(owned) }),
        owned.length > 0 && t('businesses.deletion.retention'),
        joined.length > 0 && t('account.deleteJoined', { names: formatNames(joined) }),
      ])}
      confirmationText={t('account.deleteKeyword')}
      canExport={workspace?.membership.role === 'owner'}
      onDelete={() => deleteAccount(session, controller)}
      onClose={onClose}
    />
  )
}

function formatNames(businesses: readonly AccessibleBusiness[]): string {
  return businesses.map(({ business }) => business.name).join(', ')
}
