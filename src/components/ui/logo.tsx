import { Image } from 'expo-image'
import type { ReactNode } from 'react'

/** White and amber, for navy surfaces. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={require('../../../assets/logo.png')}
      style={{ width: size, height: size }}
    />
  )
}
