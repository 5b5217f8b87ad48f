import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { MenuSheet, type MenuAction } from '@/components/overlay/menu-sheet'
import { showToast } from '@/components/overlay/toast'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { useTranslate } from '@/i18n/use-translate'

import type { DocumentDetail } from '../document-detail'
import { DOCUMENT_ICONS } from './document-labels'
import { openNewDocument } from './document-navigation'

interface DocumentMenuSheetProps {
  detail: DocumentDetail
  /** The actions below the preview, which a long bill pushes far down the screen. */
  leadingActions: readonly MenuAction[]
  canCancel: boolean
  onCancel(): void
  onClose(): void
}

export function DocumentMenuSheet({
  detail,
  leadingActions,
  canCancel,
  onCancel,
  onClose,
}: DocumentMenuSheetProps): ReactNode {
  const t = useTranslate()
  const canSeeHistory = usePermission('view_reports')
  const { id, type, number, partyId, partyName, sourceDocumentId } = detail.document
  const canDeliver = type === 'invoice' && detail.isReturnable && detail.pendingLines.length > 0

  function requestCancellation(): void {
    const dependent = detail.links.find(
      (link) => link.id !== sourceDocumentId && link.status !== 'cancelled',
    )
    if (dependent)
      showToast(t('documents.errors.cancelLinkedFirst', { number: dependent.number }), 'error')
    else onCancel()
  }

  return (
    <MenuSheet
      title={number}
      onClose={onClose}
      actions={[
        ...leadingActions,
        partyId !== null && {
          label: t('documents.view.openParty'),
          detail: partyName ?? undefined,
          icon: 'person-outline',
          onPress: () => router.push(`/parties/${partyId}`),
        },
        canDeliver && {
          label: t('documents.view.createChallan'),
          icon: DOCUMENT_ICONS.delivery_challan,
          onPress: () => openNewDocument('delivery_challan', { sourceId: id }),
        },
        {
          label: t('documents.view.duplicate'),
          icon: 'copy-outline',
          onPress: () => openNewDocument(type, { duplicateId: id }),
        },
        canSeeHistory && {
          label: t('documents.view.history'),
          icon: 'time-outline',
          onPress: () => router.push(`/documents/${id}/history`),
        },
        canCancel && {
          label: t('documents.cancel.action'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: requestCancellation,
        },
      ]}
    />
  )
}
