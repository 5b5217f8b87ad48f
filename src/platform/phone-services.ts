import { appearance } from './appearance'
import { createAppleSignIn } from './apple-sign-in'
import { BarcodeCamera } from './barcode-camera'
import { biometrics } from './biometrics'
import { contacts } from './contacts'
import { createCrashReporter } from './crash-reporter'
import { cryptography } from './cryptography'
import { DatePicker } from './date-picker'
import { filePicker } from './file-picker'
import { fileSharing } from './file-sharing'
import { fontReader } from './font-reader'
import { createGoogleSignIn } from './google-sign-in'
import { haptics } from './haptics'
import { HtmlView } from './html-view'
import { imagePicker } from './image-picker'
import { links } from './links'
import { locale } from './locale'
import { messaging } from './messaging'
import { network } from './network'
import { createNotifications } from './notifications'
import { pagePrinter } from './page-printer'
import { screenPrivacy } from './screen-privacy'
import { secureStore } from './secure-store'
import type { AppServices } from './services'
import { sqlite } from './sqlite'
import { createThermalPrinter } from './thermal-printer'
import { uptime } from './uptime'

export function createPhoneServices(apiUrl: string): AppServices {
  return {
    apiTransport: { baseUrl: apiUrl },
    appearance,
    appleSignIn: createAppleSignIn(process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true'),
    biometrics,
    contacts,
    crashReporter: createCrashReporter(),
    cryptography,
    filePicker,
    fileSharing,
    fontReader,
    googleSignIn: createGoogleSignIn({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    haptics,
    imagePicker,
    links,
    locale,
    messaging,
    network,
    notifications: createNotifications(),
    pagePrinter,
    screenPrivacy,
    secureStore,
    sqlite,
    uptime,
    thermalPrinter: createThermalPrinter(),
    BarcodeCamera,
    DatePicker,
    HtmlView,
  }
}
