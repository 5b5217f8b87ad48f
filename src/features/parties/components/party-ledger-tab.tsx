import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { DataList } from '@/components/data/data-list'
import { PeriodChip } from '@/components/data/period-chip'
import { Row } from '@/components/layout/flex'
import { useToday, useWorkspace } from '@/features/businesses/components/use-workspace'
import { LedgerEntryRow } from '@/features/payments/components/ledger-entry-row'
import { ShareStatementButton } from '@/features/printing/components/record-buttons'
import { usePagedQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { resolvePeriod, type Period } from '@/lib/date-ranges'
import { formatMoneyShort } from '@/lib/number-format'
import { spacing } from '@/theme/tokens'

import { getBalanceSign, getUsualSide } from '../balance-side'
import { formatBalance } from '../party-labels'
import type { PartySummary } from '../party-repository'
import { listPartyLedgerPage, type StatementRow } from '../party-statement'
import { getVisibleType } from '../party-visibility'
import { PendingDocumentsNotice } from './pending-documents-notice'

interface PartyLedgerTabProps {
  summary: PartySummary
  period: Period
  onChangePeriod(period: Period): void
}

export function PartyLedgerTab({
  summary,
  period,
  onChangePeriod,
}: PartyLedgerTabProps): ReactNode {
  const t = useTranslate()
  const { storeIds } = useWorkspace()
  const filter = { partyId: summary.party.id, storeIds, range: resolvePeriod(period, useToday()) }
  const query = usePagedQuery(['partyLedger', filter], (context, cursor: StatementRow | null) =>
    listPartyLedgerPage(context, filter, cursor),
  )
  const allTimeAction = {
    label: t('parties.detail.showAllTime'),
    variant: 'secondary' as const,
    onPress: () => onChangePeriod('allTime'),
  }
  return (
    <DataList
      query={query}
      header={
        <>
          <PendingDocumentsNotice partyId={filter.partyId} />
          <Row justify="space-between" style={styles.toolbar}>
            <PeriodChip value={period} onChange={onChangePeriod} />
            <ShareStatementButton partyId={filter.partyId} range={filter.range} />
          </Row>
        </>
      }
      getKey={(row) => row.id}
      renderRow={(row) => <StatementEntryRow row={row} summary={summary} />}
      empty={{
        icon: 'book-outline',
        title: t('parties.detail.emptyLedgerTitle'),
        message: t('parties.detail.emptyLedgerMessage'),
        action: period === 'allTime' ? undefined : allTimeAction,
      }}
    />
  )
}

/** Amounts are signed so that the party's usual bills are positive and their payments negative. */
function StatementEntryRow({
  row,
  summary,
}: {
  row: StatementRow
  summary: PartySummary
}): ReactNode {
  const { party } = summary
  const t = useTranslate()
  const { membership } = useWorkspace()
  const sign = getBalanceSign(getUsualSide(getVisibleType(membership, party), summary.balancePaise))
  const changePaise = sign * row.balanceChangePaise
  const balancePaise = sign * row.balancePaise
  const reductionColor = sign > 0 ? 'inflow' : 'outflow'
  return (
    <LedgerEntryRow
      row={row}
      value={formatMoneyShort(changePaise)}
      valueColor={changePaise < 0 ? reductionColor : undefined}
      valueDetail={
        balancePaise >= 0
          ? t('parties.detail.balance', { amount: formatMoneyShort(balancePaise) })
          : formatBalance(membership, { party, balancePaise: row.balancePaise })
      }
    />
  )
}

const styles = StyleSheet.create({
  toolbar: { flexWrap: 'wrap', rowGap: 0, marginVertical: -spacing.sm },
})
