import { useState, type ReactNode } from 'react'

import { useToday } from '@/features/businesses/components/use-workspace'
import { useServices } from '@/hooks/use-services'
import { formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { resolvePeriod, type Period } from '@/lib/date-ranges'

import { ChoiceChip } from './choice-chip'

const CHOICES = ['allTime', 'lastMonth', 'lastFiscalYear', 'custom'] as const

interface AsOfChipProps {
  /** Only its last day matters. `allTime` is the current position, as on the dashboard. */
  value: Period
  onChange(period: Period): void
}

export function AsOfChip({ value, onChange }: AsOfChipProps): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const { DatePicker } = useServices()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const date = value === 'allTime' ? today : resolvePeriod(value, today).to

  function selectDate(selectedDate: string): void {
    setIsPickerOpen(false)
    onChange({ from: selectedDate, to: selectedDate })
  }

  return (
    <>
      <ChoiceChip
        icon="calendar-outline"
        title={t('reports.asOf.title')}
        label={value === 'allTime' ? undefined : t('reports.asOf.date', { date: formatDate(date) })}
        options={CHOICES.map((choice) => ({ value: choice, label: t(`reports.asOf.${choice}`) }))}
        value={CHOICES.find((choice) => choice === value) ?? 'custom'}
        onChange={(choice) => (choice === 'custom' ? setIsPickerOpen(true) : onChange(choice))}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('reports.asOf.title')}
          value={date}
          onSelect={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
