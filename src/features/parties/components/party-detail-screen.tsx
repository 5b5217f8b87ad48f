import { compact } from 'es-toolkit'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { QueryView } from '@/components/data/query-view'
import { Column } from '@/components/layout/flex'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { SegmentedControl } from '@/components/ui/segmented-control'
import type { Party } from '@/db/schema'
import { usePermission, useWorkspace } from '@/features/businesses/components/use-workspace'
import { useListEntries } from '@/features/managed-lists/components/use-list-entries'
import { LastReminder } from '@/features/reminders/components/last-reminder'
import { PartyReminderButton } from '@/features/reminders/components/reminder-buttons'
import { useAction } from '@/hooks/use-action'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'
import type { Period } from '@/lib/date-ranges'
import { spacing } from '@/theme/tokens'

import { getUsualSide } from '../balance-side'
import { getPartyTypeLabel } from '../party-labels'
import { requirePartySummary, type PartySummary } from '../party-repository'
import { getEditPermission } from '../party-service'
import { getVisibleType } from '../party-visibility'
import { DeletedPartyNotice } from './deleted-party-notice'
import { PartyBalanceHeader } from './party-balance-header'
import { PartyDetailsTab } from './party-details-tab'
import { PartyLedgerTab } from './party-ledger-tab'
import { UnpaidBillsTab } from './unpaid-bills-tab'

const TABS = ['ledger', 'unpaid', 'details'] as const

export function PartyDetailScreen({ partyId }: { partyId: string }): ReactNode {
  const t = useTranslate()
  const { storeIds } = useWorkspace()
  const query = useLocalQuery(['partySummary', partyId], (context) =>
    requirePartySummary(context, partyId, storeIds),
  )
  return (
    <QueryView query={query} screenTitle={t('parties.detail.title')}>
      {(summary) => <PartyDetail summary={summary} />}
    </QueryView>
  )
}

function PartyDetail({ summary }: { summary: PartySummary }): ReactNode {
  const { party } = summary
  const t = useTranslate()
  const { membership } = useWorkspace()
  const [tab, setTab] = useState<(typeof TABS)[number]>('ledger')
  const [period, setPeriod] = useState<Period>('fiscalYear')
  const groupName = useListEntries('party_group', party.groupId).selectedName
  const descriptions = [
    getPartyTypeLabel(membership, party),
    groupName,
    party.creditDays > 0 && t('parties.detail.creditDays', { count: party.creditDays }),
  ]

  return (
    <Screen
      isNavy
      title={party.name}
      subtitle={compact(descriptions).join(' · ')}
      actions={<HeaderActions party={party} />}
      summary={<PartyBalanceHeader summary={summary} />}
    >
      <Column gap="md" style={styles.tabs}>
        {party.deletedAt !== null && <DeletedPartyNotice partyId={party.id} />}
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`parties.detail.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Column>
      {tab === 'ledger' && (
        <PartyLedgerTab summary={summary} period={period} onChangePeriod={setPeriod} />
      )}
      {tab === 'unpaid' && <UnpaidBillsTab partyId={party.id} />}
      {tab === 'details' && <PartyDetailsTab party={party} groupName={groupName} />}
      <Footer summary={summary.balancePaise > 0 && <LastReminder partyId={party.id} />}>
        <PartyReminderButton summary={summary} />
        <PaymentButton summary={summary} />
      </Footer>
    </Screen>
  )
}

function HeaderActions({ party }: { party: Party }): ReactNode {
  const t = useTranslate()
  const { links } = useServices()
  const canEdit = usePermission(getEditPermission(party))
  const call = useAction(() => links.openUrl(`tel:+91${party.phone}`))
  return (
    <>
      {party.phone !== null && (
        <IconButton
          icon="call-outline"
          label={t('parties.detail.call')}
          color="onNavigation"
          onPress={call.run}
        />
      )}
      {canEdit && (
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          color="onNavigation"
          onPress={() => router.push(`/parties/${party.id}/edit`)}
        />
      )}
    </>
  )
}

function PaymentButton({ summary: { party, balancePaise } }: { summary: PartySummary }): ReactNode {
  const t = useTranslate()
  const partyType = getVisibleType(useWorkspace().membership, party)
  const isPaying = getUsualSide(partyType, balancePaise) === 'toPay'
  const params = { partyId: party.id, direction: isPaying ? 'out' : 'in' }
  return (
    <Button
      grow={1}
      label={t(isPaying ? 'payments.action.purchase.out' : 'payments.action.sales.in')}
      onPress={() => router.push({ pathname: '/payments/new', params })}
    />
  )
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
})
