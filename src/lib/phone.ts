import { normalizeDigits } from './number-parsing'

/** Returns the ten digits of an Indian number however it is written, or null. */
export function normalizePhone(text: string): string | null {
  const compact = normalizeDigits(text).replace(/[\s().\u2010-\u2015\u202a-\u202e-]/g, '')
  return /^(?:\+91|0091|91)?0?([1-9]\d{9})$/.exec(compact)?.[1] ?? null
}

/** `9000000012` → `90000 00012` */
export function formatPhone(phone: string): string {
  return `${phone.slice(0, 5)} ${phone.slice(5)}`
}
