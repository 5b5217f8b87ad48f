import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Text } from '@/components/ui/text'
import { useTranslate } from '@/i18n/use-translate'

import { buyerFormSchema } from '../editor-forms'
import { useDraftFields, useEditor } from './use-editor'

interface BuyerSheetProps {
  onContinue(): Promise<void>
  onClose(): void
}

/** The details go on this document only. They create or change no party. */
export function BuyerSheet({ onContinue, onClose }: BuyerSheetProps): ReactNode {
  const t = useTranslate()
  const { updateDraft } = useEditor()
  const { partyName, partyAddress } = useDraftFields('partyName', 'partyAddress')
  const form = useSchemaForm({
    schema: buyerFormSchema,
    defaultValues: { partyName: partyName ?? '', partyAddress: partyAddress ?? '' },
    onSubmit(values) {
      updateDraft(values)
      return onContinue()
    },
  })
  return (
    <FormSheet
      form={form}
      title={t('editor.buyer.title')}
      submitLabel={t('common.save')}
      secondaryAction={{ label: t('editor.buyer.skip'), onPress: onContinue }}
      onClose={onClose}
    >
      <Text color="mutedForeground">{t('editor.buyer.reason')}</Text>
      <form.AppField name="partyName">
        {(field) => <field.TextField kind="name" label={t('common.name')} />}
      </form.AppField>
      <form.AppField name="partyAddress">
        {(field) => <field.TextField kind="multiline" label={t('common.address')} />}
      </form.AppField>
    </FormSheet>
  )
}
