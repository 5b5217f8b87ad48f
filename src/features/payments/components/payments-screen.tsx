import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { FilterChip } from '@/components/data/filter-chip'
import { PeriodChip } from '@/components/data/period-chip'
import { SummaryStrip } from '@/components/data/summary-strip'
import { SearchField } from '@/components/form/search-field'
import { Screen } from '@/components/layout/screen'
import { ChipRow } from '@/components/ui/chip'
import type { PaymentDirection, PaymentMode } from '@/db/schema'
import { useToday } from '@/features/businesses/components/use-workspace'
import { useDatedList } from '@/hooks/use-dated-list'
import { formatRelativeDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import type { Period } from '@/lib/date-ranges'
import { formatMoneyShort } from '@/lib/number-format'

import { getPaymentTotals, listPaymentPage } from '../payment-repository'
import { listDirectionOptions, listModeOptions } from './payment-options'
import { PaymentRow } from './payment-row'

const NO_CRITERIA: { direction: PaymentDirection | null; mode: PaymentMode | null } = {
  direction: null,
  mode: null,
}

export function PaymentsScreen({ period }: { period: Period }): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const { filters, updateFilters, clearFilters, query, totals } = useDatedList({
    name: 'payments',
    initialPeriod: period,
    emptyCriteria: NO_CRITERIA,
    loadPage: listPaymentPage,
    loadTotals: getPaymentTotals,
  })
  const recordAction = { label: t('payments.record'), onPress: () => router.push('/payments/new') }

  const header = (
    <>
      <SearchField
        placeholder={t('payments.search')}
        value={filters.searchText}
        onChangeText={(searchText) => updateFilters({ searchText })}
      />
      <ChipRow>
        <PeriodChip value={filters.period} onChange={(value) => updateFilters({ period: value })} />
        <FilterChip
          label={t('payments.directionFilter')}
          options={listDirectionOptions(t)}
          value={filters.direction}
          onChange={(direction) => updateFilters({ direction })}
        />
        <FilterChip
          label={t('payments.mode')}
          options={listModeOptions(t)}
          value={filters.mode}
          onChange={(mode) => updateFilters({ mode })}
        />
      </ChipRow>
      {totals && (
        <SummaryStrip
          figures={[
            {
              label: t('payments.direction.in'),
              value: formatMoneyShort(totals.inPaise),
              color: 'inflow',
            },
            {
              label: t('payments.direction.out'),
              value: formatMoneyShort(totals.outPaise),
              color: 'outflow',
            },
          ]}
        />
      )}
    </>
  )

  return (
    <Screen title={t('payments.title')}>
      <DataList
        query={query}
        header={clearFilters && header}
        getKey={({ payment }) => payment.id}
        getSectionTitle={({ payment }) => formatRelativeDate(payment.date, today)}
        renderRow={(summary) => <PaymentRow summary={summary} />}
        onClearFilters={clearFilters}
        empty={{
          icon: 'wallet-outline',
          title: t('payments.emptyTitle'),
          message: t('payments.emptyMessage'),
          action: { ...recordAction, icon: 'add' },
        }}
        floatingAction={recordAction}
      />
    </Screen>
  )
}
