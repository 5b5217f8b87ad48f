import type { ReactNode } from 'react'

import { DetailRow } from '@/components/data/detail-row'
import { Row } from '@/components/layout/flex'
import { confirmAction } from '@/components/overlay/dialog'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { Notice } from '@/components/ui/notice'
import type { RejectedChange } from '@/db/schema'
import { useSession } from '@/features/auth/components/use-session'
import { ShareButton } from '@/features/printing/components/share-button'
import { loadRejectedDocumentModel } from '@/features/printing/models/document-model'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { formatDate } from '@/i18n/date-format'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoney } from '@/lib/number-format'

import { discardRejectedChange, renumberRejectedDocument } from '../rejected-change-service'
import { getChangeTitle } from './change-row'

interface RejectedChangeSheetProps {
  change: RejectedChange
  onClose(): void
}

export function RejectedChangeSheet({ change, onClose }: RejectedChangeSheetProps): ReactNode {
  const t = useTranslate()
  const { context } = useSession()
  const { showSuccess } = useFeedback()
  const { document, reason } = change
  const title = getChangeTitle(t, change.summary)

  const renumbering = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('sync.notSaved.renumberTitle', { number: title }),
      message: t('sync.notSaved.renumberMessage'),
      confirmLabel: t('sync.notSaved.renumber'),
    })
    if (!isConfirmed) return
    const number = await renumberRejectedDocument(context, change.id)
    showSuccess(t('sync.notSaved.renumbered', { number }))
    onClose()
  })

  const discarding = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('sync.notSaved.discardTitle'),
      message: t('sync.notSaved.discardMessage'),
      confirmLabel: t('sync.notSaved.discard'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await discardRejectedChange(context, change.id)
    onClose()
  })

  return (
    <Sheet title={title} onClose={onClose}>
      <Notice tone="destructive" message={t(`sync.reasonDetail.${reason}`)} />
      {document && (
        <>
          <DetailRow label={t('sync.recordType.business')} value={document.businessName} />
          <DetailRow
            label={t('sync.recordType.party')}
            value={document.partyName ?? t('common.walkIn')}
          />
          <DetailRow label={t('common.date')} value={formatDate(document.date)} />
          <DetailRow
            isTotal
            label={t('common.total')}
            value={formatMoney(document.grandTotalPaise)}
          />
        </>
      )}
      <Row align="stretch">
        <Button
          grow={1}
          variant="destructive"
          icon="trash-outline"
          label={t('sync.notSaved.discard')}
          onPress={discarding.run}
        />
        {document && (
          <ShareButton
            grow={1}
            loadModel={() => loadRejectedDocumentModel(context.database, document)}
          />
        )}
      </Row>
      {reason === 'duplicate_number' && (
        <Button label={t('sync.notSaved.renumber')} onPress={renumbering.run} />
      )}
    </Sheet>
  )
}
