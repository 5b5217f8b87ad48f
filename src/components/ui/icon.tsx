import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactNode } from 'react'

import { useColors } from '@/theme/theme'
import type { ColorName } from '@/theme/tokens'

export type IconName = keyof typeof Ionicons.glyphMap

export const ICON_FONT = Ionicons.font

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />
}
