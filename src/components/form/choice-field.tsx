import type { ReactNode } from 'react'

import { Chip, ChipRow } from '@/components/ui/chip'
import type { Option } from '@/components/ui/option'

import { FieldFrame, type FieldFrameProps } from './field-frame'

export interface ChoiceFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
  /** A chip after the options. */
  trailing?: ReactNode
}

/** One of a few options, each a chip. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  trailing,
  ...frame
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <FieldFrame {...frame}>
      <ChipRow wraps>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {trailing}
      </ChipRow>
    </FieldFrame>
  )
}
