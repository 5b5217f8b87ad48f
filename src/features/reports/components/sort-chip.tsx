import { useState, type ReactNode } from 'react'

import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { Chip, ChipRow } from '@/components/ui/chip'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useTranslate } from '@/i18n/use-translate'

import { listColumns } from '../report-format'
import type { ReportRequest, ReportSort } from '../report-types'

const DIRECTIONS = ['descending', 'ascending'] as const

interface SortChipProps {
  request: ReportRequest
  /** Null restores the report's own order. */
  onChange(sort: ReportSort | null): void
}

export function SortChip({ request, onChange }: SortChipProps): ReactNode {
  const t = useTranslate()
  const [isOpen, setIsOpen] = useState(false)
  const { sort } = request
  const columns = listColumns(request)
  const sortedKind = columns.find(({ key }) => key === sort?.columnKey)?.kind
  const orderKind = sortedKind === 'text' || sortedKind === 'date' ? sortedKind : 'number'
  const closeSheet = (): void => setIsOpen(false)
  return (
    <>
      <Chip
        icon="swap-vertical"
        label={t('reports.sort.title')}
        isSelected={Boolean(sort)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('reports.sort.title')} onClose={closeSheet}>
          <ChipRow wraps>
            <Chip
              role="radio"
              label={t('reports.sort.standard')}
              isSelected={!sort}
              onPress={() => onChange(null)}
            />
            {columns.map(({ key, label, kind }) => (
              <Chip
                key={key}
                role="radio"
                label={label}
                isSelected={sort?.columnKey === key}
                onPress={() => onChange({ columnKey: key, isDescending: kind !== 'text' })}
              />
            ))}
          </ChipRow>
          {sort && (
            <SegmentedControl
              options={DIRECTIONS.map((value) => ({
                value,
                label: t(`reports.sort.${orderKind}.${value}`),
              }))}
              value={sort.isDescending ? 'descending' : 'ascending'}
              onChange={(direction) =>
                onChange({ ...sort, isDescending: direction === 'descending' })
              }
            />
          )}
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  )
}
