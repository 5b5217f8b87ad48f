import { useState, type ReactNode } from 'react'

import { MenuSheet } from '@/components/overlay/menu-sheet'
import { Notice } from '@/components/ui/notice'
import type { LedgerType } from '@/db/schema'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import { DOCUMENT_ICONS } from '@/features/documents/components/document-labels'
import { openDocument } from '@/features/documents/components/document-navigation'
import { listDocumentPage } from '@/features/documents/document-list-repository'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'
import { ALL_TIME } from '@/lib/date-ranges'
import { formatMoneyShort } from '@/lib/number-format'

import { canSeeSuppliers } from '../party-visibility'

/** Offers, orders and challans change no balance, so the party's ledger does not list them. */
export function PendingDocumentsNotice({ partyId }: { partyId: string }): ReactNode {
  const t = useTranslate()
  const { membership, storeIds } = useWorkspace()
  const [isOpen, setIsOpen] = useState(false)
  const ledgerTypes: LedgerType[] = canSeeSuppliers(membership) ? ['sales', 'purchase'] : ['sales']
  const { data: summaries = [] } = useLocalQuery(['pendingDocuments', partyId], async (context) => {
    const filter = { partyId, storeIds, range: ALL_TIME, status: 'pending' } as const
    const pages = await Promise.all(
      ledgerTypes.map((ledgerType) => listDocumentPage(context, { ...filter, ledgerType }, null)),
    )
    return pages.flatMap((page) => page.rows)
  })
  if (summaries.length === 0) return null

  return (
    <>
      <Notice
        tone="outflow"
        icon="clipboard-outline"
        message={t('parties.detail.pendingDocuments')}
        action={{ label: t('parties.detail.viewPending'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <MenuSheet
          title={t('documents.status.pending')}
          onClose={() => setIsOpen(false)}
          actions={summaries.map(({ id, type, number, grandTotalPaise }) => ({
            icon: DOCUMENT_ICONS[type],
            label: number,
            detail: `${t(`common.documentType.${type}`)} · ${formatMoneyShort(grandTotalPaise)}`,
            onPress: () => openDocument(id),
          }))}
        />
      )}
    </>
  )
}
