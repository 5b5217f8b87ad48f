import { useState, type ReactNode } from 'react'

import { SwitchField } from '@/components/form/switch-field'
import { Footer } from '@/components/layout/footer'
import { Button, type ButtonProps } from '@/components/ui/button'
import type { PaymentMode } from '@/db/schema'
import { useWorkspace } from '@/features/businesses/components/use-workspace'
import type { CounterPayment } from '@/features/documents/document-draft'
import { DOCUMENT_RULES } from '@/features/documents/document-rules'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { canChangeParty, getTenderDirection } from '../editor-rules'
import { BuyerSheet } from './buyer-sheet'
import { NumberNotice } from './number-notice'
import { TenderSheet } from './tender-sheet'
import { TotalSummary } from './totals'
import { UpiSheet } from './upi-sheet'
import { useDocumentSaving, type AfterSave } from './use-document-saving'
import { useDraftFields, useEditor, useEditorState } from './use-editor'
import { usePartyAdvance } from './use-party-advance'

export function EditorFooter(): ReactNode {
  const t = useTranslate()
  const { upiId } = useWorkspace().business
  const { session } = useEditor()
  const { savedDocument, walkInPayments } = session
  const { type, partyId } = useDraftFields('type', 'partyId')
  const totalPaise = useEditorState(({ content }) => content.grandTotalPaise)
  const availableAdvancePaise = usePartyAdvance()
  const isDisabled =
    useEditorState(({ draft, isClosing }) => isClosing || draft.lines.length === 0) ||
    availableAdvancePaise === null
  const [openSheet, setOpenSheet] = useState<'tender' | 'upi' | null>(null)
  const [usesAdvance, setUsesAdvance] = useState(true)
  const closeSheet = (): void => setOpenSheet(null)
  const { requestSave, buyerPrompt } = useDocumentSaving(closeSheet)

  const advancePaise = Math.min(availableAdvancePaise ?? 0, totalPaise)
  const creditPaise = usesAdvance ? advancePaise : 0
  const duePaise = totalPaise - creditPaise
  const direction = getTenderDirection(type)
  const hasQr = direction === 'in' && upiId !== null

  function saveDocument(afterSave: AfterSave, payments?: CounterPayment[]): Promise<void> {
    return requestSave({ afterSave, payments, creditPaise })
  }

  function savePaidInFull(afterSave: AfterSave, mode: PaymentMode): Promise<void> {
    return saveDocument(afterSave, [{ mode, amountPaise: totalPaise }])
  }

  /** The main button is last. */
  function listButtons(): ButtonProps[] {
    const openTenderSheet = (): void => setOpenSheet('tender')
    const wasPaidAsWalkIn = walkInPayments.length > 0
    if (direction !== null && partyId === null && !wasPaidAsWalkIn) {
      return [
        {
          label: t(canChangeParty(session) ? 'editor.payment.split' : 'editor.payment.splitOnly'),
          onPress: openTenderSheet,
        },
        {
          label: t('common.paymentMode.upi'),
          icon: 'qr-code-outline',
          onPress: () => (hasQr ? setOpenSheet('upi') : savePaidInFull('view', 'upi')),
        },
        {
          label: t('common.paymentMode.cash'),
          icon: 'cash-outline',
          onPress: () => savePaidInFull('view', 'cash'),
        },
      ]
    }
    const saveButtons: ButtonProps[] = [
      { label: t('editor.saveAndPrint'), onPress: () => saveDocument('print') },
      { label: t('common.save'), grow: 4, onPress: () => saveDocument('view') },
    ]
    // A party's saved bill takes its payments on its own screen, which shows the balance.
    if (direction === null || (savedDocument && !wasPaidAsWalkIn)) return saveButtons
    const isRefund = DOCUMENT_RULES[type].ledgerRole === 'credit'
    return [
      {
        label: t(isRefund ? 'editor.payment.refund' : 'editor.payment.open'),
        onPress: openTenderSheet,
      },
      ...saveButtons,
    ]
  }

  const summary = (
    <>
      {!savedDocument && <NumberNotice />}
      {advancePaise > 0 && (
        <SwitchField
          label={t('editor.payment.useAdvance', { amount: formatMoneyShort(advancePaise) })}
          hint={t('editor.payment.dueAfterAdvance', { amount: formatMoneyShort(duePaise) })}
          value={usesAdvance}
          onChange={setUsesAdvance}
        />
      )}
      <TotalSummary />
    </>
  )
  return (
    <Footer summary={summary}>
      {listButtons().map((button, index, buttons) => (
        <Button
          key={button.label}
          grow={1}
          variant={index === buttons.length - 1 ? 'primary' : 'secondary'}
          isDisabled={isDisabled}
          {...button}
        />
      ))}
      {openSheet === 'upi' && (
        <UpiSheet
          amountPaise={totalPaise}
          onSave={(afterSave) => savePaidInFull(afterSave, 'upi')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'tender' && direction !== null && (
        <TenderSheet
          duePaise={duePaise}
          direction={direction}
          hasQr={hasQr}
          onSave={saveDocument}
          onClose={closeSheet}
        />
      )}
      {buyerPrompt && <BuyerSheet {...buyerPrompt} />}
    </Footer>
  )
}
