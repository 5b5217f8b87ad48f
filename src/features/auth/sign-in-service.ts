import { strToU8 } from 'fflate'
import { v4 as generateUuid } from 'uuid'

import { createApiClient, type ApiTransport } from '@/api/api-client'
import type { Schemas } from '@/api/types'
import type { AppleSignIn } from '@/platform/apple-sign-in'
import type { Cryptography } from '@/platform/cryptography'
import type { GoogleSignIn } from '@/platform/google-sign-in'

export type SessionResponse = Schemas['SessionResponse']

export function requestEmailCode(transport: ApiTransport, email: string): Promise<void> {
  return createApiClient(transport).request('post', '/auth/email/request', { body: { email } })
}

export function verifyEmailCode(
  transport: ApiTransport,
  email: string,
  code: string,
): Promise<SessionResponse> {
  return createApiClient(transport).request('post', '/auth/email/verify', { body: { email, code } })
}

/** Resolves to null when the user cancels. */
export async function signInWithGoogle(
  transport: ApiTransport,
  google: GoogleSignIn,
): Promise<SessionResponse | null> {
  const idToken = await google.requestIdToken()
  if (idToken === null) return null
  return createApiClient(transport).request('post', '/auth/google', { body: { idToken } })
}

/** Resolves to null when the user cancels. Apple gets the nonce's hash, and the server the nonce. */
export async function signInWithApple(
  transport: ApiTransport,
  apple: AppleSignIn,
  cryptography: Cryptography,
): Promise<SessionResponse | null> {
  const nonce = generateUuid({ random: cryptography.getRandomBytes(16) })
  const nonceHash = await cryptography.calculateSha256(strToU8(nonce))
  const credential = await apple.requestCredential(nonceHash)
  if (credential === null) return null
  const body = { ...credential, nonce }
  return createApiClient(transport).request('post', '/auth/apple', { body })
}
