import type { Business } from '@/db/schema'
import { PAISE_PER_RUPEE } from '@/lib/money'

// A longer name, percent-encoded, makes the QR code too dense for 58 mm paper.
const MAX_PAYEE_NAME_LENGTH = 20

/** Returns NPCI's payment link, or null when the business has no UPI ID or nothing is payable. */
export function buildUpiUri(
  { upiId, name }: Pick<Business, 'upiId' | 'name'>,
  amountPaise: number,
  note?: string,
): string | null {
  if (upiId === null || amountPaise <= 0) return null
  const payeeName = Array.from(name).slice(0, MAX_PAYEE_NAME_LENGTH).join('').trim()
  const parameters = [
    `pa=${upiId.split('@').map(encodeURIComponent).join('@')}`,
    `pn=${encodeURIComponent(payeeName)}`,
    `am=${(amountPaise / PAISE_PER_RUPEE).toFixed(2)}`,
    'cu=INR',
  ]
  if (note) parameters.push(`tn=${encodeURIComponent(note)}`)
  return `upi://pay?${parameters.join('&')}`
}
