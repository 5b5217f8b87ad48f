import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { MAX_FONT_SCALE, Text } from '@/components/ui/text'
import { useColors, useThemeScheme } from '@/theme/theme'

import { useFieldStyles } from './field-styles'

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>
  /** Text such as `₹`, or an icon. */
  prefix?: ReactNode
  suffix?: string
  /** Icon buttons at the end of the box. */
  trailing?: ReactNode
  isInvalid?: boolean
}

export function InputBox({
  prefix,
  suffix,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...props
}: InputBoxProps): ReactNode {
  const styles = useFieldStyles()
  const colors = useColors()
  const scheme = useThemeScheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {typeof prefix === 'string' ? <Text color="mutedForeground">{prefix}</Text> : prefix}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.mutedForeground}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      {suffix !== undefined && <Text color="mutedForeground">{suffix}</Text>}
      {isInvalid && <Icon name="alert-circle" size={20} color="destructive" />}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  )
}
