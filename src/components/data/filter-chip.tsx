import { useState, type ReactNode } from 'react'

import { OptionSheet } from '@/components/overlay/option-sheet'
import { Chip } from '@/components/ui/chip'
import type { Option } from '@/components/ui/option'
import { useTranslate } from '@/i18n/use-translate'

interface FilterChipProps<Value> {
  /** Shown while `value` is null, which means "All". */
  label: string
  options: readonly Option<Value>[]
  value: Value | null
  onChange(value: Value | null): void
}

export function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const t = useTranslate()
  const [isOpen, setIsOpen] = useState(false)
  const selected = options.find((option) => option.value === value)
  return (
    <>
      <Chip
        hasMenu
        label={selected?.label ?? label}
        accessibilityLabel={`${label}: ${selected?.label ?? t('common.all')}`}
        isSelected={selected !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
