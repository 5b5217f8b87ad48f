import { compact } from 'es-toolkit'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { QueryView } from '@/components/data/query-view'
import { Footer } from '@/components/layout/footer'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { RowCard } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { IconTile } from '@/components/ui/icon-tile'
import { Notice } from '@/components/ui/notice'
import { usePermission } from '@/features/businesses/components/use-workspace'
import { LedgerEntryRow } from '@/features/payments/components/ledger-entry-row'
import {
  PrintDocumentButton,
  ShareDocumentButton,
} from '@/features/printing/components/document-buttons'
import { DocumentPreview } from '@/features/printing/components/document-preview'
import { InvoiceReminderCard } from '@/features/reminders/components/reminder-buttons'
import { useLocalQuery } from '@/hooks/use-local-query'
import { formatDate, formatDateTime } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { loadDocumentDetail, type DocumentDetail } from '../document-detail'
import { DOCUMENT_RULES, getLedgerPermission, type LinkKind } from '../document-rules'
import { BalanceCard } from './balance-card'
import { CancelDocumentSheet } from './cancel-document-sheet'
import { getPartyLabel } from './document-labels'
import { DocumentMenuSheet } from './document-menu-sheet'
import { openNewDocument } from './document-navigation'
import { DocumentTypeSheet } from './document-type-sheet'
import { LinkedDocuments, PendingLines } from './link-cards'
import { useDocumentActions } from './use-document-actions'

interface DocumentScreenProps {
  documentId: string
  /** Set when the editor has just saved the document. */
  afterSave?: 'view' | 'print'
}

export function DocumentScreen({ documentId, afterSave }: DocumentScreenProps): ReactNode {
  const t = useTranslate()
  const query = useLocalQuery(['documentDetail', documentId], (context) =>
    loadDocumentDetail(context, documentId),
  )
  return (
    <QueryView query={query} screenTitle={t('documents.view.title')}>
      {(detail) => <DocumentView detail={detail} afterSave={afterSave} />}
    </QueryView>
  )
}

function DocumentView({
  detail,
  afterSave,
}: { detail: DocumentDetail } & Pick<DocumentScreenProps, 'afterSave'>): ReactNode {
  const t = useTranslate()
  const [openSheet, setOpenSheet] = useState<LinkKind | 'menu' | 'cancel' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const { id, document, links } = detail
  const { ledgerType, conversionTypes, returnTypes } = DOCUMENT_RULES[document.type]
  const canEdit =
    usePermission(getLedgerPermission(ledgerType, 'edit')) && document.cancelledAt === null
  const { mainAction, otherActions } = useDocumentActions(detail, {
    isJustSaved: afterSave !== undefined,
    onChooseLink: setOpenSheet,
  })
  // A return settles its bill, but is already listed as a link.
  const settlements = detail.settlements.filter((row) => !links.some((link) => link.id === row.id))

  return (
    <Screen
      title={document.number}
      subtitle={`${getPartyLabel(detail)} · ${formatDate(document.date)}`}
      actions={
        <>
          {canEdit && (
            <IconButton
              icon="create-outline"
              label={t('common.edit')}
              onPress={() => router.push(`/documents/${id}/edit`)}
            />
          )}
          <IconButton
            icon="ellipsis-vertical"
            label={t('common.moreOptions')}
            onPress={() => setOpenSheet('menu')}
          />
        </>
      }
    >
      <ScrollContent>
        {document.cancelledAt !== null && (
          <Notice
            tone="destructive"
            icon="close-circle-outline"
            message={compact([
              t('documents.view.cancelledOn', { date: formatDateTime(document.cancelledAt) }),
              document.cancelReason,
            ]).join('\n')}
          />
        )}
        <BalanceCard detail={detail} />
        {afterSave === undefined && <InvoiceReminderCard detail={detail} />}
        {detail.status === 'partlyConverted' && <PendingLines lines={detail.pendingLines} />}
        <DocumentPreview document={document} />
        {settlements.length + otherActions.length > 0 && (
          <RowCard>
            {settlements.map((row) => (
              <LedgerEntryRow
                key={row.id}
                row={row}
                value={formatMoneyShort(row.appliedPaise)}
                valueColor={row.balanceChangePaise < 0 ? 'inflow' : 'outflow'}
              />
            ))}
            {otherActions.map(({ label, icon, onPress }) => (
              <ListRow
                key={label}
                hasChevron
                leading={<IconTile icon={icon} />}
                title={label}
                onPress={onPress}
              />
            ))}
          </RowCard>
        )}
        {links.length > 0 && <LinkedDocuments links={links} />}
      </ScrollContent>
      <Footer>
        <ShareDocumentButton grow={1} document={document} />
        <PrintDocumentButton grow={1} document={document} afterSave={afterSave} />
        {mainAction && <Button grow={3} label={mainAction.label} onPress={mainAction.onPress} />}
      </Footer>

      {openSheet === 'menu' && (
        <DocumentMenuSheet
          detail={detail}
          leadingActions={otherActions}
          canCancel={canEdit}
          onCancel={() => setOpenSheet('cancel')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cancel' && <CancelDocumentSheet detail={detail} onClose={closeSheet} />}
      {(openSheet === 'conversion' || openSheet === 'return') && (
        <DocumentTypeSheet
          title={t(`documents.link.${openSheet}`)}
          types={openSheet === 'return' ? returnTypes : conversionTypes}
          onSelect={(type) => openNewDocument(type, { sourceId: id })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  )
}
