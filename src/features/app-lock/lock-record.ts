import { fromByteArray } from 'base64-js'
import { strToU8 } from 'fflate'

import type { Cryptography } from '@/platform/cryptography'
import type { SecureStore } from '@/platform/secure-store'

export const LOCK_RECORD_KEY = 'app-lock'
export const MIN_PIN_LENGTH = 4
export const MAX_PIN_LENGTH = 6
export const MAX_FAILURE_COUNT = 5
const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`)
const SALT_BYTE_COUNT = 16

/** Exists in the secure store for as long as the app lock is on. */
export interface LockRecord {
  salt: string
  pinHash: string
  pinLength: number
  failureCount: number
  allowsBiometrics: boolean
}

/** Key stretching cannot protect a million candidates; the secure store and the failure limit do. */
export function hashPin(cryptography: Cryptography, salt: string, pin: string): Promise<string> {
  return cryptography.calculateSha256(strToU8(salt + pin))
}

export async function createLockRecord(
  cryptography: Cryptography,
  pin: string,
  allowsBiometrics = true,
): Promise<LockRecord> {
  if (!PIN_PATTERN.test(pin)) {
    throw new RangeError(`pin must have ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`)
  }
  const salt = fromByteArray(cryptography.getRandomBytes(SALT_BYTE_COUNT))
  const pinHash = await hashPin(cryptography, salt, pin)
  return { salt, pinHash, pinLength: pin.length, failureCount: 0, allowsBiometrics }
}

export async function loadLockRecord(secureStore: SecureStore): Promise<LockRecord | null> {
  const json = await secureStore.getItem(LOCK_RECORD_KEY)
  return json === null ? null : (JSON.parse(json) as LockRecord)
}

export function saveLockRecord(secureStore: SecureStore, record: LockRecord): Promise<void> {
  return secureStore.setItem(LOCK_RECORD_KEY, JSON.stringify(record))
}
