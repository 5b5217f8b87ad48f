import { useState, type ReactNode } from 'react'

import { OptionSheet } from '@/components/overlay/option-sheet'
import { Chip } from '@/components/ui/chip'
import type { IconName } from '@/components/ui/icon'
import type { Option } from '@/components/ui/option'

interface ChoiceChipProps<Value> {
  title: string
  /** Defaults to the selected option's label. */
  label?: string
  icon?: IconName
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
}

/** Unlike a `FilterChip`, it always has a value. */
export function ChoiceChip<Value>(props: ChoiceChipProps<Value>): ReactNode {
  const { title, icon, options, value, onChange } = props
  const [isOpen, setIsOpen] = useState(false)
  const label = props.label ?? options.find((option) => option.value === value)?.label ?? title
  return (
    <>
      <Chip
        hasMenu
        icon={icon}
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
