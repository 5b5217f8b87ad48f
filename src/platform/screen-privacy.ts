import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture'
import { Platform } from 'react-native'

/** Hides the app's content in the app switcher. */
export interface ScreenPrivacy {
  enableProtection(): Promise<void>
  disableProtection(): Promise<void>
}

const MAX_BLUR_INTENSITY = 1

const iosScreenPrivacy: ScreenPrivacy = {
  enableProtection: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
  disableProtection: () => disableAppSwitcherProtectionAsync(),
}

/** FLAG_SECURE also blocks screenshots. */
const androidScreenPrivacy: ScreenPrivacy = {
  enableProtection: () => preventScreenCaptureAsync(),
  disableProtection: () => allowScreenCaptureAsync(),
}

export const screenPrivacy = Platform.OS === 'ios' ? iosScreenPrivacy : androidScreenPrivacy
