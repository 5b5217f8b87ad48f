import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { SchemaForm } from '@/components/form/use-schema-form'
import { Row } from '@/components/layout/flex'
import type { IconName } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { PaymentMode } from '@/db/schema'
import { useTranslate } from '@/i18n/use-translate'
import { formatDecimalInput } from '@/lib/number-format'
import { MONEY_DECIMALS } from '@/lib/number-parsing'
import { fontFamilies, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens'

import type { TenderFormValues } from '../editor-forms'
import { RowAction } from './row-action'

const PAYMENT_MODE_ICONS: Record<PaymentMode, IconName> = {
  cash: 'cash-outline',
  upi: 'qr-code-outline',
  card: 'card-outline',
  bank: 'business-outline',
  cheque: 'reader-outline',
}

interface TenderFieldProps {
  form: SchemaForm<TenderFormValues>
  mode: PaymentMode
  unpaidPaise: number
}

export function TenderField({ form, mode, unpaidPaise }: TenderFieldProps): ReactNode {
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
  amount: { fontFamily: fontFamilies.semibold },
})
