import type { ReactNode } from 'react'

import { spacing } from '@/theme/tokens'

import { Text } from './text'

/** The heading above a card. It sits closer to its card than the screen's gap would put it. */
export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="label"
      color="mutedForeground"
      style={{ marginBottom: -spacing.xs }}
    >
      {title}
    </Text>
  )
}
