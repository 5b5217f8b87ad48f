import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'

export interface Biometrics {
  isEnrolled(): Promise<boolean>
  /** Resolves to false after a cancellation, a mismatch or a lockout. */
  authenticateUser(labels: { promptMessage: string; cancelLabel: string }): Promise<boolean>
}

/** Excludes Android's weak class, whose camera-based face unlock can accept a photograph. */
export const biometrics: Biometrics = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  async authenticateUser(labels) {
    const result = await authenticateAsync({
      ...labels,
      biometricsSecurityLevel: 'strong',
      // Everyone who shares a shop's phone knows its passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
    })
    return result.success
  },
}
