import { rejectField, shortTextSchema } from '@/lib/field-schemas'
import { normalizeDigits } from '@/lib/number-parsing'

import { findState } from './states'

const GSTIN_LENGTH = 15
const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][0-9A-Z]Z[0-9A-Z]$/
const ENTITY_NUMBER_INDEX = 12
const RADIX = 36

export type GstinCheck =
  | { status: 'valid'; reason: null }
  | { status: 'blocked'; reason: 'length' | 'format' | 'state_code' }
  | { status: 'confirm'; reason: 'check_digit' | 'entity_number' | 'retired_state_code' }

export function normalizeGstin(text: string): string {
  return normalizeDigits(text).replace(/\s/g, '').toUpperCase()
}

export function getGstinStateCode(gstin: string): string {
  return gstin.slice(0, 2)
}

/** Luhn mod 36 over the first 14 characters. */
export function calculateCheckCharacter(gstin: string): string {
  const sum = [...gstin.slice(0, GSTIN_LENGTH - 1)].reduce((total, character, index) => {
    const product = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2)
    return total + Math.floor(product / RADIX) + (product % RADIX)
  }, 0)
  return ((RADIX - (sum % RADIX)) % RADIX).toString(RADIX).toUpperCase()
}

export function checkGstin(gstin: string): GstinCheck {
  if (gstin.length !== GSTIN_LENGTH) return { status: 'blocked', reason: 'length' }
  if (!GSTIN_PATTERN.test(gstin)) return { status: 'blocked', reason: 'format' }
  const state = findState(getGstinStateCode(gstin))
  if (!state) return { status: 'blocked', reason: 'state_code' }
  if (!gstin.endsWith(calculateCheckCharacter(gstin))) {
    return { status: 'confirm', reason: 'check_digit' }
  }
  if (gstin[ENTITY_NUMBER_INDEX] === '0') return { status: 'confirm', reason: 'entity_number' }
  if (state.isRetired) return { status: 'confirm', reason: 'retired_state_code' }
  return { status: 'valid', reason: null }
}

/** Refuses a blocked GSTIN. A form asks about one with status `confirm` when it is submitted. */
export const gstinSchema = shortTextSchema.transform((text, context) => {
  const gstin = normalizeGstin(text)
  const check = checkGstin(gstin)
  return check.status === 'blocked'
    ? rejectField(context, `gst.gstinProblem.${check.reason}`, { length: gstin.length })
    : gstin
})

/** The state that a typed GSTIN fixes, or null while the text is not a usable GSTIN. */
export function findGstinStateCode(text: string): string | null {
  const gstin = normalizeGstin(text)
  return checkGstin(gstin).status === 'blocked' ? null : getGstinStateCode(gstin)
}
