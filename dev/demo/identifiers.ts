/** Well-formed identifiers for sample data. */
import { calculateCheckCharacter } from '@/features/gst/gstin'

export function createGstin(stateCode: string, index: number): string {
  const body = `${stateCode}ZZZFZ${String(index % 10_000).padStart(4, '0')}Z1Z`
  return body + calculateCheckCharacter(body)
}

/** Prefix 29 is reserved for codes used inside one shop. */
export function createBarcode(index: number): string {
  return `29${String(index).padStart(8, '0')}`
}

export function createPhone(index: number): string {
  return String(9_000_000_000 + index)
}
