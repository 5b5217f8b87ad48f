import { compact } from 'es-toolkit'
import { useState, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { IconTile } from '@/components/ui/icon-tile'
import { formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import type { BusinessDate } from '@/lib/dates'

import { referenceFormSchema } from '../editor-forms'
import { RowAction } from './row-action'
import { useEditor, useEditorState } from './use-editor'

const REFERENCE_FIELDS = {
  supplier: { numberField: 'supplierBillNumber', dateField: 'supplierBillDate' },
  original: { numberField: 'originalNumber', dateField: 'originalDate' },
} as const

interface BillReference {
  number: string | null
  date: BusinessDate | null
}

/** The number and date of a bill on paper: the supplier's, or the one that a return corrects. */
export function ReferenceRow({ kind }: { kind: keyof typeof REFERENCE_FIELDS }): ReactNode {
  const t = useTranslate()
  const { updateDraft } = useEditor()
  const { numberField, dateField } = REFERENCE_FIELDS[kind]
  const reference = useEditorState(({ draft }) => ({
    number: draft[numberField],
    date: draft[dateField],
  }))
  const [isOpen, setIsOpen] = useState(false)
  const title = t(`editor.reference.${kind}`)
  const summary = compact([reference.number, reference.date && formatDate(reference.date)]).join(
    ' · ',
  )

  function applyReference({ number, date }: BillReference): void {
    updateDraft({ [numberField]: number, [dateField]: date })
    setIsOpen(false)
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="document-text-outline" />}
        title={title}
        subtitle={summary}
        trailing={<RowAction label={t(summary ? 'common.edit' : 'common.add')} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReferenceSheet
          title={title}
          reference={reference}
          onSubmit={applyReference}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

interface ReferenceSheetProps {
  title: string
  reference: BillReference
  onSubmit(reference: BillReference): void
  onClose(): void
}

function ReferenceSheet({ reference, onSubmit, ...sheet }: ReferenceSheetProps): ReactNode {
  const t = useTranslate()
  const form = useSchemaForm({
    schema: referenceFormSchema,
    defaultValues: { ...reference, number: reference.number ?? '' },
    onSubmit,
  })
  return (
    <FormSheet {...sheet} form={form} submitLabel={t('common.done')}>
      <form.AppField name="number">
        {(field) => <field.TextField autoFocus kind="code" label={t('editor.reference.number')} />}
      </form.AppField>
      <form.AppField name="date">
        {(field) => (
          <field.DateField
            label={t('editor.reference.date')}
            onClear={() => field.handleChange(null)}
          />
        )}
      </form.AppField>
    </FormSheet>
  )
}
