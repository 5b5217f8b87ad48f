import type { ReactNode } from 'react'

import { Text } from '@/components/ui/text'

/** The label at the end of a row that says what tapping does. */
export function RowAction({ label }: { label: string }): ReactNode {
  return (
    <Text variant="heading" color="primary" style={{ flexShrink: 0, fontSize: 14 }}>
      {label}
    </Text>
  )
}
