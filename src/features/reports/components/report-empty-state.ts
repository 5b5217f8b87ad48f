import type { EmptyStateProps } from '@/components/data/empty-state'
import { translate } from '@/i18n/translate'

import { PICKER_KINDS, type PickerKind } from './report-filter-chips'
import type { ReportState } from './use-report-filters'

const PICKER_PROMPTS = {
  party: { icon: 'people-outline', labelKey: 'reports.chooseParty' },
  item: { icon: 'cube-outline', labelKey: 'reports.chooseItem' },
} as const

export function buildEmptyState(
  { request: { report }, filters, updateChoices }: ReportState,
  openPicker: (kind: PickerKind) => void,
): EmptyStateProps {
  const missingKind = PICKER_KINDS.find(
    (kind) => report[`${kind}Filter`] === 'required' && !filters[kind],
  )
  if (missingKind) {
    const { icon, labelKey } = PICKER_PROMPTS[missingKind]
    return {
      icon,
      title: translate(`reportTitles.${report.id}.question`),
      action: { label: translate(labelKey), onPress: () => openPicker(missingKind) },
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
