import type { Payment } from '@/db/schema'
import { translate } from '@/i18n/translate'

import { isRefund } from './ledger-entries'

/** `partyName` is also null for a party that has not reached this phone yet. */
export function getPaymentPartyName(payment: Payment, partyName: string | null): string {
  if (payment.partyId !== null) return partyName ?? translate('payments.party')
  return translate(payment.ledgerType === 'sales' ? 'common.walkIn' : 'payments.cashPurchase')
}

/** Names the part of a payment that settles nothing. */
export function getUnallocatedLabel(payment: Pick<Payment, 'ledgerType' | 'direction'>): string {
  return translate(`payments.allocation.${isRefund(payment) ? 'unallocated' : 'advance'}`)
}
