import { useState } from 'react'

import type { DateCursor } from '@/db/date-paging'
import { useToday, useWorkspace } from '@/features/businesses/components/use-workspace'
import type { ServiceContext } from '@/features/businesses/service-context'
import { ALL_TIME, resolvePeriod, type DateRange, type Period } from '@/lib/date-ranges'
import type { Page } from '@/lib/paging'

import { useLocalQuery, usePagedQuery, type ListQuery } from './use-local-query'

interface CommonFilters {
  period: Period
  searchText: string
}

interface QueryScope {
  storeIds: readonly string[]
  range: DateRange
  searchText?: string
}

interface DatedListOptions<Criteria, Row, Totals> {
  /** Names the queries. */
  name: string
  initialPeriod: Period
  /** The list's own filters, each switched off. */
  emptyCriteria: Criteria
  loadPage(
    context: ServiceContext,
    filter: QueryScope & NoInfer<Criteria>,
    cursor: DateCursor | null,
  ): Promise<Page<Row, DateCursor>>
  loadTotals(context: ServiceContext, filter: QueryScope & NoInfer<Criteria>): Promise<Totals>
}

interface DatedList<Criteria, Row, Totals> {
  filters: CommonFilters & Criteria
  updateFilters(changes: Partial<CommonFilters> | Partial<Criteria>): void
  /** Undefined when the stores have no records at all, so no filter is the cause. */
  clearFilters: (() => void) | undefined
  query: ListQuery<Row>
  totals: Totals | undefined
}

/** The filters, rows and totals of a searchable list of dated records. */
export function useDatedList<Criteria extends object, Row, Totals>({
  name,
  initialPeriod,
  emptyCriteria,
  loadPage,
  loadTotals,
}: DatedListOptions<Criteria, Row, Totals>): DatedList<Criteria, Row, Totals> {
  const { storeIds } = useWorkspace()
  const [filters, setFilters] = useState({
    ...emptyCriteria,
    period: initialPeriod,
    searchText: '',
  })
  const range = resolvePeriod(filters.period, useToday())
  const filter = { ...filters, storeIds, range, searchText: filters.searchText.trim() }

  const query = usePagedQuery([name, filter], (context, cursor: DateCursor | null) =>
    loadPage(context, filter, cursor),
  )
  const totals = useLocalQuery([name, 'totals', filter], (context) => loadTotals(context, filter))
  const hasRecords = useLocalQuery([name, 'hasRecords'], async (context) => {
    const page = await loadPage(context, { ...emptyCriteria, storeIds, range: ALL_TIME }, null)
    return page.rows.length > 0
  })

  function clearFilters(): void {
    setFilters({ ...emptyCriteria, period: 'allTime', searchText: '' })
  }

  return {
    filters,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: hasRecords.data === false ? undefined : clearFilters,
    query: { ...query, refetch: () => [query, totals, hasRecords].map((part) => part.refetch()) },
    totals: totals.data,
  }
}
