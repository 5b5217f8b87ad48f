import DateTimePicker from '@react-native-community/datetimepicker'
import { useState, type ReactNode } from 'react'
import { Platform } from 'react-native'

import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { useIsLocked } from '@/hooks/use-is-locked'
import { useTranslate } from '@/i18n/use-translate'
import { fromLocalDate, toLocalDate, type BusinessDate } from '@/lib/dates'
import { useColors, useThemeScheme } from '@/theme/theme'

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string
  value: BusinessDate
  onSelect(date: BusinessDate): void
  onClose(): void
}

export function DatePicker(props: DatePickerProps): ReactNode {
  // Android's dialog has its own window, which would stay above the lock screen.
  if (useIsLocked()) return null
  return Platform.OS === 'ios' ? <CalendarSheet {...props} /> : <CalendarDialog {...props} />
}

function CalendarDialog({ value, onSelect, onClose }: DatePickerProps): ReactNode {
  // The Android dialog reopens at `value` whenever its props change, so they are fixed at mount.
  const [dialog] = useState(
    <DateTimePicker
      value={toLocalDate(value)}
      onValueChange={(_, date) => onSelect(fromLocalDate(date))}
      onDismiss={onClose}
    />,
  )
  return dialog
}

function CalendarSheet({ title, value, onSelect, onClose }: DatePickerProps): ReactNode {
  const t = useTranslate()
  const colors = useColors()
  const scheme = useThemeScheme()
  const [date, setDate] = useState(toLocalDate(value))
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        value={date}
        display="inline"
        themeVariant={scheme}
        accentColor={colors.primary}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
      />
      <Button label={t('common.done')} onPress={() => onSelect(fromLocalDate(date))} />
    </Sheet>
  )
}
