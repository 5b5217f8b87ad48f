import type { Item, Party, Store } from '@/db/schema'
import { getToday, type ServiceContext } from '@/features/businesses/service-context'
import { ALL_TIME, resolvePeriod, type Period } from '@/lib/date-ranges'

import type { Report, ReportParameters } from './report-types'

export interface ReportFilters {
  period: Period
  stores: readonly Store[]
  party?: Party | null
  item?: Item | null
}

export function getDefaultPeriod({ period }: Report): Period {
  return period === 'asOf' || period === 'none' ? 'allTime' : period
}

export function buildReportParameters(
  context: ServiceContext,
  report: Report,
  { period, stores, party = null, item = null }: ReportFilters,
): ReportParameters {
  const today = getToday(context)
  const range = report.period === 'none' ? ALL_TIME : resolvePeriod(period, today)
  return {
    businessId: context.businessId,
    storeIds: stores.map((store) => store.id),
    stores,
    range,
    asOfDate: range.to < today ? range.to : today,
    party: report.partyFilter ? party : null,
    item: report.itemFilter ? item : null,
  }
}
