import { useState, type ReactNode } from 'react'

import { IconButton } from '@/components/ui/icon-button'
import { useTranslate } from '@/i18n/use-translate'
import type { ColorName } from '@/theme/tokens'

import { MenuSheet, type MenuAction } from './menu-sheet'

interface MenuButtonProps {
  title: string
  actions: readonly (MenuAction | false)[]
  color?: ColorName
}

/** A header's "More options" button with its `MenuSheet`. */
export function MenuButton({ color, ...menu }: MenuButtonProps): ReactNode {
  const t = useTranslate()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.moreOptions')}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...menu} onClose={() => setIsOpen(false)} />}
    </>
  )
}
