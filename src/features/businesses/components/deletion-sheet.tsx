import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { SubmitButton } from '@/components/form/submit-button'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useTranslate } from '@/i18n/use-translate'
import { rejectField } from '@/lib/field-schemas'

interface DeletionSheetProps {
  /** Also the label of the button that deletes. */
  title: string
  /** Sentences that say what will happen. */
  consequences: string[]
  /** What the user must type, in any case. */
  confirmationText: string
  canExport: boolean
  onDelete(): Promise<void>
  onClose(): void
}

export function DeletionSheet({
  title,
  consequences,
  confirmationText,
  canExport,
  onDelete,
  onClose,
}: DeletionSheetProps): ReactNode {
  const t = useTranslate()
  const confirmationSchema = z.string().superRefine((text, context) => {
    const isMatch = text.trim().toLowerCase() === confirmationText.toLowerCase()
    if (!isMatch) rejectField(context, 'businesses.deletion.mismatch')
  })
  const form = useSchemaForm({
    schema: z.object({ confirmation: confirmationSchema }),
    defaultValues: { confirmation: '' },
    async onSubmit() {
      await onDelete()
      onClose()
    },
  })

  function openExport(): void {
    onClose()
    router.push('/settings/export')
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {consequences.map((sentence) => (
        <Text key={sentence} color="mutedForeground">
          {sentence}
        </Text>
      ))}
      <Text variant="bodyMedium">{t('businesses.deletion.irreversible')}</Text>
      {canExport && (
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('businesses.deletion.export')}
          onPress={openExport}
        />
      )}
      <form.AppField name="confirmation">
        {(field) => (
          <field.TextField
            kind="name"
            label={t('businesses.deletion.prompt', { text: confirmationText })}
          />
        )}
      </form.AppField>
      <SubmitButton form={form} variant="destructive" label={title} />
    </Sheet>
  )
}
