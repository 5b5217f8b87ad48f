import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { SubmitButton } from '@/components/form/submit-button'
import { useSheetDiscardGuard } from '@/components/form/use-discard-guard'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Row } from '@/components/layout/flex'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useServiceContext } from '@/features/businesses/components/use-workspace'
import { useFeedback } from '@/hooks/use-feedback'
import { translate } from '@/i18n/translate'
import { useTranslate } from '@/i18n/use-translate'
import { allowBlank, shortTextSchema } from '@/lib/field-schemas'
import { formatMoneyShort } from '@/lib/number-format'

import type { DocumentDetail } from '../document-detail'
import { cancelDocument } from '../document-service'
import { getPartyLabel } from './document-labels'

const cancellationSchema = z.object({ reason: allowBlank(shortTextSchema) })

interface CancelDocumentSheetProps {
  detail: DocumentDetail
  onClose(): void
}

export function CancelDocumentSheet({ detail, onClose }: CancelDocumentSheetProps): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { showSuccess } = useFeedback()
  const { id, number } = detail
  const form = useSchemaForm({
    schema: cancellationSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await cancelDocument(context, id, reason)
      showSuccess(t('documents.cancel.done', { number }))
      onClose()
    },
  })
  const discardGuard = useSheetDiscardGuard(form, onClose)
  return (
    <Sheet title={t('documents.cancel.title', { number })} {...discardGuard}>
      <Text color="mutedForeground">{describeEffects(detail)}</Text>
      <form.AppField name="reason">
        {(field) => <field.TextField label={t('documents.cancel.reason')} />}
      </form.AppField>
      <Row align="stretch">
        <Button grow={1} variant="secondary" label={t('documents.cancel.keep')} onPress={onClose} />
        <SubmitButton
          grow={1}
          variant="destructive"
          form={form}
          label={t('documents.cancel.action')}
        />
      </Row>
    </Sheet>
  )
}

function describeEffects(detail: DocumentDetail): string {
  const { document, settlements } = detail
  const movesStock = document.lines.some((line) => line.stockChangeMilli !== 0)
  const paymentKey = document.partyId === null ? 'walkInPayment' : 'partyPayment'
  return compact([
    movesStock && translate('documents.cancel.stock'),
    settlements.length > 0 &&
      translate(`documents.cancel.${paymentKey}`, {
        amount: formatMoneyShort(detail.grandTotalPaise - detail.balancePaise),
        party: getPartyLabel(detail),
      }),
    translate('documents.cancel.permanent'),
  ]).join(' ')
}
