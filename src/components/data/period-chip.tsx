import { useState, type ReactNode } from 'react'

import { DateField } from '@/components/form/date-field'
import { Row } from '@/components/layout/flex'
import { OptionSheet } from '@/components/overlay/option-sheet'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { useToday } from '@/features/businesses/components/use-workspace'
import { formatPeriod } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { PERIOD_PRESETS, resolvePeriod, type DateRange, type Period } from '@/lib/date-ranges'

const PERIOD_CHOICES = [...PERIOD_PRESETS, 'custom'] as const

interface PeriodChipProps {
  value: Period
  onChange(period: Period): void
}

export function PeriodChip({ value, onChange }: PeriodChipProps): ReactNode {
  const t = useTranslate()
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  return (
    <>
      <Chip
        hasMenu
        label={formatPeriod(value)}
        accessibilityLabel={`${t('common.period.title')}: ${formatPeriod(value)}`}
        isSelected={value !== 'allTime'}
        onPress={() => setOpenSheet('presets')}
      />
      {openSheet === 'presets' && (
        <OptionSheet<(typeof PERIOD_CHOICES)[number]>
          title={t('common.period.title')}
          options={PERIOD_CHOICES.map((choice) => ({
            value: choice,
            label: t(`common.period.${choice}`),
          }))}
          value={typeof value === 'string' ? value : 'custom'}
          onSelect={(choice) => (choice === 'custom' ? setOpenSheet('custom') : onChange(choice))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'custom' && (
        <DateRangeSheet value={value} onChange={onChange} onClose={closeSheet} />
      )}
    </>
  )
}

function DateRangeSheet({
  value,
  onChange,
  onClose,
}: PeriodChipProps & { onClose(): void }): ReactNode {
  const t = useTranslate()
  const today = useToday()
  const [range, setRange] = useState<DateRange>(
    resolvePeriod(value === 'allTime' ? 'month' : value, today),
  )
  const isReversed = range.to < range.from

  function applyRange(): void {
    onClose()
    onChange(range)
  }

  return (
    <Sheet title={t('common.period.custom')} onClose={onClose}>
      <Row gap="md" align="flex-start">
        <DateField
          flex={1}
          label={t('common.period.from')}
          value={range.from}
          onChange={(from) => setRange({ ...range, from })}
        />
        <DateField
          flex={1}
          label={t('common.period.to')}
          value={range.to}
          error={isReversed ? t('common.period.reversed') : undefined}
          onChange={(to) => setRange({ ...range, to })}
        />
      </Row>
      <Button label={t('common.apply')} isDisabled={isReversed} onPress={applyRange} />
    </Sheet>
  )
}
