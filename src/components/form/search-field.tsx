import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { useTranslate } from '@/i18n/use-translate'
import { MAX_SHORT_TEXT_LENGTH } from '@/lib/field-schemas'

import { InputBox, type InputBoxProps } from './input-box'

interface SearchFieldProps extends InputBoxProps {
  value: string
  onChangeText(text: string): void
  /** Also the label for screen readers. */
  placeholder: string
}

/** `trailing` shows while the field is empty, and a clear button otherwise. */
export function SearchField({ trailing, ...props }: SearchFieldProps): ReactNode {
  const t = useTranslate()
  const clearButton = (
    <IconButton
      icon="close"
      label={t('common.clearSearch')}
      color="mutedForeground"
      onPress={() => props.onChangeText('')}
    />
  )
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SHORT_TEXT_LENGTH}
      prefix={<Icon name="search-outline" size={20} color="mutedForeground" />}
      trailing={props.value === '' ? trailing : clearButton}
      {...props}
    />
  )
}
