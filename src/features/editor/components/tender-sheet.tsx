import { useStore } from '@tanstack/react-form'
import { difference, union } from 'es-toolkit'
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { useSchemaForm, type SchemaForm } from '@/components/form/use-schema-form'
import { Row } from '@/components/layout/flex'
import { Sheet } from '@/components/overlay/sheet'
import { Button } from '@/components/ui/button'
import { Chip, ChipRow } from '@/components/ui/chip'
import type { IconName } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { PaymentDirection, PaymentMode } from '@/db/schema'
import type { CounterPayment } from '@/features/documents/document-draft'
import { PAYMENT_MODES } from '@/features/payments/ledger-entries'
import { UpiQr } from '@/features/printing/components/upi-qr'
import { useTranslate } from '@/i18n/use-translate'
import { formatDecimalInput, formatMoneyShort } from '@/lib/number-format'
import { MONEY_DECIMALS } from '@/lib/number-parsing'
import { fontFamilies, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import { formatTenderValues, tenderFormSchema, type TenderFormValues } from '../editor-forms'
import { canChangeParty } from '../editor-rules'
import { settleTenders } from '../tenders'
import { DraftPartyPicker } from './draft-party-picker'
import { RowAction } from './row-action'
import { SaveButtons } from './save-buttons'
import { TenderOutcome } from './tender-outcome'
import type { AfterSave } from './use-document-saving'
import { useEditor, useEditorState } from './use-editor'

const DEFAULT_MODES: readonly PaymentMode[] = ['upi', 'cash']

const PAYMENT_MODE_ICONS: Record<PaymentMode, IconName> = {
  cash: 'cash-outline',
  upi: 'qr-code-outline',
  card: 'card-outline',
  bank: 'business-outline',
  cheque: 'reader-outline',
}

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
    onSubmit: (tenders) => onSave(afterSaveRef.current, settleTenders(duePaise, tenders).payments),
  })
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
        onClose={onClose}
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

interface TenderFieldProps {
  form: SchemaForm<TenderFormValues>
  mode: PaymentMode
  unpaidPaise: number
}

function TenderField({ form, mode, unpaidPaise }: TenderFieldProps): ReactNode {
  const t = useTranslate()
  const label = t(mode === 'cash' ? 'editor.payment.cashGiven' : `common.paymentMode.${mode}`)
  const remainderButton = (
    <Touchable
      aria-label={t('editor.payment.remainderBy', { mode: t(`common.paymentMode.${mode}`) })}
      onPress={() => form.setFieldValue(mode, formatDecimalInput(unpaidPaise, MONEY_DECIMALS))}
      style={styles.remainder}
    >
      <RowAction label={t('editor.payment.remainder')} />
    </Touchable>
  )
  return (
    <Row align="flex-start">
      <Row flex={1} gap="md" style={styles.mode}>
        <IconTile icon={PAYMENT_MODE_ICONS[mode]} />
        <Text variant="bodyMedium">{label}</Text>
      </Row>
      <form.AppField name={mode}>
        {(field) => (
          <field.TextField
            isLabelHidden
            flex={1}
            kind="money"
            label={label}
            style={styles.amount}
            trailing={field.state.value === '' && unpaidPaise > 0 && remainderButton}
          />
        )}
      </form.AppField>
    </Row>
  )
}

const styles = StyleSheet.create({
  mode: { minHeight: MIN_TOUCH_SIZE },
  remainder: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  amount: { textAlign: 'right', fontFamily: fontFamilies.semibold },
})
