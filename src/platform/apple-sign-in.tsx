import { compact } from 'es-toolkit'
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication'
import type { ComponentType, ReactNode } from 'react'
import { Platform, StyleSheet } from 'react-native'

import { useThemeScheme } from '@/theme/theme'
import { radius } from '@/theme/tokens'

interface AppleCredential {
  idToken: string
  authorizationCode: string
  /** Null after the user's first sign-in. */
  fullName: string | null
}

export interface AppleButtonProps {
  onPress(): void
}

export interface AppleSignIn {
  /** Resolves to null when the user cancels. */
  requestCredential(nonceHash: string): Promise<AppleCredential | null>
  Button: ComponentType<AppleButtonProps>
}

/** Returns null on Android, and when `isEnabled` is false. */
export function createAppleSignIn(isEnabled: boolean): AppleSignIn | null {
  return isEnabled && Platform.OS === 'ios' ? { requestCredential, Button: AppleButton } : null
}

async function requestCredential(nonceHash: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: nonceHash,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    })
    return {
      // signInAsync rejects when either is missing.
      idToken: identityToken!,
      authorizationCode: authorizationCode!,
      fullName: compact([fullName?.givenName, fullName?.familyName]).join(' ') || null,
    }
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null
    throw error
  }
}

function AppleButton({ onPress }: AppleButtonProps): ReactNode {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useThemeScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={radius.button}
      style={styles.button}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({ button: { height: 52 } })
