import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Row } from '@/components/layout/flex'
import { Badge } from '@/components/ui/badge'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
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
  const duplicateDetails = duplicateOf && (
    <>
      <Row>
        <Text variant="caption">{formatPhone(phone)}</Text>
        <Badge label={t('contacts.duplicate')} tone="warning" />
      </Row>
      <Text variant="caption" numberOfLines={2}>
        {t(`contacts.duplicateOf.${duplicateOf.kind}`, { name: duplicateOf.name })}
      </Text>
    </>
  )
  return (
    <ListRow
      role="checkbox"
      isChecked={isSelected}
      title={name}
      subtitle={duplicateDetails ?? formatPhone(phone)}
      leading={
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          size={24}
          color={isSelected ? 'primary' : 'mutedForeground'}
        />
      }
      onPress={onToggle}
    />
  )
}
