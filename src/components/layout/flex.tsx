import type { ReactNode } from 'react'
import { View, type ViewProps, type ViewStyle } from 'react-native'

import { spacing, type Spacing } from '@/theme/tokens'

interface FlexProps extends ViewProps {
  gap?: Spacing
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  flex?: number
}

export function Column({ gap, align, justify, flex, style, ...props }: FlexProps): ReactNode {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex }
  return <View style={[layout, style]} {...props} />
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...props} />
}
