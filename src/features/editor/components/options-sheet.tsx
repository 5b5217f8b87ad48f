import { useStore } from '@tanstack/react-form'
import { useState, type ReactNode } from 'react'

import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Row } from '@/components/layout/flex'
import { IconButton } from '@/components/ui/icon-button'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { DOCUMENT_RULES, listDocumentTypes } from '@/features/documents/document-rules'
import { STATE_OPTIONS } from '@/features/gst/components/state-options'
import { useParty } from '@/features/parties/components/use-party'
import { TemplateField } from '@/features/printing/components/template-field'
import { useTranslate } from '@/i18n/use-translate'
import { addDaysToDate } from '@/lib/dates'

import { changeDraftType, shiftDueDate } from '../draft-edits'
import { createOptionsFormSchema, OPTION_FIELDS } from '../editor-forms'
import { isLinkedReturn } from '../editor-rules'
import {
  useDraftFields,
  useEditor,
  useEditorState,
  useLedgerType,
  useSheetUpdate,
} from './use-editor'

export function OptionsButton(): ReactNode {
  const t = useTranslate()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton
        icon="options-outline"
        label={t('editor.options.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionsSheet onClose={() => setIsOpen(false)} />}
    </>
  )
}

function OptionsSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useTranslate()
  const { booksLockedThrough } = useWorkspace().business
  const { session } = useEditor()
  const applyUpdate = useSheetUpdate(onClose)
  const ledgerType = useLedgerType()
  const options = useDraftFields(...OPTION_FIELDS)
  const { partyId } = useDraftFields('partyId')
  const isRegular = useEditorState(({ content }) => content.businessRegistrationType === 'regular')
  const party = useParty(partyId)
  const form = useSchemaForm({
    schema: createOptionsFormSchema({ booksLockedThrough, savedDate: session.savedDocument?.date }),
    defaultValues: options,
    onSubmit: (values) =>
      applyUpdate((draft) => changeDraftType({ ...draft, ...values }, values.type)),
  })
  const { isGst, dueDate } = useStore(form.store, (state) => state.values)

  function resetDueDate(): void {
    const { type, date } = form.state.values
    const hasDueDate = partyId !== null && DOCUMENT_RULES[type].ledgerRole === 'debit'
    const defaultDueDate =
      shiftDueDate(options, date) ?? addDaysToDate(date, party?.creditDays ?? 0)
    form.setFieldValue('dueDate', hasDueDate ? defaultDueDate : null)
  }

  const canChangeTax = !isLinkedReturn(session) && (ledgerType === 'purchase' || isRegular)
  const typeOptions = listDocumentTypes(ledgerType).map((value) => ({
    value,
    label: t(`common.documentType.${value}`),
  }))
  return (
    <FormSheet
      form={form}
      title={t('editor.options.title')}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      {!session.savedDocument && !session.source && (
        <form.AppField name="type" listeners={{ onChange: resetDueDate }}>
          {(field) => <field.SelectField label={t('editor.options.type')} options={typeOptions} />}
        </form.AppField>
      )}
      <Row gap="md" align="flex-start">
        <form.AppField name="date" listeners={{ onChange: resetDueDate }}>
          {(field) => <field.DateField flex={1} label={t('common.date')} />}
        </form.AppField>
        {dueDate !== null && (
          <form.AppField name="dueDate">
            {(field) => <field.DateField flex={1} label={t('editor.options.dueDate')} />}
          </form.AppField>
        )}
      </Row>
      {canChangeTax && (
        <form.AppField name="isGst">
          {(field) => <field.SwitchField label={t('editor.options.isGst')} />}
        </form.AppField>
      )}
      {canChangeTax && isGst && (
        <form.AppField name="placeOfSupply">
          {(field) => (
            <field.SelectField label={t('editor.options.placeOfSupply')} options={STATE_OPTIONS} />
          )}
        </form.AppField>
      )}
      <form.AppField name="templateId">
        {(field) => <TemplateField value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
    </FormSheet>
  )
}
