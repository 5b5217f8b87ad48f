import { mapValues } from 'es-toolkit'
import { useLocalSearchParams, useNavigation } from 'expo-router'
import { z } from 'zod'

import {
  usePermission,
  useToday,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { PERIOD_PRESETS, resolvePeriod, type Period } from '@/lib/date-ranges'
import { ignoreInvalid, textParameterSchema } from '@/lib/route-schemas'

import { isUnsettledStatus, STATUS_FILTERS, type DocumentFilter } from '../document-filter'
import { DOCUMENT_TYPES, LEDGER_TYPES, listDocumentTypes } from '../document-rules'

const parametersSchema = z.object({
  ledgerType: ignoreInvalid(z.enum(LEDGER_TYPES)),
  period: ignoreInvalid(z.enum(PERIOD_PRESETS)),
  from: ignoreInvalid(z.iso.date()),
  to: ignoreInvalid(z.iso.date()),
  type: ignoreInvalid(z.enum(DOCUMENT_TYPES)),
  status: ignoreInvalid(z.enum(STATUS_FILTERS)),
  partyId: ignoreInvalid(z.uuid()),
  search: textParameterSchema,
})

type BillParameters = Partial<z.infer<typeof parametersSchema>>

const DEFAULT_PERIOD: BillParameters = { period: undefined, from: undefined, to: undefined }

export interface BillFilters {
  /** Its `searchText` is undefined while the search field is closed. */
  filter: DocumentFilter
  period: Period
  /** Whether anything but the tab and the period narrows the list. */
  isNarrowed: boolean
  setParameters(parameters: BillParameters): void
  setPeriod(period: Period): void
  /** Opening the search drops the chosen period, which may be the dashboard's "Today". */
  toggleSearch(): void
  clearFilters(): void
}

/** The filters live in the route, so that a dashboard figure opens a list with the same total. */
export function useBillFilters(): BillFilters {
  const parameters = parametersSchema.parse(useLocalSearchParams())
  // Unlike `router.setParams`, this addresses the tab even after another screen has opened.
  const { setParams: setParameters } = useNavigation<{
    setParams(parameters: BillParameters): void
  }>()
  const { storeIds } = useWorkspace()
  const today = useToday()
  const canSeePurchases = usePermission('manage_purchases')

  const { from, to, status, partyId, search: searchText } = parameters
  const ledgerType = (canSeePurchases && parameters.ledgerType) || 'sales'
  const type = listDocumentTypes(ledgerType).find((listedType) => listedType === parameters.type)
  const isNarrowed = Boolean(type || status || partyId || searchText)
  // A search, a party's bills and what is outstanding must not stop at the start of the month.
  const needsHistory = searchText || partyId || status === 'pending' || isUnsettledStatus(status)
  const defaultPeriod = needsHistory ? 'allTime' : 'month'
  const period = parameters.period ?? (from && to ? { from, to } : defaultPeriod)
  const range = resolvePeriod(period, today)

  return {
    filter: { storeIds, ledgerType, range, type, status, partyId, searchText },
    period,
    isNarrowed,
    setParameters,
    setPeriod: (newPeriod) =>
      setParameters(
        typeof newPeriod === 'string' ? { period: newPeriod } : { ...DEFAULT_PERIOD, ...newPeriod },
      ),
    toggleSearch: () =>
      setParameters(
        searchText === undefined ? { ...DEFAULT_PERIOD, search: '' } : { search: undefined },
      ),
    clearFilters: () =>
      setParameters({ ...mapValues(parametersSchema.shape, () => undefined), ledgerType }),
  }
}
