import type { Option } from '@/components/ui/option'
import type { PaymentDirection, PaymentMode } from '@/db/schema'
import type { Translate } from '@/i18n/translate'

import { PAYMENT_DIRECTIONS, PAYMENT_MODES } from '../ledger-entries'

export function listModeOptions(t: Translate): Option<PaymentMode>[] {
  return PAYMENT_MODES.map((value) => ({ value, label: t(`common.paymentMode.${value}`) }))
}

export function listDirectionOptions(t: Translate): Option<PaymentDirection>[] {
  return PAYMENT_DIRECTIONS.map((value) => ({ value, label: t(`payments.direction.${value}`) }))
}
