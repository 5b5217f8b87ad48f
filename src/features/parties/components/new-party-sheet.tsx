import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/form-sheet'
import { useSchemaForm } from '@/components/form/use-schema-form'
import type { Party } from '@/db/schema'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import { confirmGstin } from '@/features/gst/components/confirm-gstin'
import { requireRecord } from '@/features/sync/record-repository'
import { useTranslate } from '@/i18n/use-translate'
import { normalizePhone } from '@/lib/phone'

import { buildPartyFormValues, partyFormSchema } from '../party-form'
import { createParty } from '../party-service'
import { CreditDaysField, PartyIdentityFields } from './party-identity-fields'

interface NewPartySheetProps {
  type: 'customer' | 'supplier'
  /** What the user searched for: a name or a phone number. */
  searchText: string
  onCreate(party: Party): void
  onClose(): void
}

/** Adds a party without leaving a bill or a payment. */
export function NewPartySheet({
  type,
  searchText,
  onCreate,
  onClose,
}: NewPartySheetProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { stateCode } = useWorkspace().business
  const phone = normalizePhone(searchText)
  const form = useSchemaForm({
    schema: partyFormSchema,
    defaultValues: buildPartyFormValues({ type, name: phone ? '' : searchText, phone, stateCode }),
    async onSubmit({ fields }) {
      if (!(await confirmGstin(fields.gstin))) return false
      const partyId = await createParty(context, fields)
      onCreate(await requireRecord(context.database, 'party', partyId))
    },
  })
  return (
    <FormSheet
      form={form}
      submitLabel={t('parties.editor.save')}
      title={t(`parties.picker.new.${type}`)}
      onClose={onClose}
    >
      <PartyIdentityFields form={form} />
      <CreditDaysField form={form} />
    </FormSheet>
  )
}
