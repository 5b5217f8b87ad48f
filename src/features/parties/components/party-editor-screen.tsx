import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { QueryView } from '@/components/data/query-view'
import { CollapsibleSection } from '@/components/form/collapsible-section'
import { FormScreen } from '@/components/form/form-screen'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { navigateBack } from '@/components/layout/navigation'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import type { PartyType } from '@/db/schema'
import {
  usePermission,
  useServiceContext,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { confirmGstin } from '@/features/gst/components/confirm-gstin'
import { ListEntryField } from '@/features/managed-lists/components/list-entry-field'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { getUsualSide } from '../balance-side'
import { loadPartySnapshot, savePartyEdits, type PartySnapshot } from '../party-editing'
import { buildPartyFormValues, PARTY_TYPES, partyFormSchema } from '../party-form'
import { createParty } from '../party-service'
import { OpeningBalanceCard } from './opening-balance-card'
import { CreditDaysField, PartyIdentityFields } from './party-identity-fields'

export function NewPartyScreen(): ReactNode {
  return <PartyEditor snapshot={null} />
}

export function EditPartyScreen({ partyId }: { partyId: string }): ReactNode {
  const t = useTranslate()
  const query = useLocalQuery(['partySnapshot', partyId], (context) =>
    loadPartySnapshot(context, partyId),
  )
  return (
    <QueryView query={query} screenTitle={t('parties.editor.editTitle')}>
      {(snapshot) => <PartyEditor snapshot={snapshot} />}
    </QueryView>
  )
}

function PartyEditor(props: { snapshot: PartySnapshot | null }): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const canManageParties = usePermission('manage_parties')
  const { stateCode } = useWorkspace().business
  const [snapshot] = useState(props.snapshot)
  const partyId = snapshot?.party.id
  const form = useSchemaForm({
    schema: partyFormSchema,
    defaultValues: buildPartyFormValues(
      snapshot?.party ?? { name: '', stateCode },
      snapshot?.openingBalancePaise,
    ),
    async onSubmit(values) {
      if (!(await confirmGstin(values.fields.gstin))) return false
      if (snapshot) await savePartyEdits(context, snapshot, values)
      else await createParty(context, values.fields, values.openingBalancePaise)
      showSuccess(t('parties.editor.saved'))
      navigateBack()
    },
  })

  function applyUsualSide({ value: partyType }: { value: PartyType }): void {
    if (form.state.values.openingAmount === '')
      form.setFieldValue('openingSide', getUsualSide(partyType))
  }

  const contactsChip = (
    <View style={styles.headerChip}>
      <Chip
        icon="people-outline"
        label={t('parties.editor.fromContacts')}
        onPress={() => router.replace('/parties/contacts')}
      />
    </View>
  )
  const typeOptions = PARTY_TYPES.map((type) => ({
    value: type,
    label: t(type === 'both' ? 'parties.editor.both' : `parties.type.${type}`),
  }))

  return (
    <FormScreen
      form={form}
      title={t(partyId ? 'parties.editor.editTitle' : 'parties.editor.newTitle')}
      actions={!partyId && contactsChip}
      submitLabel={t('parties.editor.save')}
    >
      {canManageParties && (
        <form.AppField name="type" listeners={{ onChange: applyUsualSide }}>
          {(field) => <field.SegmentedControl options={typeOptions} />}
        </form.AppField>
      )}
      <Card>
        <PartyIdentityFields form={form} partyId={partyId} />
      </Card>
      {canManageParties && <OpeningBalanceCard form={form} />}
      <CollapsibleSection title={t('common.moreDetails')} summary={t('parties.editor.moreDetails')}>
        <form.AppField name="email">
          {(field) => <field.TextField kind="email" label={t('common.email')} />}
        </form.AppField>
        <form.AppField name="address">
          {(field) => <field.TextField kind="multiline" label={t('parties.billingAddress')} />}
        </form.AppField>
        <form.AppField name="groupId">
          {() => <ListEntryField isOptional listType="party_group" />}
        </form.AppField>
        <CreditDaysField form={form} />
      </CollapsibleSection>
    </FormScreen>
  )
}

const styles = StyleSheet.create({ headerChip: { paddingRight: spacing.md } })
