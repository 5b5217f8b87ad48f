import { GoogleSignin } from '@react-native-google-signin/google-signin'
import { Platform } from 'react-native'

import { RuleError } from '@/lib/rule-error'

export interface GoogleSignIn {
  /** Resolves to null when the user cancels. */
  requestIdToken(): Promise<string | null>
}

interface GoogleClientIds {
  /** The ID token's audience on both platforms. */
  webClientId?: string
  iosClientId?: string
}

/** Returns null when a client id that this platform needs is missing. */
export function createGoogleSignIn(clientIds: GoogleClientIds): GoogleSignIn | null {
  if (!clientIds.webClientId || (Platform.OS === 'ios' && !clientIds.iosClientId)) return null
  GoogleSignin.configure(clientIds)
  return { requestIdToken }
}

async function requestIdToken(): Promise<string | null> {
  const hasPlayServices = await GoogleSignin.hasPlayServices().catch(() => false)
  if (!hasPlayServices) throw new RuleError('auth.errors.noPlayServices')

  const response = await GoogleSignin.signIn()
  if (response.type === 'cancelled') return null
  // Android would otherwise sign the next user of this phone in to the same account.
  await GoogleSignin.signOut()
  if (response.data.idToken === null) throw new Error('Google returned no idToken for webClientId')
  return response.data.idToken
}
