import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { DataList } from '@/components/data/data-list'
import { PeriodChip } from '@/components/data/period-chip'
import { SummaryStrip, type Figure } from '@/components/data/summary-strip'
import { SearchField } from '@/components/form/search-field'
import { Screen } from '@/components/layout/screen'
import { ChipRow } from '@/components/ui/chip'
import { IconButton } from '@/components/ui/icon-button'
import { useToday, useWorkspace } from '@/features/businesses/components/use-workspace'
import { ListEntryChip } from '@/features/managed-lists/components/list-entry-chip'
import { useDatedList } from '@/hooks/use-dated-list'
import { formatRelativeDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import type { Period } from '@/lib/date-ranges'
import { formatMoneyShort } from '@/lib/number-format'

import { getExpenseTotals, listExpensePage, type ExpenseTotals } from '../expense-repository'
import { ExpenseRow } from './expense-row'

const NO_CRITERIA: { categoryId: string | null } = { categoryId: null }

export function ExpensesScreen({ period }: { period: Period }): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const { filters, updateFilters, clearFilters, query, totals } = useDatedList({
    name: 'expenses',
    initialPeriod: period,
    emptyCriteria: NO_CRITERIA,
    loadPage: listExpensePage,
    loadTotals: getExpenseTotals,
  })
  const openEditor = (): void => router.push('/expenses/new')

  const header = (
    <>
      <SearchField
        placeholder={t('expenses.search')}
        value={filters.searchText}
        onChangeText={(searchText) => updateFilters({ searchText })}
      />
      <ChipRow>
        <PeriodChip value={filters.period} onChange={(value) => updateFilters({ period: value })} />
        <ListEntryChip
          listType="expense_category"
          value={filters.categoryId}
          onChange={(categoryId) => updateFilters({ categoryId })}
        />
      </ChipRow>
      {totals && <ExpenseFigures totals={totals} />}
    </>
  )
  const categoriesButton = (
    <IconButton
      icon="pricetags-outline"
      label={t('managedLists.expense_category.title')}
      onPress={() => router.push('/expenses/categories')}
    />
  )

  return (
    <Screen title={t('expenses.title')} actions={categoriesButton}>
      <DataList
        query={query}
        header={clearFilters && header}
        getKey={({ expense }) => expense.id}
        getSectionTitle={({ expense }) => formatRelativeDate(expense.date, today)}
        renderRow={(summary) => <ExpenseRow summary={summary} />}
        onClearFilters={clearFilters}
        empty={{
          icon: 'card-outline',
          title: t('expenses.emptyTitle'),
          message: t('expenses.emptyMessage'),
          action: { label: t('expenses.emptyAction'), icon: 'add', onPress: openEditor },
        }}
        floatingAction={{ label: t('expenses.new'), onPress: openEditor }}
      />
    </Screen>
  )
}

function ExpenseFigures({ totals }: { totals: ExpenseTotals }): ReactNode {
  const t = useTranslate()
  const canClaimCredit = useWorkspace().business.registrationType === 'regular'
  const spent: Figure = { label: t('expenses.spent'), value: formatMoneyShort(totals.amountPaise) }
  const inputCredit: Figure = {
    label: t('expenses.inputCredit'),
    value: formatMoneyShort(totals.inputCreditPaise),
    color: 'tax',
  }
  return <SummaryStrip figures={canClaimCredit ? [spent, inputCredit] : [spent]} />
}
