import { BarcodeCamera } from './barcode-camera'
import { contacts } from './contacts'
import { crashReporter } from './crash-reporter'
import { cryptography } from './cryptography'
import { DatePicker } from './date-picker'
import { fileSharing } from './file-sharing'
import { fontReader } from './font-reader'
import { haptics } from './haptics'
import { HtmlView } from './html-view'
import { imagePicker } from './image-picker'
import { links } from './links'
import { locale } from './locale'
import { network } from './network'
import { pagePrinter } from './page-printer'
import { secureStore } from './secure-store'
import type { AppServices } from './services'
import { sqlite } from './sqlite'

export function createPhoneServices(apiUrl: string): AppServices {
  return {
    apiTransport: { baseUrl: apiUrl },
    contacts,
    crashReporter,
    cryptography,
    fileSharing,
    fontReader,
    haptics,
    imagePicker,
    links,
    locale,
    network,
    pagePrinter,
    secureStore,
    sqlite,
    BarcodeCamera,
    DatePicker,
    HtmlView,
  }
}
