import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import type { IconName } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'

import { Sheet } from './sheet'
import { SheetRows } from './sheet-rows'

export interface MenuAction {
  label: string
  icon: IconName
  onPress(): unknown
  detail?: string
  isDestructive?: boolean
}

interface MenuSheetProps {
  title: string
  /** False entries are left out, so an action can be written as `condition && { … }`. */
  actions: readonly (MenuAction | false)[]
  onClose(): void
}

export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <SheetRows>
        {compact(actions).map(({ label, icon, onPress, detail, isDestructive }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'destructive' : undefined}
            subtitle={detail}
            leading={<IconTile icon={icon} tone={isDestructive ? 'destructive' : 'primary'} />}
            onPress={() => {
              onClose()
              onPress()
            }}
          />
        ))}
      </SheetRows>
    </Sheet>
  )
}
