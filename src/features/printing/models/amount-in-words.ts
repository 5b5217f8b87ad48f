import { toCurrency as formatInEnglish } from 'to-words/en-IN'
import { toCurrency as formatInHindi } from 'to-words/hi-IN'

import { getLanguage } from '@/i18n/translate'
import { PAISE_PER_RUPEE } from '@/lib/money'

/** 14702800 → `One Lakh Forty Seven Thousand Twenty Eight Rupees Only` */
export function formatAmountInWords(amountPaise: number): string {
  const formatRupees = getLanguage() === 'hi' ? formatInHindi : formatInEnglish
  return formatRupees((amountPaise / PAISE_PER_RUPEE).toFixed(2))
}
