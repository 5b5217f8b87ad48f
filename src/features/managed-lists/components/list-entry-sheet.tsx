import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { confirmAction } from '@/components/overlay/dialog'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useTranslate } from '@/i18n/use-translate'

import { createListEntrySchema } from '../list-entry-form'
import type { ListEntry } from '../managed-list-repository'
import {
  createListEntry,
  deleteListEntry,
  renameListEntry,
  type ListType,
} from '../managed-list-service'
import { useListEntries } from './use-list-entries'

interface ListEntrySheetProps {
  listType: ListType
  /** The entry to rename or delete. Without it, the sheet creates one. */
  entry?: ListEntry
  initialName?: string
  onCreate?(entryId: string): void
  onClose(): void
}

export function ListEntrySheet({
  listType,
  entry,
  initialName = '',
  onCreate,
  onClose,
}: ListEntrySheetProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const otherEntries = useListEntries(listType).data?.filter(({ id }) => id !== entry?.id) ?? []

  const form = useSchemaForm({
    schema: createListEntrySchema(otherEntries),
    defaultValues: { name: entry?.name ?? initialName },
    async onSubmit({ name }) {
      if (entry) {
        await renameListEntry(context, listType, entry.id, name)
      } else {
        const entryId = await createListEntry(context, listType, name)
        onCreate?.(entryId)
      }
      showSuccess(t('managedLists.saved', { name }))
      onClose()
    },
  })

  const deletion = useAction(async ({ id, name }: ListEntry) => {
    const isConfirmed = await confirmAction({
      title: t('managedLists.deleteTitle', { name }),
      message: t(`managedLists.${listType}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteListEntry(context, listType, id)
    showSuccess(t('managedLists.deleted', { name }))
    onClose()
  })

  return (
    <FormSheet
      form={form}
      title={t(`managedLists.${listType}.${entry ? 'edit' : 'new'}`)}
      submitLabel={t('common.save')}
      secondaryAction={
        entry && {
          label: t('common.delete'),
          variant: 'destructive',
          onPress: () => deletion.run(entry),
        }
      }
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => <field.TextField label={t('common.name')} autoFocus={!entry} />}
      </form.AppField>
    </FormSheet>
  )
}
