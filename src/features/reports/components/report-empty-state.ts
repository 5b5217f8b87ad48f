import type { EmptyStateProps } from '@/components/data/empty-state'
import { translate } from '@/i18n/translate'

import { PICKER_KINDS, type PickerKind } from './report-filter-chips'
import type { ReportState } from './use-report-filters'

const PICKER_ICONS = { party: 'people-outline', item: 'cube-outline' } as const

export function buildEmptyState(
  { request: { report }, filters, updateChoices }: ReportState,
  openPicker: (kind: PickerKind) => void,
): EmptyStateProps {
  const missingKind = PICKER_KINDS.find(
    (kind) => report[`${kind}Filter`] === 'required' && !filters[kind],
  )
  if (missingKind) {
    return {
      icon: PICKER_ICONS[missingKind],
      title: translate(`reports.choose.${missingKind}.title`),
      action: {
        label: translate(`reports.choose.${missingKind}.action`),
        onPress: () => openPicker(missingKind),
      },
    }
  }
  if (report.allClearKey) {
    return {
      icon: 'checkmark-circle-outline',
      tone: 'inflow',
      title: translate(report.allClearKey),
    }
  }
  const state = { icon: 'bar-chart-outline', title: translate('reports.empty.title') } as const
  const hasRange =
    report.period !== 'asOf' && report.period !== 'none' && filters.period !== 'allTime'
  if (!hasRange) return { ...state, message: translate('reports.empty.allTime') }
  return {
    ...state,
    message: translate('reports.empty.period'),
    action: {
      label: translate('reports.empty.showAllTime'),
      variant: 'secondary',
      onPress: () => updateChoices({ period: 'allTime' }),
    },
  }
}
