import { useState } from 'react'

import type { Item, Party } from '@/db/schema'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import type { Workspace } from '@/features/businesses/workspace'

import { findReport } from '../report-catalogue'
import { ALL_STORES, type LinkedFilters } from '../report-links'
import { buildReportParameters, getDefaultPeriod, type ReportFilters } from '../report-parameters'
import type { Report, ReportId, ReportOption, ReportRequest, ReportSort } from '../report-types'

/** What the link or the user has chosen. Anything else follows the report's default. */
interface ReportChoices extends LinkedFilters {
  option?: ReportOption
  party?: Party | null
  item?: Item | null
  sort?: ReportSort | null
}

export interface ReportState {
  request: ReportRequest
  filters: ReportFilters
  updateChoices(choices: ReportChoices): void
}

function selectStores(
  { reportingStores: stores, storeIds }: Workspace,
  report: Report,
  storeId: string | undefined,
): ReportFilters['stores'] {
  const chosenStore = stores.find((store) => store.id === storeId)
  if (chosenStore) return [chosenStore]
  if (storeId === ALL_STORES || report.storeFilter === 'allStores') return stores
  return stores.filter((store) => storeIds.includes(store.id))
}

export function useReportFilters(id: ReportId, linkedFilters: LinkedFilters): ReportState {
  const context = useServiceContext()
  const workspace = useWorkspace()
  const [choices, setChoices] = useState<ReportChoices>(linkedFilters)
  const report = findReport(id, choices.option)!
  const filters: ReportFilters = {
    period: choices.period ?? getDefaultPeriod(report),
    stores: selectStores(workspace, report, choices.storeId),
    party: choices.party,
    item: choices.item,
  }
  return {
    request: {
      report,
      parameters: buildReportParameters(context, report, filters),
      sort: choices.sort,
    },
    filters,
    updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
  }
}
