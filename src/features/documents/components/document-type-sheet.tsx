import type { ReactNode } from 'react'

import { MenuSheet } from '@/components/overlay/menu-sheet'
import type { DocumentType } from '@/db/schema'
import { useTranslate } from '@/i18n/use-translate'

import { DOCUMENT_ICONS } from './document-labels'

interface DocumentTypeSheetProps {
  title: string
  types: readonly DocumentType[]
  onSelect(type: DocumentType): void
  onClose(): void
}

export function DocumentTypeSheet({
  title,
  types,
  onSelect,
  onClose,
}: DocumentTypeSheetProps): ReactNode {
  const t = useTranslate()
  const actions = types.map((type) => ({
    label: t(`common.documentType.${type}`),
    detail: t(`documents.typeDetail.${type}`),
    icon: DOCUMENT_ICONS[type],
    onPress: () => onSelect(type),
  }))
  return <MenuSheet title={title} actions={actions} onClose={onClose} />
}
