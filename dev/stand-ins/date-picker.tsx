import { useRef, type ReactNode } from 'react'

import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { useTranslate } from '@/i18n/use-translate'
import type { DatePickerProps } from '@/platform/date-picker'
import { useColors, useThemeScheme } from '@/theme/theme'
import { fontFamilies, radius, spacing } from '@/theme/tokens'

export function DatePicker({ title, value, onSelect, onClose }: DatePickerProps): ReactNode {
  const t = useTranslate()
  const inputRef = useRef<HTMLInputElement>(null)
  const style = {
    colorScheme: useThemeScheme(),
    background: 'none',
    border: `1px solid ${useColors().border}`,
    borderRadius: radius.field,
    padding: spacing.md,
    font: `15px ${fontFamilies.regular}`,
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <input ref={inputRef} type="date" aria-label={title} defaultValue={value} style={style} />
      <Button label={t('common.done')} onPress={() => onSelect(inputRef.current?.value || value)} />
    </Sheet>
  )
}
