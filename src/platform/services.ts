import type { ComponentType } from 'react'

import type { ApiTransport } from '@/api/api-client'

import type { BarcodeCameraProps } from './barcode-camera'
import type { Contacts } from './contacts'
import type { CrashReporter } from './crash-reporter'
import type { Cryptography } from './cryptography'
import type { DatePickerProps } from './date-picker'
import type { FileSharing } from './file-sharing'
import type { FontReader } from './font-reader'
import type { Haptics } from './haptics'
import type { HtmlViewProps } from './html-view'
import type { ImagePicker } from './image-picker'
import type { Links } from './links'
import type { Locale } from './locale'
import type { Network } from './network'
import type { PagePrinter } from './page-printer'
import type { SecureStore } from './secure-store'
import type { Sqlite } from './sqlite'

/** Everything that the app needs from the device. The entry point passes it to `AppRoot`. */
export interface AppServices {
  apiTransport: ApiTransport
  contacts: Contacts
  crashReporter: CrashReporter
  cryptography: Cryptography
  fileSharing: FileSharing
  fontReader: FontReader
  haptics: Haptics
  imagePicker: ImagePicker
  links: Links
  locale: Locale
  network: Network
  pagePrinter: PagePrinter
  secureStore: SecureStore
  sqlite: Sqlite
  BarcodeCamera: ComponentType<BarcodeCameraProps>
  DatePicker: ComponentType<DatePickerProps>
  HtmlView: ComponentType<HtmlViewProps>
}
