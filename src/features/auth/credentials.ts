import type { Schemas } from '@/api/types'
import type { SecureStore } from '@/platform/secure-store'

export const CREDENTIALS_KEY = 'session'

export type User = Schemas['UserResponse']

export interface Credentials {
  token: string
  user: User
  /** The device time at which `token` was received. */
  issuedAt: number
  /** A request to delete the account failed, and no sync has succeeded since. */
  mayBeDeleted?: boolean
}

export async function loadCredentials(secureStore: SecureStore): Promise<Credentials | null> {
  const json = await secureStore.getItem(CREDENTIALS_KEY)
  return json === null ? null : (JSON.parse(json) as Credentials)
}

export function saveCredentials(secureStore: SecureStore, credentials: Credentials): Promise<void> {
  return secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
}
