import type { ComponentType } from 'react'

import type { ApiTransport } from '@/api/api-client'

import type { Appearance } from './appearance'
import type { AppleSignIn } from './apple-sign-in'
import type { BarcodeCameraProps } from './barcode-camera'
import type { Biometrics } from './biometrics'
import type { Contacts } from './contacts'
import type { CrashReporter } from './crash-reporter'
import type { Cryptography } from './cryptography'
import type { DatePickerProps } from './date-picker'
import type { FilePicker } from './file-picker'
import type { FileSharing } from './file-sharing'
import type { FontReader } from './font-reader'
import type { GoogleSignIn } from './google-sign-in'
import type { Haptics } from './haptics'
import type { HtmlViewProps } from './html-view'
import type { ImagePicker } from './image-picker'
import type { Links } from './links'
import type { Locale } from './locale'
import type { Messaging } from './messaging'
import type { Network } from './network'
import type { Notifications } from './notifications'
import type { PagePrinter } from './page-printer'
import type { ScreenPrivacy } from './screen-privacy'
import type { SecureStore } from './secure-store'
import type { Sqlite } from './sqlite'
import type { ThermalPrinter } from './thermal-printer'
import type { Uptime } from './uptime'

/** Everything that the app needs from the device. The entry point passes it to `AppRoot`. */
export interface AppServices {
  apiTransport: ApiTransport
  appearance: Appearance
  appleSignIn: AppleSignIn | null
  biometrics: Biometrics
  contacts: Contacts
  crashReporter: CrashReporter
  cryptography: Cryptography
  filePicker: FilePicker
  fileSharing: FileSharing
  fontReader: FontReader
  googleSignIn: GoogleSignIn | null
  haptics: Haptics
  imagePicker: ImagePicker
  links: Links
  locale: Locale
  messaging: Messaging
  network: Network
  notifications: Notifications
  pagePrinter: PagePrinter
  screenPrivacy: ScreenPrivacy
  secureStore: SecureStore
  sqlite: Sqlite
  uptime: Uptime
  thermalPrinter: ThermalPrinter
  BarcodeCamera: ComponentType<BarcodeCameraProps>
  DatePicker: ComponentType<DatePickerProps>
  HtmlView: ComponentType<HtmlViewProps>
  /** Rendered under the sign-in buttons. */
  SignInFooter?: ComponentType
}
