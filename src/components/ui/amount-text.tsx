import type { ReactNode } from 'react'

import { typography } from '@/theme/tokens'

import { Text, type TextProps } from './text'

interface AmountTextProps extends TextProps {
  children: string
  /** The number of characters that fit at full size. */
  fullSizeLength: number
}

/** A figure in a fixed width. A longer one shrinks, because a cut-off amount misleads. */
export function AmountText({
  fullSizeLength,
  variant = 'heading',
  ...props
}: AmountTextProps): ReactNode {
  const scale = Math.min(1, fullSizeLength / props.children.length)
  const fontSize = Math.floor(typography[variant].fontSize * scale)
  return (
    <Text
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      // A fixed line height does not shrink, so if rounding makes it overflow, iOS draws 4-point text.
      style={{ fontSize, lineHeight: undefined }}
      {...props}
    />
  )
}
