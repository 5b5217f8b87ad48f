import { useState, type ReactNode } from 'react'

import { OptionSheet } from '@/components/overlay/option-sheet'
import type { Option } from '@/components/ui/option'

import type { FieldFrameProps } from './field-frame'
import { PickerField } from './picker-field'

export interface SelectFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
  isDisabled?: boolean
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const valueLabel = options.find((option) => option.value === value)?.label ?? null
  return (
    <>
      <PickerField {...field} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
