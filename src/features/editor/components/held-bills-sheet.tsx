import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Column, Row } from '@/components/layout/flex'
import { Sheet } from '@/components/overlay/sheet'
import { SheetRows } from '@/components/overlay/sheet-rows'
import { IconButton } from '@/components/ui/icon-button'
import { useServiceContext, useWorkspace } from '@/features/businesses/components/use-workspace'
import { getNoPartyLabel } from '@/features/documents/components/document-labels'
import { buildDocumentContent, copyBusiness } from '@/features/documents/document-content'
import type { DocumentDraft } from '@/features/documents/document-draft'
import { loadDraftSource } from '@/features/documents/draft-source'
import { useConfirmedAction } from '@/hooks/use-confirmed-action'
import { useLocalQuery } from '@/hooks/use-local-query'
import { formatDateTime } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'
import { spacing } from '@/theme/tokens'

import { deleteDraft, type StoredDraft } from '../draft-repository'
import { useLedgerType } from './use-editor'

interface HeldBillsSheetProps {
  heldDrafts: readonly StoredDraft[]
  onResume(draft: DocumentDraft): void
  onClose(): void
}

export function HeldBillsSheet({ heldDrafts, onResume, onClose }: HeldBillsSheetProps): ReactNode {
  const t = useTranslate()
  const noPartyLabel = getNoPartyLabel(useLedgerType())
  return (
    <Sheet title={t('editor.hold.title')} onClose={onClose}>
      <SheetRows>
        {heldDrafts.map((held) => (
          <HeldBillRow
            key={held.draft.id}
            {...held}
            name={held.draft.partyName ?? noPartyLabel}
            onPress={() => onResume(held.draft)}
          />
        ))}
      </SheetRows>
    </Sheet>
  )
}

interface HeldBillRowProps extends StoredDraft {
  name: string
  onPress(): void
}

function HeldBillRow({ draft, updatedAt, name, onPress }: HeldBillRowProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { business } = useWorkspace()
  const { data: total } = useLocalQuery(['heldDraftTotal', draft.id, updatedAt], async () => {
    const source = await loadDraftSource(context.database, draft)
    return formatMoneyShort(
      buildDocumentContent(draft, copyBusiness(business), source).grandTotalPaise,
    )
  })
  const deletion = useConfirmedAction(
    {
      title: t('editor.hold.deleteTitle'),
      message: t('editor.hold.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    async () => {
      await deleteDraft(context, draft.id)
      context.notifyChange('data')
    },
  )

  return (
    <Row style={{ gap: 0, paddingRight: spacing.xs }}>
      <Column flex={1}>
        <ListRow
          title={name}
          subtitle={draft.lines.map((line) => line.description).join(', ')}
          value={total}
          valueDetail={formatDateTime(updatedAt, 'd MMM, h:mm a')}
          onPress={onPress}
        />
      </Column>
      <IconButton
        icon="trash-outline"
        color="mutedForeground"
        label={t('editor.hold.delete', { name })}
        onPress={deletion.run}
      />
    </Row>
  )
}
