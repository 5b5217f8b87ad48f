import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Badge } from '@/components/ui/badge'
import { Icon } from '@/components/ui/icon'
import { useTranslate } from '@/i18n/use-translate'
import { formatPhone } from '@/lib/phone'

import type { ContactCandidate } from '../contact-candidates'

interface ContactRowProps {
  candidate: ContactCandidate
  isSelected: boolean
  onToggle(): void
}

export function ContactRow({ candidate, isSelected, onToggle }: ContactRowProps): ReactNode {
  const { name, phone, duplicateOf } = candidate
  const t = useTranslate()
  const duplicateText =
    duplicateOf && t(`contacts.duplicateOf.${duplicateOf.kind}`, { name: duplicateOf.name })
  return (
    <ListRow
      role="checkbox"
      isChecked={isSelected}
      title={name}
      subtitle={compact([formatPhone(phone), duplicateText]).join('\n')}
      leading={
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          size={24}
          color={isSelected ? 'primary' : 'mutedForeground'}
        />
      }
      trailing={duplicateOf && <Badge label={t('contacts.duplicate')} tone="warning" />}
      onPress={onToggle}
    />
  )
}
