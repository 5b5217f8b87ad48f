import Ionicons from '@expo/vector-icons/Ionicons'
import { create as createAxios } from 'axios'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { ApiTransport } from '@/api/api-client'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { AppleButtonProps } from '@/platform/apple-sign-in'
import type { AppServices } from '@/platform/services'
import { useThemeScheme } from '@/theme/theme'
import { radius, spacing } from '@/theme/tokens'

import { readPreviewSetting } from './preview-storage'
import { DEMO_LOGINS } from '../demo/demo-logins'

/**
 * Both sign in as the setting `identityEmail`, with a token from the dev server's fake issuer.
 * Setting `identityProviders` to `none` leaves both unconfigured.
 */
export function createIdentityProviders({
  baseUrl,
  adapter,
}: ApiTransport): Pick<AppServices, 'appleSignIn' | 'googleSignIn'> {
  if (readPreviewSetting('identityProviders') === 'none') {
    return { appleSignIn: null, googleSignIn: null }
  }
  const http = createAxios({ baseURL: baseUrl, adapter })

  async function fetchIdToken(provider: 'google' | 'apple', nonce?: string): Promise<string> {
    const email = readPreviewSetting('identityEmail') ?? DEMO_LOGINS.owner
    return (await http.get<string>('/dev/id-token', { params: { provider, email, nonce } })).data
  }

  return {
    googleSignIn: { requestIdToken: () => fetchIdToken('google') },
    appleSignIn: {
      requestCredential: async (nonceHash) => ({
        idToken: await fetchIdToken('apple', nonceHash),
        authorizationCode: 'preview',
        fullName: null,
      }),
      Button: AppleButton,
    },
  }
}

function AppleButton({ onPress }: AppleButtonProps): ReactNode {
  const [color, backgroundColor] =
    useThemeScheme() === 'dark' ? ['black', 'white'] : ['white', 'black']
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor }]}>
      <Ionicons aria-hidden name="logo-apple" size={20} color={color} />
      <Text variant="heading" style={{ color }}>
        Continue with Apple
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.button,
  },
})
