import type { ReactNode } from 'react'

import { PeriodChip } from '@/components/data/period-chip'
import { Chip, ChipRow } from '@/components/ui/chip'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'

import { listDefinitions } from '../report-catalogue'
import { ALL_STORES, getStoreChoice } from '../report-links'
import { AsOfChip } from './as-of-chip'
import { ChoiceChip } from './choice-chip'
import type { ReportState } from './use-report-filters'

export const PICKER_KINDS = ['party', 'item'] as const
export type PickerKind = (typeof PICKER_KINDS)[number]

interface ReportFilterChipsProps {
  state: ReportState
  onOpenPicker(kind: PickerKind): void
}

export function ReportFilterChips(props: ReportFilterChipsProps): ReactNode {
  const t = useTranslate()
  const { reportingStores: stores } = useWorkspace()
  const { request, filters, updateChoices } = props.state
  const { report } = request
  const DateChip = report.period === 'asOf' ? AsOfChip : PeriodChip
  return (
    <ChipRow wraps>
      {report.period !== 'none' && (
        <DateChip value={filters.period} onChange={(period) => updateChoices({ period })} />
      )}
      {stores.length > 1 && report.storeFilter !== 'none' && (
        <ChoiceChip
          icon="storefront-outline"
          title={t('reportColumns.store')}
          options={[
            { value: ALL_STORES, label: t('common.allStores') },
            ...stores.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={getStoreChoice(filters)}
          onChange={(storeId) => updateChoices({ storeId })}
        />
      )}
      {report.option && (
        <ChoiceChip
          title={t('reports.view')}
          options={listDefinitions(report.id).flatMap(({ option }) =>
            option ? { value: option, label: t(`reports.options.${option}`) } : [],
          )}
          value={report.option}
          onChange={(option) => updateChoices({ option, sort: null })}
        />
      )}
      {PICKER_KINDS.map(
        (kind) => report[`${kind}Filter`] && <PickerChip key={kind} kind={kind} {...props} />,
      )}
    </ChipRow>
  )
}

function PickerChip({
  kind,
  state,
  onOpenPicker,
}: ReportFilterChipsProps & { kind: PickerKind }): ReactNode {
  const t = useTranslate()
  const title = t(`reportColumns.${kind}`)
  const name = state.filters[kind]?.name
  if (name !== undefined && state.request.report[`${kind}Filter`] === 'optional') {
    return (
      <Chip
        isSelected
        icon="close"
        label={name}
        accessibilityLabel={t('common.clearField', { label: name })}
        onPress={() => state.updateChoices({ [kind]: null })}
      />
    )
  }
  return (
    <Chip
      hasMenu
      isSelected={name !== undefined}
      label={name ?? title}
      accessibilityLabel={name === undefined ? title : `${title}: ${name}`}
      onPress={() => onOpenPicker(kind)}
    />
  )
}
