import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { useTranslate } from '@/i18n/use-translate'

import { notesFormSchema } from '../editor-forms'
import { useDraftFields, useSheetUpdate } from './use-editor'

export function NotesSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useTranslate()
  const { notes } = useDraftFields('notes')
  const form = useSchemaForm({
    schema: notesFormSchema,
    defaultValues: { notes: notes ?? '' },
    onSubmit: useSheetUpdate(onClose),
  })
  return (
    <FormSheet
      form={form}
      title={t('editor.notes')}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <form.AppField name="notes">
        {(field) => (
          <field.TextField autoFocus isLabelHidden kind="multiline" label={t('editor.notes')} />
        )}
      </form.AppField>
    </FormSheet>
  )
}
