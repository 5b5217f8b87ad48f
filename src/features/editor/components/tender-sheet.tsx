import { useStore } from '@tanstack/react-form'
import { difference, union } from 'es-toolkit'
import { useRef, useState, type ReactNode } from 'react'

import { useSheetDiscardGuard } from '@/components/form/use-discard-guard'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { Chip, ChipRow } from '@/components/ui/chip'
import type { PaymentDirection, PaymentMode } from '@/db/schema'
import type { CounterPayment } from '@/features/documents/document-draft'
import { PAYMENT_MODES } from '@/features/payments/ledger-entries'
import { UpiQr } from '@/features/printing/components/upi-qr'
import { useTranslate } from '@/i18n/use-translate'
import { formatMoneyShort } from '@/lib/number-format'

import { formatTenderValues, tenderFormSchema } from '../editor-forms'
import { canChangeParty } from '../editor-rules'
import { settleTenders } from '../tenders'
import { DraftPartyPicker } from './draft-party-picker'
import { SaveButtons } from './save-buttons'
import { TenderField } from './tender-field'
import { TenderOutcome } from './tender-outcome'
import type { AfterSave } from './use-document-saving'
import { useEditor, useEditorState } from './use-editor'

const DEFAULT_MODES: readonly PaymentMode[] = ['upi', 'cash']

interface TenderSheetProps {
  duePaise: number
  direction: PaymentDirection
  hasQr: boolean
  onSave(afterSave: AfterSave, payments: CounterPayment[]): Promise<void>
  onClose(): void
}

/** Splits a payment over several modes, works out the change, and leaves the rest on credit. */
export function TenderSheet({
  duePaise,
  direction,
  hasQr,
  onSave,
  onClose,
}: TenderSheetProps): ReactNode {
  const t = useTranslate()
  const { session } = useEditor()
  const { walkInPayments } = session
  const hasParty = useEditorState(({ draft }) => draft.partyId !== null)
  const [modes, setModes] = useState(
    union(
      DEFAULT_MODES,
      walkInPayments.map(({ mode }) => mode),
    ),
  )
  const [showsQr, setShowsQr] = useState(false)
  const [isChoosingParty, setIsChoosingParty] = useState(false)
  const afterSaveRef = useRef<AfterSave>('view')
  const form = useSchemaForm({
    schema: tenderFormSchema,
    defaultValues: formatTenderValues(walkInPayments),
    async onSubmit(tenders) {
      await onSave(afterSaveRef.current, settleTenders(duePaise, tenders).payments)
      // A completed save closes the sheet, so the amounts are unsaved for as long as it is open.
      return false
    },
  })
  const discardGuard = useSheetDiscardGuard(form, onClose)
  const tenders = tenderFormSchema.safeParse(useStore(form.store, (state) => state.values)).data
  const result = settleTenders(duePaise, tenders ?? [])
  const upiPayment = result.payments.find(({ mode }) => mode === 'upi')
  const needsParty = tenders !== undefined && result.unpaidPaise > 0 && !hasParty

  function submitTenders(afterSave: AfterSave): Promise<void> {
    afterSaveRef.current = afterSave
    return form.handleSubmit()
  }

  return (
    <>
      <Sheet
        title={t(`editor.payment.title.${direction}`, { amount: formatMoneyShort(duePaise) })}
        {...discardGuard}
      >
        {modes.map((mode) => (
          <TenderField key={mode} form={form} mode={mode} unpaidPaise={result.unpaidPaise} />
        ))}
        <ChipRow wraps>
          {difference(PAYMENT_MODES, modes).map((mode) => (
            <Chip
              key={mode}
              icon="add"
              label={t(`common.paymentMode.${mode}`)}
              onPress={() => setModes(union(modes, [mode]))}
            />
          ))}
          {hasQr && upiPayment && (
            <Chip
              role="checkbox"
              label={t('editor.payment.showQr')}
              isSelected={showsQr}
              onPress={() => setShowsQr(!showsQr)}
            />
          )}
        </ChipRow>
        {showsQr && upiPayment && <UpiQr amountPaise={upiPayment.amountPaise} />}
        <TenderOutcome result={result} direction={direction} hasParty={hasParty} />
        {needsParty && canChangeParty(session) ? (
          <Button
            icon="person-outline"
            label={t('editor.payment.chooseCreditParty')}
            onPress={() => setIsChoosingParty(true)}
          />
        ) : (
          <SaveButtons isDisabled={needsParty || result.excessPaise > 0} onSave={submitTenders} />
        )}
      </Sheet>
      {isChoosingParty && <DraftPartyPicker onClose={() => setIsChoosingParty(false)} />}
    </>
  )
}
