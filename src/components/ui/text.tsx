import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { useColors } from '@/theme/theme'
import { typography, type ColorName, type TextVariant } from '@/theme/tokens'

export const MAX_FONT_SCALE = 1.5

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  align?: 'left' | 'center' | 'right'
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const colors = useColors()
  const colorName = color ?? (variant === 'caption' ? 'mutedForeground' : 'foreground')
  return (
    <NativeText
      // React Native maps `aria-live` on a View, but not on Text.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[colorName], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  )
}
