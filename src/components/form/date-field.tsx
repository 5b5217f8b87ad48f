import { useState, type ReactNode } from 'react'

import { useServices } from '@/hooks/use-services'
import { formatDate } from '@/i18n/date-format'
import { getBusinessDate, type BusinessDate } from '@/lib/dates'

import type { FieldFrameProps } from './field-frame'
import { PickerField } from './picker-field'

export interface DateFieldProps extends FieldFrameProps {
  value: BusinessDate | null
  onChange(date: BusinessDate): void
  /** Makes the date optional. */
  onClear?(): void
}

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactNode {
  const { DatePicker } = useServices()
  const [pickerDate, setPickerDate] = useState<BusinessDate | null>(null)

  function selectDate(date: BusinessDate): void {
    setPickerDate(null)
    onChange(date)
  }

  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        valueLabel={value && formatDate(value)}
        onPress={() => setPickerDate(value ?? getBusinessDate(Date.now()))}
      />
      {pickerDate !== null && (
        <DatePicker
          title={field.label}
          value={pickerDate}
          onSelect={selectDate}
          onClose={() => setPickerDate(null)}
        />
      )}
    </>
  )
}
