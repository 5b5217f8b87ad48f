import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/icon-tile'
import type { PaymentDirection } from '@/db/schema'

const TILES = {
  in: { icon: 'arrow-down', tone: 'inflow' },
  out: { icon: 'arrow-up', tone: 'outflow' },
} as const

export function PaymentTile({ direction }: { direction: PaymentDirection }): ReactNode {
  return <IconTile {...TILES[direction]} />
}
